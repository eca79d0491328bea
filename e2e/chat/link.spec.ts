import { must } from '@telemed/client/result'
import { HOUR, SECOND } from '@telemed/domain/time'
import { PASSWORD } from '../../apps/server/testing/clinic'
import {
  BLANK,
  bubble,
  bubbles,
  channel,
  composer,
  inOrder,
  pair,
  say,
  stored,
  throughLink,
  write,
} from '../support/chat'
import { button, confirmed, dialog, field, openTab, signIn, text } from '../support/steps'
import { expect, test } from '../support/test'

test('a lost acknowledgement leaves one copy, and the same text sent on purpose makes two', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(paul, BLANK)
  const link = await throughLink(page, path)

  link.passes = (frame) => !frame.includes('Give 5 mg')
  await write(page, 'Give 5 mg')
  await expect.poll(() => stored(ana, id)).toEqual(['Give 5 mg'])
  await expect(bubbles(page)).toHaveText([/Give 5 mg.*Queued/])
  await link.cut()
  link.passes = () => true
  link.isDown = false
  await expect(bubbles(page)).toHaveText([/Give 5 mg.*Sent/])

  await write(page, 'Give 5 mg')
  await expect(bubbles(page)).toHaveText([/Give 5 mg.*Sent/, /Give 5 mg.*Sent/])
  expect(await stored(ana, id)).toEqual(['Give 5 mg', 'Give 5 mg'])
  await expect(text(page, 'Queued')).toHaveCount(0)
})

test('twenty queued messages keep their order through a reload and a slow first request', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, path } = await pair(clinic)
  const bodies = Array.from({ length: 20 }, (_, index) => `Line ${index + 1}`)
  const reader = await visit(ana, path)
  const page = await visit(paul, BLANK)
  const link = await throughLink(page, path)
  await link.cut()
  await expect(text(page, 'Chat unavailable')).toBeVisible()
  for (const body of bodies) await write(page, body)
  await page.reload()
  await expect(bubbles(page)).toHaveText(bodies.map((body) => new RegExp(`^${body}.*Queued$`)))

  link.delay = (frame) =>
    frame.includes('"Line 1"') ? new Promise((resolve) => setTimeout(resolve, 2 * SECOND)) : undefined
  link.isDown = false
  await page.evaluate(() => window.dispatchEvent(new Event('online')))
  await expect(bubble(page, 'Line 20')).toContainText('Sent')
  for (const side of [page, reader]) {
    await expect(bubbles(side)).toHaveText(inOrder(bodies))
    await side.reload()
    await expect(bubbles(side)).toHaveText(inOrder(bodies))
  }
})

test('a message sent two hours late is placed when it arrived, and says when it was written', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(null, BLANK)
  await page.goto(path)
  await page.getByRole('checkbox', { name: /own device/ }).click()
  await signIn(page, paul.email)
  await expect(composer(page)).toBeVisible()
  const link = await throughLink(page, path)
  await link.cut()
  await write(page, 'BP 180/110 now')

  await clinic.advance(2 * HOUR)
  const { token } = await must(
    clinic.stranger.sessions.create({ email: ana.email, password: PASSWORD, bearer: true }),
  )
  const laterAna = { ...ana, ...clinic.withToken(token), token }
  await say(laterAna, id, 'Any news?')
  link.isDown = false
  await expect(bubble(page, 'BP 180/110 now')).toContainText('Sent')

  const [, { writtenAt, sentAt }] = (await must(laterAna.chat.messages({ conversationId: id }))).items
  expect(Math.round((Date.parse(sentAt) - Date.parse(writtenAt)) / HOUR)).toBe(2)
  const reader = await visit(laterAna, path, { timezoneId: 'UTC' })
  await expect(bubbles(reader)).toHaveText([
    /Any news\?/,
    new RegExp(`Written (at|on .*) ${writtenAt.slice(11, 16)}BP 180/110 now${sentAt.slice(11, 16)}$`),
  ])
})

test('a link that goes silent is noticed, and what was missed appears', async ({ clinic, visit }) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(paul, BLANK)
  await page.clock.install()
  const link = await throughLink(page, path)
  await say(ana, id, 'Before')
  await expect(bubbles(page)).toHaveCount(1)

  link.goSilent()
  await say(ana, id, 'Meanwhile')
  await write(page, 'Into the void')
  await expect(bubbles(page)).toHaveText([/Before/, /Into the void.*Queued/])
  await page.clock.runFor(40 * SECOND)

  await expect(bubbles(page)).toHaveText([/Before/, /Meanwhile/, /Into the void.*Sent/])
  expect(link.connections).toBeGreaterThan(1)
})

test('what was queued or typed for a lost conversation fails alone, and can be found and discarded', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, networkId, path } = await channel(clinic)
  const direct = await must(ana.chat.createConversation({ professionalId: paul.id }))
  await say(paul, direct.id, 'Hello')
  const page = await visit(ana, BLANK)
  const link = await throughLink(page, path)
  await link.cut()
  await write(page, 'For the network')
  await composer(page).fill('Half a thought')
  await button(page, /^Dr Paul Test/).click()
  await write(page, 'For Paul')

  await must(paul.networks.removeMember({ networkId, professionalId: ana.id }))
  link.isDown = false
  await expect(bubble(page, 'For Paul')).toContainText('Sent')
  await page.reload()
  await button(page, /You: For the network.*Failed/).click()
  await expect(text(page, 'You have no access to this conversation')).toBeVisible()
  await expect(text(page, /^Half a thought$/)).toBeVisible()

  for (const left of [1, 0]) {
    await button(page, 'Discard').first().click()
    await button(dialog(page), 'Discard').click()
    await expect(button(page, 'Discard')).toHaveCount(left)
  }
  await expect(text(page, 'Not sent')).toHaveCount(0)
})

test('signing out or closing a shared tab warns about unsent messages', async ({ clinic, visit }) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(null, path)
  await signIn(page, paul.email)
  await expect(composer(page)).toBeVisible()
  const link = await throughLink(page, path)
  await link.cut()
  await composer(page).click()
  await write(page, 'Not gone yet')

  const asked = page.waitForEvent('dialog')
  await page.close({ runBeforeUnload: true })
  expect((await asked).type()).toBe('beforeunload')
  await (await asked).dismiss()

  await button(page, 'Profile').click()
  await confirmed(page, 'Sign out', 'Cancel')
  await openTab(page, 'Messages')
  await expect(button(page, /Not gone yet.*Queued/)).toBeVisible()
  await button(page, 'Profile').click()
  await confirmed(page, 'Sign out')
  await expect(field(page, 'E-mail')).toBeVisible()
  expect(await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]))).not.toContain('Not gone')
  expect(await stored(ana, id)).toEqual([])
})

test('two tabs of one’s own device share the queue, and the one that is connected sends it once', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  const first = await visit(null, path)
  await first.getByRole('checkbox', { name: /own device/ }).click()
  await signIn(first, paul.email)
  await expect(composer(first)).toBeVisible()
  const second = await first.context().newPage()
  const links = [await throughLink(first, path), await throughLink(second, path)]
  for (const link of links) await link.cut()

  await write(first, 'One')
  await expect(bubbles(second)).toHaveText([/One.*Queued/])
  await write(second, 'Two')
  await expect(bubbles(first)).toHaveText([/One.*Queued/, /Two.*Queued/])

  for (const link of links) link.isDown = false
  for (const tab of [first, second]) await expect(bubbles(tab)).toHaveText([/One.*Sent/, /Two.*Sent/])
  expect(await stored(ana, id)).toEqual(['One', 'Two'])
})
