import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { type Member, openClinic } from '../../apps/server/testing/clinic'
import { consultation } from '../../apps/server/testing/features/consultations'
import { type Relay, startCoturn } from '../../scripts/programs/coturn'
import { enterWaitingRoom, joinLink } from './guest'
import { installProbe } from './media-probe'
import { button } from './steps'
import { test as base, expect, PHONE } from './test'

export { expect }

const SIGNATURES = {
  requester: { colour: 'red', hertz: 500 },
  guest: { colour: 'blue', hertz: 900 },
  nurse: { colour: 'green', hertz: 1300 },
} as const

type Role = keyof typeof SIGNATURES

export interface Party {
  role: Role
  page: Page
  hasCamera: boolean
  /** Changes this browser's network, sound and picture included. With no argument, it mends it. */
  setNetwork(conditions?: object): Promise<unknown>
}

interface Visit {
  actId: string
  members: Record<'requester' | 'nurse', Member>
  /** Goes through the real screens: a professional into the call, the guest into the waiting room. */
  join(role: Role, options?: { camera?: boolean }): Promise<Party>
}

interface Fixtures {
  /** With one of these, browsers may use nothing but a real coturn, which they reach over that protocol. */
  relayOver: 'udp' | 'tcp' | null
  relay: Relay | null
  book(type?: 'teleconsultation' | 'assisted'): Promise<Visit>
}

export const test = base.extend<Fixtures>({
  relayOver: [null, { option: true }],
  relay: async ({ relayOver }, use) => {
    const relay = relayOver && (await startCoturn())
    await use(relay)
    await relay?.stop()
  },
  clinic: async ({ relay, relayOver }, use) => {
    const settings = relay ? { TURN_URLS: relay.urls[relayOver], TURN_SECRET: relay.secret } : {}
    const clinic = await openClinic('embedded', settings)
    await use(clinic)
    await clinic.close()
  },
  book: ({ clinic, visit, browserWith, relayOver }, use) =>
    use(async (type) => {
      const [requester, nurse] = await clinic.verified('gp', 'nurse')
      const members = { requester, nurse }
      const { actId, code } = await consultation(clinic, {
        from: requester,
        ...(type === 'assisted' && { nurse }),
      })
      if (type === 'assisted') await must(nurse.acts.accept({ actId }))

      async function join(role: Role, { camera = true } = {}) {
        const page = await visit(members[role] ?? null, 'about:blank', {
          ...PHONE,
          // A camera and a microphone belong to a whole browser, so each role has its own.
          browser: await browserWith({ signature: SIGNATURES[role] }),
          permissions: camera ? ['camera', 'microphone'] : ['microphone'],
        })
        await page.addInitScript(installProbe, { relayOnly: relayOver !== null })
        const devTools = await page.context().newCDPSession(page)
        // Chromium can disturb only those connections that were opened under some emulation.
        const sound = { offline: false, latency: 1, downloadThroughput: -1, uploadThroughput: -1 }
        const setNetwork = (conditions = {}) =>
          devTools.send('Network.emulateNetworkConditions', { ...sound, ...conditions })
        await devTools.send('Network.enable')
        await setNetwork()

        if (role === 'guest') {
          await page.goto(joinLink(code))
          await enterWaitingRoom(page, { soundOnly: !camera })
        } else {
          await page.goto(`/acts/${actId}`)
          await button(page, 'Join call').last().click()
          if (!camera) await button(page, 'Continue audio-only').click()
          await expect(button(page, /^Chat/)).toBeEnabled()
        }
        return { role, page, hasCamera: camera, setNetwork }
      }
      return { actId, members, join }
    }),
})

export const CUT = { offline: true, packetLoss: 100 }

export const admit = ({ page }: Party) => button(page, 'Admit').click()
export const links = ({ page }: Party) => page.evaluate(() => window.probe.links())
export const openTracks = ({ page }: Party) => page.evaluate(() => window.probe.openTracks().sort())
export const linkTo = async (party: Party, { role }: Party) =>
  (await links(party)).find((link) => link.role === role)

/** A doctor and an admitted guest, who see and hear each other. */
export async function inCall({ join }: Visit) {
  const [doctor, guest] = await Promise.all([join('requester'), join('guest')])
  await admit(doctor)
  await expectExchange(doctor, guest)
  return { doctor, guest }
}

export async function expectToHear(listener: Party, { role }: Party) {
  const heard = () => listener.page.evaluate((party) => window.probe.hertz(party), role)
  await expect.poll(heard, `the ${listener.role} hears the ${role}`).toBe(SIGNATURES[role].hertz)
}

/** The right colour is on the screen, with nothing over it, and new frames keep coming. */
export async function expectToSee(viewer: Party, subject: Party) {
  const { role } = subject
  const seen = () =>
    viewer.page.evaluate((party) => {
      const video = document.querySelector(`video[data-party="${party}"]`)
      const box = video?.getBoundingClientRect()
      const inFront = box && document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2)
      return inFront === video ? window.probe.colour(party) : 'covered'
    }, role)
  await expect.poll(seen, `the ${viewer.role} sees the ${role}`).toBe(SIGNATURES[role].colour)
  const frames = async () => (await linkTo(viewer, subject)).frames
  await expect.poll(frames, `the ${role}'s picture moves`).toBeGreaterThan((await frames()) + 3)
}

/** Each hears each other one, and sees those who have a camera. */
export async function expectExchange(...parties: Party[]) {
  await Promise.all(
    parties.map(async (party) => {
      for (const other of parties.filter((one) => one !== party)) {
        await expectToHear(party, other)
        if (other.hasCamera) await expectToSee(party, other)
        else expect((await linkTo(party, other)).frames).toBe(0)
      }
    }),
  )
}

/** Waits until `party` has that many connections up over which nothing has come, then checks that it stays so. */
export async function expectIdleLinks(party: Party, count: number) {
  const idle = async () =>
    (await links(party)).filter((link) => link.state === 'connected' && link.packets === 0).length
  await expect.poll(idle).toBe(count)
  await party.page.waitForTimeout(1500)
  expect(await idle()).toBe(count)
}

/** No connection is left to send or receive on, and the camera and microphone are closed. */
export async function expectHungUp(party: Party, { timeout = 30_000 } = {}) {
  const held = async () => [...(await links(party)), ...(await openTracks(party))]
  await expect.poll(held, { timeout, intervals: [100] }).toEqual([])
}

/** Returns a function that tells whether the page has shown these words at any moment since. */
export async function watchFor({ page }: Party, words: RegExp) {
  const seen = await page.evaluateHandle((pattern) => {
    const found = new Set<string>()
    const look = () => found.add(document.body.textContent.match(pattern)?.[0])
    new MutationObserver(look).observe(document.body, { subtree: true, childList: true, characterData: true })
    return found
  }, words)
  return () => seen.evaluate((found) => [...found].filter(Boolean))
}
