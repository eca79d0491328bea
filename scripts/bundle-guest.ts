import { readFile, writeFile } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { build } from 'esbuild'
import { ROOT } from './root'

const APP = join(ROOT, 'apps/app')

/**
 * Writes the guest's page into `folder`. Metro keeps every export of a module and wraps each one, while
 * esbuild drops what is unused, and this page must open quickly on an old phone.
 */
export async function bundleGuest(folder: string): Promise<void> {
  const { metafile } = await build({
    absWorkingDir: APP,
    entryPoints: ['guest.ts'],
    outdir: join(folder, 'assets'),
    entryNames: '[name]-[hash]',
    bundle: true,
    minify: true,
    metafile: true,
    charset: 'utf8',
    target: ['safari15.4', 'chrome93', 'firefox95'],
    alias: { 'react-native': 'react-native-web', 'react-native-svg': './src/platform/plain-svg.ts' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js'],
    define: { global: 'globalThis', __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
    logLevel: 'warning',
  })
  const [script = ''] = Object.keys(metafile.outputs)
  const page = await readFile(join(APP, 'guest.html'), 'utf8')
  await writeFile(join(folder, 'guest.html'), page.replace('guest.ts', `/assets/${basename(script)}`))
}
