import type { Readable } from 'node:stream'
import { claim } from '../database/claims'
import type { Database } from '../database/database'
import { readSetting } from '../database/settings'
import { decrypt, decrypterWith, encrypt, encrypterTo } from './age-streams'
import type { Keyring } from './document-key'
import { type FileStore, StoreUnavailable } from './file-store'

export interface DocumentStore extends FileStore {
  /** Lets `telemed rekey` see which keys this process holds. */
  announceKeys(): Promise<void>
}

/**
 * Each file is an ordinary age file, which the `age` program opens with the same key. The database says
 * which key new files get, since `telemed rekey` changes that while servers run.
 */
export function encryptedStore(store: FileStore, keys: Keyring, db: Database): DocumentStore {
  const held = keys.all.map(({ recipient }) => recipient)
  const decrypter = decrypterWith(keys.all.map(({ identity }) => identity))
  const currentRecipient = async () => String(await readSetting(db, 'documentRecipient'))
  const get = async (path: string) => decrypt(decrypter, await store.get(path))

  async function write(path: string, content: Readable, recipient: string): Promise<void> {
    await store.put(path, await encrypt(encrypterTo([recipient]), content))
    // A move that began meanwhile may have passed this file by.
    const latest = await currentRecipient()
    if (latest !== recipient) await write(path, await get(path), latest)
  }

  return {
    async put(path, content) {
      const recipient = await currentRecipient()
      if (!held.includes(recipient)) throw new StoreUnavailable('this server lacks the new document key')
      await write(path, content, recipient)
    },
    get,
    remove: store.remove,
    isEmpty: store.isEmpty,
    announceKeys: () => claim(db, 'documentKey', held),
  }
}
