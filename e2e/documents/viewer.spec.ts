import sharp from 'sharp'
import {
  fixture,
  jpeg,
  ORIENTATIONS,
  PDF_PASSWORD,
  pageColour,
  pdf,
  png,
  quadrants,
  UPRIGHT,
} from '../../apps/server/testing/files'
import { documentAudit, drawnPage, pdfPage, seen } from '../support/documents'
import { expect, test } from '../support/documents-test'

// Tall enough for a whole page of a PDF.
test.use({ viewport: { width: 1280, height: 1400 } })

const filled = (page: number) => Array(4).fill(pageColour(page))

test('photos with EXIF orientations 1 to 8 are upright and never mirrored', async ({ page, view }) => {
  for (const orientation of ORIENTATIONS) {
    await view(await jpeg(orientation), `${orientation}.jpg`)
    await seen(page.getByRole('img', { name: `${orientation}.jpg` })).toEqual(UPRIGHT)
  }
})

test('an image is turned, zoomed and moved by buttons, keys, wheel and mouse', async ({ page, view }) => {
  await view(await png(), 'Wound.png')
  const image = page.getByRole('img', { name: 'Wound.png' })
  const stage = page.getByRole('group', { name: 'Wound.png' })
  const fit = page.getByRole('button', { name: 'Fit to screen' })
  await seen(image).toEqual(UPRIGHT)

  await page.getByRole('button', { name: 'Rotate' }).click()
  await seen(image).toEqual(['blue', 'red', 'yellow', 'green'])
  for (const key of 'rrr++++') await page.keyboard.press(key)
  await expect(page.getByText('506%')).toBeVisible()
  for (let step = 0; step < 25; step++) {
    await page.keyboard.press('ArrowRight')
    await page.keyboard.press('ArrowDown')
  }
  await seen(stage).toEqual(Array(4).fill('yellow'))

  await fit.click()
  await seen(image).toEqual(UPRIGHT)
  const { x, y, width, height } = await image.boundingBox()
  await page.mouse.move(x + width * 0.2, y + height * 0.1)
  for (let notch = 0; notch < 10; notch++) await page.mouse.wheel(0, -100)
  await seen(stage).toEqual(Array(4).fill('red'))

  const before = await image.boundingBox()
  await page.mouse.down()
  await page.mouse.move(x + width * 0.2 - 50, y + height * 0.1 - 30, { steps: 5 })
  await page.mouse.up()
  await expect.poll(async () => Math.round(before.x - (await image.boundingBox()).x)).toBe(50)
})

test('every page of a PDF is drawn, from our own server alone, and its text can be read', async ({
  page,
  view,
}) => {
  const origins = new Set<string>()
  page.on('request', (request) => origins.add(new URL(request.url()).origin))
  await view(pdf({ pages: 4 }), 'Scan.pdf')

  await expect(page.getByText('Page 1 of 4')).toBeVisible()
  for (const number of [1, 2, 3, 4]) {
    expect(await quadrants(await drawnPage(page, number))).toEqual(filled(number))
    await expect(pdfPage(page, number)).toHaveText(`Page ${number}`)
  }
  await expect(page.getByText('Page 4 of 4')).toBeVisible()
  expect([...origins]).toEqual([new URL(page.url()).origin])
})

test('a long PDF holds few pages in memory, and zooming keeps the place and sharpens it', async ({
  page,
  view,
}) => {
  await view(pdf({ pages: 117 }), 'Record.pdf')
  for (const number of [1, 20, 117, 60])
    expect(await quadrants(await drawnPage(page, number))).toEqual(filled(number))
  await expect.poll(() => page.locator('canvas').count()).toBeLessThanOrEqual(6)

  const { width } = await pdfPage(page, 60).boundingBox()
  await page.keyboard.press('+')
  await page.keyboard.press('+')
  await expect(page.getByText('Page 60 of 117')).toBeVisible()
  const canvas = pdfPage(page, 60).locator('canvas')
  await expect.poll(() => canvas.evaluate((drawn) => drawn.width)).toBeGreaterThan(2.2 * width)

  await page.keyboard.press('0')
  await page.keyboard.press('r')
  const turned = await sharp(await drawnPage(page, 60)).metadata()
  expect(turned.width / turned.height).toBeCloseTo(842 / 595, 1)
})

