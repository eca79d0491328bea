/** Takes the pictures of the docs from a fresh demo: `npx tsx scripts/draw-guide.ts`, after `npm run build`. */
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { type BrowserContextOptions, chromium, type Locator, type Page } from '@playwright/test'
import { DEMO_PASSWORD } from '@telemed/contract/demo'
import sharp from 'sharp'
import { startDemo } from '../apps/server/src/demo/start-demo'
import { readDemoConfig } from '../apps/server/src/platform/config'
import { createLog } from '../apps/server/src/platform/log'
import { chromiumOptions } from './programs/chromium'
import { ROOT } from './root'

const PHONE = { width: 390, height: 780 }
const DESKTOP = { width: 1280, height: 780 }
const GAP = 16

const data = mkdtempSync(join(tmpdir(), 'telemed-guide-'))
const server = await startDemo({
  config: readDemoConfig({ data, port: '0' }, {}),
  log: createLog('error'),
  onFatal: console.error,
})
const browser = await chromium.launch(chromiumOptions())

async function open(name: string, viewport: BrowserContextOptions['viewport']): Promise<Page> {
  const page = await browser.newPage({
    baseURL: server.services.origin(),
    viewport,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
  })
  await page.request.post('/api/sessions', { data: { email: `${name}@demo.test`, password: DEMO_PASSWORD } })
  return page
}

const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).first()

/** From `path`, presses each button in turn. */
async function walk(page: Page, path: string, ...names: (string | RegExp)[]): Promise<void> {
  await page.goto(path)
  for (const name of names) await button(page, name).click()
}

async function shoot(page: Page, shown: Locator): Promise<Buffer> {
  await shown.scrollIntoViewIfNeeded()
  await page.mouse.move(0, 0)
  await page.waitForTimeout(1000)
  return page.screenshot()
}

async function save(name: string, ...shots: Buffer[]): Promise<void> {
  const row =
    shots.length > 1
      ? sharp(shots, { join: { across: shots.length, shim: GAP, background: '#DCE3E4' } })
      : sharp(shots[0])
  await row.png({ palette: true }).toFile(join(ROOT, 'docs/images', `${name}.png`))
}

async function drawRequester(page: Page): Promise<void> {
  await walk(page, '/')
  const home = await shoot(page, button(page, /^BENALI/))
  await walk(page, '/new-act', /^BERNARD/)
  const choice = await shoot(page, button(page, /^Dr Ana Costa/))
  await button(page, /^Dr Ana Costa/).click()
  await page.keyboard.type('His pulse is still irregular at 110. Should I raise the bisoprolol?')
  await save('asking', home, choice, await shoot(page, page.getByText(/^What Dr Ana Costa/)))

  await walk(page, '/', /^LEFÈVRE.*Information/)
  const asked = await shoot(page, button(page, 'Send reply'))
  await walk(page, '/', /^MÜLLER/)
  const declined = await shoot(page, button(page, 'Send again'))
  await walk(page, '/', /^BENALI.*Follow-up/)
  await save('after-send', asked, declined, await shoot(page, button(page, 'Mark follow-up done')))

  const [list] = await Promise.all([
    page.waitForEvent('download'),
    walk(page, '/', 'Demo tools', 'Save a fictional list'),
  ])
  const file = join(data, list.suggestedFilename())
  await list.saveAs(file)
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    walk(page, '/patients/import', 'Choose a file'),
  ])
  await chooser.setFiles(file)
  const mapping = await shoot(page, page.getByText(/rows ·/))
  const problems = await shoot(page, page.getByText(/^Row 8/))
  await walk(page, '/patients', /^BENALI/, 'Who opened this file')
  await save('records', mapping, problems, await shoot(page, button(page, 'Export the file')))
}

async function drawExpert(page: Page): Promise<void> {
  await walk(page, '/', /^BERNARD/)
  await save('request', await shoot(page, button(page, 'Accept')))
  await walk(page, '/', /^BERNARD/, 'Answer', 'Insert a template', /^Atrial fibrillation/)
  await page.getByRole('radio', { name: 'See in clinic' }).click()
  await page.getByRole('checkbox', { name: /^Ask for a follow-up/ }).click()
  await save('answering', await shoot(page, button(page, 'Sign and send')))
  // The demo's history is four weeks long, so most of it lies in one of two months.
  await walk(page, '/activity', ...(new Date().getDate() < 15 ? ['Previous month'] : []))
  await page.getByRole('checkbox').first().click()
  await save('activity', await shoot(page, button(page, 'Export as CSV')))
}

try {
  await drawRequester(await open('gp', PHONE))
  await drawExpert(await open('cardio', DESKTOP))
  const page = await open('derm', DESKTOP)
  await walk(page, '/acts', /^D’AUBIGNÉ/, 'Compare images')
  await save('comparing', await shoot(page, page.getByRole('group', { name: 'Second image' })))
} finally {
  await browser.close()
  await server.close()
  rmSync(data, { recursive: true })
}
