import { PERIOD_LENGTHS } from '@telemed/domain/periods'
import { object } from 'yup'
import { linkToken, newPassword } from './accounts'
import { endpoint } from './endpoint'
import {
  choice,
  cursor,
  email,
  flag,
  id,
  integer,
  line,
  matching,
  optional,
  timeZone,
  verbatim,
} from './fields'
import {
  activityView,
  deliveryView,
  directoryView,
  overviewView,
  registrantView,
  suspensionView,
  unansweredView,
} from './operator-views'
import * as view from './view'

export type { RegistrantView } from './operator-views'

/** `due` is within 24 hours of its deadline, and `expired` passed it in the last 30 days. */
export const UNANSWERED_GROUPS = ['due', 'expired'] as const
/** `delayed` will be tried again, and `failed` was given up. */
export const DELIVERY_GROUPS = ['delayed', 'failed'] as const

/** One entry a line: `ID|profession code|its label|last name|first name`. */
export const DIRECTORY_LINES =
  /^(?:\d{11}\|\d{1,4}\|[^|\n]{0,200}\|[^|\n]{1,200}\|[^|\n]{0,200}(?:\n(?!$)|$))+$/
export const MAX_DIRECTORY_PART = 60_000

/** `waiting` is the operator's queue: pending accounts and changes of identity. */
export const REGISTRANT_GROUPS = ['waiting', 'verified', 'suspended'] as const
export type RegistrantGroup = (typeof REGISTRANT_GROUPS)[number]

const review = (action: string, summary: string) =>
  endpoint({
    method: 'POST',
    path: `/api/operator/professionals/:accountId/${action}`,
    summary,
    callers: 'operator',
    input: object({ accountId: id, revision: integer(0).optional() }),
    output: registrantView,
  })

export const operator = {
  setUp: endpoint({
    method: 'POST',
    path: '/api/operator/setup',
    summary: 'Create the first operator with the token that the server printed',
    callers: 'anyone',
    input: object({ token: linkToken, email, password: newPassword }),
    output: view.done,
  }),
  overview: endpoint({
    method: 'GET',
    path: '/api/operator/overview',
    summary: 'How much waits for the operator, and which national directory is in force',
    callers: 'operator',
    input: object({}),
    output: overviewView,
  }),
  search: endpoint({
    method: 'POST',
    path: '/api/operator/professionals/search',
    summary: 'List professionals, by name, exact e-mail address or ID',
    callers: 'operator',
    input: object({ q: optional(line(254)), group: choice(REGISTRANT_GROUPS).optional(), after: cursor }),
    output: view.pageOf(registrantView),
  }),
  verify: review('verify', 'Verify a pending account'),
  previewSuspension: endpoint({
    method: 'GET',
    path: '/api/operator/professionals/:accountId/suspension',
    summary: 'Count what a suspension would affect',
    callers: 'operator',
    input: object({ accountId: id }),
    output: suspensionView,
  }),
  suspend: review('suspend', 'Suspend an account, which declines the requests that wait for it'),
  reinstate: review('reinstate', 'Lift a suspension'),
  approveIdentity: review('approve-identity', 'Approve a change of name, profession or ID'),
  rejectIdentity: review('reject-identity', 'Reject a change of name, profession or ID'),
  addDirectoryPart: endpoint({
    method: 'POST',
    path: '/api/operator/directory-imports/:importId/parts',
    summary:
      'Add the next part of a national directory, counting from 0. It has no effect until the import is finished',
    callers: 'operator',
    input: object({
      importId: id,
      part: integer(0),
      lines: matching(verbatim(MAX_DIRECTORY_PART), DIRECTORY_LINES, 'bad_character'),
    }),
    output: view.shape({ entries: view.count }),
  }),
  finishDirectoryImport: endpoint({
    method: 'POST',
    path: '/api/operator/directory-imports/:importId/finish',
    summary: 'Put an import in force, in place of the last one',
    callers: 'operator',
    input: object({ importId: id, parts: integer(1), allowSmaller: flag.optional() }),
    output: directoryView,
  }),
  unanswered: endpoint({
    method: 'GET',
    path: '/api/operator/unanswered',
    summary: 'List the requests that are about to expire, or lately did, without their patient or question',
    callers: 'operator',
    input: object({ group: choice(UNANSWERED_GROUPS), after: cursor }),
    output: view.pageOf(unansweredView),
  }),
  deliveries: endpoint({
    method: 'GET',
    path: '/api/operator/deliveries',
    summary: 'List the mails and pushes that are delayed or have failed, without their content',
    callers: 'operator',
    input: object({ group: choice(DELIVERY_GROUPS), after: cursor }),
    output: view.pageOf(deliveryView),
  }),
  retryDeliveries: endpoint({
    method: 'POST',
    path: '/api/operator/deliveries/retry',
    summary: 'Try one delayed mail or push now or, without a number, all of them',
    callers: 'operator',
    input: object({ number: integer(1).optional() }),
    output: view.done,
  }),
  activity: endpoint({
    method: 'GET',
    path: '/api/operator/activity',
    summary: 'Count the acts of the last twelve weeks or months, by default in Europe/Paris',
    callers: 'operator',
    input: object({
      period: choice(PERIOD_LENGTHS),
      timeZone,
    }),
    output: view.shape({ periods: view.listOf(activityView) }),
  }),
}
