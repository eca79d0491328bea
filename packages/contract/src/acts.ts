import { ACT_TYPES, CONCLUSIONS, CONSULTATION_TYPES, URGENCIES } from '@telemed/domain/acts/act'
import { isWithin, MEASURES, type Measure, SCALES } from '@telemed/domain/consultations/measurements'
import { DURATIONS_MIN } from '@telemed/domain/consultations/schedule'
import { MAX_DOCUMENTS_PER_ACT } from '@telemed/domain/documents/file-rules'
import { LANGUAGES } from '@telemed/domain/language'
import { type InferType, type ObjectSchema, type ObjectShape, object } from 'yup'
import { actSummaryView, actView } from './act-views'
import { endpoint } from './endpoint'
import {
  calendarDate,
  choice,
  cursor,
  decimal,
  email,
  id,
  instant,
  integer,
  line,
  opening,
  optional,
  rule,
  setOf,
  text,
  ticked,
  timeZone,
} from './fields'
import { phone } from './patients'
import * as view from './view'

export type { ActSummary, ActView, AuditEventView, MeasurementView } from './act-views'

export const QUESTION_LENGTH = { min: 20, max: 4000 }
export const MAX_REPORT_LENGTH = 20_000
const reason = text(1000)
const report = text(MAX_REPORT_LENGTH)
const documentIds = setOf(id, MAX_DOCUMENTS_PER_ACT)

const slot = { scheduledAt: instant, durationMin: integer(1).oneOf(DURATIONS_MIN) }
const contact = { patientEmail: optional(email), patientPhone: optional(phone) }

export const expertiseInput = object({
  id,
  type: choice(['expertise']),
  patientId: id,
  expertId: optional(id),
  networkId: optional(id),
  question: text(QUESTION_LENGTH.max, QUESTION_LENGTH.min),
  urgency: choice(URGENCIES),
  documentIds: documentIds.optional(),
  consent: ticked,
})

export const consultationInput = object({
  id,
  type: choice(CONSULTATION_TYPES),
  patientId: id,
  ...slot,
  reason: optional(reason),
  /** Another name for `reason`: the one that it has in the act's view. */
  question: optional(reason),
  ...contact,
  nurseId: optional(id),
  /** Of the invitation. By default Europe/Paris, and the requester's language. */
  timeZone,
  language: choice(LANGUAGES).optional(),
  documentIds: documentIds.optional(),
})

type NewAct = InferType<typeof expertiseInput> | InferType<typeof consultationInput>

const measure = (name: Measure) =>
  decimal
    .test(rule({ code: 'out_of_range' }, (value: number) => isWithin(value, SCALES[name].possible)))
    .notRequired()
const measures = Object.fromEntries(MEASURES.map((name) => [name, measure(name)])) as Record<
  Measure,
  ReturnType<typeof measure>
>

const step = <Fields extends ObjectShape>(name: string, summary: string, fields: Fields) =>
  endpoint({
    method: 'POST',
    path: `/api/acts/:actId/${name}`,
    summary,
    callers: 'verified',
    input: object({ actId: id, ...fields }),
    output: actView,
  })

export const acts = {
  create: endpoint({
    method: 'POST',
    path: '/api/acts',
    summary:
      'Send a request (`question`, `urgency`, `consent`, and `expertId` or `networkId`), ' +
      'or schedule a consultation (`scheduledAt`, `durationMin`, and `nurseId` if assisted)',
    callers: 'verified',
    input: object({
      ...consultationInput.partial().fields,
      ...expertiseInput.partial().fields,
      id,
      type: choice(ACT_TYPES),
      patientId: id,
    }) as unknown as ObjectSchema<NewAct>,
    variants: { expertise: expertiseInput, teleconsultation: consultationInput, assisted: consultationInput },
    output: actView,
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/acts',
    summary: 'The acts that you take part in, newest first',
    callers: 'verified',
    input: object({ patientId: optional(id), after: cursor }),
    output: view.pageOf(actSummaryView),
  }),
  search: endpoint({
    method: 'POST',
    path: '/api/acts/search',
    summary: 'Search the acts that you take part in by the patient’s name or birth date, newest first',
    callers: 'verified',
    input: object({ q: line(100), after: cursor }),
    output: view.pageOf(actSummaryView),
  }),
  overlaps: endpoint({
    method: 'POST',
    path: '/api/acts/overlaps',
    summary: 'Your open consultations that overlap this time',
    callers: 'verified',
    input: object(slot),
    output: view.pageOf(actSummaryView),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/acts/:actId',
    summary: 'Open an act, with its audit trail',
    callers: 'verified',
    input: object({ actId: id, opening }),
    output: actView,
  }),
  accept: step('accept', "Accept a request, or a nurse's invitation", {}),
  decline: endpoint({
    ...step('decline', 'Decline a request or an invitation; a member of a network is answered null', {
      reason,
    }),
    output: actView.nullable(),
  }),
  askBack: step('inquiries', 'Ask the requester for more information; the status and the deadline stay', {
    id,
    question: text(QUESTION_LENGTH.max),
  }),
  reply: step('inquiries/:inquiryId/reply', 'Give the information that the expert asked for', {
    inquiryId: id,
    reply: text(QUESTION_LENGTH.max),
  }),
  answer: step('answer', 'Sign and send the opinion, with a conclusion and a follow-up date if you wish', {
    report,
    conclusion: choice(CONCLUSIONS).notRequired(),
    followUpOn: optional(calendarDate),
  }),
  finishFollowUp: step('follow-up', 'Record that the follow-up is done, which takes it off Home', {}),
  complete: step('complete', 'Close an answered request or, with its `report`, a consultation', {
    report: optional(report),
  }),
  cancel: step('cancel', 'Cancel an open act', { reason: optional(reason) }),
  dismiss: step('dismiss', 'Take a declined or expired act off Home', {}),
  attach: step('documents', 'Share documents of yours to the act', { documentIds }),
  addAddendum: step('addenda', 'Sign an addendum', { id, body: report }),
  reschedule: step(
    'schedule',
    'Move a consultation, which gives it a new code and asks the nurse again',
    slot,
  ),
  reissueInvitation: step(
    'invitation',
    'Replace the code that you name, and mail the new one; a contact left out stays',
    {
      inviteCode: line(20),
      ...contact,
    },
  ),
  chooseNurse: step('nurse', 'Invite another nurse', { nurseId: id }),
  recordConsent: step(
    'consent',
    'Record that a patient who enters with no code consents to the consultation',
    {},
  ),
  addMeasurements: step('measurements', 'Record measurements, in mmHg, /min, °C, %, kg, 0 to 10 and g/L', {
    id,
    ...measures,
  }),
}

export const home = {
  get: endpoint({
    method: 'GET',
    path: '/api/home',
    summary:
      'By due time, the acts that need you, with consultations up to `until` (the end of your day) and follow-ups up to `today`; ' +
      'with `group=waiting`, your unanswered requests and later consultations',
    callers: 'verified',
    input: object({
      group: choice(['todo', 'waiting']).optional(),
      until: optional(instant),
      today: optional(calendarDate),
      after: cursor,
    }),
    output: view.pageOf(actSummaryView),
  }),
}
