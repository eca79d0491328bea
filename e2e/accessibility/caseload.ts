import { must } from '@telemed/client/result'
import type { Clinic } from '../../apps/server/testing/clinic'
import { consultation } from '../../apps/server/testing/features/consultations'
import { pdf, png } from '../../apps/server/testing/files'
import { say } from '../support/chat'

/** A GP's day, with names as long as real ones get. */
export async function caseload(clinic: Clinic) {
  const gp = await clinic.professional('paul', { competences: ['dermatology'] })
  const expert = await clinic.professional('anne-charlotte', {
    lastName: 'Vandenbroucke-Delacroix',
    competences: ['cardiology'],
  })
  const nurse = await clinic.professional('nina', { profession: 'nurse' })
  const { id: patientId } = await clinic.patient(gp, {
    firstName: 'Marie-Antoinette',
    lastName: 'de La Rochefoucauld',
    sex: 'f',
    phone: '06 39 98 12 34',
  })
  const photo = await clinic.document(gp, patientId, await png(), 'IMG_20270104_093015_left_ankle.png')
  const earlier = await clinic.document(gp, patientId, await png(), 'June.png')
  const letter = await clinic.document(gp, patientId, pdf({ pages: 2 }), 'Discharge letter.pdf')
  const network = await clinic.network({
    owner: gp,
    members: [expert, nurse],
    name: 'Heart failure, Loire valley',
  })

  const asked = await clinic.expertise({
    from: gp,
    to: expert,
    patientId,
    documentIds: [photo.id, earlier.id],
  })
  const answered = await clinic.expertise({ from: gp, to: expert, patientId })
  await must(expert.acts.answer({ actId: answered.actId, report: 'Start apixaban 5 mg twice a day.' }))
  const received = await clinic.expertise({ from: expert, to: gp })
  const pooled = await clinic.expertise({ from: nurse, to: network })
  const booked = await consultation(clinic, { from: gp, nurse, patientId })
  await must(nurse.acts.accept({ actId: booked.actId }))

  const { conversationId } = network
  await say(expert, conversationId, 'The echocardiogram shows an ejection fraction of 35%.')
  await say(gp, conversationId, 'Thank you. Here is the letter.', letter.id)
  await must(nurse.chat.createConversation({ professionalId: gp.id }))
  return { gp, expert, nurse, patientId, photo, letter, network, asked, answered, received, pooled, booked }
}
