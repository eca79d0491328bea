import { chat } from '@telemed/contract/chat'
import { type Horizon, raise } from '@telemed/domain/chat/message'
import { sql } from 'kysely'
import { found } from '#core/refusal'
import { staged } from '#core/route'
import { perServer } from '#core/services'
import { batched } from '#platform/batched'
import { prepared } from '#platform/database/prepared'
import { loadMembers } from './members'

interface Receipt extends Horizon {
  conversationId: string
  memberId: string
}

/** In the order of their keys, so that two servers cannot wait for each other. */
const upsertHorizons = prepared((db, { receipts }: { receipts: string }) => {
  const end = sql`(select last_seq from conversations where id = "conversationId")`
  return db
    .insertInto('horizons')
    .columns(['conversationId', 'memberId', 'deliveredSeq', 'readSeq'])
    .expression(
      sql`select "conversationId", "memberId", least(max("deliveredSeq"), ${end}), least(max("readSeq"), ${end})
        from json_to_recordset(${receipts}) as receipt("conversationId" uuid, "memberId" uuid,
          "deliveredSeq" integer, "readSeq" integer) group by 1, 2 order by 1, 2`,
    )
    .onConflict((conflict) =>
      conflict.columns(['conversationId', 'memberId']).doUpdateSet({
        deliveredSeq: sql`greatest(horizons.delivered_seq, excluded.delivered_seq)`,
        readSeq: sql`greatest(horizons.read_seq, excluded.read_seq)`,
      }),
    )
    .returningAll()
})

const keyOf = ({ conversationId, memberId }: Receipt): string => conversationId + memberId

/** Each message brings a receipt from every reader, so receipts share a commit. Someone who is no member gets nothing. */
const raiseTogether = perServer(({ db, clock, hub }) =>
  batched<Receipt, Horizon | undefined>(async (asked) => {
    const ids = asked.map(({ conversationId }) => conversationId)
    const membersOf = await loadMembers({ db, now: clock.now() }, ids)
    const allowed = asked.filter(({ conversationId, memberId }) =>
      membersOf.get(conversationId)?.has(memberId),
    )

    const raised = new Map<string, Horizon>()
    for (const row of await upsertHorizons(db, { receipts: JSON.stringify(allowed) })) {
      const { conversationId, memberId, ...horizon } = row
      raised.set(keyOf(row), horizon)
      hub.publish({
        to: [...(membersOf.get(conversationId)?.keys() ?? [])],
        frame: { type: 'horizon', conversationId, memberId, horizon },
      })
    }
    return asked.map((receipt) => raised.get(keyOf(receipt)))
  }),
)

export const raiseHorizon = staged(
  chat.raiseHorizon,
  async ({ services, me }, { conversationId, ...asked }) => {
    const receipt = raise({ conversationId, memberId: me, deliveredSeq: 0, readSeq: 0 }, asked)
    return found(await raiseTogether(services)(receipt))
  },
)
