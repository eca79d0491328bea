import { type Migration, Migrator, sql } from 'kysely'
import { MIGRATIONS } from '../../../migrations/index'
import { StartupError } from '../startup-error'
import type { Database } from './database'

/** All that is pending runs in one transaction, under a lock that other processes wait for. */
export async function migrate(db: Database): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
    name,
    { up: async (tx) => void (await sql.raw(statements).execute(tx)) },
  ])
  const provider = { getMigrations: async () => Object.fromEntries(migrations) }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()

  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new StartupError(
      'This database was written by a newer version of Telemed. Upgrade before starting.',
    )
  }
  if (error) throw error
}
