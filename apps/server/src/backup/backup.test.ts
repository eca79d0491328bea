import { execFileSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { copyFile, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { must } from '@telemed/client/result'
import { onTestFinished, vi } from 'vitest'
import { CONSOLE_ID } from '#core/audit'
import { enterDoor } from '#platform/database/embedded-door'
import { openLink } from '#platform/database/link'
import { migrate } from '#platform/database/migrate'
import { decrypterWith, encrypterTo } from '#platform/files/age-streams'
import { StoreUnavailable } from '#platform/files/file-store'
import { checkedClient } from '#testing/checked-client'
import { openClinic, outcome, PASSWORD } from '#testing/clinic'
import { alterFile, configOf, linkTo, safe } from '#testing/features/backups'
import { enrol } from '#testing/features/second-factor'
import { jpeg, pdf } from '#testing/files'
import { launch, newPlace, telemed } from '#testing/processes/process'
import { engine, expect, test } from '#testing/test'
import { asOperator, offerConsole, withInstance } from '../cli/console'
import { startServer } from '../server'
import { readArchive, writeArchive } from './archive'
import { backUp } from './back-up'
import { openInstance } from './instance'
import { openBackup, restore } from './restore'
import { verify } from './verify'

const quietly = () => {}

async function using(clinic, work) {
  const link = await linkTo(clinic)
  return work(await openInstance(clinic.server.services.config, link)).finally(link.close)
}

/** `beforeRead` runs each time that the backup is about to read a file. */
async function backUpClinic(clinic, beforeRead = async () => {}) {
  const kept = await safe()
  const summary = await using(clinic, (instance) => {
    const files = { ...instance.files, get: (path) => beforeRead().then(() => instance.files.get(path)) }
    const target = { file: kept.file, draft: `${kept.file}.part` }
    return backUp({ ...instance, files }, target, encrypterTo([kept.recipient]), quietly)
  })
  return { ...kept, summary, open: (file = kept.file) => openBackup(file, decrypterWith([kept.identity])) }
}

async function at(place, work) {
  const link = await openLink(configOf(place), expect.unreachable)
  return work(link, configOf(place)).finally(link.close)
}

const restoreInto = (place, backup, progress = quietly) =>
  at(place, (link, config) => restore(config, link, backup, { keepSessions: false, progress }))

test('a document deleted during a backup is in it and leaves the store afterwards, and one uploaded is not', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { id: documentId } = await clinic.document(gp, null, pdf())
  const onDisk = join(clinic.storage.dataDir, 'documents/unfiled', documentId)
  let meanwhile: Promise<{ id: string }>
  const change = async () => {
    await must(gp.documents.remove({ documentId }))
    await clinic.server.sweep()
    return clinic.document(gp, null, pdf())
  }

  const { summary, open } = await backUpClinic(clinic, () => (meanwhile ??= change()))

  const names = (await Readable.from((await open()).entries()).toArray()).map(({ name }) => name).join()
  expect(summary.problems).toEqual([])
  expect(names).toContain(documentId)
  expect(names).not.toContain((await meanwhile).id)
  await expect.poll(() => clinic.server.sweep().then(() => existsSync(onDisk))).toBe(false)
})

test('a backup that fails on the way leaves no file', async ({ clinic }) => {
  await clinic.document(await clinic.professional('gp'), null, pdf())
  const { folder, file, recipient } = await safe()
  const get = () => Promise.reject(new StoreUnavailable('ECONNREFUSED'))

  const failing = using(clinic, (instance) =>
    backUp(
      { ...instance, files: { get } },
      { file, draft: `${file}.part` },
      encrypterTo([recipient]),
      quietly,
    ),
  )

  await expect(failing).rejects.toThrow(StoreUnavailable)
  expect(await readdir(folder)).toEqual(['backups.key'])
})

test('a backup that is killed leaves only a draft that is refused, and holds nothing back', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { id: documentId } = await clinic.document(gp, null, pdf())
  const { folder, file, identity, recipient } = await safe()
  // Reading a named pipe waits for ever, which holds the backup at this file.
  const onDisk = join(clinic.storage.dataDir, 'documents/unfiled', documentId)
  await rm(onDisk)
  execFileSync('mkfifo', [onDisk])
  await offerConsole(clinic.server)
  const drafts = async () => (await readdir(folder)).filter((name) => name.endsWith('.part'))

  const killed = launch(clinic.storage, ['backup', file, '--to', recipient])
  await expect.poll(drafts, { timeout: 90_000 }).toHaveLength(1)
  await killed.stop('SIGKILL')

  expect(existsSync(file)).toBe(false)
  const draft = join(folder, (await drafts())[0])
  await expect(openBackup(draft, decrypterWith([identity]))).rejects.toThrow(/cut short|its start is damaged/)
  await must(gp.documents.remove({ documentId }))
  await expect.poll(() => clinic.server.sweep().then(() => existsSync(onDisk))).toBe(false)
})

