import { must } from '@telemed/client/result'
import { fixture, jpeg, pdf, png, UPRIGHT, zip } from '../../apps/server/testing/files'
import { chooseFiles, deliver, documentRow, seen, UPLOADS, watchUploads } from '../support/documents'
import { expect, test } from '../support/documents-test'

const ECG = { name: 'ECG.pdf', buffer: pdf() }

const storedNames = async (owner, patientId: string) =>
  (await must(owner.documents.list({ patientId }))).items.map(({ name }) => name).sort()

/** Slows what the page sends, as on a poor mobile link. */
async function throttle(page, uploadThroughput: number) {
  const browser = await page.context().newCDPSession(page)
  await browser.send('Network.enable')
  await browser.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput,
  })
}

test('a HEIC with no type, or named .jpg, is accepted and shown', async ({ page, openFile }) => {
  await openFile()
  await deliver(page, 'drop', { name: 'IMG_1.HEIC', buffer: fixture('upright.heic') })
  await chooseFiles(page, { name: 'IMG_2.jpg', mimeType: 'image/jpeg', buffer: fixture('rotated.heic') })

  for (const name of ['IMG_1.HEIC', 'IMG_2.jpg']) {
    await seen(documentRow(page, name).locator('img')).toEqual(UPRIGHT)
    await documentRow(page, name).click()
    await seen(page.getByRole('img', { name })).toEqual(UPRIGHT)
    await page.goBack()
  }
})

test('a ZIP named .pdf and an empty file are refused by name, and the good file beside them goes', async ({
  page,
  openFile,
}) => {
  await openFile()
  const uploads = watchUploads(page)
  await chooseFiles(
    page,
    { name: 'Results.pdf', mimeType: 'application/pdf', buffer: zip() },
    { name: 'Empty.png', buffer: Buffer.alloc(0) },
    ECG,
  )

  await expect(page.getByRole('alert').filter({ hasText: 'Results.pdf' })).toContainText(
    'Only JPEG, PNG, HEIC and PDF',
  )
  await expect(page.getByRole('alert').filter({ hasText: 'Empty.png' })).toContainText('The file is empty.')
  await expect(documentRow(page, 'ECG.pdf')).toBeVisible()
  expect(uploads).toHaveLength(1)

  await page.getByRole('button', { name: 'Remove Results.pdf' }).click()
  await expect(page.getByText('Results.pdf')).toBeHidden()
})

test('a damaged photo fails with the server’s reason', async ({ page, openFile }) => {
  await openFile()
  await chooseFiles(page, { name: 'Cut.jpg', buffer: (await jpeg()).subarray(0, 900) })

  await expect(page.getByRole('alert').filter({ hasText: 'Cut.jpg' })).toContainText(
    'Failed · The file is damaged',
  )
})

test('a pasted file without a name is given one, and its size is measured', async ({ page, openFile }) => {
  await openFile()
  await deliver(page, 'paste', { name: '', buffer: pdf({ sizeBytes: 3072 }) })

  await expect(page.getByRole('button', { name: /^\d{4}-\d\d-\d\d-\w{4}\.pdf 3 KB/ })).toBeVisible()
})

test('an upload shows its progress, and cancelling it lets the next one go', async ({
  page,
  openFile,
  gp,
  patient,
}) => {
  await openFile()
  await throttle(page, 200_000)
  await chooseFiles(page, { name: 'Large.pdf', buffer: pdf({ sizeBytes: 15_000_000 }) }, ECG)

  const percent = async () =>
    Number(await page.getByRole('progressbar', { name: 'Large.pdf' }).getAttribute('aria-valuenow'))
  await expect.poll(percent).toBeGreaterThan(0)
  await expect.poll(percent).toBeGreaterThan(await percent())
  await expect(page.getByText('1 KB · Waiting')).toBeVisible()
  await page.getByRole('button', { name: 'Cancel Large.pdf' }).click()

  await expect(documentRow(page, 'ECG.pdf')).toBeVisible()
  await expect(page.getByText('Large.pdf')).toBeHidden()
  expect(await storedNames(gp, patient.id)).toEqual(['ECG.pdf'])
})

test('a failed upload stays, and Retry stores one copy under the same id', async ({
  page,
  openFile,
  gp,
  patient,
}) => {
  await openFile()
  const uploads = watchUploads(page)
  await page.route(UPLOADS, (route) => route.abort(), { times: 1 })
  await chooseFiles(page, ECG)
  const failure = page.getByRole('alert').filter({ hasText: 'ECG.pdf' })
  await expect(failure).toContainText('Failed')
  expect(await storedNames(gp, patient.id)).toEqual([])

  // This time the server stores it, and only its answer is lost.
  await page.route(UPLOADS, (route) => route.fetch({ postData: ECG.buffer }).then(() => route.abort()), {
    times: 1,
  })
  await page.getByRole('button', { name: 'Retry' }).click()
  await expect.poll(() => storedNames(gp, patient.id)).toEqual(['ECG.pdf'])
  await page.getByRole('button', { name: 'Retry' }).click()

  await expect(page.getByText('ECG.pdf')).toHaveCount(1)
  await expect(failure).toBeHidden()
  expect(await storedNames(gp, patient.id)).toEqual(['ECG.pdf'])
  expect(uploads).toEqual(Array(3).fill(uploads[0]))
})

test('a drop reaches only the screen in front, and never replaces the app', async ({
  page,
  openFile,
  clinic,
  gp,
  patient,
}) => {
  await clinic.document(gp, patient.id, await png(), 'Wound.png')
  await openFile()
  await documentRow(page, 'Wound.png').click()
  await expect(page.getByRole('img', { name: 'Wound.png' })).toBeVisible()

  expect(await deliver(page, 'drop', { name: 'Stray.pdf', buffer: pdf() })).toBe(true)
  await deliver(page, 'paste', { name: 'Stray.pdf', buffer: pdf() })
  await page.goBack()
  await expect(documentRow(page, 'Wound.png')).toBeVisible()
  await deliver(page, 'drop', ECG)

  await expect(documentRow(page, 'ECG.pdf')).toBeVisible()
  expect(await storedNames(gp, patient.id)).toEqual(['ECG.pdf', 'Wound.png'])
})

test('closing the tab with a failed upload asks first', async ({ page, openFile }) => {
  await openFile()
  await page.route(UPLOADS, (route) => route.abort())
  await chooseFiles(page, ECG)
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()

  const asking = page.waitForEvent('dialog')
  await page.close({ runBeforeUnload: true })
  expect((await asking).type()).toBe('beforeunload')
  await (await asking).dismiss()
})

test.describe('on a touch screen', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true })

  test('Take a photo opens the rear camera', async ({ page, openFile }) => {
    await openFile()
    await expect(page.getByRole('button', { name: 'Gallery' })).toBeVisible()
    const choosing = page.waitForEvent('filechooser')
    await page.getByRole('button', { name: 'Take a photo' }).tap()
    const chooser = await choosing
    expect(await chooser.element().getAttribute('capture')).toBe('environment')

    await chooser.setFiles({ name: 'image.jpg', mimeType: 'image/jpeg', buffer: await jpeg() })
    await expect(documentRow(page, 'image.jpg')).toBeVisible()
  })
})
