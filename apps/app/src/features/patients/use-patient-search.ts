import type { PatientSummary } from '@telemed/contract/patients'
import { matchesKey } from '@telemed/domain/fold'
import { patientSearchKey, patientSearchWords, patientSortKey } from '@telemed/domain/patients/search'
import { client } from '@/data/client'
import { useIsOffline } from '@/data/offline'
import { type Pages, recall, usePages } from '@/data/read'

/** The server searches. Offline, the files that this device holds are searched by the same rules. */
export function usePatientSearch(q: string, archived: boolean): Pages<PatientSummary> & { isLocal: boolean } {
  const isLocal = useIsOffline() && q !== ''
  const pages = usePages(client.patients.search, { q: isLocal ? '' : q, archived })
  if (!isLocal) return { ...pages, isLocal }

  const opened = recall(client.patients.get).filter((patient) => patient.archived === archived)
  const held = new Map([...opened, ...(pages.value ?? [])].map((patient) => [patient.id, patient]))
  const words = patientSearchWords(q)
  const value = [...held.values()]
    .filter((patient) => words.length > 0 && matchesKey(patientSearchKey(patient), words))
    .sort((a, b) => (patientSortKey(a) < patientSortKey(b) ? -1 : 1))
  return { ...pages, value, isLocal }
}
