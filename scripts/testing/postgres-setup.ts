import { migrate } from '../../apps/server/src/platform/database/migrate'
import { openPostgres } from '../../apps/server/src/platform/database/postgres'
import { createLog } from '../../apps/server/src/platform/log'
import { freshDatabase } from '../../apps/server/testing/storage'
import { bundleServer } from '../bundling/bundle-server'
import { startPostgres } from '../programs/postgres'

/** Starts a cluster unless one is named, and migrates a database for tests to copy. Returns the teardown. */
export default async function setUp(): Promise<() => Promise<void>> {
  await bundleServer()
  const cluster = process.env.TELEMED_TEST_POSTGRES ? undefined : await startPostgres()
  if (cluster) process.env.TELEMED_TEST_POSTGRES = cluster.url

  const template = await freshDatabase()
  const engine = await openPostgres(template.url, createLog('error'))
  await migrate(engine.db).finally(engine.close)
  process.env.TELEMED_TEST_MIGRATED_DATABASE = template.name
  return cluster?.stop ?? template.drop
}
