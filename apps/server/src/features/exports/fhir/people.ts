import type { Patient, Practitioner } from '@medplum/fhirtypes'
import type { PersonView } from '@telemed/contract/people'
import type { Reader } from '../letters/reader'
import type { Original } from '../originals'
import { participantsOf, type SignedAct } from '../signed-act'
import { hl7, uri } from './elements'

const GENDERS = { f: 'female', m: 'male', other: 'other' } as const

export function patientResource({ signature: { patient } }: SignedAct): Patient {
  const { id, firstName, lastName, birthDate, sex, healthInsuranceNumber: value } = patient
  // Typed in by hand and never checked against the national register, so it is the billing number and not an INS.
  const insurance = value && { type: hl7('v2-0203', 'NH'), system: 'urn:oid:1.2.250.1.213.1.4.8', value }
  return {
    resourceType: 'Patient',
    id,
    identifier: [uri(`urn:uuid:${id}`), ...(insurance ? [{ use: 'official', ...insurance } as const] : [])],
    name: [{ family: lastName, given: [firstName] }],
    gender: GENDERS[sex],
    birthDate,
  }
}

/** Everyone whom another resource names, once each. */
export function practitioners(act: SignedAct, originals: Original[], { words }: Reader): Practitioner[] {
  const named: PersonView[] = [
    ...participantsOf(act).map(({ person }) => person),
    ...act.addenda.map(({ authorId, author }) => ({ id: authorId, ...author })),
    ...act.measurements.map(({ author }) => author),
    ...act.incidents.map(({ reporter }) => reporter),
    ...originals.filter(({ fromPatient }) => !fromPatient).map(({ owner }) => owner),
  ]
  const people = new Map<string, PersonView>()
  for (const person of named) if (!people.has(person.id)) people.set(person.id, person)

  return [...people.values()].map(({ id, firstName, lastName, profession, professionalId }) => ({
    resourceType: 'Practitioner',
    id,
    identifier: [{ system: 'https://rpps.esante.gouv.fr', value: professionalId }],
    name: [{ family: lastName, given: [firstName], prefix: profession === 'physician' ? ['Dr'] : [] }],
    qualification: [{ code: { text: words.professions[profession] } }],
  }))
}
