import { randomUUID } from 'node:crypto'
import { existsSync, rmSync } from 'node:fs'
import { resolve } from 'node:path'
import { Command } from 'commander'
import { type Flags, readConfig } from '#platform/config'
import { embeddedFolder, keyInFolder, prepareDataFolder } from '#platform/data-folder'
import { openLink } from '#platform/database/link'
import { StartupError } from '#platform/startup-error'
import { backUp } from '../backup/back-up'
import { rekey } from '../backup/rekey'
import { checkDatabaseIsEmpty, openBackup, restore } from '../backup/restore'
import { verify } from '../backup/verify'
import { backupDecrypter, backupEncrypter } from './backup-secret'
import { withInstance, withLink } from './console'
import { dataOption } from './data-option'
import { reportProblems, showProgress } from './document-report'
import { fail } from './lifecycle'

function command(name: string, description: string): Command {
  return new Command(name).description(description).addOption(dataOption())
}

export function backupCommand(): Command {
  return command('backup', 'write the database and the documents to one encrypted file')
    .argument('<file>', 'the backup to make')
    .option(
      '--to <age1…>',
      'encrypt to this public key, not to TELEMED_BACKUP_PASSPHRASE; may be repeated',
      (one: string, others: string[] = []) => [...others, one],
    )
    .action(runBackup)
}

export function restoreCommand(): Command {
  return command('restore', 'make a new instance from a backup')
    .argument('<file>', 'the backup')
    .option('--key <file>', 'the key of a backup that was made with --to')
    .option(
      '--keep-sessions',
      'leave people signed in: for a move, when nothing has happened since the backup',
    )
    .action(runRestore)
}

export function verifyCommand(): Command {
  return command('verify', 'check every document against its hash').action(runVerify)
}

export function rekeyCommand(): Command {
  return command('rekey', 'move the documents to the last of the document keys').action(runRekey)
}

async function runBackup(name: string, flags: Flags & { to?: string[] }): Promise<void> {
  const encrypter = backupEncrypter(flags.to)
  const file = resolve(name)
  if (existsSync(file)) throw new StartupError(`${file} exists. Give the backup a new name.`)
  const draft = `${file}.${randomUUID()}.part`
  process.on('exit', () => rmSync(draft, { force: true }))
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => fail(new StartupError('The backup was interrupted.')))

  const { rows, documents, problems } = await withInstance(flags, (instance) =>
    backUp(instance, { file, draft }, encrypter, showProgress('documents')),
  )
  console.log(`Backed up ${rows} rows and ${documents} documents to ${file}`)
  reportProblems(problems, 'Those files are damaged in the store. The backup is whole apart from them.')
}

async function runRestore(file: string, flags: Flags & { key?: string; keepSessions?: true }): Promise<void> {
  const config = readConfig(flags, process.env)
  const decrypter = await backupDecrypter(flags.key)
  // A large backup takes long to check, so a place that is taken is refused first.
  if (config.databaseUrl || existsSync(embeddedFolder(config.dataDir)))
    await withLink(config, (link) => checkDatabaseIsEmpty(config, link))
  console.error(`Checking ${file}`)
  const backup = await openBackup(file, decrypter)

  await prepareDataFolder(config)
  const link = await openLink(config, fail)
  const options = { keepSessions: flags.keepSessions ?? false, progress: showProgress('files') }
  const { foreign } = await restore(config, link, backup, options).finally(link.close)

  const { rows, documents, problems } = backup.summary
  const lines = [
    `Restored ${rows} rows and ${documents} documents, as they were at ${backup.manifest.takenAt}`,
    foreign.length > 0 && `Left out, since Telemed did not make them: ${foreign.join(', ')}`,
    !config.documentKeys && `The documents are now under the key in ${keyInFolder(config.dataDir)}`,
    !flags.keepSessions &&
      'Everyone must sign in again. Repeat any suspension or removal that was made since.',
  ]
  console.log(lines.filter(Boolean).join('\n'))
  reportProblems(problems, 'Those files were already damaged when the backup was made. All else is restored.')
}

async function runVerify(flags: Flags): Promise<void> {
  const { documents, problems } = await withInstance(flags, (instance) =>
    verify(instance, showProgress('documents')),
  )
  const damaged = new Set(problems.map(({ documentId }) => documentId)).size
  if (damaged === 0) console.log(`All ${documents} documents are intact.`)
  reportProblems(problems, `Damaged: ${damaged} of ${documents} documents.`)
}

async function runRekey(flags: Flags): Promise<void> {
  await withInstance(flags, async (instance) => {
    const { wasDue, moved, problems } = await rekey(instance, showProgress('documents'))
    const key = `the last key listed, whose public half is ${instance.keys.newest.recipient}`
    console.log(
      wasDue || moved > 0 ? `Moved ${moved} files to ${key}` : `The documents were already under ${key}`,
    )
    if (wasDue && problems.length === 0)
      console.log('No document needs the keys before it now. Remove them from the settings.')
    reportProblems(
      problems,
      'Those files could not be moved. Keep the earlier key if you mean to repair them.',
    )
  })
}
