import { sessions } from '@telemed/contract/accounts'
import { sql } from 'kysely'
import { recordAudit } from '#core/audit'
import { PAGE_SIZE, pageOf, positionOf } from '#core/paging'
import { type CommandContext, command, query } from '#core/route'
import { endSessions } from '#core/sessions'
import { hint } from '#core/transaction'

export const listDevices = query(sessions.list, async ({ db, me, now, session }, { after }) => {
  const { afterKey, afterId } = positionOf(after, 'newest')
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'device', 'createdAt', 'lastActiveAt'])
    .where('accountId', '=', me)
    .where('expiresAt', '>', now)
    .where(sql<boolean>`(created_at, id) < (${afterKey}, ${afterId})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute()
  return pageOf(
    rows,
    (row) => row.createdAt,
    ({ id, device, createdAt, lastActiveAt }) => ({
      id,
      ...(device ?? { kind: null, program: null, system: null }),
      createdAt,
      lastActiveAt: id === session.id ? now : (lastActiveAt ?? createdAt),
      isCurrent: id === session.id,
    }),
  )
})

async function signOutDevices(tx: CommandContext, which: Parameters<typeof endSessions>[2]): Promise<object> {
  if ((await endSessions(tx, tx.me, which)) > 0) {
    await recordAudit(tx, [{ action: 'devices_signed_out', accountId: tx.me }])
    hint(tx, [tx.me], { kind: 'account' })
  }
  return {}
}

/** Someone else's session answers like one that has already ended. */
export const endDevice = command(sessions.endOne, (tx, { sessionId }) =>
  signOutDevices(tx, { only: sessionId }),
)

export const endOtherDevices = command(sessions.endOthers, (tx) =>
  signOutDevices(tx, { except: tx.session.id }),
)
