import { button, openTab, text } from '../support/steps'
import { expect, test } from '../support/test'

test('a fresh account sees both empty states, and nothing of anyone else', async ({ clinic, visit }) => {
  const [fresh, gp, ana] = await clinic.verified('fresh', 'gp', 'ana')
  await clinic.expertise({ from: gp, to: ana })

  const page = await visit(fresh)
  await expect(page.getByText('Nothing waiting. Start an act with +', { exact: true })).toBeVisible()
  await expect(page.getByRole('listitem')).toHaveCount(0)

  await openTab(page, 'Patients')
  await expect(text(page, 'No patients yet')).toBeVisible()
  await expect(button(page, 'Add patient')).toBeVisible()
  await expect(page.getByRole('listitem')).toHaveCount(0)
})
