import { must } from '@telemed/client/result'
import { pdf, png } from '../../apps/server/testing/files'
import { chooseFiles, deliver, documentRow, UPLOADS, watchUploads } from '../support/documents'
import { test as base, expect } from '../support/documents-test'
import { button } from '../support/steps'

const file = (name: string) => ({ name, buffer: pdf() })

const test = base.extend({
  /** Opens an act that already holds `count` documents, and gives the way to read the names of further ones. */
  openAct: ({ page, clinic, gp, patient }, use) =>
    use(async (count = 0) => {
      const [expert] = await clinic.verified('expert')
      const held = await Promise.all(
        Array.from({ length: count }, () => clinic.document(gp, patient.id, pdf(), 'Old.pdf')),
      )
      const documentIds = held.map(({ id }) => id)
      const { actId } = await clinic.expertise({ from: gp, to: expert, patientId: patient.id, documentIds })
      await page.goto(`/acts/${actId}`)
      await expect(button(page, 'Add files')).toBeVisible()
      return async () =>
        (await must(expert.acts.get({ actId }))).documents
          .map(({ name }) => name)
          .filter((name) => name !== 'Old.pdf')
    }),
})

test('files past the tenth are refused by name, and a failed upload holds no slot', async ({
  page,
  openAct,
}) => {
  const added = await openAct(9)
  const uploads = watchUploads(page)
  const alert = (name: string) => page.getByRole('alert').filter({ hasText: name })
  await page.route(UPLOADS, (route) => route.abort(), { times: 1 })

  await chooseFiles(page, file('A.pdf'), file('B.pdf'))
  await expect(alert('A.pdf')).toContainText('Failed')
  await expect(alert('B.pdf')).toContainText('An act holds at most 10 documents.')

  await chooseFiles(page, file('B.pdf'))
  await expect(documentRow(page, 'B.pdf')).toBeVisible()
  await expect(alert('B.pdf')).toBeHidden()

  await button(page, 'Retry').click()
  await expect(alert('A.pdf').last()).toContainText('An act holds at most 10 documents.')
  expect(uploads).toHaveLength(2)
  expect(await added()).toEqual(['B.pdf'])
})

test('when attaching fails the item has failed, and Retry does not send the file again', async ({
  page,
  openAct,
}) => {
  const added = await openAct()
  const uploads = watchUploads(page)
  await page.route('**/api/acts/*/documents', (route) => route.abort(), { times: 1 })
  await chooseFiles(page, file('ECG.pdf'))
  await expect(page.getByRole('alert').filter({ hasText: 'ECG.pdf' })).toContainText('Failed')

  await button(page, 'Retry').click()
  await expect(documentRow(page, 'ECG.pdf')).toBeVisible()
  expect(await added()).toEqual(['ECG.pdf'])
  expect(uploads).toHaveLength(1)
})

test('uploads go on after their screen is left, and one that fails is put to the person', async ({
  page,
  openAct,
}) => {
  const added = await openAct()
  const first = new Promise((resolve) => page.route(UPLOADS, resolve, { times: 1 }))
  await page.setViewportSize({ width: 390, height: 844 })
  await chooseFiles(page, file('A.pdf'), file('B.pdf'))
  const held = await first
  await button(page, 'Back').click()
  await expect(page.getByRole('progressbar', { name: 'A.pdf', includeHidden: true })).toHaveCount(0)

  await held.abort()
  const dialog = page.getByRole('dialog', { name: 'Upload failed' })
  await expect(dialog).toContainText('A.pdf')
  await expect.poll(added).toEqual(['B.pdf'])

  await button(dialog, 'Retry').click()
  await expect.poll(added).toEqual(['B.pdf', 'A.pdf'])
})

test('a drop goes to the patient in front, not to the one behind', async ({
  page,
  openFile,
  clinic,
  gp,
  patient,
}) => {
  const other = await clinic.patient(gp, { firstName: 'Awa', lastName: 'Diallo' })
  await openFile()
  await page.getByRole('button', { name: /DIALLO Awa/ }).click()
  await expect(page.getByRole('heading', { name: 'DIALLO Awa' })).toBeVisible()
  await expect(button(page, 'Add files')).toBeVisible()
  await deliver(page, 'drop', file('Awa.pdf'))
  await expect(documentRow(page, 'Awa.pdf')).toBeVisible()

  await page.goBack()
  await expect(page.getByRole('heading', { name: 'BERNARD Louis' })).toBeVisible()
  await deliver(page, 'drop', file('Louis.pdf'))
  await expect(documentRow(page, 'Louis.pdf')).toBeVisible()

  expect((await must(gp.documents.list({ patientId: other.id }))).items).toMatchObject([{ name: 'Awa.pdf' }])
  expect((await must(gp.documents.list({ patientId: patient.id }))).items).toMatchObject([
    { name: 'Louis.pdf' },
  ])
})

test('text pasted in a field stays text, even when a picture of it comes along', async ({
  page,
  openFile,
}) => {
  await openFile()
  const picture = { name: 'image.png', buffer: await png() }
  await page.getByRole('searchbox').focus()

  expect(await deliver(page, 'paste', picture, 'Bernard')).toBe(false)
  expect(await deliver(page, 'paste', picture)).toBe(true)
  await expect(documentRow(page, 'image.png')).toHaveCount(1)
})

test('an upload that fails behind another screen is put to the person, who may discard it', async ({
  page,
  openAct,
}) => {
  const added = await openAct(1)
  const first = new Promise((resolve) => page.route(UPLOADS, resolve))
  await chooseFiles(page, file('A.pdf'))
  const held = await first
  await documentRow(page, 'Old.pdf').click()
  await expect(button(page, 'Export')).toBeVisible()

  await held.abort()
  await button(page.getByRole('dialog', { name: 'Upload failed' }), 'Discard').click()
  await page.goBack()
  await expect(button(page, 'Add files')).toBeVisible()
  await expect(page.getByText('A.pdf')).toBeHidden()
  expect(await added()).toEqual([])
})
