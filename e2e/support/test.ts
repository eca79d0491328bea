import type { Browser, BrowserContextOptions, Page } from '@playwright/test'
import { type Clinic, type Member, openClinic } from '../../apps/server/testing/clinic'
import { test as base } from './browsers'

export { expect } from '@playwright/test'

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true }

/** A new browser at `path`, signed in as `member`, or signed out for null. */
type Visit = (
  member: Member | null,
  path?: string,
  options?: BrowserContextOptions & { browser?: Browser },
) => Promise<Page>

/** Each test has a real server of its own, and fails on any uncaught error or breach of the CSP in its pages. */
export const test = base.extend<{ clinic: Clinic; visit: Visit }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  clinic: async ({}, use) => {
    const clinic = await openClinic(process.env.TELEMED_TEST_POSTGRES ? 'postgres' : 'embedded')
    await use(clinic)
    await clinic.close()
  },
  visit: async ({ browserWith, equipment, clinic }, use) => {
    const pages: Page[] = []
    const errors: Error[] = []
    await use(async (member, path = '/', { browser, ...options } = {}) => {
      browser ??= await browserWith(equipment)
      const context = await browser.newContext({
        baseURL: clinic.server.services.origin(),
        locale: 'en-GB',
        ...options,
      })
      if (member) {
        await context.addCookies([
          { name: 'telemed_session', value: member.token, domain: 'localhost', path: '/api', httpOnly: true },
        ])
      }
      context.on('weberror', (thrown) => errors.push(thrown.error()))
      // The browser itself logs each breach, those of frames included.
      context.on('console', (message) => {
        if (/Content.Security.Policy|Permissions.Policy/i.test(message.text()))
          errors.push(new Error(message.text()))
      })
      const page = await context.newPage()
      pages.push(page)
      await page.goto(path)
      return page
    })
    await Promise.all(pages.map((page) => page.context().close()))
    if (errors[0]) throw errors[0]
  },
})
