import { must } from '@telemed/client/result'
import { jpeg } from '../../apps/server/testing/files'
import {
  BLANK,
  bubble,
  bubbles,
  channel,
  composer,
  log,
  messagesTab,
  pair,
  say,
  setHidden,
  stored,
  throughLink,
  unreadOf,
  write,
} from '../support/chat'
import { button, dialog, field, openTab, text, title } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

test('a first message goes from sent to delivered to read, and counts as unread until it is opened', async ({
  clinic,
  visit,
}) => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const page = await visit(paul, '/messages')
  await button(page, 'Write to a colleague').click()
  await dialog(page).getByRole('searchbox').fill('ana')
  await button(dialog(page), /^Dr Ana Test/).click()
  const body = '<b>K+</b> 5.9 & <img src=x onerror=alert(1)>'
  await write(page, body)
  await expect(bubble(page, body)).toHaveText(/Sent$/)

  const phone = await visit(ana, '/', PHONE)
  await expect(bubble(page, body)).toHaveText(/SentDelivered$/)
  await expect(messagesTab(phone)).toHaveAccessibleName('Messages, 1 unread')
  await expect(text(phone, 'Nothing waiting')).toBeHidden()
  await button(phone, /^Dr Paul Test.*1 unread/).click()
  await expect(bubble(phone, body)).toContainText('Unread messages')
  await expect(bubble(page, body)).toHaveText(/SentRead$/)
  await expect(messagesTab(phone)).toHaveAccessibleName('Messages')

  // A touch keyboard's Enter breaks the line.
  await composer(phone).fill('Seen')
  await composer(phone).press('Enter')
  await expect(composer(phone)).toHaveValue('Seen\n')
  await button(phone, 'Send').click()
  await expect(bubble(page, 'Seen')).toBeVisible()
  await expect(bubble(phone, body)).toContainText('Unread messages')
  await button(phone, 'Back').click()
  await expect(text(phone, 'Nothing waiting')).toBeVisible()
})

test('nothing is read in a hidden tab or behind another screen', async ({ clinic, visit }) => {
  const { paul, ana, id, path } = await pair(clinic)
  await say(ana, id, 'Hello')
  const page = await visit(paul, path)
  await expect.poll(() => unreadOf(paul)).toBe(0)

  for (const [body, leave, comeBack] of [
    ['While hidden', () => setHidden(page, true), () => setHidden(page, false)],
    ['While elsewhere', () => openTab(page, 'Patients'), () => messagesTab(page).click()],
    ['While covered', () => button(page, 'Profile').click(), () => button(page, 'Back').click()],
  ] as const) {
    await leave()
    await say(ana, id, body)
    await expect(messagesTab(page)).toHaveAccessibleName('Messages, 1 unread')
    await page.waitForTimeout(500)
    expect(await unreadOf(paul)).toBe(1)
    await comeBack()
    await expect(bubble(page, body)).toContainText('Unread messages')
    await expect(messagesTab(page)).toHaveAccessibleName('Messages')
  }
})

test('two tabs agree on what is sent and read, and leaving a network clears the badge in both', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, networkId, id, path } = await channel(clinic)
  await say(paul, id, 'Staff meeting at noon')
  const first = await visit(ana, '/messages')
  const second = await first.context().newPage()
  await second.goto('/')
  await expect(messagesTab(second)).toHaveAccessibleName('Messages, 1 unread')
  await first.goto(path)
  await expect(bubbles(first)).toHaveText([/Dr Paul TestStaff meeting/])
  await expect(messagesTab(second)).toHaveAccessibleName('Messages')
  await write(first, 'I will be there')
  await openTab(second, 'Messages')
  await expect(button(second, /^Heart failure.*You: I will be there/)).toBeVisible()

  await button(first, 'Open the network').click()
  await expect(first).toHaveURL(new RegExp(`/networks/${networkId}$`))
  await openTab(first, 'Home')
  await say(paul, id, 'Moved to one')
  for (const tab of [first, second]) await expect(messagesTab(tab)).toHaveAccessibleName('Messages, 1 unread')
  await must(ana.networks.removeMember({ networkId, professionalId: ana.id }))
  for (const tab of [first, second]) {
    await expect(messagesTab(tab)).toHaveAccessibleName('Messages')
    await expect(text(tab, 'Heart failure')).toHaveCount(0)
  }
})

