import { expect, test } from '@jest/globals'
import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { launchApp } from '../phone'
import { clinic, launchAs, server } from '../server'
import { button, eventually, field, fill, heading, inFront, isShown, press, signIn, text } from '../steps'

const LOCKED = 'Too many failed attempts. Try again in 15 minutes or reset your password.'

test('check 1: five wrong passwords lock the account for 15 minutes', async () => {
  const { email } = await clinic.professional('ana')
  await launchApp()
  for (let attempt = 1; attempt < 5; attempt++) {
    await signIn(email, `wrong-${attempt}`)
    await eventually(() => inFront().getByRole('button', { name: 'Sign in', busy: false }))
    await text('Wrong e-mail address or password.')
  }
  await signIn(email, 'wrong-5')
  await text(LOCKED)
  expect(await button('Sign in')).toBeDisabled()
  expect(await field('Password')).toBeDisabled()
  expect(await button('Forgot password')).toBeEnabled()

  await clinic.advance(14 * MINUTE)
  await launchApp()
  await signIn(email, server.PASSWORD)
  await text(LOCKED)

  await clinic.advance(MINUTE)
  await launchApp()
  await signIn(email, server.PASSWORD)
  await heading('Today')
})

test('check 2: a competence that is added becomes a chip, and leaves the field and the results', async () => {
  const SEARCH = 'Search specialties and skills'
  const ana = await clinic.professional('ana')
  const saved = async () => (await must(ana.sessions.current())).professional.competences
  await launchAs(ana)
  await press('Profile')

  await fill(SEARCH, 'cardio')
  await press('Cardiology')
  await button('Remove Cardiology')
  expect(await field(SEARCH)).toHaveDisplayValue('')

  await fill(SEARCH, 'CÁRDIO')
  await eventually(() => inFront().getAllByRole('button', { name: /^(?!Remove).*cardi/i }))
  expect(inFront().getAllByText('Cardiology')).toHaveLength(1)
  await eventually(async () => expect(await saved()).toEqual(['cardiology']))

  await launchApp()
  await press('Profile')
  await press('Remove Cardiology')
  await eventually(async () => expect(await saved()).toEqual([]))
})

test('check 3: a fresh account sees both empty states, and nothing of anyone else', async () => {
  const [fresh, gp, ana] = await clinic.verified('fresh', 'gp', 'ana')
  await clinic.expertise({ from: gp, to: ana })
  await launchAs(fresh)
  await text('Nothing waiting. Start an act with +')
  expect(isShown(/BERNARD/)).toBe(false)

  await press('Patients')
  await text('No patients yet')
  await button('Add patient')
  expect(isShown(/BERNARD/)).toBe(false)
})
