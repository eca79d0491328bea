import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { vi } from 'vitest'
import { outcome, PASSWORD } from '#testing/clinic'
import { codeOf, enrol, wrongCode } from '#testing/features/second-factor'
import { expect, test } from '#testing/test'
import { stepOf } from './codes'

// The real function, counted.
vi.mock('./codes', async (original) => {
  const codes = await original()
  return { ...codes, stepOf: vi.fn(codes.stepOf) }
})

const password = PASSWORD
const signIn = (clinic, { email }, code?: string, fields = {}) =>
  clinic.stranger.sessions.create({ email, password, code, bearer: true, ...fields })

/** The outcomes of signing in with each code in turn. */
async function attempts(clinic, member, codes) {
  const outcomes = []
  for (const code of codes) outcomes.push(outcome(await signIn(clinic, member, code)))
  return outcomes
}

async function trail({ db }, { id }) {
  const rows = db.selectFrom('auditEvents').select(['action', 'actorId']).where('accountId', '=', id)
  return (await rows.where('action', '!=', 'verified').orderBy('seq').execute()).map(Object.values)
}

test('a key counts only once its first code is given, by the device that asked for it, in time', async ({
  clinic,
}) => {
  const [ana] = await clinic.verified('ana')
  const late = await must(ana.secondFactor.begin({ password }))
  clinic.clock.advance(30 * MINUTE)
  expect(outcome(await ana.secondFactor.confirm({ code: codeOf(clinic, late.secret) }))).toBe('setup_expired')

  const { secret } = await must(ana.secondFactor.begin({ password }))
  const other = await must(signIn(clinic, ana))
  const [phone, heard] = [clinic.withToken(other.token), await clinic.listen(other)]
  const code = codeOf(clinic, secret)
  expect(outcome(await phone.secondFactor.confirm({ code }))).toBe('setup_expired')
  expect((await ana.secondFactor.confirm({ code: wrongCode(clinic, secret) })).fields).toEqual({
    code: { code: 'wrong_code' },
  })
  expect(await must(ana.secondFactor.get())).toEqual({
    isRequired: false,
    setUpAt: null,
    recoveryCodesLeft: 0,
  })

  await must(ana.secondFactor.confirm({ code }))
  await must(ana.secondFactor.confirm({ code }))

  expect(await trail(clinic, ana)).toEqual([['second_factor_enabled', ana.id]])
  expect(outcome(await phone.sessions.current())).toBe('signed_out')
  await expect.poll(() => heard.revoked).toBe(true)
  expect(await signIn(clinic, ana)).toMatchObject({ status: 401, code: 'code_required' })
  expect(outcome(await signIn(clinic, ana, late.recoveryCodes[0]))).toBe('wrong_code')
})

test('a code works once, however it is typed, also when sent in parallel', async ({ clinic }) => {
  const [ana] = await clinic.verified('ana')
  const { first, next, recoveryCodes } = await enrol(clinic, ana)
  expect(outcome(await signIn(clinic, ana, first))).toBe('wrong_code')

  for (const gap of [' ', '-', '\u00a0', '\u2011', '\u200b'])
    await must(signIn(clinic, ana, ` ${next().replace(/.../, `$&${gap}`)}\n`))
  await must(signIn(clinic, ana, recoveryCodes[0].toLowerCase().replaceAll('-', ' ')))
  await must(signIn(clinic, ana, recoveryCodes[1].replaceAll('-', '')))
  expect((await signIn(clinic, ana, '12345')).fields).toEqual({ code: { code: 'not_a_factor_code' } })

  for (const code of [next(), recoveryCodes[2]]) {
    const results = await Promise.all([1, 2].map(() => signIn(clinic, ana, code)))
    expect(results.map(outcome).sort()).toEqual(['ok', 'wrong_code'])
  }
  expect(await must(ana.secondFactor.get())).toMatchObject({ recoveryCodesLeft: 7 })

  const code = next()
  expect(outcome(await signIn(clinic, ana, code, { password: 'wrong' }))).toBe('wrong_credentials')
  await must(signIn(clinic, ana, code))
})

test('wrong codes lock, and the right password neither counts nor clears the count', async ({ clinic }) => {
  const [ana] = await clinic.verified('ana')
  const { wrong, next, recoveryCodes } = await enrol(clinic, ana)
  const fourWrong = async () => {
    for (let count = 0; count < 4; count++) {
      expect(await attempts(clinic, ana, [wrong(), undefined, undefined])).toEqual([
        'wrong_code',
        'code_required',
        'code_required',
      ])
    }
  }

  await fourWrong()
  await must(signIn(clinic, ana, next()))

  await fourWrong()
  await must(ana.secondFactor.begin({ password }))
  await must(ana.accounts.changePassword({ currentPassword: password, password }))
  expect(await attempts(clinic, ana, [wrong(), next(), recoveryCodes[0], undefined])).toEqual(
    Array(4).fill('locked'),
  )

  clinic.clock.advance(15 * MINUTE)
  await must(signIn(clinic, ana, recoveryCodes[0]))
})

