import { pushes } from '@telemed/contract/pushes'
import type { Topic } from '@telemed/domain/notifications'
import { type RawBuilder, sql } from 'kysely'
import { command, query } from '#core/route'
import type { Database } from '#platform/database/database'

export function mutedTopicsOf(accountColumn: string): RawBuilder<Topic[]> {
  return sql`array(select topic from muted_topics where muted_topics.account_id = ${sql.ref(accountColumn)})`
}

async function choicesOf(db: Database, me: string): Promise<{ muted: Topic[] }> {
  const rows = await db
    .selectFrom('mutedTopics')
    .select('topic')
    .where('accountId', '=', me)
    .orderBy('topic')
    .execute()
  return { muted: rows.map(({ topic }) => topic) }
}

export const listTopics = query(pushes.topics, ({ db, me }) => choicesOf(db, me))

export const chooseTopic = command(pushes.chooseTopic, async ({ db, me }, { topic, wanted }) => {
  const change = wanted
    ? db.deleteFrom('mutedTopics').where('accountId', '=', me).where('topic', '=', topic)
    : db
        .insertInto('mutedTopics')
        .values({ accountId: me, topic })
        .onConflict((conflict) => conflict.doNothing())
  await change.execute()
  return choicesOf(db, me)
})
