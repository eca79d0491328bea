import { readFile, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { must } from '@telemed/client/result'
import { HOUR } from '@telemed/domain/time'
import { outcome } from '#testing/clinic'
import { consultation } from '#testing/features/consultations'
import { jsonOf, validate } from '#testing/features/fhir'
import { bytesOf, readPdf, readZip } from '#testing/features/records'
import { opinion } from '#testing/features/signed-acts'
import { pdf } from '#testing/files'
import { expect, test } from '#testing/test'
import { ACT_EXPORTS } from './export-act'
import { ARCHIVES } from './export-archive'

test('only a signed act leaves, and only with those who know its patient', async ({ clinic }) => {
  const [gp, ana, ben, ines] = await clinic.verified('paul', 'ana', 'ben', 'ines')
  const both = async (who, actId) => [
    outcome(await who.records.pdf({ actId })),
    outcome(await who.records.fhir({ actId })),
  ]
  const { actId } = await clinic.expertise({
    from: gp,
    to: await clinic.network({ owner: gp, members: [ana, ben] }),
  })
  const booked = await consultation(clinic, { from: gp, nurse: ines })
  await must(ines.acts.decline({ actId: booked.actId, reason: 'Away' }))

  expect(await both(gp, actId)).toEqual(['no_report', 'no_report'])
  expect(await both(ben, actId)).toEqual(['not_found', 'not_found'])
  expect(await both(ines, booked.actId)).toEqual(['not_found', 'not_found'])
  await must(ana.acts.answer({ actId, report: 'Reassure.' }))
  expect(await both(ben, actId)).toEqual(['already_taken', 'already_taken'])
  expect(await clinic.auditActions(actId)).toEqual(['created', 'accepted', 'answered', 'report_signed'])

  await must(gp.acts.cancel({ actId, reason: 'Wrong patient' }))
  expect((await readPdf(await bytesOf(ana.records.pdf({ actId })))).text).toMatch(
    /Status Cancelled.*Wrong patient/,
  )
  expect(validate(await jsonOf(ana.records.fhir({ actId })))('ServiceRequest')[0].status).toBe('revoked')
})

test('a missing or damaged document never gives an export that looks whole', async ({ clinic }) => {
  const { gp, actId, patientId, ecg } = await opinion(clinic)
  const path = join(clinic.storage.dataDir, 'documents', patientId, ecg.id)
  const stored = await readFile(path)
  const exports = [() => gp.records.archive({ patientId }), () => gp.records.fhir({ actId })]

  await rm(path)
  for (const start of exports)
    expect(await start()).toMatchObject({
      code: 'document_unreadable',
      message: expect.stringContaining(ecg.id),
    })
  expect((await clinic.auditActions(actId)).join()).not.toContain('exported')

  const other = await clinic.document(gp, null, pdf({ sizeBytes: 200_002, pages: 2 }))
  const swapped = await readFile(join(clinic.storage.dataDir, 'documents/unfiled', other.id))
  for (const damaged of [stored.subarray(0, -100), swapped])
    for (const start of exports) {
      await writeFile(path, stored)
      await bytesOf(exports[1]())
      await writeFile(path, damaged)
      await expect(bytesOf(start())).rejects.toThrow()
      expect(outcome(await start())).toBe('document_unreadable')
    }

  const unreadable = 'omit'
  for (const lose of [() => {}, () => rm(path)]) {
    await lose()
    const zip = await readZip(await bytesOf(gp.records.archive({ patientId, unreadable })))
    const [note, ...others] = Object.keys(zip)
      .filter((name) => name.startsWith('documents/'))
      .sort((a, b) => +b.includes('MISSING') - +a.includes('MISSING'))
    expect(note).toMatch(/Échographie cœur n°2\.pdf\.MISSING\.txt$/)
    expect(others).toEqual([expect.stringMatching(/\.png$/)])
    expect((await readPdf(zip['summary.pdf'])).text).toMatch(/This export is incomplete.{0,120}Échographie/is)
    const bundles = [
      JSON.parse(String(zip['acts/001-expertise.fhir.json'])),
      await jsonOf(gp.records.fhir({ actId, unreadable })),
    ]
    for (const bundle of bundles) {
      const files = validate(bundle)('DocumentReference')
      const lost = files.filter(({ content: [{ attachment }] }) => !attachment.data && !attachment.url)
      expect(lost).toMatchObject([
        {
          id: ecg.id,
          description: expect.stringContaining('Missing'),
          content: [{ attachment: { extension: [{ valueCode: 'error' }] } }],
        },
      ])
    }
  }

  await writeFile(path, stored)
  expect(
    Object.keys(await readZip(await bytesOf(gp.records.archive({ patientId, unreadable })))).join(),
  ).not.toContain('MISSING')
})

test('exports are limited by the hour', async ({ clinic }) => {
  const { gp, actId, patientId } = await opinion(clinic)
  const all = () =>
    Promise.all([gp.records.pdf({ actId }), gp.records.fhir({ actId }), gp.records.archive({ patientId })])
  const readAll = async () => {
    const results = await all()
    for (const { value } of results) await value?.arrayBuffer()
    return results.map(outcome)
  }
  expect(await readAll()).toEqual(['ok', 'ok', 'ok'])
  for (const { name, most } of [ACT_EXPORTS, ARCHIVES])
    await clinic.db
      .updateTable('rateLimits')
      .set({ count: most })
      .where('key', '=', `${name}:${gp.id}`)
      .execute()

  expect(await readAll()).toEqual(['too_fast', 'too_fast', 'too_fast'])
  clinic.clock.advance(HOUR)
  expect(await readAll()).toEqual(['ok', 'ok', 'ok'])
})
