import { randomUUID } from 'node:crypto'
import { PASSWORD } from '../../clinic'
import { codeOf, enrol } from '../../features/second-factor'
import { OPERATOR, type Rows, SIGNED_IN } from '../answers'

const password = () => ({ password: PASSWORD })

export const rows: Rows = {
  'sessions.list': [SIGNED_IN],
  'sessions.endOne': [SIGNED_IN, () => ({ sessionId: randomUUID() })],
  'sessions.endOthers': [SIGNED_IN],

  'secondFactor.get': [SIGNED_IN],
  'secondFactor.begin': [SIGNED_IN, password],
  'secondFactor.confirm': [
    SIGNED_IN,
    async ({ clinic }, caller) => {
      const setup = await caller.secondFactor.begin(password())
      // The next code, which lasts longest.
      return { code: setup.ok ? codeOf(clinic, setup.value.secret, 1) : '123456' }
    },
  ],
  'secondFactor.renewCodes': [
    SIGNED_IN,
    async ({ clinic }, caller) => {
      if (caller.email) await enrol(clinic, caller)
      return password()
    },
  ],
  'secondFactor.disable': [SIGNED_IN, password],
  'secondFactor.reset': [OPERATOR, ({ outsider }) => ({ email: outsider.email })],
}
