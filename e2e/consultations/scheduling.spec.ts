import { must } from '@telemed/client/result'
import { DAY } from '@telemed/domain/time'
import { consultation, guestDevice } from '../../apps/server/testing/features/consultations'
import { button, choose, cutOff, dialog, field, fill, text } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

const EMAIL = 'louis@example.test'
const spaced = (code) => `${code.slice(0, 4)} ${code.slice(4)}`
const inDays = (clinic, days) =>
  new Date(Date.parse(clinic.clock.now()) + days * DAY).toISOString().slice(0, 10)
const onlyAct = async (member) => {
  const { items } = await must(member.acts.list({}))
  expect(items).toHaveLength(1)
  return must(member.acts.get({ actId: items[0].id }))
}

/** The next last Sunday of a month, when Europe changes its clocks. */
function nextChange(clinic, month) {
  const year = Number(clinic.clock.now().slice(0, 4))
  return [year, year + 1]
    .map((one) => new Date(Date.UTC(one, month, 0)))
    .map((last) => new Date(last.getTime() - last.getUTCDay() * DAY).toISOString().slice(0, 10))
    .find((day) => day > inDays(clinic, 0))
}

test('a consultation is scheduled in the device’s time zone, once, through a reload and a lost answer', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul')
  await clinic.patient(gp, { phone: '06 39 98 12 34' })
  const date = inDays(clinic, 3)
  const page = await visit(gp, '/', { ...PHONE, timezoneId: 'Indian/Reunion' })
  await button(page, 'New act').click()
  await choose(page, /^Teleconsultation/)
  await button(page, /^BERNARD Louis/).click()
  await expect(field(page, 'Patient’s phone')).toHaveValue('06 39 98 12 34')

  await button(page, 'Schedule').click()
  await expect(text(page, 'Enter a date and a time.')).toBeVisible()
  await fill(page, { Date: inDays(clinic, -2), Time: '14:30' })
  await expect(text(page, 'That time has passed.')).toBeVisible()
  await fill(page, { Date: date, Reason: 'Cough', 'Patient’s e-mail': EMAIL })
  await choose(page, '30 min')
  await page.reload()

  const mend = await cutOff(page, '/api/acts', 'answer')
  await button(page, 'Schedule').click()
  await expect(text(page, 'Not saved')).toBeVisible()
  mend()
  await button(page, 'Retry').click()
  await expect(text(page, `Mailed to ${EMAIL}`)).toBeVisible()

  const act = await onlyAct(gp)
  expect(act).toMatchObject({
    type: 'teleconsultation',
    scheduledAt: `${date}T10:30:00.000Z`,
    durationMin: 30,
    question: 'Cough',
    invitation: { timeZone: 'Indian/Reunion', patientPhone: '06 39 98 12 34' },
  })
  await expect(text(page, spaced(act.inviteCode))).toBeVisible()
  await expect(text(page, 'Valid from 14:00 to 15:30')).toBeVisible()
  await expect(text(page, /You can join the call from .*14:20/)).toBeVisible()
  await expect(button(page, 'Join call')).toHaveCount(0)
  await expect(button(page, 'Close act')).toBeDisabled()
  expect((await clinic.mailTo(EMAIL)).map((mail) => mail.text)).toEqual([
    expect.stringContaining('14:30 (Réunion Time)'),
  ])
})

test('an overlap warns without blocking, and nothing is scheduled offline', async ({ clinic, visit }) => {
  const [gp] = await clinic.verified('paul')
  await consultation(clinic, { from: gp })
  const patient = await clinic.patient(gp, { firstName: 'Odette', lastName: 'Martin' })
  const page = await visit(gp, `/patients/${patient.id}`, PHONE)
  await button(page, 'Teleconsultation').click()
  await button(page, 'Now').click()
  await expect(text(page, /15 min · BERNARD Louis/)).toBeVisible()
  await button(page, 'In 30 min').click()
  await expect(text(page, 'This overlaps another consultation')).toBeHidden()
  await button(page, 'Now').click()
  await expect(text(page, 'This overlaps another consultation')).toBeVisible()

  await page.context().setOffline(true)
  await expect(button(page, 'Schedule')).toBeDisabled()
  await expect(text(page, 'An act cannot be created without a connection.')).toBeVisible()
  await page.context().setOffline(false)
  await button(page, 'Schedule').click()
  await expect(button(page, 'Join call')).toBeEnabled()
})

