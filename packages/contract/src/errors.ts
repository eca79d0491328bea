import type { Refusal } from '@telemed/domain/decision'
import type { FieldProblems } from './validate'

/** Each code with its HTTP status and a sentence for programmers. The app has its own words for people. */
export const ERRORS = {
  invalid: [400, 'The request is not valid.'],
  file_empty: [400, 'The file is empty.'],
  file_damaged: [400, 'The file is damaged or incomplete.'],
  link_expired: [400, 'This link has expired or was already used.'],
  signed_out: [401, 'Sign in first.'],
  wrong_credentials: [401, 'Wrong e-mail address or password.'],
  not_allowed: [403, 'This account may not do that.'],
  not_verified: [403, 'This account has not been verified yet.'],
  suspended: [403, 'This account is suspended.'],
  not_your_role: [403, 'Your role here does not allow that.'],
  wrong_origin: [403, 'The request was addressed to another host, or came from another site.'],
  not_found: [404, 'There is no such thing, or you may not see it.'],
  act_closed: [409, 'The act is closed.'],
  act_expired: [409, 'The act has expired.'],
  act_open: [409, 'The act is still open.'],
  already_answered: [409, 'The request already has an answer, which cannot be changed.'],
  already_taken: [409, 'Already taken.'],
  act_cancelled: [409, 'The appointment was cancelled.'],
  already_started: [409, 'The consultation has started.'],
  code_expired: [409, 'This code has expired.'],
  code_in_use: [409, 'This code is in use on another device.'],
  code_replaced: [409, 'This code was replaced by a new one.'],
  guest_gone: [409, 'That guest is no longer waiting.'],
  in_the_past: [409, 'That time has passed.'],
  not_admitted: [403, 'A professional has not admitted you yet.'],
  not_started: [409, 'The consultation has not started.'],
  nurse_unconfirmed: [409, 'Waiting for nurse confirmation.'],
  report_required: [409, 'A consultation is closed by saving its report.'],
  room_full: [409, 'A call holds at most three professionals and the patient.'],
  too_early: [409, 'It is too early to join.'],
  too_far_ahead: [409, 'A consultation can be scheduled up to a year ahead.'],
  document_shared: [409, 'A document that was shared cannot be deleted.'],
  edit_conflict: [409, 'This was changed since you read it.'],
  email_taken: [409, 'An account already uses this e-mail address.'],
  expert_unavailable: [409, 'This expert does not accept requests.'],
  hand_over_first: [409, 'The owner hands the network to a member before leaving.'],
  network_empty: [409, 'Nobody else is in this network.'],
  network_full: [409, 'A network has at most 500 members.'],
  nobody_to_write_to: [409, 'No other professional takes part in the act.'],
  not_a_member: [409, 'That person is not a member of the network.'],
  not_a_network: [409, 'People can be added to the channel of a network, and to no other conversation.'],
  id_conflict: [409, 'This id was already used for something else.'],
  not_answered: [409, 'The request has no answer yet.'],
  other_patient: [409, 'The document belongs to another patient.'],
  patient_archived: [409, 'The patient file is archived.'],
  patient_has_acts: [409, 'A patient file with acts can only be archived.'],
  professional_id_taken: [409, 'Another verified account has this professional ID.'],
  request_to_self: [409, 'You cannot send a request to yourself.'],
  too_many_documents: [409, 'An act holds at most 10 documents.'],
  wrong_account_status: [409, 'The status of the account does not allow that.'],
  too_large: [413, 'The request body is over 256 kB.'],
  file_too_large: [413, 'The file is over 20 MB.'],
  too_many_pixels: [413, 'The image has too many pixels.'],
  file_type: [415, 'Only JPEG, PNG, HEIC and PDF files are accepted.'],
  not_json: [415, 'The body must be sent as application/json.'],
  locked: [429, 'Too many failed attempts. Try again in 15 minutes or reset your password.'],
  too_fast: [429, 'Too many requests. Try again later.'],
  server_error: [500, 'The server failed. The request can be repeated.'],
} as const satisfies Record<string, readonly [number, string]> & Record<Refusal, unknown>

export type ErrorCode = keyof typeof ERRORS

export interface ErrorBody {
  code: ErrorCode
  message: string
  fields?: FieldProblems
}
