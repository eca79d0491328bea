import { must } from '@telemed/client/result'
import { DAY, HOUR, SECOND } from '@telemed/domain/time'
import { onTestFinished } from 'vitest'
import { Undeliverable } from '#platform/mailer'
import { expect, test } from '#testing/test'
import { transact } from '../transaction'
import { mailSweep } from './mail'
import { enqueue } from './queue'

/** Stands in for the mail server, and returns the subjects that it was offered. */
function mailServer({ server: { services } }, receive = async () => {}) {
  const { mailer } = services
  const offered = []
  services.mailer = (mail) => {
    offered.push(mail.subject)
    return receive()
  }
  onTestFinished(async () => {
    services.mailer = mailer
    await services.db.deleteFrom('outbox').execute()
  })
  return offered
}

function send(clinic, subjects, then = () => {}) {
  return transact(clinic.server.services, { me: null }, async (tx) => {
    for (const subject of subjects)
      await enqueue(tx, { kind: 'mail', mail: { to: 'a@example.test', subject, text: 'A link' } })
    then()
  })
}

const waiting = (clinic) => clinic.db.selectFrom('outbox').selectAll().execute()

test('each job runs once, though several sweeps compete', async ({ clinic }) => {
  const offered = mailServer(clinic)
  const subjects = Array.from({ length: 35 }, (_, index) => `Mail ${index}`)

  await send(clinic, subjects)
  await Promise.all([clinic.server.sweep(), ...[1, 2, 3].map(() => mailSweep.run(clinic.server.services))])

  expect(offered.sort()).toEqual(subjects.sort())
  expect(await waiting(clinic)).toEqual([])
})

test('an action that rolls back sends nothing', async ({ clinic }) => {
  const offered = mailServer(clinic)

  const failing = send(clinic, ['Never'], () => {
    throw new Error('Refused')
  })

  await expect(failing).rejects.toThrow('Refused')
  await clinic.server.sweep()
  expect(offered).toEqual([])
})

test('a failed delivery waits, and is tried again until it goes', async ({ clinic }) => {
  let isDown = true
  const offered = mailServer(clinic, async () => {
    if (isDown) throw new Error('Down')
  })

  await send(clinic, ['Hello'])
  await clinic.advance(0)
  await clinic.advance(10 * SECOND)
  expect(offered).toHaveLength(1)

  isDown = false
  await clinic.advance(21 * SECOND)
  await clinic.advance(HOUR)
  expect(offered).toHaveLength(2)
  expect(await waiting(clinic)).toEqual([])
})

test('“Try again” leaves alone a mail that is on its way, which another server would send too', async ({
  clinic,
}) => {
  const { operator } = await clinic.operator()
  let receive = () => Promise.reject(new Error('Down'))
  const offered = mailServer(clinic, () => receive())
  await send(clinic, ['Hello'])
  await clinic.advance(0)

  let accept: () => void
  const accepted = new Promise((resolve) => {
    accept = resolve
  })
  receive = () => (offered.length === 2 ? accepted : Promise.resolve())
  await must(operator.retryDeliveries())
  const slowServer = mailSweep.run(clinic.server.services)
  await expect.poll(() => offered).toHaveLength(2)
  const [{ nextTryAt }] = (await must(operator.deliveries({ group: 'delayed' }))).items
  await must(operator.retryDeliveries())
  await mailSweep.run(clinic.server.services)
  accept()
  await slowServer

  expect(offered).toHaveLength(2)
  expect(nextTryAt <= clinic.clock.now()).toBe(true)
})

for (const [cause, error, attempts] of [
  ['is refused for good', new Undeliverable(), 1],
  ['fails for a day', new Error('Down'), 30],
]) {
  test(`a mail that ${cause} is given up, and only its kind is kept, for 30 days`, async ({ clinic }) => {
    const offered = mailServer(clinic, () => Promise.reject(error))

    await send(clinic, ['Hello'])
    for (let hour = 0; hour < 35; hour++) await clinic.advance(HOUR)

    expect(offered).toHaveLength(attempts)
    const left = (await waiting(clinic)).map(({ runAt, job, failure }) => ({ runAt, job, failure }))
    expect(left).toEqual([{ runAt: null, job: { kind: 'mail' }, failure: 'Error' }])

    await clinic.advance(28 * DAY)
    expect(await waiting(clinic)).toHaveLength(1)
    await clinic.advance(DAY)
    expect(await waiting(clinic)).toEqual([])
  })
}
