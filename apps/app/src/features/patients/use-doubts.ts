import type { PatientInput, PatientView } from '@telemed/contract/patients'
import { hasRightKey } from '@telemed/domain/patients/insurance-number'
import { client } from '@/data/client'
import { patientName, usePatientLine } from './naming'
import { usePatientTexts } from './texts'

/** What to ask about before a file is saved: a number with a wrong key, or another file of the same person. */
export function useDoubts(
  id: string,
  base: PatientView | undefined,
): (input: PatientInput) => Promise<string[]> {
  const texts = usePatientTexts()
  const patientLine = usePatientLine()
  return async (input) => {
    const { healthInsuranceNumber: number, firstName, lastName, birthDate } = input
    const isRenamed =
      base?.firstName !== firstName || base.lastName !== lastName || base.birthDate !== birthDate
    const similar = isRenamed ? await client.patients.duplicates({ firstName, lastName, birthDate }) : null
    const others = similar?.ok ? similar.value.items.filter((other) => other.id !== id) : []
    return [
      ...(number && number !== base?.healthInsuranceNumber && !hasRightKey(number) ? [texts.wrongKey] : []),
      ...others.map((other) => texts.duplicate(`${patientName(other)} (${patientLine(other)})`)),
    ]
  }
}
