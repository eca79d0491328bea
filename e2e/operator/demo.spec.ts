import { DEMO_PASSWORD } from '@telemed/contract/demo'
import { freshStorage } from '../../apps/server/testing/storage'
import { withProgram } from '../support/program'
import { button, dialog, field, signIn, text, title } from '../support/steps'
import { expect, test } from '../support/test'

test('the demo’s banner moves the clock and shows the mail', async ({ page }) => {
  const storage = await freshStorage('embedded')
  await withProgram(['demo', '--data', `${storage.dataDir}/demo`, '--port', '0'], {}, async (printed) => {
    await page.goto(printed.match(/http:\S+/)[0])
    await expect(text(page, 'Everyone here is fictional.')).toBeVisible()
    await signIn(page, 'gp@demo.test', DEMO_PASSWORD)
    const urgent = button(page, /Urgent.*Asked of/)
    await expect(urgent.first()).toBeVisible()
    await expect(page.getByRole('progressbar')).toHaveCount(0)
    const expired = await button(page, /Expired/).count()
    const due = await urgent.count()

    await button(page, 'Demo tools').click()
    await button(page, '+25 h').click()
    await button(dialog(page), 'Close').click()
    // The urgent requests, and the consultation that nobody joined.
    await expect(button(page, /Expired/)).toHaveCount(expired + due + 1)

    await button(page, 'Profile').click()
    await button(page, 'Sign out').click()
    await button(page, 'Forgot password').click()
    await field(page, 'E-mail').fill('gp@demo.test')
    await button(page, 'Send the link').click()
    await expect(text(page, 'Check your mail')).toBeVisible()
    await button(page, 'Demo tools').click()
    await button(page.getByRole('listitem').filter({ hasText: 'Reset your' }), 'Open the link').click()
    await expect(title(page, 'Choose a new password')).toBeVisible()
  }).finally(storage.remove)
})
