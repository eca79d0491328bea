import { type ChildProcess, execFile, spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { homedir, tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { CreateBucketCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3'
import { findOnPath, isProgram } from './find'
import { freePort } from './free-port'

/** How to reach a SeaweedFS. It is plain data, so that it can be passed to other processes. */
export interface S3Access {
  endpoint: string
  accessKeyId: string
  secretAccessKey: string
}

export interface SeaweedFs extends S3Access {
  /** Ends the process at once, and keeps its data. */
  kill(): Promise<void>
  /** Starts it again, on the same ports and data. */
  start(): Promise<void>
  /** Ends it, and removes its data. */
  stop(): Promise<void>
}

const CACHE = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'telemed', 'seaweedfs')
const PATIENCE_MS = 90_000

export function findSeaweedFs(): string | undefined {
  return findOnPath('weed') ?? [join(CACHE, 'bin', 'weed')].find(isProgram)
}

/** Finds `weed`, or else installs it from conda-forge if micromamba is there. */
export async function obtainSeaweedFs(): Promise<string | undefined> {
  const micromamba = findOnPath('micromamba')
  if (!findSeaweedFs() && micromamba) {
    console.log(`Installing SeaweedFS in ${CACHE}…`)
    // What an interrupted installation left would be refused.
    rmSync(CACHE, { recursive: true, force: true })
    await promisify(execFile)(micromamba, ['create', '-y', '-p', CACHE, '-c', 'conda-forge', 'seaweedfs'])
  }
  return findSeaweedFs()
}

/** A throwaway S3 store, which binds and calls 127.0.0.1 only. */
export async function startSeaweedFs(): Promise<SeaweedFs> {
  const weed = await obtainSeaweedFs()
  if (!weed) throw new Error('SeaweedFS is not installed: neither weed nor micromamba was found.')

  const folder = mkdtempSync(join(tmpdir(), 'telemed-seaweedfs-'))
  const ports = await portsOfServices()
  const access: S3Access = {
    endpoint: `http://127.0.0.1:${ports['s3.port']}`,
    accessKeyId: 'telemed-test',
    secretAccessKey: randomUUID(),
  }
  const credentials = [{ accessKey: access.accessKeyId, secretKey: access.secretAccessKey }]
  const identities = [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }]
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }))
  const flags = Object.entries({
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    // Each bucket takes volumes of its own.
    'master.volumeSizeLimitMB': 256,
    'volume.max': 1000,
    'volume.minFreeSpace': '100MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  }).map(([name, value]) => `-${name}=${value}`)

  let server: ChildProcess | undefined
  let exited: Promise<unknown> = Promise.resolve()
  const abandon = (): void => {
    server?.kill('SIGKILL')
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
    // SeaweedFS puts these in /tmp whatever it is told.
    for (const [flag, port] of Object.entries(ports))
      rmSync(`/tmp/seaweedfs-${flag.split('.')[0]}-grpc-${port}.sock`, { force: true })
  }
  process.once('exit', abandon)

  const seaweed: SeaweedFs = {
    ...access,
    async start() {
      const started = spawn(weed, ['-logtostderr', 'server', ...flags], {
        cwd: folder,
        // Nothing of the user's settings, proxies or cloud credentials comes along.
        env: { HOME: folder, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' },
        stdio: ['ignore', 'ignore', 'pipe'],
      })
      server = started
      exited = once(started, 'exit')
      let log = ''
      started.stderr.on('data', (chunk) => {
        log = (log + chunk).slice(-4000)
      })
      for (const giveUpAt = Date.now() + PATIENCE_MS; !(await isWorking(access)); await sleep(100)) {
        if (started.exitCode !== null || Date.now() > giveUpAt)
          throw new Error(`SeaweedFS did not start:\n${log}`)
      }
    },
    async kill() {
      server?.kill('SIGKILL')
      await exited
    },
    async stop() {
      await seaweed.kill()
      process.off('exit', abandon)
      abandon()
    },
  }
  await seaweed.start().catch(async (error) => {
    await seaweed.stop()
    throw error
  })
  return seaweed
}

/** Makes an empty bucket, and returns the settings with which Telemed uses it. */
export async function newBucket(access: S3Access): Promise<Record<string, string>> {
  const Bucket = `test-${randomUUID()}`
  await withClient(access, (client) => client.send(new CreateBucketCommand({ Bucket })))
  return {
    S3_URL: `${access.endpoint}/${Bucket}/telemed`,
    S3_ACCESS_KEY_ID: access.accessKeyId,
    S3_SECRET_ACCESS_KEY: access.secretAccessKey,
  }
}

async function portsOfServices(): Promise<Record<string, number>> {
  const flags = ['master', 'volume', 'filer', 's3'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`])
  const ports = new Set<number>()
  while (ports.size < flags.length) ports.add(await freePort())
  return Object.fromEntries([...ports].map((port, at) => [flags[at], port]))
}

/** Its S3 port opens before a volume can be written. */
function isWorking(access: S3Access): Promise<boolean> {
  const object = { Bucket: 'probe', Key: 'probe' }
  const options = { abortSignal: AbortSignal.timeout(3000) }
  return withClient(access, async (client) => {
    // After a restart the bucket is there already.
    await client.send(new CreateBucketCommand(object), options).catch(() => {})
    await client.send(new PutObjectCommand({ ...object, Body: Buffer.alloc(4096) }), options)
    await (await client.send(new GetObjectCommand(object), options)).Body?.transformToByteArray()
    return true
  }).catch(() => false)
}

function withClient<Value>(
  { endpoint, accessKeyId, secretAccessKey }: S3Access,
  work: (client: S3Client) => Promise<Value>,
): Promise<Value> {
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true'
  const client = new S3Client({
    endpoint,
    credentials: { accessKeyId, secretAccessKey },
    region: 'us-east-1',
    forcePathStyle: true,
    defaultsMode: 'standard',
    maxAttempts: 1,
  })
  return work(client).finally(() => client.destroy())
}