test('a time that a clock change skips is refused, and one that it repeats is asked about', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul')
  const patient = await clinic.patient(gp)
  const page = await visit(gp, `/new-act/teleconsultation/${patient.id}`)
  await fill(page, { Date: nextChange(clinic, 3), Time: '02:30' })
  await button(page, 'Schedule').click()
  await expect(text(page, 'This time does not exist')).toBeVisible()
  await expect(field(page, 'Time')).toBeFocused()
  await expect(field(page, 'Time')).toHaveValue('02:30')

  const autumn = nextChange(clinic, 10)
  await fill(page, { Date: autumn })
  await expect(text(page, '02:30 (Central European Summer Time)')).toBeVisible()
  await choose(page, 'After the change')
  await button(page, 'Schedule').click()
  await expect(text(page, 'The consultation is scheduled')).toBeVisible()
  expect((await onlyAct(gp)).scheduledAt).toBe(`${autumn}T01:30:00.000Z`)
})

test('rescheduling gives a new code and asks the nurse again', async ({ clinic, visit }) => {
  const [gp, nurse] = await clinic.verified('paul', 'nina')
  const { actId, code } = await consultation(clinic, { from: gp, nurse })
  await must(nurse.acts.accept({ actId }))
  const date = inDays(clinic, 2)
  const page = await visit(gp, `/acts/${actId}`, { timezoneId: 'UTC' })
  await button(page, 'Reschedule…').click()
  await expect(text(page, 'The nurse is asked to confirm again.')).toBeVisible()
  await fill(dialog(page), { Date: date, Time: '09:15' })
  await choose(dialog(page), '45 min')
  await button(dialog(page), 'Reschedule').click()

  await expect(text(page, 'Dr Nina Test has not confirmed yet')).toBeVisible()
  const act = await onlyAct(gp)
  expect(act).toMatchObject({ scheduledAt: `${date}T09:15:00.000Z`, durationMin: 45 })
  await expect(text(page, spaced(act.inviteCode))).toBeVisible()
  expect((await clinic.stranger.guest.lookUp({ code })).ok).toBe(false)
})

test('a new code frees the invitation from a device, and goes to the corrected address', async ({
  clinic,
  visit,
}) => {
  const [gp] = await clinic.verified('paul')
  const { actId, code } = await consultation(clinic, { from: gp, patientEmail: 'wrong@example.test' })
  await must(guestDevice(clinic).enter(code))
  const page = await visit(gp, `/acts/${actId}`, { permissions: ['clipboard-read', 'clipboard-write'] })
  await expect(text(page, 'In use on a device')).toBeVisible()
  await button(page, 'New code…').click()
  await fill(dialog(page), { 'Patient’s e-mail': EMAIL })
  await page.reload()
  await button(page, 'New code…').click()
  await expect(text(page, 'What you had typed is back.')).toBeVisible()
  await button(dialog(page), 'Issue new code').click()

  await expect(text(page, `Mailed to ${EMAIL}`)).toBeVisible()
  await expect(text(page, 'In use on a device')).toBeHidden()
  const { inviteCode, invitation } = await onlyAct(gp)
  expect(inviteCode).not.toBe(code)
  expect((await clinic.mailTo(EMAIL))[0].text).toContain(invitation.link)
  await button(page, 'Copy link').click()
  await expect(button(page, 'Link copied')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(invitation.link)
})

test('the sheet and the text message name the time zone and nothing of the patient', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul', { lastName: '<b>Roux</b>' })
  const { act } = await consultation(clinic, {
    from: gp,
    timeZone: 'America/Martinique',
    reason: 'Cough',
    patientPhone: '06 39 98 12 34',
  })
  const page = await visit(gp, `/acts/${act.id}`)
  await page.evaluate(() => {
    window.handed = []
    window.open = (url) => void window.handed.push(url)
    // The frame's own load comes after this listener on the document, which can so stand in for the printer.
    document.addEventListener(
      'load',
      ({ target: { contentWindow: sheet } }) => {
        if (sheet) sheet.print = () => window.handed.push(sheet.document.documentElement.outerHTML)
      },
      true,
    )
  })
  await button(page, 'Text message').click()
  await button(page, 'Print').click()
  await expect.poll(() => page.evaluate(() => window.handed.length)).toBe(2)
  const [sms, html] = await page.evaluate(() => window.handed)
  expect(decodeURIComponent(sms)).toMatch(/^sms:0639981234\?&body=.*Atlantic Standard Time/)
  expect(decodeURIComponent(sms)).toContain(act.invitation.link)
  expect(sms + html).not.toMatch(/Bernard|Louis|Cough/i)

  const sheet = await page.context().newPage()
  await sheet.setContent(html)
  await expect(text(sheet, 'with Dr Paul <b>Roux</b>')).toBeVisible()
  await expect(text(sheet, '(Atlantic Standard Time)')).toBeVisible()
  await expect(text(sheet, spaced(act.inviteCode))).toHaveCSS('font-size', '64px')
  const pdf = await sheet.pdf({ format: 'A4' })
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
})
