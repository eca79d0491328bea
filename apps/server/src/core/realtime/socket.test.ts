import { once } from 'node:events'
import { must } from '@telemed/client/result'
import { MAX_FRAME_BYTES, SOCKET_PATH } from '@telemed/contract/socket'
import { DAY } from '@telemed/domain/time'
import { WebSocket } from 'ws'
import { PASSWORD, registration } from '#testing/clinic'
import { expect, test } from '#testing/test'

const connect = (clinic, headers, query = '') =>
  new WebSocket(clinic.url.replace('http', 'ws') + SOCKET_PATH + query, { headers })
const bearer = ({ token }) => ({ authorization: `Bearer ${token}` })

function handshake(socket) {
  return new Promise((resolve) => {
    socket.on('error', ({ message }) => resolve(Number(message.slice(-3))))
    socket.on('message', () => resolve('ready'))
  }).finally(() => socket.close())
}

test('a socket needs a live session, of the expected person, from our own page', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const suspended = await clinic.professional('sam', { status: 'suspended' })
  const cookie = `telemed_session=${gp.token}`

  expect(await handshake(connect(clinic, { cookie, origin: clinic.url }, `?account=${gp.id}`))).toBe('ready')
  expect(await handshake(connect(clinic, {}))).toBe(401)
  expect(await handshake(connect(clinic, { cookie }, `?account=${ana.id}`))).toBe(401)
  expect(await handshake(connect(clinic, { cookie, origin: 'https://other.example.test' }))).toBe(403)
  expect(await handshake(connect(clinic, bearer(suspended)))).toBe(403)
})

test('a ping is answered, and an oversize frame ends the link', async ({ clinic }) => {
  const socket = connect(clinic, bearer(await clinic.professional('gp')))
  await once(socket, 'message')

  socket.send('{"type":"ping"}')
  expect(String((await once(socket, 'message'))[0])).toBe('{"type":"pong"}')

  socket.send('x'.repeat(MAX_FRAME_BYTES + 1))
  expect([1006, 1009]).toContain((await once(socket, 'close'))[0])
})

test('hints reach those concerned and nobody else, and hold ids alone', async ({ clinic }) => {
  const [gp, ana, eve] = await clinic.verified('gp', 'ana', 'eve')
  const listeners = [gp, ana, eve, await clinic.operator()]
  const [gpHeard, anaHeard, eveHeard, operatorHeard] = await Promise.all(listeners.map(clinic.listen))

  const { actId, patientId } = await clinic.expertise({ from: gp, to: ana })
  // Frames keep their order, so once these two have come, no earlier one is on its way.
  await must(eve.profile.update({ acceptsExpertise: false }))

  const hint = (kind, id) => ({ type: 'hint', kind, id })
  await expect.poll(() => gpHeard.frames).toEqual([hint('patient', patientId), hint('act', actId)])
  await expect.poll(() => anaHeard.frames).toEqual([hint('notifications'), hint('act', actId)])
  await expect.poll(() => eveHeard.frames).toEqual([hint('account')])
  await expect.poll(() => operatorHeard.frames).toEqual([hint('registrants')])
})

test('the operator hears of a registration, and a pending person of their verification', async ({
  clinic,
}) => {
  const [operator, paul] = [await clinic.operator(), await clinic.professional('paul', { status: 'pending' })]
  const [operatorHeard, paulHeard] = await Promise.all([operator, paul].map(clinic.listen))

  await must(clinic.stranger.accounts.register(registration()))
  await expect.poll(() => operatorHeard.frames).toEqual([{ type: 'hint', kind: 'registrants' }])

  await must(operator.operator.verify({ accountId: paul.id }))
  await expect.poll(() => paulHeard.frames).toContainEqual({ type: 'hint', kind: 'account' })
})

const ENDINGS = {
  'signing out': (_clinic, gp) => must(gp.sessions.end()),
  'a suspension': async (clinic, gp) =>
    must((await clinic.operator()).operator.suspend({ accountId: gp.id })),
  'the end of the session': (clinic) => clinic.clock.advance(30 * DAY),
  async 'a reset'(clinic, { email }) {
    await must(clinic.stranger.accounts.requestReset({ email }))
    const token = await clinic.tokenMailedTo(email, 'reset')
    await must(clinic.stranger.accounts.finishReset({ token, password: `new-${PASSWORD}` }))
  },
}

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`${ending} closes the socket within 5 seconds`, async ({ clinic }) => {
    const [gp] = await clinic.verified('gp')
    const heard = await clinic.listen(gp)

    await end(clinic, gp)

    await expect.poll(() => heard.revoked, { timeout: 5000 }).toBe(true)
  })
}

test('signing out on one device leaves the other connected', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const phone = await must(
    clinic.stranger.sessions.create({ email: gp.email, password: PASSWORD, bearer: true }),
  )
  const heard = await clinic.listen(phone)

  await must(gp.sessions.end())
  await must(clinic.withToken(phone.token).profile.update({ acceptsExpertise: false }))

  await expect.poll(() => heard).toEqual({ revoked: false, frames: [{ type: 'hint', kind: 'account' }] })
})
