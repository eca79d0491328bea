import { randomUUID } from 'node:crypto'
import { OWNER, type Rows, VERIFIED } from '../answers'
import { patient } from '../scene'

const naming = { firstName: 'Louis', lastName: 'Martin', birthDate: '1952-03-12' }

export const rows: Rows = {
  'patients.create': [VERIFIED, () => ({ id: randomUUID(), ...naming, sex: 'm' })],
  'patients.search': [VERIFIED],
  'patients.duplicates': [VERIFIED, () => naming],
  'patients.get': [OWNER, patient],
  'patients.update': [OWNER, ({ patientId }) => ({ patientId, ...naming, sex: 'm', version: 1 })],
  'patients.setArchived': [OWNER, ({ patientId }) => ({ patientId, archived: true })],
  'patients.remove': [
    OWNER,
    async ({ clinic, requester }) => ({ patientId: (await clinic.patient(requester)).id }),
  ],
}
