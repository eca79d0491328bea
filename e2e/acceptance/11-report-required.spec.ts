import { must } from '@telemed/client/result'
import { consultation } from '../../apps/server/testing/features/consultations'
import { button, confirmed, dialog, field, text } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

test.use({ equipment: { flags: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'] } })

const REPORT = 'Dry cough for a week, no fever. Rest, and call back in five days.'

test('after a call the act closes only with a report, which can then no longer be edited', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul')
  const { actId } = await consultation(clinic, { from: gp })
  const status = async () => (await must(gp.acts.get({ actId }))).status
  const page = await visit(gp, `/acts/${actId}`, PHONE)
  await button(page, 'Join call').click()
  await expect.poll(status).toBe('in_progress')
  await button(page, 'Leave').click()
  await expect.poll(() => clinic.auditActions(actId)).toContain('left')

  await button(page, 'Close act').click()
  await expect(text(page, 'Write the report to close the act.')).toBeVisible()
  await expect(field(page, 'Report')).toBeFocused()
  await expect(dialog(page)).toBeHidden()
  expect(await gp.acts.complete({ actId })).toMatchObject({ ok: false, code: 'report_required' })
  expect(await status()).toBe('in_progress')

  await field(page, 'Report').fill(REPORT)
  await confirmed(page, 'Close act', 'Sign and close')
  await expect(text(page, 'You signed the report')).toBeVisible()
  await expect(text(page, REPORT)).toBeVisible()
  await expect(page.getByRole('textbox')).toHaveCount(0)
  expect(await gp.acts.complete({ actId, report: 'Rewritten.' })).toMatchObject({
    ok: false,
    code: 'act_closed',
  })
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'completed', report: REPORT })
})

test('the call and the page under it write one and the same draft', async ({ clinic, visit }) => {
  const [gp] = await clinic.verified('paul')
  const { actId } = await consultation(clinic, { from: gp })
  const page = await visit(gp, `/acts/${actId}`, PHONE)
  const drafts = page.locator('textarea[aria-label="Report"]')
  await drafts.fill('Before the call.')
  await button(page, 'Join call').click()
  await button(page, 'Report').click()

  const inCall = field(page.getByRole('complementary'), 'Report')
  await expect(inCall).toHaveValue('Before the call.')
  await inCall.fill('Before the call. During it.')
  await expect(drafts).toHaveCount(2)
  for (const draft of await drafts.all()) await expect(draft).toHaveValue('Before the call. During it.')
  await page.reload()
  await expect(drafts.first()).toHaveValue('Before the call. During it.')
})
