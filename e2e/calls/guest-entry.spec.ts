import { must } from '@telemed/client/result'
import { HOUR, MINUTE, SECOND } from '@telemed/domain/time'
import { enterWaitingRoom, introduce, joinLink, passCheck, waitingRoom } from '../support/guest'
import { expect, openTracks, stored, test } from '../support/guest-test'
import { button, cutOff, field, text, title } from '../support/steps'

const clockIn = (timeZone: string, instant: string) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' })

/** Around a clock change, the zone has its long name. */
const inParis = (before: string, instant: string) =>
  new RegExp(`${before} ${clockIn('Europe/Paris', instant)} \\((Paris time|Central European)`)

test('a mail scanner that fetches and renders the link leaves it working', async ({
  book,
  clinic,
  phone,
}) => {
  const { actId, code } = await book(5, { patientEmail: 'odette@example.test' })
  const [link] = (await clinic.mailTo('odette@example.test'))[0].text.match(/http\S+\/join#\w+/)
  const before = await clinic.auditActions(actId)

  expect((await fetch(link)).status).toBe(200)
  const scanner = await phone()
  await Promise.all([scanner.waitForResponse('**/api/guest/appointment'), scanner.goto(link)])
  await expect(field(scanner, 'Your code')).toHaveValue(`${code.slice(0, 4)} ${code.slice(4)}`)
  expect(await openTracks(scanner)).toEqual([])
  expect(await clinic.auditActions(actId)).toEqual(before)

  await enterWaitingRoom(await phone(code))
})

test('in Réunion, the waiting room of a Paris appointment names both zones', async ({ book, phone }) => {
  const { act, code } = await book(5)
  const page = await phone(code, { timezoneId: 'Indian/Reunion' })
  await enterWaitingRoom(page)

  await expect(text(page, inParis('will join at', act.dueAt))).toBeVisible()
  await expect(
    text(page, `Where you are: ${clockIn('Indian/Reunion', act.dueAt)} (Réunion Time)`),
  ).toBeVisible()
})

for (const hours of [2, -2]) {
  test(`a clock that is off by ${hours} hours neither keeps a guest out nor lets one in`, async ({
    book,
    phone,
  }) => {
    const [soon, later] = [await book(5), await book(90)]
    const page = await phone()
    await page.clock.install({ time: Date.now() + hours * HOUR })
    await page.reload()

    await page.goto(joinLink(later.code))
    await expect(title(page, 'Your appointment is booked')).toBeVisible()
    await page.goto(joinLink(soon.code))
    await enterWaitingRoom(page)
    await expect(text(page, inParis('will join at', soon.act.dueAt))).toBeVisible()
  })
}

test('before its window a code shows the date, offers the check, and then moves on by itself', async ({
  book,
  clinic,
  phone,
}) => {
  const { act, actId, code } = await book(3 * 24 * 60)
  const page = await phone(code)
  await expect(text(page, inParis('\\d{4} at', act.dueAt))).toBeVisible()

  await button(page, 'Test my camera and sound').click()
  await button(page, 'Turn on camera and microphone').click()
  await expect(text(page, 'Your microphone works')).toBeVisible()
  await button(page, 'Finish the test').click()
  await page.reload()
  await expect(title(page, 'Your appointment is booked')).toBeVisible()
  expect(await clinic.auditActions(actId)).not.toContain('guest_arrived')

  await clinic.advance(Date.parse(act.dueAt) - Date.parse(clinic.clock.now()) - 30 * MINUTE - SECOND)
  await expect(title(page, 'Join your video appointment')).toBeVisible({ timeout: 30_000 })
  await enterWaitingRoom(page)
})

test('the holder of a code cancels, after a question', async ({ book, gp, phone }) => {
  const { actId, code } = await book(120)
  const page = await phone(code)
  const status = async () => (await must(gp.acts.get({ actId }))).status

  await button(page, 'Cancel my appointment').click()
  await button(page, 'No, keep it').click()
  await button(page, 'Cancel my appointment').click()
  const mend = await cutOff(page)
  await button(page, 'Yes, cancel it').click()
  await expect(page.getByRole('alert')).toContainText('We cannot connect')
  expect(await status()).toBe('scheduled')

  mend()
  await button(page, 'Yes, cancel it').click()
  await expect(title(page, 'Your appointment is cancelled')).toBeVisible()
  expect(await status()).toBe('cancelled')
  expect(await stored(page)).toEqual({})
  await page.reload()
  await expect(title(page, 'This appointment was cancelled')).toBeVisible()
})

test('the first page says what is missing, unknown or unreachable, and keeps what was typed', async ({
  book,
  phone,
}) => {
  const { code } = await book()
  const page = await phone()
  await button(page, 'Continue').click()
  await expect(page.getByRole('alert')).toHaveText([
    /^Type the 8 letters/,
    'Type your first name.',
    /^Tick the box/,
  ])

  await introduce(page, 'Odette', 'AAAA AAAA')
  await expect(page.getByRole('alert')).toHaveText([/^We do not know this code/])
  const mend = await cutOff(page)
  await field(page, 'Your code').fill(`https://clinic.example/join#${code}`)
  await button(page, 'Continue').click()
  await expect(page.getByRole('alert')).toHaveText([/^We cannot connect/])

  mend()
  await button(page, 'Continue').click()
  await expect(title(page, 'Allow the camera and microphone')).toBeVisible()
})

test('a reload at each step returns there, and the devices open only after their explanation', async ({
  book,
  phone,
}) => {
  const { code } = await book()
  const page = await phone()
  await field(page, 'Your code').fill(code)
  await field(page, 'Your first name').fill('Odette')
  await page.getByRole('checkbox').click()
  await page.reload()
  await button(page, 'Continue').click()

  await expect(title(page, 'Allow the camera and microphone')).toBeVisible()
  await page.reload()
  await expect(text(page, /choose “Allow”/)).toBeVisible()
  expect(await openTracks(page)).toEqual([])
  await button(page, 'Turn on camera and microphone').click()

  await page.reload()
  await expect(text(page, 'Your microphone works')).toBeVisible()
  await expect(page.getByRole('img', { name: 'Your picture' }).locator('video')).not.toHaveJSProperty(
    'videoWidth',
    0,
  )
  await button(page, 'Play a test sound').click()
  await expect(text(page, /^Heard nothing\?/)).toBeVisible()
  await button(page, 'Go to the waiting room').click()

  await expect(waitingRoom(page)).toBeVisible()
  await page.reload()
  await expect(waitingRoom(page)).toHaveText(/Odette$/)
  await expect.poll(() => openTracks(page)).toEqual(['audio', 'video'])

  const secondTab = await page.context().newPage()
  await secondTab.goto(joinLink(code))
  await expect(waitingRoom(secondTab)).toBeVisible()
  await expect(title(page, 'Your appointment is open in another window')).toBeVisible()
  expect(await openTracks(page)).toEqual([])
})

const DEVICES = {
  'an iPhone': ['Mozilla/5.0 (iPhone; CPU iPhone OS 15_8 like Mac OS X) Safari/604.1', /“Website Settings”/],
  'an Android phone': ['Mozilla/5.0 (Linux; Android 9) Chrome/120.0 Mobile Safari/537.36', /“Permissions”/],
  'a computer': ['Mozilla/5.0 (Windows NT 10.0) Chrome/120.0 Safari/537.36', /^Click the icon/],
} as const

for (const [device, [userAgent, step]] of Object.entries(DEVICES)) {
  test(`a denied camera on ${device} gives its steps, and sound only`, async ({ book, phone }) => {
    const page = await phone((await book()).code, { userAgent, permissions: ['microphone'] })
    await page.addInitScript(() => Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 }))
    await page.reload()
    await introduce(page)
    await button(page, 'Turn on camera and microphone').click()

    await expect(page.getByRole('alert')).toHaveText('The camera is blocked')
    await expect(text(page, step)).toBeVisible()
    await button(page, 'Continue with sound only').click()
    await expect(waitingRoom(page)).toBeVisible()
    await expect(text(page, /^Sound only/)).toBeVisible()
    expect(await openTracks(page)).toEqual(['audio'])
  })
}

