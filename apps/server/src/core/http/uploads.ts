import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto'
import { open, unlink } from 'node:fs/promises'
import { join } from 'node:path'
import { pipeline, type Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import { MAX_DOCUMENT_BYTES } from '@telemed/domain/documents/file-rules'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { Allotment } from '#platform/allotment'
import { Refused } from '../refusal'
import { perServer, type Services } from '../services'

/** Smaller bodies are never held back. */
const LARGE_BYTES = 512 * 1024
const CIPHER = 'aes-256-ctr'

/**
 * Each holds one file of the largest size, or several smaller ones. There are two, so that a file which has
 * arrived never waits for one that is still on a slow link.
 */
const roomsOf = perServer(() => ({
  arriving: new Allotment(MAX_DOCUMENT_BYTES),
  arrived: new Allotment(MAX_DOCUMENT_BYTES),
}))

/**
 * Reads a request's file into memory that it shares with nothing, so that it can be handed to a worker. One that
 * finds no room is received on disk, and is read when its turn comes.
 */
export async function receiveUpload(
  services: Services,
  { raw, headers }: FastifyRequest,
  reply: FastifyReply,
): Promise<Buffer<ArrayBuffer>> {
  const declared = Number(headers['content-length'] ?? MAX_DOCUMENT_BYTES)
  if (declared > MAX_DOCUMENT_BYTES) throw new Refused('file_too_large')
  if (declared < LARGE_BYTES) return gather(chunksOf(raw), declared)

  const { arriving, arrived } = roomsOf(services)
  const answered = finished(reply.raw).catch(() => {})
  if (arriving.has(declared)) {
    void answered.then(await arriving.borrow(declared))
    return gather(chunksOf(raw), declared)
  }

  // Nothing readable is left by a crash: the file has no name, and its key is in memory alone.
  const [path, key, iv] = [
    join(services.config.dataDir, `upload-${randomUUID()}`),
    randomBytes(32),
    randomBytes(16),
  ]
  const file = await open(path, 'wx+', 0o600)
  try {
    await unlink(path)
    const cipher = createCipheriv(CIPHER, key, iv)
    for await (const chunk of chunksOf(raw)) await file.appendFile(cipher.update(chunk))
    const { size } = await file.stat()
    void answered.then(await arrived.borrow(size))
    if (raw.socket.destroyed) throw cutShort()
    return await gather(
      pipeline(file.createReadStream({ start: 0 }), createDecipheriv(CIPHER, key, iv), () => {}),
      size,
    )
  } finally {
    await file.close()
  }
}

const cutShort = (): Refused => new Refused('invalid', 'The body was cut short.')

async function* chunksOf(body: Readable): AsyncGenerator<Buffer> {
  let bytes = 0
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length
      if (bytes > MAX_DOCUMENT_BYTES) break
      yield chunk
    }
  } catch {
    throw cutShort()
  } finally {
    // The rest of one that is refused is dropped, so that its sender can read the refusal.
    body.resume()
  }
  if (bytes > MAX_DOCUMENT_BYTES) throw new Refused('file_too_large')
}

async function gather(chunks: AsyncIterable<Buffer>, most: number): Promise<Buffer<ArrayBuffer>> {
  const whole = Buffer.from(new ArrayBuffer(most))
  let bytes = 0
  for await (const chunk of chunks) bytes += chunk.copy(whole, bytes)
  return whole.subarray(0, bytes)
}
