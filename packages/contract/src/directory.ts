import { type InferType, object } from 'yup'
import { endpoint } from './endpoint'
import { expertFields } from './experts'
import { cursor, flag, line, optional } from './fields'
import { personFields } from './people'
import * as view from './view'

const colleagueView = view.shape({
  ...personFields,
  competences: view.listOf(view.text),
  acceptsExpertise: view.flag,
  ...expertFields,
})
export type ColleagueView = InferType<typeof colleagueView>

export const directory = {
  search: endpoint({
    method: 'POST',
    path: '/api/directory/search',
    summary:
      'Find verified colleagues by name or competence; `experts` keeps those who accept requests, `contacts` those with whom you share a network, an act or a chat',
    callers: 'verified',
    input: object({
      q: optional(line(100)),
      experts: flag.optional(),
      contacts: flag.optional(),
      after: cursor,
    }),
    output: view.pageOf(colleagueView),
  }),
}
