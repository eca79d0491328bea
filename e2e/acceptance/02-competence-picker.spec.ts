import { must } from '@telemed/client/result'
import { button, field } from '../support/steps'
import { expect, test } from '../support/test'

test('a competence that is added becomes a chip, and leaves the field and the results', async ({
  clinic,
  visit,
}) => {
  const ana = await clinic.professional('ana')
  const page = await visit(ana, '/profile')
  const search = field(page, 'Search specialties and skills')
  const results = page.getByRole('main').getByRole('listitem')
  const cardiology = results.getByText('Cardiology', { exact: true })

  await search.fill('cardio')
  await cardiology.click()
  await expect(button(page, 'Remove Cardiology')).toBeVisible()
  await expect(search).toHaveValue('')

  await search.fill('CÁRDIO')
  await expect(results.first()).toBeVisible()
  await expect(cardiology).toHaveCount(0)

  const saved = async () => (await must(ana.sessions.current())).professional.competences
  await expect.poll(saved).toEqual(['cardiology'])
  await page.reload()
  await button(page, 'Remove Cardiology').click()
  await expect.poll(saved).toEqual([])
})
