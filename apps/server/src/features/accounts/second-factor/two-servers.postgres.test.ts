import { must } from '@telemed/client/result'
import { SECOND } from '@telemed/domain/time'
import { onTestFinished } from 'vitest'
import { checkedClient } from '#testing/checked-client'
import { outcome, PASSWORD } from '#testing/clinic'
import { enrol } from '#testing/features/second-factor'
import { rawSocket } from '#testing/raw-socket'
import { expect, test } from '#testing/test'
import { startServer } from '../../../server'

test('across two servers a code works once, and a remote sign-out holds within 5 seconds', async ({
  clinic,
}) => {
  const { config, clock, log } = clinic.server.services
  const other = await startServer({ config: { ...config, port: 0 }, clock, log, onFatal: console.error })
  onTestFinished(() => other.close())
  const [ana] = await clinic.verified('ana')
  const { next, recoveryCodes } = await enrol(clinic, ana)
  const clients = [clinic.stranger, checkedClient(() => other.url)]

  let token = ''
  for (const recoveryCode of recoveryCodes.slice(0, 4)) {
    for (const code of [next(), recoveryCode]) {
      const input = { email: ana.email, password: PASSWORD, code, bearer: true }
      const results = await Promise.all(clients.map((client) => client.sessions.create(input)))
      expect(results.map(outcome).sort()).toEqual(['ok', 'wrong_code'])
      token = results.find(({ ok }) => ok).value.token
    }
  }

  const { socket } = await rawSocket(other, { token })
  await must(ana.sessions.endOthers())
  await expect.poll(() => socket.readyState, { timeout: 5 * SECOND }).toBe(socket.CLOSED)
})
