import type { Member } from '../clinic'
import type { CallerName, Scene } from './scene'

type Answers = Record<CallerName, string>

const verifiedGet = (answer: string) => ({
  outsider: answer,
  nurse: answer,
  decliner: answer,
  expert: answer,
  requester: answer,
})
export const ANYONE: Answers = {
  stranger: 'ok',
  guest: 'ok',
  pending: 'ok',
  suspended: 'ok',
  operator: 'ok',
  ...verifiedGet('ok'),
}
export const SIGNED_IN = { ...ANYONE, stranger: 'signed_out', guest: 'signed_out' }
export const PROFESSIONALS = { ...SIGNED_IN, suspended: 'suspended', operator: 'not_allowed' }
export const VERIFIED = { ...PROFESSIONALS, pending: 'not_verified' }
export const OPERATOR = {
  ...PROFESSIONALS,
  ...verifiedGet('not_allowed'),
  pending: 'not_allowed',
  operator: 'ok',
}
export const OWNER = { ...VERIFIED, ...verifiedGet('not_found'), requester: 'ok' }
export const BOTH_SIDES = { ...OWNER, expert: 'ok' }
export const EXPERT = { ...BOTH_SIDES, requester: 'not_your_role' }
export const REQUESTER = { ...BOTH_SIDES, expert: 'not_your_role' }

/** `input` runs before each call, and may bring the scene to the state that the call needs. An upload sends `file`, or a photo. */
type Row = [
  answers: Answers,
  input?: (scene: Scene, caller: Member) => object | Promise<object>,
  file?: Buffer,
]

export type Rows = Record<string, Row>
