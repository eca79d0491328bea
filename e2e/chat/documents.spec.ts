import type { Page } from '@playwright/test'
import { must } from '@telemed/client/result'
import { jpeg, pdf, zip } from '../../apps/server/testing/files'
import { bubble, bubbles, channel, composer, log, pair, say, stored, write } from '../support/chat'
import { button, cutOff, dialog, text } from '../support/steps'
import { expect, test } from '../support/test'

async function attach(page: Page, files: Record<string, Buffer>) {
  const choosing = page.waitForEvent('filechooser')
  await button(page, 'Attach a document').click()
  await (await choosing).setFiles(
    Object.entries(files).map(([name, buffer]) => ({ name, buffer, mimeType: '' })),
  )
}

test('a photo uploads, fails, is retried, and arrives with its text and a thumbnail', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(paul, path, { serviceWorkers: 'block' })
  let fail: () => Promise<void>
  await page.route(
    '**/api/documents/*',
    (route) => {
      fail = () => route.abort()
    },
    { times: 1 },
  )
  await attach(page, { 'Wound.jpg': await jpeg(), 'Archive.pdf': zip() })
  await expect(page.getByRole('progressbar', { name: 'Wound.jpg' })).toBeAttached()
  await expect(text(page, /Not added · Only JPEG/)).toBeVisible()
  await button(page, 'Remove Archive.pdf').click()
  await composer(page).fill('Day three')
  await composer(page).press('Enter')
  await expect(text(page, /A document is not uploaded yet/)).toBeVisible()

  await fail()
  await button(page, 'Retry').click()
  await expect(text(page, /KB · Dr Paul Test/)).toBeVisible()
  await page.reload()
  await expect(button(page, 'Remove Wound.jpg')).toBeVisible()
  expect(await stored(ana, id)).toEqual([])
  await button(page, 'Send').click()
  await expect(bubbles(page)).toHaveText([/Wound\.jpg.*Day three.*Sent/])

  const reader = await visit(ana, path)
  await expect(bubble(reader, 'Day three').locator('img')).toHaveJSProperty('naturalWidth', 192)
  await button(log(reader), /^Wound\.jpg/).click()
  await expect(reader.getByRole('img', { name: 'Wound.jpg' })).toBeVisible()
})

test('a document sent about an act is filed under the act’s patient', async ({ clinic, visit }) => {
  const [paul, ana] = await clinic.verified('paul', 'ana')
  const { actId, patientId } = await clinic.expertise({ from: paul, to: ana })
  await must(ana.acts.accept({ actId }))
  const { id } = await must(ana.chat.createConversation({ actId }))
  const page = await visit(ana, `/conversations/${id}`)
  await attach(page, { 'Protocol.pdf': pdf(), 'Doses.pdf': pdf() })
  await expect(text(page, /KB · Dr Ana Test/)).toHaveCount(2)
  await button(page, 'Send').click()
  await expect(bubbles(page)).toHaveText([/Protocol\.pdf.*Sent/, /Doses\.pdf.*Sent/])

  for (const { documentId } of (await must(paul.chat.messages({ conversationId: id }))).items)
    expect(await must(paul.documents.get({ documentId }))).toMatchObject({ patientId })
})

test('a refused message shows its reason, blocks nothing, and can be retried or discarded', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, id, path } = await pair(clinic)
  const page = await visit(paul, path, { serviceWorkers: 'block' })
  const uploaded = page.waitForResponse((response) => response.request().method() === 'PUT')
  await attach(page, { 'Gone.pdf': pdf() })
  await expect(text(page, /KB · Dr Paul Test/)).toBeVisible()
  await must(paul.documents.remove({ documentId: (await (await uploaded).json()).id }))
  await write(page, 'See this')
  await write(page, 'Behind it')
  await expect(bubbles(page)).toHaveText([/Behind it.*Sent/, /See this.*FailedIt no longer exists/])

  await page.context().setOffline(true)
  await button(log(page), 'Retry').click()
  await expect(bubble(page, 'See this')).toContainText('Queued')
  await page.context().setOffline(false)
  await button(log(page), 'Discard').click()
  await button(dialog(page), 'Discard').click()
  await expect(bubbles(page)).toHaveText([/Behind it/])
  expect(await stored(ana, id)).toEqual(['Behind it'])
})

test('Share to a chat names the readers first, sends once, and offers no other patient’s act', async ({
  clinic,
  visit,
}) => {
  const { paul, ana, ben, id } = await channel(clinic)
  const { actId } = await clinic.expertise({ from: paul, to: ana })
  await say(paul, (await must(paul.chat.createConversation({ actId }))).id, 'About Louis')
  const patient = await clinic.patient(paul, { firstName: 'Odette', lastName: 'Martin' })
  const { id: documentId } = await clinic.document(paul, patient.id, await jpeg(), 'Wound.jpg')
  const page = await visit(paul, `/documents/${documentId}`)

  await button(page, /^Share/).click()
  await expect(button(dialog(page), 'Heart failure')).toBeVisible()
  await expect(dialog(page)).not.toContainText('BERNARD')
  await button(dialog(page), 'Heart failure').click()
  await expect(dialog(page)).toContainText(
    'Who will read it: Dr Ana Test, Dr Ben Test, anyone who joins the network later.',
  )
  expect((await ben.documents.get({ documentId })).ok).toBe(false)

  const mend = await cutOff(page, '/api/conversations/*/messages', 'answer')
  await button(dialog(page), 'Send').click()
  await expect(dialog(page)).toContainText('Not shared')
  mend()
  await button(dialog(page), 'Retry').click()
  await expect(dialog(page)).toContainText('Sent to Heart failure')
  expect((await must(ben.chat.messages({ conversationId: id }))).items).toMatchObject([{ documentId }])
  expect((await ben.documents.get({ documentId })).ok).toBe(true)
})
