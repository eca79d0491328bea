import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  type ECDH,
  hkdfSync,
  randomBytes,
  randomUUID,
  verify,
} from 'node:crypto'
import { onLoopback, type Received } from './loopback'

export interface WebPushMessage {
  endpoint: string
  /** The payload, as the browser would hand it to its service worker. */
  text: string
  ttl: number
  urgency: string
  /** The sender's contact, from its signed claims. */
  subject: string
}

interface Subscriber {
  keys: ECDH
  auth: Buffer
  serverKey: string
}

const decode = (text = '') => Buffer.from(text, 'base64url')

/** The claims of a VAPID header (RFC 8292), if the key that the browser subscribed with signed them for this service. */
function vapidClaims({ url, headers }: Received, serverKey: string) {
  const [, signed, signature, key] = headers.authorization?.match(/^vapid t=(\S+)\.([\w-]+), ?k=(\S+)$/) ?? []
  if (key !== serverKey) return null
  const [x, y] = [1, 33].map((start) =>
    decode(key)
      .subarray(start, start + 32)
      .toString('base64url'),
  )
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } })
  if (
    !verify('sha256', Buffer.from(signed), { key: publicKey, dsaEncoding: 'ieee-p1363' }, decode(signature))
  )
    return null

  const claims = JSON.parse(String(decode(signed.split('.')[1])))
  const secondsLeft = claims.exp - Date.now() / 1000
  const isValid = claims.aud === new URL(url).origin && secondsLeft > 0 && secondsLeft <= 24 * 60 * 60
  return isValid && /^(mailto|https):/.test(claims.sub) ? claims : null
}

/** One aes128gcm record (RFC 8188), keyed as RFC 8291 says. */
function decrypt(body: Buffer, { keys, auth }: Subscriber): string {
  const salt = body.subarray(0, 16)
  const senderKey = body.subarray(21, 21 + body[20])
  const record = body.subarray(21 + body[20])
  const context = Buffer.concat([Buffer.from('WebPush: info\0'), keys.getPublicKey(), senderKey])
  const secret = Buffer.from(hkdfSync('sha256', keys.computeSecret(senderKey), auth, context, 32))
  const derive = (name: string, length: number) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${name}\0`, length))

  const decipher = createDecipheriv('aes-128-gcm', derive('aes128gcm', 16), derive('nonce', 12))
  decipher.setAuthTag(record.subarray(-16))
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()])
  return String(padded.subarray(0, padded.lastIndexOf(2)))
}

/** A browser's push service (RFC 8030), together with the browsers that subscribe to it. */
export function webPushStandIn() {
  const subscribers = new Map<string, Subscriber>()
  const ended = new Set<string>()
  /** What it accepted, oldest first. */
  const messages: WebPushMessage[] = []

  const server = onLoopback((request) => {
    const { url: endpoint, headers, body } = request
    const subscriber = subscribers.get(endpoint)
    if (!subscriber) return { status: 404 }
    if (ended.has(endpoint)) return { status: 410 }
    const claims = vapidClaims(request, subscriber.serverKey)
    if (!claims) return { status: headers.authorization ? 403 : 401 }
    if (!/^\d+$/.test(String(headers.ttl)) || headers['content-encoding'] !== 'aes128gcm')
      return { status: 400 }
    if (body.length > 4096) return { status: 413 }

    const text = decrypt(body, subscriber)
    messages.push({
      endpoint,
      text,
      ttl: Number(headers.ttl),
      urgency: String(headers.urgency),
      subject: claims.sub,
    })
    return { status: 201 }
  })

  return {
    ...server,
    messages,
    /** What `pushManager.subscribe` gives a page, in the shape that the API takes. */
    subscribe(serverKey: string) {
      const endpoint = `https://fcm.googleapis.com/fcm/send/${randomUUID()}`
      const keys = createECDH('prime256v1')
      const auth = randomBytes(16)
      subscribers.set(endpoint, { keys, auth, serverKey })
      return { endpoint, p256dh: keys.generateKeys('base64url'), auth: auth.toString('base64url') }
    },
    unsubscribe: (endpoint: string) => void ended.add(endpoint),
    sentTo: (endpoint: string) => messages.filter((message) => message.endpoint === endpoint),
    /** All that the service and the browsers could read, for a search for what must not be there. */
    transcript: () =>
      JSON.stringify([server.requests.map(({ url, headers }) => ({ url, headers })), messages]),
  }
}
