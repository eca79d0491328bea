import { declineExpertise, NOBODY_LEFT } from '@telemed/domain/acts/decline-expertise'
import { MINUTE } from '@telemed/domain/time'
import { sql } from 'kysely'
import { isOnOffer, membersYetToAnswer } from '#core/access/acts'
import { UNANSWERABLE_SWEEP } from '#core/sweeps'
import { applyDecision } from '../apply-decision'
import { actSweep } from './act-sweep'

/** When the last member who could answer leaves or is suspended, the requester hears now, not at the deadline. */
export const unanswerableSweep = actSweep({
  name: UNANSWERABLE_SWEEP,
  everyMs: MINUTE,
  find: (acts, now) =>
    acts.where(isOnOffer({ now })).where(sql<boolean>`not exists (${membersYetToAnswer()})`),
  settle: (tx, act) =>
    applyDecision(tx, act, declineExpertise(act, { id: '', role: 'candidate' }, NOBODY_LEFT, tx.now)),
})
