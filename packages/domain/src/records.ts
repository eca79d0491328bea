import type { AuditAction } from './audit'
import { type PatientNames, patientName } from './patients/naming'

/** The rows of the audit trail which say that someone saw, or took away, something of a patient. */
export const ACCESS_ACTIONS = [
  'patient_viewed',
  'viewed',
  'joined',
  'document_viewed',
  'document_shared',
  'document_exported',
  'pdf_exported',
  'fhir_exported',
  'file_exported',
] as const satisfies AuditAction[]
export type AccessAction = (typeof ACCESS_ACTIONS)[number]

export const RECORD_TYPES = {
  pdf: { mimeType: 'application/pdf', ending: '.pdf' },
  fhir: { mimeType: 'application/fhir+json', ending: '.fhir.json' },
  archive: { mimeType: 'application/zip', ending: '.zip' },
} as const
export type RecordType = keyof typeof RECORD_TYPES

/** At four bytes each, they leave room within the 255 bytes that file systems allow. */
const MAX_STEM_CHARACTERS = 55

/** Text as part of a file's name, without what Windows forbids or what could disguise its ending. */
export function fileStem(text: string): string {
  const plain = text.replace(/[\p{Cc}\p{Bidi_Control}<>:"/\\|?*]/gu, '_').replace(/^[.\s]+/, '')
  return [...plain].slice(0, MAX_STEM_CHARACTERS).join('').trim()
}

/** "BERNARD Louis 3f2a91bc.pdf": the start of the act's or file's id tells namesakes and acts apart. */
export function recordName(type: RecordType, patient: PatientNames, id: string): string {
  return `${fileStem(patientName(patient))} ${id.slice(0, 8)}${RECORD_TYPES[type].ending}`
}
