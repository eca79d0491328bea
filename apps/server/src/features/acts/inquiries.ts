import { acts } from '@telemed/contract/acts'
import { askBack, replyToInquiry } from '@telemed/domain/acts/inquiry'
import type { Selectable } from 'kysely'
import { lockAct } from '#core/access/acts'
import { checkIsRetry, found, Refused } from '#core/refusal'
import { command } from '#core/route'
import type { Tx } from '#core/transaction'
import type { Tables } from '#platform/database/tables'
import { applyDecision } from './apply-decision'
import { presentAct } from './present-act'

function inquiriesOf(tx: Tx, actId: string): Promise<Selectable<Tables['inquiries']>[]> {
  return tx.db.selectFrom('inquiries').selectAll().where('actId', '=', actId).execute()
}

export const ask = command(acts.askBack, async (tx, { actId, id, question }) => {
  const { act, actor } = await lockAct(tx, actId)
  const earlier = await inquiriesOf(tx, actId)
  const repeated = actor.role === 'expert' && earlier.find((inquiry) => inquiry.id === id)
  if (repeated) {
    checkIsRetry(repeated, { question })
    return presentAct(tx, actId)
  }

  await applyDecision(tx, act, askBack(act, actor, earlier.length, tx.now))
  const added = await tx.db
    .insertInto('inquiries')
    .values({ id, actId, question, askedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!added) throw new Refused('id_conflict')
  return presentAct(tx, actId)
})

export const reply = command(acts.reply, async (tx, { actId, inquiryId, reply }) => {
  const { act, actor } = await lockAct(tx, actId)
  if (actor.role !== 'requester') throw new Refused('not_your_role')
  const inquiry = found((await inquiriesOf(tx, actId)).find(({ id }) => id === inquiryId))
  if (inquiry.reply === null) {
    await applyDecision(tx, act, replyToInquiry(act, actor, tx.now))
    await tx.db
      .updateTable('inquiries')
      .set({ reply, repliedAt: tx.now })
      .where('id', '=', inquiryId)
      .execute()
  } else if (inquiry.reply !== reply) throw new Refused('already_replied')
  return presentAct(tx, actId)
})
