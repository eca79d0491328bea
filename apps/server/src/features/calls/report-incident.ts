import { calls } from '@telemed/contract/calls'
import { attendsConsultation } from '@telemed/domain/acts/act'
import { audit } from '@telemed/domain/decision'
import { earlier } from '@telemed/domain/time'
import { lockAct } from '#core/access/acts'
import { Refused } from '#core/refusal'
import { command } from '#core/route'
import { announceAct } from '#features/acts/apply-decision'

/** Also after the act has closed: the report of a drop can only come once the connection is back. */
export const reportIncident = command(calls.reportIncident, async (tx, { actId, startedAt, ...incident }) => {
  const { act, actor } = await lockAct(tx, actId)
  if (!attendsConsultation(act, actor)) throw new Refused('not_your_role')
  if (act.status === 'scheduled' || act.status === 'expired') throw new Refused('not_started')

  const added = await tx.db
    .insertInto('incidents')
    .values({ ...incident, actId, reporterId: tx.me, startedAt: earlier(startedAt, tx.now) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst()
  if (added) await announceAct(tx, act, [audit('incident')])
  return {}
})
