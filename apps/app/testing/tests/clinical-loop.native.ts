import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { sharing } from '../replaced/sharing'
import { clinic, launchAs, server } from '../server'
import { button, eventually, field, fill, press, text } from '../steps'

test('an expert compares, asks back, answers from a template with a follow-up, and bills it', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { id: patientId } = await clinic.patient(gp)
  const documentIds = []
  for (const name of ['June.png', 'Today.png'])
    documentIds.push((await clinic.document(gp, patientId, await server.png(), name)).id)
  const { actId } = await clinic.expertise({ from: gp, to: ana, patientId, documentIds })
  await must(ana.experts.saveTemplate({ id: randomUUID(), title: 'Fibrillation', body: 'Start apixaban.' }))
  await launchAs(ana)

  await press(/^BERNARD Louis/)
  await press('Compare images')
  await field('Second image')
  await text('Today.png')
  await press('Back')

  await press('Ask for more information')
  await fill('What do you need to know?', 'Creatinine?')
  await press('Send question')
  await text('You asked Dr Paul Test for more information')
  const [{ id: inquiryId }] = (await must(gp.acts.get({ actId }))).inquiries
  await must(gp.acts.reply({ actId, inquiryId, reply: '88 µmol/L' }))
  await text('88 µmol/L')

  await press('Answer')
  await press('Insert a template')
  await press(/^Fibrillation/)
  await press('See in clinic', 'radio')
  await press(/^Ask for a follow-up/, 'checkbox')
  await press('Sign and send')
  await press('Sign')
  await text('Your opinion was sent to Dr Paul Test')
  expect(await must(gp.acts.get({ actId }))).toMatchObject({
    report: 'Start apixaban.',
    conclusion: 'see_in_clinic',
    followUp: 'planned',
  })

  await press('Back')
  await press('Activity and billing')
  await press(/^Billed: BERNARD/, 'checkbox')
  await text('€0.00')
  await press('Export as CSV')
  await press('Export')
  await eventually(() => expect(sharing.files).toHaveLength(1))
  expect(Buffer.from(sharing.files[0].bytes).toString()).toContain('"TE2";"23,00";"yes"')
})

test('a GP replies, sends a declined request again to an advice line, and creates a patient inside New act', async () => {
  const [gp, ana, ben] = await clinic.verified('paul', 'ana', 'ben')
  const { id: networkId } = await clinic.network({ owner: ben, members: [], name: 'Rhythm line' })
  await must(ben.networks.setIntake({ networkId, isAdviceLine: true, requestGuidance: 'A 12-lead ECG' }))
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.askBack({ actId, id: randomUUID(), question: 'Any faintness?' }))
  await launchAs(gp)

  await text('Information needed')
  await press(/^BERNARD Louis/)
  await fill('Your reply', 'Once, on Monday.')
  await press('Send reply')
  await text('Waiting for Dr Ana Test')
  await must(ana.acts.decline({ actId, reason: 'Not my field' }))

  await press('Send again')
  await fill('Search by competence or name', 'rhythm line')
  await press(/^Rhythm line/)
  await text('A 12-lead ECG')
  await press('Add my earlier replies')
  await press('The patient consents to this request', 'checkbox')
  await press('Send request')
  await text('Waiting for Rhythm line')
  const [{ id }] = (await must(ben.home.get({}))).items
  expect((await must(ben.acts.get({ actId: id }))).question).toBe(
    `${server.QUESTION}\n\nAny faintness?\nOnce, on Monday.`,
  )

  await press('Back')
  await press('Back')
  await press('New act')
  await press('New patient')
  await fill('Last name', 'Roux')
  await fill('First name', 'Léa')
  await fill('Birth date', '04051970')
  await press('Female', 'radio')
  await press('Save')
  await button('Send request')
  await text('ROUX Léa')
})
