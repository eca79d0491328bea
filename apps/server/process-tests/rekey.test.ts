import { execFileSync } from 'node:child_process'
import { readdir, readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { PassThrough } from 'node:stream'
import { must } from '@telemed/client/result'
import { generateIdentity, identityToRecipient } from 'age-encryption'
import { onTestFinished } from 'vitest'
import { writeSetting } from '#platform/database/settings'
import { decrypterWith } from '#platform/files/age-streams'
import { StoreUnavailable } from '#platform/files/file-store'
import { openClinic } from '#testing/clinic'
import { jpeg, pdf } from '#testing/files'
import { handOver, launch, newFolder, refusal, telemed } from '#testing/processes/process'
import { engine, expect, test } from '#testing/test'

const opensWith = (identity, file) =>
  readFile(file)
    .then((bytes) => decrypterWith([identity]).decrypt(bytes))
    .then(Boolean, () => false)

test('a rekey that is killed leaves every document readable, and is finished by the next', {
  timeout: 300_000,
}, async () => {
  const keyFile = join(await newFolder(), 'documents.key')
  await writeFile(keyFile, await generateIdentity())
  const env = { TELEMED_DOCUMENT_KEY_FILE: keyFile }
  const clinic = await openClinic(engine, env)
  onTestFinished(clinic.close)
  const { storage } = clinic
  const [gp] = await clinic.verified('gp')
  const documents = new Map()
  const upload = async (bytes) => documents.set((await clinic.document(gp, null, bytes)).id, bytes)
  for (const bytes of [pdf(), pdf({ pages: 2 }), await jpeg()]) await upload(bytes)
  const photo = [...documents.keys()].at(-1)
  const expectAllReadable = async () => {
    for (const [documentId, bytes] of documents)
      expect(
        bytes.equals(Buffer.from(await (await must(gp.documents.content({ documentId }))).arrayBuffer())),
      ).toBe(true)
    for (const part of ['preview', 'thumbnail'])
      await (await must(gp.documents[part]({ documentId: photo }))).arrayBuffer()
  }

  await handOver(clinic, async (start) => {
    const unaware = await start({ env })
    await telemed(null, ['key', '--add', keyFile])
    const [oldKey, newKey] = (await readFile(keyFile, 'utf8')).match(/AGE-SECRET-KEY-\w+/g)
    expect((await telemed(storage, ['rekey'], { env })).stderr).toContain(
      'A running server does not hold the new key',
    )
    await unaware.stop()
    const server = await start({ env })

    // Reading a named pipe waits for ever, which holds the move at this file.
    const thumbnail = join(storage.dataDir, 'thumbnails/unfiled', photo)
    await rename(thumbnail, `${thumbnail}.aside`)
    execFileSync('mkfifo', [thumbnail])
    const killed = launch(storage, ['rekey'], { env })
    await expect
      .poll(() => opensWith(newKey, join(storage.dataDir, 'previews/unfiled', photo)), { timeout: 90_000 })
      .toBe(true)
    await killed.stop('SIGKILL')
    await rename(`${thumbnail}.aside`, thumbnail)

    expect(await opensWith(oldKey, thumbnail)).toBe(true)
    await upload(pdf({ pages: 3 }))
    await expectAllReadable()
    if (engine === 'embedded') await server.stop()
    expect(await refusal(storage, { env: { TELEMED_DOCUMENT_KEY: newKey } })).toContain('still under the key')
    expect(await refusal(storage, { env: { TELEMED_DOCUMENT_KEY: oldKey } })).toContain('is not the key')

    expect(await telemed(storage, ['rekey'], { env })).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(/^Moved [123] files/),
    })
    await writeFile(keyFile, newKey)
  })

  await expectAllReadable()
  const trail = clinic.db.selectFrom('auditEvents').select('action').where('action', 'like', 'rekey%')
  expect((await trail.orderBy('seq').execute()).map(({ action }) => action)).toEqual([
    'rekey_started',
    'rekey_started',
    'rekey_finished',
  ])
})

test('a server with only the old key moves a file that it was writing, and writes no more', async ({
  clinic,
}) => {
  const { files } = clinic.server.services
  const [newKey, content] = [await generateIdentity(), new PassThrough()]
  const writing = files.put('documents/unfiled/slow', content)
  await expect.poll(() => readdir(join(clinic.storage.dataDir, 'incoming'))).toHaveLength(1)

  await writeSetting(clinic.db, 'documentRecipient', await identityToRecipient(newKey))
  content.end('late')
  await writing

  expect(await opensWith(newKey, join(clinic.storage.dataDir, 'documents/unfiled/slow'))).toBe(true)
  await expect(files.put('documents/unfiled/next', new PassThrough().end())).rejects.toThrow(StoreUnavailable)
})
