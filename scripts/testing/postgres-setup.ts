import { bundleServer } from '../bundle-server'
import { startPostgres } from '../programs/postgres'

/** Returns the teardown. */
export default async function setUp(): Promise<(() => Promise<void>) | undefined> {
  await bundleServer()
  if (process.env.TELEMED_TEST_POSTGRES) return undefined

  const cluster = await startPostgres()
  process.env.TELEMED_TEST_POSTGRES = cluster.url
  return cluster.stop
}
