import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { DAY } from '@telemed/domain/time'
import { outcome, PASSWORD, registration } from '#testing/clinic'
import { expect, test } from '#testing/test'

async function registered(clinic, fields) {
  const form = registration(fields)
  await must(clinic.stranger.accounts.register(form))
  const session = await must(clinic.stranger.sessions.create({ ...form, bearer: true }))
  return { ...clinic.withToken(session.token), ...session.professional }
}

const profileOf = async (member) => (await must(member.sessions.current())).professional

test('a new account is pending, whatever it claims, and has its profile alone', async ({ clinic }) => {
  const anne = await registered(clinic, { professionalId: '999 000 000 11', status: 'verified' })

  expect(anne).toMatchObject({
    status: 'pending',
    professionalId: '99900000011',
    profileSetUp: false,
    emailConfirmed: false,
  })
  expect(await must(anne.profile.update({ profileSetUp: true, status: 'verified' }))).toMatchObject({
    status: 'pending',
    profileSetUp: true,
  })
  expect(await anne.home.get()).toMatchObject({ status: 403, code: 'not_verified' })
})

test('an address is one account with one mail, whatever its case and spaces', async ({ clinic }) => {
  const form = registration({ email: 'Anne.Durand@Example.test' })
  const { accounts, sessions } = clinic.stranger

  expect((await Promise.all([accounts.register(form), accounts.register(form)])).map(outcome)).toEqual([
    'ok',
    'ok',
  ])
  expect(
    outcome(await accounts.register({ ...form, id: randomUUID(), email: ' ANNE.durand@example.test' })),
  ).toBe('email_taken')
  expect(outcome(await accounts.register({ ...form, email: 'other@example.test' }))).toBe('id_conflict')
  expect(await clinic.mailTo('anne.durand@example.test')).toHaveLength(1)
  expect(outcome(await sessions.create({ email: ' anne.DURAND@example.test ', password: PASSWORD }))).toBe(
    'ok',
  )

  await must(accounts.requestReset({ email: 'ANNE.DURAND@EXAMPLE.TEST ' }))
  expect(await clinic.mailTo('anne.durand@example.test')).toHaveLength(2)
})

test('every faulty field of the form is named at once', async ({ clinic }) => {
  const form = registration({
    email: 'anne@',
    firstName: '  ',
    profession: 'wizard',
    professionalId: '1234567890',
  })

  expect((await clinic.stranger.accounts.register(form)).fields).toEqual({
    email: { code: 'not_an_email' },
    firstName: { code: 'required' },
    profession: { code: 'not_a_choice' },
    professionalId: { code: 'not_a_professional_id' },
  })
})

test('the mailed link confirms the address, for 7 days', async ({ clinic }) => {
  const anne = await registered(clinic)
  const token = await clinic.tokenMailedTo(anne.email, 'confirm')

  await must(clinic.stranger.accounts.confirmEmail({ token }))
  expect(await profileOf(anne)).toMatchObject({ emailConfirmed: true, status: 'pending' })

  expect(outcome(await clinic.stranger.accounts.confirmEmail({ token }))).toBe('ok')
  clinic.clock.advance(7 * DAY)
  expect(outcome(await clinic.stranger.accounts.confirmEmail({ token }))).toBe('link_expired')
})

test('mail follows the chosen language, and is sent again five times an hour at most', async ({ clinic }) => {
  const anne = await registered(clinic, { language: 'fr' })
  expect(await clinic.mailTo(anne.email)).toMatchObject([{ subject: 'Confirmez votre adresse e-mail' }])

  await must(anne.accounts.setLanguage({ language: 'en' }))
  for (let count = 0; count < 5; count++) await must(anne.accounts.resendConfirmation())

  expect(await anne.accounts.resendConfirmation()).toMatchObject({ status: 429, code: 'too_fast' })
  expect((await clinic.mailTo(anne.email))[0].subject).toBe('Confirm your e-mail address')
})

test('a profile changes only in the fields that are sent, and takes listed competences alone', async ({
  clinic,
}) => {
  const [ana] = await clinic.verified('ana')

  await must(ana.profile.update({ competences: ['cardiology', 'wound-care', 'cardiology'] }))
  await must(ana.profile.update({ acceptsExpertise: false }))

  expect(await ana.profile.update({ competences: ['alchemy'] })).toMatchObject({ status: 400 })
  expect(await must(ana.profile.update({}))).toMatchObject({
    competences: ['cardiology', 'wound-care'],
    acceptsExpertise: false,
  })
})

test('a pending person corrects their identity at once; a verified one asks, and can take it back', async ({
  clinic,
}) => {
  const [anne, ana] = [await registered(clinic), await clinic.professional('ana')]
  const before = await profileOf(ana)

  expect(await must(anne.profile.changeIdentity(registration({ lastName: 'Morel' })))).toMatchObject({
    lastName: 'Morel',
    requestedIdentity: null,
  })
  expect(await must(ana.profile.changeIdentity({ ...before, lastName: 'Morel' }))).toMatchObject({
    lastName: 'Test',
    status: 'verified',
    requestedIdentity: { lastName: 'Morel' },
  })
  expect(await must(ana.profile.changeIdentity(before))).toEqual(before)
})
