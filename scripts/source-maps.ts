/** Writes the pages' scripts with their source maps, which the server never has, to read a crash report by. */
import { resolve } from 'node:path'
import { bundleApp, bundleGuest } from './bundling/bundle-web'

const [folder] = process.argv.slice(2)
if (!folder) {
  console.error('Usage: npx tsx scripts/source-maps.ts FOLDER')
  process.exit(1)
}
await bundleApp(resolve(folder), 'hidden')
await bundleGuest(resolve(folder), 'hidden')
