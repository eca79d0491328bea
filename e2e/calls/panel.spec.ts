import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import sharp from 'sharp'
import { call, expect, openTracks, panel, test } from '../support/call-screen-test'
import { chooseFiles, deliver } from '../support/documents'
import { button, cutOff, field, text } from '../support/steps'
import { PHONE } from '../support/test'

const photo = (background: string) =>
  sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer()

test('after a rename the code still works, and the professional sees both names', async ({
  gp,
  booked,
  joinAs,
  arrive,
}) => {
  const { patientId } = booked
  const file = await must(gp.patients.get({ patientId }))
  await must(gp.patients.update({ ...file, patientId, firstName: 'Odette', lastName: 'Martin' }))
  const page = await joinAs(gp)
  const patient = await arrive('Dédette')

  await expect(text(page, '“Dédette” is waiting')).toBeVisible()
  await expect(text(page, 'Patient’s file: MARTIN Odette')).toBeVisible()
  expect(await patient.guest.messages()).toMatchObject({ code: 'not_admitted' })
  await button(page, 'Admit').click()
  await expect(call(page).getByRole('group', { name: 'MARTIN Odette (“Dédette”)' })).toBeVisible()
  await expect(button(page, 'Admit')).toBeHidden()
  await must(patient.guest.messages())
})

test('the chat marks what is unread, sends on Enter, and keeps the order through a failure', async ({
  gp,
  joinAs,
  arrive,
}) => {
  const page = await joinAs(gp)
  const patient = await arrive()
  await button(page, 'Admit').click()
  await expect(button(page, 'Admit')).toBeHidden()
  await must(patient.guest.send({ id: randomUUID(), body: 'I cannot hear you' }))
  await button(page, 'Chat, 1 new').click()
  await expect(text(panel(page), 'I cannot hear you')).toBeVisible()
  await expect(button(page, 'Chat')).toBeVisible()

  const box = field(panel(page), 'Message')
  await box.fill('Turn up')
  await box.dispatchEvent('keydown', { key: 'Enter', isComposing: true })
  await expect(box).toHaveValue('Turn up')
  const restore = await cutOff(page, '/call/messages', 'answer')
  await box.press('Enter')
  await expect(panel(page).getByRole('alert')).toContainText('Not sent')
  restore()
  await box.fill('the volume')
  await box.press('Enter')

  const bodies = async () => (await must(patient.guest.messages())).items.map(({ body }) => body)
  await expect.poll(bodies).toEqual(['I cannot hear you', 'Turn up', 'the volume'])
  await expect(panel(page).getByRole('log').getByRole('listitem')).toHaveText([
    /hear you/,
    /^Turn up\d/,
    /^the volume\d/,
  ])
})

test('on a phone, documents are read and shared without leaving the call', async ({
  clinic,
  gp,
  booked,
  joinAs,
  arrive,
}) => {
  const held = await clinic.document(gp, booked.patientId, await photo('#c00'), 'wound.jpg')
  await must(gp.acts.attach({ actId: booked.actId, documentIds: [held.id] }))
  const page = await joinAs(gp, PHONE)
  const patient = await arrive()
  const seenByPatient = async () =>
    (await must(patient.guest.messages())).items.map(({ document }) => document.name)
  await button(call(page), 'Share').click()

  await button(panel(page), /^wound\.jpg/).click()
  await expect(panel(page).getByRole('img', { name: 'wound.jpg' }).first()).toBeVisible()
  await expect(button(page, 'Mute')).toBeInViewport()
  await expect.poll(() => openTracks(page)).toEqual(['audio', 'video'])

  await button(page, 'Admit').click()
  await expect(button(page, 'Admit')).toBeHidden()
  expect(await seenByPatient()).toEqual([])
  await button(panel(page), 'Back').click()
  await button(page, 'Share wound.jpg in the call').click()
  await expect(text(page, 'Shared in the call: wound.jpg')).toBeVisible()
  await chooseFiles(page, { name: 'diet.jpg', buffer: await photo('#0c0') })
  await expect.poll(seenByPatient).toEqual(['wound.jpg', 'diet.jpg'])
})

test('a file dropped on the call goes to the call alone, and only while its documents are showing', async ({
  gp,
  booked,
  joinAs,
}) => {
  const { actId } = booked
  const page = await joinAs(gp)
  await deliver(page, 'drop', { name: 'stray.jpg', buffer: await photo('#c00') })
  await button(call(page), 'Share').click()
  await deliver(page, 'drop', { name: 'meant.jpg', buffer: await photo('#0c0') })
  await expect(text(page, 'Shared in the call: meant.jpg')).toBeVisible()
  expect((await must(gp.acts.get({ actId }))).documents.map(({ name }) => name)).toEqual(['meant.jpg'])
})

test('the report is drafted during the call, beside measurements that arrive live', async ({
  gp,
  nurse,
  booked,
  joinAs,
}) => {
  const page = await joinAs(gp)
  await field(panel(page), 'Report').fill('Short of breath since Monday.')
  await must(nurse.acts.addMeasurements({ actId: booked.actId, id: randomUUID(), pulse: 118 }))
  await button(page, 'Vitals, 1 new').click()
  await expect(text(panel(page), /^118/)).toBeVisible()

  await button(page, 'Minimise').click()
  await expect(field(page, 'Report')).toHaveValue('Short of breath since Monday.')
  await field(page, 'Report').fill('Short of breath since Monday. Pulse 118.')
  await button(page, 'Open the call').click()
  await panel(page).getByRole('tab', { name: 'Report' }).click()
  await expect(field(panel(page), 'Report')).toHaveValue('Short of breath since Monday. Pulse 118.')
  await button(page, 'Leave').click()
  await expect(field(page, 'Report')).toHaveValue('Short of breath since Monday. Pulse 118.')
})
