import type { BillingCode } from '@telemed/domain/billing/tariffs'
import { defineTexts, useLanguage } from '@/ui/language'

export const useBillingTexts = defineTexts({
  previous: ['Previous month', 'Mois précédent'],
  next: ['Next month', 'Mois suivant'],
  toBill: ['To bill', 'À facturer'],
  billed: ['Billed', 'Facturé'],
  billedFor: [(name: string) => `Billed: ${name}`, (name: string) => `Facturé : ${name}`],
  empty: ['No billable act this month', 'Aucun acte facturable ce mois-ci'],
  emptyHelp: [
    'An act appears here once its opinion or report is signed.',
    'Un acte apparaît ici une fois son avis ou son compte rendu signé.',
  ],
  caveat: [
    'Amounts are a guide, and only acts made in Telemed count toward a cap. Telemed sends nothing to the health insurance.',
    'Les montants sont indicatifs, et seuls les actes réalisés dans Telemed comptent pour les plafonds. Telemed ne transmet rien à l’Assurance maladie.',
  ],
  opinionGiven: ['Opinion given', 'Avis rendu'],
  opinionAsked: ['Opinion requested', 'Avis demandé'],
  noCode: ['No code', 'Sans code'],
  noCodeHint: ['Not billed, or billed under another code', 'Non facturé, ou facturé sous un autre code'],
  reached: ['Last one this year for this patient', 'Dernier de l’année pour ce patient'],
  exceeded: ['Past the yearly cap', 'Plafond annuel dépassé'],
  code: ['Code', 'Code'],
  openAct: ['Open the act', 'Ouvrir l’acte'],
  csv: ['Export as CSV', 'Exporter en CSV'],
  csvTitle: [
    'Export this month, with its patients’ identities?',
    'Exporter ce mois, avec l’identité des patients ?',
  ],
})

export const useCodeTexts = defineTexts<Record<BillingCode, string>>({
  TE2: ['Doctor or midwife who answers', 'Médecin ou sage-femme requis'],
  RQD: ['Requester', 'Requérant'],
  TCG: ['General practitioner', 'Médecin généraliste'],
  TLS: ['During planned care', 'Lors d’un soin prévu'],
  TLL: ['In a dedicated place', 'Dans un lieu dédié'],
  TLD: ['At home', 'À domicile'],
})

export function useEuros(): (cents: number) => string {
  const format = new Intl.NumberFormat(useLanguage(), { style: 'currency', currency: 'EUR' })
  return (cents) => format.format(cents / 100)
}
