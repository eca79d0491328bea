/** The client's engine against the real server. */
import { randomUUID } from 'node:crypto'
import { must, UNREACHABLE } from '@telemed/client/result'
import { MAX_FRAME_BYTES } from '@telemed/contract/socket'
import { history, openChannel, openDevice, say, upTo } from '#testing/features/chat'
import { expect, test } from '#testing/test'

async function watching(clinic, member, conversationId, options?) {
  const device = openDevice(clinic, member, options)
  device.chat.watch(conversationId)
  const thread = device.chat.thread(conversationId)
  await expect.poll(() => device.state).toBe('open')
  await thread.sync()
  return Object.assign(device, { thread, seqs: () => thread.get().messages.map(({ seq }) => seq) })
}

/** A client whose reads of a conversation pass through `link.carry`. */
function throughLink(member) {
  const link = { carry: (read) => read(), reads: 0 }
  const carried = (call) => (input) => {
    link.reads++
    return link.carry(() => call(input))
  }
  const { get, messages, unread } = member.chat
  const chat = { get: carried(get), messages: carried(messages), unread: carried(unread) }
  return { link, client: { chat } }
}

/** Keeps the next answer from the server back until it is released. */
function holdAnswer(link) {
  return new Promise((onHeld) => {
    link.carry = async (read) => {
      link.carry = (next) => next()
      const answer = await read()
      await new Promise((release) => onHeld(release))
      return answer
    }
  })
}

test('messages queued while the server is away survive a reload, and go out in order', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const reader = await watching(clinic, ana, conversationId)
  const writer = await watching(clinic, gp, conversationId)
  const texts = upTo(20).map(String)

  await clinic.restart(async () => {
    for (const text of texts) writer.chat.send(conversationId, text)
    writer.close()
  })
  const reloaded = openDevice(clinic, gp, { disk: writer.disk })
  reloaded.chat.watch(conversationId)

  expect(reloaded.chat.queue.get().map(({ body }) => body)).toEqual(texts)
  for (const device of [reader, reloaded])
    await expect.poll(() => device.bodies(conversationId)).toEqual(texts)
  await expect.poll(reloaded.chat.queue.get).toEqual([])
})

test('a refused message fails without blocking those behind it, and can be tried again', async ({
  clinic,
}) => {
  const { gp, ana, networkId, conversationId } = await openChannel(clinic)
  const { id: directId } = await must(ana.chat.createConversation({ professionalId: gp.id }))
  const seat = { networkId, professionalId: ana.id }
  await must(gp.networks.removeMember(seat))
  const { chat } = openDevice(clinic, ana)
  const failures = () => chat.queue.get().map(({ failure }) => failure)

  chat.send(conversationId, 'Refused')
  chat.send(directId, 'x'.repeat(MAX_FRAME_BYTES))
  chat.send(directId, 'Behind')

  await expect.poll(failures).toEqual(['not_found', 'invalid'])
  expect(await history(gp, directId)).toMatchObject([{ body: 'Behind' }])
  await must(gp.networks.invite(seat))
  chat.queue.retry(chat.queue.get()[0].id)
  await expect.poll(failures).toEqual(['invalid'])
  expect(await history(gp, conversationId)).toMatchObject([{ body: 'Refused' }])
})

test('receipts pass between devices, also for what came while one was away', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const { thread } = await watching(clinic, gp, conversationId)
  const horizon = () => thread.get().conversation.members.find(({ id }) => id === ana.id)
  await say(gp, conversationId, 'Hello')

  const phone = openDevice(clinic, ana)
  await expect.poll(horizon).toMatchObject({ deliveredSeq: 1, readSeq: 0 })
  const before = phone.listChanges
  openDevice(clinic, ana).chat.markRead(conversationId, 1)

  await expect.poll(horizon).toMatchObject({ deliveredSeq: 1, readSeq: 1 })
  await expect.poll(() => phone.listChanges).toBeGreaterThan(before)
})

test('a thread pages back, jumps to an old message, and returns, without a gap', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  await Promise.all(upTo(160).map(() => say(gp, conversationId, 'Hello')))
  const { thread, seqs } = await watching(clinic, ana, conversationId)

  await thread.loadOlder()
  expect(seqs()).toEqual(upTo(160, 61))
  await thread.showAround(30)
  await say(gp, conversationId, 'New')
  await thread.loadNewer()
  expect([seqs(), thread.get().isAtLatest]).toEqual([upTo(105, 6), false])
  await thread.showLatest()
  expect([seqs(), thread.get().isAtLatest]).toEqual([upTo(161, 112), true])

  const { chat } = openDevice(clinic, ana)
  await chat.thread(conversationId).showAround(30)
  await chat.thread(conversationId).sync()
  expect(chat.thread(conversationId).get().messages[0].seq).toBe(6)
})

test('a removal empties the open thread and its cache', async ({ clinic }) => {
  const { gp, ana, networkId, conversationId } = await openChannel(clinic)
  await say(gp, conversationId, 'Zorglub')
  const { thread, disk } = await watching(clinic, ana, conversationId)
  expect(disk.threads.get(conversationId)).toContain('Zorglub')

  await must(gp.networks.removeMember({ networkId, professionalId: ana.id }))

  await expect.poll(thread.get).toMatchObject({ conversation: null, messages: [] })
  expect(disk.threads.size).toBe(0)
})

test('so does the loss of an act', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const { id: conversationId } = await must(gp.chat.createConversation({ actId }))
  const device = await watching(clinic, ana, conversationId)
  expect(device.disk.threads.size).toBe(1)

  await must(gp.acts.cancel({ actId }))

  await expect.poll(device.thread.get).toMatchObject({ conversation: null })
  expect(device.disk.threads.size).toBe(0)
  expect(device.listChanges).toBeGreaterThan(0)
})

for (const ending of ['close', 'forget']) {
  test(`an answer that arrives after ${ending} is not written to the cache`, async ({ clinic }) => {
    const { gp, ana, conversationId } = await openChannel(clinic)
    await say(gp, conversationId, 'Zorglub')
    const { link, client } = throughLink(ana)
    const { chat, thread, disk } = await watching(clinic, ana, conversationId, { client })
    const held = holdAnswer(link)
    const syncing = thread.sync()
    const release = await held

    chat[ending](conversationId)
    disk.threads.clear()
    release()
    await syncing

    expect(disk.threads.size).toBe(0)
  })
}

test('a read that fails under a live socket stays a failure until a heartbeat repeats it', async ({
  clinic,
}) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const { link, client } = throughLink(ana)
  link.carry = async () => UNREACHABLE
  const device = await watching(clinic, ana, conversationId, { client })

  await say(gp, conversationId, 'Hello')
  await expect.poll(() => device.listChanges).toBeGreaterThan(0)
  await device.thread.loadOlder()
  expect(device.thread.get().failure).toEqual(UNREACHABLE)
  link.carry = (read) => read()
  device.socket.wake()

  await expect.poll(device.thread.get).toMatchObject({ failure: null, messages: [{ body: 'Hello' }] })
})

test('a burst of hints costs a few reads, not one each', async ({ clinic }) => {
  const { ana, conversationId } = await openChannel(clinic)
  const { link, client } = throughLink(ana)
  const { chat, thread } = await watching(clinic, ana, conversationId, { client })
  link.reads = 0

  for (const _ of upTo(100)) chat.onFrame({ type: 'hint', kind: 'messages', id: conversationId })
  chat.onFrame({ type: 'hint', kind: 'conversation', id: randomUUID() })
  await thread.sync()

  expect(link.reads).toBeLessThanOrEqual(4)
})
