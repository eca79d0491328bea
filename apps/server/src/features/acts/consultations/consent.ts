import { acts } from '@telemed/contract/acts'
import { attendsConsultation } from '@telemed/domain/acts/act'
import { whyNotRecordConsent } from '@telemed/domain/consultations/consent'
import { audit } from '@telemed/domain/decision'
import { lockAct } from '#core/access/acts'
import { refuseIf } from '#core/refusal'
import { command } from '#core/route'
import { announceAct } from '../apply-decision'
import { presentAct } from '../present-act'

export const recordConsent = command(acts.recordConsent, async (tx, { actId }) => {
  const { act, actor } = await lockAct(tx, actId)
  const isRepeat = act.consentAt !== null && attendsConsultation(act, actor)
  if (!isRepeat) {
    refuseIf(whyNotRecordConsent(act, actor, tx.now))
    await tx.db.updateTable('acts').set({ consentAt: tx.now }).where('id', '=', actId).execute()
    await announceAct(tx, act, [audit('consent_recorded')])
  }
  return presentAct(tx, actId)
})
