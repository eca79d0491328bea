import { randomUUID } from 'node:crypto'
import { createClient } from '@telemed/client/client'
import { must } from '@telemed/client/result'
import { TOTP } from 'otpauth'
import { systemClock } from '#platform/clock'
import { PASSWORD, QUESTION, registration } from '../clinic'
import { consultation, guestDevice, inCall, joinRoom } from '../features/consultations'
import { jpeg, pdf } from '../files'
import { answerTo, type Recording } from './fixture'

const PEOPLE = [
  ['gp', 'Zoé', "L'Hôte", 'physician'],
  ['expert', 'Ana', 'Müller', 'physician'],
  ['nurse', 'Inès', 'Lebœuf', 'nurse'],
]

/** Fills a new instance through its API alone, so that the data is what that release's own code writes. */
export async function populate(url: string, setupToken: string): Promise<Recording> {
  const withToken = (token?: string) => createClient({ baseUrl: url, credentials: () => ({ token }) })
  const stranger = withToken()
  const signIns: Recording['signIns'] = {}
  const people = {}
  async function signIn(name: string, id?: string) {
    const email = `${name}@example.test`
    signIns[name] = { email, password: PASSWORD }
    const { token } = await must(stranger.sessions.create({ ...signIns[name], bearer: true }))
    people[name] = { ...withToken(token), id, token }
  }

  await must(
    stranger.operator.setUp({ token: setupToken, email: 'operator@example.test', password: PASSWORD }),
  )
  await signIn('operator')
  for (const [name, firstName, lastName, profession] of PEOPLE) {
    const form = registration({ email: `${name}@example.test`, firstName, lastName, profession })
    await must(stranger.accounts.register(form))
    await must(people.operator.operator.verify({ accountId: form.id, revision: 0 }))
    await signIn(name, form.id)
    await must(people[name].profile.update({ acceptsExpertise: true, profileSetUp: true }))
  }

  const { paths, ...facts } = await practise({ url, withToken, clock: systemClock }, people)
  const answers = []
  for (const [as, path] of paths)
    answers.push({ as, path, answer: await answerTo(url, people[as].token, path) })

  // 0.1.0 has no second factor.
  const factor = await people.nurse.secondFactor.begin({ password: PASSWORD })
  if (factor.ok) {
    await must(
      people.nurse.secondFactor.confirm({ code: new TOTP({ secret: factor.value.secret }).generate() }),
    )
    signIns.nurse.code = factor.value.recoveryCodes[0]
  }
  return { madeAt: systemClock.now(), signIns, ...facts, answers }
}

async function practise(clinic, { gp, expert, nurse }) {
  const id = randomUUID
  const patient = (fields) => must(gp.patients.create({ id: id(), ...fields }))
  const { id: patientId } = await patient({
    firstName: 'Noël',
    lastName: 'Cœur',
    birthDate: '1941-12-31',
    sex: 'm',
  })
  const other = await patient({ firstName: 'Léa', lastName: 'Roy', birthDate: '2000-02-29', sex: 'f' })
  const upload = async (name, bytes, filed = patientId) =>
    (await must(gp.documents.upload({ documentId: id(), patientId: filed, name }, bytes))).id
  const [ecg, photo] = [await upload('ECG.pdf', pdf()), await upload('Cheville.jpg', await jpeg(6))]
  const leaflet = await upload('Leaflet.pdf', pdf({ pages: 2 }), null)

  const network = await must(gp.networks.create({ id: id(), name: 'Cœur', memberIds: [expert.id, nurse.id] }))
  const direct = await must(gp.chat.createConversation({ professionalId: nurse.id }))
  await must(
    gp.chat.send({ conversationId: network.conversationId, id: id(), body: 'SpO₂ 96 %\n"Stable" 🙂' }),
  )
  await must(expert.chat.send({ conversationId: network.conversationId, id: id(), body: 'Merci.' }))
  await must(gp.chat.send({ conversationId: direct.id, id: id(), documentId: leaflet }))
  await must(nurse.chat.raiseHorizon({ conversationId: direct.id, readSeq: 1 }))

  const request = { type: 'expertise', patientId, question: QUESTION, urgency: 'urgent', consent: true }
  const ask = async (fields) => (await must(gp.acts.create({ id: id(), ...request, ...fields }))).id
  const answered = await ask({ expertId: expert.id, documentIds: [ecg, photo] })
  await must(expert.acts.answer({ actId: answered, report: 'Atrial fibrillation.\nStart anticoagulation.' }))
  await must(expert.acts.addAddendum({ actId: answered, id: id(), body: 'Check the kidneys first.' }))
  await must(gp.acts.complete({ actId: answered }))
  const open = await ask({ networkId: network.id, patientId: other.id })
  await must(nurse.acts.decline({ actId: open, reason: 'Not my field.' }))
  await must(expert.drafts.save({ key: `report.${open}`, content: 'Half written' }))

  const remote = await consultation(clinic, { from: gp, patientId })
  const { patient: guest, seat, guestSeat } = await inCall(clinic, gp, remote, guestDevice(clinic, 'Noël'))
  await must(guest.guest.send({ id: id(), body: 'I hear you well.' }))
  await must(gp.acts.complete({ actId: remote.actId, report: 'Cough, no fever.' }))
  const assisted = await consultation(clinic, { from: gp, nurse, patientId })
  await must(nurse.acts.accept({ actId: assisted.actId }))
  const nurseSeat = await joinRoom(clinic, nurse.calls.ticket({ actId: assisted.actId }))
  const gpSeat = await joinRoom(clinic, gp.calls.ticket({ actId: assisted.actId }))
  await must(nurse.acts.recordConsent({ actId: assisted.actId }))
  await must(
    nurse.acts.addMeasurements({ actId: assisted.actId, id: id(), temperature: 36.8, glucose: 1.07 }),
  )
  await must(gp.acts.complete({ actId: assisted.actId, report: 'The ulcer is healing.' }))
  for (const { socket } of [seat, guestSeat, nurseSeat, gpSeat]) socket.close()
  const patientEmail = 'patient@example.test'
  const coming = await consultation(clinic, { from: gp, patientId, inMinutes: 3000, patientEmail })

  const acts = [answered, open, remote.actId, assisted.actId, coming.actId]
  const ofGp = [
    ...[patientId, other.id, `${patientId}/documents`].map((path) => `/patients/${path}`),
    ...['', ...acts.map((actId) => `/${actId}`), `/${remote.actId}/call/messages`].map(
      (path) => `/acts${path}`,
    ),
    ...[ecg, photo, leaflet].map((documentId) => `/documents/${documentId}/content`),
    ...['preview', 'thumbnail'].map((part) => `/documents/${photo}/${part}`),
    ...[network.conversationId, direct.id].map(
      (conversationId) => `/conversations/${conversationId}/messages`,
    ),
    `/conversations/${direct.id}`,
    `/networks/${network.id}`,
    '/notifications',
  ]
  const paths = [
    ...ofGp.map((path) => ['gp', path]),
    ['expert', `/documents/${ecg}/content`],
    ['expert', `/drafts/report.${open}`],
    ['nurse', `/documents/${leaflet}/content`],
  ]
  return { paths, inviteCode: coming.code, mailQueuedFor: patientEmail }
}
