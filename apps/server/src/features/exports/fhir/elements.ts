import type {
  CodeableConcept,
  ExtractResource,
  Identifier,
  Practitioner,
  Reference,
  ResourceType,
} from '@medplum/fhirtypes'
import type { PersonView } from '@telemed/contract/people'
import { displayName } from '@telemed/domain/accounts/professional'
import { uuidFrom } from '#platform/secrets'

export const LOINC = 'http://loinc.org'

export function refer<Type extends ResourceType>(type: Type, id: string): Reference<ExtractResource<Type>> {
  return { reference: `${type}/${id}` }
}

export function referToPerson(person: PersonView): Reference<Practitioner> {
  return { ...refer('Practitioner', person.id), display: displayName(person) }
}

/** For a resource that has no row of its own: the same at every export. */
export function partId(ownerId: string, part: string): string {
  return uuidFrom(`fhir:${ownerId}:${part}`)
}

/** A server that imports a resource gives it a new id, and keeps this. */
export function uri(value: string): Identifier {
  return { system: 'urn:ietf:rfc:3986', value }
}

export function coded(system: string, code: string, text?: string): CodeableConcept {
  return { coding: [{ system, code }], text }
}

export function hl7(codeSystem: string, code: string, text?: string): CodeableConcept {
  return coded(`http://terminology.hl7.org/CodeSystem/${codeSystem}`, code, text)
}
