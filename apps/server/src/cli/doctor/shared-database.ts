/** What several processes need of one PostgreSQL. */
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import pg from 'pg'
import type { Link } from '#platform/database/link'
import { CHANNEL, POOL_SIZE } from '#platform/database/postgres'
import { type Finding, failed, passed } from './finding'

/** The pool, and the one that listens. */
const CONNECTIONS_A_SERVER = POOL_SIZE + 1

/** A pooler accepts LISTEN without complaint, so only a message from one connection to another tells. */
export async function checkNotify(connectionString: string, { db }: Link): Promise<Finding> {
  const channel = `telemed_doctor_${randomBytes(8).toString('hex')}`
  const listener = new pg.Client({ connectionString, connectionTimeoutMillis: 10 * SECOND })
  await listener.on('error', () => {}).connect()
  try {
    await listener.query(`listen ${channel}`)
    const heard = once(listener, 'notification').catch(() => null)
    await sql`select pg_notify(${channel}, '')`.execute(db)
    if (await Promise.race([heard, sleep(5 * SECOND)])) return passed('notify', 'LISTEN hears NOTIFY.')
    await listener.query(`unlisten ${channel}`)
    return failed(
      'notify',
      'LISTEN does not hear NOTIFY, so servers would miss each other’s changes. Connect directly, or set PgBouncer’s pool_mode to session.',
    )
  } finally {
    await listener.end()
  }
}

/** Servers open connections as they need them, so each counts for the most that it may take. */
export async function checkRoom({ db }: Link): Promise<Finding> {
  const { rows } = await sql<{ allowed: number; servers: number }>`
    with clients as (select application_name, usename = current_user and datname = current_database() as ours
      from pg_stat_activity where datname is not null and usename is not null)
    select least(
        current_setting('max_connections')::int - current_setting('superuser_reserved_connections')::int
          - coalesce(current_setting('reserved_connections', true)::int, 0)
          - (select count(*) from clients where not ours),
        (select nullif(rolconnlimit, -1) from pg_roles where rolname = current_user and not rolsuper),
        (select nullif(datconnlimit, -1) from pg_database where datname = current_database())
      ) as allowed,
      (select count(*) from clients where ours and application_name = ${CHANNEL}) as servers`.execute(db)
  const { allowed = 0, servers = 0 } = rows[0] ?? {}
  const room = Math.floor(allowed / CONNECTIONS_A_SERVER)
  const count = `${allowed} are allowed, and a server takes up to ${CONNECTIONS_A_SERVER}: room for ${room}, with ${servers} running.`
  return room >= Math.max(1, servers)
    ? passed('connections', count)
    : failed('connections', `${count} Raise max_connections, or the limit of this user or database.`)
}
