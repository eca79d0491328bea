import { readFile } from 'node:fs/promises'
import { must } from '@telemed/client/result'
import { consultation } from '../../apps/server/testing/features/consultations'
import { fixture, pdf } from '../../apps/server/testing/files'
import { chooseFiles, documentAudit, documentRow, drawnPage } from '../support/documents'
import { expect, test } from '../support/documents-test'

/** Presses Tab until the button has the focus, checks that this can be seen, and presses Enter. */
async function pressByKeyboard(page, button) {
  await expect(button).toBeVisible()
  for (let tabs = 0; tabs < 60 && !(await button.evaluate((it) => it.matches(':focus-visible'))); tabs++) {
    await page.keyboard.press('Tab')
  }
  await expect(button).toBeFocused()
  await expect(button).toBeInViewport({ ratio: 1 })
  await expect(button).toHaveCSS('outline-style', 'solid')
  await page.keyboard.press('Enter')
}

for (const [name, saved = name] of [
  ['Échographie cœur n°2.pdf'],
  ['结果.pdf'],
  // Chromium itself replaces what Windows forbids in a file name.
  ['a"b;c.pdf', 'a_b;c.pdf'],
]) {
  test(`${name} keeps its name in the list, the viewer and the download`, async ({ page, openFile }) => {
    await openFile()
    await chooseFiles(page, { name, buffer: pdf() })
    await documentRow(page, name).click()
    await expect(page.getByRole('heading', { name })).toBeVisible()

    const downloading = page.waitForEvent('download')
    await page.getByRole('button', { name: 'Export' }).click()
    await page.getByRole('dialog').getByRole('button', { name: 'Export' }).click()
    expect((await downloading).suggestedFilename()).toBe(saved)
  })
}

test('Export asks first, works by keyboard alone, and gives the original with one audit row', async ({
  page,
  view,
  clinic,
}) => {
  const original = fixture('upright.heic')
  const { id } = await view(original, 'IMG_2.jpg')
  const button = page.getByRole('button', { name: 'Export' })
  const dialog = page.getByRole('dialog', { name: 'Export IMG_2.jpg?' })
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeEnabled()

  await pressByKeyboard(page, button)
  await expect(dialog).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(dialog).toBeHidden()
  await expect(button).toBeFocused()
  expect(await documentAudit(clinic, id)).toEqual(['document_uploaded', 'document_viewed'])

  const downloading = page.waitForEvent('download')
  await page.keyboard.press('Enter')
  await pressByKeyboard(page, dialog.getByRole('button', { name: 'Export' }))
  const download = await downloading
  expect(download.suggestedFilename()).toBe('IMG_2.jpg.heic')
  expect(await readFile(await download.path())).toEqual(original)
  expect(await documentAudit(clinic, id)).toEqual([
    'document_uploaded',
    'document_viewed',
    'document_exported',
  ])
})

test('a failed export says so, and can be retried', async ({ page, view }) => {
  await view(pdf(), 'ECG.pdf')
  await page.route('**/export?*', (route) => route.abort(), { times: 1 })
  await page.getByRole('button', { name: 'Export' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Export' }).click()
  await expect(page.getByText('Not exported')).toBeVisible()

  const downloading = page.waitForEvent('download')
  await page.getByRole('button', { name: 'Retry' }).click()
  expect((await downloading).suggestedFilename()).toBe('ECG.pdf')
})

test('the viewer names the patient, gives the details and leads to the file', async ({
  page,
  view,
  patient,
}) => {
  await view(pdf({ sizeBytes: 2048 }), 'ECG.pdf')
  await expect(page.getByRole('heading', { name: 'BERNARD Louis' })).toBeVisible()

  await page.getByRole('button', { name: 'Details' }).click()
  await expect(page.getByRole('dialog')).toContainText(/TypePDF.*2 KB.*Dr Gp Test.*Not shared/)
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('button', { name: 'Open the patient’s file' }).click()
  await expect(page).toHaveURL(new RegExp(patient.id))
  await expect(documentRow(page, 'ECG.pdf')).toBeVisible()
})

test('Share to an act offers this patient’s open acts, after which the document cannot be deleted', async ({
  page,
  view,
  clinic,
  gp,
  patient,
}) => {
  const [ana, ben, cyd] = await clinic.verified('ana', 'ben', 'cyd')
  const open = await clinic.expertise({ from: gp, to: ana, patientId: patient.id })
  const cancelled = await clinic.expertise({ from: gp, to: ben, patientId: patient.id })
  await must(gp.acts.cancel({ actId: cancelled.actId }))
  await clinic.expertise({ from: gp, to: cyd })
  await consultation(clinic, { from: gp, patientId: patient.id })
  const { id } = await view(pdf(), 'ECG.pdf')
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible()

  await page.getByRole('button', { name: 'Share to an act' }).click()
  const choices = page.getByRole('dialog').getByRole('listitem')
  await expect(choices).toHaveText([/Teleconsultation/, /Dr Ana Test.*Tele-expertise/])
  await choices.last().getByRole('button', { name: 'Share' }).click()

  await expect(choices.last()).toContainText('Shared')
  expect((await must(ana.acts.get({ actId: open.actId }))).documents).toMatchObject([{ id }])
  await page.getByRole('button', { name: 'Close' }).click()
  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden()
})

test('a colleague’s document can be read and exported, and nothing more', async ({ page, clinic, gp }) => {
  const [ana] = await clinic.verified('ana')
  const { id: patientId } = await clinic.patient(ana)
  const { id } = await clinic.document(ana, patientId, pdf())
  const { actId } = await clinic.expertise({ from: ana, to: gp, patientId, documentIds: [id] })
  await page.goto(`/documents/${id}`)

  await drawnPage(page, 1)
  await expect(page.getByRole('button', { name: 'Export' })).toBeVisible()
  await expect(page.getByRole('button', { name: /Share to an act|Delete|patient’s file/ })).toHaveCount(0)

  await must(ana.acts.cancel({ actId }))
  await expect(page.getByText('Nothing here')).toBeVisible()
  await expect(page.locator('canvas')).toHaveCount(0)
})

test('Delete asks first, works by keyboard alone, and returns to the list', async ({
  page,
  openFile,
  clinic,
  gp,
  patient,
}) => {
  const { id: documentId } = await clinic.document(gp, patient.id, pdf(), 'ECG.pdf')
  await openFile()
  await documentRow(page, 'ECG.pdf').click()
  await drawnPage(page, 1)
  const dialog = page.getByRole('dialog', { name: 'Delete ECG.pdf?' })

  await pressByKeyboard(page, page.getByRole('button', { name: 'Delete', exact: true }))
  await pressByKeyboard(page, dialog.getByRole('button', { name: 'Cancel' }))
  await expect(dialog).toBeHidden()
  expect(await gp.documents.get({ documentId })).toMatchObject({ ok: true })

  await page.keyboard.press('Enter')
  await pressByKeyboard(page, dialog.getByRole('button', { name: 'Delete' }))
  await expect(page.getByRole('button', { name: 'Add files' })).toBeVisible()
  await expect(page.getByText('ECG.pdf')).toBeHidden()
  expect(await gp.documents.get({ documentId })).toMatchObject({ code: 'not_found' })
})
