import { createHash } from 'node:crypto'
import { must } from '@telemed/client/result'
import { QUESTION } from '#testing/clinic'
import { consultation } from '#testing/features/consultations'
import { validate } from '#testing/features/fhir'
import { bytesOf, readPdf, readZip } from '#testing/features/records'
import { opinion } from '#testing/features/signed-acts'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'

test('an archive holds the whole file under safe names, with hashes, and nothing that a colleague kept', async ({
  clinic,
}) => {
  const { gp, expert, actId, patientId, files } = await opinion(clinic)
  const open = await clinic.expertise({
    from: gp,
    to: expert,
    patientId,
    question: 'And what about this second matter?',
  })
  for (const name of ['../../etc/passwd', 'a"b:c?.pdf', 'a"b:c?.pdf', `${'结'.repeat(250)}.pdf`])
    await clinic.document(gp, patientId, pdf(), name)
  const kept = await clinic.document(expert, patientId, pdf(), 'Private notes.pdf')
  await bytesOf(expert.documents.content({ documentId: kept.id }))

  const zip = await readZip(await bytesOf(gp.records.archive({ patientId })))

  expect(Object.keys(zip)).toEqual([
    'summary.pdf',
    'acts/001-expertise.pdf',
    'acts/001-expertise.fhir.json',
    'documents/001-Échographie cœur n°2.pdf',
    'documents/002-结果.png',
    'documents/003-_.._etc_passwd.pdf',
    'documents/004-a_b_c_.pdf',
    'documents/005-a_b_c_.pdf',
    `documents/006-${'结'.repeat(55)}.pdf`,
    'SHA256SUMS',
  ])
  const { SHA256SUMS, ...hashed } = zip
  const sums = Object.entries(hashed).map(
    ([path, bytes]) => `${createHash('sha256').update(bytes).digest('hex')}  ${path}\n`,
  )
  expect(String(SHA256SUMS)).toBe(sums.join(''))
  const links = validate(JSON.parse(String(zip['acts/001-expertise.fhir.json'])))('DocumentReference')
    .slice(2)
    .map(({ content }) =>
      decodeURIComponent(new URL(content[0].attachment.url, 'file:///acts/x').pathname.slice(1)),
    )
  expect(links.map((path, index) => zip[path].equals(files[index]))).toEqual([true, true])
  expect((await readPdf(zip['acts/001-expertise.pdf'])).text).toContain('Start apixaban')

  const { text } = await readPdf(zip['summary.pdf'])
  for (const part of [
    'RENAMED Louis',
    QUESTION,
    'And what about this second matter?',
    'No report was signed',
    'Dr Paul Test · Exported the whole file',
  ])
    expect(text).toContain(part)
  expect(text).not.toMatch(/Private|Opened a document/)
  for (const id of [actId, open.actId])
    expect((await clinic.auditActions(id)).at(-1)).toBe('exported_with_file')
})

test('a summary dates a consultation by its appointment, and words a reason that is stored as a code', async ({
  clinic,
}) => {
  const gp = await clinic.professional('paul')
  const { actId, patientId } = await consultation(clinic, { from: gp, inMinutes: 3 * 24 * 60 })
  const { scheduledAt } = await must(gp.acts.get({ actId }))
  await must(gp.acts.cancel({ actId, reason: 'no_show' }))
  const zip = await readZip(await bytesOf(gp.records.archive({ patientId, language: 'fr', timeZone: 'UTC' })))
  const { text } = await readPdf(zip['summary.pdf'])
  expect(text).toContain('le patient ne s’est pas présenté')
  const days = [...text.matchAll(/Téléconsultation\s+du\s+(\d+)/g)].map(([, day]) => Number(day))
  expect(days).toEqual(Array(2).fill(new Date(scheduledAt).getUTCDate()))
})
