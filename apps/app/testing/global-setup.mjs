import { tsImport } from 'tsx/esm/api'

/** Prepares the databases as for the browser tests. */
export default async function setUp() {
  for (const name of ['embedded', 'browser']) {
    const setup = await tsImport(`../../../scripts/testing/${name}-setup.ts`, import.meta.url)
    globalThis.stopPostgres = await setup.default()
  }
}
