import { tsImport } from 'tsx/esm/api'

const run = async (name) =>
  (await tsImport(`../../../scripts/testing/${name}-setup.ts`, import.meta.url)).default()

/** Prepares PostgreSQL as for the browser tests, or else the embedded database. */
export default async function setUp() {
  globalThis.stopPostgres = await run('browser')
  if (!process.env.TELEMED_TEST_POSTGRES) await run('embedded')
}
