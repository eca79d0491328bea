/** What a guest's device keeps, so that a reload, or the link opened again, returns them to where they were. */
import type { AppointmentView } from '@telemed/contract/guest'
import { readCode } from '@telemed/domain/consultations/invitation'
import { DAY } from '@telemed/domain/time'
import { newId } from '@/platform/device'
import { deviceShelf, type Shelf, tabShelf } from '@/platform/storage'

export type Step = 'code' | 'early' | 'permission' | 'check' | 'room' | 'goodbye'

export interface Visit {
  code: string
  /** The secret that the code is bound to. It is this code's alone, and the server refuses a second use of it. */
  device: string
  appointment: AppointmentView
  step: Step
  /** Null until they have given it, with their consent. */
  firstName: string | null
  wasAdmitted: boolean
  microphone: boolean
  camera: boolean
}

/** The first page, as typed. */
export interface Form {
  /** The code of the link that it was opened by. */
  link: string
  code: string
  firstName: string
  consent: boolean
}

const VISIT = 'guest-visit:'
const FORM = 'guest-form'
const DRAFT = 'guest-draft:'

interface KeptDraft {
  id: string
  body: string
}

function read<Value>(shelf: Shelf, key: string): Value | null {
  return JSON.parse(shelf.get(key) ?? 'null')
}

export function newVisit(code: string): Omit<Visit, 'appointment'> {
  return {
    code,
    device: newId(),
    step: 'code',
    firstName: null,
    wasAdmitted: false,
    microphone: true,
    camera: true,
  }
}

export const recallVisit = (code: string): Visit | null => read(deviceShelf, VISIT + code)
export const recallForm = (): Form | null => read(tabShelf, FORM)

export function rememberVisit(visit: Visit): void {
  deviceShelf.set(VISIT + visit.code, JSON.stringify(visit))
}

export function rememberForm(form: Form | null): void {
  tabShelf.set(FORM, form && JSON.stringify(form))
}

/** It may speak of their health, so it goes with the tab. */
export const recallDraft = (code: string): KeptDraft | null => read(tabShelf, DRAFT + code)

export function rememberDraft(code: string, draft: KeptDraft | null): void {
  tabShelf.set(DRAFT + code, draft && JSON.stringify(draft))
}

export function forgetVisit(code: string): void {
  rememberDraft(code, null)
  deviceShelf.set(VISIT + code, null)
  if (readCode(recallForm()?.code ?? '') === code) rememberForm(null)
}

/** For a page that was closed before the end. The margin is wider than a device's clock is likely to be wrong. */
export function forgetPastVisits(): void {
  for (const key of deviceShelf.keys().filter((name) => name.startsWith(VISIT))) {
    const visit = read<Visit>(deviceShelf, key)
    if (visit && Date.parse(visit.appointment.scheduledAt) < Date.now() - 2 * DAY) forgetVisit(visit.code)
  }
}
