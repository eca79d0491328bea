import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { build } from 'esbuild'
import { ROOT } from '../root'

/** Node takes a third of a start to load their hundreds of modules one by one. */
const BUNDLED = ['age-encryption', 'kysely', 'yup']

/** The workspace's own code goes into the bundle. The root's other `dependencies` stay outside it. */
export async function bundleServer(): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync(`${ROOT}package.json`, 'utf8'))
  const { outputFiles } = await build({
    absWorkingDir: `${ROOT}apps/server`,
    entryPoints: {
      telemed: 'src/cli/main.ts',
      'embedded-worker': 'src/platform/database/embedded-worker.ts',
      'import-worker': 'src/features/patients/import/worker.ts',
      'letter-worker': 'src/features/exports/pdf/letter-worker.ts',
      'inspector-worker': 'src/platform/files/inspector-worker.ts',
    },
    outdir: 'dist',
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
    alias: { '@noble/ciphers/chacha.js': './src/platform/files/native-chacha.ts' },
    logLevel: 'warning',
    write: false,
  })
  // Another test suite may be reading a file, so one that has not changed is left alone.
  for (const { path, contents } of outputFiles) {
    if (existsSync(path) && readFileSync(path).equals(contents)) continue
    mkdirSync(dirname(path), { recursive: true })
    writeFileSync(path, contents)
  }
}
