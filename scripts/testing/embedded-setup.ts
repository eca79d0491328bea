import { existsSync } from 'node:fs'
import { cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Database } from '../../apps/server/src/platform/database/database'
import { openEmbedded } from '../../apps/server/src/platform/database/embedded'
import { migrate } from '../../apps/server/src/platform/database/migrate'
import { bundleServer } from '../bundling/bundle-server'
import { contentHash } from '../bundling/content-hash'
import { ROOT } from '../root'

const CACHE = join(ROOT, 'node_modules/.cache/telemed')
const ENGINE = [
  'node_modules/@electric-sql/pglite/package.json',
  'apps/server/src/platform/database/durable-pglite.ts',
]
const SCHEMA = ['apps/server/migrations', 'apps/server/src/platform/database/migrate.ts']

/** Keeps an empty database and a migrated one for tests to copy, since making either takes seconds. */
export default async function setUp(): Promise<void> {
  // The server loads its workers from the bundle.
  await bundleServer()

  const empty = await template(ENGINE)
  process.env.TELEMED_TEST_EMPTY_FOLDER = empty
  process.env.TELEMED_TEST_MIGRATED_FOLDER = await template([...ENGINE, ...SCHEMA], empty, migrate)
}

async function template(
  makers: string[],
  from?: string,
  change?: (db: Database) => Promise<void>,
): Promise<string> {
  const folder = join(CACHE, `database-${contentHash(makers)}`)
  if (existsSync(folder)) return folder

  await mkdir(CACHE, { recursive: true })
  const draft = await mkdtemp(join(CACHE, 'draft-'))
  try {
    if (from) await cp(from, join(draft, 'database'), { recursive: true })
    const engine = await openEmbedded(draft, (error) => {
      throw error
    })
    try {
      await change?.(engine.db)
    } finally {
      await engine.close()
    }
    await rename(join(draft, 'database'), folder).catch((error) => {
      // Another run may have been quicker.
      if (!existsSync(folder)) throw error
    })
    return folder
  } finally {
    await rm(draft, { recursive: true })
  }
}
