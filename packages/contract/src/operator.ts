import { ACCOUNT_AUDIT_ACTIONS } from '@telemed/domain/audit'
import { type InferType, object } from 'yup'
import { linkToken, newPassword } from './accounts'
import { endpoint } from './endpoint'
import { choice, cursor, email, id, integer, line, optional } from './fields'
import { professionalFields } from './people'
import * as view from './view'

const registrantView = view.shape({
  ...professionalFields,
  /** Rises with each change of identity, so that an approval covers exactly what the operator read. */
  revision: view.count,
  idFailsCheck: view.flag,
  history: view.listOf(view.shape({ action: view.oneOf(ACCOUNT_AUDIT_ACTIONS), at: view.instant })),
})
export type RegistrantView = InferType<typeof registrantView>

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
  search: endpoint({
    method: 'POST',
    path: '/api/operator/professionals/search',
    summary: 'List professionals, by name, exact e-mail address or ID',
    callers: 'operator',
    input: object({ q: optional(line(254)), group: choice(REGISTRANT_GROUPS).optional(), after: cursor }),
    output: view.pageOf(registrantView),
  }),
  verify: review('verify', 'Verify a pending account'),
  suspend: review('suspend', 'Suspend an account, which declines the requests that wait for it'),
  reinstate: review('reinstate', 'Lift a suspension'),
  approveIdentity: review('approve-identity', 'Approve a change of name, profession or ID'),
  rejectIdentity: review('reject-identity', 'Reject a change of name, profession or ID'),
}