test('a backup that is cut, altered, newer or under another key is refused by name', async ({ clinic }) => {
  await clinic.document(await clinic.professional('gp'), null, pdf({ sizeBytes: 300_000 }))
  const { file, folder, identity, keyFile, recipient, open } = await backUpClinic(clinic)
  const [whole, bad] = [await readFile(file), join(folder, 'bad')]
  const flipped = (at) => whole.map((byte, index) => (index === at ? byte ^ 1 : byte))
  // age seals pieces of 64 KiB, and a cut between two of them leaves each one valid.
  const atAPiece = whole.indexOf('\n', whole.indexOf('\n---') + 1) + 17 + 2 * 65_552

  for (const bytes of [
    ...[whole.length - 1, atAPiece, 1000].map((length) => whole.subarray(0, length)),
    ...[whole.length - 1, 150_000, 1000].map(flipped),
    Buffer.concat([whole, Buffer.from('more')]),
  ]) {
    await writeFile(bad, bytes)
    await expect(open(bad)).rejects.toThrow(`${bad} is cut short or has been altered`)
  }
  await expect(open(keyFile)).rejects.toThrow('is not a Telemed backup')
  await expect(openBackup(file, decrypterWith([(await safe()).identity]))).rejects.toThrow(
    'does not open with',
  )

  const rewrite = (change) =>
    writeArchive(
      { file: bad, draft: `${bad}.part` },
      encrypterTo([recipient]),
      Readable.from(readArchive(file, decrypterWith([identity]))).map(change),
    )
  await rewrite(({ name, bytes }) => ({ name: name.replace(/^files\/documents/, 'files/..'), bytes }))
  await expect(open(bad)).rejects.toThrow('has been altered')
  await rewrite(({ name, bytes }) => {
    if (name !== 'manifest.json') return { name, bytes }
    const { migrations, ...manifest } = JSON.parse(bytes)
    const newer = { ...manifest, version: '9.1.0', migrations: [...migrations, '999-later'] }
    return { name, bytes: Buffer.from(JSON.stringify(newer)) }
  })
  const place = await newPlace()
  const dataDir = join(place.dataDir, 'new')
  const { code, stderr } = await telemed({ ...place, dataDir }, ['restore', bad, '--key', keyFile])
  expect([code, stderr]).toEqual([1, expect.stringContaining('was made by Telemed 9.1.0, which is newer')])
  expect(existsSync(dataDir)).toBe(false)
})

test('a restore needs an empty place, can be run again after a failure, and ends sessions and reset links', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  await clinic.document(gp, null, await jpeg())
  await must(clinic.stranger.accounts.requestReset({ email: gp.email }))
  await clinic.tokenMailedTo(gp.email, 'reset')
  const backup = await (await backUpClinic(clinic)).open()
  const place = await newPlace()
  const stray = join(place.dataDir, 'documents/stray')
  await mkdir(join(stray, '..'))
  await writeFile(stray, '')
  await expect(restoreInto(place, backup)).rejects.toThrow('already holds documents')
  await rm(stray)

  await expect(restoreInto(place, backup, () => expect.unreachable('Cut'))).rejects.toThrow('Cut')
  await expect(at(place, ({ db }) => migrate(db))).rejects.toThrow(
    'A restore into this database has not finished',
  )
  await restoreInto(place, backup)

  await at(place, async (link, config) => {
    const found = await verify(await openInstance(config, link), quietly)
    expect(found).toEqual({ documents: backup.summary.documents, problems: [] })
    for (const table of ['sessions', 'links']) {
      expect(await clinic.db.selectFrom(table).selectAll().execute()).not.toEqual([])
      expect(await link.db.selectFrom(table).selectAll().execute()).toEqual([])
    }
    await expect(restore(config, link, backup, { progress: quietly })).rejects.toThrow('already holds data')
  })
})

