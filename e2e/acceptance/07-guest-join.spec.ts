import { MINUTE } from '@telemed/domain/time'
import { introduce, passCheck, waitingRoom } from '../support/guest'
import { expect, test } from '../support/guest-test'
import { button, text, title } from '../support/steps'

test('a code typed five minutes before opens the waiting room, and the doctor can join', async ({
  book,
  gp,
  phone,
  visit,
}) => {
  const { actId, code } = await book(5)
  const patient = await phone()

  await introduce(patient, 'Odette', `${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase())
  await passCheck(patient)

  await expect(waitingRoom(patient)).toHaveText('You are in the right place, Odette')
  await expect(text(patient, /^Dr Ana Test will join at \d\d:\d\d/)).toBeVisible()
  const doctor = await visit(gp, `/acts/${actId}`)
  await expect(button(doctor, 'Join call').last()).toBeEnabled()
  await expect(text(doctor, 'Patient is waiting').first()).toBeVisible()
})

test('an expired code is refused', async ({ book, clinic, phone }) => {
  const { code } = await book(5)
  await clinic.advance(65 * MINUTE)
  const patient = await phone()

  await introduce(patient, 'Odette', code)

  await expect(title(patient, 'This code has expired')).toBeVisible()
  await expect(text(patient, /Telephone the practice/)).toBeVisible()
})
