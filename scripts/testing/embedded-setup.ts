import { existsSync } from 'node:fs'
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { openEmbedded } from '../../apps/server/src/platform/database/embedded'
import { bundleServer } from '../bundle-server'
import { contentHash } from '../content-hash'
import { ROOT } from '../root'

const CACHE = join(ROOT, 'node_modules/.cache/telemed')
const MAKERS = [
  'node_modules/@electric-sql/pglite/package.json',
  'apps/server/src/platform/database/durable-pglite.ts',
]

/** Keeps an empty database for tests to copy, since making one takes seconds. Migrations still run in each. */
export default async function setUp(): Promise<void> {
  // The server loads its workers from the bundle.
  await bundleServer()

  const template = join(CACHE, `database-${contentHash(MAKERS)}`)
  if (!existsSync(template)) await makeTemplate(template)
  process.env.TELEMED_TEST_TEMPLATE = template
}

async function makeTemplate(template: string): Promise<void> {
  await mkdir(CACHE, { recursive: true })
  const draft = await mkdtemp(join(CACHE, 'draft-'))
  try {
    const engine = await openEmbedded(draft, (error) => {
      throw error
    })
    await engine.close()
    // Another run may have been quicker.
    if (!existsSync(template)) await rename(join(draft, 'database'), template)
  } finally {
    await rm(draft, { recursive: true })
  }
}
