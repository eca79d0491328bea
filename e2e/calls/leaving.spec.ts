import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { consultation } from '../../apps/server/testing/features/consultations'
import { call, expect, openTracks, probe, test } from '../support/call-screen-test'
import { button, cutOff, field, openTab, text, title } from '../support/steps'

const expectFilming = (page: Page) => expect.poll(() => openTracks(page)).toEqual(['audio', 'video'])
/** The second is the product's rule. */
const expectAllEnded = (page: Page) => expect.poll(() => openTracks(page), { timeout: 1000 }).toEqual([])

test('Camera off ends its track, Leave ends the rest, and the requester lands on the act', async ({
  gp,
  booked,
  joinAs,
}) => {
  const page = await joinAs(gp)
  await expectFilming(page)
  await button(call(page), 'Camera').click()
  await expect.poll(() => openTracks(page), { timeout: 1000 }).toEqual(['audio'])
  await button(call(page), 'Camera').click()
  await expectFilming(page)

  await button(page, 'Minimise').click()
  await openTab(page, 'Patients')
  await button(page, 'Open the call').click()
  await button(call(page), 'Leave').click()
  await expectAllEnded(page)
  await expect(call(page)).toBeHidden()
  await expect(page).toHaveURL(new RegExp(`/acts/${booked.actId}$`))
  await expect(field(page, 'Report')).toBeVisible()
})

test('Back leaves a call that fills the screen, and keeps a minimised one in sight', async ({
  gp,
  joinAs,
}) => {
  const page = await joinAs(gp)
  await button(page, 'Minimise').click()
  await openTab(page, 'Patients')
  await openTab(page, 'Messages')
  await page.goBack()
  await expect(text(call(page), /^In call/)).toBeVisible()
  await expectFilming(page)

  await button(page, 'Open the call').click()
  await page.goBack()
  await expectAllEnded(page)
  await expect(call(page)).toBeHidden()
})

test('signing out ends every track', async ({ gp, joinAs }) => {
  const page = await joinAs(gp)
  await expectFilming(page)
  await button(page, 'Minimise').click()
  await button(page, /Profile/)
    .first()
    .click()
  await button(page, 'Sign out').click()
  await expect(button(page, 'Sign in')).toBeVisible()
  await expectAllEnded(page)
})

test('a session that the server ends takes the call with it', async ({ gp, joinAs }) => {
  const page = await joinAs(gp)
  await expectFilming(page)
  await must(gp.sessions.end())
  await expect(button(page, 'Sign in')).toBeVisible()
  await expectAllEnded(page)
  await expect(call(page)).toBeHidden()
})

test('leaving during the permission prompt ends what the prompt then gives', async ({ gp, joinAs }) => {
  const page = await joinAs(gp, {
    script() {
      const open = navigator.mediaDevices.getUserMedia
      navigator.mediaDevices.getUserMedia = (constraints) =>
        new Promise((resolve) => {
          window.allow = async () => {
            const stream = await open(constraints)
            resolve(stream)
            return stream.getTracks().length
          }
        })
    },
  })
  await button(call(page), 'Leave').click()
  expect(await page.evaluate(() => window.allow())).toBe(2)
  await expectAllEnded(page)
})

test('leaving while the ticket is on its way joins nothing', async ({ gp, booked, openAct }) => {
  const page = await openAct(gp)
  const held = []
  const sockets = []
  await page.route('**/call/tickets', (route) => void held.push(route))
  page.on('websocket', (socket) => sockets.push(socket.url()))
  await button(page, 'Join call').last().click()
  await expectFilming(page)
  await button(call(page), 'Leave').click()
  await expectAllEnded(page)

  await Promise.all([page.waitForResponse('**/call/tickets'), held[0].continue()])
  await openTab(page, 'Patients')
  await expect(title(page, 'Patients')).toBeVisible()
  expect(sockets.filter((url) => url.includes('/calls/'))).toEqual([])
  expect((await must(gp.acts.get({ actId: booked.actId }))).status).toBe('scheduled')
})

test('"Cannot start call" names the cause, frees the devices, and can be tried again', async ({
  gp,
  openAct,
}) => {
  const page = await openAct(gp)
  const restore = await cutOff(page, '/call/tickets')
  await button(page, 'Join call').last().click()
  await expect(call(page).getByRole('alert')).toHaveText(/^Cannot start call.*The server cannot be reached/)
  await expectAllEnded(page)

  restore()
  await button(call(page), 'Try again').click()
  await expect(text(page, 'Nobody else is here yet')).toBeVisible()
  await expectFilming(page)
})

test('a refusal by the server shows "Cannot start call"', async ({ gp, booked, openAct }) => {
  const page = await openAct(gp)
  await page.route('**/call/tickets', async (route) => {
    await must(gp.acts.cancel({ actId: booked.actId, reason: 'Seen in person' }))
    await route.continue()
  })
  await button(page, 'Join call').last().click()
  await expect(call(page).getByRole('alert')).toHaveText(/^Cannot start call.*(closed|cancelled)\.$/)
  await expect(button(call(page), 'Try again')).toBeHidden()
  await expectAllEnded(page)
})

test('a minimised call goes on, blocks a second one, and ends when the report is signed', async ({
  clinic,
  gp,
  nurse,
  booked,
  joinAs,
}) => {
  await consultation(clinic, { from: gp, patientId: (await clinic.patient(gp, { lastName: 'Petit' })).id })
  const page = await joinAs(gp)
  const bedside = await joinAs(nurse)
  await expect.poll(() => probe(page, 'colour', 'nurse')).toBe('blue')

  await button(page, 'Minimise').click()
  await expect(button(page, 'Return to call').last()).toBeVisible()
  await button(page, /PETIT/).first().click()
  await expect(button(page, 'Join call').last()).toBeDisabled()
  await expect(text(page, 'Leave your other call first.').last()).toBeVisible()
  await expect.poll(() => probe(page, 'hertz', 'nurse')).toBe(800)
  await button(page, 'Open the call').click()
  await expect.poll(() => probe(page, 'colour', 'nurse')).toBe('blue')

  await button(page, 'Minimise').click()
  await must(gp.acts.complete({ actId: booked.actId, report: 'Seen, and doing well.' }))
  await expect(call(page)).toBeHidden()
  await expectAllEnded(page)
  await expect(call(bedside).getByRole('alert')).toHaveText('The call has endedThe act is closed.')
  await expectAllEnded(bedside)
})

test('a drop is recorded on the act, also when its report gets through only after a reload', async ({
  gp,
  nurse,
  booked,
  joinAs,
}) => {
  const page = await joinAs(gp)
  const bedside = await joinAs(nurse)
  await expect.poll(() => probe(page, 'colour', 'nurse')).toBe('blue')
  const restore = await cutOff(page, '/call/incidents')
  const refused = page.waitForEvent('requestfailed', {
    predicate: (request) => request.url().endsWith('/incidents'),
    timeout: 60_000,
  })

  await bedside.evaluate(() => window.connections.map((connection) => connection.close()))
  await expect(text(page, 'Reconnecting…')).toBeVisible()
  await page.waitForTimeout(2500)
  await bedside.close()
  await refused
  await page.reload()
  restore()
  const reporters = async () =>
    (await must(gp.acts.get({ actId: booked.actId }))).incidents.map(({ reporter }) => reporter.id)
  await expect.poll(reporters).toContain(gp.id)
})
