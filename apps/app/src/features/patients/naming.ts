import type { PatientSummary } from '@telemed/contract/patients'
import { yearsBetween } from '@telemed/domain/calendar-date'
import { useNow } from '@/data/clock'
import { dotted, localDate, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'

export const useSexTexts = defineTexts({
  f: ['Female', 'Femme'],
  m: ['Male', 'Homme'],
  other: ['Other', 'Autre'],
})

const useTexts = defineTexts({
  age: [
    (years: number) => (years < 1 ? 'under 1' : `${years}`),
    (years: number) => (years < 1 ? 'moins d’un an' : `${years} an${years > 1 ? 's' : ''}`),
  ],
  born: [
    (date: string, _sex: string) => `born ${date}`,
    (date: string, sex: string) => `${sex === 'f' ? 'née' : sex === 'm' ? 'né' : 'naissance'} le ${date}`,
  ],
})

export { patientName } from '@telemed/domain/patients/naming'

export function useAge(): (patient: Pick<PatientSummary, 'birthDate'>) => string {
  const texts = useTexts()
  const today = localDate(useNow())
  return ({ birthDate }) => texts.age(yearsBetween(birthDate, today))
}

/** "Male · 74 · born 12 March 1952" */
export function usePatientLine(): (patient: Pick<PatientSummary, 'sex' | 'birthDate'>) => string {
  const texts = useTexts()
  const sexes = useSexTexts()
  const format = useFormat()
  const age = useAge()
  return ({ sex, birthDate }) =>
    dotted(sexes[sex], age({ birthDate }), texts.born(format.date(birthDate), sex))
}
