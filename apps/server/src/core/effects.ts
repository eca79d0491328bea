import { randomUUID } from 'node:crypto'
import type { Effect } from '@telemed/domain/decision'
import { sql } from 'kysely'
import { prepared } from '#platform/database/prepared'
import { type AuditEntry, auditInsert, auditRows } from './audit'
import { hint, type Tx } from './transaction'

/** Nearly every step writes both, so they share a round trip. */
const insertBoth = prepared((db, rows: { audits: string; notifications: string }) =>
  db
    .with('audited', () => auditInsert(db, rows.audits))
    .insertInto('notifications')
    .columns(['id', 'recipientId', 'kind', 'actorId', 'actId', 'networkId', 'createdAt'])
    .expression(
      sql`select * from json_to_recordset(${rows.notifications}) as notification(id uuid,
        "recipientId" uuid, kind text, "actorId" uuid, "actId" uuid, "networkId" uuid, "createdAt" timestamptz)`,
    ),
)

/** Carries out what a decision asks for, about one act, account or network. */
export async function applyEffects(
  tx: Tx,
  subject: Omit<AuditEntry, 'action'>,
  effects: Effect[],
): Promise<void> {
  if (effects.length === 0) return
  const audits = effects
    .filter((effect) => effect.type === 'audit')
    .map(({ action, documentId }) => ({ ...subject, action, documentId }))
  const notifications = effects
    .filter((effect) => effect.type === 'notify')
    .map(({ recipientId, kind }) => ({
      id: randomUUID(),
      recipientId,
      kind,
      actorId: tx.me,
      actId: subject.actId ?? null,
      networkId: subject.networkId ?? null,
      createdAt: tx.now,
    }))
  await insertBoth(tx.db, { audits: auditRows(tx, audits), notifications: JSON.stringify(notifications) })

  const recipientIds = notifications.map(({ recipientId }) => recipientId)
  if (recipientIds.length > 0) hint(tx, recipientIds, { kind: 'notifications' })
}