test('a backup and its restore are in the audit trail, and a second factor holds after them', async ({
  clinic,
}) => {
  const [ana] = await clinic.verified('ana')
  const factor = await enrol(clinic, ana)
  const backup = await (await backUpClinic(clinic)).open()
  const place = await newPlace()
  await restoreInto(place, backup)
  const { clock, log } = clinic.server.services
  const config = { ...configOf(place), port: 0 }
  const restored = await startServer({ config, clock, log, onFatal: expect.unreachable, sweeps: false })
  onTestFinished(restored.close)

  for (const db of [clinic.db, restored.services.db]) {
    const row = db
      .selectFrom('auditEvents')
      .select(['action', 'actorId'])
      .where('id', '=', backup.manifest.id)
    expect(await row.execute()).toEqual([{ action: 'backup_started', actorId: CONSOLE_ID }])
  }
  const trail = restored.services.db.selectFrom('auditEvents').select(['action', 'actorId'])
  expect(await trail.orderBy('seq', 'desc').limit(2).execute()).toEqual([
    { action: 'backup_restored', actorId: CONSOLE_ID },
    { action: 'backup_started', actorId: CONSOLE_ID },
  ])
  const { sessions } = checkedClient(() => restored.url)
  const outcomes = []
  for (const code of [undefined, factor.first, factor.next(), factor.recoveryCodes[0]])
    outcomes.push(outcome(await sessions.create({ email: ana.email, password: PASSWORD, code })))
  expect(outcomes).toEqual(['code_required', 'wrong_code', 'ok', 'ok'])
})

test('only the owner of the data folder may run a command that writes there', async ({ clinic }) => {
  const flags = { data: clinic.storage.dataDir }
  const refusal = 'Run this as the user who runs the server'
  await offerConsole(clinic.server)
  vi.stubEnv('DATABASE_URL', clinic.storage.databaseUrl)
  const otherUid = process.getuid() + 1
  const uid = vi.spyOn(process, 'getuid').mockReturnValue(otherUid)
  onTestFinished(() => void [uid.mockRestore(), vi.unstubAllEnvs()])

  await expect(withInstance(flags, expect.unreachable)).rejects.toThrow(refusal)
  await asOperator(flags, ({ operator }) => must(operator.search({})))
  if (engine === 'embedded')
    await clinic.restart(() => expect(asOperator(flags, expect.unreachable)).rejects.toThrow(refusal))
})

test('each kind of damage is named, and does not keep the rest out of a backup', async () => {
  const clinic = await openClinic(engine)
  onTestFinished(clinic.close)
  const [gp] = await clinic.verified('gp')
  const upload = async (bytes) => (await clinic.document(gp, null, bytes)).id
  const [whole, swapped, photo] = [
    await upload(pdf()),
    await upload(pdf({ pages: 2 })),
    await upload(await jpeg()),
  ]
  const onDisk = (kind, id) => join(clinic.storage.dataDir, kind, 'unfiled', id)
  await copyFile(onDisk('documents', whole), onDisk('documents', swapped))
  await alterFile(clinic.server.services.config, `previews/unfiled/${photo}`)
  await rm(onDisk('thumbnails', photo))

  const { problems } = await using(clinic, (instance) => verify(instance, quietly))

  expect(problems).toEqual([
    { documentId: swapped, part: 'original', fault: 'does not match its hash' },
    { documentId: photo, part: 'preview', fault: 'cannot be decrypted' },
    { documentId: photo, part: 'thumbnail', fault: 'is missing' },
  ])
  expect((await (await backUpClinic(clinic)).open()).summary).toMatchObject({ files: 3, problems })
})

test('no backup is made without a secret that is kept elsewhere, or over another file', async ({
  clinic,
}) => {
  const { file, keyFile, recipient } = await safe()
  const said = async (args, env) => (await telemed(clinic.storage, ['backup', ...args], { env })).stderr

  expect(await said([file])).toContain('Set TELEMED_BACKUP_PASSPHRASE, or give --to')
  expect(await said([file], { TELEMED_BACKUP_PASSPHRASE: 'short' })).toContain('at least 12 characters')
  expect(await said([keyFile, '--to', recipient])).toContain('exists')
  expect(existsSync(file)).toBe(false)
})

if (engine === 'embedded') {
  test("the door to the embedded database admits one command, and never an operator's session", async ({
    clinic,
  }) => {
    const { port, token } = await clinic.server.engine.admitCommands()
    for (const other of [(await clinic.operator()).token, clinic.server.consoleToken])
      expect(await enterDoor({ port, token: other })).toBeNull()

    const first = await enterDoor({ port, token })
    await expect(enterDoor({ port, token })).rejects.toThrow('Another backup, verify or rekey is running')
    await expect(first.query({ text: 'select nonsense' })).rejects.toThrow('The database refused')
    await first.close()
    await clinic.verified('gp')
  })
}
