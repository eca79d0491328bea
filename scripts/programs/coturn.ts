import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { connect } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { ROOT } from '../root'
import { findOnPath } from './find'
import { freePort } from './free-port'

export const COTURN_CONFIGURATION = join(ROOT, 'deploy/turnserver.conf')
const LOOPBACK = '127.0.0.1'

export interface Relay {
  urls: Record<'udp' | 'tcp', string>
  port: number
  secret: string
  stop(): Promise<void>
}

export const findCoturn = (): string | undefined => findOnPath('turnserver')

/** A throwaway coturn with the configuration that we ship. It listens on loopback, and relays from there. */
export async function startCoturn(
  again?: Pick<Relay, 'port' | 'secret'>,
  flags: string[] = [],
): Promise<Relay> {
  const program = findCoturn()
  if (!program) throw new Error('coturn is not installed: no turnserver was found.')

  const folder = mkdtempSync(join(tmpdir(), 'telemed-coturn-'))
  const { port, secret } = again ?? { port: await freePort(), secret: randomUUID() }
  const overrides = [
    `--static-auth-secret=${secret}`,
    `--listening-ip=${LOOPBACK}`,
    `--listening-port=${port}`,
    `--relay-ip=${LOOPBACK}`,
    '--allow-loopback-peers',
    `--allowed-peer-ip=${LOOPBACK}`,
    `--pidfile=${join(folder, 'pid')}`,
    `--userdb=${join(folder, 'users')}`,
    ...flags,
  ]
  const server = spawn(program, ['-c', COTURN_CONFIGURATION, ...overrides], { cwd: folder })
  const exited = once(server, 'exit')
  let log = ''
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (chunk) => (log += chunk))
  const abandon = (): void => {
    server.kill('SIGKILL')
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
  }
  process.once('exit', abandon)

  while (!(await isListening(port))) {
    if (server.exitCode !== null || server.signalCode) throw new Error(`coturn did not start:\n${log}`)
    await sleep(50)
  }
  const url = `turn:${LOOPBACK}:${port}`
  return {
    urls: { udp: `${url}?transport=udp`, tcp: `${url}?transport=tcp` },
    port,
    secret,
    async stop() {
      process.off('exit', abandon)
      abandon()
      await exited
    },
  }
}

function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK)
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy())
}
