import { randomInt } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type Server } from 'node:net'

/** These ports and their markers lie below those that systems hand out by themselves. */
const [FIRST, COUNT] = [12_000, 10_000]

async function tryToListen(port: number): Promise<Server | undefined> {
  const server = createServer((socket) => socket.destroy()).listen(port, '127.0.0.1')
  return once(server, 'listening').then(
    () => server.unref(),
    () => undefined,
  )
}

/**
 * A port that stays this process's own, also while its server restarts. Port 0 would not: the system could give it
 * to a suite that runs beside. The process holds a second port as a marker, which the others try first.
 */
export async function freePort(): Promise<number> {
  for (let tries = 0; tries < 100; tries++) {
    // Even, since coturn also takes the next.
    const port = FIRST + 2 * randomInt(COUNT / 2)
    const probe = (await tryToListen(port + COUNT)) && (await tryToListen(port))
    if (!probe) continue
    await once(probe.ref().close(), 'close')
    return port
  }
  throw new Error('Found no free port on 127.0.0.1.')
}
