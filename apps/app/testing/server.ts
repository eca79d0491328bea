import { afterEach, beforeEach } from '@jest/globals'
import type * as Clinics from '../../server/testing/clinic'
import type * as Consultations from '../../server/testing/features/consultations'
import type * as Factors from '../../server/testing/features/second-factor'
import type * as Files from '../../server/testing/files'
import type * as Planted from '../../server/testing/leaks/planted'
import type * as Bugsnag from '../../server/testing/stand-ins/bugsnag'
import { closeApp, launchApp } from './phone'
import { heading, signIn } from './steps'

/** The server's test tools. They are loaded outside the phone's realm, so they cannot be imported. */
export const server: typeof Clinics &
  typeof Consultations &
  typeof Files &
  typeof Factors &
  typeof Bugsnag &
  typeof Planted = globalThis.host.server

/** Each test has a real server of its own, and a phone whose app was built for it. */
export let clinic: Clinics.Clinic

beforeEach(async () => {
  clinic = await server.openClinic(process.env.TELEMED_TEST_POSTGRES ? 'postgres' : 'embedded')
  process.env.EXPO_PUBLIC_SERVER_URL = clinic.url
})

afterEach(() => closeApp().finally(() => clinic.close()))

/** Starts the app, signs in through its form, and waits for Home. */
export async function launchAs({ email }: Clinics.Member) {
  await launchApp()
  await signIn(email, server.PASSWORD)
  await heading('Today')
}
