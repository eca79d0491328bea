import { randomUUID } from 'node:crypto'
import { posix } from 'node:path'
import { beforeEach } from '@jest/globals'
import type { Directory, File, FileHandle } from 'expo-file-system'
import { codedError, PLATFORM, replaceFile } from '../replace'

const HOME = PLATFORM === 'ios' ? '/var/mobile/Containers/Data/Application/0' : '/data/user/0/app'
const CACHE = PLATFORM === 'ios' ? `${HOME}/Library/Caches` : `${HOME}/cache`
const DOCUMENTS = `${HOME}/files`

/** The app's files, by path. */
export const disk = new Map<string, Uint8Array>()
const folders = new Set<string>()

beforeEach(() => {
  disk.clear()
  folders.clear()
  folders.add(CACHE).add(DOCUMENTS)
})

const pathOf = (uri: string): string =>
  posix.normalize(decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, '')))
export const readFile = (uri: string): Uint8Array | undefined => disk.get(pathOf(uri))

/** A picker hands over a copy in the cache, under a random name. Returns its address. */
export function cacheCopy(folder: string, extension: string, bytes: Uint8Array): string {
  const path = `${CACHE}/${folder}/${randomUUID()}${extension}`
  folders.add(posix.dirname(path))
  disk.set(path, bytes)
  return `file://${path}`
}

/** The copy that iOS itself makes of a document that was picked. */
export function inboxCopy(name: string, bytes: Uint8Array): void {
  folders.add(`${HOME}/tmp`).add(`${HOME}/tmp/org.telemed.app-Inbox`)
  disk.set(`${HOME}/tmp/org.telemed.app-Inbox/${name}`, bytes)
}

abstract class Entry {
  protected readonly path: string
  abstract readonly exists: boolean
  constructor(protected readonly given: string) {
    this.path = pathOf(given)
  }
  validatePath(): void {
    if (!this.given.startsWith('file://')) throw codedError('ERR_INVALID_ARGUMENT', 'URI is not absolute')
    // Android reads the address with `java.net.URI`.
    if (PLATFORM === 'android' && /[ "<>[\\\]^`{|}]/.test(this.given))
      throw codedError('ERR_UNEXPECTED', 'Illegal character in path')
  }
  delete(): void {
    if (!this.exists) throw codedError('ERR_UNABLE_TO_DELETE', 'path does not exist')
    for (const store of [disk, folders]) {
      for (const path of [...store.keys()]) if (`${path}/`.startsWith(`${this.path}/`)) store.delete(path)
    }
  }
  protected needParent(): void {
    if (!folders.has(posix.dirname(this.path))) throw codedError('ERR_UNABLE_TO_CREATE', 'No such directory')
  }
}

class FileSystemDirectory extends Entry implements Pick<Directory, 'uri' | 'exists' | 'create' | 'delete'> {
  get uri(): string {
    return this.given.replace(/\/?$/, '/')
  }
  get exists(): boolean {
    return folders.has(this.path)
  }
  listAsRecords(): ReturnType<Directory['listAsRecords']> {
    if (!this.exists) throw codedError('ERR_UNABLE_TO_READ', 'No such directory')
    return [...folders, ...disk.keys()]
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => ({ uri: `file://${encodeURI(path)}`, isDirectory: folders.has(path) as never }))
  }
  create({ intermediates, idempotent }: Parameters<Directory['create']>[0] = {}): void {
    if (this.exists && !idempotent) throw codedError('ERR_UNABLE_TO_CREATE', 'it already exists')
    if (!intermediates) this.needParent()
    for (let path = this.path; path.startsWith(`${HOME}/`); path = posix.dirname(path)) folders.add(path)
  }
}

class FileSystemFile
  extends Entry
  implements Pick<File, 'uri' | 'exists' | 'size' | 'write' | 'text' | 'open' | 'delete'>
{
  get uri(): string {
    return this.given
  }
  get exists(): boolean {
    return disk.has(this.path)
  }
  get size(): number {
    return disk.get(this.path)?.length ?? 0
  }
  write(content: string | Uint8Array, { append }: Parameters<File['write']>[1] = {}): void {
    this.needParent()
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    disk.set(this.path, append ? new Uint8Array([...(disk.get(this.path) ?? []), ...bytes]) : bytes.slice())
  }
  async text(): Promise<string> {
    const bytes = disk.get(this.path)
    if (!bytes) throw codedError('ERR_UNABLE_TO_READ', 'No such file')
    return new TextDecoder().decode(bytes)
  }
  open(): FileHandle {
    const bytes = disk.get(this.path)
    if (!bytes) throw codedError('ERR_UNABLE_TO_READ_HANDLE', 'No such file')
    const handle: FileHandle = {
      offset: 0,
      size: bytes.length,
      readBytes(length) {
        const { offset } = handle
        if (offset === null) throw codedError('ERR_UNABLE_TO_READ_HANDLE', 'file handle is closed')
        handle.offset = Math.min(offset + length, bytes.length)
        return new Uint8Array(bytes.subarray(offset, handle.offset))
      },
      writeBytes() {
        throw codedError('ERR_UNABLE_TO_WRITE_HANDLE', 'File opened read-only')
      },
      close: () => void Object.assign(handle, { offset: null, size: null }),
    }
    return handle
  }
}

// The library's own File, Directory and Paths extend these.
replaceFile('expo-file-system', 'src/ExpoFileSystem', () => ({
  default: {
    FileSystemFile,
    FileSystemDirectory,
    cacheDirectory: `file://${CACHE}/`,
    documentDirectory: `file://${DOCUMENTS}/`,
  },
}))
