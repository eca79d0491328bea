import { Readable } from 'node:stream'
import type { Decrypter } from 'age-encryption'
import pg from 'pg'
import { recordConsoleAction } from '#core/audit'
import type { Config } from '#platform/config'
import type { Database } from '#platform/database/database'
import type { Link } from '#platform/database/link'
import { areKnown, hasTable, RESTORE_MARKER, runMigrations } from '#platform/database/migrate'
import { openInstanceStore, openRawStore, storeName } from '#platform/files/open-store'
import { VERSION } from '#platform/installation'
import { StartupError } from '#platform/startup-error'
import { MIGRATIONS } from '../../migrations/index'
import { damaged, readArchive, unlockArchive } from './archive'
import { IS_OURS } from './catalogue'
import {
  type Entry,
  FILE,
  FORMAT,
  MANIFEST,
  type Manifest,
  ROWS,
  rowsAsJson,
  SUMMARY,
  type Summary,
} from './format'
import { startLoading } from './load-tables'
import { FILES_AT_ONCE, type Progress } from './stored-files'

/** A backup that has been read to its end, and found whole. */
export interface Backup {
  manifest: Manifest
  summary: Summary
  entries(): AsyncGenerator<Entry>
}

/** Reads the file once before anything is made of it, so that a bad one leaves nothing behind. */
export async function openBackup(file: string, decrypter: Decrypter): Promise<Backup> {
  const unlocked = await unlockArchive(file, decrypter)
  const entries = () => readArchive(file, unlocked)
  let manifest: Manifest | undefined
  let summary: Summary | undefined
  for await (const entry of entries()) {
    if (!manifest) manifest = manifestOf(file, entry)
    else if (entry.name === SUMMARY) summary = JSON.parse(String(entry.bytes))
    else if (!ROWS.test(entry.name) && !FILE.test(entry.name)) throw damaged(file)
  }
  if (!manifest || !summary) throw damaged(file)
  return { manifest, summary, entries }
}

function manifestOf(file: string, { name, bytes }: Entry): Manifest {
  if (name !== MANIFEST) throw new StartupError(`${file} is not a Telemed backup.`)
  const manifest: Manifest = JSON.parse(String(bytes))
  if (manifest.format === FORMAT && areKnown(manifest.migrations)) return manifest
  throw new StartupError(
    `${file} was made by Telemed ${manifest.version}, which is newer than this one (${VERSION}). Upgrade before restoring it.`,
  )
}

export async function checkDatabaseIsEmpty(config: Config, { query }: Link): Promise<void> {
  const { rows } = await query({
    text: `select 1 from pg_class c where relkind = 'r' and relname <> '${RESTORE_MARKER}' and ${IS_OURS}`,
  })
  if (rows.length === 0) return
  throw new StartupError(
    config.databaseUrl
      ? 'The database in DATABASE_URL already holds data. Restore into a new, empty database.'
      : `${config.dataDir} already holds data. Restore into a new folder, with --data.`,
  )
}

/**
 * The database is filled in one transaction, which commits after the last file is stored. Until then a marker
 * keeps servers away, and lets the same restore write over the files that it left.
 */
export async function restore(
  config: Config,
  link: Link,
  backup: Backup,
  { keepSessions, progress }: { keepSessions: boolean; progress: Progress },
): Promise<{ foreign: string[] }> {
  const { db, query } = link
  const { manifest, summary } = backup
  await checkDatabaseIsEmpty(config, link)
  await markAsRestoring(config, link, `${manifest.id} ${storeName(config)}`)

  // After a failure the caller closes the link, which rolls all of this back.
  await query({ text: `begin; lock table ${RESTORE_MARKER} nowait` })
  await runMigrations(db, manifest.migrations, { inTransaction: true })
  const loader = await startLoading(query, manifest)
  const entries = backup.entries()
  await entries.next()
  let entry: Entry = (await entries.next()).value
  for (; ROWS.test(entry.name); entry = (await entries.next()).value) {
    await loader.insert(entry.name.replace(ROWS, '$1'), await rowsAsJson(entry))
  }
  await loader.finish()
  await runMigrations(db, Object.keys(MIGRATIONS), { inTransaction: true })
  if (!keepSessions) await endSessions(db)
  // It explains the gap in the trail, between the backup and now.
  await recordConsoleAction(db, 'backup_restored')

  const { files } = await openInstanceStore(config, db)
  async function* rest(): AsyncGenerator<Entry> {
    yield entry
    yield* entries
  }
  let stored = 0
  await Readable.from(rest(), { highWaterMark: 1 }).forEach(
    async ({ name, bytes }: Entry) => {
      if (!FILE.test(name)) return
      await files.put(name.replace(FILE, '$1'), Readable.from([bytes]))
      progress(++stored, summary.files)
    },
    { concurrency: FILES_AT_ONCE },
  )
  await query({ text: `drop table ${RESTORE_MARKER}; commit` })
  return { foreign: loader.foreign }
}

async function markAsRestoring(config: Config, { db, query }: Link, restoreId: string): Promise<void> {
  const isRetry =
    (await hasTable(db, RESTORE_MARKER)) &&
    (await query({ text: `select 1 from ${RESTORE_MARKER} where id = $1`, values: [restoreId] })).rows
      .length > 0
  if (!isRetry && !(await (await openRawStore(config)).isEmpty())) {
    throw new StartupError(
      config.s3
        ? `${storeName(config)} already holds documents. Restore into another bucket or prefix.`
        : `${config.dataDir} already holds documents. Restore into a new folder, with --data.`,
    )
  }
  await query({
    text: `create table if not exists ${RESTORE_MARKER} (id text);
      insert into ${RESTORE_MARKER} values (${pg.escapeLiteral(restoreId)})`,
  })
}

/**
 * A session or reset link that was ended after the backup must not come back to life. Signing in again also makes
 * each device drop its cache, which may be ahead of the restored data.
 */
async function endSessions(db: Database): Promise<void> {
  await db.deleteFrom('sessions').execute()
  await db.deleteFrom('links').where('purpose', '<>', 'confirm').execute()
}
