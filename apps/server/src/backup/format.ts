import { promisify } from 'node:util'
import { gunzip, gzip } from 'node:zlib'
import type { Instant } from '@telemed/domain/time'
import type { Table } from './catalogue'
import type { Row } from './snapshot'
import type { Problem } from './stored-files'

/** The entries of a backup, in their order. docs/backups.md describes them, and released backups depend on them. */
export const FORMAT = 1
export const MANIFEST = 'manifest.json'
export const ROWS = /^tables\/([^/]+)\/\d+\.jsonl\.gz$/
export const FILE = /^files\/((?:documents|previews|thumbnails)\/[\w-]+\/[\w-]+)$/
export const SUMMARY = 'summary.json'

export interface Entry {
  name: string
  bytes: Buffer
}

export interface Manifest {
  format: number
  id: string
  /** Of the Telemed that made the backup. */
  version: string
  takenAt: Instant
  migrations: string[]
  tables: Table[]
  sequences: Record<string, string>
}

export interface Summary {
  rows: number
  documents: number
  files: number
  /** What was already wrong in the store. */
  problems: Problem[]
}

const PART_BYTES = 1024 * 1024

export const jsonEntry = (name: string, value: Manifest | Summary): Entry => ({
  name,
  bytes: Buffer.from(JSON.stringify(value, null, 2)),
})

export const fileEntry = (path: string, bytes: Buffer): Entry => ({ name: `files/${path}`, bytes })

/** A tar entry states its size first, so a table comes in parts that are small enough to hold. */
export async function* rowEntries(table: string, batches: AsyncIterable<Row[]>): AsyncGenerator<Entry> {
  let [lines, part] = ['', 0]
  async function entry(): Promise<Entry> {
    const bytes = await promisify(gzip)(lines, { level: 1 })
    lines = ''
    return { name: `tables/${table}/${String(++part).padStart(6, '0')}.jsonl.gz`, bytes }
  }
  for await (const rows of batches) {
    for (const row of rows) {
      lines += `${JSON.stringify(row)}\n`
      if (lines.length >= PART_BYTES) yield entry()
    }
  }
  if (lines) yield entry()
}

/** The rows of a part, as one JSON array. */
export async function rowsAsJson({ bytes }: Entry): Promise<string> {
  return `[${String(await promisify(gunzip)(bytes))
    .trimEnd()
    .replaceAll('\n', ',')}]`
}