test('fifty parallel wrong codes get at most five checks, among any number of right passwords', async ({
  clinic,
}) => {
  const [ana] = await clinic.verified('ana')
  const { wrong } = await enrol(clinic, ana)
  vi.mocked(stepOf).mockClear()

  await Promise.all(Array.from({ length: 100 }, (_, n) => signIn(clinic, ana, n % 2 ? wrong() : undefined)))
  await attempts(clinic, ana, Array(5).fill(wrong()))

  expect(stepOf).toHaveBeenCalledTimes(5)
})

test('each change needs the password, under the lockout', async ({ clinic }) => {
  const [ana] = await clinic.verified('ana')
  const { next } = await enrol(clinic, ana)
  const { begin, renewCodes, disable } = ana.secondFactor

  for (const change of [begin, renewCodes, disable, begin])
    expect((await change({ password: 'wrong' })).fields).toEqual({ password: { code: 'wrong_password' } })
  expect(outcome(await disable({ password: 'wrong' }))).toBe('locked')
  expect(outcome(await disable({ password }))).toBe('locked')
  expect(outcome(await signIn(clinic, ana, next()))).toBe('locked')
  expect(await trail(clinic, ana)).toHaveLength(1)
})

test('new codes and a new key void the old ones, and each change is audited and mailed', async ({
  clinic,
}) => {
  const [ana] = await clinic.verified('ana')
  const old = await enrol(clinic, ana)
  const { recoveryCodes: renewed } = await must(ana.secondFactor.renewCodes({ password }))
  expect(await attempts(clinic, ana, [old.recoveryCodes[0], renewed[0]])).toEqual(['wrong_code', 'ok'])

  await must(ana.secondFactor.begin({ password }))
  await must(signIn(clinic, ana, old.next()))
  const fresh = await enrol(clinic, ana)
  expect(await attempts(clinic, ana, [old.next(), renewed[1], fresh.next()])).toEqual([
    'wrong_code',
    'wrong_code',
    'ok',
  ])
  const rows = await Promise.all(
    ['secondFactors', 'sessions'].map((table) => clinic.db.selectFrom(table).selectAll().execute()),
  )
  expect(JSON.stringify(rows).replaceAll('-', '')).not.toContain(fresh.recoveryCodes[0].replaceAll('-', ''))

  await must(ana.secondFactor.disable({ password }))
  await must(ana.secondFactor.disable({ password }))
  await must(signIn(clinic, ana))
  expect(outcome(await ana.secondFactor.renewCodes({ password }))).toBe('no_second_factor')

  expect(await trail(clinic, ana)).toEqual(
    [
      'second_factor_enabled',
      'recovery_codes_renewed',
      'recovery_code_used',
      'second_factor_replaced',
      'second_factor_disabled',
    ].map((action) => [action, ana.id]),
  )
  const mails = await clinic.mailTo(ana.email)
  expect(mails.map(({ subject }) => subject).sort()).toEqual([
    'A recovery code was used',
    'Two-step verification is off',
    'Two-step verification is on',
    'You have new recovery codes',
    'Your authenticator app was changed',
  ])
  for (const secret of [old.secret, fresh.secret, renewed[0]])
    expect(JSON.stringify([mails, clinic.logLines])).not.toContain(secret)
})

test('a password reset does not bypass it', async ({ clinic }) => {
  const [ana] = await clinic.verified('ana')
  const { next } = await enrol(clinic, ana)
  const changed = { password: `new-${PASSWORD}` }

  await must(clinic.stranger.accounts.requestReset({ email: ana.email }))
  const token = await clinic.tokenMailedTo(ana.email, 'reset')
  await must(clinic.stranger.accounts.finishReset({ token, ...changed }))

  expect(outcome(await signIn(clinic, ana, undefined, changed))).toBe('code_required')
  await must(signIn(clinic, ana, next(), changed))
})

test("the operator's reset signs out, lifts the lock and is audited once, and is not for their own", async ({
  clinic,
}) => {
  const [[ana], operator] = [await clinic.verified('ana'), await clinic.operator()]
  const [{ wrong }] = [await enrol(clinic, ana), await enrol(clinic, operator)]
  const heard = await clinic.listen(ana)
  expect((await attempts(clinic, ana, Array(5).fill(wrong()))).at(-1)).toBe('locked')
  const reset = ({ email }) => operator.secondFactor.reset({ email })

  expect(await must(reset(ana))).toEqual({ hadOne: true })

  expect(outcome(await ana.sessions.current())).toBe('signed_out')
  await expect.poll(() => heard.revoked).toBe(true)
  const { token } = await must(signIn(clinic, ana))
  expect(await must(reset(ana))).toEqual({ hadOne: false })
  await must(clinic.withToken(token).sessions.current())
  expect((await trail(clinic, ana)).slice(1)).toEqual([['second_factor_reset', operator.id]])
  expect((await clinic.mailTo(ana.email)).map(({ subject }) => subject)).toContain(
    'Your two-step verification was reset',
  )
  expect(outcome(await reset(operator))).toBe('not_allowed')
  expect(outcome(await reset({ email: 'nobody@example.test' }))).toBe('not_found')
})
