import { notifications } from '@telemed/contract/notifications'
import { sql } from 'kysely'
import { command, query } from '#core/route'
import { hint } from '#core/transaction'

const isUnread = sql<boolean>`not read`

export const countUnread = query(notifications.unread, ({ db, me }) =>
  db
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('recipientId', '=', me)
    .where(isUnread)
    .executeTakeFirstOrThrow(),
)

export const markRead = command(notifications.markRead, async (tx, { notificationId, actId }) => {
  let unread = tx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('recipientId', '=', tx.me)
    .where(isUnread)
  if (notificationId) unread = unread.where('id', '=', notificationId)
  if (actId) unread = unread.where('actId', '=', actId)

  const { numUpdatedRows } = await unread.executeTakeFirstOrThrow()
  if (numUpdatedRows > 0) hint(tx, [tx.me], { kind: 'notifications' })
  return {}
})
