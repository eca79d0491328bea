import { acts, type consultationInput } from '@telemed/contract/acts'
import { reschedule as decideToMove, scheduleConsultation } from '@telemed/domain/consultations/schedule'
import { USUAL_TIME_ZONE } from '@telemed/domain/time-zone'
import type { InferType } from 'yup'
import { lockAct } from '#core/access/acts'
import { lockPatient } from '#core/access/patients'
import { checkVerified } from '#core/people'
import { checkIsRetry, invalid } from '#core/refusal'
import { type CommandContext, command } from '#core/route'
import { applyDecision } from '../apply-decision'
import type { NewAct } from '../insert-act'
import { presentAct } from '../present-act'
import { issueInvitation, loadInvitation, renewInvitation } from './invitation'

export async function newConsultation(
  tx: CommandContext,
  input: InferType<typeof consultationInput>,
): Promise<NewAct> {
  const { id, type, patientId, scheduledAt, durationMin, nurseId = null, documentIds = [] } = input
  if (type === 'assisted' && !nurseId) throw invalid({ nurseId: { code: 'required' } })
  if (type !== 'assisted' && nurseId) throw invalid({ type: { code: 'not_a_choice' } })
  const patient = await lockPatient(tx, patientId)
  if (nurseId) await checkVerified(tx.db, [nurseId])

  const contact = { patientEmail: input.patientEmail ?? null, patientPhone: input.patientPhone ?? null }
  return {
    decision: scheduleConsultation({ type, requesterId: tx.me, patient, nurseId, scheduledAt }, tx.now),
    details: {
      id,
      patientId,
      networkId: null,
      question: input.reason ?? input.question ?? '',
      urgency: null,
      durationMin,
      consentAt: null,
    },
    asked: { type, nurseId, dueAt: scheduledAt },
    documentIds,
    async onInserted(act) {
      const account = await tx.db
        .selectFrom('accounts')
        .select('language')
        .where('id', '=', tx.me)
        .executeTakeFirstOrThrow()
      const { timeZone, language = account.language } = input
      await issueInvitation(tx, act, {
        ...contact,
        timeZone: timeZone ?? USUAL_TIME_ZONE,
        language,
        issue: 0,
      })
    },
    // Taken for a retry, a corrected address would be lost, and the patient never invited.
    onRetry: async () => checkIsRetry(await loadInvitation(tx, id), contact),
  }
}

export const reschedule = command(acts.reschedule, async (tx, { actId, scheduledAt, durationMin }) => {
  const { act, actor } = await lockAct(tx, actId)
  const isRetry = actor.role === 'requester' && act.dueAt === scheduledAt && act.durationMin === durationMin
  if (!isRetry) {
    await applyDecision(tx, act, decideToMove(act, actor, scheduledAt, tx.now))
    await tx.db.updateTable('acts').set({ durationMin }).where('id', '=', actId).execute()
    await renewInvitation(tx, { ...act, dueAt: scheduledAt, durationMin })
  }
  return presentAct(tx, actId)
})
