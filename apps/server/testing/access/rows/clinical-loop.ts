import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { after, DAY } from '@telemed/domain/time'
import { EXPERT, REQUESTER, type Rows, VERIFIED } from '../answers'
import { network, report, type Scene } from '../scene'

const nextWeek = ({ clinic }: Scene) => after(clinic.clock.now(), 7 * DAY).slice(0, 10)
const inquiry = ({ actId }: Scene) => ({ actId, id: actId, question: 'Has Zorglub had an ECG?' })

export const rows: Rows = {
  'acts.askBack': [EXPERT, inquiry],
  'acts.reply': [
    REQUESTER,
    async (scene) => {
      await must(scene.expert.acts.askBack(inquiry(scene)))
      return { actId: scene.actId, inquiryId: scene.actId, reply: 'Yes.' }
    },
  ],
  'acts.finishFollowUp': [
    REQUESTER,
    async (scene) => {
      await must(scene.expert.acts.answer({ actId: scene.actId, report, followUpOn: nextWeek(scene) }))
      return { actId: scene.actId }
    },
  ],

  'networks.setIntake': [REQUESTER, (scene) => ({ ...network(scene), isAdviceLine: true })],
  'networks.adviceLines': [VERIFIED],

  'experts.own': [VERIFIED],
  'experts.setGuidance': [VERIFIED, () => ({ requestGuidance: 'An ECG' })],
  'experts.setAbsence': [VERIFIED, (scene) => ({ from: nextWeek(scene), until: nextWeek(scene) })],
  'experts.clearAbsence': [VERIFIED],
  'experts.templates': [VERIFIED],
  'experts.saveTemplate': [VERIFIED, () => ({ id: randomUUID(), title: 'AF', body: report })],
  'experts.removeTemplate': [VERIFIED, () => ({ id: randomUUID() })],
}
