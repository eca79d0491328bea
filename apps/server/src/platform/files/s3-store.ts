import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { SECOND } from '@telemed/domain/time'
import { FileMissing, type FileStore, StoreUnavailable } from './file-store'
import type { S3Settings } from './s3-settings'

/** How long the store may stay silent. */
const PATIENCE_MS = 15 * SECOND
/** An upload is given time for a link as slow as 4 Mbit/s. */
const SLOWEST_BYTES_PER_MS = 500

export async function openS3Store(settings: S3Settings): Promise<FileStore> {
  const { endpoint, region, bucket: Bucket, prefix, accessKeyId, secretAccessKey } = settings
  // It warns of what its later releases will need. The version is pinned, and the log is JSON.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true'
  const s3 = await import('@aws-sdk/client-s3')
  const client = new s3.S3Client({
    endpoint,
    region,
    forcePathStyle: true,
    // With these two given, the SDK looks for no other credentials and asks no metadata service.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    useFipsEndpoint: false,
    useDualstackEndpoint: false,
    // Some compatible stores refuse the SDK's checksums. age authenticates every byte anyway.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    expectContinueHeader: false,
    maxAttempts: 3,
    // A download holds its connection for as long as its reader takes, so none may wait for a free one.
    requestHandler: {
      connectionTimeout: 3 * SECOND,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  })
  const object = (path: string) => ({ Bucket, Key: prefix + path })

  return {
    async put(path, content) {
      // A stream cannot be sent twice, and a document is small enough to hold for a retry.
      const Body = await buffer(content)
      const command = new s3.PutObjectCommand({ ...object(path), Body })
      await ask((options) => client.send(command, options), Body.length / SLOWEST_BYTES_PER_MS)
    },
    async get(path) {
      const { Body } = await ask((options) => client.send(new s3.GetObjectCommand(object(path)), options))
      return watched(Body as Readable)
    },
    async remove(path) {
      await ask((options) => client.send(new s3.DeleteObjectCommand(object(path)), options))
    },
    async isEmpty() {
      const command = new s3.ListObjectsV2Command({ Bucket, Prefix: `${prefix}documents/`, MaxKeys: 1 })
      return !(await ask((options) => client.send(command, options))).Contents?.length
    },
  }
}

/** The deadline covers the retries, and ends with the answer's headers. */
async function ask<Answer>(
  send: (options: { abortSignal: AbortSignal }) => Promise<Answer>,
  extraMs = 0,
): Promise<Answer> {
  const controller = new AbortController()
  const deadline = setTimeout(() => controller.abort(), PATIENCE_MS + extraMs)
  try {
    return await send({ abortSignal: controller.signal })
  } catch (error) {
    const { name, code } = error as NodeJS.ErrnoException
    if (name === 'NoSuchKey') throw new FileMissing()
    throw new StoreUnavailable(controller.signal.aborted ? 'ETIMEDOUT' : (code ?? name), error)
  } finally {
    clearTimeout(deadline)
  }
}

/** Only the store's silence counts toward the deadline, so a slow reader is never cut. */
function watched(body: Readable): Readable {
  const chunks = body[Symbol.asyncIterator]()
  return new Readable({
    read() {
      const deadline = setTimeout(() => this.destroy(new StoreUnavailable('ETIMEDOUT')), PATIENCE_MS)
      chunks
        .next()
        .then(
          ({ done, value }) => this.push(done ? null : value),
          (error) => this.destroy(new StoreUnavailable(error.code ?? error.name, error)),
        )
        .finally(() => clearTimeout(deadline))
    },
    destroy(error, done) {
      body.destroy()
      done(error)
    },
  })
}
