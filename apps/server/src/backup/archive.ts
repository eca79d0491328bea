import { createReadStream } from 'node:fs'
import { open } from 'node:fs/promises'
import { pipeline } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { Decrypter, type Encrypter } from 'age-encryption'
import { writeDurably } from '#platform/disk'
import { decrypt, encrypt } from '#platform/files/age-streams'
import { StartupError } from '#platform/startup-error'
import type { Entry } from './format'

/** age works through whatever it is handed before it lets anything else run. */
const SLICE_BYTES = 256 * 1024

/** A tar archive inside an age file. It gets its name only once it is whole and on disk. */
export async function writeArchive(
  { file, draft }: { file: string; draft: string },
  encrypter: Encrypter,
  entries: AsyncIterable<Entry>,
): Promise<void> {
  const tar = (await import('tar-stream')).pack()
  async function fill(): Promise<void> {
    for await (const { name, bytes } of entries) {
      await new Promise((resolve, reject) =>
        tar
          .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve(null)))
          .on('error', reject),
      )
    }
    tar.finalize()
  }
  async function* slices(): AsyncGenerator<Uint8Array> {
    fill().catch((error) => tar.destroy(error))
    for await (const chunk of tar) {
      for (let at = 0; at < chunk.length; at += SLICE_BYTES) yield chunk.subarray(at, at + SLICE_BYTES)
    }
  }
  await writeDurably(file, await encrypt(encrypter, slices()), draft)
}

/** Finds the file's own key, so that a passphrase is stretched once, and each later reading is of this same file. */
export async function unlockArchive(file: string, decrypter: Decrypter): Promise<Decrypter> {
  const start = await buffer(createReadStream(file, { end: SLICE_BYTES }))
  const fileKey = await decrypter.decryptHeader(start).catch(({ message }: Error) => {
    throw new StartupError(
      /no identity matched/.test(message)
        ? `${file} does not open with this passphrase or key.`
        : `${file} is not a Telemed backup, or its start is damaged.`,
    )
  })
  const unlocked = new Decrypter()
  unlocked.addIdentity({ unwrapFileKey: () => fileKey })
  return unlocked
}

/** age authenticates each piece before it is given out, and the file's end before this finishes. */
export async function* readArchive(file: string, decrypter: Decrypter): AsyncGenerator<Entry> {
  const { extract } = await import('tar-stream')
  const content = (await open(file)).createReadStream()
  const plain = await decrypt(decrypter, content).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? error : damaged(file)
  })
  const tar = extract()
  const ended = new Promise<Error | null>((resolve) => pipeline(plain, tar, resolve))
  try {
    for await (const entry of tar) {
      const chunks: Buffer[] = []
      for await (const chunk of entry) chunks.push(chunk)
      yield { name: entry.header.name, bytes: Buffer.concat(chunks) }
    }
    if (await ended) throw await ended
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : damaged(file)
  } finally {
    content.destroy()
  }
}

export function damaged(file: string): StartupError {
  return new StartupError(`${file} is cut short or has been altered. Use another copy.`)
}
