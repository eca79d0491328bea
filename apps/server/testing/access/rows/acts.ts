import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { QUESTION } from '../../clinic'
import { BOTH_SIDES, EXPERT, OWNER, REQUESTER, type Rows, VERIFIED } from '../answers'
import { act, answered, patient, report } from '../scene'

export const rows: Rows = {
  'acts.create': [
    OWNER,
    ({ patientId, expert }) => ({
      id: randomUUID(),
      type: 'expertise',
      patientId,
      expertId: expert.id,
      question: QUESTION,
      urgency: 'routine',
      consent: true,
    }),
  ],
  'acts.list': [VERIFIED, patient],
  'acts.search': [VERIFIED, () => ({ q: 'bernard' })],
  'acts.get': [BOTH_SIDES, act],
  'acts.accept': [EXPERT, act],
  'acts.decline': [EXPERT, ({ actId }) => ({ actId, reason: 'Away' })],
  'acts.answer': [EXPERT, ({ actId }) => ({ actId, report })],
  'acts.complete': [REQUESTER, answered],
  'acts.cancel': [REQUESTER, act],
  'acts.dismiss': [
    REQUESTER,
    async ({ expert, actId }) => ({ actId: (await must(expert.acts.decline({ actId, reason: 'Away' }))).id }),
  ],
  'acts.attach': [
    BOTH_SIDES,
    async ({ clinic, actId, expert, requester, file }, caller) => ({
      actId,
      documentIds: [(await clinic.document(caller === expert ? expert : requester, null, file)).id],
    }),
  ],
  'acts.addAddendum': [
    BOTH_SIDES,
    async (scene) => ({ ...(await answered(scene)), id: randomUUID(), body: report }),
  ],

  'drafts.get': [VERIFIED, () => ({ key: 'question' })],
  'drafts.save': [VERIFIED, () => ({ key: 'question', content: 'Dear colleague' })],
  'drafts.discard': [VERIFIED, () => ({ key: 'question' })],
}
