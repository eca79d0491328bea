import type { Feature } from '#core/feature'
import { approve, reinstate, reject, suspend, verify } from './review-professional'
import { searchRegistrants } from './search-registrants'
import { setUpOperator } from './set-up-operator'

export const operatorFeature: Feature = {
  routes: [setUpOperator, searchRegistrants, verify, suspend, reinstate, approve, reject],
}
