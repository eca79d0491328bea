import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { DAY } from '@telemed/domain/time'
import {
  BLANK,
  bubble,
  bubbles,
  channel,
  fillWithNotes,
  log,
  pair,
  say,
  throughLink,
  unreadOf,
  write,
} from '../support/chat'
import { button, field, text } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

const note = (page: Page, number: number) => log(page).getByText(`Note ${number}`, { exact: true })
const topOf = async (page: Page, number: number) => (await note(page, number).boundingBox()).y
const scrollTo = (page: Page, top: number) => log(page).evaluate((box, y) => box.scrollTo(0, y), top)

test('a channel of 100,000 messages opens on one page, and pages back without a jump', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await channel(clinic)
  await fillWithNotes(clinic, id, paul, 100_000)
  await must(ana.chat.raiseHorizon({ conversationId: id, readSeq: 100_000 }))
  const page = await visit(ana, BLANK, { serviceWorkers: 'block' })
  const held: (() => Promise<void>)[] = []
  await page.route(/before=/, (route) => void held.push(() => route.continue()))
  await page.goto(path)
  await expect(note(page, 100_000)).toBeInViewport()
  await expect(bubbles(page)).toHaveCount(50)
  expect(held).toHaveLength(0)

  for (const count of [100, 150]) {
    await scrollTo(page, 0)
    await expect.poll(() => held.length).toBe(1)
    const watched = 100_000 - count + 53
    const before = await topOf(page, watched)
    await held.pop()()
    await expect(bubbles(page)).toHaveCount(count)
    expect(await topOf(page, watched)).toBeCloseTo(before, 0)
  }

  const before = await topOf(page, 99_903)
  await say(paul, id, 'Just in')
  await expect(button(page, 'New messages')).toBeVisible()
  expect(await topOf(page, 99_903)).toBe(before)
  expect(await unreadOf(ana)).toBe(1)
  await button(page, 'New messages').click()
  await expect(bubble(page, 'Just in')).toBeInViewport()
  await expect.poll(() => unreadOf(ana)).toBe(0)
  await say(paul, id, 'And another')
  await expect(bubble(page, 'And another')).toBeInViewport({ ratio: 1 })
})

test('a conversation opens at its first unread message, and only what was seen counts as read', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  await fillWithNotes(clinic, id, paul, 200)
  await must(ana.chat.raiseHorizon({ conversationId: id, readSeq: 110 }))
  const page = await visit(ana, path, PHONE)
  await expect(bubble(page, 'Note 111')).toContainText('Unread messages')
  await expect(bubble(page, 'Note 111')).toBeInViewport()
  await expect.poll(() => unreadOf(ana)).toBeLessThan(90)
  expect(await unreadOf(ana)).toBeGreaterThan(70)

  await expect(async () => {
    await scrollTo(page, 1e6)
    await expect(note(page, 200)).toBeInViewport({ timeout: 500 })
  }).toPass()
  await expect.poll(() => unreadOf(ana)).toBe(0)
  await expect(bubble(page, 'Note 111')).toContainText('Unread messages')
})

test('search finds one’s own messages, and a hit opens among its neighbours', async ({ clinic, visit }) => {
  const { paul, ana, ben, id } = await channel(clinic)
  await fillWithNotes(clinic, id, paul, 100)
  await say(paul, id, 'Échographie du cœur jeudi')
  for (let index = 0; index < 120; index++) await say(ben, id, `Later ${index}`)
  const others = await must(paul.chat.createConversation({ professionalId: ben.id }))
  await say(paul, others.id, 'Échographie for your eyes only')

  const page = await visit(ana, '/messages')
  await field(page, 'Search messages').fill('echographie')
  await expect(button(page, /Échographie/)).toHaveCount(1)
  await button(page, /^Heart failure.*Dr Paul Test: Échographie du cœur/).click()
  await expect(log(page).locator('[aria-current]')).toContainText('Échographie du cœur jeudi')
  await expect(bubble(page, 'Échographie du cœur jeudi')).toBeInViewport()
  await expect(bubble(page, 'Later 0')).toBeInViewport()
  expect(page.url()).not.toContain('chographie')

  await write(page, 'Noted')
  await expect(bubble(page, 'Noted')).toBeInViewport()
  await expect(bubble(page, 'Later 119')).toBeInViewport()
  await field(page, 'Search messages').fill('scanner')
  await expect(text(page, 'No message holds these words')).toBeVisible()
})

test('what came while the link was down starts at its first message, not at its last', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(ana, BLANK)
  const link = await throughLink(page, path)
  await expect(text(page, /^Only you and/)).toBeVisible()
  await link.cut()
  await fillWithNotes(clinic, id, paul, 80)
  link.isDown = false
  await page.evaluate(() => window.dispatchEvent(new Event('online')))

  await expect(bubble(page, 'Note 1')).toContainText('Unread messages')
  await expect(note(page, 1)).toBeInViewport()
  await expect.poll(() => unreadOf(ana)).toBeLessThan(80)
  expect(await unreadOf(ana)).toBeGreaterThan(60)
})

test('conversations kept for offline reading stop growing, and the quietest goes first', async ({
  clinic,
  visit,
}) => {
  const [paul, ...others] = await clinic.verified('paul', 'ana', 'ben', 'cleo', 'dan', 'eve')
  const ids: string[] = []
  for (const other of others) {
    const { id } = await must(paul.chat.createConversation({ professionalId: other.id }))
    await fillWithNotes(clinic, id, paul, 50)
    ids.push(id)
  }
  await clinic.db
    .updateTable('messages')
    .set({ body: 'long '.repeat(800) })
    .execute()
  const page = await visit(paul, BLANK)
  const kept = () =>
    page.evaluate(() =>
      Object.keys({ ...sessionStorage, ...localStorage }).flatMap((key) => key.split('/thread/')[1] ?? []),
    )
  for (const id of ids) {
    await page.goto(`/conversations/${id}`)
    await expect.poll(kept).toContain(id)
  }
  expect((await kept()).sort()).toEqual(ids.slice(1).sort())
})

test('days are set apart', async ({ clinic, visit }) => {
  const { paul, ana, id, path } = await pair(clinic)
  for (const [body, daysAgo] of [
    ['Old', 800],
    ['Recent', 1],
    ['New', 0],
    ['Newer', 0],
  ] as const) {
    const message = await say(paul, id, body)
    const at = new Date(Date.parse(message.sentAt) - daysAgo * DAY).toISOString()
    await clinic.db
      .updateTable('messages')
      .set({ sentAt: at, writtenAt: at })
      .where('id', '=', message.id)
      .execute()
  }
  const page = await visit(ana, path, { timezoneId: 'UTC' })
  await expect(log(page).getByRole('heading')).toHaveText([
    /^\d+ \w+ \d{4}$/,
    'Unread messages',
    'Yesterday',
    'Today',
  ])
})
