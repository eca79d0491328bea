/** What a patient can do without an account. The guest's page loads this part of the contract alone. */
import { MAX_MESSAGE_LENGTH } from '@telemed/domain/chat/message'
import { CODE_LENGTH, readCode } from '@telemed/domain/consultations/invitation'
import { type InferType, object } from 'yup'
import { callMessageView, ticketView } from './call-views'
import { endpoint } from './endpoint'
import { cleaned, id, line, matching, optional, text, ticked } from './fields'
import * as view from './view'

const code = matching(cleaned(readCode), new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), 'not_a_code')

/** Nothing in it names the patient, since whoever holds the code can read it. */
const appointmentView = view.shape({
  professionalName: view.text,
  scheduledAt: view.instant,
  durationMin: view.count,
  timeZone: view.text,
  /** When the waiting room opens. */
  opensAt: view.instant,
  mayCancel: view.flag,
})
export type AppointmentView = InferType<typeof appointmentView>

const file = (part: string, summary: string) =>
  endpoint({
    method: 'GET',
    path: `/api/guest/documents/:documentId/${part}`,
    summary,
    callers: 'guest',
    input: object({ documentId: id }),
    output: 'file',
  })

export const guest = {
  lookUp: endpoint({
    method: 'POST',
    path: '/api/guest/appointment',
    summary: 'The appointment of a code; looking uses nothing up',
    callers: 'anyone',
    input: object({ code }),
    output: appointmentView,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/api/guest/cancel',
    summary: 'Cancel a scheduled appointment',
    callers: 'anyone',
    input: object({ code }),
    output: view.done,
  }),
  enter: endpoint({
    method: 'POST',
    path: '/api/guest/enter',
    summary: 'Bind the code to `device`, a random id of your making, which is then your bearer token',
    callers: 'anyone',
    input: object({ code, device: id, firstName: line(60), consent: ticked }),
    output: appointmentView,
  }),
  ticket: endpoint({
    method: 'POST',
    path: '/api/guest/tickets',
    summary: 'A token for the waiting room and the call, with relay credentials',
    callers: 'guest',
    input: object({}),
    output: ticketView,
  }),
  leave: endpoint({
    method: 'POST',
    path: '/api/guest/leave',
    summary: 'Leave the waiting room, which frees the code for another device',
    callers: 'guest',
    input: object({}),
    output: view.done,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/api/guest/messages',
    summary: 'What was written and shared in the call since you were admitted',
    callers: 'guest',
    input: object({}),
    output: view.pageOf(callMessageView),
  }),
  send: endpoint({
    method: 'POST',
    path: '/api/guest/messages',
    summary: 'Write to everyone in the call',
    callers: 'guest',
    input: object({ id, body: text(MAX_MESSAGE_LENGTH) }),
    output: view.done,
  }),
  upload: endpoint({
    method: 'PUT',
    path: '/api/guest/documents/:documentId',
    summary: 'Send a photo or a PDF into the call',
    callers: 'guest',
    upload: true,
    input: object({ documentId: id, name: optional(line(255)) }),
    output: view.done,
  }),
  content: file('content', 'A document that was shared in the call'),
  preview: file('preview', 'An upright JPEG of an image that was shared in the call'),
}
