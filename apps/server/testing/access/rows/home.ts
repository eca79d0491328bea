import { type Rows, VERIFIED } from '../answers'
import { act } from '../scene'

export const rows: Rows = {
  'directory.search': [VERIFIED],

  'cache.check': [VERIFIED, ({ actId, patientId, networkId }) => ({ ids: [actId, patientId, networkId] })],
  'home.get': [VERIFIED],
  'notifications.list': [VERIFIED],
  'notifications.unread': [VERIFIED],
  'notifications.markRead': [VERIFIED, act],
}
