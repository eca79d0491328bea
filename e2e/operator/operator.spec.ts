import { must } from '@telemed/client/result'
import { HOUR } from '@telemed/domain/time'
import { readMailFolder } from '../../apps/server/src/platform/mailer'
import { PASSWORD } from '../../apps/server/testing/clinic'
import { consultation } from '../../apps/server/testing/features/consultations'
import { holdUpMail } from '../../apps/server/testing/features/deliveries'
import { importEntries } from '../../apps/server/testing/features/directory'
import { withServe } from '../support/program'
import { button, choose, confirmed, dialog, field, fill, openTab, text, title } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

test('from a first start: the operator is created, a doctor registers and is verified', async ({
  clinic,
  visit,
}) => {
  await withServe(clinic, {}, async (printed) => {
    const link = printed.match(/http\S+#token=\S+/)[0]
    const [operator, page] = await Promise.all([visit(null, link), visit(null)])
    await fill(operator, { 'E-mail': 'operator@example.test', Password: PASSWORD })
    await button(operator, 'Create the operator').click()
    await expect(text(operator, 'Nobody here')).toBeVisible()
    await expect(button(operator, 'Demo tools')).toHaveCount(0)

    await button(page, 'Create an account').click()
    await expect(title(page, 'Create an account')).toBeVisible()
    await fill(page, { Password: 'short', 'Professional ID (RPPS)': '123' })
    await button(page, 'Create an account').click()
    await expect(text(page, 'Enter at least 12 characters.')).toBeVisible()
    await expect(text(page, 'The ID has 11 digits.')).toBeVisible()
    await expect(field(page, 'First name')).toBeFocused()
    await fill(page, { 'First name': 'Anne', 'Last name': 'Durand', 'E-mail': 'anne@example.test' })
    await fill(page, { Password: PASSWORD, 'Professional ID (RPPS)': '99900000028' })
    await button(page, 'Create an account').click()
    await expect(page.getByRole('radio', { name: 'Physician' })).toBeFocused()
    await choose(page, 'Physician')
    await expect(text(page, 'This number fails its check digit.')).toBeVisible()
    await button(page, 'Create an account').click()

    await expect(title(page, 'Profile setup')).toBeVisible()
    await field(page, 'Search specialties and skills').fill('dermato')
    await page.keyboard.press('Enter')
    await button(page, 'Continue').click()
    await expect(text(page, 'Waiting for verification')).toBeVisible()
    await page.goto('/patients')
    await expect(button(page, /^Remove Dermatolog/)).toBeVisible()
    await expect(page.getByRole('navigation')).toHaveCount(0)

    await expect(text(operator, 'ID fails its check digit')).toBeVisible()
    await expect(text(operator, 'E-mail not confirmed')).toBeVisible()
    const [mail] = await readMailFolder(clinic.storage.dataDir, 1)
    const mailed = await visit(null, mail.text.match(/http\S+/)[0])
    await button(mailed, 'Confirm').click()
    await expect(text(operator, 'E-mail confirmed')).toBeVisible()

    await confirmed(operator, 'Verify')
    await expect(text(page, 'No patients yet')).toBeVisible()
    await expect(text(operator, 'Nobody here')).toBeVisible()

    await mailed.goto(link)
    await fill(mailed, { 'E-mail': 'intruder@example.test', Password: PASSWORD })
    await button(mailed, 'Create the operator').click()
    await expect(text(mailed, 'This link has expired or was already used.')).toBeVisible()
  })
})

test('a suspension says what it will do, closes the open app and tells the requester', async ({
  clinic,
  visit,
}) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await consultation(clinic, { from: ana, inMinutes: 90 })
  const [operator, page, requester] = await Promise.all([
    visit(await clinic.operator()),
    visit(ana, `/acts/${actId}`),
    visit(gp, '/notifications'),
  ])
  await expect(title(page, 'BERNARD Louis')).toBeVisible()

  await field(operator, 'Search by name, ID or e-mail').fill('ana')
  await expect(operator.getByRole('listitem')).toHaveText([/^Dr Ana Test/])
  await button(operator, 'Suspend').click()
  await expect(dialog(operator).getByRole('listitem')).toHaveText([
    '1 open request is declined, and its requester is told.',
    /^1 scheduled consultation is cancelled/,
  ])
  await button(dialog(operator), 'Suspend').click()
  await expect(text(page, 'Your account is suspended')).toBeVisible({ timeout: 5000 })
  await expect(page.getByText('BERNARD')).toHaveCount(0)
  await expect(requester.getByRole('main').getByRole('listitem')).toHaveText([/declined/])
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'declined' })

  await button(operator, 'Reinstate').click()
  await expect(button(operator, 'Suspend')).toBeVisible()
  await expect(title(page, 'Today')).toBeVisible()

  await button(operator, 'Account').click()
  await button(operator, 'Sign out').click()
  await expect(title(operator, 'Sign in')).toBeVisible()
})

