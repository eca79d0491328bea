import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto'
import { open, unlink } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline, type Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import { MAX_DOCUMENT_BYTES } from '@telemed/domain/documents/file-rules'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { Refused } from '../refusal'
import { perServer, type Services } from '../services'

/** Smaller bodies are never held back. */
const LARGE_BYTES = 512 * 1024
const CIPHER = 'aes-256-ctr'

/** Room in memory for one file of the largest size, or several smaller ones, given in order of asking. */
class Room {
  private free = MAX_DOCUMENT_BYTES
  private readonly waiting: { bytes: number; enter(): void }[] = []

  fits(bytes: number): boolean {
    return bytes <= this.free
  }

  async hold(bytes: number, until: Promise<unknown>): Promise<void> {
    await new Promise<void>((enter) => {
      this.waiting.push({ bytes, enter })
      this.admit()
    })
    void until.then(() => {
      this.free += bytes
      this.admit()
    })
  }

  private admit(): void {
    for (let [next] = this.waiting; next && this.fits(next.bytes); [next] = this.waiting) {
      this.free -= next.bytes
      this.waiting.shift()?.enter()
    }
  }
}

/** Two, so that a file which has arrived never waits for one that is still on a slow link. */
const roomsOf = perServer(() => ({ arriving: new Room(), arrived: new Room() }))

/** Bounds the memory of uploads: one that finds no room is received on disk, and is read when its turn comes. */
export async function queueUpload(
  services: Services,
  request: FastifyRequest,
  reply: FastifyReply,
  body: Readable,
): Promise<Readable> {
  const declared = Number(request.headers['content-length'] ?? MAX_DOCUMENT_BYTES)
  // The parser refuses one that is too large, without reading it.
  if (declared < LARGE_BYTES || declared > MAX_DOCUMENT_BYTES) return body

  const { arriving, arrived } = roomsOf(services)
  const answered = finished(reply.raw).catch(() => {})
  if (arriving.fits(declared)) return arriving.hold(declared, answered).then(() => body)

  // Nothing readable is left by a crash: the file has no name, and its key is in memory alone.
  const [path, key, iv] = [
    join(services.config.dataDir, `upload-${randomUUID()}`),
    randomBytes(32),
    randomBytes(16),
  ]
  const file = await open(path, 'wx+', 0o600)
  void answered.then(() => file.close()).catch(() => {})
  await unlink(path)
  const cipher = createCipheriv(CIPHER, key, iv)
  let bytes = 0
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      await file.appendFile(cipher.update(chunk))
      bytes += chunk.length
      if (bytes > MAX_DOCUMENT_BYTES) break
    }
    // The rest of one that is too large is dropped, so that its sender can read the refusal.
    body.resume()
    await arrived.hold(Math.min(bytes, MAX_DOCUMENT_BYTES), answered)
    return pipeline(file.createReadStream({ start: 0 }), createDecipheriv(CIPHER, key, iv), () => {})
  } catch (error) {
    throw request.raw.socket.destroyed ? new Refused('invalid', 'The sender of the upload left.') : error
  }
}
