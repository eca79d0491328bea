import { expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { willChoose } from '../replaced/pickers'
import { clinic, launchAs } from '../server'
import { press, text } from '../steps'

test('a list is picked, previewed and imported', async () => {
  const gp = await clinic.professional('paul')
  await launchAs(gp)
  await press(/^Patients/)
  await press('Import a list')
  willChoose({
    name: 'liste.csv',
    bytes: Uint8Array.from('Nom;Prénom;Naissance;Sexe\nRoux;Zoé;04/05/1970;F\n', (letter) =>
      letter.charCodeAt(0),
    ),
  })
  await press('Choose a file')
  await text(/04\/05\/1970 is read as 4 May 1970.*headings are French/)

  await press('Import')
  await text('1 patient added')
  expect((await must(gp.patients.search())).items).toMatchObject([
    { firstName: 'Zoé', birthDate: '1970-05-04' },
  ])
})
