import type { RoomEnding } from '@telemed/contract/room'
import { joinCall } from '@telemed/domain/consultations/join'
import { audit } from '@telemed/domain/decision'
import { lockAct } from '#core/access/acts'
import { GUEST_ID } from '#core/access/guests'
import { Refused } from '#core/refusal'
import type { Services } from '#core/services'
import { liveSessions } from '#core/sessions'
import { type Tx, transact } from '#core/transaction'
import { announceAct, applyDecision } from '#features/acts/apply-decision'
import type { Holder } from '#platform/database/tables/consultations'
import { lockOwnVisit, lockVisit } from '../guest-visit'
import type { Line } from './lines'
import { endSeat, readSeats, takeSeat, whyNoSeat } from './seats'

/** Seats a party, and gives those whose going is no news to it. A reconnection is no new join. */
export function joinRoom(
  services: Services,
  { id: lineId, actId, partyId }: Pick<Line, 'id' | 'actId' | 'partyId'>,
  holder: Holder,
): Promise<RoomEnding | Line['gone']> {
  return transact(services, { me: holder.accountId ?? GUEST_ID }, async (tx) => {
    await lockVisit(tx, actId)
    const seats = await readSeats(tx.db, [actId])
    const refusal = whyNoSeat(seats, partyId, holder)
    if (refusal) return refusal

    const own = seats.find((seat) => !seat.ended && seat.holder.key === holder.key)
    const kept = own?.partyId === partyId ? own : undefined
    const admitted = kept?.admitted ?? (await recordJoin(services, tx, actId, holder))
    if (own && !kept) await endSeat(tx, own, 'replaced')
    await takeSeat(tx, { actId, partyId, holder, admitted, lineId })

    // Whoever was put out while this party's socket was down must not go on hearing them.
    return new Set(kept ? [] : seats.filter((seat) => seat.ended || seat === own).map((seat) => seat.partyId))
  })
}

/** A professional who enters the call has joined; a guest, only once admitted. Says whether they are. */
async function recordJoin(
  { config }: Services,
  tx: Tx & { me: string },
  actId: string,
  holder: Holder,
): Promise<boolean> {
  if (holder.accountId) {
    // The ticket may be older than a sign-out or a suspension.
    if ((await liveSessions(tx, [holder.key], config)).length === 0) throw new Refused('signed_out')
    const { act, actor } = await lockAct(tx, actId)
    await applyDecision(tx, act, joinCall(act, actor, tx.now))
    return true
  }
  const { act, invitation } = await lockOwnVisit({ ...tx, guest: { actId, deviceHash: holder.key } })
  const isAdmitted = invitation.admittedAfterSeq !== null
  if (isAdmitted) await announceAct(tx, act, [audit('joined')])
  return isAdmitted
}
