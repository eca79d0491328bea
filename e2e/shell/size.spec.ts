import { PASSWORD } from '../../apps/server/testing/clinic'
import { appKilobytes, guestKilobytes } from '../../bench/rows/app-size'
import { button, text } from '../support/steps'
import { expect, test } from '../support/test'

test('Home takes at most 260 kB of scripts, and the guest’s page 140', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  expect(await guestKilobytes(await visit(null, 'about:blank'))).toBeLessThanOrEqual(140)

  const page = await visit(null, 'about:blank')
  const otherPages = page.waitForEvent('requestfinished', (request) => request.url().includes('/later-'))
  expect(await appKilobytes(page, gp.email, PASSWORD)).toBeLessThanOrEqual(260)

  // They come unasked, so that no tap waits for code.
  await otherPages
  await page.route('**/*.js', (route) => route.abort())
  await button(page, 'Notifications').click()
  await expect(text(page, 'No notifications')).toBeVisible()
})
