import { createHash } from 'node:crypto'
import { Readable } from 'node:stream'
import type { Instant } from '@telemed/domain/time'
import type { Log } from '#platform/log'

export interface ZipEntry {
  path: string
  /** Photos and PDFs are compressed already. */
  compress?: boolean
  /** Called when its turn comes. */
  read(): Promise<Iterable<Uint8Array> | AsyncIterable<Uint8Array>>
}

/**
 * Reads one entry at a time, as fast as the archive is taken, and ends with their hashes. If one fails, the
 * stream fails before the archive's directory is written, so what was received opens in no program as whole.
 */
export async function zipWithHashes(entries: ZipEntry[], now: Instant, log: Log): Promise<Readable> {
  const { ZipFile } = await import('yazl')
  const zip = new ZipFile()
  const output = zip.outputStream as Readable
  const sums: string[] = []
  let current: Readable | undefined

  async function* hashed({ path, read }: ZipEntry): AsyncGenerator<Uint8Array> {
    const hash = createHash('sha256')
    for await (const chunk of await read()) {
      hash.update(chunk)
      yield chunk
    }
    sums.push(`${hash.digest('hex')}  ${path}\n`)
  }
  function fail(err: Error): void {
    log.warn({ err }, 'An archive was cut short')
    output.destroy(err)
  }

  const hashes: ZipEntry = { path: 'SHA256SUMS', read: async () => [Buffer.from(sums.join(''))] }
  for (const entry of [...entries, hashes]) {
    zip.addReadStreamLazy(entry.path, { compress: entry.compress ?? false, mtime: new Date(now) }, (give) => {
      if (output.destroyed) return
      current = Readable.from(hashed(entry), { objectMode: false }).on('error', fail)
      give(null, current)
    })
  }
  zip.on('error', fail).end()
  return output.on('close', () => current?.destroy())
}
