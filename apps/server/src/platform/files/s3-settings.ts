import type { Environment } from '../config'
import { StartupError } from '../startup-error'

export interface S3Settings {
  endpoint: string
  bucket: string
  /** Empty, or ends with a slash. */
  prefix: string
  region: string
  accessKeyId: string
  secretAccessKey: string
}

const EXAMPLE = 'https://s3.example.org/BUCKET or https://s3.example.org/BUCKET/PREFIX'

export function readS3Settings(env: Environment): S3Settings | null {
  const { S3_URL, S3_REGION, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env
  // Half a store's settings would otherwise put the documents in the data folder, for good.
  const given = ['S3_REGION', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'].find((name) => env[name])
  if (!S3_URL && !given) return null
  if (!S3_URL) {
    throw new StartupError(`${given} is set, so S3_URL must name the store and its bucket, as in ${EXAMPLE}.`)
  }

  const url = URL.canParse(S3_URL) ? new URL(S3_URL) : null
  const [bucket, ...folders] = url?.pathname.split('/').filter(Boolean) ?? []
  if (!url || !/^https?:$/.test(url.protocol) || !bucket || url.search || url.hash) {
    throw new StartupError(`S3_URL must name the store and its bucket, as in ${EXAMPLE}.`)
  }
  if (![bucket, ...folders].every((name) => /^[\w.-]+$/.test(name))) {
    throw new StartupError("S3_URL's bucket and prefix may hold only letters, digits, dots, _ and -.")
  }
  if (!accessKeyId || !secretAccessKey || url.username || url.password) {
    throw new StartupError('S3_URL needs its keys in S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.')
  }
  if (S3_REGION && !/^[a-z\d-]+$/i.test(S3_REGION)) {
    throw new StartupError(`S3_REGION must be a name such as eu-west-3, not "${S3_REGION}".`)
  }
  const prefix = folders.map((name) => `${name}/`).join('')
  const region = S3_REGION || 'us-east-1'
  return { endpoint: url.origin, bucket, prefix, region, accessKeyId, secretAccessKey }
}
