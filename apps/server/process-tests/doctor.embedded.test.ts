import { existsSync } from 'node:fs'
import { readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { generateIdentity } from 'age-encryption'
import { pdf } from '#testing/files'
import { doctor, saying } from '#testing/processes/doctor'
import { handOver, newFolder } from '#testing/processes/process'
import { expect, test } from '#testing/test'

/** Zero would mean no limit. */
const NO_BYTE = -1

test('before a first start it makes nothing, and goes on past what a deployment lacks', async () => {
  const dataDir = join(await newFolder(), 'data')

  expect(await doctor({ dataDir })).toEqual(
    saying({ settings: /^ok/, database: /^note/, store: /^note/, mail: /^note/, relay: /^note/ }),
  )
  expect(
    await doctor({ dataDir }, { env: { TELEMED_PUBLIC_URL: 'https://telemed.example.test' } }),
  ).toMatchObject(saying({ settings: /^FAIL.*SMTP_URL.*\nFAIL.*telemed key/, database: /^note/ }))
  expect(await doctor({ dataDir }, { env: { PORT: 'http', BUGSNAG_RELEASE_STAGE: 'trial' } })).toEqual(
    saying({ settings: /^FAIL The port.*\nnote BUGSNAG_RELEASE_STAGE has no effect, since BUGSNAG_API_KEY/ }),
  )
  expect(existsSync(dataDir)).toBe(false)
})

test('it checks the embedded database, the folder and the key, with the server running or not', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const { id } = await clinic.document(gp, null, pdf())
  const { storage } = clinic

  await handOver(clinic, async (start) => {
    const server = await start()
    expect(await doctor(storage)).toMatchObject(
      saying({
        database: /^ok The embedded/,
        migrations: /^ok/,
        durability: /^ok/,
        store: /^ok/,
        key: /^ok It opens/,
      }),
    )
    expect(await readdir(join(storage.dataDir, 'incoming'))).toEqual([])

    const env = { TELEMED_DOCUMENT_KEY: await generateIdentity() }
    expect(await doctor(storage, { env, fileSizeLimit: NO_BYTE })).toMatchObject(
      saying({ key: /^FAIL.*not the key/, store: /^FAIL.*EFBIG.*Free some space/ }),
    )

    await server.stop()
    await writeFile(join(storage.dataDir, 'documents/unfiled', id), 'altered')
    expect(await doctor(storage)).toMatchObject(
      saying({ database: /^ok/, key: /^FAIL.*cannot be decrypted.*telemed verify/ }),
    )
  })
})
