import type { Feature } from '#core/feature'
import { archivePatient } from './archive-patient'
import { createPatient } from './create-patient'
import { deletePatient } from './delete-patient'
import { findDuplicates } from './find-duplicates'
import { getPatient } from './get-patient'
import { importPatients } from './import/import-patients'
import { importProgress } from './import/import-progress'
import { searchPatients } from './search-patients'
import { updatePatient } from './update-patient'

export const patientsFeature: Feature = {
  routes: [
    createPatient,
    searchPatients,
    findDuplicates,
    getPatient,
    updatePatient,
    archivePatient,
    deletePatient,
    importPatients,
    importProgress,
  ],
}
