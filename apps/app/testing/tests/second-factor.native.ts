import { expect, test } from '@jest/globals'
import { MINUTE } from '@telemed/domain/time'
import { PLATFORM } from '../replace'
import { system } from '../replaced/react-native'
import { clinic, launchAs, server } from '../server'
import { eventually, fill, heading, press, role, signIn, text } from '../steps'

test('the key goes to an authenticator app on the same phone, and its code signs in', async () => {
  const ana = await clinic.professional('ana')
  await launchAs(ana)
  await press('Profile')
  await text(`Telemed on ${PLATFORM === 'ios' ? 'iOS' : 'Android'}`)

  await press('Set up two-step verification')
  await fill('Current password', server.PASSWORD)
  await press('Continue')
  await role('img', 'QR code of the key')
  await press('Open the authenticator app')
  await eventually(() => expect(system.opened).toHaveLength(1))
  const [, secret] = system.opened[0].match(/^otpauth:.*[?&]secret=(\w+)/)
  const code = () => server.codeOf(clinic, secret)
  await fill('6-digit code', code())
  await press('Turn on')
  await press('I have kept these codes', 'checkbox')
  await press('Done')
  await text('10 recovery codes left')

  await press('Sign out')
  await clinic.advance(MINUTE)
  await signIn(ana.email, server.PASSWORD)
  await fill('6-digit code', code())
  await press('Sign in')
  await heading('Today')
})
