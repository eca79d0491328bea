import { whyClosed } from '@telemed/domain/acts/act'
import { whyCodeIsVoid } from '@telemed/domain/consultations/invitation'
import type { ActRow } from '#core/access/acts'
import type { Guest } from '#core/access/guests'
import { Refused, refuseIf } from '#core/refusal'
import type { Reader } from '#core/transaction'
import { type InvitationRow, loadInvitation } from '#features/acts/consultations/invitation'
import { seatsOf } from './room/seats'

export interface Visit {
  act: ActRow
  invitation: InvitationRow
}

/** The act's lock also guards its invitation. */
export async function lockVisit(tx: Reader, actId: string): Promise<Visit> {
  const act = await tx.db
    .selectFrom('acts')
    .selectAll()
    .where('id', '=', actId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow()
  return { act, invitation: await loadInvitation(tx, actId) }
}

export async function lockOwnVisit(tx: Reader & { guest: Guest }): Promise<Visit> {
  const visit = await lockVisit(tx, tx.guest.actId)
  if (visit.invitation.deviceHash !== tx.guest.deviceHash) throw new Refused('signed_out')
  return visit
}

/**
 * Nothing reaches a guest, or comes from one, before admission or after the act has closed. A report can
 * be due for days, so past the code's window the call must also still be going on.
 */
export async function lockAdmittedVisit(
  tx: Reader & { guest: Guest },
): Promise<Visit & { afterSeq: number }> {
  const visit = await lockOwnVisit(tx)
  refuseIf(whyClosed(visit.act, tx.now))
  const afterSeq = visit.invitation.admittedAfterSeq
  if (afterSeq === null) throw new Refused('not_admitted')
  const over = whyCodeIsVoid(visit.act, tx.now)
  if (over && (await seatsOf(tx.db, visit.act.id)).length === 0) throw new Refused(over)
  return { ...visit, afterSeq }
}
