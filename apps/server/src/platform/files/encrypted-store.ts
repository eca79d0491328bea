import { Readable } from 'node:stream'
import type { ReadableStream as NodeWebStream } from 'node:stream/web'
import { Decrypter, Encrypter } from 'age-encryption'
import type { DocumentKey } from './document-key'
import type { FileStore } from './file-store'

/** Each file is an ordinary age file, which the `age` program opens with the same key. */
export function encryptedStore(store: FileStore, key: DocumentKey): FileStore {
  const encrypter = new Encrypter()
  encrypter.addRecipient(key.recipient)
  const decrypter = new Decrypter()
  decrypter.addIdentity(key.identity)

  const toWeb = (content: Readable) => Readable.toWeb(content) as ReadableStream<Uint8Array>
  const fromWeb = (content: ReadableStream) => Readable.fromWeb(content as NodeWebStream)
  return {
    put: async (path, content) => store.put(path, fromWeb(await encrypter.encrypt(toWeb(content)))),
    get: async (path) => fromWeb(await decrypter.decrypt(toWeb(await store.get(path)))),
    remove: store.remove,
    isEmpty: store.isEmpty,
  }
}
