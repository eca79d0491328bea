import { after, DAY, MINUTE } from '@telemed/domain/time'
import { Refused } from '#core/refusal'
import type { Reader, Tx } from '#core/transaction'
import type { LinkPurpose } from '#platform/database/tables/accounts'
import { newToken, sha256 } from '#platform/secrets'

const LIFETIMES_MS: Record<LinkPurpose, number> = { confirm: 7 * DAY, reset: 30 * MINUTE, setup: DAY }

/** The token is in the fragment, which browsers send to no server. Opening the link uses nothing up. */
export async function issueLink(tx: Tx, purpose: LinkPurpose, accountId: string | null): Promise<string> {
  const token = newToken()
  const expiresAt = after(tx.now, LIFETIMES_MS[purpose])
  await tx.db
    .insertInto('links')
    .values({ tokenHash: sha256(token), purpose, accountId, expiresAt })
    .execute()
  return `${tx.origin}/${purpose}#token=${token}`
}

/** The account that a link is for. Called before any slow work, so that a stranger cannot cause it. */
export async function checkLink(
  { db, now }: Reader,
  purpose: LinkPurpose,
  token: string,
): Promise<string | null> {
  const link = await db
    .selectFrom('links')
    .select('accountId')
    .where('tokenHash', '=', sha256(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  if (!link) throw new Refused('link_expired')
  return link.accountId
}

/** Uses up the link, with every other link of that account and purpose. */
export async function spendLink(tx: Tx, purpose: LinkPurpose, token: string): Promise<string | null> {
  const accountId = await checkLink(tx, purpose, token)
  if (!(await voidLinks(tx, purpose, accountId)).includes(sha256(token))) throw new Refused('link_expired')
  return accountId
}

export async function voidLinks(tx: Tx, purpose: LinkPurpose, accountId: string | null): Promise<string[]> {
  const voided = await tx.db
    .deleteFrom('links')
    .where('purpose', '=', purpose)
    .where('accountId', accountId ? '=' : 'is', accountId)
    .returning('tokenHash')
    .execute()
  return voided.map(({ tokenHash }) => tokenHash)
}
