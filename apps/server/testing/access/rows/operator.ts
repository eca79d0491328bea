import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { registration } from '../../clinic'
import { holdUpMail } from '../../features/deliveries'
import { ANYONE, OPERATOR, type Rows } from '../answers'
import { link, type Scene } from '../scene'

const registrant =
  (status: 'pending' | 'verified' | 'suspended') =>
  async ({ clinic }: Scene) => ({ accountId: (await clinic.professional('lea', { status })).id })

const firstPart = () => ({ importId: randomUUID(), part: 0, lines: '99900000011|10|Médecin|ROUX|CLAIRE' })

async function loadedImport({ operator }: Scene) {
  const part = firstPart()
  await must(operator.operator.addDirectoryPart(part))
  return { importId: part.importId, parts: 1 }
}

/** The scene's request is urgent, so it is on the list of those due soon, where its secrets must not be. */
async function dueRequests({ clinic, actId }: Scene) {
  // First on the page, whatever other tests have left.
  const { dueAt } = await clinic.db
    .selectFrom('acts')
    .select('dueAt')
    .where('status', 'in', ['requested', 'accepted'])
    .orderBy('dueAt')
    .executeTakeFirstOrThrow()
  await clinic.db
    .updateTable('acts')
    .set({ dueAt: new Date(Date.parse(dueAt) - 1).toISOString() })
    .where('id', '=', actId)
    .execute()
  return { group: 'due' }
}

async function delayedInvitation({ clinic }: Scene) {
  await holdUpMail(clinic, {
    to: 'gribouille@patient.test',
    subject: 'Your video appointment',
    text: 'Dear Zorglub',
  })
  return { group: 'delayed' }
}

export const rows: Rows = {
  'operator.setUp': [ANYONE, async (scene) => registration(await link(scene, 'setup'))],
  'operator.overview': [OPERATOR],
  'operator.search': [OPERATOR],
  'operator.verify': [OPERATOR, registrant('pending')],
  'operator.previewSuspension': [OPERATOR, ({ expert }) => ({ accountId: expert.id })],
  'operator.suspend': [OPERATOR, registrant('verified')],
  'operator.reinstate': [OPERATOR, registrant('suspended')],
  'operator.approveIdentity': [OPERATOR, registrant('verified')],
  'operator.rejectIdentity': [OPERATOR, registrant('verified')],
  'operator.addDirectoryPart': [OPERATOR, firstPart],
  'operator.finishDirectoryImport': [OPERATOR, loadedImport],
  'operator.unanswered': [OPERATOR, dueRequests],
  'operator.deliveries': [OPERATOR, delayedInvitation],
  'operator.retryDeliveries': [OPERATOR],
  'operator.activity': [OPERATOR, () => ({ period: 'week' })],
}
