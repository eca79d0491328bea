import type { CalendarDate } from '../calendar-date'

export const BILLING_CODES = ['TE2', 'RQD', 'TCG', 'TLS', 'TLL', 'TLD'] as const
export type BillingCode = (typeof BILLING_CODES)[number]

export interface Tariff {
  code: BillingCode
  validFrom: CalendarDate
  cents: number
  /** For one professional and one patient, in a calendar year. */
  yearlyCap: number | null
}

/** For an amount whose first day we do not know. */
const ALWAYS = '2000-01-01'

/** The French health insurance's, from secondary sources. An operator corrects them, or adds later ones. */
const BUNDLED: Tariff[] = [
  { code: 'TE2', validFrom: ALWAYS, cents: 2000, yearlyCap: 4 },
  { code: 'TE2', validFrom: '2026-01-01', cents: 2300, yearlyCap: 4 },
  { code: 'RQD', validFrom: ALWAYS, cents: 1000, yearlyCap: 4 },
  { code: 'TCG', validFrom: ALWAYS, cents: 2500, yearlyCap: null },
  { code: 'TLS', validFrom: ALWAYS, cents: 1000, yearlyCap: null },
  { code: 'TLL', validFrom: ALWAYS, cents: 1200, yearlyCap: null },
  { code: 'TLD', validFrom: ALWAYS, cents: 1500, yearlyCap: null },
]

/** By code, then date. The operator's word holds from its date on, also over a later bundled tariff. */
export function tariffsWith(overrides: Tariff[]): Tariff[] {
  const isOverridden = ({ code, validFrom }: Tariff): boolean =>
    overrides.some((own) => own.code === code && own.validFrom <= validFrom)
  const order = ({ code, validFrom }: Tariff): string => `${BILLING_CODES.indexOf(code)} ${validFrom}`
  return [...BUNDLED.filter((tariff) => !isOverridden(tariff)), ...overrides].sort((a, b) =>
    order(a) < order(b) ? -1 : 1,
  )
}

export function tariffOn(tariffs: Tariff[], code: BillingCode, date: CalendarDate): Tariff | undefined {
  return tariffs.findLast((tariff) => tariff.code === code && tariff.validFrom <= date)
}

/** "23,00", as French forms and spreadsheets write it. */
export function frenchAmount(cents: number): string {
  return (cents / 100).toFixed(2).replace('.', ',')
}
