import { readFile, rename, stat, symlink } from 'node:fs/promises'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { newFolder, newPlace, refusal, serve, telemed } from '#testing/processes/process'
import { deadSmtp } from '#testing/stand-ins/dead-smtp'

const publicly = async (settings) => ({
  env: { TELEMED_PUBLIC_URL: 'https://telemed.example.test', SMTP_URL: await deadSmtp(), ...settings },
})

test('every fault of the settings is reported at once', async () => {
  const env = {
    TELEMED_PUBLIC_URL: 'http://localhost',
    TELEMED_LOG: 'loud',
    S3_URL: 'https://s3.example.test',
  }

  const { code, stderr } = await telemed(await newPlace(), ['serve', '--port', 'http'], { env })

  expect(code).toBe(1)
  expect(stderr.trim().split('\n').sort()).toEqual(
    [/^S3_URL/, /^TELEMED_LOG/, /https:\/\//, /^The port/, /telemed key FILE/, /SMTP_URL/].map((fault) =>
      expect.stringMatching(fault),
    ),
  )
})

test('with a public URL, a key in the data folder is refused until it is moved out', async () => {
  const [place, safe] = await Promise.all([newPlace(), newFolder()])
  const [inside, outside, link] = [join(place.dataDir, 'document.key'), join(safe, 'key'), join(safe, 'link')]
  await (await serve(place)).stop()
  await symlink(inside, link)
  const TELEMED_DOCUMENT_KEY = await readFile(inside, 'utf8')

  for (const key of [{}, { TELEMED_DOCUMENT_KEY }, { TELEMED_DOCUMENT_KEY_FILE: link }])
    expect(await refusal(place, await publicly(key))).toMatch(/Move \S+ out of the data folder/)

  await rename(inside, outside)
  await serve(place, await publicly({ TELEMED_DOCUMENT_KEY_FILE: outside }))
})

test('telemed key makes a private file that a server accepts, and never replaces one', async () => {
  const [place, safe] = await Promise.all([newPlace(), newFolder()])
  const file = join(safe, 'documents.key')

  expect((await telemed(null, ['key', file])).stdout).toMatch(/^age1\w+\n$/)
  const key = await readFile(file, 'utf8')

  expect((await stat(file)).mode & 0o077).toBe(0)
  expect(await telemed(null, ['key', file])).toMatchObject({
    code: 1,
    stderr: expect.stringMatching('exists'),
  })
  expect(await readFile(file, 'utf8')).toBe(key)
  const misplaced = await refusal(place, { env: { TELEMED_DOCUMENT_KEY_FILE: key.split('\n')[1] } })
  expect(misplaced).not.toContain('AGE-SECRET')
  await serve(place, await publicly({ TELEMED_DOCUMENT_KEY_FILE: file }))
})
