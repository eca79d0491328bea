import { setTimeout as sleep } from 'node:timers/promises'
import { must } from '@telemed/client/result'
import fc from 'fast-check'
import { WebSocket } from 'ws'
import { history, newDisk, openChannel, openDevice, upTo } from '#testing/features/chat'
import { expect, test } from '#testing/test'

const SEED = 20_270_106
const MESSAGES = 1000

function seededDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 20_000 })
  let next = 0
  return (sides) => rolls[next++ % rolls.length] % sides
}

/** A link that now and then dies with a frame in it, on the way out or on the way back. */
function roughLink(roll, weather) {
  return class extends WebSocket {
    isCut = false

    loses(what, oneIn) {
      if (!this.isCut && weather.isRough && roll(oneIn) === 0) {
        this.isCut = true
        weather.lost[what]++
        this.terminate()
      }
      return this.isCut
    }

    send(text) {
      if (!this.loses('calls', 150)) super.send(text)
    }

    emit(event, data, ...rest) {
      if (event !== 'message') return super.emit(event, data, ...rest)
      // An author hears of their message twice, and the first is lost with the second.
      const isAcknowledgement = JSON.parse(data).message?.body.startsWith(this.deviceName)
      const isLost = isAcknowledgement ? this.loses('acknowledgements', 25) : this.loses('events', 400)
      return isLost || super.emit(event, data, ...rest)
    }
  }
}

test('1,000 messages through disconnections, reloads and a restart arrive once and in order', {
  timeout: 600_000,
}, async ({ clinic }) => {
  const { gp, ana, ben, conversationId: channelId } = await openChannel(clinic)
  const { actId } = await clinic.expertise({ from: gp, to: ben })
  const directId = (await must(gp.chat.createConversation({ professionalId: ana.id }))).id
  const actConversationId = (await must(gp.chat.createConversation({ actId }))).id
  const weather = { isRough: true, lost: { calls: 0, acknowledgements: 0, events: 0 } }
  const gaps = []

  const devices = [
    ['gp-desk', gp, [channelId, directId, actConversationId]],
    ['gp-phone', gp, [channelId, directId, actConversationId]],
    ['ana-desk', ana, [channelId, directId]],
    ['ana-phone', ana, [channelId, directId]],
    ['ben-phone', ben, [channelId, actConversationId]],
  ].map(([name, member, ids], index) => {
    class Socket extends roughLink(seededDice(SEED + 1 + index), weather) {
      deviceName = name
    }
    return { name, member, ids, Socket, disk: newDisk(), written: [], app: null }
  })
  function load(device) {
    device.app?.close()
    device.app = openDevice(clinic, device.member, device)
    for (const id of device.ids) {
      const thread = device.app.chat.thread(id)
      thread.subscribe(() => {
        const seqs = thread.get().messages.map(({ seq }) => seq)
        if (seqs.some((seq, index) => seq !== seqs[0] + index)) gaps.push(seqs)
      })
      device.app.chat.watch(id)
    }
  }
  const queued = () => devices.reduce((total, { disk }) => total + disk.queue.size, 0)
  const roll = seededDice(SEED)
  function write(number) {
    const device = devices[roll(devices.length)]
    const conversationId = device.ids[roll(device.ids.length)]
    const body = `${device.name} ${number}`
    if (roll(40) === 0) load(device)
    if (roll(10) === 0)
      device.app.chat.markRead(
        conversationId,
        device.app.chat.thread(conversationId).get().messages.at(-1)?.seq ?? 0,
      )
    device.app.chat.send(conversationId, body)
    device.written.push({ conversationId, body })
  }

  devices.forEach(load)
  let restarted: Promise<void>
  for (const number of upTo(MESSAGES)) {
    if (number === MESSAGES / 2) restarted = clinic.restart(() => sleep(300))
    write(number)
    await sleep(2)
    // With a deadline, so that stuck queues fail as such, and a slow machine does not.
    if (queued() > 60) await expect.poll(queued, { interval: 10, timeout: 120_000 }).toBeLessThanOrEqual(60)
  }
  await restarted
  await expect.poll(queued, { timeout: 120_000 }).toBe(0)
  weather.isRough = false

  for (const count of Object.values(weather.lost)) expect(count).toBeGreaterThan(3)
  const stored = new Map()
  for (const id of [channelId, directId, actConversationId]) stored.set(id, await history(gp, id))
  expect([...stored.values()].flat()).toHaveLength(MESSAGES)

  for (const { name, member, ids, written, app, disk } of devices) {
    for (const conversationId of ids) {
      const messages = stored.get(conversationId)
      expect(messages.map(({ seq }) => seq)).toEqual(upTo(messages.length))
      expect(messages.map(({ body }) => body).filter((body) => body.startsWith(name))).toEqual(
        written.filter((one) => one.conversationId === conversationId).map(({ body }) => body),
      )

      const thread = app.chat.thread(conversationId)
      await expect
        .poll(async () => {
          const fresh = await must(member.chat.get({ conversationId }))
          expect(thread.get()).toMatchObject({ conversation: fresh, failure: null, isAtLatest: true })
          return thread.get().messages.at(-1).seq
        })
        .toBe(messages.length)
      while (thread.get().messages[0].seq > 1) await thread.loadOlder()
      expect(thread.get().messages).toEqual(messages)
      expect(JSON.parse(disk.threads.get(conversationId)).messages).toEqual(messages.slice(-50))
    }
    expect(app.chat.queue.get()).toEqual([])
  }
  expect(gaps).toEqual([])
})
