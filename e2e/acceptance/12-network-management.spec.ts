import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { png } from '../../apps/server/testing/files'
import { button, dialog, openTab, text } from '../support/steps'
import { storesHolding } from '../support/stores'
import { expect, test } from '../support/test'

test('a removed member loses the open channel and its open document', async ({ clinic, visit }) => {
  const [owner, ana] = await clinic.verified('paul', 'ana')
  const { id, conversationId } = await clinic.network({ owner, members: [ana] })
  const { id: documentId } = await clinic.document(owner, null, await png(), 'Wound.png')
  const post = (fields) => must(owner.chat.send({ conversationId, id: randomUUID(), ...fields }))
  await post({ body: 'Day three of the dressing', documentId })

  const channel = await visit(ana, `/networks/${id}`)
  await button(channel, 'Open channel').click()
  await expect(text(channel, 'Day three of the dressing')).toBeVisible()
  await expect.poll(() => storesHolding(channel, 'dressing')).toEqual(['localStorage'])
  const viewer = await channel.context().newPage()
  await viewer.goto(`/documents/${documentId}`)
  await expect(viewer.getByRole('img', { name: 'Wound.png' })).toBeVisible()

  const page = await visit(owner, `/networks/${id}`)
  await button(page, 'Manage Dr Ana Test').click()
  await button(dialog(page), 'Remove from network').click()
  await expect(text(dialog(page), 'They lose the channel')).toBeVisible()
  await button(dialog(page), 'Remove from network').click()
  await expect(text(page.getByRole('main'), '1 member')).toBeVisible()
  await post({ body: 'Said after the removal' })

  await expect(text(channel, 'You have no access to this conversation')).toBeVisible()
  await expect(text(viewer, 'you no longer have access')).toBeVisible()
  for (const open of [channel, viewer]) {
    await expect(open.getByText(/dressing|Wound\.png|after the removal/)).toHaveCount(0)
    for (const word of ['dressing', 'Wound.png'])
      await expect.poll(() => storesHolding(open, word)).toEqual([])
  }
  await expect(viewer.getByRole('img', { name: 'Wound.png' })).toHaveCount(0)
  expect((await viewer.request.get(`/api/documents/${documentId}/content`)).status()).toBe(404)
  await openTab(viewer, 'Networks')
  await expect(text(viewer, 'No networks yet')).toBeVisible()
})
