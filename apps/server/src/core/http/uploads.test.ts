import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { request as send } from 'node:http'
import { json } from 'node:stream/consumers'
import { MAX_DOCUMENT_BYTES } from '@telemed/domain/documents/file-rules'
import { expect, test } from '#testing/test'

const scan = (bytes) =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(bytes), Buffer.from('\n%%EOF\n')])

test('uploads pass one that stalls, arrive whole, and keep their limit', async ({ clinic }) => {
  const [{ token }] = await clinic.verified('gp')
  function begin(headers = {}) {
    const url = `${clinic.url}/api/documents/${randomUUID()}`
    const request = send(url, { method: 'PUT', headers: { authorization: `Bearer ${token}`, ...headers } })
    return request.on('error', () => {})
  }
  const answerTo = async (request) => json((await once(request, 'response'))[0])

  // The first takes all the room in memory, and the second is dropped while it is received on disk.
  const stalled = [0, 1].map(() => begin({ 'content-length': MAX_DOCUMENT_BYTES }))
  for (const request of stalled) await new Promise((resolve) => request.write(scan(100_000), resolve))
  const files = [scan(600_000), scan(700_000), scan(800_000)]
  const answers = await Promise.all(files.map((file) => answerTo(begin().end(file))))
  expect(answers.map(({ sha256 }) => sha256)).toEqual(
    files.map((file) => createHash('sha256').update(file).digest('hex')),
  )
  stalled[1].destroy()

  // With no length declared, each needs the whole room, which the others must have given back.
  const chunked = () => begin({ 'transfer-encoding': 'chunked' })
  const tooLarge = chunked()
  tooLarge.write(Buffer.alloc(MAX_DOCUMENT_BYTES + 1))
  expect(await answerTo(tooLarge)).toMatchObject({ code: 'file_too_large' })
  expect(await answerTo(chunked().end(files[0]))).toMatchObject({ sha256: answers[0].sha256 })
  for (const request of [tooLarge, stalled[0]]) request.destroy()
})
