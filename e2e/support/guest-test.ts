import type { BrowserContextOptions, Page } from '@playwright/test'
import type { Member } from '../../apps/server/testing/clinic'
import { consultation } from '../../apps/server/testing/features/consultations'
import { joinLink, WITH_DEVICES } from './guest'
import { installProbe } from './media-probe'
import { test as base, expect, PHONE } from './test'

export { expect }

interface Fixtures {
  gp: Member
  /** A teleconsultation with Dr Ana Test. */
  book(inMinutes?: number, fields?: object): ReturnType<typeof consultation>
  /** A patient's phone that has opened the link of a code, or the bare page without one. */
  phone(code?: string, options?: BrowserContextOptions): Promise<Page>
}

/** Its browser has a camera, and a microphone that beeps. */
export const test = base.extend<Fixtures>({
  equipment: { flags: ['--use-fake-device-for-media-stream=fps=5'] },
  gp: async ({ clinic }, use) => use(await clinic.professional('ana')),
  book: ({ clinic, gp }, use) =>
    use((inMinutes = 5, fields = {}) =>
      consultation(clinic, { from: gp, inMinutes, timeZone: 'Europe/Paris', ...fields }),
    ),
  phone: ({ visit }, use) =>
    use(async (code, options) => {
      const page = await visit(null, 'about:blank', { ...PHONE, ...WITH_DEVICES, ...options })
      await page.context().addInitScript(installProbe, { relayOnly: false })
      await page.goto(code ? joinLink(code) : '/join')
      return page
    }),
})

/** The kinds of device that the page holds open. */
export const openTracks = (page: Page) => page.evaluate(() => window.probe.openTracks().sort())

/** Everything that the page keeps in the browser. */
export const stored = (page: Page) => page.evaluate(() => ({ ...localStorage, ...sessionStorage }))
