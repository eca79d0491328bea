import { must } from '@telemed/client/result'
import { DAY, MINUTE, msBetween, SECOND } from '@telemed/domain/time'
import { startSession } from '#core/sessions'
import { transact } from '#core/transaction'
import { allPages, outcome, PASSWORD } from '#testing/clinic'
import { consultation, joinRoom } from '#testing/features/consultations'
import { expect, test } from '#testing/test'

async function signIn(clinic, { email }, userAgent = '', fields = {}) {
  const request = clinic.stranger.sessions.create.request({
    email,
    password: PASSWORD,
    bearer: true,
    ...fields,
  })
  const { url, headers, ...init } = request
  const { token } = await (
    await fetch(url, { ...init, headers: { ...headers, 'user-agent': userAgent } })
  ).json()
  const client = clinic.withToken(token)
  const device = (await must(client.sessions.list())).items.find(({ isCurrent }) => isCurrent)
  return { ...client, token, device }
}

const WEBKIT = 'AppleWebKit/537.36 (KHTML, like Gecko)'

test.for([
  [
    `Mozilla/5.0 (Windows NT 10.0; Win64; x64) ${WEBKIT} Chrome/140.0.0.0 Safari/537.36 Edg/140.0.0.0`,
    {},
    ['computer', 'Microsoft Edge', 'Windows'],
  ],
  [
    `Mozilla/5.0 (Linux; Android 10; K) ${WEBKIT} Chrome/140.0.0.0 Mobile Safari/537.36`,
    {},
    ['phone', 'Chrome', 'Android'],
  ],
  ['okhttp/4.12.0', { app: 'android' }, ['phone', 'Telemed', 'Android']],
  ['Call 06 39 98 12 34 to keep your account/1.0 (now)', {}, [null, null, null]],
  ['', {}, [null, null, null]],
])('a device that says "%s" is named', async ([userAgent, fields, expected], { clinic }) => {
  const { device } = await signIn(clinic, await clinic.professional('ana'), userAgent, fields)

  expect([device.kind, device.program, device.system]).toEqual(expected)
})

test('a request writes nothing, and the sweep notes which devices were heard from', async ({ clinic }) => {
  // So that the sweep's own timer is a whole minute away.
  await clinic.restart()
  const [ana] = await clinic.verified('ana')
  const [idle, busy, listening] = [
    await signIn(clinic, ana),
    await signIn(clinic, ana),
    await signIn(clinic, ana),
  ]
  await clinic.listen(listening)
  await clinic.server.sweep()
  const minutesAgo = async () => {
    const { items } = await must(ana.sessions.list())
    return [idle, busy, listening].map(({ device }) => {
      const { lastActiveAt } = items.find(({ id }) => id === device.id)
      return Math.floor(msBetween(lastActiveAt, clinic.clock.now()) / MINUTE / 10) * 10
    })
  }

  clinic.clock.advance(60 * MINUTE)
  await must(busy.sessions.current())
  expect(await minutesAgo()).toEqual([60, 60, 60])
  await clinic.server.sweep()
  expect(await minutesAgo()).toEqual([60, 0, 0])
})

test("signing a device out ends its socket and its call, and nobody can sign out another's", async ({
  clinic,
}) => {
  const [ana, ben] = await clinic.verified('ana', 'ben')
  const [ward, phone] = [await signIn(clinic, ana), await signIn(clinic, ana)]
  const { actId } = await consultation(clinic, { from: ana })
  const seat = await joinRoom(clinic, ward.calls.ticket({ actId }))
  const heard = await Promise.all([ward, phone, ana].map(clinic.listen))
  const revoked = () => heard.map((one) => one.revoked)
  const standing = () =>
    Promise.all([ward, phone, ana, ben].map((one) => one.sessions.current().then(outcome)))

  await must(ben.sessions.endOne({ sessionId: ward.device.id }))
  await must(ben.sessions.endOthers())
  expect(await standing()).toEqual(['ok', 'ok', 'ok', 'ok'])
  expect((await must(ben.sessions.list())).items).toHaveLength(1)

  await must(ana.sessions.endOne({ sessionId: ward.device.id }))
  expect(await standing()).toEqual(['signed_out', 'ok', 'ok', 'ok'])
  await expect
    .poll(() => [seat.ending(), ...revoked()], { timeout: 5 * SECOND })
    .toEqual(['signed_out', true, false, false])

  await must(ana.sessions.endOthers())
  expect(await standing()).toEqual(['signed_out', 'signed_out', 'ok', 'ok'])
  await expect.poll(revoked, { timeout: 5 * SECOND }).toEqual([true, true, false])
  const trail = clinic.db
    .selectFrom('auditEvents')
    .select('actorId')
    .where('action', '=', 'devices_signed_out')
  expect(await trail.execute()).toEqual([{ actorId: ana.id }, { actorId: ana.id }])
})

test('the list is paged, and leaves out sessions that ran out', async ({ clinic }) => {
  const [ana] = await clinic.verified('ana')
  await transact(clinic.server.services, { me: null }, async (tx) => {
    for (let count = 0; count < 30; count++) await startSession(tx, ana.id, count < 24)
  })
  clinic.clock.advance(DAY)

  const devices = (await allPages(ana.sessions.list)).flat()

  expect(new Set(devices.map(({ id }) => id)).size).toBe(25)
  expect(devices.map(({ isCurrent }) => isCurrent).filter(Boolean)).toHaveLength(1)
})
