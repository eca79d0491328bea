import { NOTIFICATION_KINDS } from '@telemed/domain/notifications'
import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { cursor, id, optional } from './fields'
import { patientSummaryView } from './patients'
import { personView } from './people'
import * as view from './view'

const notificationView = view.shape({
  id: view.id,
  kind: view.oneOf(NOTIFICATION_KINDS),
  createdAt: view.instant,
  read: view.flag,
  actor: personView.nullable(),
  actId: view.id.nullable(),
  networkId: view.id.nullable(),
  networkName: view.text.nullable(),
  patient: patientSummaryView.nullable(),
})
export type NotificationView = InferType<typeof notificationView>

export const notifications = {
  list: endpoint({
    method: 'GET',
    path: '/api/notifications',
    summary: 'Your inbox, newest first',
    callers: 'verified',
    input: object({ after: cursor }),
    output: view.pageOf(notificationView),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/api/notifications/unread',
    summary: 'How many notifications are unread',
    callers: 'verified',
    input: object({}),
    output: view.shape({ count: view.count }),
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/api/notifications/read',
    summary: 'Mark as read one notification, those of one act, or all',
    callers: 'verified',
    input: object({ notificationId: optional(id), actId: optional(id) }),
    output: view.done,
  }),
}