test('one prompt asks for the camera and the microphone, also after a reload', async ({ book, phone }) => {
  const page = await phone((await book()).code)
  await page.addInitScript(() => {
    const ask = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices)
    window.prompts = []
    navigator.mediaDevices.getUserMedia = (wanted) => {
      window.prompts.push(Object.keys(wanted).filter((kind) => wanted[kind]))
      return ask(wanted)
    }
  })
  await page.reload()
  await enterWaitingRoom(page)
  expect(await page.evaluate(() => window.prompts)).toEqual([['audio', 'video']])

  await page.reload()
  await expect.poll(() => openTracks(page)).toEqual(['audio', 'video'])
  expect(await page.evaluate(() => window.prompts)).toEqual([['audio', 'video']])
})

test('a camera that is then allowed works on Try again', async ({ book, phone }) => {
  const page = await phone((await book()).code, { permissions: [] })
  await introduce(page)
  await button(page, 'Turn on camera and microphone').click()
  await expect(page.getByRole('alert')).toHaveText('The camera and the microphone are blocked')

  await page.context().grantPermissions(['camera', 'microphone'])
  await button(page, 'Try again').click()
  await expect(button(page, 'Go to the waiting room')).toBeVisible()
  expect(await openTracks(page)).toEqual(['audio', 'video'])
})

