import { type AppointmentView, guest } from '@telemed/contract/guest'
import { displayName } from '@telemed/domain/accounts/professional'
import { notifyOthers } from '@telemed/domain/acts/act'
import {
  cancelAsGuest,
  codeWindow,
  whyCodeIsVoid,
  whyNotEnter,
} from '@telemed/domain/consultations/invitation'
import { audit, isProgress } from '@telemed/domain/decision'
import { MINUTE } from '@telemed/domain/time'
import { GUEST_ID } from '#core/access/guests'
import { loadIdentity } from '#core/people'
import { enforceLimit, type RateLimit, refund } from '#core/rate-limit'
import { found, Refused, refuseIf } from '#core/refusal'
import { command, type StagedContext, staged } from '#core/route'
import type { Tx } from '#core/transaction'
import { announceAct, applyDecision } from '#features/acts/apply-decision'
import { UNBOUND } from '#features/acts/consultations/invitation'
import { violates } from '#platform/database/database'
import { sha256 } from '#platform/secrets'
import { lockOwnVisit, lockVisit, type Visit } from './guest-visit'

/** At this rate, finding one of a thousand live codes takes an address some three hundred years. */
const WRONG_CODES_BY_ADDRESS: RateLimit = { name: 'code', most: 60, perMs: 15 * MINUTE }
/** Each arrival notifies the professionals. A reload is none. */
const ARRIVALS_BY_ACT: RateLimit = { name: 'arrival', most: 20, perMs: 5 * MINUTE }

/** The guess is counted before it is tried, so that parallel guesses cannot outrun the count. */
async function withCode<Value>(
  ctx: StagedContext<{ me: null }>,
  code: string,
  work: (tx: Tx, visit: Visit) => Promise<Value>,
): Promise<Value> {
  await enforceLimit(ctx, WRONG_CODES_BY_ADDRESS, ctx.exchange.ip)
  const { actId } = found(
    await ctx.db.selectFrom('invitations').select('actId').where('code', '=', code).executeTakeFirst(),
  )
  await refund(ctx, WRONG_CODES_BY_ADDRESS, ctx.exchange.ip)

  return ctx.transaction(async (tx) => {
    const visit = await lockVisit(tx, actId)
    return work({ ...tx, me: GUEST_ID }, found(visit.invitation.code === code ? visit : undefined))
  })
}

async function presentAppointment(tx: Tx, { act, invitation }: Visit): Promise<AppointmentView> {
  return {
    professionalName: displayName(await loadIdentity(tx.db, act.requesterId)),
    scheduledAt: act.dueAt,
    durationMin: act.durationMin ?? 0,
    timeZone: invitation.timeZone,
    opensAt: codeWindow(act).opensAt,
    mayCancel: isProgress(cancelAsGuest(act, tx.now)),
  }
}

export const lookUp = staged(guest.lookUp, (ctx, { code }) =>
  withCode(ctx, code, (tx, visit) => {
    refuseIf(whyCodeIsVoid(visit.act, tx.now))
    return presentAppointment(tx, visit)
  }),
)

export const cancelByCode = staged(guest.cancel, (ctx, { code }) =>
  withCode(ctx, code, async (tx, { act }) => {
    await applyDecision(tx, act, cancelAsGuest(act, tx.now))
    return {}
  }),
)

export const enter = staged(guest.enter, (ctx, { code, device, firstName }) =>
  withCode(ctx, code, async (tx, visit) => {
    const { act, invitation } = visit
    const deviceHash = sha256(device)
    const other = invitation.deviceHash === deviceHash ? 'this device' : 'another device'
    const boundTo = invitation.deviceHash === null ? 'nobody' : other
    refuseIf(whyNotEnter(act, { boundTo, wasAdmitted: false, isProfessionalPresent: false }, tx.now))

    if (boundTo === 'nobody') {
      await enforceLimit(tx, ARRIVALS_BY_ACT, act.id)
      await tx.db
        .updateTable('invitations')
        .set({ deviceHash, guestName: firstName })
        .where('actId', '=', act.id)
        .execute()
        .catch((error) => {
          throw violates(error, 'invitations_device_hash_key') ? new Refused('id_conflict') : error
        })
      await tx.db.updateTable('acts').set({ consentAt: tx.now }).where('id', '=', act.id).execute()
      await announceAct(tx, act, [audit('guest_arrived'), ...notifyOthers(act, null, 'patient_waiting')])
    }
    return presentAppointment(tx, visit)
  }),
)

/** Once admitted, a guest keeps the code: they may rejoin, and nobody else may come in their place. */
export const leave = command(guest.leave, async (tx) => {
  const { act, invitation } = await lockOwnVisit(tx)
  if (invitation.admittedAfterSeq === null) {
    await tx.db.updateTable('invitations').set(UNBOUND).where('actId', '=', act.id).execute()
    await announceAct(tx, act, [audit('left')])
  }
  return {}
})
