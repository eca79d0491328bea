import { must } from '@telemed/client/result'
import { consultation } from '../../apps/server/testing/features/consultations'
import { button, text } from '../support/steps'
import { expect, test } from '../support/test'

test('the nurse records the consent of a patient who shares her device', async ({ clinic, visit }) => {
  const [gp, nurse] = await clinic.verified('paul', 'nina')
  const { actId } = await consultation(clinic, { from: gp, nurse })
  await must(nurse.acts.accept({ actId }))
  const page = await visit(nurse, `/acts/${actId}`)

  await button(page, 'The patient consents').click()

  await expect(text(page, 'Patient’s consent')).toBeVisible()
  await expect(button(page, 'The patient consents')).toBeHidden()
  expect(await clinic.auditActions(actId)).toContain('consent_recorded')
})
