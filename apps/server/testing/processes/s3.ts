/** For `*.cluster.test.ts`. Each function gives settings to pass to a server as its `env`. */
import { generateIdentity } from 'age-encryption'
import { onTestFinished } from 'vitest'
import { newBucket, startSeaweedFs } from '../../../../scripts/programs/seaweedfs'

/** An empty bucket in the run's SeaweedFS, and a document key, so that servers need no folder in common. */
export async function freshBucket() {
  if (!process.env.TELEMED_TEST_S3) throw new Error('No SeaweedFS was started for this test run.')
  const bucket = await newBucket(JSON.parse(process.env.TELEMED_TEST_S3))
  return { ...bucket, TELEMED_DOCUMENT_KEY: await generateIdentity() } as Record<string, string>
}

/** The same in a SeaweedFS of the test's own, which it may `kill` and `start` without harming other tests. */
export async function ownSeaweedFs() {
  const seaweed = await startSeaweedFs()
  onTestFinished(seaweed.stop)
  const env: Record<string, string> = {
    ...(await newBucket(seaweed)),
    TELEMED_DOCUMENT_KEY: await generateIdentity(),
  }
  return { env, kill: seaweed.kill, start: seaweed.start }
}
