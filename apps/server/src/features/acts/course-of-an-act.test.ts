import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { DAY, HOUR, MINUTE } from '@telemed/domain/time'
import { outcome, registration } from '#testing/clinic'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'

const report = 'Start apixaban.'

async function requested(clinic) {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { id: patientId } = await clinic.patient(gp)
  const { id: documentId } = await clinic.document(gp, patientId, pdf())
  const { actId } = await clinic.expertise({ from: gp, to: ana, patientId, documentIds: [documentId] })
  const steps = {
    accept: () => ana.acts.accept({ actId }),
    decline: () => ana.acts.decline({ actId, reason: 'Away' }),
    answer: () => ana.acts.answer({ actId, report }),
    complete: () => gp.acts.complete({ actId }),
    cancel: () => gp.acts.cancel({ actId, reason: 'Admitted' }),
    expire: () => clinic.clock.advance(DAY),
  }
  return { gp, ana, actId, patientId, documentId, steps }
}

const kinds = async (member) =>
  (await must(member.notifications.list())).items.map(({ kind }) => kind).reverse()

const STEPS = ['accept', 'decline', 'answer', 'complete', 'cancel']
/** After the steps on the left: the status that each of STEPS leads to, or its refusal. */
// biome-ignore format: a table
const COURSE = [
  [[],                     ['accepted',    'declined',         'answered',    'not_answered', 'cancelled']],
  [['accept'],             ['accepted',    'declined',         'answered',    'not_answered', 'cancelled']],
  [['answer'],             ['answered',    'already_answered', 'answered',    'completed',    'cancelled']],
  [['decline'],            ['act_closed',  'declined',         'act_closed',  'act_closed',   'act_closed']],
  [['cancel'],             ['act_closed',  'act_closed',       'act_closed',  'act_closed',   'cancelled']],
  [['answer', 'complete'], ['act_closed',  'act_closed',       'completed',   'completed',    'act_closed']],
  [['accept', 'expire'],   ['act_expired', 'act_expired',      'act_expired', 'act_expired',  'act_expired']],
]

test.for(COURSE)(
  'after %j, each step has its outcome, and repeating it adds nothing',
  async ([before, expected], { clinic }) => {
    const outcomes = []
    for (const step of STEPS) {
      const { actId, steps } = await requested(clinic)
      for (const earlier of before) await steps[earlier]()

      const result = await steps[step]()
      outcomes.push(result.ok ? result.value.status : result.code)
      expect(await steps[step](), `${step} on ${actId}`).toEqual(result)
    }
    expect(outcomes).toEqual(expected)
  },
)

test('the whole course is in the trail, with who did what', async ({ clinic }) => {
  const { gp, ana, actId, documentId, steps } = await requested(clinic)
  await must(ana.acts.get({ actId }))
  await must(steps.accept())
  await (await must(ana.documents.content({ documentId }))).arrayBuffer()
  await must(steps.answer())

  const { audit, closedAt } = await must(steps.complete())

  expect(audit.map(({ action, actor }) => `${actor.firstName} ${action}`)).toEqual([
    'Gp created',
    'Gp document_added',
    'Ana viewed',
    'Ana accepted',
    'Ana document_viewed',
    'Ana answered',
    'Ana report_signed',
    'Gp completed',
  ])
  expect(closedAt).toBe(audit.at(-1).at)
  expect(await kinds(gp)).toEqual(['expertise_accepted', 'expertise_answered'])
})

test('a decline needs a reason, which the requester reads', async ({ clinic }) => {
  const { gp, ana, actId, steps } = await requested(clinic)

  expect((await ana.acts.decline({ actId, reason: ' ' })).fields).toEqual({ reason: { code: 'required' } })
  await must(steps.decline())

  expect(await must(gp.acts.get({ actId }))).toMatchObject({ closingReason: 'Away' })
  expect(await kinds(gp)).toEqual(['expertise_declined'])
})

test('an unanswered request expires at its deadline, and the requester is told once', async ({ clinic }) => {
  const { gp, actId } = await requested(clinic)

  await clinic.advance(DAY - MINUTE)
  expect(await kinds(gp)).toEqual(['still_unanswered'])
  await clinic.advance(HOUR)
  await clinic.advance(HOUR)

  const act = await must(gp.acts.get({ actId }))
  expect(act).toMatchObject({ status: 'expired', closedAt: act.dueAt })
  expect(act.audit.filter(({ action }) => action === 'expired')).toMatchObject([{ actor: null }])
  expect(await kinds(gp)).toEqual(['still_unanswered', 'expertise_expired'])
})