for (const fate of ['removed', 'suspended']) {
  test(`someone ${fate} with the channel open loses it at once, and nothing later reaches them`, async ({
    clinic,
    visit,
  }) => {
    const { paul, ana, ben, networkId, id, path } = await channel(clinic)
    await say(paul, id, 'Earlier words')
    const witness = await visit(ben, path)
    const page = await visit(ana, BLANK)
    const link = await throughLink(page, path)
    await expect(bubble(page, 'Earlier words')).toBeVisible()

    if (fate === 'removed') await must(paul.networks.removeMember({ networkId, professionalId: ana.id }))
    else await must((await clinic.operator()).operator.suspend({ accountId: ana.id }))
    await expect(text(page, fate === 'removed' ? 'You have no access' : /suspended/).first()).toBeVisible()
    await expect(page.getByText('Earlier words')).toHaveCount(0)
    await expect(composer(page)).toHaveCount(0)

    const photo = await clinic.document(paul, null, await jpeg(), 'Later.jpg')
    await say(paul, id, 'Later words', photo.id)
    await expect(bubble(witness, 'Later words')).toBeVisible()
    expect(link.heard.join()).not.toContain('Later')
    expect((await page.request.get(`/api/documents/${photo.id}/thumbnail`)).ok()).toBe(false)
    await expect
      .poll(() => page.evaluate(() => JSON.stringify([sessionStorage, localStorage])))
      .not.toContain('Earlier words')
  })
}

test('Enter that confirms an input method’s word sends nothing, and Shift+Enter breaks the line', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(paul, path)
  await composer(page).click()
  const chromium = await page.context().newCDPSession(page)
  await chromium.send('Input.imeSetComposition', { text: 'けつあつ', selectionStart: 4, selectionEnd: 4 })
  await chromium.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 13,
  })
  await chromium.send('Input.insertText', { text: '血圧' })
  // Safari's way: the composition has already ended.
  await composer(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 })
  await expect(composer(page)).toHaveValue('血圧')

  const height = async () => (await composer(page).boundingBox()).height
  const oneLine = await height()
  await page.keyboard.press('Shift+Enter')
  await page.keyboard.type('180/110')
  expect(await height()).toBeGreaterThan(oneLine)
  await page.keyboard.press('Enter')
  await expect.poll(() => stored(ana, id)).toEqual(['血圧\n180/110'])
  expect(await height()).toBe(oneLine)
})

test('typed text outlives navigation, a reload, its own length and a full device', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  await say(ana, id, 'Hello')
  const page = await visit(paul, path, PHONE)
  const tooLong = 'word '.repeat(800).concat('x')
  await composer(page).fill(tooLong)
  await button(page, 'Send').click()
  await expect(text(page, 'Too long to send: 4001 characters, and a message holds 4000.')).toBeVisible()
  await expect(composer(page)).toHaveValue(tooLong)

  await composer(page).fill('Half a thought')
  await button(page, 'Back').click()
  await button(page, /Draft: Half a thought/).click()
  await page.reload()
  await expect(composer(page)).toHaveValue('Half a thought')

  const restore = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
    return () => Object.assign(Storage.prototype, { setItem }) && null
  })
  await button(page, 'Send').click()
  await expect(text(page, /no room to store the message/)).toBeVisible()
  await expect(composer(page)).toHaveValue('Half a thought')
  await restore.evaluate((run) => run())
  await button(page, 'Send').click()
  await expect(composer(page)).toHaveValue('')
  await expect.poll(() => stored(ana, id)).toEqual(['Hello', 'Half a thought'])
})

test('an act opens its conversation under the patient’s name, and the conversation leads back', async ({
  clinic,
  visit,
}) => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: paul, to: ana })
  const page = await visit(ana, `/acts/${actId}`)
  await button(page, 'Messages about this act').click()
  await write(page, 'Is he on aspirin?')
  await expect(text(page, /born 12 March 1952\s+With Dr Paul Test/)).toBeVisible()

  const other = await visit(paul, '/messages')
  await button(other, /^BERNARD Louis · Dr Ana Test.*Is he on aspirin/).click()
  await expect(log(other)).toContainText('Is he on aspirin?')
  await button(other, 'Open the act').click()
  await expect(other).toHaveURL(new RegExp(`/acts/${actId}$`))

  await must(paul.acts.cancel({ actId, reason: 'Admitted to hospital' }))
  await expect(text(page, 'You have no access to this conversation')).toBeVisible()
  await expect(title(page, 'BERNARD Louis')).toHaveCount(0)
})

test('a conversation that was never opened takes a message without a network', async ({ clinic, visit }) => {
  const { paul, ana, id } = await pair(clinic)
  await say(ana, id, 'Hello')
  const page = await visit(paul, BLANK)
  const prefetched = page.waitForResponse(/\/app\/later-/)
  await page.goto('/messages')
  await expect(field(page, 'Search messages')).toBeVisible()
  await expect(button(page, /^Dr Ana Test/)).toBeVisible()
  await (await prefetched).finished()

  await page.context().setOffline(true)
  await button(page, /^Dr Ana Test/).click()
  await expect(title(page, 'Dr Ana Test')).toBeVisible()
  await write(page, 'From the lift')
  await expect(bubbles(page)).toHaveText([/From the lift.*Queued/])
  await page.context().setOffline(false)
  await expect(bubbles(page)).toHaveText([/Hello/, /From the lift.*Sent/])
})