test('a second device is refused until the first leaves the waiting room', async ({ book, phone }) => {
  const { code } = await book()
  const [first, second] = [await phone(code), await phone(code)]
  await enterWaitingRoom(first, { soundOnly: true })
  await introduce(second, 'Marcel')
  await passCheck(second)
  await expect(title(second, 'This code is in use on another device')).toBeVisible()
  expect(await openTracks(second)).toEqual([])

  await button(first, 'Leave the waiting room').click()
  await Promise.all([first.waitForResponse('**/api/guest/leave'), button(first, 'Yes, leave').click()])
  await expect(title(first, 'You have left the waiting room')).toBeVisible()
  expect(await openTracks(first)).toEqual([])

  await button(second, 'Try again').click()
  await button(second, 'Go to the waiting room').click()
  await expect(waitingRoom(second)).toHaveText(/Marcel$/)
})

test('a reissued code sends its holder to the new one, which works on the same device', async ({
  book,
  gp,
  phone,
}) => {
  const { actId, code } = await book()
  const page = await phone(code)
  await enterWaitingRoom(page)

  const { inviteCode } = await must(gp.acts.reissueInvitation({ actId, inviteCode: code }))
  await expect(title(page, 'This code was replaced')).toBeVisible()
  expect(await stored(page)).toEqual({})

  await button(page, 'Enter another code').click()
  await introduce(page, 'Odette', inviteCode)
  await passCheck(page)
  await expect(waitingRoom(page)).toBeVisible()
  await page.reload()
  await expect(waitingRoom(page)).toBeVisible()
})

test('when nobody comes, the guest is told, and nothing stays open or stored', async ({
  book,
  clinic,
  phone,
}) => {
  const page = await phone((await book(5)).code)
  await enterWaitingRoom(page)

  await clinic.advance(65 * MINUTE)

  await expect(title(page, 'We are sorry: nobody came')).toBeVisible()
  expect(await openTracks(page)).toEqual([])
  expect(await stored(page)).toEqual({})
})

test('a cancellation by the doctor reaches the waiting room', async ({ book, gp, phone }) => {
  const { actId, code } = await book()
  const page = await phone(code)
  await enterWaitingRoom(page, { soundOnly: true })

  await must(gp.acts.cancel({ actId }))

  await expect(title(page, 'This appointment was cancelled')).toBeVisible()
})

test('the sign-in page leads to the guest’s, which is light, follows the language and has a switch', async ({
  visit,
}) => {
  const page = await visit(null, '/', { locale: 'fr-FR', colorScheme: 'dark' })
  await button(page, 'Je suis patient et j’ai un code').click()

  await expect(title(page, 'Rejoignez votre rendez-vous vidéo')).toHaveCSS('color', 'rgb(20, 38, 43)')
  await expect(page).toHaveURL(/\/join$/)
  await button(page, 'English').click()
  await page.reload()
  await expect(title(page, 'Join your video appointment')).toBeVisible()
})

test('the app’s service worker leaves the guest’s page to the server', async ({ gp, visit }) => {
  const page = await visit(gp, '/', { serviceWorkers: 'allow' })
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null)

  expect((await page.goto('/patients')).fromServiceWorker()).toBe(true)
  expect((await page.goto('/join')).fromServiceWorker()).toBe(false)
  await expect(title(page, 'Join your video appointment')).toBeVisible()
})
