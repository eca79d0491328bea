import { foldedWords } from '../../fold'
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

/** One person's, whatever the accents, the case, and the order of the two names. */
export function identityOf(
  { firstName, lastName, birthDate }: PatientIdentity,
  wordsOf = foldedWords,
): string {
  return `${birthDate} ${[wordsOf(firstName).join(''), wordsOf(lastName).join('')].sort().join(' ')}`
}

/**
 * Finds who a row may be, in constant time. Only the same names and birth date make the same person: in a long
 * list many share a first name and a birthday, as twins share a surname, and children a parent's number.
 */
export class Register {
  private readonly byKey = new Map<string, Known>()
  private readonly imported = new Map<string, Known>()
  private readonly folded = new Map<string, string[]>()

  constructor(private readonly keyOf: (identity: string) => string) {}

  add(known: Known): void {
    if (known.importKey) this.imported.set(known.importKey, known)
    const keys = [identityOf(known, this.wordsOf), this.byNumber(known), this.byName(known, known.firstName)]
    for (const key of keys) if (key && !this.byKey.has(key)) this.byKey.set(key, known)
  }

  find(patient: PatientIdentity, birthName: string): Match | null {
    const identity = identityOf(patient, this.wordsOf)
    const namesake = this.byKey.get(identity)
    const renamed = !namesake && this.imported.size > 0 && this.imported.get(this.keyOf(identity))
    if (renamed) return { kind: 'same', known: renamed }

    const named =
      namesake ?? (birthName && this.byKey.get(identityOf({ ...patient, lastName: birthName }, this.wordsOf)))
    if (named) return { kind: contradicts(named, patient) ? 'namesake' : 'same', known: named }

    const numbered = this.byKey.get(this.byNumber(patient) ?? '')
    if (numbered) return { kind: 'same', known: numbered }

    const similar = [patient.firstName, patient.lastName]
      .map((name) => this.byKey.get(this.byName(patient, name)))
      .find((known) => known && isLikelyDuplicate(known, patient))
    return similar ? { kind: 'similar', known: similar } : null
  }

  /** Each name is asked for several times, and many recur. */
  private readonly wordsOf = (name: string): string[] => {
    const words = this.folded.get(name) ?? foldedWords(name)
    this.folded.set(name, words)
    return words
  }

  /** With the first name and the birth date, a number finds someone whose surname has changed. */
  private byNumber({ healthInsuranceNumber, firstName, birthDate }: PatientIdentity): string | null {
    return (
      healthInsuranceNumber && `${birthDate}#${healthInsuranceNumber} ${this.wordsOf(firstName).join('')}`
    )
  }

  private byName({ birthDate }: PatientIdentity, name: string): string {
    return `${birthDate}~${this.wordsOf(name)[0]}`
  }
}

function contradicts(a: PatientIdentity, b: PatientIdentity): boolean {
  const numbers = [a.healthInsuranceNumber, b.healthInsuranceNumber]
  const sexes = [a.sex, b.sex]
  return (
    (!numbers.includes(null) && numbers[0] !== numbers[1]) || (!sexes.includes('other') && a.sex !== b.sex)
  )
}
