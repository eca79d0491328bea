import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { request } from 'node:http'
import { dirname, join } from 'node:path'
import { must } from '@telemed/client/result'
import { PASSWORD } from '#testing/clinic'
import { pdf } from '#testing/files'
import { handOver, newPlace, refusal, serve } from '#testing/processes/process'
import { engine, expect, test } from '#testing/test'

const setupToken = ({ output }) => output.stdout.match(/http:\/\/localhost:\d+\/setup#token=(\S+)/)?.[1]

test('until there is an operator each start prints a link, and one such link works once', async () => {
  const place = await newPlace()
  const first = await serve(place)
  await first.stop()
  const second = await serve(place)
  const setUp = (token, email) => second.stranger.operator.setUp({ token, email, password: PASSWORD })

  await must(setUp(setupToken(second), 'operator@example.test'))

  const session = await must(
    second.stranger.sessions.create({ email: 'operator@example.test', password: PASSWORD }),
  )
  expect(session.professional).toBeNull()
  for (const start of [first, second]) {
    expect(await setUp(setupToken(start), 'other@example.test')).toMatchObject({ code: 'link_expired' })
  }
  await second.stop()
  expect((await (await serve(place)).stop()).stdout).not.toContain('#token=')
})

test('without SMTP_URL mail goes to a folder, and the log says where but not to whom', async ({ clinic }) => {
  const [ana] = await clinic.verified('ana')
  const folder = join(clinic.storage.dataDir, 'mail')

  await handOver(clinic, async (start) => {
    const { output } = await start()
    expect(output.stdout).toContain(`SMTP_URL is not set, so mail is written to ${folder}\n`)

    await must(clinic.stranger.accounts.requestReset({ email: ana.email }))

    await expect.poll(() => output.stdout).toMatch(/Mail written to a file.*\n/)
    const { file } = JSON.parse(output.stdout.match(/^.*Mail written to a file.*$/m)[0])
    expect(dirname(file)).toBe(folder)
    const mail = await readFile(file, 'utf8')
    expect(mail).toContain(`To: ${ana.email}\n`)
    expect(output.stdout).not.toContain(ana.email)
    const token = mail.match(/\/reset#token=(\S+)/)[1]
    await must(clinic.stranger.accounts.finishReset({ token, password: 'another-long-pass-phrase-7' }))
  })
})

test.for(['SIGINT', 'SIGTERM'])(
  '%s, even twice, lets an upload finish and ends with status 0',
  async (signal, { clinic }) => {
    const [gp] = await clinic.verified('gp')
    const documentId = randomUUID()
    const file = pdf({ sizeBytes: 100_000 })

    await handOver(clinic, async (start) => {
      const server = await start()
      await clinic.listen(gp)
      const { url, method, headers } = gp.documents.upload.request({ documentId, name: 'ECG.pdf' })
      const upload = request(url, { method, headers: { ...headers, expect: '100-continue' }, agent: false })
      await once(upload, 'continue')

      server.child.kill(signal)
      await expect
        .poll(() =>
          fetch(`${clinic.url}/healthz`).then(
            ({ ok }) => ok,
            () => false,
          ),
        )
        .toBe(false)
      server.child.kill(signal)
      const [response] = await once(upload.end(file), 'response')

      expect(response.resume().statusCode).toBe(200)
      expect(await server.ended).toMatchObject({ code: 0, stderr: '' })
    })

    expect(await must(gp.documents.get({ documentId }))).toMatchObject({ sizeBytes: file.length })
  },
)

test('a port in use is named', async ({ clinic }) => {
  const { port } = new URL(clinic.url)

  expect(await refusal(await newPlace(), {}, ['--port', port])).toBe(
    `Cannot listen on 127.0.0.1 port ${port}: it is in use. Choose another with --port.`,
  )
})

test('a data folder is never opened with the other kind of database, which would look like an empty instance', async ({
  clinic,
}) => {
  // The clinic's own port stands in for a database: the refusal has to come before any connection.
  const databaseUrl = engine === 'embedded' ? `postgres://${new URL(clinic.url).host}/other` : undefined

  expect(await refusal({ dataDir: clinic.storage.dataDir, databaseUrl })).toMatch(
    engine === 'embedded'
      ? /holds an embedded database.* Unset DATABASE_URL/
      : /has no database in it.* Set DATABASE_URL/,
  )
})
