import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { HOUR, MINUTE } from '@telemed/domain/time'
import { consultation, guestDevice, inCall, joinRoom } from '../../apps/server/testing/features/consultations'
import { pdf } from '../../apps/server/testing/files'
import { auditTrail, button, confirmed, dialog, field, fill, text } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

/** Moves the server to the next 08:00 UTC, so that a test's "today" does not depend on when it runs. */
async function toMorning(clinic) {
  const now = Date.parse(clinic.clock.now())
  await clinic.advance(24 * HOUR - ((now - 8 * HOUR) % (24 * HOUR)))
}

test('a nurse declines, another accepts and withdraws, and the doctor follows each', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const nina = await clinic.professional('nina', { profession: 'nurse' })
  const omar = await clinic.professional('omar', { profession: 'nurse' })
  const patient = await clinic.patient(gp)
  const page = await visit(gp, `/patients/${patient.id}`)
  await button(page, 'Assisted teleconsultation').click()
  await button(page, 'In 30 min').click()
  await button(page, 'Schedule').click()
  await expect(text(page, 'This is required.')).toBeVisible()
  await page.getByRole('searchbox').last().fill('nina')
  await button(page, /^Nina Test/).click()
  await button(page, 'Schedule').click()
  await expect(text(page, 'Nina Test has not confirmed yet')).toBeVisible()

  const first = await visit(nina, '/', PHONE)
  await button(first, /^BERNARD Louis.*To confirm/).click()
  await expect(text(first, 'Dr Paul Test asks you to assist this patient')).toBeVisible()
  await expect(text(first, 'Patient’s invitation')).toBeHidden()
  await button(first, 'Decline…').click()
  await fill(dialog(first), { Reason: 'On another round' })
  await button(dialog(first), 'Decline consultation').click()
  await expect(text(first, 'You declined this consultation')).toBeVisible()
  await expect(text(first, 'BERNARD')).toHaveCount(0)

  await expect(text(page, 'Nina Test cannot assist')).toBeVisible()
  await expect(text(page, 'On another round')).toBeVisible()
  await button(page, 'Change nurse…').click()
  await dialog(page).getByRole('searchbox').fill('omar')
  await button(dialog(page), /^Omar Test/).click()

  const second = await visit(omar, '/', PHONE)
  await button(second, /^BERNARD Louis.*To confirm/).click()
  await button(second, 'Accept').click()
  await expect(text(page, 'Omar Test will be with the patient')).toBeVisible()
  await button(second, 'Withdraw…').click()
  await fill(dialog(second), { Reason: 'Flat tyre' })
  await button(dialog(second), 'Decline consultation').click()
  await expect(text(page, 'Omar Test cannot assist')).toBeVisible()
})

test('measurements are read as French staff write them, questioned, and seen live', async ({
  clinic,
  visit,
}) => {
  const [gp, nurse] = await clinic.verified('paul', 'nina')
  const { actId } = await consultation(clinic, { from: gp, nurse })
  await must(nurse.acts.accept({ actId }))
  const doctor = await visit(gp, `/acts/${actId}`)
  const page = await visit(nurse, `/acts/${actId}`, PHONE)
  await button(page, 'Record measurements').click()
  await button(page, 'Save measurements').click()
  await expect(text(page, 'Enter at least one measurement.')).toBeVisible()

  await fill(page, { 'Blood pressure': '13/8', Temperature: '375', Glucose: '126 mg/dL', Weight: '150 lb' })
  await expect(text(page, 'Read as 130/80 mmHg')).toBeVisible()
  await expect(text(page, 'Read as 1.26 g/L')).toBeVisible()
  await button(page, 'Save measurements').click()
  await expect(field(page, 'Temperature')).toHaveAccessibleDescription('This is outside the possible range.')
  await expect(field(page, 'Weight')).toHaveAccessibleDescription('This is not valid.')

  await fill(page, { Temperature: '37,5', Weight: '', 'Oxygen saturation': '79' })
  await page.reload()
  await button(page, 'Save measurements').click()
  await expect(text(dialog(page), 'Oxygen saturation 79 %')).toBeVisible()
  await button(dialog(page), 'Correct it').click()
  expect((await must(gp.acts.get({ actId }))).measurements).toEqual([])
  await confirmed(page, 'Save measurements', 'Save as it is')

  for (const shown of ['130/80 mmHg', '37.5 °C', '79 %', 'Unusual'])
    await expect(text(doctor, shown)).toBeVisible()
  await expect(button(page, 'Record measurements')).toBeVisible()
  expect((await must(gp.acts.get({ actId }))).measurements).toMatchObject([
    { systolic: 130, diastolic: 80, temperature: 37.5, oxygen: 79, glucose: 1.26, weight: null },
  ])
})

