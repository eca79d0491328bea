import { randomUUID } from 'node:crypto'
import type { Callers } from '@telemed/contract/endpoint'
import type { Device } from '@telemed/domain/accounts/device'
import type { ProfessionalStatus } from '@telemed/domain/accounts/professional'
import { sessionEnd } from '@telemed/domain/accounts/session'
import type { Instant } from '@telemed/domain/time'
import { type RawBuilder, sql } from 'kysely'
import { batched } from '#platform/batched'
import type { Config } from '#platform/config'
import { prepared } from '#platform/database/prepared'
import { isAmong } from '#platform/database/sql'
import { newToken, sha256 } from '#platform/secrets'
import { Refused } from './refusal'
import { perServer, type Services } from './services'
import type { Reader, Tx } from './transaction'

export interface Session {
  id: string
  accountId: string
  standing: ProfessionalStatus | 'operator'
  ownDevice: boolean
  createdAt: Instant
  expiresAt: Instant
  /** The server requires a second factor, and the account has none. */
  mustSetUpFactor?: boolean
}

const ADMITTED: Record<Exclude<Callers, 'anyone' | 'guest'>, Session['standing'][]> = {
  anySession: ['pending', 'verified', 'suspended', 'operator'],
  signedIn: ['pending', 'verified', 'suspended', 'operator'],
  professional: ['pending', 'verified'],
  verified: ['verified'],
  operator: ['operator'],
}

export function admit(session: Session | null, callers: keyof typeof ADMITTED): Session {
  if (!session) throw new Refused('signed_out')
  if (session.mustSetUpFactor && callers !== 'anySession') throw new Refused('second_factor_required')
  if (ADMITTED[callers].includes(session.standing)) return session
  if (session.standing === 'suspended') throw new Refused('suspended')
  throw new Refused(session.standing === 'pending' && callers === 'verified' ? 'not_verified' : 'not_allowed')
}

/** A subquery, since for a join the planner reads every professional until there are thousands. */
const standing = sql<Session['standing']>`coalesce(
  (select status from professionals where professionals.id = sessions.account_id), 'operator')`

/** Judged from the account at each look, so it also holds for sessions older than the rule. */
const lacksRequiredFactor = (isRequired: boolean): RawBuilder<boolean> => sql`(${isRequired} and
  (select true from second_factors where second_factors.account_id = sessions.account_id) is null)`

const selectLive = prepared(
  (db, { hashes, now, isRequired }: { hashes: string[]; now: Instant; isRequired: boolean }) =>
    db
      .selectFrom('sessions')
      .select(['sessions.id', 'tokenHash', 'accountId', 'ownDevice', 'createdAt', 'expiresAt'])
      .select([standing.as('standing'), lacksRequiredFactor(isRequired).as('mustSetUpFactor')])
      .select(sql<boolean>`device is null`.as('isFromFirstRelease'))
      .where(isAmong('tokenHash', hashes))
      .where('expiresAt', '>', now),
)

const seen = perServer(() => new Set<string>())

/** The sessions that made a request to this process since the last call. */
export function takeSeenSessions(services: Services): string[] {
  const ids = [...seen(services)]
  seen(services).clear()
  return ids
}

const lookUp = perServer((services) =>
  batched(async (hashes: string[]) => {
    const { db, clock, config } = services
    const rows = await selectLive(db, { hashes, now: clock.now(), isRequired: config.requiresSecondFactor })
    for (const { id } of rows) seen(services).add(id)
    const byHash = new Map(rows.map((row) => [row.tokenHash, row]))
    return hashes.map((hash) => byHash.get(hash) ?? null)
  }),
)

/** Read from the database on every request, so a sign-out or a suspension holds at once. */
export function findSession(
  services: Services,
  token: string,
): Promise<(Session & { isFromFirstRelease: boolean }) | null> {
  return lookUp(services)(sha256(token))
}

/** Those of these sessions that have not ended, and whose account is neither suspended nor short of a second factor. */
export function liveSessions(
  { db, now }: Reader,
  ids: string[],
  config: Config,
): Promise<Pick<Session, 'id' | 'expiresAt'>[]> {
  return db
    .selectFrom('sessions')
    .leftJoin('professionals', 'professionals.id', 'sessions.accountId')
    .select(['sessions.id', 'expiresAt'])
    .where(isAmong('sessions.id', ids))
    .where('expiresAt', '>', now)
    .where('professionals.status', 'is distinct from', 'suspended')
    .where(lacksRequiredFactor(config.requiresSecondFactor), '=', false)
    .execute()
}

export async function startSession(
  tx: Tx,
  accountId: string,
  ownDevice: boolean,
  device: Device = { kind: null, program: null, system: null },
): Promise<{ token: string; accountId: string; ownDevice: boolean; expiresAt: Instant }> {
  const token = newToken()
  const expiresAt = sessionEnd({ ownDevice, createdAt: tx.now }, tx.now)
  await tx.db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      tokenHash: sha256(token),
      accountId,
      ownDevice,
      device,
      createdAt: tx.now,
      expiresAt,
    })
    .execute()
  return { token, accountId, ownDevice, expiresAt }
}

/** Ends an account's sessions and closes their sockets: all of them, `only` one, or all `except` one. Says how many. */
export async function endSessions(
  tx: Tx,
  accountId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<number> {
  let ending = tx.db.deleteFrom('sessions').where('accountId', '=', accountId)
  if (only) ending = ending.where('id', '=', only)
  if (except) ending = ending.where('id', '!=', except)
  const ended = await ending.returning('id').execute()
  tx.publish({ revoke: accountId, sessionIds: ended.map(({ id }) => id) })
  return ended.length
}
