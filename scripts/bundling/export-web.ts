import { createHash } from 'node:crypto'
import { cp, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { basename, dirname, join, relative, sep } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { build } from 'esbuild'
import { ROOT } from '../root'
import { bundleApp, bundleGuest, OLDEST_BROWSERS } from './bundle-web'

const app = join(ROOT, 'apps/app')
const target = join(ROOT, 'apps/server/dist/web')

/** Builds the web app where the server looks for it. It appears there whole, or not at all. */
export async function exportWeb(): Promise<void> {
  const draft = join(app, 'dist')
  await rm(draft, { recursive: true, force: true })
  await cp(join(app, 'public'), draft, { recursive: true })
  await bundleApp(draft)
  await writeServiceWorker(draft)
  await copyPdfjs(draft)
  await bundleGuest(draft)
  await bundleMonitor(draft)
  await compressScripts(draft)
  await rm(target, { recursive: true, force: true })
  await mkdir(dirname(target), { recursive: true })
  await rename(draft, target)
}

/**
 * Lists the files that the app needs offline, which pdf.js is not: documents are not stored. Their hash
 * makes the worker of each build differ, which is how a browser learns of an update.
 */
async function writeServiceWorker(folder: string): Promise<void> {
  const paths = (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort()
  const hash = createHash('sha256')
  for (const path of paths) hash.update(await readFile(path))
  await build({
    entryPoints: [join(app, 'src/platform/service-worker.ts')],
    outdir: folder,
    format: 'iife',
    define: {
      BUILD_ID: JSON.stringify(`telemed-${hash.digest('hex').slice(0, 16)}`),
      BUILD_FILES: JSON.stringify(paths.map((path) => `/${relative(folder, path).replaceAll(sep, '/')}`)),
    },
  })
}

/** Bugsnag's SDK. It is written after the service worker's list, so that only a page with a crash to report fetches it. */
async function bundleMonitor(folder: string): Promise<void> {
  await build({
    entryPoints: [join(app, 'src/platform/monitor/monitor-script.ts')],
    outfile: join(folder, 'monitor.js'),
    bundle: true,
    minify: true,
    format: 'esm',
    target: OLDEST_BROWSERS,
  })
}

/** The viewer loads pdf.js as it is published. Its sandbox, which would run a document's scripts, stays out. */
async function copyPdfjs(folder: string): Promise<void> {
  const manifest = createRequire(join(app, 'package.json')).resolve('pdfjs-dist/package.json')
  const { version } = JSON.parse(await readFile(manifest, 'utf8'))
  const scripts = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs']
  for (const part of [...scripts, 'wasm', 'iccs', 'cmaps', 'standard_fonts', 'LICENSE']) {
    const copy = join(folder, 'assets', `pdfjs-${version}`, basename(part))
    await cp(join(dirname(manifest), part), copy, { recursive: true })
  }
}

async function compressScripts(folder: string): Promise<void> {
  const scripts = (await readdir(folder, { recursive: true })).filter((name) => /\.m?js$/.test(name))
  await Promise.all(
    scripts.map(async (name) => {
      const path = join(folder, name)
      const content = await readFile(path)
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content))
      await writeFile(`${path}.gz`, await promisify(gzip)(content))
    }),
  )
}
