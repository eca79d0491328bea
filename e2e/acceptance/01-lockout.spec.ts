import { MINUTE } from '@telemed/domain/time'
import { button, field, signIn, text, title } from '../support/steps'
import { expect, test } from '../support/test'

const LOCKED = 'Too many failed attempts. Try again in 15 minutes or reset your password.'

test('five wrong passwords lock the account for 15 minutes', async ({ clinic, visit }) => {
  const { email } = await clinic.professional('ana')
  const page = await visit(null)
  for (let attempt = 1; attempt < 5; attempt++) {
    await Promise.all([page.waitForResponse('**/api/sessions'), signIn(page, email, `wrong-${attempt}`)])
    await expect(text(page, 'Wrong e-mail address or password.')).toBeVisible()
  }
  await signIn(page, email, 'wrong-5')
  await expect(page.getByRole('alert')).toHaveText(LOCKED)
  await expect(button(page, 'Sign in')).toBeDisabled()
  await expect(field(page, 'Password')).not.toBeEditable()
  await expect(button(page, 'Forgot password')).toBeEnabled()

  await clinic.advance(14 * MINUTE)
  await page.reload()
  await signIn(page, email)
  await expect(page.getByRole('alert')).toHaveText(LOCKED)

  await clinic.advance(MINUTE)
  await page.reload()
  await signIn(page, email)
  await expect(title(page, 'Today')).toBeVisible()
})
