import { randomUUID } from 'node:crypto'
import type { Effect } from '@telemed/domain/decision'
import { URGENT_MAIL_MS } from '@telemed/domain/notifications'
import { sql } from 'kysely'
import { prepared } from '#platform/database/prepared'
import type { Job } from '#platform/database/tables/deliveries'
import { type AuditEntry, auditInsert, auditRows } from './audit'
import { nudgeOutbox } from './outbox/queue'
import { hint, type Tx } from './transaction'

/**
 * Audit rows, notifications and their outbox jobs share a round trip. A notification has a job for each of its
 * recipient's devices, and an urgent request one more for the mail. "offset 0" keeps the planner on the index.
 */
const insertAll = prepared((db, rows: { audits: string; notifications: string }) =>
  db
    .with('audited', () => auditInsert(db, rows.audits))
    .with('notified', (notified) =>
      notified
        .insertInto('notifications')
        .columns(['id', 'recipientId', 'kind', 'actorId', 'actId', 'networkId', 'createdAt'])
        .expression(
          sql`select * from json_to_recordset(${rows.notifications}) as notification(id uuid,
            "recipientId" uuid, kind text, "actorId" uuid, "actId" uuid, "networkId" uuid, "createdAt" timestamptz)`,
        )
        .returning(['id', 'recipientId', 'kind', 'actId', 'createdAt']),
    )
    .insertInto('outbox')
    .columns(['job', 'runAt', 'createdAt'])
    .expression(
      sql`select jsonb_build_object('kind', d.kind, 'deviceId', d.id, 'notificationId', n.id), n.created_at, n.created_at
        from notified n, lateral (select id, kind from push_devices where account_id = n.recipient_id offset 0) d
        union all
        select jsonb_build_object('kind', 'urgentMail', 'notificationId', n.id),
          n.created_at + ${sql.lit(URGENT_MAIL_MS)} * interval '1 millisecond', n.created_at
        from notified n
        where n.kind = 'expertise_requested' and (select urgency from acts where id = n.act_id) = 'urgent'`,
    )
    .returning([sql<Job['kind']>`job->>'kind'`.as('kind'), sql<boolean>`run_at = created_at`.as('isDue')]),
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
    .map(({ action, documentId }) => ({ action, ...subject, documentId }))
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
  const jobs = await insertAll(tx.db, {
    audits: auditRows(tx, audits),
    notifications: JSON.stringify(notifications),
  })
  for (const { kind, isDue } of jobs) if (isDue) nudgeOutbox(tx, kind)

  const recipientIds = notifications.map(({ recipientId }) => recipientId)
  if (recipientIds.length > 0) hint(tx, recipientIds, { kind: 'notifications' })
}
