import { must } from '@telemed/client/result'
import { HOUR, msBetween } from '@telemed/domain/time'
import { auditTrail, button, text, writeRequest } from '../support/steps'
import { expect, test } from '../support/test'

test('an urgent request notifies the expert, is due in 24 hours, and is on the trail', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const ana = await clinic.professional('ana', { competences: ['cardiology'] })
  await clinic.professional('ben', { competences: ['cardiology'], acceptsExpertise: false })
  await clinic.patient(gp)
  const [page, expert] = await Promise.all([visit(gp), visit(ana, '/notifications')])
  await expect(text(expert, 'No notifications')).toBeVisible()

  await button(page, 'New act').click()
  await button(page, /^BERNARD Louis/).click()
  await page.getByRole('searchbox', { name: 'Search by competence or name' }).fill('cardio')
  await expect(button(page, /Cardiology$/)).toHaveText([/^Dr Ana Test/])
  await writeRequest(page, 'cardio', 'Dr Ana Test')
  await button(page, 'Send request').click()

  await expect(text(page, 'Waiting for Dr Ana Test')).toBeVisible()
  await expect(text(expert, 'Dr Paul Test asks for your opinion')).toBeVisible()
  expect(await auditTrail(page)).toContain('Created: Dr Paul Test')
  const { items } = await must(gp.acts.list({}))
  expect(items).toMatchObject([{ status: 'requested', urgency: 'urgent' }])
  expect(msBetween(items[0].createdAt, items[0].dueAt)).toBe(24 * HOUR)
})
