import { must } from '@telemed/client/result'
import { consultation } from '../../apps/server/testing/features/consultations'
import { button, text } from '../support/steps'
import { expect, test } from '../support/test'

test('the doctor cannot join an assisted consultation until the nurse has accepted', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const nurse = await clinic.professional('nina', { profession: 'nurse' })
  const { actId } = await consultation(clinic, { from: gp, nurse })
  const page = await visit(gp, `/acts/${actId}`)

  await button(page, 'Join call').click()
  await expect(text(page, 'Waiting for nurse confirmation')).toBeVisible()
  expect(await gp.calls.ticket({ actId })).toMatchObject({ ok: false, code: 'nurse_unconfirmed' })
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'scheduled' })

  await button(await visit(nurse, `/acts/${actId}`), 'Accept').click()
  await expect(text(page, 'Nina Test will be with the patient')).toBeVisible()
  await expect(text(page, 'Waiting for nurse confirmation')).toBeHidden()
  expect(await gp.calls.ticket({ actId })).toMatchObject({ ok: true })
})
