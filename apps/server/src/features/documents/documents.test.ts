import { createHash, randomUUID } from 'node:crypto'
import { readdir, readFile } from 'node:fs/promises'
import { request } from 'node:http'
import { join } from 'node:path'
import { Readable } from 'node:stream'
import { createClient } from '@telemed/client/client'
import { must } from '@telemed/client/result'
import { HOUR, MINUTE } from '@telemed/domain/time'
import contentDisposition from 'content-disposition'
import { vi } from 'vitest'
import { allPages, outcome } from '#testing/clinic'
import { fixture, hugeJpeg, hugePng, jpeg, pdf, png, zip } from '#testing/files'
import { expect, test } from '#testing/test'

const MB = 1024 * 1024

const upload = (member, file, fields) =>
  member.documents.upload({ documentId: randomUUID(), ...fields }, file)
const cut = (file) => file.subarray(0, Math.floor(file.length * 0.9))

/** Whatever the disk and the database hold of a document. */
async function traces(clinic, documentId) {
  const folders = ['documents', 'previews', 'thumbnails']
  const listings = await Promise.all(
    folders.map((folder) =>
      readdir(join(clinic.storage.dataDir, folder), { recursive: true }).catch(() => []),
    ),
  )
  const rows = await clinic.db.selectFrom('documents').select('state').where('id', '=', documentId).execute()
  return [
    ...folders.filter((_, at) => listings[at].some((path) => path.endsWith(documentId))),
    ...rows.map(({ state }) => state),
  ]
}

test('a document is stored encrypted, under its patient or as unfiled', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const file = pdf()

  for (const patientId of [(await clinic.patient(gp)).id, null]) {
    const document = await clinic.document(gp, patientId, file)

    expect(document).toMatchObject({
      patientId,
      sizeBytes: file.length,
      sha256: createHash('sha256').update(file).digest('hex'),
    })
    const stored = await readFile(
      join(clinic.storage.dataDir, 'documents', patientId ?? 'unfiled', document.id),
      'latin1',
    )
    expect(stored).toMatch(/^age-encryption.org\/v1/)
    expect(stored).not.toContain('Page 1')
  }
})

test.for(['Échographie cœur n°2.pdf', '结果.pdf', 'a"b;c.pdf', '100%25 sûr + 🫀.pdf', "l'ECG (1).PDF"])(
  '%s keeps its name in the list and the download',
  async (name, { clinic }) => {
    const [gp] = await clinic.verified('gp')
    const { id: patientId } = await clinic.patient(gp)
    const { id: documentId } = await clinic.document(gp, patientId, pdf(), name)

    const { headers } = await must(gp.documents.export({ documentId }))

    expect((await must(gp.documents.list({ patientId }))).items).toMatchObject([{ name }])
    expect(contentDisposition.parse(headers.get('content-disposition'))).toMatchObject({
      type: 'attachment',
      parameters: { filename: name },
    })
  },
)

test('a download is named for its content and for no folder; a missing or broken name is made good', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const downloadName = async (name) => {
    const { id: documentId } = await must(upload(gp, fixture('upright.heic'), { name }))
    const { headers } = await must(gp.documents.content({ documentId }))
    expect(headers.get('content-type')).toBe('image/heic')
    return contentDisposition.parse(headers.get('content-disposition')).parameters.filename
  }

  expect(await downloadName('IMG_1.jpg')).toBe('IMG_1.jpg.heic')
  expect(await downloadName('../12/03.heic')).toBe('.._12_03.heic')
  expect(await downloadName(undefined)).toMatch(/^\d{4}-\d\d-\d\d-\w{4}\.heic$/)
  expect(await downloadName('a\ud800.heic')).toBe('a\ufffd.heic')
})

