import { MAX_GUIDANCE_LENGTH } from '@telemed/domain/accounts/expert'
import { type InferType, object } from 'yup'
import { MAX_REPORT_LENGTH } from './acts'
import { endpoint } from './endpoint'
import { calendarDate, id, line, optional, text } from './fields'
import * as view from './view'

export const requestGuidance = optional(text(MAX_GUIDANCE_LENGTH))

/** What a requester learns of an expert when choosing one. */
export const expertFields = {
  /** What they need in a request, or empty. */
  requestGuidance: view.text,
  /** The current or coming one. */
  absence: view.shape({ from: view.calendarDate, until: view.calendarDate }).nullable(),
  /** From a request's sending to its answer. Null until there are enough answers. */
  medianAnswerMinutes: view.count.nullable(),
}
const expertView = view.shape(expertFields)
export type ExpertView = InferType<typeof expertView>

const templateView = view.shape({ id: view.id, title: view.text, body: view.text })
export type TemplateView = InferType<typeof templateView>

export const experts = {
  own: endpoint({
    method: 'GET',
    path: '/api/expert',
    summary: 'What requesters see of you as an expert',
    callers: 'verified',
    input: object({}),
    output: expertView,
  }),
  setGuidance: endpoint({
    method: 'PUT',
    path: '/api/expert/guidance',
    summary: 'Say what you need in a request',
    callers: 'verified',
    input: object({ requestGuidance }),
    output: expertView,
  }),
  setAbsence: endpoint({
    method: 'PUT',
    path: '/api/expert/absence',
    summary: 'Announce an absence, from its first to its last day',
    callers: 'verified',
    input: object({ from: calendarDate, until: calendarDate }),
    output: expertView,
  }),
  clearAbsence: endpoint({
    method: 'DELETE',
    path: '/api/expert/absence',
    summary: 'Withdraw your absence',
    callers: 'verified',
    input: object({}),
    output: expertView,
  }),
  templates: endpoint({
    method: 'GET',
    path: '/api/expert/templates',
    summary: 'Your answer templates, by title',
    callers: 'verified',
    input: object({}),
    output: view.pageOf(templateView),
  }),
  saveTemplate: endpoint({
    method: 'PUT',
    path: '/api/expert/templates/:id',
    summary: 'Create or replace a template, which only you can read',
    callers: 'verified',
    input: object({ id, title: line(80), body: text(MAX_REPORT_LENGTH) }),
    output: templateView,
  }),
  removeTemplate: endpoint({
    method: 'DELETE',
    path: '/api/expert/templates/:id',
    summary: 'Delete a template',
    callers: 'verified',
    input: object({ id }),
    output: view.done,
  }),
}