test('one sweep records more expiries than one batch holds', async ({ clinic }) => {
  const { gp, ana, patientId } = await requested(clinic)
  await Promise.all(Array.from({ length: 55 }, () => clinic.expertise({ from: gp, to: ana, patientId })))

  await clinic.advance(DAY)

  expect(await must(gp.notifications.unread())).toEqual({ count: 56 })
})

test.for(['decline', 'cancel', 'expire'])(
  'after "%s" the expert no longer knows the patient or has the documents',
  async (step, { clinic }) => {
    const { ana, actId, patientId, documentId, steps } = await requested(clinic)
    const own = await clinic.document(ana, patientId, pdf(), 'Guideline.pdf')
    expect(await must(steps.accept())).toMatchObject({
      patient: { lastName: 'Bernard' },
      documents: [{ id: documentId }],
    })

    await steps[step]()

    const act = await must(ana.acts.get({ actId }))
    expect(act).toMatchObject({ patient: null, patientId: null, documents: [] })
    const seen = [
      act,
      await must(ana.acts.list()),
      await must(ana.notifications.list()),
      await must(ana.documents.get({ documentId: own.id })),
    ]
    for (const secret of ['Bernard', '1952-03-12', 'ECG.pdf', patientId])
      expect(JSON.stringify(seen)).not.toContain(secret)
    expect((await must(ana.acts.list({ patientId }))).items).toEqual([])
    expect(outcome(await ana.documents.content({ documentId }))).toBe('not_found')
    expect(outcome(await ana.documents.upload({ documentId: randomUUID(), patientId }, pdf()))).toBe(
      'not_found',
    )
  },
)

test('cancelling an answered act keeps what was written, for both', async ({ clinic }) => {
  const { ana, actId, documentId, steps } = await requested(clinic)
  await must(steps.answer())

  await must(steps.cancel())

  expect(await must(ana.acts.get({ actId }))).toMatchObject({
    status: 'cancelled',
    closingReason: 'Admitted',
    report,
    patient: { lastName: 'Bernard' },
    documents: [{ id: documentId }],
  })
  expect(await kinds(ana)).toEqual(['expertise_requested', 'act_cancelled'])
})

test('of two different answers at once, one is signed and the other is told', async ({ clinic }) => {
  const { gp, ana, actId } = await requested(clinic)
  const reports = ['Yes.', 'No.']

  const outcomes = (await Promise.all(reports.map((text) => ana.acts.answer({ actId, report: text })))).map(
    outcome,
  )

  expect(outcomes.toSorted()).toEqual(['already_answered', 'ok'])
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ report: reports[outcomes.indexOf('ok')] })
})

test('a decline and a cancellation at once close the act once', async ({ clinic }) => {
  const { actId, steps } = await requested(clinic)

  const results = await Promise.all([steps.decline(), steps.cancel()])

  expect(results.map(outcome).sort()).toEqual(['act_closed', 'ok'])
  expect((await clinic.auditActions(actId)).slice(2)).toEqual([results.find(({ ok }) => ok).value.status])
})

test('addenda follow a report, in order, each once, under the name signed then', async ({ clinic }) => {
  const { gp, ana, actId, steps } = await requested(clinic)
  const first = { actId, id: randomUUID(), body: 'Check creatinine.' }
  expect(outcome(await ana.acts.addAddendum(first))).toBe('not_answered')
  await must(steps.answer())
  await must(steps.complete())

  await Promise.all([must(ana.acts.addAddendum(first)), must(ana.acts.addAddendum(first))])
  expect(outcome(await ana.acts.addAddendum({ ...first, body: 'Other.' }))).toBe('id_conflict')
  await must(ana.profile.changeIdentity(registration()))
  await must((await clinic.operator()).operator.approveIdentity({ accountId: ana.id }))

  expect(await must(gp.acts.addAddendum({ actId, id: randomUUID(), body: 'Done.' }))).toMatchObject({
    report,
    expert: { firstName: 'Anne' },
    signature: { author: { firstName: 'Ana' } },
    addenda: [
      { body: 'Check creatinine.', author: { firstName: 'Ana' } },
      { body: 'Done.', authorId: gp.id },
    ],
  })
  expect(await kinds(gp)).toEqual(['expertise_answered', 'addendum_added'])
})

test('an opinion that the expiry cut short goes as an addendum, and brings the act back to Home', async ({
  clinic,
}) => {
  const { gp, ana, actId, steps } = await requested(clinic)
  await must(steps.accept())
  await clinic.advance(DAY)
  await must(gp.acts.dismiss({ actId }))

  await must(ana.acts.addAddendum({ actId, id: randomUUID(), body: report }))

  expect((await must(gp.home.get())).items).toMatchObject([{ id: actId, status: 'expired' }])
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ addenda: [{ body: report }] })
})