test('the type that a file claims counts for nothing, and a locked PDF is taken', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')

  for (const type of ['', 'application/json', 'image/png', 'nonsense']) {
    const { url, method, headers } = gp.documents.upload.request({ documentId: randomUUID() })
    const response = await fetch(url, {
      method,
      headers: { ...headers, 'content-type': type },
      body: fixture('locked.pdf'),
    })
    expect(await response.json()).toMatchObject({ mimeType: 'application/pdf' })
  }
})

test('exactly 20 MB is taken and comes back whole', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const file = pdf({ sizeBytes: 20_971_520 })

  const { id: documentId, sizeBytes } = await must(upload(gp, file))

  expect(sizeBytes).toBe(20_971_520)
  expect(
    file.equals(Buffer.from(await (await must(gp.documents.content({ documentId }))).arrayBuffer())),
  ).toBe(true)
})

test.for([
  ['one byte over 20 MB', 413, 'file_too_large', () => pdf({ sizeBytes: 20 * MB + 1 })],
  ['25 MB', 413, 'file_too_large', () => pdf({ sizeBytes: 25 * MB })],
  ['an empty file', 400, 'file_empty', () => Buffer.alloc(0)],
  ['a ZIP', 415, 'file_type', zip],
  ['a web page', 415, 'file_type', () => Buffer.from('<html>%PDF-1.4 %%EOF</html>')],
  ['a truncated PDF', 400, 'file_damaged', () => cut(pdf({ pages: 4 }))],
  ['a truncated JPEG', 400, 'file_damaged', async () => cut(await jpeg())],
  ['a truncated PNG', 400, 'file_damaged', async () => cut(await png())],
  ['a truncated HEIC', 400, 'file_damaged', () => cut(fixture('upright.heic'))],
  [
    'a JPEG in its first bytes only',
    400,
    'file_damaged',
    () => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), zip()]),
  ],
  ['a PNG of 900 megapixels', 413, 'too_many_pixels', hugePng],
  ['a JPEG of 900 megapixels', 413, 'too_many_pixels', hugeJpeg],
])('%s is refused with %i %s, by name, and leaves nothing', async ([, status, code, make], { clinic }) => {
  const [gp] = await clinic.verified('gp')
  const documentId = randomUUID()

  const result = await upload(gp, await make(), { documentId, name: 'Results.pdf' })

  expect(result).toMatchObject({ status, code })
  if (code !== 'file_too_large') expect(result.message).toContain('Results.pdf')
  expect(await traces(clinic, documentId)).toEqual([])
  expect(outcome(await upload(gp, pdf(), { documentId }))).toBe('ok')
})

test('a refusal can be read while the file is still being sent', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { url, ...init } = gp.documents.upload.request({ documentId: randomUUID() })

  const unmeasured = await fetch(url, {
    ...init,
    duplex: 'half',
    body: Readable.from(Array(30).fill(Buffer.alloc(MB))),
  })

  expect(await unmeasured.json()).toMatchObject({ code: 'file_too_large' })
  expect(outcome(await upload(clinic.stranger, pdf({ sizeBytes: 15 * MB })))).toBe('signed_out')
})

test('an interrupted upload leaves nothing and logs no error, and its retry works', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const documentId = randomUUID()
  const file = pdf({ sizeBytes: 16 * MB })
  const { url, method, headers } = gp.documents.upload.request({ documentId })
  const logged = clinic.logLines.length

  const sending = request(url, { method, headers: { ...headers, 'content-length': file.length } })
  await new Promise((resolve) => sending.on('error', resolve).write(cut(file), () => sending.destroy()))
  await must(gp.sessions.current())

  expect(await traces(clinic, documentId)).toEqual([])
  expect(await must(upload(gp, file, { documentId }))).toMatchObject({ sizeBytes: file.length })
  expect(clinic.logLines.slice(logged)).toEqual([])
})

