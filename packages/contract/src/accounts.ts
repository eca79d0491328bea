import { APP_SYSTEMS, DEVICE_KINDS } from '@telemed/domain/accounts/device'
import { PROFESSIONS } from '@telemed/domain/accounts/professional'
import { LANGUAGES } from '@telemed/domain/language'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { choice, cleaned, cursor, email, flag, id, line, matching, optional, verbatim } from './fields'
import { professionalView } from './people'
import * as view from './view'

export const MIN_PASSWORD_LENGTH = 12
export const newPassword = verbatim(128, MIN_PASSWORD_LENGTH)
export const linkToken = verbatim(200)
export const typedPassword = verbatim(1024)
/** The six digits of an authenticator app, or a recovery code, however they were typed or pasted. */
export const factorCode = matching(
  cleaned((typed) =>
    typed
      .normalize('NFKC')
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .toUpperCase(),
  ),
  /^(\d{6}|[A-Z\d]{16})$/,
  'not_a_factor_code',
)
const language = choice(LANGUAGES)

export const identityFields = {
  firstName: line(100),
  lastName: line(100),
  profession: choice(PROFESSIONS),
  professionalId: matching(
    cleaned((typed) => typed.replace(/[\s.-]/g, '')),
    /^\d{11}$/,
    'not_a_professional_id',
  ),
}

const sessionFields = {
  accountId: view.id,
  email: view.text,
  ownDevice: view.flag,
  expiresAt: view.instant,
  /** The server requires a second factor. Until it is set up, this session can do nothing else. */
  mustSetUpFactor: view.flag,
  /** Null for the operator. */
  professional: professionalView.nullable(),
}
const sessionView = view.shape(sessionFields)
export type SessionView = InferType<typeof sessionView>

const deviceView = view.shape({
  id: view.id,
  kind: view.oneOf(DEVICE_KINDS).nullable(),
  program: view.text.nullable(),
  system: view.text.nullable(),
  createdAt: view.instant,
  /** Its last request or open socket, to within a few minutes. */
  lastActiveAt: view.instant,
  isCurrent: view.flag,
})
export type DeviceView = InferType<typeof deviceView>

export const sessions = {
  create: endpoint({
    method: 'POST',
    path: '/api/sessions',
    summary:
      'Sign in, for a cookie or, with `bearer`, a token; an account with a second factor also sends `code`',
    callers: 'anyone',
    input: object({
      email,
      password: typedPassword,
      code: optional(factorCode),
      bearer: flag.optional(),
      ownDevice: flag.optional(),
      app: choice(APP_SYSTEMS).optional(),
    }),
    output: view.shape({ ...sessionFields, token: view.text.optional() }),
  }),
  current: endpoint({
    method: 'GET',
    path: '/api/session',
    summary: 'Who is signed in',
    callers: 'anySession',
    input: object({}),
    output: sessionView,
  }),
  keepAlive: endpoint({
    method: 'POST',
    path: '/api/session/activity',
    summary: 'Say that the person is active, which puts off the idle time-out of a shared browser',
    callers: 'anySession',
    input: object({}),
    output: view.shape({ expiresAt: view.instant }),
  }),
  end: endpoint({
    method: 'DELETE',
    path: '/api/session',
    summary: 'Sign out',
    callers: 'anySession',
    input: object({}),
    output: view.done,
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/sessions',
    summary: 'The devices on which one is signed in, the latest first',
    callers: 'signedIn',
    input: object({ after: cursor }),
    output: view.pageOf(deviceView),
  }),
  endOne: endpoint({
    method: 'DELETE',
    path: '/api/sessions/:sessionId',
    summary: 'Sign out one of those devices',
    callers: 'signedIn',
    input: object({ sessionId: id }),
    output: view.done,
  }),
  endOthers: endpoint({
    method: 'POST',
    path: '/api/sessions/end-others',
    summary: 'Sign out every device but this one',
    callers: 'signedIn',
    input: object({}),
    output: view.done,
  }),
}

export const accounts = {
  register: endpoint({
    method: 'POST',
    path: '/api/professionals',
    summary: 'Register; the account is pending until the operator verifies it',
    callers: 'anyone',
    input: object({ id, email, password: newPassword, ...identityFields, language: language.optional() }),
    output: view.done,
  }),
  confirmEmail: endpoint({
    method: 'POST',
    path: '/api/email-confirmations/finish',
    summary: 'Confirm an e-mail address with the token of its link',
    callers: 'anyone',
    input: object({ token: linkToken }),
    output: view.done,
  }),
  resendConfirmation: endpoint({
    method: 'POST',
    path: '/api/email-confirmations',
    summary: 'Send the confirmation mail again',
    callers: 'professional',
    input: object({}),
    output: view.done,
  }),
  requestReset: endpoint({
    method: 'POST',
    path: '/api/password-resets',
    summary: 'Mail a reset link; an unknown address gets the same answer',
    callers: 'anyone',
    input: object({ email }),
    output: view.done,
  }),
  finishReset: endpoint({
    method: 'POST',
    path: '/api/password-resets/finish',
    summary: 'Set a password with the token of a reset link, which signs out every device',
    callers: 'anyone',
    input: object({ token: linkToken, password: newPassword }),
    output: view.done,
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/api/account/password',
    summary: 'Change the password, which signs out the other devices',
    callers: 'signedIn',
    input: object({ currentPassword: typedPassword, password: newPassword }),
    output: view.done,
  }),
  setLanguage: endpoint({
    method: 'PUT',
    path: '/api/account/language',
    summary: 'Choose the language of mails',
    callers: 'signedIn',
    input: object({ language }),
    output: view.done,
  }),
}
