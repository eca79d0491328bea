import { existsSync } from 'node:fs'
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { Decrypter, generateIdentity } from 'age-encryption'
import { jpeg, pdf } from '#testing/files'
import { handOver, newPlace, refusal, serve } from '#testing/processes/process'
import { expect, test } from '#testing/test'

test('a document and its previews are age files, and its plain bytes are nowhere in the data folder', async ({
  clinic,
}) => {
  const { dataDir } = clinic.storage
  const [gp] = await clinic.verified('gp')
  const patient = await clinic.patient(gp)
  const photo = await jpeg()
  const { id } = await clinic.document(gp, patient.id, photo, 'rash.jpg')

  for (const kind of ['documents', 'previews', 'thumbnails']) {
    const path = join(dataDir, kind, patient.id, id)
    expect(await readFile(path, 'latin1')).toMatch(/^age-encryption\.org\/v1\n/)
    expect((await stat(path)).mode & 0o077).toBe(0)
  }
  const decrypter = new Decrypter()
  decrypter.addIdentity((await readFile(join(dataDir, 'document.key'), 'utf8')).trim())
  const opened = await decrypter.decrypt(await readFile(join(dataDir, 'documents', patient.id, id)))
  expect(photo.equals(opened)).toBe(true)

  expect(photo.includes('Test camera')).toBe(true)
  for (const name of await readdir(dataDir, { recursive: true })) {
    const path = join(dataDir, name)
    if ((await stat(path)).isFile()) expect((await readFile(path)).includes('Test camera'), name).toBe(false)
  }
})

test('a document is synced, named, and its folders synced, before it is acknowledged', async ({ clinic }) => {
  const { dataDir } = clinic.storage
  const [gp] = await clinic.verified('gp')
  const patient = await clinic.patient(gp)
  const log = join(dataDir, 'disk.log')

  await handOver(clinic, async (start) => {
    await start({ diskSpy: { log } })
    const { id } = await clinic.document(gp, patient.id, pdf())

    const path = join(dataDir, 'documents', patient.id, id)
    const calls = (await readFile(log, 'utf8')).split('\n').filter((call) => !call.includes('/database'))
    const renamed = calls.findIndex((call) => call.startsWith('rename ') && call.endsWith(path))
    expect(calls.slice(0, renamed)).toContain(
      calls[renamed].replace('rename', 'sync').replace(` ${path}`, ''),
    )
    expect(calls.slice(renamed)).toEqual(
      expect.arrayContaining(
        [dirname(path), join(dataDir, 'documents'), dataDir].map((one) => `sync ${one}`),
      ),
    )
  })
})

test('a lost or wrong key stops the start, and is never replaced', async () => {
  const place = await newPlace()
  const file = join(place.dataDir, 'document.key')
  await (await serve(place)).stop()
  const key = await readFile(file, 'utf8')
  expect((await stat(file)).mode & 0o077).toBe(0)

  await rm(file)
  expect(await refusal(place)).toBe(
    `The document key is missing. Restore ${file}, or set TELEMED_DOCUMENT_KEY.`,
  )
  expect(existsSync(file)).toBe(false)

  await writeFile(file, await generateIdentity())
  expect(await refusal(place)).toContain(`${file} is not the key of this instance's documents`)
  expect(await refusal(place, { env: { TELEMED_DOCUMENT_KEY: 'hunter2' } })).toBe(
    'TELEMED_DOCUMENT_KEY must hold an age key, which starts with AGE-SECRET-KEY-1.',
  )

  expect((await (await serve(place, { env: { TELEMED_DOCUMENT_KEY: key } })).stop()).code).toBe(0)
})

test('a key from the settings is not written to the data folder', async () => {
  const place = await newPlace()
  await serve(place, { env: { TELEMED_DOCUMENT_KEY: await generateIdentity() } })

  expect(existsSync(join(place.dataDir, 'document.key'))).toBe(false)
})
