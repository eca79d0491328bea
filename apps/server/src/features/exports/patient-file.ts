import type { ActView } from '@telemed/contract/acts'
import type { AccessView } from '@telemed/contract/exports'
import type { PatientView } from '@telemed/contract/patients'
import { exportName } from '@telemed/domain/documents/file-rules'
import { fileStem, RECORD_TYPES } from '@telemed/domain/records'
import type { Original } from './originals'

/** All that the owner of a file may see of it. Acts and documents are oldest first. */
export interface PatientFile {
  patient: PatientView
  acts: ActView[]
  originals: Original[]
  accesses: AccessView[]
}

/** The number keeps names apart and in order, and keeps any from being one that Windows reserves. */
const numbered = (index: number): string => String(index + 1).padStart(3, '0')

export function actPath({ type }: ActView, index: number, record: 'pdf' | 'fhir'): string {
  return `acts/${numbered(index)}-${type}${RECORD_TYPES[record].ending}`
}

/** A note takes the place of a lost document. */
export function documentPath({ name, mimeType, isLost }: Original, index: number): string {
  return `documents/${numbered(index)}-${exportName(fileStem(name), mimeType)}${isLost ? '.MISSING.txt' : ''}`
}