test('retries store one document, and its id serves no other file or person', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const documentId = randomUUID()
  const file = await png()

  await Promise.all([1, 2, 3].map(() => must(upload(gp, file, { documentId }))))

  expect(
    [await upload(gp, pdf(), { documentId }), await upload(ana, file, { documentId })].map(outcome),
  ).toEqual(['id_conflict', 'id_conflict'])
  expect(
    await clinic.db.selectFrom('auditEvents').select('action').where('documentId', '=', documentId).execute(),
  ).toEqual([{ action: 'document_uploaded' }])
  await clinic.expertise({ from: gp, to: ana, documentIds: [documentId] })
  expect(await must(upload(gp, file, { documentId }))).toMatchObject({ shared: true })
})

test('an upload that fails on the disk is never shown, can be retried, and is otherwise swept away', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('gp')
  const unchecked = createClient({ baseUrl: clinic.url, credentials: () => gp })
  const [retried, abandoned] = [randomUUID(), randomUUID()]
  const { files } = clinic.server.services
  const { put } = files
  vi.spyOn(console, 'error').mockImplementation(() => {})
  vi.spyOn(files, 'put').mockImplementation(async (...args) => {
    await put(...args)
    throw new Error('Disk failure')
  })

  const failures = await Promise.all(
    [retried, abandoned].map((documentId) => upload(unchecked, pdf(), { documentId })),
  )
  vi.restoreAllMocks()

  expect(failures.map(outcome)).toEqual(['server_error', 'server_error'])
  expect(outcome(await gp.documents.get({ documentId: abandoned }))).toBe('not_found')
  expect(await traces(clinic, abandoned)).toEqual(['documents', 'uploading'])
  await must(upload(gp, pdf(), { documentId: retried }))
  await clinic.advance(HOUR + MINUTE)
  expect([await traces(clinic, retried), await traces(clinic, abandoned)]).toEqual([
    ['documents', 'stored'],
    [],
  ])
})

test('deleting a document or its patient removes its files; a shared one stays', async ({ clinic }) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { id: patientId } = await clinic.patient(gp)
  const file = await png()
  const [alone, filed, shared] = await Promise.all(
    [null, patientId, null].map((id) => clinic.document(gp, id, file)),
  )
  await clinic.expertise({ from: gp, to: ana, documentIds: [shared.id] })

  await must(gp.documents.remove({ documentId: alone.id }))
  await must(gp.patients.remove({ patientId }))
  expect(outcome(await gp.documents.remove({ documentId: shared.id }))).toBe('document_shared')
  await clinic.advance(0)

  for (const { id } of [alone, filed]) expect(await traces(clinic, id)).toEqual(['discarded'])
  expect(outcome(await upload(gp, file, { documentId: alone.id }))).toBe('id_conflict')
  await clinic.advance(HOUR + MINUTE)
  expect(await traces(clinic, alone.id)).toEqual([])
  expect(await traces(clinic, shared.id)).toEqual(['documents', 'previews', 'thumbnails', 'stored'])
})

test('an opening and an export each leave one row in the act’s trail, and a thumbnail none', async ({
  clinic,
}) => {
  const [gp, ana] = await clinic.verified('gp', 'ana')
  const { id: documentId } = await clinic.document(gp, null, await png())
  const { actId } = await clinic.expertise({ from: gp, to: ana, documentIds: [documentId] })
  const opening = randomUUID()

  await must(ana.documents.thumbnail({ documentId }))
  for (const part of ['preview', 'content', 'preview', 'export'])
    await must(ana.documents[part]({ documentId, opening }))

  expect(await clinic.auditActions(actId)).toEqual([
    'created',
    'document_added',
    'document_viewed',
    'document_exported',
  ])
})

test('the documents of a file come in pages, newest first', async ({ clinic }) => {
  const [gp] = await clinic.verified('gp')
  const { id: patientId } = await clinic.patient(gp)
  const ids = []
  for (let count = 0; count < 22; count++) {
    ids.unshift((await clinic.document(gp, patientId, pdf())).id)
    clinic.clock.advance(MINUTE)
  }

  expect((await allPages(gp.documents.list, { patientId })).flat().map(({ id }) => id)).toEqual(ids)
})
