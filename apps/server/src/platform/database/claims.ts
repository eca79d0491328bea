import { type RawBuilder, sql } from 'kysely'
import { sha256 } from '../secrets'
import type { Database } from './database'

/**
 * What a process wants the others to know for as long as it lives. A claim is an advisory lock, which the
 * database drops with the connection, so a killed process leaves none. Claims are looked up and never waited
 * for, since on the embedded database every claimant has the same connection.
 */
const KINDS = { filesInUse: 0x7e1e01, documentKey: 0x7e1e02, rekey: 0x7e1e03 }

type Kind = keyof typeof KINDS

const numberOf = (subject: string): number => Number.parseInt(sha256(subject).slice(0, 7), 16)

/** One statement, so that all fall on one connection. */
export async function claim(db: Database, kind: Kind, subjects = ['']): Promise<void> {
  await sql`select pg_advisory_lock_shared(${KINDS[kind]}, subject)
    from unnest(${subjects.map(numberOf)}::integer[]) subject`.execute(db)
}

/** Drops what a command claimed on the embedded database, whose connection outlives it. */
export const RELEASE_COMMAND_CLAIMS = [KINDS.filesInUse, KINDS.rekey]
  .map((kind) => `select pg_advisory_unlock_shared(${kind}, ${numberOf('')})`)
  .join('; ')

function claimsOf(kind: Kind): RawBuilder<unknown> {
  return sql`pg_locks where locktype = 'advisory' and objsubid = 2 and classid = ${KINDS[kind]}
    and database = (select oid from pg_database where datname = current_database())`
}

export async function isClaimed(db: Database, kind: Kind): Promise<boolean> {
  return (await sql`select 1 from ${claimsOf(kind)}`.execute(db)).rows.length > 0
}

/** Whether some process has claims of this kind, but not on this subject. */
export async function someoneLacks(db: Database, kind: Kind, subject: string): Promise<boolean> {
  const lacking = sql`select 1 from ${claimsOf(kind)} group by pid having not bool_or(objid = ${numberOf(subject)})`
  return (await lacking.execute(db)).rows.length > 0
}
