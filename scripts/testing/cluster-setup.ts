import { startSeaweedFs } from '../programs/seaweedfs'
import setUpEmbedded from './embedded-setup'
import setUpPostgres from './postgres-setup'

/** Returns the teardown. */
export default async function setUp(): Promise<() => Promise<void>> {
  const seaweed = await startSeaweedFs()
  process.env.TELEMED_TEST_S3 = JSON.stringify(seaweed)
  // Backups move between the two engines.
  await setUpEmbedded()
  const stopPostgres = await setUpPostgres()
  return async () => void (await Promise.all([seaweed.stop(), stopPostgres()]))
}
