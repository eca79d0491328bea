import { isCompetence } from '@telemed/domain/competences/search'
import { object } from 'yup'
import { identityFields } from './accounts'
import { endpoint } from './endpoint'
import { flag, line, rule, setOf } from './fields'
import { professionalView } from './people'

export const competence = line(60).test(rule({ code: 'not_a_choice' }, isCompetence))

export const profile = {
  update: endpoint({
    method: 'PUT',
    path: '/api/profile',
    summary: 'Change competences or availability; a field left out stays as it is',
    callers: 'professional',
    input: object({
      competences: setOf(competence, 30).optional(),
      acceptsExpertise: flag.optional(),
      profileSetUp: flag.optional(),
    }),
    output: professionalView,
  }),
  changeIdentity: endpoint({
    method: 'PUT',
    path: '/api/profile/identity',
    summary: 'Change name, profession or ID; for a verified account the change waits for the operator',
    callers: 'professional',
    input: object(identityFields),
    output: professionalView,
  }),
}
