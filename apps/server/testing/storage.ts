import { randomUUID } from 'node:crypto'
import { copyFileSync, mkdirSync, readdirSync } from 'node:fs'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import pg from 'pg'

export type EngineName = 'embedded' | 'postgres'

/** V8 gives every thread the code that it has compiled for the same bytes, for as long as someone holds it. */
let compiledPglite: Promise<unknown> | undefined

async function compilePglite() {
  const folder = dirname(createRequire(import.meta.url).resolve('@electric-sql/pglite'))
  return Reflect.get(globalThis, 'WebAssembly').compile(await readFile(join(folder, 'pglite.wasm')))
}

/** For a database's thousand files, Node's own `cp` takes five times as long. */
function copyFolder(from: string, to: string) {
  mkdirSync(to, { mode: 0o700 })
  for (const entry of readdirSync(from, { withFileTypes: true })) {
    const copy = entry.isDirectory() ? copyFolder : copyFileSync
    copy(join(from, entry.name), join(to, entry.name))
  }
}

async function administer(statement: string) {
  const admin = new pg.Client(process.env.TELEMED_TEST_POSTGRES)
  await admin.connect()
  await admin.query(statement).finally(() => admin.end())
}

/** TELEMED_TEST_POSTGRES names a cluster that the test run started for itself. DATABASE_URL is never read. */
export async function freshDatabase(template?: string) {
  if (!process.env.TELEMED_TEST_POSTGRES) throw new Error('No PostgreSQL was started for this test run.')
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}${template ? ` template ${template}` : ''}`)
  const url = new URL(process.env.TELEMED_TEST_POSTGRES)
  url.pathname = name
  return { name, url: url.href, drop: () => administer(`drop database if exists ${name} with (force)`) }
}

/** A new data folder and database. Where the run's set-up has left a template, it is copied, which is quicker. */
export async function freshStorage(engine: EngineName, { migrated = false } = {}) {
  const { env } = process
  const dataDir = await mkdtemp(join(tmpdir(), 'telemed-test-'))
  const removeFolder = () => rm(dataDir, { recursive: true, force: true })
  if (engine === 'embedded') {
    compiledPglite ??= compilePglite()
    await compiledPglite
    const template = migrated ? env.TELEMED_TEST_MIGRATED_FOLDER : env.TELEMED_TEST_EMPTY_FOLDER
    if (template) copyFolder(template, join(dataDir, 'database'))
    return { dataDir, databaseUrl: undefined, remove: removeFolder }
  }

  const { url, drop } = await freshDatabase(migrated ? env.TELEMED_TEST_MIGRATED_DATABASE : undefined)
  return { dataDir, databaseUrl: url, remove: async () => void (await Promise.all([removeFolder(), drop()])) }
}
