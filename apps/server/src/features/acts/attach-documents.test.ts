import { must } from '@telemed/client/result'
import { outcome } from '#testing/clinic'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'

async function requested(clinic) {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  return { gp, ana, ...(await clinic.expertise({ from: gp, to: ana })) }
}

const attach = (member, actId, ...documents) =>
  member.acts.attach({ actId, documentIds: documents.map(({ id }) => id) })

test('an expert reads the documents of the act, and not the rest of the file', async ({ clinic }) => {
  const { gp, ana, actId, patientId } = await requested(clinic)
  const [shared, kept] = [
    await clinic.document(gp, patientId, pdf()),
    await clinic.document(gp, patientId, pdf()),
  ]

  for (const _ of [1, 2]) await must(attach(gp, actId, shared))

  expect(await must(ana.documents.get({ documentId: shared.id }))).toMatchObject({
    actIds: [actId],
    ownsPatientFile: false,
    patientId,
  })
  expect(outcome(await ana.documents.get({ documentId: kept.id }))).toBe('not_found')
  expect(await clinic.auditActions(actId)).toEqual(['created', 'document_added'])
  expect((await must(ana.notifications.list())).items).toMatchObject([
    { kind: 'document_added' },
    { kind: 'expertise_requested' },
  ])
})

test('an expert’s document joins the patient’s file when it is attached', async ({ clinic }) => {
  const { gp, ana, actId, patientId } = await requested(clinic)
  const document = await clinic.document(ana, patientId, pdf())
  expect((await must(gp.documents.list({ patientId }))).items).toEqual([])

  await must(attach(ana, actId, document))

  expect((await must(gp.documents.list({ patientId }))).items).toMatchObject([
    { id: document.id, ownerId: ana.id },
  ])
})

test('fourteen parallel attaches fill exactly ten places', async ({ clinic }) => {
  const { gp, ana, actId, patientId } = await requested(clinic)
  const owners = Array.from({ length: 14 }, (_, index) => (index % 2 ? gp : ana))
  const documents = await Promise.all(owners.map((owner) => clinic.document(owner, patientId, pdf())))

  const outcomes = (
    await Promise.all(owners.map((owner, index) => attach(owner, actId, documents[index])))
  ).map(outcome)

  expect(outcomes.toSorted()).toEqual([...Array(10).fill('ok'), ...Array(4).fill('too_many_documents')])
  expect((await must(gp.acts.get({ actId }))).documents).toHaveLength(10)
  const placed = outcomes.indexOf('ok')
  expect(outcome(await attach(owners[placed], actId, documents[placed]))).toBe('ok')
})

test('only its owner shares a document onward, and a reader learns of no other act', async ({ clinic }) => {
  const { gp, ana, actId, patientId } = await requested(clinic)
  const document = await clinic.document(gp, patientId, pdf())
  const [ben] = await clinic.verified('ben')
  const second = await clinic.expertise({ from: gp, to: ben, patientId, documentIds: [document.id] })
  await must(attach(gp, actId, document))
  const onward = await clinic.expertise({ from: ana, to: ben })
  const documentId = document.id

  expect(outcome(await attach(ana, onward.actId, document))).toBe('not_allowed')
  expect(outcome(await ana.documents.remove({ documentId }))).toBe('not_allowed')
  expect((await must(ana.documents.get({ documentId }))).actIds).toEqual([actId])
  expect((await must(gp.documents.get({ documentId }))).actIds).toEqual([second.actId, actId])
})

test('an unfiled document sent to two patients at once reaches one', async ({ clinic }) => {
  const { gp, ana, actId } = await requested(clinic)
  const other = await clinic.expertise({ from: gp, to: ana })
  const document = await clinic.document(gp, null, pdf())

  const results = await Promise.all([actId, other.actId].map((id) => attach(gp, id, document)))

  expect(results.map(outcome).sort()).toEqual(['ok', 'other_patient'])
})

test('a document is either attached or deleted, never both', async ({ clinic }) => {
  const { gp, actId, patientId } = await requested(clinic)

  for (let round = 0; round < 8; round++) {
    const document = await clinic.document(gp, patientId, pdf())
    const results = await Promise.all([
      attach(gp, actId, document),
      gp.documents.remove({ documentId: document.id }),
    ])
    expect([
      ['ok', 'document_shared'],
      ['not_found', 'ok'],
    ]).toContainEqual(results.map(outcome))
  }
})

test('a closed act takes no new document', async ({ clinic }) => {
  const { gp, actId, patientId } = await requested(clinic)
  await must(gp.acts.cancel({ actId }))

  expect(outcome(await attach(gp, actId, await clinic.document(gp, patientId, pdf())))).toBe('act_closed')
})
