import { randomUUID } from 'node:crypto'
import type { AuditAction } from '@telemed/domain/audit'
import type { Instant } from '@telemed/domain/time'
import { type InsertQueryBuilder, type InsertResult, sql } from 'kysely'
import { batched } from '#platform/batched'
import { systemClock } from '#platform/clock'
import type { Database } from '#platform/database/database'
import { prepared } from '#platform/database/prepared'
import type { Tables } from '#platform/database/tables'
import { uuidFrom } from '#platform/secrets'
import type { QueryContext } from './route'
import { perServer } from './services'
import type { Tx } from './transaction'

/** The actor of what was done from the command line. */
export const CONSOLE_ID = '00000000-0000-0000-0000-000000000000'

export interface AuditEntry {
  action: AuditAction
  actId?: string | null | undefined
  patientId?: string | null | undefined
  documentId?: string | null | undefined
  accountId?: string | undefined
  networkId?: string | undefined
}

export interface AuditRow extends AuditEntry {
  id: string
  at: Instant
  actorId: string | null
}

/** `rows` is a JSON list of `AuditRow`, so that any number of them share a statement. */
export function auditInsert(
  db: Database,
  rows: string,
): InsertQueryBuilder<Tables, 'auditEvents', InsertResult> {
  return db
    .insertInto('auditEvents')
    .columns(['id', 'action', 'at', 'actorId', 'actId', 'patientId', 'documentId', 'accountId', 'networkId'])
    .expression(
      sql`select * from json_to_recordset(${rows}) as entry(id uuid, action text, at timestamptz,
        "actorId" uuid, "actId" uuid, "patientId" uuid, "documentId" uuid, "accountId" uuid, "networkId" uuid)`,
    )
    .onConflict((conflict) => conflict.doNothing())
}

const insertRows = prepared((db, { rows }: { rows: string }) => auditInsert(db, rows))

export function auditRows(tx: Tx, entries: AuditEntry[]): string {
  return JSON.stringify(
    entries.map((entry): AuditRow => ({ id: randomUUID(), ...entry, at: tx.now, actorId: tx.me })),
  )
}

/** Written in the command's own transaction, so an action without its trail cannot commit. */
export async function recordAudit(tx: Tx, entries: AuditEntry[]): Promise<void> {
  if (entries.length > 0) await insertRows(tx.db, { rows: auditRows(tx, entries) })
}

/** For the commands that reach the database without a server. */
export async function recordConsoleAction(
  db: Database,
  action: AuditAction,
  id: string = randomUUID(),
): Promise<void> {
  const row: AuditRow = { id, action, at: systemClock.now(), actorId: CONSOLE_ID }
  await auditInsert(db, JSON.stringify([row])).execute()
}

const insertTogether = perServer(({ db }) =>
  batched<AuditRow, void>(async (rows) => {
    await insertRows(db, { rows: JSON.stringify(rows) })
    return []
  }),
)

/**
 * Records that the caller opened something; await it before answering. The row's id is derived from the
 * opening, so a refresh or a retry adds nothing, and there is no way to read without a first row.
 */
export async function recordOpening(
  ctx: QueryContext,
  opening: string | null | undefined,
  entry: AuditEntry,
): Promise<AuditRow> {
  const id = opening ? uuidFrom(JSON.stringify([ctx.session.id, opening, entry])) : randomUUID()
  const row = { id, ...entry, at: ctx.now, actorId: ctx.me }
  await insertTogether(ctx.services)(row)
  return row
}
