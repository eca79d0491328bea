import { must } from '@telemed/client/result'
import { withServe } from '../support/program'
import { button, choose, confirmed, cutOff, dialog, field, fill, text, title } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

async function describe(page, values = {}) {
  await fill(page, { 'Last name': 'Bernard', 'First name': 'Louis', 'Birth date': '12/03/1952', ...values })
  await choose(page, 'Other')
}

test('a birth date is the same day in every time zone', async ({ clinic, visit }) => {
  const gp = await clinic.professional('paul')
  await withServe(clinic, { TZ: 'Pacific/Auckland' }, async () => {
    const paris = await visit(gp, '/patients/new', { timezoneId: 'Europe/Paris' })
    await describe(paris, { 'Birth date': '04/04/1970' })
    await button(paris, 'Save').click()
    await expect(button(paris, 'Edit')).toBeVisible()

    const martinique = await visit(gp, paris.url(), { timezoneId: 'America/Martinique' })
    await button(martinique, 'Edit').click()
    await expect(field(martinique, 'Birth date')).toHaveValue('04/04/1970')
    await field(martinique, 'Phone').fill('06 39 98 12 34')
    await button(martinique, 'Save').click()

    for (const page of [martinique, paris]) {
      await expect(text(page, '06 39 98 12 34')).toBeVisible()
      await expect(text(page, /born /)).toHaveText([/4 April 1970$/, /4 April 1970$/])
    }
    expect((await must(gp.patients.search({ q: '' }))).items).toMatchObject([{ birthDate: '1970-04-04' }])
  })
})

test('search ignores accents, ligatures and apostrophes, and has no wildcards', async ({ clinic, visit }) => {
  const gp = await clinic.professional('paul')
  for (const name of [{ lastName: 'Bélanger' }, { firstName: 'Lætitia' }, { lastName: 'D’Angelo' }])
    await clinic.patient(gp, name)
  const page = await visit(gp, '/patients')
  const search = field(page, 'Search by name or birth date')
  await expect(page.getByRole('listitem')).toHaveCount(3)

  for (const [typed, found] of Object.entries({
    bela: /BÉLANGER/,
    laetitia: /Lætitia/,
    "d'angelo": /D’ANGELO/,
  })) {
    await search.fill(typed)
    await expect(page.getByRole('listitem')).toHaveText([found])
  }
  await search.fill('%')
  await expect(text(page, 'No patient matches')).toBeVisible()
})

test('a wrong insurance key and a likely duplicate warn before saving', async ({ clinic, visit }) => {
  const gp = await clinic.professional('paul')
  const page = await visit(gp, '/patients/new')
  await describe(page, { 'Birth date': '31/02/1952', 'Health insurance number': '1 85 05' })
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText([/^Enter day, month/, /^The number has 15 characters/])
  await describe(page, { 'Health insurance number': '1 85 05 2A 004 123 56' })
  await button(page, 'Save').click()
  await expect(text(page, '1 85 05 2A 004 123 56')).toBeVisible()

  await button(page, 'Edit').click()
  await field(page, 'Health insurance number').fill('1 85 05 2A 004 123 57')
  await button(page, 'Save').click()
  await expect(dialog(page)).toContainText('The key of this insurance number does not match.')
  await button(page, 'Save anyway').click()
  await expect(text(page, '1 85 05 2A 004 123 57')).toBeVisible()

  await button(page, 'New patient').click()
  await describe(page, { 'Last name': 'BERNARD ' })
  await button(page, 'Save').click()
  await expect(dialog(page)).toContainText('You already have a file for BERNARD Louis')
  await button(page, 'Keep editing').click()
  await field(page, 'First name').fill('Louise')
  await field(page, 'Birth date').fill('01021980')
  await button(page, 'Save').click()
  await expect(page.getByRole('complementary').getByRole('listitem')).toHaveCount(2)
})

test('two edits at once are both kept', async ({ clinic, visit }) => {
  const gp = await clinic.professional('paul')
  const patient = await clinic.patient(gp)
  const page = await visit(gp, `/patients/${patient.id}/edit`)
  await field(page, 'Phone').fill('06 39 98 12 34')
  await must(gp.patients.update({ ...patient, patientId: patient.id, firstName: 'Lewis' }))

  await expect(text(page, 'First name — Lewis')).toBeVisible()
  await button(page, 'Save').click()
  await expect(text(page, 'Not saved')).toBeVisible()
  await button(page, 'Apply my changes on top').click()
  await button(page, 'Save').click()
  await expect(text(page, '06 39 98 12 34')).toBeVisible()
  await expect(title(page, 'BERNARD Lewis')).toBeVisible()
})

test('a file is archived and restored, and deleted only while it has no act', async ({ clinic, visit }) => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  await clinic.patient(gp, { lastName: 'Martin' })
  const page = await visit(gp, '/patients', PHONE)
  const rows = page.getByRole('listitem')

  await button(page, /^BERNARD/).click()
  await expect(button(page, 'Delete')).toBeDisabled()
  await expect(text(page, 'A file with acts can only be archived.')).toBeVisible()
  await button(page, 'Archive').click()
  await expect(button(page, 'Ask for an opinion')).toBeDisabled()
  await button(page, 'Back').click()
  await expect(rows).toHaveText([/^MARTIN/])

  await button(page, 'Show archived files').click()
  await button(page, /^BERNARD/).click()
  await button(page, 'Restore').click()
  await expect(button(page, 'Ask for an opinion')).toBeEnabled()
  await button(page, 'Back').click()
  await button(page, 'Show active files').click()

  await button(page, /^MARTIN/).click()
  await confirmed(page, 'Delete', 'Delete file')
  await expect(rows).toHaveText([/^BERNARD/])
})

test('a form that holds something asks before it is left', async ({ clinic, visit }) => {
  const gp = await clinic.professional('paul')
  await clinic.patient(gp)
  const page = await visit(gp, '/patients')
  await button(page, 'New patient').click()
  await field(page, 'Last name').pressSequentially('Martin')

  await page.goBack()
  await button(dialog(page), 'Stay').click()
  await expect(page).toHaveURL('/patients/new')

  const warning = page.waitForEvent('dialog')
  await page.close({ runBeforeUnload: true })
  await (await warning).dismiss()
  await expect(field(page, 'Last name')).toHaveValue('Martin')

  await button(page, /^BERNARD/).click()
  await expect(title(page, 'BERNARD Louis')).toBeVisible()
  await page.goBack()
  await expect(field(page, 'Last name')).toHaveValue('Martin')

  await page.goBack()
  await button(dialog(page), 'Leave').click()
  await expect(page).toHaveURL('/patients')
  await expect(field(page, 'Last name')).toHaveCount(0)
})

test('a save whose answer is lost says "Not saved", and its retry makes one file', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const page = await visit(gp, '/patients/new')
  await describe(page)
  const mend = await cutOff(page, '/api/patients', 'answer')
  await button(page, 'Save').click()
  await expect(text(page, 'Not saved')).toBeVisible()
  mend()
  await button(page, 'Retry').click()
  await expect(title(page, 'BERNARD Louis')).toBeVisible()
  expect((await must(gp.patients.search({ q: '' }))).items).toHaveLength(1)
})
