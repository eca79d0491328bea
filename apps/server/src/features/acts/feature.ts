import type { Feature } from '#core/feature'
import { accept } from './accept-act'
import { addendum } from './add-addendum'
import { answer } from './answer-expertise'
import { attach } from './attach-documents'
import { cancel } from './cancel-act'
import { complete } from './complete-act'
import { recordConsent } from './consultations/consent'
import { reissueInvitation } from './consultations/invitation'
import { addMeasurements } from './consultations/measurements'
import { replaceNurse } from './consultations/nurse'
import { findOverlaps } from './consultations/overlaps'
import { reminderSweep } from './consultations/reminder-sweep'
import { reschedule } from './consultations/schedule'
import { create } from './create-act'
import { decline } from './decline-act'
import { dismiss } from './dismiss-act'
import { finish, followUpSweep } from './follow-up'
import { getAct } from './get-act'
import { ask, reply } from './inquiries'
import { listActs, searchActs } from './list-acts'
import { deadlineSweep } from './sweeps/deadline-sweep'
import { expirySweep } from './sweeps/expiry-sweep'
import { unanswerableSweep } from './sweeps/unanswerable-sweep'

export const actsFeature: Feature = {
  routes: [
    create,
    listActs,
    searchActs,
    getAct,
    accept,
    decline,
    ask,
    reply,
    answer,
    finish,
    complete,
    cancel,
    dismiss,
    attach,
    addendum,
    findOverlaps,
    reschedule,
    reissueInvitation,
    replaceNurse,
    recordConsent,
    addMeasurements,
  ],
  sweeps: [expirySweep, unanswerableSweep, reminderSweep, deadlineSweep, followUpSweep],
}