test('the act keeps what happened in the call, and takes addenda once signed', async ({ clinic, visit }) => {
  const [gp] = await clinic.verified('paul')
  const booked = await consultation(clinic, { from: gp })
  const { actId } = booked
  const page = await visit(gp, `/acts/${actId}`)
  const { patient } = await inCall(clinic, gp, booked)
  await must(patient.guest.send({ id: randomUUID(), body: 'I cannot hear you' }))
  const documentId = randomUUID()
  await must(patient.guest.upload({ documentId, name: 'Prescription.pdf' }, pdf()))
  const drop = { startedAt: clinic.clock.now(), seconds: 12, recovered: true }
  await must(gp.calls.reportIncident({ actId, id: randomUUID(), ...drop }))
  await expect(text(page, 'Connection lost for 12 s, then restored')).toBeVisible()
  await must(patient.guest.send({ id: randomUUID(), body: 'I forgot to mention my knee' }))
  await expect(text(page, 'I forgot to mention my knee')).toBeVisible()

  await field(page, 'Report').fill('Seen by video. Nothing abnormal.')
  await confirmed(page, 'Close act', 'Sign and close')
  await button(page, 'Add an addendum').click()
  await expect(field(page, 'Addendum')).toHaveValue('')
  await field(page, 'Addendum').fill('Blood results are normal.')
  await confirmed(page, 'Sign addendum', 'Sign')
  await expect(page.getByRole('heading', { name: 'Addendum' })).toBeVisible()

  await expect(text(page, 'Connection lost for 12 s, then restored')).toBeVisible()
  await expect(button(page, /^Prescription\.pdf.*The patient/)).toBeVisible()
  await button(page, /^Written in the call/).click()
  await expect(text(page, 'I cannot hear you')).toBeVisible()
  expect(await auditTrail(page)).toContain('Arrived and consented: Patient')

  await page.goto(`/documents/${documentId}`)
  await expect(text(page, /^The patient · /)).toBeVisible()
})

test('a no-show takes one tap and keeps the draft; a patient’s cancellation is told in words', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul')
  const { actId } = await consultation(clinic, { from: gp, inMinutes: -5 })
  const page = await visit(gp, `/acts/${actId}`, PHONE)
  await field(page, 'Report').fill('Phoned twice, no answer.')
  await confirmed(page, 'Cancel…', 'Cancel as a no-show')
  await expect(text(page, 'Reason: the patient did not come')).toBeVisible()
  await expect(field(page, 'Addendum')).toHaveValue('Phoned twice, no answer.')
  expect(await must(gp.acts.get({ actId }))).toMatchObject({ status: 'cancelled', closingReason: 'no_show' })

  const later = await consultation(clinic, { from: gp, inMinutes: 120 })
  await page.goto(`/acts/${later.actId}`)
  await button(page, 'Cancel…').click()
  await expect(button(dialog(page), 'Cancel consultation')).toBeVisible()
  await expect(button(page, 'Cancel as a no-show')).toBeHidden()
  await must(clinic.stranger.guest.cancel({ code: later.code }))
  await expect(text(page, 'Reason: the patient cancelled')).toBeVisible()
  await expect(dialog(page)).toBeHidden()
})

test('a consultation that nobody joins expires after an hour, and stays on Home until removed', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul')
  const { actId } = await consultation(clinic, { from: gp })
  const page = await visit(gp, `/acts/${actId}`)
  await expect(text(page, 'Patient’s invitation')).toBeVisible()
  await clinic.advance(66 * MINUTE)

  await expect(text(page, 'No professional joined, so this consultation expired')).toBeVisible()
  await expect(button(page, 'Join call')).toHaveCount(0)
  await expect(text(page, 'Patient’s invitation')).toBeHidden()
  await expect(button(page, /^BERNARD Louis.*Expired/)).toBeVisible()
  await button(page, 'Remove from Home').click()
  await expect(text(page, 'Nothing waiting')).toBeVisible()
})

test('Home shows the next call as its only card, and ends today at the viewer’s midnight', async ({
  clinic,
  visit,
}) => {
  await toMorning(clinic)
  const [gp, nurse] = await clinic.verified('paul', 'nina')
  const book = async (lastName, fields) =>
    consultation(clinic, { from: gp, patientId: (await clinic.patient(gp, { lastName })).id, ...fields })
  const started = await book('Diallo', { inMinutes: 0 })
  ;(await joinRoom(clinic, gp.calls.ticket({ actId: started.actId }))).socket.close()
  const assisted = await book('Durand', { inMinutes: 1, nurse })
  await must(nurse.acts.accept({ actId: assisted.actId }))
  ;(await joinRoom(clinic, nurse.calls.ticket({ actId: assisted.actId }))).socket.close()
  await clinic.advance(20 * MINUTE)
  const next = await book('Martin', { inMinutes: 5 })
  await book('Petit', { inMinutes: 120, nurse })
  await book('Klein', { inMinutes: 13 * 60 })

  // 21:20 UTC is tomorrow in Réunion.
  const page = await visit(gp, '/', { ...PHONE, timezoneId: 'Indian/Reunion' })
  const group = (name) => page.getByRole('heading', { name }).locator('..').getByRole('listitem')
  await expect(button(page, /^12:25 · MARTIN Louis/)).toBeVisible()
  await expect(button(page, 'Join call')).toBeEnabled()
  await expect(group('Needs you')).toHaveText([
    /DIALLO.*Report due/,
    /DURAND.*Nurse has joined/,
    /PETIT.*Nurse pending.*14:20 · Assisted/,
  ])
  await expect(group('Upcoming')).toHaveText([/KLEIN.*01:20/])
  ;(await joinRoom(clinic, gp.calls.ticket({ actId: assisted.actId }))).socket.close()
  await expect(group('Needs you').nth(1)).toHaveText(/DURAND.*Report due/)

  const patient = guestDevice(clinic)
  await must(patient.enter(next.code))
  await joinRoom(clinic, patient.guest.ticket())
  await expect(button(page, /MARTIN Louis.*Patient is waiting/)).toBeVisible()
})

test('the operator is told that calls stay inside one network without a relay', async ({ clinic, visit }) => {
  const page = await visit(await clinic.operator())
  await expect(text(page, 'Calls only work inside one network')).toBeVisible()
})
