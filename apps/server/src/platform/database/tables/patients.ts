import type { CalendarDate } from '@telemed/domain/calendar-date'
import type { MimeType } from '@telemed/domain/documents/file-rules'
import type { Sex } from '@telemed/domain/patients/patient'
import type { Instant } from '@telemed/domain/time'
import type { Generated } from 'kysely'

export interface PatientTables {
  patients: {
    id: string
    ownerId: string
    firstName: string
    lastName: string
    birthDate: CalendarDate
    sex: Sex
    healthInsuranceNumber: string | null
    phone: string | null
    email: string | null
    /** A hash of the names and birth date that an import brought, so that no import brings them again. */
    importKey: string | null
    archived: Generated<boolean>
    version: Generated<number>
    searchKey: string
    sortKey: string
    createdAt: Instant
  }
  /** How far an import has got, in rows. It holds nothing of the file. */
  patientImports: { ownerId: string; id: string; total: number; done: number; startedAt: Instant }
  documents: {
    id: string
    ownerId: string
    patientId: string | null
    /** Only a `stored` document is visible. The other states tell the sweep which files to remove. */
    state: 'uploading' | 'stored' | 'discarded'
    name: string
    mimeType: MimeType
    sizeBytes: number
    sha256: string
    storagePath: string
    fromPatient: Generated<boolean>
    uploadedAt: Instant
  }
}
