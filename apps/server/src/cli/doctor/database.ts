import { existsSync } from 'node:fs'
import { SECOND } from '@telemed/domain/time'
import { sql } from 'kysely'
import type { Config } from '#platform/config'
import { checkIsOwner, embeddedFolder, isDataFolder, prepareDataFolder } from '#platform/data-folder'
import { createPool } from '#platform/database/database'
import { type Link, linkOver } from '#platform/database/link'
import { appliedMigrations } from '#platform/database/migrate'
import { queryOn } from '#platform/database/query'
import { MIGRATIONS } from '../../../migrations/index'
import { withLink } from '../console'
import { attempt, type Finding, failed, networkFault, noted, passed } from './finding'
import { checkNotify, checkRoom } from './shared-database'

const OLDEST_POSTGRES = 15

const REMEDIES: [codes: RegExp, remedy: string][] = [
  [/^28/, 'Check the user and password in DATABASE_URL, and pg_hba.conf.'],
  [/^3D000/, 'Create that database, owned by this user.'],
  [/^53300/, 'Raise max_connections, or stop other clients.'],
]

/** `checkMore` gets the connection, once the database has proved reachable. */
export function checkDatabase(
  config: Config,
  checkMore: (link: Link) => Promise<Finding[]>,
): Promise<Finding[]> {
  const { dataDir, databaseUrl } = config
  const found: Finding[] = []
  async function inspect(link: Link): Promise<Finding[]> {
    found.push(...(await attempt('database', () => checkEngine(config, link))))
    found.push(...(await attempt('migrations', () => checkMigrations(link))))
    found.push(...(await attempt('durability', () => checkDurability(link))))
    if (databaseUrl) {
      found.push(...(await attempt('notify', () => checkNotify(databaseUrl, link))))
      found.push(...(await attempt('connections', () => checkRoom(link))))
    }
    return checkMore(link)
  }

  return attempt('database', async () => {
    // For a folder that exists, this only checks that it suits the settings.
    if (isDataFolder(dataDir)) await prepareDataFolder(config)
    if (databaseUrl) return withPostgres(databaseUrl, inspect)
    if (!existsSync(embeddedFolder(dataDir)))
      return noted('database', `There is none in ${dataDir} yet. The first start makes an embedded one.`)
    checkIsOwner(dataDir)
    return withLink(config, inspect)
  }).then((last) => [...found, ...last])
}

async function withPostgres(url: string, work: (link: Link) => Promise<Finding[]>): Promise<Finding[]> {
  const patience = { connectionTimeoutMillis: 10 * SECOND, query_timeout: 10 * SECOND }
  const pool = createPool({ connectionString: url, max: 1, ...patience }).on('error', () => {})
  try {
    await pool.query('select 1')
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException
    const remedy = REMEDIES.find(([codes]) => codes.test(code))?.[1] ?? networkFault({ code, message })
    return [
      failed('database', `Cannot use DATABASE_URL (${message || code}). ${remedy ?? 'Check that setting.'}`),
    ]
  }
  const link = linkOver({ query: queryOn(pool), close: () => pool.end() })
  return work(link).finally(link.close)
}

async function setting({ db }: Link, name: string): Promise<string> {
  const { rows } = await sql<{ value: string }>`select current_setting(${name}) as value`.execute(db)
  return String(rows[0]?.value)
}

async function checkEngine({ databaseUrl }: Config, link: Link): Promise<Finding> {
  const [version = ''] = (await setting(link, 'server_version')).split(' ')
  const name = `${databaseUrl ? '' : 'The embedded '}PostgreSQL ${version}`
  if (Number.parseInt(version, 10) < OLDEST_POSTGRES)
    return failed('database', `${name} is too old. Upgrade it to ${OLDEST_POSTGRES} or later.`)
  if ((await setting(link, 'transaction_read_only')) === 'on')
    return failed('database', `${name} is read-only. Point DATABASE_URL at the primary, and let it write.`)
  if ((await setting(link, 'server_encoding')) !== 'UTF8')
    return failed(
      'database',
      'It is not in UTF-8, so it cannot hold every name. Create it with ENCODING UTF8.',
    )
  return passed('database', `${name} answers.`)
}

async function checkMigrations({ db }: Link): Promise<Finding> {
  const applied = (await appliedMigrations(db)).length
  const pending = Object.keys(MIGRATIONS).length - applied
  if (pending === 0) return passed('migrations', `All ${applied} are applied.`)

  const mayCreate = sql`select 1 where has_schema_privilege(current_schema(), 'create')`
  if ((await mayCreate.execute(db)).rows.length === 0)
    return failed(
      'migrations',
      `${pending} are due, and this user cannot make tables. Make it the database's owner.`,
    )
  return noted('migrations', `${pending} are due. The next start applies them.`)
}

async function checkDurability(link: Link): Promise<Finding> {
  const off: string[] = []
  for (const name of ['fsync', 'synchronous_commit'])
    if ((await setting(link, name)) === 'off') off.push(name)
  return off.length === 0
    ? passed('durability', 'Commits wait for the disk.')
    : failed(
        'durability',
        `A power cut would lose what was acknowledged. Turn on ${off.join(' and ')} in PostgreSQL.`,
      )
}
