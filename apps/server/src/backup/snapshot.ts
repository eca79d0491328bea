import pg from 'pg'
import { claim } from '#platform/database/claims'
import type { Link } from '#platform/database/link'
import { SETTINGS_OF_THE_PLACE } from '#platform/database/settings'
import type { Table } from './catalogue'
import type { StoredDocument } from './stored-files'

/** Each value as PostgreSQL writes it. */
export type Row = (string | null)[]

/** The database at one moment. The files of its documents stay in the store until the link is closed. */
export interface Snapshot {
  migrations: string[]
  documentCount: number
  rowsOf(table: Table): AsyncGenerator<Row[]>
  documents(): AsyncGenerator<StoredDocument>
}

/** Few enough that the widest rows fit in memory, and that a server's own queries never wait long. */
const ROWS_A_FETCH = 250

/**
 * The cursors are declared in one transaction, and filled when it ends. So the embedded database, which has one
 * connection, is taken only for as long as it needs to copy rows, and serves its users while they are read out.
 */
export async function takeSnapshot(
  { db, query }: Link,
  tables: Table[],
  { unfinishedUploads = false } = {},
): Promise<Snapshot> {
  await claim(db, 'filesInUse')
  const documents = `documents where ${unfinishedUploads ? "state <> 'discarded'" : "state = 'stored'"}`
  const selects = [
    'select name from kysely_migration order by name',
    `select count(*) from ${documents}`,
    `select id, storage_path, mime_type, sha256, state from ${documents}`,
    ...tables.map(selectAll),
  ]
  const declarations = selects.map(
    (select, at) => `declare snapshot_${at} no scroll cursor with hold for ${select}`,
  )
  await query({ text: ['set transaction isolation level repeatable read', ...declarations].join(';\n') })

  const fetch = async (at: number, count: number | 'all' = ROWS_A_FETCH) =>
    (await query<Row>({ text: `fetch ${count} from snapshot_${at}`, asText: true })).rows
  async function* read(at: number): AsyncGenerator<Row[]> {
    for (let rows = await fetch(at); rows.length > 0; rows = await fetch(at)) yield rows
    await query({ text: `close snapshot_${at}` })
  }

  return {
    migrations: (await fetch(0, 'all')).flat() as string[],
    documentCount: Number(await fetch(1)),
    async *documents() {
      for await (const rows of read(2)) {
        for (const [id, storagePath, mimeType, sha256, state] of rows)
          yield { id, storagePath, mimeType, sha256, state } as StoredDocument
      }
    },
    rowsOf: (table) => read(3 + tables.indexOf(table)),
  }
}

function selectAll({ name, columns }: Table): string {
  const select = `select ${columns.map((column) => pg.escapeIdentifier(column.name))} from ${pg.escapeIdentifier(name)}`
  return name === 'settings'
    ? `${select} where name not in (${SETTINGS_OF_THE_PLACE.map(pg.escapeLiteral)})`
    : select
}
