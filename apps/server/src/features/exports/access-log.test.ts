import { must } from '@telemed/client/result'
import { allPages } from '#testing/clinic'
import { bytesOf, readPdf, readZip } from '#testing/features/records'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'

test('the access log tells who opened what, page by page, and hides what the owner may not know', async ({
  clinic,
}) => {
  const [gp, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  const line = await clinic.network({ owner: ana, members: [ben] })
  await must(ana.networks.setIntake({ networkId: line.id, isAdviceLine: true }))
  const { id: patientId } = await clinic.patient(gp)
  const [ecg, slip] = [
    await clinic.document(gp, patientId, pdf()),
    await clinic.document(gp, patientId, pdf()),
  ]
  const { actId } = await clinic.expertise({ from: gp, to: line, patientId, documentIds: [ecg.id] })
  for (let count = 0; count < 20; count++) await must(gp.patients.get({ patientId }))
  await bytesOf(gp.documents.content({ documentId: slip.id }))
  await must(gp.documents.remove({ documentId: slip.id }))
  await must(ben.acts.get({ actId }))
  await must(ana.acts.answer({ actId, report: 'Reassure.' }))
  await bytesOf(ana.documents.content({ documentId: ecg.id }))
  await bytesOf(
    ana.documents.content({ documentId: (await clinic.document(ana, patientId, pdf(), 'Mine.pdf')).id }),
  )
  await bytesOf(ana.records.pdf({ actId }))

  const pages = await allPages(gp.records.accessLog, { patientId })

  expect(pages.map(({ length }) => length)).toEqual([20, 4])
  expect(
    pages[0]
      .slice(0, 5)
      .map(({ action, actor, act, documentName }) => [action, actor?.id, act?.id, documentName]),
  ).toEqual([
    ['pdf_exported', ana.id, actId, null],
    ['document_viewed', ana.id, actId, 'ECG.pdf'],
    ['viewed', undefined, actId, null],
    ['document_viewed', gp.id, undefined, null],
    ['patient_viewed', gp.id, undefined, null],
  ])
  const summary = await readPdf(
    (await readZip(await bytesOf(gp.records.archive({ patientId }))))['summary.pdf'],
  )
  expect(summary.text).toContain('A member of the network · Opened an act')
  expect(summary.text).not.toContain('Ben')
})
