import { randomUUID } from 'node:crypto'
import type { Effect } from '@telemed/domain/decision'
import { type AuditEntry, recordAudit } from './audit'
import { hint, type Tx } from './transaction'

/** Carries out what a decision asks for, about one act or account. */
export async function applyEffects(
  tx: Tx,
  subject: Omit<AuditEntry, 'action'>,
  effects: Effect[],
): Promise<void> {
  const audits = effects.filter((effect) => effect.type === 'audit')
  await recordAudit(
    tx,
    audits.map(({ action, documentId }) => ({ ...subject, action, documentId })),
  )

  const notifications = effects
    .filter((effect) => effect.type === 'notify')
    .map(({ recipientId, kind }) => ({
      id: randomUUID(),
      recipientId,
      kind,
      actorId: tx.me,
      actId: subject.actId ?? null,
      createdAt: tx.now,
    }))
  if (notifications.length === 0) return
  await tx.db.insertInto('notifications').values(notifications).execute()
  hint(
    tx,
    notifications.map(({ recipientId }) => recipientId),
    { kind: 'notifications' },
  )
}
