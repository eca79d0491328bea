import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { button, signIn, text } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

test.use({ equipment: {} })

const WITH_WORKER = { serviceWorkers: 'allow' } as const

/**
 * Chromium would subscribe at Google, so its PushManager answers with a subscription of the stand-in's. Headless,
 * it shows no prompt, so the permission is played too. The worker and its notifications are real.
 */
async function playBrowser(page: Page, clinic, permission: NotificationPermission) {
  const { web } = clinic.pushes
  const browser = { permission, prompts: 0, subscription: null }
  await page.exposeFunction('pushService', async (call: string, serverKey: string) => {
    if (call === 'ask') browser.prompts++
    if (call === 'subscribe') browser.subscription ??= web.subscribe(serverKey)
    if (call === 'unsubscribe') browser.subscription = null
    return browser.subscription
  })
  await page.addInitScript((initial) => {
    const call = Reflect.get(window, 'pushService')
    const wrap = (held) =>
      held && {
        endpoint: held.endpoint,
        toJSON: () => ({ keys: held }),
        unsubscribe: () => call('unsubscribe'),
      }
    Object.defineProperty(Notification, 'permission', { get: () => localStorage.permission ?? initial })
    Notification.requestPermission = async () => {
      await call('ask')
      localStorage.permission = 'granted'
      return 'granted'
    }
    PushManager.prototype.subscribe = async (options) =>
      wrap(await call('subscribe', options.applicationServerKey))
    PushManager.prototype.getSubscription = async () => wrap(await call('get'))
  }, permission)
  return browser
}

const shown = (page: Page) =>
  page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications()
    return notifications.map(({ title, body, tag }) => ({ title, body, tag }))
  })

test('a browser subscribes on a tap, shows and opens a push, keeps choices, and lets go at sign-out', async ({
  clinic,
  visit,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  const page = await visit(ana, '/healthz', { ...WITH_WORKER, permissions: ['notifications'] })
  const browser = await playBrowser(page, clinic, 'default')
  const cdp = await page.context().newCDPSession(page)
  const registered = new Promise<string>((resolve) =>
    cdp.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [one] }) => one && resolve(one.registrationId),
    ),
  )
  await cdp.send('ServiceWorker.enable')
  const devices = () => clinic.db.selectFrom('pushDevices').select('address').execute()

  /** A new request goes to the stand-in, and what that decrypts goes to the worker. */
  async function push(lastName: string) {
    const { actId } = await clinic.expertise({
      from: gp,
      to: ana,
      patientId: (await clinic.patient(gp, { lastName })).id,
    })
    await clinic.advance(0)
    const [{ text: data }] = clinic.pushes.web.messages.splice(0)
    const origin = clinic.server.services.origin()
    await cdp.send('ServiceWorker.deliverPushMessage', { origin, registrationId: await registered, data })
    const notification = {
      title: 'Telemed',
      body: 'Urgent: a colleague asks for your opinion',
      tag: `/acts/${actId}`,
    }
    await expect.poll(() => shown(page)).toEqual([notification])
    return actId
  }

  await page.goto('/')
  await expect(text(page, 'Know when you are needed')).toBeVisible({ timeout: 60_000 })
  expect(browser).toMatchObject({ prompts: 0, subscription: null })
  await button(page, 'Turn on notifications').click()
  await expect.poll(devices).toHaveLength(1)
  await expect(text(page, 'Know when you are needed')).toBeHidden()

  // No test can click the system's own notification, so the worker is handed the event.
  const actId = await push('Caron')
  await page.evaluate(() => Reflect.set(window, 'isSamePage', true))
  await page
    .context()
    .serviceWorkers()[0]
    .evaluate(async () => {
      const [notification] = await self.registration.getNotifications()
      const event = new NotificationEvent('notificationclick', { notification })
      event.waitUntil = (work) => work.catch(() => {})
      self.dispatchEvent(event)
    })
  await expect(page.getByRole('heading', { name: 'CARON Louis' })).toBeVisible()
  expect(page.url()).toContain(`/acts/${actId}`)
  expect(await page.evaluate(() => Reflect.get(window, 'isSamePage'))).toBe(true)
  expect(await shown(page)).toEqual([])

  await page.goto('/profile')
  await expect(text(page, 'Notifications are on for this device.')).toBeVisible()
  await page.getByRole('button', { name: /^What you are told about/ }).click()
  for (const name of ['Messages', 'Declines and cancellations', 'Messages', /^E-mail for an urgent/])
    await page.getByRole('switch', { name }).click()
  await expect.poll(() => must(ana.pushes.topics({}))).toEqual({ muted: ['declines', 'urgent_mail'] })
  await page.reload()
  await expect(text(page, '8 of 10')).toBeVisible()

  await push('Dumas')
  await button(page, 'Sign out').click()
  await expect.poll(() => shown(page)).toEqual([])
  await expect.poll(() => browser.subscription).toBeNull()
  await expect.poll(devices).toEqual([])

  // The permission is still there, but this time the browser is a shared one.
  await signIn(page, gp.email)
  await button(page, 'Profile').click()
  await expect(page.getByText(/^A shared computer gets no notifications/)).toBeVisible()
  expect(browser).toMatchObject({ prompts: 1, subscription: null })
})

test('Home says so when notifications are denied, beside its empty state', async ({ clinic, visit }) => {
  const page = await visit(await clinic.professional('ana'), '/healthz', { ...WITH_WORKER, ...PHONE })
  const browser = await playBrowser(page, clinic, 'denied')

  await page.goto('/')

  const banner = page.getByRole('status').filter({ hasText: 'Notifications are off' })
  await expect(banner).toContainText('Check Home regularly', { timeout: 60_000 })
  await expect(banner).toContainText('open the icon to the left of the address')
  await expect(text(page, 'Nothing waiting. Start an act with +')).toBeVisible()
  expect(browser).toMatchObject({ prompts: 0, subscription: null })
})
