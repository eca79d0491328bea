import { type Migration, Migrator, sql } from 'kysely'
import { MIGRATIONS } from '../../../migrations/index'
import { StartupError } from '../startup-error'
import type { Database } from './database'

/** A table that exists from the start of a restore to its commit. */
export const RESTORE_MARKER = 'restore_in_progress'

/** All that is pending runs in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Database): Promise<void> {
  await appliedMigrations(db)
  await runMigrations(db, Object.keys(MIGRATIONS))
}

/** Brings the database to exactly these migrations. */
export async function runMigrations(
  db: Database,
  names: string[],
  { inTransaction = false } = {},
): Promise<void> {
  const migrations = Object.entries(MIGRATIONS)
    .filter(([name]) => names.includes(name))
    .map(([name, statements]): [string, Migration] => [
      name,
      { up: async (tx) => void (await sql.raw(statements).execute(tx)) },
    ])
  const provider = { getMigrations: async () => Object.fromEntries(migrations) }
  const { error } = await new Migrator({ db, provider, disableTransactions: inTransaction }).migrateToLatest()
  if (error) throw error
}

/** Empty for a new database. Throws for one that this version must leave alone. */
export async function appliedMigrations(db: Database): Promise<string[]> {
  if (await hasTable(db, RESTORE_MARKER)) {
    throw new StartupError('A restore into this database has not finished. Run telemed restore again.')
  }
  if (!(await hasTable(db, 'kysely_migration'))) return []

  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db)
  const names = rows.map(({ name }) => name).sort()
  if (!areKnown(names)) {
    throw new StartupError(
      'This database was written by a newer version of Telemed. Upgrade before starting.',
    )
  }
  return names
}

export function areKnown(migrations: string[]): boolean {
  return migrations.every((name) => Object.hasOwn(MIGRATIONS, name))
}

export async function hasTable(db: Database, name: string): Promise<boolean> {
  return (await sql`select 1 where to_regclass(${name}) is not null`.execute(db)).rows.length > 0
}
