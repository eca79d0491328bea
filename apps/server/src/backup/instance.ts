import type { Config } from '#platform/config'
import type { Link } from '#platform/database/link'
import { appliedMigrations } from '#platform/database/migrate'
import { readSetting } from '#platform/database/settings'
import { type InstanceStore, openInstanceStore } from '#platform/files/open-store'
import { StartupError } from '#platform/startup-error'

/** An instance as it is. It is not migrated, so a new version can back up an old one before it first starts. */
export interface Instance extends InstanceStore {
  link: Link
  migrations: string[]
}

export async function openInstance(config: Config, link: Link): Promise<Instance> {
  const migrations = await appliedMigrations(link.db)
  if (migrations.length === 0 || !(await readSetting(link.db, 'documentRecipient'))) {
    throw new StartupError(
      `There is no Telemed instance in ${config.databaseUrl ? 'DATABASE_URL' : config.dataDir}.`,
    )
  }
  return { link, migrations, ...(await openInstanceStore(config, link.db)) }
}
