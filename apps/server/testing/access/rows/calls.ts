import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { after, HOUR } from '@telemed/domain/time'
import { consultation, inCall } from '../../features/consultations'
import { ANYONE, OWNER, type Rows, VERIFIED } from '../answers'
import type { Scene } from '../scene'

const calls = new WeakMap()

/** The scene's consultation, with the requester and the guest in the call and a photo shared there. */
function underWay(scene: Scene) {
  const start = async () => {
    const { clinic, requester, visit, guest, file } = scene
    const { guestSeat } = await inCall(clinic, requester, visit, guest)
    const documentId = randomUUID()
    await must(guest.guest.upload({ documentId }, file))
    return { actId: visit.actId, partyId: guestSeat.id, documentId }
  }
  if (!calls.has(scene)) calls.set(scene, start())
  return calls.get(scene)
}

const visit = ({ visit }: Scene) => ({ actId: visit.actId })
const slot = ({ clinic }: Scene) => ({ scheduledAt: after(clinic.clock.now(), HOUR), durationMin: 30 })
const during = (fields: object) => async (scene: Scene) => ({
  actId: (await underWay(scene)).actId,
  id: randomUUID(),
  ...fields,
})
const asGuest =
  (fields = () => ({})) =>
  async (scene: Scene) =>
    (await underWay(scene)) && fields()
const shared = async (scene: Scene) => ({ documentId: (await underWay(scene)).documentId })
const freshCode = async ({ clinic, requester }: Scene) => ({
  code: (await consultation(clinic, { from: requester })).code,
})

const TEAM = { ...OWNER, nurse: 'ok' }
const DOCTOR = { ...OWNER, nurse: 'not_your_role' }
const GUEST = {
  ...Object.fromEntries(Object.keys(ANYONE).map((kind) => [kind, 'signed_out'])),
  guest: 'ok',
}

export const rows: Rows = {
  'acts.overlaps': [VERIFIED, slot],
  'acts.reschedule': [DOCTOR, (scene) => ({ ...visit(scene), ...slot(scene) })],
  'acts.reissueInvitation': [DOCTOR, (scene) => ({ ...visit(scene), inviteCode: scene.visit.code })],
  'acts.chooseNurse': [DOCTOR, (scene) => ({ ...visit(scene), nurseId: scene.expert.id })],
  'acts.recordConsent': [TEAM, visit],
  'acts.addMeasurements': [TEAM, (scene) => ({ ...visit(scene), id: randomUUID(), pulse: 72 })],

  'calls.ticket': [TEAM, visit],
  // The nurse has not joined.
  'calls.admit': [{ ...TEAM, nurse: 'not_started' }, underWay],
  'calls.messages': [TEAM, during({})],
  'calls.send': [TEAM, during({ body: 'Hello' })],
  'calls.reportIncident': [TEAM, during({ startedAt: '2020-01-01T09:00:00Z', seconds: 9, recovered: true })],

  'guest.lookUp': [ANYONE, freshCode],
  'guest.cancel': [ANYONE, freshCode],
  'guest.enter': [
    ANYONE,
    async (scene) => ({
      ...(await freshCode(scene)),
      device: randomUUID(),
      firstName: 'Lou',
      consent: true,
    }),
  ],
  'guest.ticket': [GUEST],
  'guest.leave': [GUEST],
  'guest.messages': [GUEST, asGuest()],
  'guest.send': [GUEST, asGuest(() => ({ id: randomUUID(), body: 'Hello' }))],
  'guest.upload': [GUEST, asGuest(() => ({ documentId: randomUUID() }))],
  'guest.content': [GUEST, shared],
  'guest.preview': [GUEST, shared],
}