test('a locked PDF asks for its password, says when it is wrong, and counts as one opening', async ({
  page,
  view,
  clinic,
}) => {
  const { id } = await view(fixture('locked.pdf'), 'Biology.pdf')
  const password = page.getByLabel('Password of the PDF')
  const wrong = page.getByText('This password does not open the PDF.')
  await expect(password).toBeFocused()
  await expect(wrong).toBeHidden()

  for (const guess of ['r0+', 'r0+']) {
    await password.pressSequentially(guess)
    await expect(password).toHaveValue(guess)
    await password.press('Enter')
    await expect(password).toHaveValue('')
    await expect(wrong).toBeVisible()
  }
  await password.fill(PDF_PASSWORD)
  await page.getByRole('button', { name: 'Open', exact: true }).click()

  for (const number of [1, 2]) expect(await quadrants(await drawnPage(page, number))).toEqual(filled(number))
  expect(await documentAudit(clinic, id)).toEqual(['document_uploaded', 'document_viewed'])
})

test('a PDF that cannot be read says so', async ({ page, view }) => {
  await view(Buffer.from('%PDF-1.4\nnothing of use\nstartxref\n0\n%%EOF\n'), 'Broken.pdf')
  await expect(page.getByText('This PDF cannot be shown')).toBeVisible()
})

for (const [part, url] of [
  ['the document', '**/content?*'],
  ['the viewer’s code', '**/later-*.js'],
  ['pdf.js', '**/pdf.min.mjs*'],
  ['the worker of pdf.js', '**/pdf.worker.min.mjs*'],
]) {
  test(`when ${part} does not load, Retry shows the PDF`, async ({ page, view }) => {
    await page.route(url, (route) => route.abort())
    await view(pdf(), 'ECG.pdf')
    await expect(page.getByText('Could not load this')).toBeVisible()

    await page.unroute(url)
    await page.getByRole('button', { name: 'Retry' }).click()
    expect(await quadrants(await drawnPage(page, 1))).toEqual(filled(1))
  })
}

test('when a preview does not load, Retry shows it, as one opening', async ({ page, view, clinic }) => {
  await page.route('**/preview?*', async (route) => {
    await route.fetch()
    await route.abort()
  })
  const { id } = await view(await png(), 'Wound.png')
  await expect(page.getByText('Could not load this')).toBeVisible()

  await page.unroute('**/preview?*')
  await page.getByRole('button', { name: 'Retry' }).click()
  await seen(page.getByRole('img', { name: 'Wound.png' })).toEqual(UPRIGHT)
  expect(await documentAudit(clinic, id)).toEqual(['document_uploaded', 'document_viewed'])
})

test.describe('on a touch screen', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true })

  for (const [name, make] of [
    ['Wound.png', png],
    ['Scan.pdf', pdf],
  ] as const) {
    test(`two fingers zoom ${name}, and not the app`, async ({ page, view }) => {
      await view(await make(), name)
      await expect(page.getByRole('button', { name: 'Zoom in' })).toBeEnabled()
      const browser = await page.context().newCDPSession(page)
      const touch = (type, ...xs: number[]) =>
        browser.send('Input.dispatchTouchEvent', {
          type,
          touchPoints: xs.map((x, id) => ({ x, y: 450, id })),
        })

      await touch('touchStart', 145, 245)
      for (const apart of [20, 30, 40, 50]) await touch('touchMove', 145 - apart, 245 + apart)
      await touch('touchEnd')

      await expect(page.getByText('200%')).toBeVisible()
      expect(await page.evaluate(() => visualViewport.scale)).toBe(1)
    })
  }
})
