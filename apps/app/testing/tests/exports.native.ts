import { Buffer } from 'node:buffer'
import { expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { sharing } from '../replaced/sharing'
import { clinic, launchAs } from '../server'
import { eventually, press, text } from '../steps'

test('an act’s PDF and the patient’s archive go to the share sheet', async () => {
  const [gp, ana] = await clinic.verified('paul', 'ana')
  const { actId } = await clinic.expertise({ from: gp, to: ana })
  await must(ana.acts.answer({ actId, report: 'Start apixaban.' }))
  await launchAs(gp)
  await press(/BERNARD Louis/)

  await press('PDF')
  await press('Export')
  await eventually(() => expect(sharing.files).toHaveLength(1))
  await press('Patient file')
  await press('Export the file')
  await press('Export')
  await eventually(() => expect(sharing.files).toHaveLength(2))

  const [letter, archive] = sharing.files.map(
    ({ type, bytes }) => `${type} ${Buffer.from(bytes).toString('latin1')}`,
  )
  expect(letter).toMatch(/^application\/pdf %PDF-.*%%EOF\n$/s)
  expect(archive).toMatch(/^application\/zip PK.*SHA256SUMS/s)
  await press('Who opened this file')
  await text('Dr Paul Test exported the whole file')
})
