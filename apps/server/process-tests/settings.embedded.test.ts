import { once } from 'node:events'
import { readdir, writeFile } from 'node:fs/promises'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { newPlace, refusal, serve } from '#testing/processes/process'

test('a wrong setting is refused in one line, before anything is written', async () => {
  const place = await newPlace()
  const before = await readdir(place.dataDir)

  expect(await refusal(place, {}, ['--port', 'http'])).toBe(
    'The port must be a whole number from 0 to 65535, not "http".',
  )
  expect(await refusal(place, {}, ['--port', '0', '--host', '0.0.0.0'])).toBe(
    'To listen on 0.0.0.0, set TELEMED_PUBLIC_URL to the address that people open.',
  )
  expect(await readdir(place.dataDir)).toEqual(before)
})

test('a data folder that cannot be made or read is named', async () => {
  const place = await newPlace()
  const file = join(place.dataDir, 'notes.txt')
  await writeFile(file, '')
  expect(await refusal({ dataDir: file })).toBe(`Cannot use ${file}: file already exists.`)
  expect(await refusal({ dataDir: join(file, 'data') })).toBe(`Cannot use ${file}/data: not a directory.`)

  await writeFile(join(place.dataDir, 'instance.json'), '')
  expect(await refusal(place)).toBe(`${place.dataDir}/instance.json is damaged. Restore it from a backup.`)
})

test("the demo's data is never served as a real instance", async () => {
  const place = await newPlace()
  await writeFile(join(place.dataDir, 'instance.json'), JSON.stringify({ demo: true }))

  expect(await refusal(place)).toContain('holds demo data, which a real instance never opens')
})

test('a database that does not answer is named without its password, and does not tie the folder to it', async () => {
  const dataDir = join((await newPlace()).dataDir, 'new')
  const hangsUp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1')
  onTestFinished(() => void hangsUp.close())
  await once(hangsUp, 'listening')

  const said = await refusal({
    dataDir,
    databaseUrl: `postgres://ana:hunter2@127.0.0.1:${hangsUp.address().port}/telemed`,
  })

  expect(said).toMatch(/^Cannot reach the database in DATABASE_URL: ./)
  expect(said).not.toContain('hunter2')
  expect((await (await serve({ dataDir })).stop()).code).toBe(0)
})
