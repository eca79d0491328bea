/**
 * For each endpoint, a valid call and what every kind of caller gets for it. The access test and the test of
 * bad input both run from this table. A new endpoint adds a row; a new role adds a caller to the scene and its
 * answer to the presets.
 */
import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { transact } from '#core/transaction'
import { issueLink } from '#features/accounts/links'
import { callRows } from './access-table-calls'
import { type Clinic, type Member, PASSWORD, QUESTION, registration } from './clinic'
import { consultation, guestDevice } from './consultations'
import { png } from './files'

/**
 * A request with a photo, a network whose channel shows it too, and one caller of each kind.
 * `nurse` and `guest` take part in `visit`, a consultation about another patient.
 * `decliner` has lost both: they were asked the same and declined, and were removed from the network.
 */
export async function buildScene(clinic: Clinic) {
  const [requester, expert, decliner, outsider] = await clinic.verified('gp', 'ana', 'ben', 'eve')
  const [nurse] = await clinic.verified('ines')
  const guest = guestDevice(clinic)
  const visit = await consultation(clinic, { from: requester, nurse })
  await must(nurse.acts.accept(visit))
  await must(guest.enter(visit.code))
  const callers = {
    guest: guest as unknown as Member,
    nurse,
    stranger: clinic.stranger as Member,
    pending: await clinic.professional('paul', { status: 'pending' }),
    suspended: await clinic.professional('sam', { status: 'suspended' }),
    operator: await clinic.operator(),
    outsider,
    decliner,
    expert,
    requester,
  }
  const file = await png()
  const patient = await clinic.patient(requester, { lastName: 'Zorglub' })
  const { id: documentId } = await clinic.document(requester, patient.id, file, 'Rash.png')
  const request = { from: requester, patientId: patient.id, documentIds: [documentId] }
  const declined = await clinic.expertise({ ...request, to: decliner })
  await must(decliner.acts.decline({ actId: declined.actId, reason: 'Away' }))
  const { actId } = await clinic.expertise({ ...request, to: expert })
  await must(requester.drafts.save({ key: 'question', content: 'About Zorglub' }))

  const { id: networkId, conversationId } = await clinic.network({
    owner: requester,
    members: [expert, decliner],
  })
  await must(requester.chat.send({ conversationId, id: randomUUID(), body: 'About Zorglub', documentId }))
  await must(requester.networks.removeMember({ networkId, professionalId: decliner.id }))

  const secrets = ['Zorglub', 'Rash.png', patient.id, actId, conversationId]
  return {
    clinic,
    callers,
    ...callers,
    visit,
    networkId,
    conversationId,
    patient,
    patientId: patient.id,
    documentId,
    actId,
    file,
    secrets,
  }
}

export type Scene = Awaited<ReturnType<typeof buildScene>>
export type CallerName = keyof Scene['callers']
type Answers = Record<CallerName, string>

/** Those who may learn the scene's secrets. */
export const PARTICIPANTS: CallerName[] = ['requester', 'expert']

const verifiedGet = (answer: string) => ({
  outsider: answer,
  nurse: answer,
  decliner: answer,
  expert: answer,
  requester: answer,
})
const ANYONE: Answers = {
  stranger: 'ok',
  guest: 'ok',
  pending: 'ok',
  suspended: 'ok',
  operator: 'ok',
  ...verifiedGet('ok'),
}
const SIGNED_IN = { ...ANYONE, stranger: 'signed_out', guest: 'signed_out' }
const PROFESSIONALS = { ...SIGNED_IN, suspended: 'suspended', operator: 'not_allowed' }
const VERIFIED = { ...PROFESSIONALS, pending: 'not_verified' }
const OPERATOR = { ...PROFESSIONALS, ...verifiedGet('not_allowed'), pending: 'not_allowed', operator: 'ok' }
const OWNER = { ...VERIFIED, ...verifiedGet('not_found'), requester: 'ok' }
const BOTH_SIDES = { ...OWNER, expert: 'ok' }
const EXPERT = { ...BOTH_SIDES, requester: 'not_your_role' }
const REQUESTER = { ...BOTH_SIDES, expert: 'not_your_role' }

/** `input` runs before each call, and may bring the scene to the state that the call needs. */
type Row = [answers: Answers, input?: (scene: Scene, caller: Member) => object | Promise<object>]

const report = 'Start apixaban.'
const act = ({ actId }: Scene) => ({ actId })
const patient = ({ patientId }: Scene) => ({ patientId })
const document = ({ documentId }: Scene) => ({ documentId })
const network = ({ networkId }: Scene) => ({ networkId })
const channel = ({ conversationId }: Scene) => ({ conversationId })
const newcomer = async ({ clinic }: Scene) => ({ professionalId: (await clinic.professional('lea')).id })

async function thirdMember(scene: Scene) {
  const invited = await newcomer(scene)
  await must(scene.requester.networks.invite({ ...network(scene), ...invited }))
  return invited
}

const naming = { firstName: 'Louis', lastName: 'Martin', birthDate: '1952-03-12' }

async function answered({ expert, actId }: Scene) {
  await must(expert.acts.answer({ actId, report }))
  return { actId }
}

