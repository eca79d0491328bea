import { calls } from '@telemed/contract/calls'
import { whyClosed } from '@telemed/domain/acts/act'
import { audit } from '@telemed/domain/decision'
import { lockAct } from '#core/access/acts'
import { GUEST_ID } from '#core/access/guests'
import { applyEffects } from '#core/effects'
import { Refused, refuseIf } from '#core/refusal'
import { command } from '#core/route'
import { announceAct } from '#features/acts/apply-decision'
import { loadInvitation } from '#features/acts/consultations/invitation'
import { lastMessageSeq } from './call-messages'
import { seatsOf } from './room/seats'

/** Admits the very device whose name the professional read, and never one that has taken its place since. */
export const admitGuest = command(calls.admit, async (tx, { actId, partyId }) => {
  const { act } = await lockAct(tx, actId)
  refuseIf(whyClosed(act, tx.now))
  // Someone is waiting for this, so statements share their round trips.
  const [seats, admittedAfterSeq] = await Promise.all([seatsOf(tx.db, actId), lastMessageSeq(tx, actId)])
  if (!seats.some(({ holder }) => holder.accountId === tx.me))
    throw new Refused('not_started', 'Join the call first.')

  const invitation = await loadInvitation(tx, actId)
  const waiting = seats.find((seat) => seat.partyId === partyId && seat.holder.key === invitation.deviceHash)
  if (!waiting) throw new Refused('guest_gone')
  if (invitation.admittedAfterSeq !== null) return {}

  await Promise.all([
    tx.db
      .updateTable('invitations')
      .set({ admittedAfterSeq, waitingUntil: null })
      .where('actId', '=', actId)
      .execute(),
    tx.db
      .updateTable('callSeats')
      .set({ admitted: true })
      .where('actId', '=', actId)
      .where('partyId', '=', partyId)
      .execute(),
    announceAct(tx, act, [audit('guest_admitted')]),
    applyEffects({ ...tx, me: GUEST_ID }, { actId, patientId: act.patientId }, [audit('joined')]),
  ])
  return {}
})
