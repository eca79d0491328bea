import { readdirSync, readFileSync } from 'node:fs'
import { expect, type Page, test } from '@playwright/test'
import axe from 'axe-core'
import { doubleText, layoutFaults } from './layout-faults'

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']
const source = (path: string) => readFileSync(`apps/app/src/${path}`, 'utf8')

/** The pages and sections that a file of the shell declares, with their addresses. */
const addressesIn = (file: string) =>
  [...source(`shell/${file}`).matchAll(/^ {2}(\w+): \{[^}]*?path: '([^']*)'/gm)].map(([, name, path]) => [
    name,
    path,
  ])

const ADDRESSES: Record<string, string> = Object.fromEntries([
  ...addressesIn('site-map.ts'),
  ...addressesIn('console.tsx').map(([name, path]) => [`console.${name}`, path]),
])

/** Every page that the tour must stop at, read from the source, so that a new one is missed by no list. */
export function pagesOfTheApp(): string[] {
  const guestFiles = readdirSync('apps/app/src/features/guest', { recursive: true, encoding: 'utf8' })
  const components = [
    ...guestFiles.filter((file) => file.endsWith('.tsx')).map((file) => `features/guest/${file}`),
    'screens/entrance-screens.tsx',
  ].flatMap((file) => [...source(file).matchAll(/export function (\w+(?:Page|Screen))\(/g)])
  return [...Object.keys(ADDRESSES), ...components.map(([, name]) => name)]
}

/** Naming the rules also runs those that axe leaves off by default, such as `target-size`. */
async function axeFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  const runOnly = axe.getRules(WCAG).map(({ ruleId }) => ruleId)
  return page.evaluate(async (rules) => {
    const { violations } = await window.axe.run({ runOnly: rules, resultTypes: ['violations'] })
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ target, failureSummary }) => {
        const element = document.querySelector(target[0])
        return `${id}: ${(element?.ariaLabel ?? element?.textContent)?.slice(0, 60)} (${failureSummary})`
      }),
    )
  }, runOnly)
}

/** A layout that is still settling gets a second look. A fault has to last. */
async function lasting(page: Page, look: () => Promise<string[]>): Promise<string[]> {
  let faults: string[] = []
  for (const pause of [0, 300, 1000]) {
    await page.evaluate(
      (ms) => new Promise((done) => setTimeout(() => requestAnimationFrame(() => setTimeout(done)), ms)),
      pause,
    )
    faults = await look()
    if (faults.length === 0) break
  }
  return faults
}

/** axe in both themes, then the layout with doubled text, and 320 px wide if it is a phone's. */
export async function faultsOf(page: Page): Promise<string[]> {
  const size = page.viewportSize()
  const faults: string[] = []
  async function note(when: string, look: () => Promise<string[]>) {
    const found = await lasting(page, look)
    faults.push(...found.map((fault) => `${when}: ${fault}`))
    if (found.length > 0) await page.screenshot({ path: test.info().outputPath(`${Date.now()} ${when}.png`) })
  }
  const layout = () => page.evaluate(layoutFaults)

  // axe passes over the contrast of what is scrolled out of sight.
  const outOfSight = await page.evaluate(() =>
    Math.max(...[...document.querySelectorAll('div')].map((view) => view.scrollHeight - view.clientHeight)),
  )
  await page.setViewportSize({ ...size, height: size.height + Math.ceil(outOfSight * 1.2) })
  await note('light', () => axeFaults(page))
  await page.emulateMedia({ colorScheme: 'dark' })
  await note('dark', () => axeFaults(page))
  await page.emulateMedia({ colorScheme: 'light' })

  await page.setViewportSize(size)
  await page.evaluate(doubleText, true)
  await note('doubled text', layout)
  await page.evaluate(doubleText, false)
  if (size.width < 768) await page.setViewportSize({ width: 320, height: 568 })
  await note('narrow', layout)
  await page.setViewportSize(size)
  return faults
}

/** `name` starts with the page's name in the source, and may go on with `: its state`. */
export async function stop(page: Page, name: string): Promise<void> {
  const address = ADDRESSES[name.split(':')[0]]
  if (address !== undefined)
    await expect(page).toHaveURL(new RegExp(`/${address.replace(/:\w+/g, '[\\w-]+')}(\\?.*)?$`))
  await expect(page.getByRole('heading').first()).toBeVisible()
  await expect(page.getByRole('progressbar', { name: /^(Loading|Chargement)$/ })).toHaveCount(0)
  await expect(page, 'The title says where one is').toHaveTitle(/. · Telemed$/)
  expect
    .soft(await page.title(), 'The title names no patient')
    .not.toMatch(/Bernard|Louis|Odette|Rochefoucauld/i)
  expect.soft(await faultsOf(page), name).toEqual([])
}
