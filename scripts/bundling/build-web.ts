import { existsSync } from 'node:fs'
import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { ROOT } from '../root'
import { contentHash } from './content-hash'
import { exportWeb } from './export-web'

const INPUTS = [
  'apps/app',
  'packages',
  'package-lock.json',
  'tsconfig.base.json',
  'scripts/bundling/export-web.ts',
  'scripts/bundling/bundle-web.ts',
]
const NOT_INPUTS = /\/(node_modules|\.expo|\.DS_Store)$|^apps\/app\/(dist|android|ios|testing)$|\.test\.tsx?$/

const PAGE = join(ROOT, 'apps/server/dist/web/index.html')
const STAMP = join(ROOT, 'apps/server/dist/web.hash')

/** Exports the web app, unless it was last exported from these very files. */
export default async function buildWeb(): Promise<void> {
  const hash = contentHash(INPUTS, NOT_INPUTS)
  if (existsSync(PAGE) && existsSync(STAMP) && (await readFile(STAMP, 'utf8')) === hash) return

  console.log('Building the web app…')
  const startedAt = performance.now()
  await rm(STAMP, { force: true })
  await exportWeb()
  await writeFile(STAMP, hash)
  console.log(`Built the web app in ${Math.round((performance.now() - startedAt) / 1000)} s.`)
}
