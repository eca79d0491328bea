import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { openClinic } from '../../apps/server/testing/clinic'
import { consultation } from '../../apps/server/testing/features/consultations'
import { png } from '../../apps/server/testing/files'
import { leaksIn, PLANTED, POSING_MESSAGE } from '../../apps/server/testing/leaks/planted'
import { bugsnagStandIn } from '../../apps/server/testing/stand-ins/bugsnag'
import { test as base, call, expect, openTracks } from '../support/call-screen-test'
import { joinLink } from '../support/guest'
import { button, field, openTab, text, title } from '../support/steps'

const test = base.extend<{ bugsnag: Awaited<ReturnType<typeof bugsnagStandIn>> }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  bugsnag: async ({}, use) => {
    const bugsnag = await bugsnagStandIn()
    await use(bugsnag)
    await bugsnag.close()
    expect(leaksIn(bugsnag.transcript())).toEqual([])
    for (const { headers } of bugsnag.requests)
      expect([headers.referer, headers.cookie]).toEqual([undefined, undefined])
  },
  clinic: async ({ bugsnag }, use) => {
    const clinic = await openClinic(process.env.TELEMED_TEST_POSTGRES ? 'postgres' : 'embedded', bugsnag.env)
    await use(clinic)
    await clinic.close()
  },
})

/** Changes fields of an endpoint's answers, until the function that it returns is called. */
async function spoil(page: Page, path: string, fields: object) {
  let isOn = true
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      if (!isOn) return route.continue()
      await route.fulfill({ json: { ...(await (await route.fetch()).json()), ...fields } })
    },
  )
  return () => {
    isOn = false
  }
}

/** What the page itself printed of its errors, which shows that they did quote the planted data. */
function printedBy(page: Page) {
  const lines: string[] = []
  page.on('console', (message) => lines.push(message.text()))
  return () => leaksIn(lines.join())
}

test('a screen crashes on planted data: the call, the tabs and the draft go on, and Bugsnag learns only where', async ({
  clinic,
  bugsnag,
  gp,
  joinAs,
}) => {
  const paul = await clinic.professional('paul')
  const { firstName, lastName, insuranceNumber: healthInsuranceNumber, question } = PLANTED
  const { id: patientId } = await clinic.patient(paul, { firstName, lastName, healthInsuranceNumber })
  const { id: documentId } = await clinic.document(paul, patientId, await png(), PLANTED.fileName)
  const { actId } = await clinic.expertise({ from: paul, to: gp, patientId, question })
  const page = await joinAs(gp)
  const printed = printedBy(page)
  await button(call(page), /^Minimise/).click()
  await button(page, /ZORGLUB/).click()
  await button(page, 'Answer').click()
  await field(page, 'Your opinion').fill(PLANTED.message)

  // React refuses to draw an object, and its error quotes the keys.
  const malformed = { question: { [POSING_MESSAGE]: 1 } }
  const mend = await spoil(page, `/api/acts/${actId}`, malformed)
  await must(paul.acts.attach({ actId, documentIds: [documentId] }))
  await expect(title(page, 'Something went wrong')).toBeVisible()
  await expect.poll(() => bugsnag.events).toHaveLength(1)
  expect(printed()).toEqual(Object.keys(PLANTED))

  mend()
  await button(page, 'Try again').click()
  await expect(field(page, 'Your opinion')).toHaveValue(PLANTED.message)
  expect(await openTracks(page)).toEqual(['audio', 'video'])

  const [{ exceptions, breadcrumbs, ...event }] = bugsnag.events
  expect(event).toMatchObject({ notifier: 'Bugsnag JavaScript', context: 'screen Act', app: { type: 'web' } })
  expect(Object.keys(event.device).sort()).toEqual(['time', 'userAgent'])
  expect(exceptions[0].stacktrace[0].file).toMatch(/^assets\/app\/[\w-]+\.js$/)
  expect(breadcrumbs.map(({ name }) => name)).toEqual(expect.arrayContaining(['socket open', 'call joining']))
  for (const id of [actId, patientId, gp.id]) expect(bugsnag.transcript()).not.toContain(id)

  await openTab(page, 'Patients')
  const own = await clinic.patient(gp, { lastName: 'Petit' })
  await spoil(page, `/api/patients/${own.id}`, { lastName: null })
  await button(page, /^PETIT/).click()
  await page.setViewportSize({ width: 390, height: 844 })
  await expect(title(page, 'Something went wrong')).toBeVisible()
  await button(page, 'Go to Home').click()
  await expect(title(page, 'Today')).toBeVisible()
  await expect(page).toHaveURL('/')
  await expect(call(page)).toBeVisible()
})

