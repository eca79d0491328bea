import decodeHeic from 'heic-decode'
import sharp from 'sharp'
import { hasSamples, sample } from '../../apps/server/testing/files'
import { chooseFiles, difference, documentRow, ink } from '../support/documents'
import { expect, test } from '../support/documents-test'

test.use({ viewport: { width: 1280, height: 1400 } })

async function expectPicture(page, name: string, picture: sharp.Sharp) {
  await expect(page.getByRole('button', { name: 'Zoom in' })).toBeEnabled()
  const shown = await page.getByRole('img', { name }).screenshot()
  const apart = await difference(sharp(shown), picture.clone())
  expect(apart).toBeLessThan(10)
  expect(await difference(sharp(shown), picture.clone().flop())).toBeGreaterThan(2 * apart)
}

if (hasSamples) {
  for (const name of ['iphone_13_pro_max.HEIC', 'IMG_5195.HEIC']) {
    test(`${name} is uploaded and shown`, async ({ page, openFile }) => {
      const buffer = sample(`heic/${name}`)
      await openFile()
      await chooseFiles(page, { name, buffer })
      const { data, width, height } = await decodeHeic({ buffer })
      await documentRow(page, name).click({ timeout: 60_000 })

      await expectPicture(page, name, sharp(data, { raw: { width, height, channels: 4 } }))
    })
  }

  test('photos stored turned or mirrored show as the upright one', async ({ page, view }) => {
    for (const name of [1, 2, 6, 7].map((orientation) => `orientation_${orientation}.jpg`)) {
      await view(sample(`jpeg/${name}`), name)
      await expectPicture(page, name, sharp(sample('jpeg/orientation_1.jpg')))
    }
  })

  for (const [name, pages, password] of [
    ['scan_francais.pdf', 1],
    ['scan_ccitt.pdf', 1],
    ['libreoffice-form.pdf', 1],
    ['libreoffice-writer-password.pdf', 1, 'openpassword'],
    ['pdflatex-4-pages.pdf', 4],
    ['GeoTopo-komprimiert.pdf', 117],
  ] as [string, number, string?][]) {
    test(`every page of ${name} is drawn`, async ({ page, view }) => {
      test.slow(pages > 100)
      await view(sample(`pdf/${name}`), name)
      if (password) {
        await page.getByLabel('Password of the PDF').fill(password)
        await page.keyboard.press('Enter')
      }

      await expect(page.getByText(`Page 1 of ${pages}`)).toBeVisible()
      for (let number = 1; number <= pages; number++) {
        const share = await ink(page, number)
        expect(share, `page ${number}`).toBeGreaterThan(0.0002)
        expect(share, `page ${number}`).toBeLessThan(0.5)
      }
      await expect.poll(() => page.locator('canvas').count()).toBeLessThanOrEqual(6)
    })
  }
}
