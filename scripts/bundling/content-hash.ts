import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { ROOT } from '../root'

/** A hash of the names and bytes of these files and folders of the project, less the paths that match `except`. */
export function contentHash(paths: string[], except?: RegExp): string {
  const hash = createHash('sha256')
  const add = (path: string): void => {
    if (except?.test(path)) return
    const file = join(ROOT, path)
    const stats = statSync(file)
    if (stats.isDirectory()) for (const name of readdirSync(file).sort()) add(`${path}/${name}`)
    else hash.update(`${path}\0${stats.size}\0`).update(readFileSync(file))
  }
  paths.forEach(add)
  return hash.digest('hex').slice(0, 16)
}
