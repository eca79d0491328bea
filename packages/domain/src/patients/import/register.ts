import { fold } from '../../fold'
import { isLikelyDuplicate, type PatientIdentity } from '../patient'

/** Someone already there: a patient's file, or an earlier row of the list. */
export interface Known extends PatientIdentity {
  id?: string
  archived?: boolean
  row?: number
  /** The identity that the file was imported under, as `keyOf` gave it. It outlives a corrected name. */
  importKey?: string | null
}

export interface Match {
  kind: 'same' | 'namesake' | 'similar'
  known: Known
}

const joined = (name: string): string => fold(name).replaceAll(' ', '')

/** One person's, whatever the accents, the case, and the order of the two names. */
export function identityOf({ firstName, lastName, birthDate }: PatientIdentity): string {
  return `${birthDate} ${[joined(firstName), joined(lastName)].sort().join(' ')}`
}

/**
 * Finds who a row may be, in constant time. Only the same names and birth date make the same person: in a long
 * list many share a first name and a birthday, as twins share a surname, and children a parent's number.
 */
export class Register {
  private readonly byKey = new Map<string, Known>()

  constructor(private readonly keyOf: (identity: string) => string) {}

  add(known: Known): void {
    const keys = [identityOf(known), known.importKey, byNumber(known), byName(known, known.firstName)]
    for (const key of keys) if (key && !this.byKey.has(key)) this.byKey.set(key, known)
  }

  find(patient: PatientIdentity, birthName: string): Match | null {
    const identity = identityOf(patient)
    const imported = this.byKey.get(this.keyOf(identity))
    if (imported?.id && identityOf(imported) !== identity) return { kind: 'same', known: imported }

    const named =
      this.byKey.get(identity) ??
      (birthName ? this.byKey.get(identityOf({ ...patient, lastName: birthName })) : undefined)
    if (named) return { kind: contradicts(named, patient) ? 'namesake' : 'same', known: named }

    const numbered = this.byKey.get(byNumber(patient) ?? '')
    if (numbered) return { kind: 'same', known: numbered }

    const similar = [patient.firstName, patient.lastName]
      .map((name) => this.byKey.get(byName(patient, name)))
      .find((known) => known && isLikelyDuplicate(known, patient))
    return similar ? { kind: 'similar', known: similar } : null
  }
}

/** With the first name and the birth date, a number finds someone whose surname has changed. */
function byNumber({ healthInsuranceNumber, firstName, birthDate }: PatientIdentity): string | null {
  return healthInsuranceNumber && `${birthDate}#${healthInsuranceNumber} ${joined(firstName)}`
}

function byName({ birthDate }: PatientIdentity, name: string): string {
  return `${birthDate}~${fold(name).split(' ')[0]}`
}

function contradicts(a: PatientIdentity, b: PatientIdentity): boolean {
  const numbers = [a.healthInsuranceNumber, b.healthInsuranceNumber]
  const sexes = [a.sex, b.sex]
  return (
    (!numbers.includes(null) && numbers[0] !== numbers[1]) || (!sexes.includes('other') && a.sex !== b.sex)
  )
}
