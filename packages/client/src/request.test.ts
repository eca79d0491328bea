import { expect, test } from 'vitest'
import { toResult } from './request'
import { isPassing, UNREACHABLE } from './result'

test.for([
  [502, '<html>Bad gateway</html>'],
  [200, '<html>Sign in to the hotel Wi-Fi</html>'],
  [503, '{"code":"maintenance"}'],
  [500, 'null'],
])('%i %s is not our answer, so the server was not reached', ([status, text]) => {
  expect(toResult(status, text)).toBe(UNREACHABLE)
})

test('a refusal keeps its code and status, and is not worth repeating', () => {
  const result = toResult(409, '{"code":"already_taken","message":"Already taken."}')

  expect(result).toEqual({ ok: false, status: 409, code: 'already_taken', message: 'Already taken.' })
  expect([isPassing(result), isPassing(UNREACHABLE)]).toEqual([false, true])
})
