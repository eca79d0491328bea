import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'

export type EngineName = 'embedded' | 'postgres'

async function administer(statement: string) {
  const admin = new pg.Client(process.env.TELEMED_TEST_POSTGRES)
  await admin.connect()
  await admin.query(statement).finally(() => admin.end())
}

/**
 * A new data folder and database. TELEMED_TEST_POSTGRES names a cluster that the test run started for itself;
 * DATABASE_URL is never read. TELEMED_TEST_TEMPLATE is an initialised embedded database, quicker copied than made.
 */
export async function freshStorage(engine: EngineName) {
  const dataDir = await mkdtemp(join(tmpdir(), 'telemed-test-'))
  const removeFolder = () => rm(dataDir, { recursive: true, force: true })
  if (engine === 'embedded') {
    const template = process.env.TELEMED_TEST_TEMPLATE
    if (template && existsSync(template)) await cp(template, join(dataDir, 'database'), { recursive: true })
    return { dataDir, databaseUrl: undefined, remove: removeFolder }
  }

  if (!process.env.TELEMED_TEST_POSTGRES) throw new Error('No PostgreSQL was started for this test run.')
  const name = `test_${randomUUID().replaceAll('-', '')}`
  await administer(`create database ${name}`)
  const url = new URL(process.env.TELEMED_TEST_POSTGRES)
  url.pathname = name
  return {
    dataDir,
    databaseUrl: url.href,
    remove: async () =>
      void (await Promise.all([removeFolder(), administer(`drop database if exists ${name} with (force)`)])),
  }
}
