import { must } from '@telemed/client/result'
import { csv, savedList, strangers } from '../../apps/server/testing/lists'
import { button, choose, dialog, field, text } from '../support/steps'
import { expect, PHONE, test } from '../support/test'

async function pick(page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a file').click(),
  ])
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer })
}

test('a list is previewed, corrected and imported, and a row that was left out is finished', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const page = await visit(gp, '/patients', PHONE)
  await button(page, 'Import a list').click()
  await pick(page, 'list.xls', savedList('list.xls'))
  await expect(text(page, /old format.*Save it as \.xlsx or CSV/)).toBeVisible()

  await button(page, 'Change').click()
  const rows = ['Roux;Léa;04/05/1970;F', 'ROUX;LEA;04/05/1970;F', 'Petit;Sam;01/02/2003;']
  const others = strangers(30).map((row) => row.replace('25/03', '03/03'))
  await pick(page, 'list.csv', csv('Surname;Called;DOB;Sex', ...rows, ...others))
  await expect(text(page, /No column was recognised as “First name”/)).toBeVisible()
  await button(page, /^Called/).click()
  await choose(dialog(page), /^First name/)

  await expect(text(page, /whether the day or the month comes first/)).toBeVisible()
  await expect(button(page, 'Import')).toBeDisabled()
  await choose(page, /^Day first/)
  await expect(text(page, '04/05/1970 is read as 4 May 1970.')).toBeVisible()
  await expect(text(page, '33 rows · 1 duplicate · 1 left out')).toBeVisible()
  await choose(page, 'New (31)')
  await expect(text(page, /^Row 34/)).toBeHidden()
  await button(page, 'Show more').click()
  await expect(text(page, /^Row 34/)).toBeVisible()
  expect((await must(gp.patients.search())).items).toEqual([])

  await button(page, 'Import').click()
  await expect(text(page, '31 patients added')).toBeVisible()
  await expect(text(page, 'The sex is not given.')).toBeVisible()
  await button(page, 'Finish').click()
  await expect(field(page, 'Birth date')).toHaveValue('01/02/2003')
  await choose(page, /^Male/)
  await button(page, 'Save').click()
  await expect(button(page, 'Open file')).toBeVisible()
  await button(page, 'Done').click()
  await expect(text(page, 'NOM0 Prénom0')).toBeVisible()
  expect((await must(gp.patients.search({ q: 'petit' }))).items).toMatchObject([
    { sex: 'm', birthDate: '2003-02-01' },
  ])
})

test('an import shows its progress, and is tried again without harm when its answer is lost', async ({
  clinic,
  visit,
}) => {
  const gp = await clinic.professional('paul')
  const page = await visit(gp, '/patients/import')
  await pick(page, 'list.xlsx', savedList('list.xlsx'))
  await expect(text(page, '3 patients to add')).toBeVisible()

  let cut = () => {}
  const isCut = new Promise((resolve) => {
    cut = resolve
  })
  await page.route(
    '**/api/patient-imports?*',
    async (route) => {
      const { pathname, search } = new URL(route.request().url())
      const headers = { authorization: `Bearer ${gp.token}` }
      await fetch(clinic.url + pathname + search, { method: 'POST', headers, body: savedList('list.xlsx') })
      await isCut
      await route.abort()
    },
    { times: 1 },
  )
  await button(page, 'Import').click()
  await expect(page.getByRole('progressbar', { name: 'Saved 3 of 3' })).toBeVisible()
  cut()

  await button(page, 'Retry').click()
  await expect(text(page, /3 rows · 3 duplicates/)).toBeVisible()
  expect((await must(gp.patients.search())).items).toHaveLength(3)
})
