import { acts } from '@telemed/contract/acts'
import { addAddendum } from '@telemed/domain/acts/add-addendum'
import { lockAct } from '#core/access/acts'
import { allowed, checkIsRetry } from '#core/refusal'
import { command } from '#core/route'
import { announceAct } from './apply-decision'
import { presentAct } from './present-act'
import { signingIdentity } from './signature'

export const addendum = command(acts.addAddendum, async (tx, { actId, id, body }) => {
  const { act, actor } = await lockAct(tx, actId)
  const { effects } = allowed(addAddendum(act, actor, tx.now))
  const written = { actId, authorId: tx.me, body }
  const added = await tx.db
    .insertInto('addenda')
    .values({ id, ...written, author: await signingIdentity(tx), signedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (!added) {
    checkIsRetry(
      await tx.db.selectFrom('addenda').selectAll().where('id', '=', id).executeTakeFirst(),
      written,
    )
    return presentAct(tx, actId)
  }

  // A late opinion brings an expired request back to its requester's Home.
  if (act.dismissed && actor.role === 'expert') {
    await tx.db.updateTable('acts').set({ dismissed: false }).where('id', '=', actId).execute()
  }
  await announceAct(tx, act, effects)
  return presentAct(tx, actId)
})
