import { randomBytes } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { sql } from 'kysely'
import { handOver, launch, newPlace, refusal, serve } from '#testing/processes/process'
import { expect, test } from '#testing/test'

async function placeWithoutDatabase() {
  const place = await newPlace()
  await rm(join(place.dataDir, 'database'), { recursive: true, force: true })
  return place
}

const answersQueries = async ({ stranger }) =>
  (await stranger.accounts.requestReset({ email: 'nobody@example.test' })).ok

test('each commit is synced to disk before it is acknowledged', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const log = join(clinic.storage.dataDir, 'disk.log')
  const callsOnTheLog = async () => (await readFile(log, 'utf8')).match(/^\w+(?= .*pg_wal\/)/gm) ?? []

  await handOver(clinic, async (start) => {
    await start({ diskSpy: { log } })
    for (let commit = 0; commit < 20; commit++) {
      const before = (await callsOnTheLog()).length
      await clinic.patient(gp)

      expect((await callsOnTheLog()).slice(before).join(' ')).toContain('write sync')
    }
  })
})

test('a second process is refused, also while the first is stalled, and takes over once it is dead', async () => {
  const place = await newPlace()
  const inUse = `Another Telemed process is using ${place.dataDir}. Stop it, or choose another folder with --data.`
  const first = await serve(place)
  expect(await refusal(place)).toBe(inUse)

  first.child.kill('SIGSTOP')
  expect(await refusal(place)).toBe(inUse)
  first.child.kill('SIGCONT')
  expect(await answersQueries(first)).toBe(true)

  await first.stop('SIGKILL')
  expect(await answersQueries(await serve(place))).toBe(true)
})

test('a kill during the first start leaves a folder that starts', async () => {
  const place = await placeWithoutDatabase()
  const first = launch(place, ['serve', '--port', '0'])
  const hasBegun = () => existsSync(join(place.dataDir, 'database.new/PG_VERSION'))
  await expect.poll(hasBegun, { interval: 2, timeout: 90_000 }).toBe(true)
  await first.stop('SIGKILL')
  expect(existsSync(join(place.dataDir, 'database'))).toBe(false)

  expect(await answersQueries(await serve(place))).toBe(true)
  expect(existsSync(join(place.dataDir, 'database.new'))).toBe(false)
})

test('when a write is refused the server says so and exits, and what it acknowledged survives', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { rows } = await sql`select pg_current_wal_lsn() - '0/0' as written`.execute(clinic.db)
  const fileSizeLimit = (Number(rows[0].written) % 2 ** 24) + 2 ** 20
  const saved = new Map()

  await handOver(clinic, async (start) => {
    const server = await start({ fileSizeLimit })
    for (let draft = 0; draft < 200; draft++) {
      const [key, content] = [`draft-${draft}`, randomBytes(40_000).toString('base64')]
      if (!(await gp.drafts.save({ key, content })).ok) break
      saved.set(key, content)
    }
    expect(saved.size).toBeLessThan(200)
    expect(await server.ended).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^A file has reached its size limit: .* What was saved is intact\..*\n$/),
    })
  })

  expect(saved.size).toBeGreaterThan(0)
  for (const [key, content] of saved) expect(await must(gp.drafts.get({ key }))).toEqual({ content })
})

test('a full disk stops the server with a clear message, and it starts again once there is room', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const full = { diskSpy: { fullIfExists: join(clinic.storage.dataDir, 'full') } }
  const message = `The disk is full: the database in ${clinic.storage.dataDir} cannot write. What was saved is intact. Free some space and start again.`

  await handOver(clinic, async (start) => {
    const server = await start(full)
    const { id } = await clinic.patient(gp)
    await writeFile(full.diskSpy.fullIfExists, '')
    await expect(clinic.patient(gp)).rejects.toThrow('unreachable')
    expect(await server.ended).toMatchObject({ code: 1, stderr: `${message}\n` })
    expect(await refusal(clinic.storage, full)).toBe(message)

    await rm(full.diskSpy.fullIfExists)
    await start(full)
    expect((await must(gp.patients.search())).items).toMatchObject([{ id }])
  })
})

test('a disk that fills during the first start leaves a folder that starts', async () => {
  const place = await placeWithoutDatabase()

  expect(await refusal(place, { fileSizeLimit: 2 ** 20 })).toMatch(/^A file has reached its size limit/)
  expect(await answersQueries(await serve(place))).toBe(true)
})

test('a database of another PostgreSQL major is named as such, and left as it is', async () => {
  const place = await newPlace()
  const versionFile = join(place.dataDir, 'database/PG_VERSION')
  const major = Number(await readFile(versionFile, 'utf8'))
  await writeFile(versionFile, `${major - 1}\n`)

  expect(await refusal(place)).toBe(
    `The database in ${place.dataDir} was made by PostgreSQL ${major - 1}, and this Telemed embeds PostgreSQL ${major}. Start it with the version of Telemed that made it.`,
  )
  await writeFile(versionFile, `${major}\n`)
  expect(await answersQueries(await serve(place))).toBe(true)
})

test.for(['PG_VERSION', 'global/pg_control'])(
  'a database without its %s is refused, not made anew',
  async (file) => {
    const place = await newPlace()
    await rm(join(place.dataDir, 'database', file))

    expect(await refusal(place)).toMatch(
      /^The database in \S+ is damaged.* Restore the data folder from a backup\.$/,
    )
    expect(existsSync(join(place.dataDir, 'database', file))).toBe(false)
  },
)
