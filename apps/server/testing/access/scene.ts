import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { transact } from '#core/transaction'
import { issueLink } from '#features/accounts/links'
import { type Clinic, type Member, QUESTION } from '../clinic'
import { consultation, guestDevice } from '../features/consultations'
import { png } from '../files'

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

  const secrets = [
    'Zorglub',
    QUESTION,
    'gribouille@patient.test',
    'Rash.png',
    patient.id,
    actId,
    conversationId,
  ]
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

/** Those who may learn the scene's secrets. */
export const PARTICIPANTS: CallerName[] = ['requester', 'expert']

export const report = 'Start apixaban.'
export const act = ({ actId }: Scene) => ({ actId })
export const patient = ({ patientId }: Scene) => ({ patientId })
export const document = ({ documentId }: Scene) => ({ documentId })
export const network = ({ networkId }: Scene) => ({ networkId })
export const channel = ({ conversationId }: Scene) => ({ conversationId })

export async function answered({ expert, actId }: Scene) {
  await must(expert.acts.answer({ actId, report }))
  return { actId }
}

export async function link({ clinic }: Scene, purpose: 'confirm' | 'reset' | 'setup') {
  const accountId = purpose === 'setup' ? null : (await clinic.professional('lea')).id
  const url = await transact(clinic.server.services, { me: null }, (tx) => issueLink(tx, purpose, accountId))
  return { token: url.split('=')[1] }
}
