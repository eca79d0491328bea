import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import { transact } from '#core/transaction'
import { storeMessages } from '#features/chat/store-messages'
import { expect, test } from '#testing/test'

test('a message that is stored while its conversation’s job is ending is still pushed', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { conversationId } = await clinic.network({ owner: gp, members: [ana] })
  const phone = await clinic.pushes.phoneOf(ana)
  await must(gp.chat.send({ id: randomUUID(), conversationId, body: 'First' }))
  await clinic.advance(4 * SECOND)
  expect(phone.texts()).toHaveLength(1)
  const blocked = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query like '%for share%'`

  let sweeping: Promise<void>
  await transact(clinic.server.services, { me: null }, async (tx) => {
    const posting = { id: randomUUID(), conversationId, authorId: gp.id, body: 'Second', documentId: null }
    // This finds the first message's job, and queues none. That job then finds nothing new, and tries to end.
    await storeMessages({ ...tx, commitWithNext() {} }, [{ ...posting, writtenAt: tx.now }])
    sweeping = clinic.advance(30 * SECOND)
    await expect
      .poll(async () => (await blocked.execute(clinic.db)).rows, { timeout: 20_000 })
      .toHaveLength(1)
  })
  await sweeping
  await clinic.advance(3 * SECOND)

  expect(phone.texts()).toHaveLength(2)
})
