import { must } from '@telemed/client/result'
import { HOUR, MINUTE } from '@telemed/domain/time'
import { outcome, PASSWORD, registration } from '#testing/clinic'
import { expect, test } from '#testing/test'

const password = 'walnut-meadow-trumpet-7'

const signIn = (clinic, email, typed) =>
  clinic.stranger.sessions.create({ email, password: typed, bearer: true })
const finish = (clinic, token, chosen = password) =>
  clinic.stranger.accounts.finishReset({ token, password: chosen })

async function resetToken(clinic, email) {
  await must(clinic.stranger.accounts.requestReset({ email }))
  return clinic.tokenMailedTo(email, 'reset')
}

const problemWith = async (clinic, chosen) =>
  (await clinic.stranger.accounts.register(registration({ password: chosen }))).fields?.password.code

test.for([
  'password1234',
  'Password123!',
  '123456789012',
  'aaaaaaaaaaaa',
  'qwertyuiop12',
  'azertyuiop123',
  'motdepasse123',
  'Motdepasse2026',
  'Telemed2026!',
  'Password2026!',
  'Marseille2026',
  'passwordpassword',
  'administrateur',
  'bonjourbonjour',
])('%s is refused as common', async (chosen, { clinic }) => {
  expect(await problemWith(clinic, chosen)).toBe('common_password')
})

test.for([
  'correct horse battery staple',
  'le chat dort sur le canapé',
  'my dog likes long walks',
  'bonjour docteur, il pleut à Nantes',
  'kT7vq2Lm9xRw',
  '我的猫喜欢在阳光下睡午觉啊',
  'the quiet river turns north past the old mill, and '.repeat(3).slice(0, 128),
])('%s is accepted', async (chosen, { clinic }) => {
  expect(await problemWith(clinic, chosen)).toBeUndefined()
})

test('a password has 12 to 128 characters', async ({ clinic }) => {
  expect(await problemWith(clinic, 'kT7vq2Lm9xR')).toBe('too_short')
  expect(await problemWith(clinic, 'kT7'.repeat(43))).toBe('too_long')
})

test('accents match however the keyboard composes them, and spaces count', async ({ clinic }) => {
  const form = registration({ password: ' été à Noël sous la pluie '.normalize('NFC') })
  await must(clinic.stranger.accounts.register(form))

  expect(outcome(await signIn(clinic, form.email, form.password.normalize('NFD')))).toBe('ok')
  expect(outcome(await signIn(clinic, form.email, form.password.trim()))).toBe('wrong_credentials')
})

test('a reset works during a lock, lifts it, and signs out every device', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  for (let count = 0; count < 5; count++) await signIn(clinic, gp.email, 'wrong')

  await must(finish(clinic, await resetToken(clinic, gp.email)))

  expect(outcome(await gp.sessions.current())).toBe('signed_out')
  expect(outcome(await signIn(clinic, gp.email, PASSWORD))).toBe('wrong_credentials')
  expect(outcome(await signIn(clinic, gp.email, password))).toBe('ok')
})

test('a reset link survives a scanner and a refused password, and works once', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const earlier = await resetToken(clinic, gp.email)
  const token = await resetToken(clinic, gp.email)
  await fetch(`${clinic.url}/reset#token=${token}`)

  for (const refused of ['password1234', gp.email])
    expect(outcome(await finish(clinic, token, refused))).toBe('invalid')
  const results = await Promise.all([finish(clinic, token), finish(clinic, token)])

  expect(results.map(outcome).sort()).toEqual(['link_expired', 'ok'])
  expect(outcome(await finish(clinic, earlier))).toBe('link_expired')
})

test('a reset link lasts 30 minutes', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const tokens = [await resetToken(clinic, gp.email), await resetToken(clinic, ana.email)]

  clinic.clock.advance(29 * MINUTE)
  expect(outcome(await finish(clinic, tokens[0]))).toBe('ok')
  clinic.clock.advance(MINUTE)
  expect(outcome(await finish(clinic, tokens[1]))).toBe('link_expired')
})

test('a confirmation link resets no password', async ({ clinic }) => {
  const form = registration()
  await must(clinic.stranger.accounts.register(form))

  expect(outcome(await finish(clinic, await clinic.tokenMailedTo(form.email, 'confirm')))).toBe(
    'link_expired',
  )
})

test('an unknown address gets the same answer and no mail; a known one, five mails an hour', async ({
  clinic,
}) => {
  const [{ email }] = await clinic.verified('gp')
  const ask = (address) => clinic.stranger.accounts.requestReset({ email: address })

  for (let count = 0; count < 7; count++) expect(await ask(email)).toEqual(await ask('nobody@example.test'))
  expect(await clinic.mailTo('nobody@example.test')).toEqual([])
  expect(await clinic.mailTo(email)).toHaveLength(5)

  clinic.clock.advance(HOUR)
  await ask(email)
  expect(await clinic.mailTo(email)).toHaveLength(6)
})

test('changing the password signs out the other devices and voids reset links', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const phone = clinic.withToken((await must(signIn(clinic, gp.email, PASSWORD))).token)
  const token = await resetToken(clinic, gp.email)

  await must(gp.accounts.changePassword({ currentPassword: PASSWORD, password }))

  expect([await gp.sessions.current(), await phone.sessions.current()].map(outcome)).toEqual([
    'ok',
    'signed_out',
  ])
  expect(outcome(await finish(clinic, token))).toBe('link_expired')
  expect(outcome(await signIn(clinic, gp.email, password))).toBe('ok')
})

test('a wrong current password is named, and counts toward the lockout', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const guess = () => gp.accounts.changePassword({ currentPassword: 'wrong', password })

  for (let count = 0; count < 4; count++) {
    expect(await guess()).toMatchObject({
      status: 400,
      fields: { currentPassword: { code: 'wrong_password' } },
    })
  }
  expect(outcome(await guess())).toBe('locked')
})
