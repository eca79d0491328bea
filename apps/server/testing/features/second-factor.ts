import { must } from '@telemed/client/result'
import { SECOND } from '@telemed/domain/time'
import { TOTP } from 'otpauth'
import { type Clinic, type Member, PASSWORD } from '../clinic'

/** What an authenticator app shows at the server's time, or `steps` of 30 seconds from it. */
export function codeOf({ clock }: Clinic, secret: string, steps = 0) {
  return new TOTP({ secret }).generate({ timestamp: Date.parse(clock.now()) + steps * 30 * SECOND })
}

/** Six digits that no step near the server's time gives. */
export function wrongCode(clinic: Clinic, secret: string) {
  const near = [-1, 0, 1, 2, 3, 4].map((steps) => codeOf(clinic, secret, steps))
  return [...'0123456'].map((digit) => digit.repeat(6)).find((code) => !near.includes(code))
}

/** Sets up a second factor. `next` waits for a code that has not been used yet. */
export async function enrol(clinic: Clinic, member: Member) {
  const setup = await must(member.secondFactor.begin({ password: PASSWORD }))
  const first = codeOf(clinic, setup.secret)
  await must(member.secondFactor.confirm({ code: first }))
  return {
    ...setup,
    first,
    wrong: () => wrongCode(clinic, setup.secret),
    next() {
      clinic.clock.advance(30 * SECOND)
      return codeOf(clinic, setup.secret)
    },
  }
}