async function link({ clinic }: Scene, purpose: 'confirm' | 'reset' | 'setup') {
  const accountId = purpose === 'setup' ? null : (await clinic.professional('lea')).id
  const url = await transact(clinic.server.services, { me: null }, (tx) => issueLink(tx, purpose, accountId))
  return { token: url.split('=')[1] }
}

const registrant =
  (status: 'pending' | 'verified' | 'suspended') =>
  async ({ clinic }: Scene) => ({ accountId: (await clinic.professional('lea', { status })).id })

export const ACCESS: Record<string, Row> = {
  'instance.get': [ANYONE],

  'sessions.create': [ANYONE, ({ requester }) => ({ email: requester.email, password: PASSWORD })],
  'sessions.current': [SIGNED_IN],
  'sessions.keepAlive': [SIGNED_IN],
  'sessions.end': [SIGNED_IN],

  'accounts.register': [ANYONE, () => registration()],
  'accounts.confirmEmail': [ANYONE, (scene) => link(scene, 'confirm')],
  'accounts.resendConfirmation': [PROFESSIONALS],
  'accounts.requestReset': [ANYONE, ({ requester }) => ({ email: requester.email })],
  'accounts.finishReset': [
    ANYONE,
    async (scene) => ({ ...(await link(scene, 'reset')), password: PASSWORD }),
  ],
  'accounts.changePassword': [SIGNED_IN, () => ({ currentPassword: PASSWORD, password: `new-${PASSWORD}` })],
  'accounts.setLanguage': [SIGNED_IN, () => ({ language: 'fr' })],

  'profile.update': [PROFESSIONALS, () => ({ competences: ['cardiology'] })],
  'profile.changeIdentity': [PROFESSIONALS, () => registration()],

  'operator.setUp': [ANYONE, async (scene) => registration(await link(scene, 'setup'))],
  'operator.search': [OPERATOR],
  'operator.verify': [OPERATOR, registrant('pending')],
  'operator.suspend': [OPERATOR, registrant('verified')],
  'operator.reinstate': [OPERATOR, registrant('suspended')],
  'operator.approveIdentity': [OPERATOR, registrant('verified')],
  'operator.rejectIdentity': [OPERATOR, registrant('verified')],

  'directory.search': [VERIFIED],

  'patients.create': [VERIFIED, () => ({ id: randomUUID(), ...naming, sex: 'm' })],
  'patients.search': [VERIFIED],
  'patients.duplicates': [VERIFIED, () => naming],
  'patients.get': [OWNER, patient],
  'patients.update': [OWNER, ({ patientId }) => ({ patientId, ...naming, sex: 'm', version: 1 })],
  'patients.setArchived': [OWNER, ({ patientId }) => ({ patientId, archived: true })],
  'patients.remove': [
    OWNER,
    async ({ clinic, requester }) => ({ patientId: (await clinic.patient(requester)).id }),
  ],

  'documents.upload': [BOTH_SIDES, ({ patientId }) => ({ documentId: randomUUID(), patientId })],
  'documents.get': [BOTH_SIDES, document],
  'documents.list': [OWNER, patient],
  'documents.content': [BOTH_SIDES, document],
  'documents.export': [BOTH_SIDES, document],
  'documents.preview': [BOTH_SIDES, document],
  'documents.thumbnail': [BOTH_SIDES, document],
  'documents.remove': [
    OWNER,
    async ({ clinic, requester, patientId, file }) => ({
      documentId: (await clinic.document(requester, patientId, file)).id,
    }),
  ],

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

  'networks.create': [VERIFIED, () => ({ id: randomUUID(), name: 'Heart failure' })],
  'networks.list': [VERIFIED],
  'networks.get': [BOTH_SIDES, network],
  'networks.rename': [REQUESTER, ({ networkId }) => ({ networkId, name: 'Cardiology' })],
  'networks.invite': [REQUESTER, async (scene) => ({ ...network(scene), ...(await newcomer(scene)) })],
  'networks.removeMember': [
    REQUESTER,
    async (scene) => ({ ...network(scene), ...(await thirdMember(scene)) }),
  ],
  'networks.handOver': [REQUESTER, async (scene) => ({ ...network(scene), ...(await thirdMember(scene)) })],

  'chat.createConversation': [BOTH_SIDES, act],
  'chat.addParticipant': [REQUESTER, async (scene) => ({ ...channel(scene), ...(await newcomer(scene)) })],
  'chat.send': [BOTH_SIDES, (scene) => ({ ...channel(scene), id: randomUUID(), body: 'Hello' })],
  'chat.raiseHorizon': [BOTH_SIDES, (scene) => ({ ...channel(scene), readSeq: 1 })],
  'chat.list': [VERIFIED],
  'chat.unread': [VERIFIED],
  'chat.get': [BOTH_SIDES, channel],
  'chat.messages': [BOTH_SIDES, channel],
  'chat.search': [VERIFIED, () => ({ q: 'zorglub' })],

  ...callRows({ ANYONE, VERIFIED, OWNER }),

  'cache.check': [VERIFIED, ({ actId, patientId, networkId }) => ({ ids: [actId, patientId, networkId] })],
  'home.get': [VERIFIED],
  'notifications.list': [VERIFIED],
  'notifications.unread': [VERIFIED],
  'notifications.markRead': [VERIFIED, act],
}
