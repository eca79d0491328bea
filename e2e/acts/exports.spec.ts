import { readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { readPdf, readZip } from '../../apps/server/testing/features/records'
import { pdf } from '../../apps/server/testing/files'
import { button, confirmed, cutOff, text } from '../support/steps'
import { expect, test } from '../support/test'

test('an answered act and its patient’s file are exported, and the file says by whom', async ({
  clinic,
  visit,
}) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { id: patientId } = await clinic.patient(gp)
  const { id: documentId } = await clinic.document(gp, patientId, pdf())
  const { actId } = await clinic.expertise({ from: gp, to: ana, patientId, documentIds: [documentId] })
  const page = await visit(gp, `/acts/${actId}`)
  async function download(name: string) {
    const downloading = page.waitForEvent('download')
    await confirmed(page, name, 'Export')
    const file = await downloading
    return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) }
  }
  await expect(button(page, 'Cancel…')).toBeVisible()
  await expect(button(page, 'PDF')).toHaveCount(0)
  await (await must(ana.documents.content({ documentId }))).arrayBuffer()
  await must(ana.acts.answer({ actId, report: 'Start apixaban.' }))

  const letter = await download('PDF')
  expect(letter.name).toBe(`BERNARD Louis ${actId.slice(0, 8)}.pdf`)
  expect((await readPdf(letter.bytes)).text).toContain('Start apixaban.')
  expect(JSON.parse(String((await download('FHIR')).bytes)).resourceType).toBe('Bundle')

  await button(page, 'Patient file').click()
  const restore = await cutOff(page, '/api/patients/*/archive.zip*')
  await confirmed(page, 'Export the file', 'Export')
  await expect(text(page, 'Not exported')).toBeVisible()
  await restore()
  expect((await readZip((await download('Export the file')).bytes))['documents/001-ECG.pdf']).toEqual(pdf())

  await button(page, 'Who opened this file').click()
  for (const line of [
    'Dr Paul Test exported the whole file',
    'Dr Paul Test exported an act as PDF',
    'Dr Ana Test opened ECG.pdf',
  ])
    await expect(text(page, line)).toBeVisible()

  await rm(join(clinic.storage.dataDir, 'documents', patientId, documentId))
  const [rest] = await Promise.all([download('Export the file'), button(page, 'Export the rest').click()])
  expect(Object.keys(await readZip(rest.bytes))).toContain('documents/001-ECG.pdf.MISSING.txt')
})
