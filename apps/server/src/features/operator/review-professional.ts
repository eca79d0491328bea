import { operator } from '@telemed/contract/operator'
import {
  approveIdentity,
  reinstateProfessional,
  rejectIdentity,
  suspendProfessional,
  verifyProfessional,
} from '@telemed/domain/accounts/professional'
import { Refused } from '#core/refusal'
import { command, type Route } from '#core/route'
import type { Tx } from '#core/transaction'
import { mailAccount } from '#features/accounts/mails'
import { lockProfessional, type ProfessionalRow, saveProfessional } from '#features/accounts/professionals'
import { releaseActsOf } from '#features/acts/release-acts'
import { successionSweep } from '#features/networks/succession-sweep'
import { loadRegistrant } from './present'

function review(
  endpoint: typeof operator.verify,
  work: (tx: Tx, professional: ProfessionalRow) => Promise<unknown>,
): Route {
  return command(endpoint, async (tx, { accountId, revision }) => {
    const professional = await lockProfessional(tx, accountId)
    if (revision !== undefined && revision !== professional.revision) throw new Refused('edit_conflict')
    await work(tx, professional)
    return loadRegistrant(tx.db, accountId)
  })
}

export const verify = review(operator.verify, async (tx, professional) => {
  if (await saveProfessional(tx, professional, verifyProfessional(professional))) {
    await mailAccount(tx, professional.id, 'verified', tx.origin)
    // An open socket has the standing that it connected with, so it connects again.
    tx.publish({ revoke: professional.id })
  }
})

export const suspend = review(operator.suspend, async (tx, professional) => {
  await saveProfessional(tx, professional, suspendProfessional(professional))
  await releaseActsOf(tx, professional.id)
  tx.nudge(successionSweep.name)
  tx.publish({ revoke: professional.id })
})

export const reinstate = review(operator.reinstate, async (tx, professional) => {
  const { history } = await loadRegistrant(tx.db, professional.id)
  const wasVerified = history.some(({ action }) => action === 'verified')
  await saveProfessional(tx, professional, reinstateProfessional(professional, wasVerified))
})

export const approve = review(operator.approveIdentity, (tx, professional) =>
  saveProfessional(tx, professional, approveIdentity(professional)),
)

export const reject = review(operator.rejectIdentity, (tx, professional) =>
  saveProfessional(tx, professional, rejectIdentity(professional)),
)
