import type { CallMessageView } from '@telemed/contract/call-views'
import { calls } from '@telemed/contract/calls'
import { displayName } from '@telemed/domain/accounts/professional'
import { attendsConsultation, whyClosed } from '@telemed/domain/acts/act'
import { jsonObjectFrom } from 'kysely/helpers/postgres'
import { type ActRow, lockAct, seesCase, visibleActs } from '#core/access/acts'
import { loadIdentity } from '#core/people'
import { checkIsRetry, found, invalid, Refused, refuseIf } from '#core/refusal'
import { command, query } from '#core/route'
import { ROOMS_SWEEP } from '#core/sweeps'
import type { Reader, Tx } from '#core/transaction'
import { attachedDocumentIds, shareToAct } from '#features/acts/attach-documents'
import type { Tables } from '#platform/database/tables'

const MAX_MESSAGES_A_CALL = 1000

type Posting = Pick<Tables['callMessages'], 'id' | 'authorId' | 'authorName' | 'body' | 'documentId'>

export function readMessages({ db }: Reader, actId: string, afterSeq: number): Promise<CallMessageView[]> {
  return db
    .selectFrom('callMessages')
    .select(['id', 'seq', 'authorId', 'authorName', 'body', 'sentAt'])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('documents')
          .select(['id', 'name', 'mimeType', 'sizeBytes'])
          .whereRef('documents.id', '=', 'callMessages.documentId'),
      ).as('document'),
    )
    .where('actId', '=', actId)
    .where('seq', '>', afterSeq)
    .orderBy('seq')
    .execute()
}

export async function lastMessageSeq({ db }: Reader, actId: string): Promise<number> {
  const last = await db
    .selectFrom('callMessages')
    .select('seq')
    .where('actId', '=', actId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst()
  return last?.seq ?? 0
}

/** The act is locked, which keeps the numbers in order. */
export async function postMessage(tx: Tx, act: ActRow, posting: Posting): Promise<void> {
  const earlier = await tx.db
    .selectFrom('callMessages')
    .selectAll()
    .where('actId', '=', act.id)
    .where('id', '=', posting.id)
    .executeTakeFirst()
  if (earlier) return checkIsRetry(earlier, posting)

  const seq = (await lastMessageSeq(tx, act.id)) + 1
  if (seq > MAX_MESSAGES_A_CALL)
    throw new Refused('too_large', `A call holds at most ${MAX_MESSAGES_A_CALL} messages.`)
  await tx.db
    .insertInto('callMessages')
    .values({ ...posting, actId: act.id, seq, sentAt: tx.now })
    .execute()
  tx.nudge(ROOMS_SWEEP)
}

export const listMessages = query(calls.messages, async (ctx, { actId }) => {
  found(
    await visibleActs(ctx.db, ctx)
      .select('id')
      .where('id', '=', actId)
      .where(seesCase(ctx))
      .executeTakeFirst(),
  )
  return { items: await readMessages(ctx, actId, 0), next: null }
})

export const sendMessage = command(calls.send, async (tx, { actId, id, body, documentId = null }) => {
  if (!body && !documentId) throw invalid({ body: { code: 'required' } })
  const { act, actor } = await lockAct(tx, actId)
  if (!attendsConsultation(act, actor)) throw new Refused('not_your_role')
  refuseIf(whyClosed(act, tx.now) ?? (act.status === 'in_progress' ? null : 'not_started'))

  if (documentId) await shareToAct(tx, act, await attachedDocumentIds(tx, actId), [documentId])
  const authorName = displayName(await loadIdentity(tx.db, tx.me))
  await postMessage(tx, act, { id, authorId: tx.me, authorName, body: body ?? '', documentId })
  return {}
})
