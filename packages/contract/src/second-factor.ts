import { type InferType, object } from 'yup'
import { factorCode, typedPassword } from './accounts'
import { endpoint } from './endpoint'
import { email } from './fields'
import * as view from './view'

const withPassword = object({ password: typedPassword })
const recoveryCodes = view.listOf(view.text)

const setupView = view.shape({
  /** In base 32, for typing. */
  secret: view.text,
  /** An `otpauth:` address, for a QR code or a link. */
  uri: view.text,
  recoveryCodes,
})
export type FactorSetupView = InferType<typeof setupView>

export const secondFactor = {
  get: endpoint({
    method: 'GET',
    path: '/api/account/second-factor',
    summary: 'Whether the account has a second factor, and how many recovery codes are left',
    callers: 'signedIn',
    input: object({}),
    output: view.shape({
      isRequired: view.flag,
      setUpAt: view.instant.nullable(),
      recoveryCodesLeft: view.count,
    }),
  }),
  begin: endpoint({
    method: 'POST',
    path: '/api/account/second-factor/begin',
    summary: 'Get a new TOTP key with its recovery codes; they count only once confirmed, within 30 minutes',
    callers: 'anySession',
    input: withPassword,
    output: setupView,
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/api/account/second-factor/confirm',
    summary: 'Put the new key in force with one of its codes, which signs out the other devices',
    callers: 'anySession',
    input: object({ code: factorCode }),
    output: view.done,
  }),
  renewCodes: endpoint({
    method: 'POST',
    path: '/api/account/second-factor/recovery-codes',
    summary: 'Replace the recovery codes',
    callers: 'signedIn',
    input: withPassword,
    output: view.shape({ recoveryCodes }),
  }),
  disable: endpoint({
    method: 'POST',
    path: '/api/account/second-factor/disable',
    summary: 'Turn the second factor off, unless the server requires one',
    callers: 'signedIn',
    input: withPassword,
    output: view.done,
  }),
  reset: endpoint({
    method: 'POST',
    path: '/api/operator/second-factor-resets',
    summary: "Remove someone else's second factor, which signs them out and lifts their lock",
    callers: 'operator',
    input: object({ email }),
    output: view.shape({ hadOne: view.flag }),
  }),
}
