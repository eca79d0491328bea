import { accessSync, constants, statSync } from 'node:fs'
import { delimiter, join } from 'node:path'

export const IS_ROOT = process.getuid?.() === 0

export function isProgram(path: string): boolean {
  try {
    accessSync(path, constants.X_OK)
    return statSync(path).isFile()
  } catch {
    return false
  }
}

export function findOnPath(name: string): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean)
  return folders.map((folder) => join(folder, name)).find(isProgram)
}
