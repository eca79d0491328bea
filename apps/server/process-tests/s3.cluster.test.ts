import { randomUUID } from 'node:crypto'
import { readdir } from 'node:fs/promises'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { must } from '@telemed/client/result'
import { generateIdentity } from 'age-encryption'
import { expect, onTestFinished, test } from 'vitest'
import { FileMissing, StoreUnavailable } from '#platform/files/file-store'
import { readS3Settings } from '#platform/files/s3-settings'
import { openS3Store } from '#platform/files/s3-store'
import { checkedClient } from '#testing/checked-client'
import { openClinic } from '#testing/clinic'
import { pdf } from '#testing/files'
import { newFolder, newPlace, refusal, serve, telemed } from '#testing/processes/process'
import { freshBucket, ownSeaweedFs } from '#testing/processes/s3'

test('two servers share documents through S3, encrypted, with no folder in common', async () => {
  const env = await freshBucket()
  const clinic = await openClinic('postgres', env)
  onTestFinished(clinic.close)
  const place = { dataDir: (await newPlace()).dataDir, databaseUrl: clinic.storage.databaseUrl }
  const other = await serve(place, { env })
  const [gp] = await clinic.verified('gp')
  const bytes = pdf()

  const { id: documentId } = await clinic.document(gp, null, bytes)

  const read = await must(checkedClient(() => other.url, gp.token).documents.content({ documentId }))
  expect(Buffer.from(await read.arrayBuffer())).toEqual(Buffer.from(bytes))
  const raw = await openS3Store(readS3Settings(env))
  const stored = await buffer(await raw.get(`documents/unfiled/${documentId}`))
  expect(stored.toString('latin1')).toMatch(/^age-encryption\.org/)
  expect(await readdir(clinic.storage.dataDir)).toEqual(['instance.json'])

  const { TELEMED_DOCUMENT_KEY } = env
  const remembered = /documents are in s3:\/\/test-.*\/telemed\/\. Set S3_URL/
  expect(await refusal(place, { env: { TELEMED_DOCUMENT_KEY } })).toMatch(remembered)
  expect(await refusal(place, { env: { ...env, S3_URL: `${env.S3_URL}2` } })).toMatch(remembered)
})

test('rekey and verify work on S3 from a machine that has no data folder', async () => {
  const env = await freshBucket()
  const newKey = await generateIdentity()
  const clinic = await openClinic('postgres', env)
  onTestFinished(clinic.close)
  await clinic.document(await clinic.professional('gp'), null, pdf())
  await clinic.restart(async () => {
    env.TELEMED_DOCUMENT_KEY += `,${newKey}`
  })
  const elsewhere = { dataDir: await newFolder(), databaseUrl: clinic.storage.databaseUrl }

  expect((await telemed(elsewhere, ['rekey'], { env })).stdout).toMatch(/^Moved 1 files/)

  const verified = await telemed(elsewhere, ['verify'], { env: { ...env, TELEMED_DOCUMENT_KEY: newKey } })
  expect(verified).toMatchObject({ code: 0, stdout: 'All 1 documents are intact.\n' })
})

test('a store that refuses is not remembered, and one that is remembered cannot be hidden by S3_URL', async () => {
  const [place, env] = await Promise.all([newPlace(), freshBucket()])

  expect(await refusal(place, { env: { ...env, S3_SECRET_ACCESS_KEY: 'wrong' } })).toMatch(
    'Cannot use the store in S3_URL (SignatureDoesNotMatch)',
  )
  await (await serve(place)).stop()
  expect(await refusal(place, { env })).toMatch('in its data folder, which S3_URL would hide')
})

test('a dead store is told from a missing file, and comes back with what it held', async () => {
  const seaweed = await ownSeaweedFs()
  const store = await openS3Store(readS3Settings(seaweed.env))
  const path = `documents/unfiled/${randomUUID()}`
  const put = () => store.put(path, Readable.from([Buffer.from('kept')]))
  expect(await store.isEmpty()).toBe(true)
  await expect(store.get(path)).rejects.toThrow(FileMissing)
  await put()
  expect(await store.isEmpty()).toBe(false)

  await seaweed.kill()
  for (const call of [put, () => store.get(path), () => store.remove(path)])
    await expect(call()).rejects.toThrow(StoreUnavailable)

  await seaweed.start()
  expect(String(await buffer(await store.get(path)))).toBe('kept')
  await store.remove(path)
  await store.remove(path)
  expect(await store.isEmpty()).toBe(true)
})
