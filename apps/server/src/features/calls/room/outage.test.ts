import { randomUUID } from 'node:crypto'
import { ROOM_BEAT_MS, SEAT_KEPT_MS } from '@telemed/contract/room'
import { sql } from 'kysely'
import { onTestFinished, vi } from 'vitest'
import { consultation } from '#testing/features/consultations'
import { expect, test } from '#testing/test'
import { roomsSweep } from './sweep'
import { tidySweep } from './tidy-sweep'

test('a server with no call of its own does not count an outage as the silence of others’ parties', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { actId } = await consultation(clinic, { from: gp })
  const { db } = clinic
  const idle = { ...clinic.server.services }
  const session = await db.selectFrom('sessions').select('id').executeTakeFirstOrThrow()
  const holder = { key: session.id, accountId: gp.id, role: 'requester', name: 'Dr Gp Test' }
  await db.insertInto('callSeats').values({ actId, partyId: randomUUID(), holder, admitted: true }).execute()
  vi.useFakeTimers({ toFake: ['Date'] })
  onTestFinished(() => void vi.useRealTimers())
  async function sweepLongerThanASeatIsKept() {
    for (let ms = 0; ms <= SEAT_KEPT_MS + ROOM_BEAT_MS; ms += ROOM_BEAT_MS) {
      vi.advanceTimersByTime(ROOM_BEAT_MS)
      await roomsSweep.run(idle).catch(() => {})
    }
  }
  async function audited() {
    await tidySweep.run(idle)
    await roomsSweep.run(idle)
    return clinic.auditActions(actId)
  }

  idle.db = db.withPlugin({ transformQuery: () => expect.unreachable('The database is down') })
  await sweepLongerThanASeatIsKept()
  idle.db = db
  await sql`update call_seats set heard_at = now() - interval '1 minute'`.execute(db)
  expect(await audited()).toEqual(['created'])

  await sweepLongerThanASeatIsKept()
  expect(await audited()).toEqual(['created', 'left'])
})
