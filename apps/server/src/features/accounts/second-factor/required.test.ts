import { must } from '@telemed/client/result'
import { api, namedEndpoints } from '@telemed/contract/api'
import { afterAll, beforeAll } from 'vitest'
import { type Clinic, openClinic, outcome, PASSWORD } from '#testing/clinic'
import { consultation, joinRoom } from '#testing/features/consultations'
import { enrol } from '#testing/features/second-factor'
import { rawSocket } from '#testing/raw-socket'
import { engine, expect, test } from '#testing/test'

let clinic: Clinic
beforeAll(async () => {
  clinic = await openClinic(engine, { TELEMED_SECOND_FACTOR: 'required' })
})
afterAll(() => clinic.close())

test('until it is set up, a session can only set it up, stay open or sign out', async () => {
  const [[ana], operator] = [await clinic.verified('ana'), await clinic.operator()]
  const needSession = namedEndpoints(api).filter(([, { callers }]) => !['anyone', 'guest'].includes(callers))

  // Both sessions were opened without a sign-in, as one from before the rule would have been.
  for (const member of [ana, operator]) {
    const open = []
    for (const [name] of needSession.filter(([name]) => name !== 'sessions.end')) {
      const [group, action] = name.split('.')
      if (outcome(await member[group][action]({})) !== 'second_factor_required') open.push(name)
    }
    expect(open).toEqual([
      'sessions.current',
      'sessions.keepAlive',
      'secondFactor.begin',
      'secondFactor.confirm',
    ])
    await expect(rawSocket(clinic, member)).rejects.toThrow('403')
    expect(await must(member.sessions.current())).toMatchObject({ mustSetUpFactor: true })
  }
  const again = await must(
    clinic.stranger.sessions.create({ email: ana.email, password: PASSWORD, bearer: true }),
  )
  expect(again.mustSetUpFactor).toBe(true)
  await must(clinic.withToken(again.token).sessions.end())

  await enrol(clinic, ana)
  expect(await must(ana.sessions.current())).toMatchObject({ mustSetUpFactor: false })
  await clinic.patient(ana)
  await rawSocket(clinic, ana)
  expect(outcome(await ana.secondFactor.disable({ password: PASSWORD }))).toBe('not_allowed')
})

test('a socket, a call and an unused ticket do not outlast the factor', async () => {
  const [ana] = await clinic.verified('ana')
  await enrol(clinic, ana)
  const { actId } = await consultation(clinic, { from: ana })
  const [heard, seat] = [await clinic.listen(ana), await joinRoom(clinic, ana.calls.ticket({ actId }))]
  const ticket = await ana.calls.ticket({ actId })
  await clinic.server.sweep()
  expect([heard.revoked, seat.ending()]).toEqual([false, undefined])

  // As a server that does not require one would, while the setting is being rolled out.
  await clinic.db.deleteFrom('secondFactors').where('accountId', '=', ana.id).execute()
  await clinic.server.sweep()

  await expect.poll(() => [heard.revoked, seat.ending()]).toEqual([true, 'signed_out'])
  expect((await joinRoom(clinic, ticket)).ending()).toBe('signed_out')
})
