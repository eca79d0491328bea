import { must } from '@telemed/client/result'
import { HOUR } from '@telemed/domain/time'
import { auditTrail, button, text } from '../support/steps'
import { expect, test } from '../support/test'

test('an urgent request has expired 25 hours later, and its requester is told', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const page = await visit(gp)
  await expect(button(page, /^BERNARD Louis.*Urgent · 2[34] h/)).toBeVisible()

  await clinic.advance(25 * HOUR)
  await expect(button(page, /^BERNARD Louis.*Expired/)).toBeVisible()
  await button(page, 'Notifications, 1 unread').click()
  await text(page, 'Your request expired without an answer').click()

  await expect(text(page, 'Dr Ana Test did not answer in time')).toBeVisible()
  expect(await auditTrail(page)).toContain('Expired: Automatic')
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'expired' })
})
