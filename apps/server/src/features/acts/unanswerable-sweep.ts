import { declineExpertise, NOBODY_LEFT } from '@telemed/domain/acts/decline-expertise'
import { MINUTE } from '@telemed/domain/time'
import { isOnOffer, membersYetToAnswer } from '#core/access/acts'
import { type Sweep, UNANSWERABLE_SWEEP } from '#core/sweeps'
import { transact } from '#core/transaction'
import { applyDecision } from './apply-decision'

/** When the last member who could answer leaves or is suspended, the requester hears now, not at the deadline. */
export const unanswerableSweep: Sweep = {
  name: UNANSWERABLE_SWEEP,
  everyMs: MINUTE,
  run: (services) =>
    transact(services, { me: null }, async (tx) => {
      const stranded = await tx.db
        .selectFrom('acts')
        .selectAll()
        .where(isOnOffer(tx))
        .where(membersYetToAnswer(), '=', 0)
        .forNoKeyUpdate()
        .skipLocked()
        .execute()
      for (const act of stranded) {
        await applyDecision(
          tx,
          act,
          declineExpertise(act, { id: '', role: 'candidate' }, NOBODY_LEFT, tx.now),
        )
      }
    }),
}
