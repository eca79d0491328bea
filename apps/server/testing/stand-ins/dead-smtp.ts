import { once } from 'node:events'
import { createServer } from 'node:net'
import { onTestFinished } from 'vitest'

/** The SMTP_URL of a mail server that hangs up, for a test of a public server that sends nothing. */
export async function deadSmtp() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1')
  onTestFinished(() => void server.close())
  await once(server, 'listening')
  return `smtp://127.0.0.1:${server.address().port}`
}
