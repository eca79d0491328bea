import { object } from 'yup'
import { endpoint } from './endpoint'
import { id, setOf } from './fields'
import * as view from './view'

export const MAX_CHECKED_IDS = 1000

export const cache = {
  check: endpoint({
    method: 'POST',
    path: '/api/cache/check',
    summary: 'Which of these acts, patients, documents, networks and conversations you may still see in full',
    callers: 'verified',
    input: object({ ids: setOf(id, MAX_CHECKED_IDS) }),
    output: view.shape({ keep: view.listOf(view.id) }),
  }),
}
