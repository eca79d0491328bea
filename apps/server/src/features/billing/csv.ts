import { Readable } from 'node:stream'
import { type ActivityItem, billing } from '@telemed/contract/billing'
import { frenchAmount } from '@telemed/domain/billing/tariffs'
import { dayFirst } from '@telemed/domain/calendar-date'
import { spacedInsuranceNumber } from '@telemed/domain/patients/naming'
import { recordAudit } from '#core/audit'
import { staged } from '#core/route'
import { loadMonth } from './month'

const WORDS = {
  en: {
    columns: [
      'Date',
      'Last name',
      'First name',
      'Birth date',
      'Insurance number',
      'Act',
      'Code',
      'Amount (€)',
      'Billed',
      'Yearly cap',
    ],
    expert: 'Opinion given',
    expertise: 'Opinion requested',
    teleconsultation: 'Teleconsultation',
    assisted: 'Assisted teleconsultation',
    yes: 'yes',
    no: 'no',
    reached: 'reached',
    exceeded: 'exceeded',
  },
  fr: {
    columns: [
      'Date',
      'Nom',
      'Prénom',
      'Date de naissance',
      'N° de sécurité sociale',
      'Acte',
      'Code',
      'Montant (€)',
      'Facturé',
      'Plafond annuel',
    ],
    expert: 'Avis rendu',
    expertise: 'Avis demandé',
    teleconsultation: 'Téléconsultation',
    assisted: 'Téléconsultation assistée',
    yes: 'oui',
    no: 'non',
    reached: 'atteint',
    exceeded: 'dépassé',
  },
}

/** What a spreadsheet would run, in its plain and its full-width forms. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/

function rowOf(item: ActivityItem, words: (typeof WORDS)['en']): string[] {
  const { date, patient, role, type, code, cents, billed, cap } = item
  return [
    dayFirst(date),
    patient.lastName,
    patient.firstName,
    dayFirst(patient.birthDate),
    // In one piece, a spreadsheet would take it for a number, and round it.
    spacedInsuranceNumber(patient.healthInsuranceNumber ?? ''),
    words[role === 'expert' ? role : type],
    code ?? '',
    cents === null ? '' : frenchAmount(cents),
    billed ? words.yes : words.no,
    cap ? words[cap] : '',
  ]
}

/** Semicolons, decimal commas and a byte order mark: what French Excel opens without a question. */
export const exportMonth = staged(billing.csv, async (ctx, { month, timeZone, language = 'fr' }) => {
  const words = WORDS[language]
  const rows = (await loadMonth(ctx, month, timeZone)).map((item) => rowOf(item, words))
  await ctx.transaction((tx) => recordAudit(tx, [{ action: 'activity_exported', accountId: tx.me }]))

  const { default: papa } = await import('papaparse')
  const table = papa.unparse([words.columns, ...rows], {
    delimiter: ';',
    quotes: true,
    escapeFormulae: FORMULA,
  })
  const content = Buffer.from(`\ufeff${table}\r\n`)
  return {
    content: Readable.from([content]),
    sizeBytes: content.length,
    mimeType: 'text/csv; charset=utf-8',
    name: `telemed-${month}.csv`,
  }
})