test("the guest's page crashes in French, and goes on while Bugsnag refuses", async ({
  clinic,
  bugsnag,
  gp,
  visit,
}) => {
  const { code } = await consultation(clinic, { from: gp, inMinutes: 300 })
  const page = await visit(null, 'about:blank', { locale: 'fr-FR', viewport: { width: 390, height: 844 } })
  const printed = printedBy(page)
  const lookUp = clinic.stranger.guest.lookUp.endpoint.path
  const malformed = { timeZone: POSING_MESSAGE }
  const mend = await spoil(page, lookUp, malformed)
  bugsnag.refuse(429)

  await page.goto(joinLink(code))
  await expect(title(page, 'Un problème est survenu')).toBeVisible()
  await button(page, 'Réessayer').click()
  await expect
    .poll(() => bugsnag.events)
    .toMatchObject([{ app: { type: 'guest' }, exceptions: [{ errorClass: 'RangeError' }] }])
  expect(printed()).toEqual(Object.keys(PLANTED))
  expect(bugsnag.transcript()).not.toContain(code)

  // The device has kept the bad answer, so a reload alone would not help.
  mend()
  await button(page, 'Réessayer').click()
  await expect(text(page, /Dr Gp Test/).first()).toBeVisible()

  await spoil(page, lookUp, malformed)
  await page.reload()
  await button(page, 'Revenir au début').click()
  await expect(field(page, 'Votre code')).toHaveValue('')
  await expect(page).toHaveURL(/\/join/)
})

test('uncaught errors wait for the connection and the SDK, ten at most; without a key nothing is fetched', async ({
  browser,
  clinic,
  bugsnag,
}) => {
  const context = await browser.newContext({ baseURL: clinic.server.services.origin(), locale: 'en-GB' })
  const page = await context.newPage()
  const fetched: string[] = []
  context.on('request', (request) => fetched.push(request.url()))
  const throwMany = () =>
    page.evaluate((words) => {
      void Promise.reject({ words })
      for (let count = 0; count < 30; count++) setTimeout(() => JSON.parse(words), 50)
      return new Promise((resolve) => setTimeout(resolve, 60))
    }, POSING_MESSAGE)

  await page.goto('/')
  await button(page, 'Sign in').waitFor()
  await context.setOffline(true)
  await throwMany()
  expect(fetched.join()).not.toContain('/monitor.js')
  await context.setOffline(false)
  await expect.poll(() => bugsnag.events).toHaveLength(10)
  expect(new Set(bugsnag.events.map(({ exceptions }) => exceptions[0].errorClass))).toEqual(
    new Set(['NonError', 'SyntaxError']),
  )
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('bugsnag')

  // This answer breaks the demo's banner, which is outside any screen.
  clinic.server.services.config.monitoring = null
  fetched.length = 0
  await page.route('/api/instance', (route) => route.fulfill({ body: 'null' }), { times: 1 })
  await page.goto('/reset#token=abc')
  await button(page, 'Go to Home').click()
  await button(page, 'Sign in').waitFor()
  expect(fetched.join()).not.toContain('/monitor.js')
  expect(await (await page.request.get('/service-worker.js')).text()).not.toContain('monitor.js')
  expect(bugsnag.events).toHaveLength(10)
  await context.close()
})
