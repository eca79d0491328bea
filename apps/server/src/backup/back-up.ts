import { randomUUID } from 'node:crypto'
import type { Encrypter } from 'age-encryption'
import { recordConsoleAction } from '#core/audit'
import { systemClock } from '#platform/clock'
import { VERSION } from '#platform/installation'
import { StartupError } from '#platform/startup-error'
import { writeArchive } from './archive'
import { readSequences, readTables } from './catalogue'
import {
  type Entry,
  FORMAT,
  fileEntry,
  jsonEntry,
  MANIFEST,
  rowEntries,
  SUMMARY,
  type Summary,
} from './format'
import type { Instance } from './instance'
import { type Row, takeSnapshot } from './snapshot'
import { eachDocument, type Progress, readDocument } from './stored-files'

/**
 * Documents go in as they were uploaded, under the backup's encryption alone, so that restoring needs no document
 * key. A damaged one is reported and does not stop the rest, or one bad file would end all backups.
 */
export async function backUp(
  { link, files, migrations }: Instance,
  target: { file: string; draft: string },
  encrypter: Encrypter,
  progress: Progress,
): Promise<Summary> {
  const id = randomUUID()
  // First, so that nothing is read without it, and so that the backup holds its own row.
  await recordConsoleAction(link.db, 'backup_started', id)

  const tables = await readTables(link.query)
  const snapshot = await takeSnapshot(link, tables)
  const takenAt = systemClock.now()
  if (String(snapshot.migrations) !== String(migrations)) {
    throw new StartupError('The database was migrated as the backup began. Run it again.')
  }
  // Read after the snapshot, so that each is past every value in it.
  const sequences = await readSequences(link.query)
  const summary: Summary = { rows: 0, documents: snapshot.documentCount, files: 0, problems: [] }

  async function* counted(batches: AsyncIterable<Row[]>): AsyncGenerator<Row[]> {
    for await (const rows of batches) {
      summary.rows += rows.length
      yield rows
    }
  }
  async function* entries(): AsyncGenerator<Entry> {
    yield jsonEntry(MANIFEST, {
      format: FORMAT,
      id,
      version: VERSION,
      takenAt,
      migrations,
      tables,
      sequences,
    })
    for (const table of tables) yield* rowEntries(table.name, counted(snapshot.rowsOf(table)))
    for await (const { contents, problems } of eachDocument(snapshot, progress, (one) =>
      readDocument(files, one),
    )) {
      summary.files += contents.length
      summary.problems.push(...problems)
      for (const { path, bytes } of contents) yield fileEntry(path, bytes)
    }
    yield jsonEntry(SUMMARY, summary)
  }
  await writeArchive(target, encrypter, entries())
  return summary
}
