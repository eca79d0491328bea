import { registration } from '../../clinic'
import { ANYONE, OPERATOR, type Rows } from '../answers'
import { link, type Scene } from '../scene'

const registrant =
  (status: 'pending' | 'verified' | 'suspended') =>
  async ({ clinic }: Scene) => ({ accountId: (await clinic.professional('lea', { status })).id })

export const rows: Rows = {
  'operator.setUp': [ANYONE, async (scene) => registration(await link(scene, 'setup'))],
  'operator.search': [OPERATOR],
  'operator.verify': [OPERATOR, registrant('pending')],
  'operator.suspend': [OPERATOR, registrant('verified')],
  'operator.reinstate': [OPERATOR, registrant('suspended')],
  'operator.approveIdentity': [OPERATOR, registrant('verified')],
  'operator.rejectIdentity': [OPERATOR, registrant('verified')],
}
