import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, type Locator, type Page, test } from '@playwright/test'
import type sharp from 'sharp'
import type { Clinic } from '../../apps/server/testing/clinic'
import { quadrants } from '../../apps/server/testing/files'

export interface TestFile {
  name: string
  buffer: Buffer
  mimeType?: string
}

export async function chooseFiles(page: Page, ...files: TestFile[]) {
  const choosing = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: 'Add files' }).click()
  // Playwright takes half a second for each megabyte that is not on disk.
  const areLarge = files.some(({ buffer }) => buffer.length > 2 ** 20)
  await (await choosing).setFiles(
    areLarge ? files.map(save) : files.map((file) => ({ mimeType: 'application/octet-stream', ...file })),
  )
}

/** The browser then takes its type from its name. */
function save({ name, buffer }: TestFile): string {
  const folder = test.info().outputPath('chosen')
  mkdirSync(folder, { recursive: true })
  writeFileSync(join(folder, name), buffer)
  return join(folder, name)
}

/** Drops or pastes a file, with no type unless one is given. Says whether the app kept it from the browser. */
export function deliver(
  page: Page,
  how: 'drop' | 'paste',
  { name, buffer, mimeType = '' }: TestFile,
  text = '',
) {
  return page.evaluate(
    ({ how, name, bytes, mimeType, text }) => {
      const data = new DataTransfer()
      data.items.add(new File([new Uint8Array(bytes)], name, { type: mimeType }))
      if (text) data.setData('text/plain', text)
      const options = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data }
      const event = how === 'drop' ? new DragEvent(how, options) : new ClipboardEvent(how, options)
      return !document.activeElement.dispatchEvent(event)
    },
    { how, name, bytes: [...buffer], mimeType, text },
  )
}

export const UPLOADS = /\/api\/documents\/[^/]+\?/

/** The addresses of the uploads that the page starts from now on. */
export function watchUploads(page: Page): string[] {
  const urls: string[] = []
  page.on(
    'request',
    (request) =>
      request.method() === 'PUT' && request.url().includes('/api/documents/') && urls.push(request.url()),
  )
  return urls
}

/** The row of a stored document. */
export function documentRow(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) })
}

export function pdfPage(page: Page, number: number): Locator {
  return page.getByRole('region', { name: `Page ${number}`, exact: true })
}

/** Scrolls to a page of a PDF, and gives what the screen shows of it once it is drawn. */
export async function drawnPage(page: Page, number: number): Promise<Buffer> {
  await pdfPage(page, number).scrollIntoViewIfNeeded()
  await expect(pdfPage(page, number).locator('canvas')).toBeVisible()
  return pdfPage(page, number).screenshot()
}

/** The colours that the screen shows in the four quarters of an element. */
export function seen(element: Locator) {
  return expect.poll(async () => quadrants(await element.screenshot()))
}

/** From 0, for the same picture at any size, to 255. */
export async function difference(one: sharp.Sharp, other: sharp.Sharp): Promise<number> {
  const [a, b] = await Promise.all(
    [one, other].map((image) => image.resize(24, 24, { fit: 'fill' }).removeAlpha().raw().toBuffer()),
  )
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length
}

/** Scrolls to a page of a PDF, and gives the share of it that is dark. Far quicker than a screenshot. */
export async function ink(page: Page, number: number): Promise<number> {
  const frame = page.locator(`[aria-label="Page ${number}"]`)
  await frame.evaluate((element) => element.scrollIntoView())
  return frame.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
    let dark = 0
    for (let green = 1; green < data.length; green += 4) if (data[green] < 180) dark++
    return dark / (data.length / 4)
  })
}

export async function documentAudit(clinic: Clinic, documentId: string): Promise<string[]> {
  const rows = await clinic.db
    .selectFrom('auditEvents')
    .select('action')
    .where('documentId', '=', documentId)
    .orderBy('seq')
    .execute()
  return rows.map(({ action }) => action)
}
