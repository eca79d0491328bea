import { Readable } from 'node:stream'
import { ReadableStream as NodeWebStream } from 'node:stream/web'
import { Decrypter, Encrypter } from 'age-encryption'

export function encrypterTo(recipients: string[]): Encrypter {
  const encrypter = new Encrypter()
  for (const recipient of recipients) encrypter.addRecipient(recipient)
  return encrypter
}

export function decrypterWith(identities: string[]): Decrypter {
  const decrypter = new Decrypter()
  for (const identity of identities) decrypter.addIdentity(identity)
  return decrypter
}

/** On Node.js 20 `Readable.toWeb` reads thousands of chunks ahead, however slow the reader. */
const toWeb = (content: AsyncIterable<Uint8Array>) =>
  NodeWebStream.from(content) as ReadableStream<Uint8Array>
const fromWeb = (content: ReadableStream) => Readable.fromWeb(content as NodeWebStream)

export async function encrypt(encrypter: Encrypter, content: AsyncIterable<Uint8Array>): Promise<Readable> {
  return fromWeb(await encrypter.encrypt(toWeb(content)))
}

/** Throws if the header is wrong. A fault further on is an error of the stream. */
export async function decrypt(decrypter: Decrypter, content: Readable): Promise<Readable> {
  try {
    return fromWeb(await decrypter.decrypt(toWeb(content)))
  } catch (error) {
    content.destroy()
    throw error
  }
}
