import { must } from '@telemed/client/result'
import { DAY } from '@telemed/domain/time'
import { expect, test } from '#testing/test'

const report = 'Atrial fibrillation. Start apixaban 5 mg twice a day.'

test('an answer implies accepting, is signed, and tells the requester', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  const heard = await clinic.listen(gp)

  const act = await must(ana.acts.answer({ actId, report }))

  expect(act).toMatchObject({ status: 'answered', report, signature: { author: { firstName: 'Ana' } } })
  expect(await clinic.auditActions(actId)).toEqual(['created', 'accepted', 'answered', 'report_signed'])
  expect((await must(gp.notifications.list())).items).toMatchObject([{ kind: 'expertise_answered', actId }])
  expect((await must(gp.home.get())).items).toMatchObject([{ id: actId, status: 'answered' }])
  await expect.poll(() => heard.frames).toContainEqual({ type: 'hint', kind: 'act', id: actId })
})

test('the same answer can be sent again, and another cannot', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.answer({ actId, report }))

  expect(await ana.acts.answer({ actId, report })).toMatchObject({ ok: true })
  expect(await ana.acts.answer({ actId, report: 'On second thoughts…' })).toMatchObject({
    status: 409,
    code: 'already_answered',
  })
  expect(await clinic.auditActions(actId)).toEqual(['created', 'accepted', 'answered', 'report_signed'])
})

test('a signed report keeps the patient as they were named then', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const patient = await clinic.patient(gp)
  const { actId } = await clinic.expertise({ from: gp, to: ana, patientId: patient.id })
  await must(ana.acts.answer({ actId, report }))

  await must(gp.patients.update({ ...patient, patientId: patient.id, lastName: 'Morel' }))

  const act = await must(gp.acts.get({ actId }))
  expect([act.patient.lastName, act.signature.patient.lastName]).toEqual(['Morel', 'Bernard'])
})

test('the deadline refuses an answer before the sweep has run', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })

  clinic.clock.advance(DAY)

  expect(await ana.acts.answer({ actId, report })).toMatchObject({ status: 409, code: 'act_expired' })
})
