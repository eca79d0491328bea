import { expoPushStandIn } from '../../stand-ins/expo-push'
import { webPushStandIn } from '../../stand-ins/web-push'
import { type Rows, VERIFIED } from '../answers'

export const rows: Rows = {
  'pushes.webKey': [VERIFIED],
  'pushes.registerPhone': [VERIFIED, () => ({ token: expoPushStandIn().newToken() })],
  'pushes.registerBrowser': [VERIFIED, () => webPushStandIn().subscribe('')],
  'pushes.topics': [VERIFIED],
  'pushes.chooseTopic': [VERIFIED, () => ({ topic: 'messages', wanted: false })],
}
