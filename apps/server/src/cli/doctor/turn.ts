/** Just enough of TURN (RFC 8656) and STUN (RFC 8489) to take an allocation and give it back. */
import { createHash, createHmac, randomBytes } from 'node:crypto'
import { type Channel, HEADER_BYTES, openChannel } from './turn-channel'

export interface Credentials {
  username: string
  credential: string
}

export type Allocation = { address: string; neededCredentials: boolean } | { refusal: number }

const ALLOCATE = 0x003
const REFRESH = 0x004
const USERNAME = 0x06
const MESSAGE_INTEGRITY = 0x08
const ERROR_CODE = 0x09
const LIFETIME = 0x0d
const REALM = 0x14
const NONCE = 0x15
const XOR_RELAYED_ADDRESS = 0x16
const REQUESTED_TRANSPORT = 0x19
const MAGIC_COOKIE = Buffer.from('2112a442', 'hex')
const UDP = Buffer.from([17, 0, 0, 0])
const INTEGRITY_BYTES = 24

type Attributes = [type: number, value: Buffer][]

export async function allocate(url: string, { username, credential }: Credentials): Promise<Allocation> {
  const channel = await openChannel(url)
  try {
    let answer = await ask(channel, ALLOCATE, [[REQUESTED_TRANSPORT, UDP]])
    const [realm, nonce] = [attribute(answer, REALM), attribute(answer, NONCE)]
    const who: Attributes = []
    let key: Buffer | undefined
    if (realm && nonce) {
      who.push([USERNAME, Buffer.from(username)], [REALM, realm], [NONCE, nonce])
      key = createHash('md5').update(`${username}:${realm}:${credential}`).digest()
      answer = await ask(channel, ALLOCATE, [[REQUESTED_TRANSPORT, UDP], ...who], key)
    }

    const error = attribute(answer, ERROR_CODE)
    if (error) return { refusal: (error.readUInt8(2) & 7) * 100 + error.readUInt8(3) }
    const address = relayedAddress(answer)
    // Unreleased, it would run out by itself in ten minutes.
    await ask(channel, REFRESH, [[LIFETIME, Buffer.alloc(4)], ...who], key).catch(() => {})
    return { address, neededCredentials: key !== undefined }
  } finally {
    channel.close()
  }
}

const padded = (length: number): number => Math.ceil(length / 4) * 4

function typeAndLength(type: number, length: number): Buffer {
  return Buffer.from([type >> 8, type & 0xff, length >> 8, length & 0xff])
}

function encode([type, value]: Attributes[number]): Buffer {
  return Buffer.concat([typeAndLength(type, value.length), value], 4 + padded(value.length))
}

function ask(channel: Channel, method: number, attributes: Attributes, key?: Buffer): Promise<Buffer> {
  const body = Buffer.concat(attributes.map(encode))
  const length = body.length + (key ? INTEGRITY_BYTES : 0)
  const message = Buffer.concat([typeAndLength(method, length), MAGIC_COOKIE, randomBytes(12), body])
  const signature = key ? [encode([MESSAGE_INTEGRITY, createHmac('sha1', key).update(message).digest()])] : []
  return channel.exchange(Buffer.concat([message, ...signature]))
}

function attribute(message: Buffer, type: number): Buffer | undefined {
  for (let at = HEADER_BYTES; at + 4 <= message.length; ) {
    const length = message.readUInt16BE(at + 2)
    if (message.readUInt16BE(at) === type) return message.subarray(at + 4, at + 4 + length)
    at += 4 + padded(length)
  }
  return undefined
}

/** An allocation is IPv4 unless another family is asked for. */
function relayedAddress(answer: Buffer): string {
  const value = attribute(answer, XOR_RELAYED_ADDRESS)
  if (!value) throw new Error('it gave no relayed address')
  return [...MAGIC_COOKIE].map((mask, at) => mask ^ value.readUInt8(4 + at)).join('.')
}
