import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { HOUR, msBetween } from '@telemed/domain/time'
import { outcome, QUESTION } from '#testing/clinic'
import { consultation } from '#testing/features/consultations'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'

test('a consultation takes its reason under the name that its view gives it too', async ({ clinic }) => {
  const { act } = await consultation(clinic, { from: await clinic.professional('gp'), question: 'Cough' })
  expect(act.question).toBe('Cough')
})

async function form(clinic) {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { id: patientId } = await clinic.patient(gp)
  const request = {
    id: randomUUID(),
    type: 'expertise',
    patientId,
    expertId: ana.id,
    question: QUESTION,
    urgency: 'urgent',
    consent: true,
  }
  return {
    gp,
    ana,
    patientId,
    actId: request.id,
    send: (fields) => gp.acts.create({ ...request, ...fields }),
  }
}

test.for([
  ['urgent', 24],
  ['routine', 168],
])('a request that is %s is due in %i hours, and tells the expert', async ([urgency, hours], { clinic }) => {
  const { ana, actId, send } = await form(clinic)

  const act = await must(send({ urgency }))

  expect(act).toMatchObject({ status: 'requested', consentAt: act.createdAt, audit: [{ action: 'created' }] })
  expect(msBetween(act.createdAt, act.dueAt)).toBe(hours * HOUR)
  expect((await must(ana.notifications.list())).items).toMatchObject([{ kind: 'expertise_requested', actId }])
})

test('a question has 20 to 4,000 characters, and needs consent', async ({ clinic }) => {
  const { send } = await form(clinic)

  expect((await send({ question: ` ${'a'.repeat(19)} `, consent: false })).fields).toEqual({
    question: { code: 'too_short', limit: 20 },
    consent: { code: 'must_be_ticked' },
  })
  expect((await send({ question: 'a'.repeat(4001) })).fields).toEqual({
    question: { code: 'too_long', limit: 4000 },
  })
  for (const question of ['a'.repeat(20), '🫀'.repeat(4000)]) {
    expect(await must(send({ id: randomUUID(), question }))).toMatchObject({ question })
  }
})

test('a request goes only to another professional, verified and available', async ({ clinic }) => {
  const { gp, send } = await form(clinic)
  const to = async (profile) =>
    outcome(await send({ expertId: (await clinic.professional('ben', profile)).id }))

  expect(outcome(await send({ expertId: gp.id }))).toBe('request_to_self')
  expect(await to({ acceptsExpertise: false })).toBe('expert_unavailable')
  expect(await to({ status: 'suspended' })).toBe('expert_unavailable')
  expect(await to({ status: 'pending' })).toBe('not_found')
  expect(await to({ profession: 'nurse' })).toBe('ok')
})

test('retries make one act, also in parallel and once the expert is no longer available', async ({
  clinic,
}) => {
  const { gp, ana, actId, patientId, send } = await form(clinic)
  const documentIds = [(await clinic.document(gp, patientId, pdf())).id]

  await Promise.all([1, 2, 3, 4].map(() => must(send({ documentIds }))))
  await must(ana.profile.update({ acceptsExpertise: false }))
  await must(send({ documentIds }))

  expect(await clinic.auditActions(actId)).toEqual(['created', 'document_added'])
  expect(await must(ana.notifications.unread())).toEqual({ count: 1 })
  expect(outcome(await ana.acts.accept({ actId }))).toBe('ok')
})

test('the same id with other content is refused, so that nothing is dropped in silence', async ({
  clinic,
}) => {
  const { gp, actId, patientId, send } = await form(clinic)
  await must(send())

  expect(outcome(await send({ urgency: 'routine' }))).toBe('id_conflict')
  expect(outcome(await send({ documentIds: [(await clinic.document(gp, patientId, pdf())).id] }))).toBe(
    'id_conflict',
  )
  expect(outcome(await (await form(clinic)).send({ id: actId }))).toBe('id_conflict')
})

test('a request with a document that cannot be attached leaves nothing', async ({ clinic }) => {
  const { gp, ana, actId, send } = await form(clinic)
  const ofAnother = await clinic.document(gp, (await clinic.patient(gp)).id, pdf())
  const notMine = await clinic.document(ana, null, pdf())

  expect(outcome(await send({ documentIds: [ofAnother.id] }))).toBe('other_patient')
  expect(outcome(await send({ documentIds: [notMine.id] }))).toBe('not_found')

  expect(await clinic.auditActions(actId)).toEqual([])
  expect((await must(ana.acts.list())).items).toEqual([])
  expect(await must(ana.notifications.unread())).toEqual({ count: 0 })
})
