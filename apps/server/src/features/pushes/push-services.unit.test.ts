import { expect, test } from 'vitest'
import { isPushService } from './push-services'

test('the endpoints of Chrome, Firefox, Safari and Edge are push services', () => {
  const endpoints = [
    'https://fcm.googleapis.com/fcm/send/abc:def',
    'https://fcm.googleapis.com:443/wp/abc',
    'https://updates.push.services.mozilla.com/wpush/v2/abc',
    'https://web.push.apple.com/abc',
    'https://wns2-par02p.notify.windows.com/w/?token=abc%2b',
  ]
  expect(endpoints.filter((one) => !isPushService(one))).toEqual([])
})

test('nothing else is, however much it looks like one', () => {
  const endpoints = [
    'fcm.googleapis.com/abc',
    'http://fcm.googleapis.com/abc',
    'https://fcm.googleapis.com:8443/abc',
    'https://user@fcm.googleapis.com/abc',
    'https://fcm.googleapis.com@example.test/abc',
    'https://fcm.googleapis.com.example.test/abc',
    'https://example.test/fcm.googleapis.com',
    'https://example.test\\.push.apple.com/abc',
    'https://example.test#.push.apple.com',
    'https://notpush.apple.com/abc',
    'https://storage.googleapis.com/abc',
    'https://localhost/abc',
  ]
  expect(endpoints.filter(isPushService)).toEqual([])
})
