import { chat } from '@telemed/contract/chat'
import { type Horizon, raise } from '@telemed/domain/chat/message'
import { sql } from 'kysely'
import { Refused } from '#core/refusal'
import { command } from '#core/route'
import { prepared } from '#platform/database/prepared'
import { loadMembers } from './members'

const upsertHorizon = prepared((db, values: Horizon & { conversationId: string; memberId: string }) => {
  const capped = (seq: number) =>
    sql<number>`(select least(${seq}, last_seq) from conversations where id = ${values.conversationId})`
  return db
    .insertInto('horizons')
    .values({
      conversationId: values.conversationId,
      memberId: values.memberId,
      deliveredSeq: capped(values.deliveredSeq),
      readSeq: capped(values.readSeq),
    })
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'memberId']).doUpdateSet({
        deliveredSeq: sql`greatest(horizons.delivered_seq, excluded.delivered_seq)`,
        readSeq: sql`greatest(horizons.read_seq, excluded.read_seq)`,
      }),
    )
    .returning(['deliveredSeq', 'readSeq'])
})

export const raiseHorizon = command(chat.raiseHorizon, async (tx, { conversationId, ...asked }) => {
  const members = (await loadMembers(tx, [conversationId])).get(conversationId)
  if (!members?.has(tx.me)) throw new Refused('not_found')

  const wanted = raise({ deliveredSeq: 0, readSeq: 0 }, asked)
  const [horizon = wanted] = await upsertHorizon(tx.db, { conversationId, memberId: tx.me, ...wanted })
  tx.publish({
    to: [...members.keys()],
    frame: { type: 'horizon', conversationId, memberId: tx.me, horizon },
  })
  return horizon
})
