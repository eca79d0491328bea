import { must } from '@telemed/client/result'
import { PASSWORD } from '#testing/clinic'
import { enrol } from '#testing/features/second-factor'
import { handOver, telemed } from '#testing/processes/process'
import { expect, test } from '#testing/test'

test('the command line rescues an operator who is locked out of a server that requires a factor', async ({
  clinic,
}) => {
  const operator = await clinic.operator()
  const { wrong } = await enrol(clinic, operator)
  const signIn = (code?: string) =>
    clinic.stranger.sessions.create({ email: operator.email, password: PASSWORD, code })
  for (let count = 0; count < 5; count++) await signIn(wrong())
  const reset = (email) => telemed(clinic.storage, ['professionals', 'reset-second-factor', email])

  await handOver(clinic, async (start) => {
    await start({ env: { TELEMED_SECOND_FACTOR: 'required' } })
    expect(await signIn()).toMatchObject({ code: 'locked' })

    expect(await reset(` ${operator.email.toUpperCase()}`)).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('is signed out everywhere'),
    })

    expect(await must(signIn())).toMatchObject({ mustSetUpFactor: true })
    expect(await operator.sessions.current()).toMatchObject({ code: 'signed_out' })
    expect(await reset('nobody@example.test')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account has the e-mail address nobody@example.test.'),
    })
  })
})
