import { notifications } from '@telemed/contract/notifications'
import { seesCase } from '#core/access/acts'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { patientIf } from '#core/people'
import { query } from '#core/route'
import { namedTo } from '#features/acts/present-act'

/** A notification stores ids alone. Its patient is named at each reading, while the reader may know them. */
export const listNotifications = query(notifications.list, async (ctx, { after }) => {
  const rows = await ctx.db
    .selectFrom('notifications')
    .leftJoin('acts', 'acts.id', 'notifications.actId')
    .leftJoin('networks', 'networks.id', 'notifications.networkId')
    .select((eb) => [
      'notifications.networkId',
      eb.fn.coalesce('networkName', 'networks.name').as('networkName'),
    ])
    .select(['notifications.id', 'seq', 'kind', 'read', 'actId', 'notifications.createdAt'])
    .select([
      namedTo(ctx, 'notifications.actorId').as('actor'),
      patientIf(seesCase(ctx), 'acts.patientId').as('patient'),
    ])
    .where('recipientId', '=', ctx.me)
    .where('seq', '<', Number(positionOf(after, 'latestSeq').afterKey))
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()
  return pageOf(
    rows,
    (row) => row.seq,
    ({ seq, ...notification }) => notification,
  )
})
