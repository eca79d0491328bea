import type { Act } from '@telemed/domain/acts/act'
import type { Decision } from '@telemed/domain/decision'
import { type ActRow, visibleActs } from '#core/access/acts'
import { allowed, checkIsRetry, Refused } from '#core/refusal'
import type { CommandContext } from '#core/route'
import { prepared } from '#platform/database/prepared'
import { announceAct } from './apply-decision'
import { attachedDocumentIds, shareToAct } from './attach-documents'

type Details = Pick<
  ActRow,
  'id' | 'patientId' | 'networkId' | 'question' | 'urgency' | 'durationMin' | 'consentAt'
> & { fromOutside?: boolean }

const UNTOUCHED = { fromOutside: false, signature: null, reminded: false, dismissed: false }

const insertRow = prepared((db, act: Act & Details & { createdAt: string }) => {
  const { id, type, status, patientId, question, urgency, dueAt, durationMin, consentAt, createdAt } = act
  const { requesterId, expertId, networkId, fromOutside, nurseId, nurseStatus } = act
  const parties = { patientId, requesterId, expertId, networkId, fromOutside, nurseId, nurseStatus }
  return db
    .insertInto('acts')
    .values({ id, type, status, ...parties, question, urgency, dueAt, durationMin, consentAt, createdAt })
})

export interface NewAct {
  decision: Decision<Act>
  details: Details
  documentIds: string[]
  /** What an earlier act with this id must also hold for the call to be its retry. */
  asked: Partial<ActRow>
  onInserted?(act: ActRow): Promise<void>
  /** Compares what `onInserted` saved. */
  onRetry?(): Promise<void>
}

/** If the id is taken, it fails on `acts_pkey`: not asking first saves a round trip. */
export async function insertAct(tx: CommandContext, newAct: NewAct): Promise<void> {
  const { decision, details, documentIds, onInserted } = newAct
  // A retry succeeds even if the rules would refuse the act by now.
  if (!decision.ok) return checkActIsRetry(tx, newAct)

  const act = { createdAt: tx.now, ...UNTOUCHED, ...details, ...decision.next }
  await Promise.all([insertRow(tx.db, act), announceAct(tx, act, decision.effects)])
  await shareToAct(tx, act, [], documentIds)
  await onInserted?.(act)
}

export async function checkActIsRetry(
  tx: CommandContext,
  { decision, details, documentIds, asked, onRetry }: NewAct,
): Promise<void> {
  const { consentAt, fromOutside, ...same } = details
  const earlier = await visibleActs(tx.db, tx).selectAll().where('id', '=', details.id).executeTakeFirst()
  if (!earlier) allowed(decision)
  checkIsRetry(earlier, { ...same, ...asked, requesterId: tx.me })
  const attachedIds = await attachedDocumentIds(tx, details.id)
  if (documentIds.some((wanted) => !attachedIds.includes(wanted))) throw new Refused('id_conflict')
  await onRetry?.()
}