test('each section has an address, shows its work and nothing of a patient, and Back works', async ({
  clinic,
  visit,
}) => {
  const [operator, gp, ana] = [await clinic.operator(), ...(await clinic.verified('paul', 'ana'))]
  await clinic.professional('lea', { status: 'pending', professionalId: '99900000086' })
  const [answered] = [
    await clinic.expertise({ from: gp, to: ana }),
    await clinic.expertise({ from: gp, to: ana }),
  ]
  clinic.clock.advance(3 * HOUR)
  await must(ana.acts.answer({ actId: answered.actId, report: 'Start apixaban.' }))
  await holdUpMail(clinic, {
    to: 'louis@patient.test',
    subject: 'Your video appointment',
    text: 'Dear Louis',
  })
  const page = await visit(operator, '/', PHONE)
  const rows = page.getByRole('listitem')

  await expect(text(rows, 'No directory imported')).toBeVisible()
  await importEntries(operator, '99900000086|60|Infirmier|TEST|LEA')
  await expect(rows).toHaveText([
    /Profession differs from the directory.*TEST LEA · Infirmier.*imported on.*does not prove who/,
  ])

  await openTab(page, 'Requests, 1 waiting')
  await expect(page).toHaveURL('/operator/requests')
  await expect(rows).toHaveText([/^Dr Ana Test.*Asked by Dr Paul Test, 3 h ago.*Urgent · 2[01] h left/])

  await openTab(page, 'Mail, 1 waiting')
  await expect(rows).toHaveText([/^E-mail to a patient.*ESOCKET/])
  expect(await page.content()).not.toMatch(/louis|bernard|palpitations/i)
  await button(page, 'Try again').click()
  await expect(text(page, 'Nothing is held up')).toBeVisible({ timeout: 10_000 })
  expect(await clinic.mailTo('louis@patient.test')).toHaveLength(1)

  await openTab(page, 'Activity')
  await choose(page, '12 months')
  await expect(page).toHaveURL('/operator/activity?show=month')
  await expect(page.getByRole('img', { name: /^Acts by type/ })).toBeVisible()
  await page.goBack()
  await expect(title(page, 'Mail and notifications')).toBeVisible()
  await page.goForward()
  await expect(title(page, 'Activity')).toBeVisible()
  await page.reload()
  await expect(page.getByRole('radio', { name: '12 months' })).toBeChecked()
  await page.getByRole('switch', { name: 'Show as tables' }).click()
  const figures = (name: string) =>
    page.getByRole('table', { name }).getByRole('cell').filter({ hasText: /[1-9]/ })
  await expect(figures('Acts by type')).toHaveText(['2'])
  await expect(figures('What became of requests')).toHaveText(['1', '1'])
  await expect(figures('Time to answer')).toHaveText(['3'])

  await page.goto('/operator/account')
  await expect(title(page, 'Account')).toBeVisible()
})

test('a change of identity waits for the operator, who rejects or approves it', async ({ clinic, visit }) => {
  const ana = await clinic.professional('ana')
  const [operator, page] = await Promise.all([visit(await clinic.operator()), visit(ana, '/profile')])
  const waiting = text(page, 'Waiting for the operator’s approval')
  async function askToBecome(lastName: string) {
    await button(page, 'Edit identity').click()
    await field(dialog(page), 'Last name').fill(lastName)
    await button(page, 'Save').click()
    await expect(waiting).toBeVisible()
    await expect(text(operator, `Dr Ana ${lastName} · Physician`)).toBeVisible()
    await expect(text(page.getByRole('navigation'), 'Dr Ana Test')).toBeVisible()
  }

  await askToBecome('Kosta')
  await button(page, 'Withdraw').click()
  await expect(text(operator, 'Nobody here')).toBeVisible()

  await askToBecome('Cotsa')
  await button(operator, 'Reject change').click()
  await expect(waiting).toBeHidden()

  await askToBecome('Costa')
  await button(operator, 'Approve change').click()
  await expect(text(page.getByRole('navigation'), 'Dr Ana Costa')).toBeVisible()
  await button(page, 'Notifications, 2 unread').click()
  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([/was approved/, /was rejected/])
})
