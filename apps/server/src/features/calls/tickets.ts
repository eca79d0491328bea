import { createHmac } from 'node:crypto'
import type { Ticket } from '@telemed/contract/call-views'
import { calls } from '@telemed/contract/calls'
import { guest } from '@telemed/contract/guest'
import { displayName } from '@telemed/domain/accounts/professional'
import { whyNotEnter } from '@telemed/domain/consultations/invitation'
import { joinCall } from '@telemed/domain/consultations/join'
import { after, HOUR, type Instant, MINUTE } from '@telemed/domain/time'
import { lockAct } from '#core/access/acts'
import { loadIdentity } from '#core/people'
import { enforceLimit, type RateLimit } from '#core/rate-limit'
import { allowed, refuseIf } from '#core/refusal'
import { staged } from '#core/route'
import type { Services } from '#core/services'
import type { Config } from '#platform/config'
import type { Holder } from '#platform/database/tables/consultations'
import { newToken, sha256 } from '#platform/secrets'
import { lockOwnVisit } from './guest-visit'
import { isProfessional, seatsOf } from './room/seats'

const TOKEN_LIFETIME_MS = 2 * MINUTE
/** Each reconnection brings new credentials. */
const RELAY_LIFETIME_MS = 2 * HOUR
const TICKETS_BY_DEVICE: RateLimit = { name: 'ticket', most: 120, perMs: MINUTE }

async function issueTicket({ db, clock, config }: Services, actId: string, holder: Holder): Promise<Ticket> {
  const [token, now] = [newToken(), clock.now()]
  await db
    .insertInto('callTickets')
    .values({ tokenHash: sha256(token), actId, holder, expiresAt: after(now, TOKEN_LIFETIME_MS) })
    .execute()
  return { roomName: actId, token, iceServers: relaysFor(config, holder.key, now) }
}

/** Whose token this is. It works once, on any server. */
export async function redeemTicket(
  { db, clock }: Services,
  roomName: string,
  token: string,
): Promise<Holder | null> {
  const ticket = await db
    .deleteFrom('callTickets')
    .where('tokenHash', '=', sha256(token))
    .returningAll()
    .executeTakeFirst()
  return ticket?.actId === roomName && clock.now() < ticket.expiresAt ? ticket.holder : null
}

/** coturn's `use-auth-secret`: the user name says when it runs out, and the password signs that. */
export function relaysFor({ turn }: Config, holderKey: string, now: Instant): Ticket['iceServers'] {
  if (!turn) return []
  const username = `${Math.floor((Date.parse(now) + RELAY_LIFETIME_MS) / 1000)}:${sha256(holderKey).slice(0, 16)}`
  return [
    {
      urls: turn.urls,
      username,
      credential: createHmac('sha1', turn.secret).update(username).digest('base64'),
    },
  ]
}

/** Checks that they could join. They have joined only once they are in the room. */
export const professionalTicket = staged(calls.ticket, async (ctx, { actId }) => {
  await enforceLimit(ctx, TICKETS_BY_DEVICE, ctx.session.id)
  const holder = await ctx.transaction(async (tx): Promise<Holder> => {
    const { act, actor } = await lockAct(tx, actId)
    allowed(joinCall(act, actor, tx.now))
    const role = actor.role === 'nurse' ? 'nurse' : 'requester'
    return { key: tx.session.id, accountId: tx.me, role, name: displayName(await loadIdentity(tx.db, tx.me)) }
  })
  return issueTicket(ctx.services, actId, holder)
})

export const guestTicket = staged(guest.ticket, async (ctx) => {
  await enforceLimit(ctx, TICKETS_BY_DEVICE, ctx.guest.deviceHash)
  const { act, invitation } = await ctx.transaction(lockOwnVisit)
  const wasAdmitted = invitation.admittedAfterSeq !== null
  const isProfessionalPresent = (await seatsOf(ctx.db, act.id)).some(isProfessional)
  refuseIf(whyNotEnter(act, { boundTo: 'this device', wasAdmitted, isProfessionalPresent }, ctx.now))

  return issueTicket(ctx.services, act.id, {
    key: ctx.guest.deviceHash,
    accountId: null,
    role: 'guest',
    name: invitation.guestName ?? '',
  })
})
