import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { onTestFinished } from 'vitest'

/** The same address, by way of a link that the test can break. */
export async function throughWire(address: string) {
  const url = new URL(address)
  const target = { host: url.hostname, port: Number(url.port) }
  const ends = []
  let isDead = false
  const link = createServer((near) => {
    if (isDead) return near.resetAndDestroy()
    const far = connect(target)
    for (const end of [near, far]) ends.push(end.on('error', () => {}))
    near.pipe(far).pipe(near)
  }).listen(0, '127.0.0.1')
  function kill() {
    isDead = true
    for (const end of ends) end.destroy()
  }
  onTestFinished(() => {
    kill()
    link.close()
  })
  await once(link, 'listening')
  url.host = `127.0.0.1:${link.address().port}`

  return {
    url: url.href,
    kill,
    mend() {
      isDead = false
    },
    /** As when a firewall forgets the open connections: neither end is told, and new ones work. */
    goSilent() {
      for (const end of ends) end.unpipe()
    },
  }
}
