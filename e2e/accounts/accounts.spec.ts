import { PASSWORD } from '../../apps/server/testing/clinic'
import { button, choose, cutOff, dialog, field, fill, signIn, text, title } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

const NEW_PASSWORD = 'walnut-ferry-compass-17'

test('an address is one account, one mail and one counter, however it is typed', async ({
  clinic,
  visit,
}) => {
  const page = await visit(null, '/register', PHONE)
  async function register(email: string) {
    await fill(page, { 'First name': 'Anne', 'Last name': 'Durand', 'E-mail': email, Password: PASSWORD })
    await field(page, 'Professional ID (RPPS)').fill('999 0000 0029')
    await choose(page, 'Physician')
    await button(page, 'Create an account').click()
  }
  await register('Anne.Durand@Example.test')
  await button(page, 'Continue').click()
  await button(page, 'Sign out').click()

  await button(page, 'Create an account').click()
  await register(' anne.durand@EXAMPLE.test ')
  await expect(text(page, 'An account already uses this e-mail address.')).toBeVisible()
  await button(page, 'Back to sign in').click()

  for (const email of ['ANNE.durand@', ' anne.DURAND@', 'anne.durand@', 'Anne.Durand@', '  aNNe.durand@']) {
    await Promise.all([
      page.waitForResponse('**/api/sessions'),
      signIn(page, `${email}example.TEST `, 'wrong'),
    ])
    await expect(page.getByRole('alert')).toBeVisible()
  }
  await expect(text(page, 'Too many failed attempts.')).toBeVisible()

  await button(page, 'Forgot password').click()
  await field(page, 'E-mail').fill(' ANNE.DURAND@example.test')
  await button(page, 'Send the link').click()
  await expect(text(page, 'Check your mail')).toBeVisible()
  const mail = await clinic.mailTo('anne.durand@example.test')
  expect(mail.map(({ subject }) => subject)).toEqual([
    'Reset your Telemed password',
    'Confirm your e-mail address',
  ])

  await page.goto(`/reset#token=${await clinic.tokenMailedTo('anne.durand@example.test', 'reset')}`)
  await field(page, 'New password').fill(NEW_PASSWORD)
  await button(page, 'Set password').click()
  await button(page, 'Continue').click()
  await signIn(page, 'Anne.Durand@example.Test ', NEW_PASSWORD)
  await expect(text(page, 'Waiting for verification')).toBeVisible()
})

test('a reset link outlives a mail scanner, works once, and signs every device out', async ({
  clinic,
  visit,
}) => {
  const ana = await clinic.professional('ana')
  await clinic.stranger.accounts.requestReset({ email: ana.email })
  const link = `/reset#token=${await clinic.tokenMailedTo(ana.email, 'reset')}`
  const [scanner, elsewhere] = await Promise.all([visit(null, link), visit(ana)])
  await expect(title(scanner, 'Choose a new password')).toBeVisible()
  await expect(title(elsewhere, 'Today')).toBeVisible()

  const page = await visit(null, link)
  await field(page, 'New password').fill('password1234')
  await button(page, 'Set password').click()
  await expect(text(page, 'This password is too common.')).toBeVisible()
  await field(page, 'New password').fill(NEW_PASSWORD)
  await button(page, 'Set password').click()
  await expect(text(page, 'Your password is changed')).toBeVisible()
  await expect(title(elsewhere, 'Sign in')).toBeVisible({ timeout: 5000 })
  await signIn(elsewhere, ana.email, NEW_PASSWORD)
  await expect(title(elsewhere, 'Today')).toBeVisible()

  await field(scanner, 'New password').fill(`${NEW_PASSWORD}-again`)
  await button(scanner, 'Set password').click()
  await expect(text(scanner, 'This link has expired or was already used.')).toBeVisible()
})

test('changing the password asks for the current one, and keeps this device alone', async ({
  clinic,
  visit,
}) => {
  const ana = await clinic.professional('ana')
  const [page, elsewhere] = await Promise.all([visit(ana, '/profile'), visit(null)])
  await signIn(elsewhere, ana.email)
  await expect(title(elsewhere, 'Today')).toBeVisible()

  await button(page, 'Change password').click()
  await fill(dialog(page), { 'Current password': 'not-the-right-one', 'New password': NEW_PASSWORD })
  await button(page, 'Save').click()
  await expect(text(page, 'This is not your current password.')).toBeVisible()
  await field(page, 'Current password').fill(PASSWORD)
  await button(page, 'Save').click()
  await expect(text(page, 'Password changed.')).toBeVisible()

  await signIn(elsewhere, ana.email, NEW_PASSWORD)
  await expect(title(elsewhere, 'Today')).toBeVisible()
  await page.reload()
  await expect(title(page, 'Profile')).toBeVisible()
})

test('sign-in says when it is unavailable, and then leads to the link that was opened', async ({
  clinic,
  visit,
}) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const page = await visit(null, `/acts/${actId}`)
  await expect(title(page, 'Sign in')).toBeVisible()
  await page.reload()
  await expect(title(page, 'Sign in')).toBeVisible()

  await clinic.restart(async () => {
    await signIn(page, ana.email)
    await expect(page.getByText('Sign-in unavailable, retry', { exact: true })).toBeVisible()
  })
  await button(page, 'Retry').click()
  await expect(text(page, 'Dr Paul Test is asking for your opinion')).toBeVisible()
  await expect(page).toHaveURL(`/acts/${actId}`)
})

for (const server of ['reachable', 'unreachable']) {
  test(`signing out empties every tab, with the server ${server}`, async ({ clinic, visit }) => {
    const ana = await clinic.professional('ana')
    await clinic.patient(ana)
    const page = await visit(null, '/profile')
    await signIn(page, ana.email)
    await expect(title(page, 'Profile')).toBeVisible()
    const second = await page.context().newPage()
    await second.goto('/patients')
    await expect(text(second, 'BERNARD Louis')).toBeVisible()
    const [{ value: token }] = await page.context().cookies()

    const mend = server === 'unreachable' ? await cutOff(page) : () => {}
    await button(page, 'Sign out').click()
    for (const tab of [page, second]) {
      await expect(title(tab, 'Sign in')).toBeVisible({ timeout: 5000 })
      expect(await tab.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(ana.id)
    }

    mend()
    await expect.poll(async () => (await clinic.withToken(token).sessions.current()).code).toBe('signed_out')
    await page.reload()
    await expect(title(page, 'Sign in')).toBeVisible()
  })
}

test('the language follows the device until the switch is used', async ({ clinic, visit }) => {
  const ana = await clinic.professional('ana', { competences: ['cardiology'] })
  await clinic.patient(ana)
  const page = await visit(null, '/patients', { locale: 'fr-CA' })
  await fill(page, { 'E-mail': ana.email, 'Mot de passe': PASSWORD })
  await button(page, 'Se connecter').click()
  await expect(text(page, 'né le 12 mars 1952')).toBeVisible()
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr')

  await button(page, 'Profil').click()
  await expect(button(page, 'Retirer Cardiologie')).toBeVisible()
  await choose(page, 'English')
  await expect(button(page, 'Remove Cardiology')).toBeVisible()
  await page.reload()
  await expect(text(page, 'born 12 March 1952')).toBeVisible()
  await expect(page.locator('html')).toHaveAttribute('lang', 'en')
})
