import { BOTH_SIDES, OWNER, type Rows } from '../answers'
import { answered, patient } from '../scene'

export const rows: Rows = {
  'records.pdf': [BOTH_SIDES, answered],
  'records.fhir': [BOTH_SIDES, answered],
  'records.archive': [OWNER, patient],
  'records.accessLog': [OWNER, patient],
}
