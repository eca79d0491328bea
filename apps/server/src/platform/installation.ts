import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'

// Resolved through the package's own manifest, which is the same from the source and from the bundle.
const require = createRequire(import.meta.url)

export const VERSION: string = require('#package').version

/** A file that the build made: a worker, or the web app. */
export function builtFile(name: string): string {
  return join(dirname(require.resolve('#package')), 'dist', name)
}
