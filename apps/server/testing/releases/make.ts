/**
 * npx tsx apps/server/testing/releases/make.ts [TELEMED_JS]
 *
 * Makes the fixture of this release or, given the path of its `bin/telemed.js`, of an earlier one.
 */
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { bundleServer } from '../../../../scripts/bundling/bundle-server'
import { ROOT } from '../../../../scripts/root'
import { fixtureFile, PASSPHRASE, RELEASES } from './fixture'
import { populate } from './populate'

await bundleServer()
const current = fixtureFile('../../bin/telemed.js')
const maker = process.argv[2] ?? current
const release = execFileSync(process.execPath, [maker, '--version'], { encoding: 'utf8' }).trim()
if (RELEASES.includes(release)) throw new Error(`${release} has its fixture, which is never made again.`)

// A mail server that hangs up, so that mail stays queued.
const smtp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1')
await once(smtp, 'listening')
const dataDir = mkdtempSync(join(tmpdir(), 'telemed-release-'))
const server = spawn(process.execPath, [maker, 'serve', '--port', '0', '--data', dataDir], {
  env: { SMTP_URL: `smtp://127.0.0.1:${smtp.address().port}` },
  stdio: ['ignore', 'pipe', 'inherit'],
})
const ended = once(server, 'exit')
try {
  let printed = ''
  const [, port, token] = await new Promise((resolve, reject) => {
    server.stdout.on('data', (chunk) => {
      printed += chunk
      const link = printed.match(/localhost:(\d+)\S*#token=(\S+)\n/)
      if (link) resolve(link)
    })
    ended.then(() => reject(new Error('The server did not start.')))
  })
  const recording = await populate(`http://127.0.0.1:${port}`, token)
  server.kill()
  await ended

  // A backup migrates nothing, so it holds the maker's own tables.
  execFileSync(process.execPath, [current, 'backup', fixtureFile(`${release}.backup`), '--data', dataDir], {
    env: { TELEMED_BACKUP_PASSPHRASE: PASSPHRASE },
    stdio: 'inherit',
  })
  const file = fixtureFile(`${release}.json`)
  writeFileSync(file, JSON.stringify(recording))
  execFileSync(join(ROOT, 'node_modules/.bin/biome'), ['format', '--write', file])
} finally {
  server.kill('SIGKILL')
  await ended
  smtp.close()
  rmSync(dataDir, { recursive: true })
}
