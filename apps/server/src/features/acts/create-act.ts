import { acts } from '@telemed/contract/acts'
import { command } from '#core/route'
import { schedule } from './consultations/schedule'
import { request } from './request-expertise'

export const create = command(acts.create, (tx, input) =>
  input.type === 'expertise' ? request(tx, input) : schedule(tx, input),
)
