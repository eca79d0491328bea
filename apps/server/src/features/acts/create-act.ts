import { acts, consultationInput, expertiseInput } from '@telemed/contract/acts'
import { valid } from '#core/refusal'
import { command } from '#core/route'
import { schedule } from './consultations/schedule'
import { request } from './request-expertise'

/** An act's view calls a consultation's reason its `question`, so a script may well send it by that name. */
export const create = command(acts.create, (tx, input) =>
  input.type === 'expertise'
    ? request(tx, valid(expertiseInput, input))
    : schedule(tx, valid(consultationInput, { reason: (input as { question?: string }).question, ...input })),
)
