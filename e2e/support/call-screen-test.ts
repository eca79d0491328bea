import type { BrowserContextOptions, Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import type { Member } from '../../apps/server/testing/clinic'
import { consultation, guestDevice, joinRoom } from '../../apps/server/testing/features/consultations'
import { installProbe } from './media-probe'
import { button } from './steps'
import { test as base, expect } from './test'

export { expect }

interface Opening extends BrowserContextOptions {
  /** A method, which runs in the page after the probe and before the app. */
  script?(): void
}

interface Fixtures {
  gp: Member
  nurse: Member
  /** An assisted consultation in five minutes, which the nurse has accepted. */
  booked: Awaited<ReturnType<typeof consultation>>
  /** Opens the act's page, in a browser that has a camera and a microphone. */
  openAct(member: Member, opening?: Opening): Promise<Page>
  /** The same, then joins the call. */
  joinAs(member: Member, opening?: Opening): Promise<Page>
  /** Puts a patient without sound or picture into the waiting room. */
  arrive(firstName?: string): Promise<ReturnType<typeof guestDevice>>
}

export const call = (page: Page) => page.getByRole('region', { name: 'Call', exact: true })
export const panel = (page: Page) => call(page).getByRole('complementary')
export const probe = (page: Page, question: string, role?: string) =>
  page.evaluate(([name, party]) => window.probe[name](party), [question, role])
export const openTracks = async (page: Page) => (await probe(page, 'openTracks')).sort()

export const test = base.extend<Fixtures>({
  equipment: { signature: { colour: 'blue', hertz: 800 } },
  gp: async ({ clinic }, use) => use(await clinic.professional('gp')),
  nurse: async ({ clinic }, use) => use(await clinic.professional('nurse')),
  booked: async ({ clinic, gp, nurse }, use) => {
    const booked = await consultation(clinic, { from: gp, nurse })
    await must(nurse.acts.accept({ actId: booked.actId }))
    await use(booked)
  },
  openAct: ({ visit, booked }, use) =>
    use(async (member, { script, ...options } = {}) => {
      const page = await visit(member, 'about:blank', { permissions: ['camera', 'microphone'], ...options })
      // One script, since the order of several is not defined.
      await page.addInitScript(`(${installProbe})({}); ({ ${script ?? ''} }).script?.()`)
      await page.goto(`/acts/${booked.actId}`)
      return page
    }),
  joinAs: ({ openAct }, use) =>
    use(async (member, opening) => {
      const page = await openAct(member, opening)
      await button(page, 'Join call').last().click()
      await expect(button(call(page), /^Chat/)).toBeEnabled()
      return page
    }),
  arrive: ({ clinic, booked }, use) =>
    use(async (firstName) => {
      const device = guestDevice(clinic, firstName)
      await must(device.enter(booked.code))
      await joinRoom(clinic, device.guest.ticket())
      return device
    }),
})
