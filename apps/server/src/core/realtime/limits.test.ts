import { must } from '@telemed/client/result'
import { MESSAGE_RATE } from '@telemed/contract/chat'
import { FRAME_RATE } from '@telemed/contract/socket'
import { MAX_MESSAGE_LENGTH } from '@telemed/domain/chat/message'
import { HOUR, MINUTE } from '@telemed/domain/time'
import { onTestFinished, vi } from 'vitest'
import { outcome } from '#testing/clinic'
import { history, openChannel, upTo } from '#testing/features/chat'
import { rawSocket } from '#testing/raw-socket'
import { expect, test } from '#testing/test'

function stopClock({ clock }) {
  const stopped = vi.spyOn(clock, 'now').mockReturnValue(clock.now())
  onTestFinished(() => stopped.mockRestore())
  return () => stopped.mockRestore()
}

test('a malformed frame gets an error, and harms neither its socket nor another', async ({ clinic }) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const [mine, theirs] = [await rawSocket(clinic, gp), await rawSocket(clinic, ana)]
  const send = (fields) => JSON.stringify({ type: 'call', id: -1, call: 'chat.send', ...fields })
  const frames = [
    ...['', 'hello', 'null', '7', '[]', '{}', '{"type":"call"', '{"type":"messageAdded"}'],
    Buffer.from([0xff, 0x00, 0xfe]),
    '['.repeat(20_000) + ']'.repeat(20_000),
    ...[{ id: 'one' }, { call: 7 }, { call: 'constructor' }, {}, { input: null }, { input: 'x' }].map(send),
    ...[[], { conversationId }, { conversationId, id: conversationId, body: { a: 1 } }].map((input) =>
      send({ input }),
    ),
  ]

  for (const frame of frames) mine.socket.send(frame)
  await must(mine.say(conversationId, 'Still here'))

  const heard = await mine.heard()
  expect(heard.map((frame) => frame.error?.code ?? frame.type)).toEqual([
    ...frames.map(() => 'invalid'),
    'messageAdded',
  ])
  expect(await theirs.heard()).toMatchObject([{ message: { body: 'Still here' } }])
})

test('the longest message passes, and a longer, empty or unstorable one is refused', async ({ clinic }) => {
  const { gp, conversationId } = await openChannel(clinic)
  const { say } = await rawSocket(clinic, gp)
  const problem = async (body) => (await say(conversationId, body)).fields?.body.code

  for (const character of ['🩺', '\u0001', 'ﷺ']) {
    const body = character.repeat(MAX_MESSAGE_LENGTH)
    expect(await must(say(conversationId, body))).toMatchObject({ body })
  }
  expect(await problem('a'.repeat(MAX_MESSAGE_LENGTH + 1))).toBe('too_long')
  expect(await problem(' \n ')).toBe('required')
  expect([await problem('a\0b'), await problem('\ud83e')]).toEqual(['bad_character', 'bad_character'])
})

test('a burst of messages is limited for one person across sockets, however long they were idle', async ({
  clinic,
}) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const sockets = [await rawSocket(clinic, gp), await rawSocket(clinic, gp)]
  await must(sockets[0].say(conversationId, 'Earlier'))
  clinic.clock.advance(HOUR)
  const startClock = stopClock(clinic)

  const results = await Promise.all(
    upTo(MESSAGE_RATE.burst + 20).map((n) => sockets[n % 2].say(conversationId, String(n))),
  )

  expect(results.map(outcome).filter((code) => code !== 'ok')).toEqual(Array(20).fill('too_fast'))
  await must((await rawSocket(clinic, ana)).say(conversationId, 'Not me'))
  startClock()
  clinic.clock.advance(MINUTE)
  expect(await must(sockets[0].say(conversationId, 'Later'))).toMatchObject({ seq: MESSAGE_RATE.burst + 3 })
})

test('a flood of frames is refused past its limit', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  stopClock(clinic)
  const { call } = await rawSocket(clinic, gp)

  const results = await Promise.all(upTo(FRAME_RATE.burst + 5).map(() => call('chat.send', {})))

  expect(results.map(outcome)).toEqual([
    ...Array(FRAME_RATE.burst).fill('invalid'),
    ...Array(5).fill('too_fast'),
  ])
})

test('a reader that falls behind is cut off, holds up nobody, and finds everything later', async ({
  clinic,
}) => {
  const { gp, ana, conversationId } = await openChannel(clinic)
  const [writer, reader] = [await rawSocket(clinic, gp), await rawSocket(clinic, ana)]
  const isConnected = () =>
    clinic.server.services.hub.connections().some(({ session }) => session.accountId === ana.id)
  reader.socket.pause()

  // The operating system's own buffers take some megabytes first.
  let sent = 0
  for (; isConnected() && sent < 2000; sent += 10) {
    await Promise.all(upTo(10).map(() => must(writer.say(conversationId, '🩺'.repeat(MAX_MESSAGE_LENGTH)))))
    clinic.clock.advance(MINUTE)
  }

  expect(isConnected()).toBe(false)
  expect(await history(ana, conversationId)).toHaveLength(sent)
})
