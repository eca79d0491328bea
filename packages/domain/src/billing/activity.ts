import type { Profession } from '../accounts/professional'
import type { ActRole, ActType } from '../acts/act'
import type { CalendarDate } from '../calendar-date'
import { COMPETENCES } from '../competences/list'
import { sortKey } from '../fold'
import { type BillingCode, type Tariff, tariffOn } from './tariffs'

export const CAP_STATES = ['reached', 'exceeded'] as const

export interface Biller {
  profession: Profession
  competences: string[]
}

/** One person's part in an act that has a signed report. */
export interface Service {
  type: ActType
  role: ActRole
  date: CalendarDate
  patient: { firstName: string; lastName: string; birthDate: CalendarDate }
  /** What the person has said of it, if anything. A null code means that it is not to be billed. */
  noted: { code: BillingCode | null; billed: boolean; billedCents: number | null } | null
}

export interface Pricing {
  code: BillingCode | null
  codes: BillingCode[]
  cents: number | null
  cap: (typeof CAP_STATES)[number] | null
  billed: boolean
}

export function codesFor({ type, role }: Pick<Service, 'type' | 'role'>): BillingCode[] {
  if (role === 'nurse') return ['TLS', 'TLL', 'TLD']
  if (type !== 'expertise') return ['TCG']
  return role === 'expert' ? ['TE2'] : ['RQD']
}

function isGeneralPractitioner({ profession, competences }: Biller): boolean {
  const specialties = COMPETENCES.filter(({ id, kind }) => kind === 'specialty' && competences.includes(id))
  return profession === 'physician' && (specialties.length === 0 || competences.includes('general-practice'))
}

/** Null where the code would be a guess: a nurse's depends on the place, and a midwife's profile does not say so. */
function usualCode(service: Service, biller: Biller): BillingCode | null {
  const [code = null] = codesFor(service)
  if (code === 'TE2') return biller.profession === 'physician' ? code : null
  if (code === 'TCG') return isGeneralPractitioner(biller) ? code : null
  return code === 'RQD' ? code : null
}

/**
 * Prices the services of one calendar year, given in their order. A patient is known by name and birth date,
 * since each requester has a file of their own for the same person.
 */
export function priceYear<One extends Service>(
  services: One[],
  biller: Biller,
  tariffs: Tariff[],
): (One & Pricing)[] {
  const counts = new Map<string, number>()
  return services.map((service) => {
    const { noted, patient, date } = service
    const code = noted ? noted.code : usualCode(service, biller)
    const tariff = code && tariffOn(tariffs, code, date)
    const key = `${code} ${patient.birthDate} ${sortKey(patient)}`
    const rank = (counts.get(key) ?? 0) + 1
    counts.set(key, rank)

    const most = tariff?.yearlyCap ?? Number.POSITIVE_INFINITY
    return {
      ...service,
      code,
      codes: codesFor(service),
      cents: noted?.billedCents ?? tariff?.cents ?? null,
      cap: rank < most ? null : rank === most ? 'reached' : 'exceeded',
      billed: noted?.billed ?? false,
    }
  })
}

/** What is past its cap is not counted as still to be billed. */
export function totalsOf(items: Pricing[]): { billedCents: number; toBillCents: number } {
  const sum = (some: Pricing[]): number => some.reduce((total, { cents }) => total + (cents ?? 0), 0)
  return {
    billedCents: sum(items.filter(({ billed }) => billed)),
    toBillCents: sum(items.filter(({ billed, cap }) => !billed && cap !== 'exceeded')),
  }
}
