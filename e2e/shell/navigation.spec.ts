import { png } from '../../apps/server/testing/files'
import { button, field, openTab, text, title } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

for (const [width, device] of Object.entries({ desktop: {}, phone: PHONE })) {
  test(`Back, Forward and reload work on every page at ${width} width`, async ({ clinic, visit }) => {
    test.slow()
    const [gp, ana] = await clinic.verified('paul', 'ana')
    const { id: patientId } = await clinic.patient(gp)
    const photo = await clinic.document(gp, patientId, await png(), 'Rash.png')
    await clinic.expertise({ from: gp, to: ana, patientId, documentIds: [photo.id] })
    const page = await visit(gp, '/', device)
    const main = page.getByRole('main')
    const click =
      (name: string | RegExp, within = page) =>
      () =>
        button(within, name).click()
    const home = width === 'phone' ? title(page, 'Today') : text(page, 'Choose an act')
    const patients = width === 'phone' ? title(page, 'Patients') : text(page, 'Choose a patient')
    const act = text(page, 'Waiting for Dr Ana Test')
    const file = button(page, 'Ask for an opinion')

    const WALKS = [
      [
        [click('All acts'), title(page, 'All acts')],
        [click(/^BERNARD/, main), act],
        [click(/^Rash\.png/), page.locator('img[src*="/preview"]')],
      ],
      [[click('Notifications'), text(page, 'No notifications')]],
      [[click('Profile'), title(page, 'Profile')]],
      [[click('New act'), title(page, 'New act')]],
      [
        [() => openTab(page, 'Patients'), patients],
        [click('New patient'), title(page, 'New patient')],
      ],
      [
        [() => openTab(page, 'Patients'), patients],
        [click(/^BERNARD/), file],
        [click('Edit'), field(page, 'Last name')],
      ],
      [
        [click(/^BERNARD/), act],
        [click('Patient file'), file],
        [click('Ask for an opinion'), field(page, 'Question')],
      ],
    ]
    for (const reloads of [false, true]) {
      for (const walk of WALKS) {
        for (const [step, shown] of walk) {
          await step()
          await expect(shown).toBeVisible()
          if (reloads) await page.reload()
          else {
            await page.goBack()
            await expect(shown).toBeHidden()
            await page.goForward()
          }
          await expect(shown).toBeVisible()
        }
        for (const shown of [home, ...walk.map(([, shown]) => shown)].reverse().slice(1)) {
          await page.goBack()
          await expect(shown).toBeVisible()
        }
      }
    }
  })
}

test('a list marks the row that is open beside it', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  const page = await visit(gp)
  const row = button(page.getByRole('complementary'), /^BERNARD/)
  await row.click()
  await expect(row).toHaveAttribute('aria-current', 'true')
  await page.goBack()
  await expect(row).not.toHaveAttribute('aria-current', 'true')
})

test('the pages before sign-in have addresses, and an unknown one leads to the start', async ({
  clinic,
  visit,
}) => {
  const page = await visit(null)
  for (const name of ['Create an account', 'Forgot password']) {
    await button(page, name).click()
    await expect(title(page, name)).toBeVisible()
    await page.reload()
    await expect(title(page, name)).toBeVisible()
    await page.goBack()
    await expect(title(page, 'Sign in')).toBeVisible()
  }
  await expect(title(await visit(await clinic.professional('ana'), '/no/such/page'), 'Today')).toBeVisible()
})
