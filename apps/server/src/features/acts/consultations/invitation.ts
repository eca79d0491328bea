import { acts } from '@telemed/contract/acts'
import { whyClosed } from '@telemed/domain/acts/act'
import { CODE_ALPHABET, CODE_LENGTH, readCode, whyCodeIsVoid } from '@telemed/domain/consultations/invitation'
import { REMINDER_MS } from '@telemed/domain/consultations/schedule'
import { audit } from '@telemed/domain/decision'
import { after, HOUR } from '@telemed/domain/time'
import type { Selectable } from 'kysely'
import { type ActRow, lockAct } from '#core/access/acts'
import { enforceLimit, type RateLimit } from '#core/rate-limit'
import { Refused, refuseIf } from '#core/refusal'
import { command } from '#core/route'
import type { Reader, Tx } from '#core/transaction'
import type { Tables } from '#platform/database/tables'
import { randomText } from '#platform/secrets'
import { announceAct } from '../apply-decision'
import { presentAct } from '../present-act'
import { mailPatient } from './patient-mail'

export type InvitationRow = Selectable<Tables['invitations']>
type Delivery = Pick<InvitationRow, 'patientEmail' | 'patientPhone' | 'timeZone' | 'language' | 'issue'>

/** An invitation mails an address of the requester's choosing, so their number is bounded. */
const INVITATIONS_BY_ACCOUNT: RateLimit = { name: 'invitation', most: 300, perMs: HOUR }

export const UNBOUND = { deviceHash: null, guestName: null, admittedAfterSeq: null, waitingUntil: null }

export function loadInvitation({ db }: Pick<Reader, 'db'>, actId: string): Promise<InvitationRow> {
  return db.selectFrom('invitations').selectAll().where('actId', '=', actId).executeTakeFirstOrThrow()
}

/** Gives the act a new code, which voids any earlier one and frees it from its device. */
export async function issueInvitation(tx: Tx, act: ActRow, delivery: Delivery): Promise<void> {
  if (delivery.patientEmail) await enforceLimit(tx, INVITATIONS_BY_ACCOUNT, act.requesterId)
  const remindAt = after(act.dueAt, -REMINDER_MS)
  const code = await unusedCode(tx)
  const issued = { ...delivery, ...UNBOUND, code, remindAt: remindAt > tx.now ? remindAt : null }
  const invitation = await tx.db
    .insertInto('invitations')
    .values({ actId: act.id, ...issued })
    .onConflict((conflict) => conflict.column('actId').doUpdateSet(issued))
    .returningAll()
    .executeTakeFirstOrThrow()
  await mailPatient(tx, act, invitation, delivery.issue === 0 ? 'invited' : 'changed')
}

export async function renewInvitation(tx: Tx, act: ActRow, contact: Partial<Delivery> = {}): Promise<void> {
  const { patientEmail, patientPhone, timeZone, language, issue } = {
    ...(await loadInvitation(tx, act.id)),
    ...contact,
  }
  await issueInvitation(tx, act, { patientEmail, patientPhone, timeZone, language, issue: issue + 1 })
}

async function unusedCode({ db }: Tx): Promise<string> {
  for (;;) {
    const code = randomText(CODE_ALPHABET, CODE_LENGTH)
    if (!(await db.selectFrom('invitations').select('code').where('code', '=', code).executeTakeFirst()))
      return code
  }
}

/** The caller names the code to void, so a retry does not void the one that it has just made. */
export const reissueInvitation = command(
  acts.reissueInvitation,
  async (tx, { actId, inviteCode, ...contact }) => {
    const { act, actor } = await lockAct(tx, actId)
    if (act.type === 'expertise' || actor.role !== 'requester') throw new Refused('not_your_role')
    refuseIf(whyClosed(act, tx.now) ?? whyCodeIsVoid(act, tx.now))

    if ((await loadInvitation(tx, actId)).code === readCode(inviteCode)) {
      await renewInvitation(tx, act, contact)
      await announceAct(tx, act, [audit('code_reissued')])
    }
    return presentAct(tx, actId)
  },
)
