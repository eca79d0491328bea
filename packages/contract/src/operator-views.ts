import { DIRECTORY_VERDICTS } from '@telemed/domain/accounts/national-directory'
import { URGENCIES } from '@telemed/domain/acts/act'
import { ACCOUNT_AUDIT_ACTIONS } from '@telemed/domain/audit'
import type { InferType } from 'yup'
import { personView, professionalFields } from './people'
import * as view from './view'

const directoryCheckView = view.shape({
  verdict: view.oneOf(DIRECTORY_VERDICTS),
  entries: view.listOf(
    view.shape({
      lastName: view.text,
      firstName: view.text,
      professionCode: view.text,
      professionLabel: view.text,
    }),
  ),
  importedAt: view.instant.nullable(),
})
export type DirectoryCheck = InferType<typeof directoryCheckView>

export const registrantView = view.shape({
  ...professionalFields,
  /** Rises with each change of identity, so that an approval covers exactly what the operator read. */
  revision: view.count,
  idFailsCheck: view.flag,
  hasSecondFactor: view.flag,
  directory: directoryCheckView,
  /** The same check, of `requestedIdentity`. */
  requestedDirectory: directoryCheckView.nullable(),
  history: view.listOf(view.shape({ action: view.oneOf(ACCOUNT_AUDIT_ACTIONS), at: view.instant })),
})
export type RegistrantView = InferType<typeof registrantView>

export const directoryView = view.shape({ importedAt: view.instant, entries: view.count })
export type DirectoryView = InferType<typeof directoryView>

/** Each count stops at 100. */
export const overviewView = view.shape({
  toReview: view.count,
  dueSoon: view.count,
  delayed: view.count,
  directory: directoryView.nullable(),
})

export const suspensionView = view.shape({
  requestsDeclined: view.count,
  consultationsCancelled: view.count,
  assistsWithdrawn: view.count,
  networksPassedOn: view.count,
})

export const unansweredView = view.shape({
  /** Not the act's id, and of no use with any other endpoint. */
  id: view.id,
  requester: personView,
  /** The expert or, while no member has accepted, the owner of the network that was asked. */
  asked: personView,
  askedEmail: view.text,
  isOnOffer: view.flag,
  isAccepted: view.flag,
  urgency: view.oneOf(URGENCIES),
  createdAt: view.instant,
  dueAt: view.instant,
})
export type UnansweredView = InferType<typeof unansweredView>

export const deliveryView = view.shape({
  number: view.count,
  kind: view.oneOf(['mail', 'phonePush', 'browserPush']),
  /** The address of the account that it is for. Null for a patient. */
  recipient: view.text.nullable(),
  isForPatient: view.flag,
  /** The code of the last failure, such as `SMTP 550`. Null if it has not been tried. */
  failure: view.text.nullable(),
  attempts: view.count,
  createdAt: view.instant,
  /** Null once it is given up. */
  nextTryAt: view.instant.nullable(),
})
export type DeliveryView = InferType<typeof deliveryView>

/** The acts that were created in one period, and what became of the requests among them. */
export const activityView = view.shape({
  firstDay: view.calendarDate,
  expertise: view.count,
  teleconsultation: view.count,
  assisted: view.count,
  answered: view.count,
  declined: view.count,
  expired: view.count,
  /** The median milliseconds from a request to its answer, or null if none was answered. */
  urgentMs: view.count.nullable(),
  routineMs: view.count.nullable(),
})
export type ActivityView = InferType<typeof activityView>
