import { randomUUID } from 'node:crypto'
import { must } from '@telemed/client/result'
import { MINUTE } from '@telemed/domain/time'
import { QUESTION } from '#testing/clinic'
import { bytesOf, readPdf, readZip } from '#testing/features/records'
import { opinion, visit } from '#testing/features/signed-acts'
import { expect, test } from '#testing/test'

test('the PDF of an opinion holds the whole act, and names the patient as signed on every page', async ({
  clinic,
}) => {
  const { gp, expert, actId, act, followUpOn } = await opinion(clinic)
  await must(expert.acts.addAddendum({ actId, id: randomUUID(), body: 'Long. '.repeat(1500) }))

  const answer = await must(gp.records.pdf({ actId, timeZone: 'Asia/Kolkata' }))

  expect(answer.headers.get('content-type')).toBe('application/pdf')
  expect(answer.headers.get('content-disposition')).toContain(
    encodeURIComponent(`ŁUKASIEWICZ Louis ${actId.slice(0, 8)}.pdf`),
  )
  const { text, pages, info } = await readPdf(await answer.bytes())
  expect(info).toMatchObject({
    Title: 'Tele-expertise opinion – ŁUKASIEWICZ Louis',
    Author: 'Dr Ana Test',
    Language: 'en',
  })
  const signedAt = new Date(Date.parse(act.signature.at) + 330 * MINUTE).toISOString().slice(11, 16)
  for (const part of [
    '2 55 08 14 168 025 38',
    `RPPS ${act.requester.professionalId}`,
    `RPPS ${act.expert.professionalId}`,
    QUESTION,
    'What is the clearance?',
    'It is 62 mL/min.',
    'CHA₂DS₂-VASc ≥ 3. Start apixaban 5 mg × 2. 心电图 [U+0007]',
    'Conclusion See in clinic',
    `Follow-up 1 January ${followUpOn.slice(0, 4)}`,
    `at ${signedAt} UTC+5:30`,
    'With 2 addenda',
    'Addendum 1 Started today. Dr Paul Test',
    'Patient’s consent Recorded on',
    'Échographie cœur n°2.pdf',
    '结果.png',
  ])
    expect(text).toContain(part)
  expect(text).not.toMatch(/renamed/i)
  expect(pages.length).toBeGreaterThan(2)
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('ŁUKASIEWICZ Louis · Male · born 12 March 1952')
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`)
  }
  expect((await clinic.auditActions(actId)).at(-1)).toBe('pdf_exported')
})

test('the PDF of a consultation is in the account’s language, and no export holds the invitation', async ({
  clinic,
}) => {
  const [gp] = await clinic.verified('paul')
  const nurse = await clinic.professional('ines', { profession: 'nurse' })
  const { actId, code, patientId } = await visit(clinic, gp, nurse, { patientEmail: 'louis@example.test' })
  await must(nurse.accounts.setLanguage({ language: 'fr' }))

  const { text, info } = await readPdf(await bytesOf(nurse.records.pdf({ actId })))

  expect(info.Language).toBe('fr')
  for (const part of [
    'Compte rendu de téléconsultation assistée',
    'Ines Test Infirmier ou infirmière · RPPS',
    'Tension 130/80 mmHg Pouls 72/min Température 37,5 °C Saturation 96 % Poids 70,4 kg Douleur 0/10 Glycémie 1,26 g/L',
    'Connexion perdue pendant 12 s, puis rétablie',
    'Début de l’appel',
    'Page 1 sur',
  ])
    expect(text).toContain(part)
  expect((await readPdf(await bytesOf(nurse.records.pdf({ actId, language: 'en' })))).text).toContain(
    'Blood pressure',
  )

  for (const [path, bytes] of Object.entries(
    await readZip(await bytesOf(gp.records.archive({ patientId }))),
  )) {
    const written = path.endsWith('.pdf') ? (await readPdf(bytes)).text : String(bytes)
    expect(written.replaceAll(' ', ''), path).not.toMatch(new RegExp(`${code}|louis@`))
  }
})
