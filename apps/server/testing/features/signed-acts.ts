import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { pdf, png } from '../files'
import { consultation, inCall } from './consultations'

export const REPORT = 'Atrial fibrillation, CHA₂DS₂-VASc ≥ 3.\nStart apixaban 5 mg × 2. 心电图 \u0007'
export const NIR = '255081416802538'

/** An opinion with all that one can hold. Its patient is renamed after the signature. */
export async function opinion(clinic) {
  const gp = await clinic.professional('paul', { professionalId: `999${Date.now() % 1e8}`.padEnd(11, '0') })
  const [expert] = await clinic.verified('ana')
  const patient = await clinic.patient(gp, { lastName: 'Łukasiewicz', healthInsuranceNumber: NIR })
  const files = [pdf({ sizeBytes: 200_002 }), await png()]
  const ecg = await clinic.document(gp, patient.id, files[0], 'Échographie cœur n°2.pdf')
  const photo = await clinic.document(gp, patient.id, files[1], '结果.png')
  const request = { from: gp, to: expert, patientId: patient.id, documentIds: [ecg.id, photo.id] }
  const { actId } = await clinic.expertise(request)
  const inquiryId = randomUUID()
  await must(expert.acts.accept({ actId }))
  await must(expert.acts.askBack({ actId, id: inquiryId, question: 'What is the clearance?' }))
  await must(gp.acts.reply({ actId, inquiryId, reply: 'It is 62 mL/min.' }))
  const followUpOn = `${Number(clinic.clock.now().slice(0, 4)) + 1}-01-01`
  await must(expert.acts.answer({ actId, report: REPORT, conclusion: 'see_in_clinic', followUpOn }))
  await must(gp.acts.addAddendum({ actId, id: randomUUID(), body: 'Started today.' }))
  await must(gp.patients.update({ ...patient, patientId: patient.id, lastName: 'Renamed' }))
  return {
    gp,
    expert,
    actId,
    patientId: patient.id,
    files,
    ecg,
    followUpOn,
    act: await must(gp.acts.get({ actId })),
  }
}

/** A completed consultation, assisted if there is a nurse, with measurements and an incident. */
export async function visit(clinic, gp, nurse?, fields = {}) {
  const booked = await consultation(clinic, { from: gp, nurse, ...fields })
  const { actId } = booked
  if (nurse) await must(nurse.acts.accept({ actId }))
  const { seat, guestSeat } = await inCall(clinic, gp, booked)
  const values = {
    systolic: 130,
    diastolic: 80,
    pulse: 72,
    temperature: 37.5,
    oxygen: 96,
    weight: 70.4,
    pain: 0,
    glucose: 1.26,
  }
  await must((nurse ?? gp).acts.addMeasurements({ actId, id: randomUUID(), ...values }))
  await must(
    gp.calls.reportIncident({
      actId,
      id: randomUUID(),
      startedAt: clinic.clock.now(),
      seconds: 12,
      recovered: true,
    }),
  )
  await must(gp.acts.complete({ actId, report: 'The wound is healing.' }))
  for (const { socket } of [seat, guestSeat]) socket.close()
  return booked
}
