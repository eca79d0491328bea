import { must } from '@telemed/client/result'
import { api } from '@telemed/contract/api'
import { SECOND } from '@telemed/domain/time'
import { vi } from 'vitest'
import { outcome } from '#testing/clinic'
import { expect, test } from '#testing/test'
import { CATCH_UP_MS, catchUpTurn, READINGS_AT_ONCE } from './catch-up'

vi.mock('./catch-up', { spy: true })

test('a crowd that has just connected holds back its own readings alone, which are judged again at their turn', async ({
  clinic,
}) => {
  const [atWork, returning] = await clinic.verified('gp', 'ana')
  await clinic.listen(atWork)
  clinic.clock.advance(CATCH_UP_MS)
  await clinic.listen(returning)
  await must(returning.home.get())
  const [services, , session] = catchUpTurn.mock.lastCall
  const crowd = await Promise.all(
    Array.from({ length: READINGS_AT_ONCE }, () => catchUpTurn(services, api.home.get, session)),
  )

  catchUpTurn.mockClear()
  const waiting = returning.home.get()
  await expect.poll(() => catchUpTurn.mock.calls.length).toBe(1)
  await must(atWork.home.get())
  await must(returning.sessions.end())
  clinic.clock.advance(2 * SECOND)
  for (const endTurn of crowd) endTurn()

  expect(outcome(await waiting)).toBe('signed_out')
})
