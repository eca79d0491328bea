/** What the letter of an act and the summary of a file share. */

import type { ActView } from '@telemed/contract/acts'
import type { DocumentSummary } from '@telemed/contract/documents'
import { displayName, type Identity } from '@telemed/domain/accounts/professional'
import { reasonInWords } from '@telemed/domain/acts/closing-reason'
import { READINGS, writeReading } from '@telemed/domain/consultations/readings'
import { writeFileSize } from '@telemed/domain/documents/file-size'
import { patientName, spacedInsuranceNumber } from '@telemed/domain/patients/naming'
import type { PatientIdentity } from '@telemed/domain/patients/patient'
import type { Instant } from '@telemed/domain/time'
import type { Block, Fact, Letter } from '../pdf/letter'
import { callTimes } from '../signed-act'
import type { Reader } from './reader'

/** A name in Arabic or Hebrew would otherwise draw the figures beside it into its own order. */
export const isolated = (text: string): string => `\u2068${text}\u2069`

export const nameOf = (person: Identity): string => isolated(displayName(person))

export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ')

export function credentials({ profession, professionalId }: Identity, { words }: Reader): string {
  return dotted(words.professions[profession], `RPPS\u00a0${professionalId}`)
}

export function birthLine({ sex, birthDate }: PatientIdentity, { words, date }: Reader): string {
  return dotted(words.sexes[sex], words.born(date(birthDate), sex))
}

export function insuranceFact({ healthInsuranceNumber: number }: PatientIdentity, { words }: Reader): Fact {
  return [words.insuranceNumber, number ? spacedInsuranceNumber(number) : words.notRecorded]
}

export function letterAbout(
  patient: PatientIdentity,
  { title, author, id }: { title: string; author: Identity; id: string },
  blocks: Block[],
  reader: Reader,
): Letter {
  const { words, now, language } = reader
  return {
    title: `${title} – ${patientName(patient)}`,
    author: displayName(author),
    language,
    createdAt: now,
    header: dotted(isolated(patientName(patient)), birthLine(patient, reader)),
    footer: `${words.exported(nameOf(reader.person), reader.moment(now))}\n${dotted(title, id)}`,
    pageWords: words.page,
    blocks,
  }
}

/** Those without a value are left out. */
export function facts(rows: [label: string, value: string | null | undefined | false][]): Fact[] {
  return rows.filter((row): row is Fact => Boolean(row[1]))
}

export function section(text: string, blocks: Block[]): Block[] {
  return blocks.length > 0 ? [{ kind: 'heading', text }, ...blocks] : []
}

export function signatureOf(author: Identity, at: Instant, reader: Reader): string[] {
  return [nameOf(author), credentials(author, reader), reader.words.signed(reader.moment(at))]
}

export function inquiryBlocks({ inquiries, expert, requester }: ActView, { words, moment }: Reader): Block[] {
  return inquiries.flatMap(({ question, askedAt, reply, repliedAt }): Block[] => [
    { kind: 'caption', text: words.askedBy(expert ? nameOf(expert) : words.member, moment(askedAt)) },
    { kind: 'text', text: question },
    ...(reply && repliedAt
      ? ([
          { kind: 'caption', text: words.replyOf(nameOf(requester), moment(repliedAt)) },
          { kind: 'text', text: reply },
        ] as const)
      : ([{ kind: 'caption', text: words.noReply }] as const)),
  ])
}

export function measurementBlocks({ measurements }: ActView, reader: Reader): Block[] {
  return measurements.flatMap((taken): Block[] => [
    { kind: 'caption', text: dotted(reader.moment(taken.takenAt), nameOf(taken.author)) },
    {
      kind: 'facts',
      facts: facts(
        READINGS.map((one) => [reader.words.readings[one], writeReading(one, taken, reader.language)]),
      ),
    },
  ])
}

export function addendumBlocks({ addenda }: ActView, reader: Reader, kind: 'heading' | 'caption'): Block[] {
  return addenda.flatMap(({ body, author, signedAt }, index): Block[] => [
    { kind, text: reader.words.addendum(index + 1) },
    { kind: 'text', text: body, signature: signatureOf(author, signedAt, reader) },
  ])
}

/** The status, consent, times and incidents. */
export function courseFacts(act: ActView, { words, moment, language }: Reader): Fact[] {
  const at = (instant: Instant | null | undefined): string | null => (instant ? moment(instant) : null)
  const isExpertise = act.type === 'expertise'
  const call = callTimes(act)
  const incidents = act.incidents.map(
    ({ startedAt, seconds, recovered, reporter }) =>
      `${words.interruption(seconds, recovered)}\n${dotted(moment(startedAt), nameOf(reporter))}`,
  )
  return facts([
    [words.status, words.statuses[act.status]],
    [words.urgency, act.urgency && words.urgencies[act.urgency]],
    [words.network, act.networkName],
    [words.consent, act.consentAt ? words.consented(moment(act.consentAt)) : words.notRecorded],
    [words.requestedAt, isExpertise && at(act.createdAt)],
    [words.acceptedAt, isExpertise && at(act.audit.findLast(({ action }) => action === 'accepted')?.at)],
    [words.scheduledAt, act.scheduledAt && dotted(at(act.scheduledAt), `${act.durationMin} min`)],
    [words.callStart, at(call.start)],
    [words.callEnd, at(call.end)],
    [words.closedAt, at(act.closedAt)],
    [words.closingReason, act.closingReason && reasonInWords(act.closingReason, act.type, language)],
    [words.incidents, incidents.join('\n') || words.noIncident],
  ])
}

export function documentLine(document: DocumentSummary, { words, language, moment }: Reader): string {
  return dotted(
    document.fromPatient ? words.patient : nameOf(document.owner),
    moment(document.uploadedAt),
    writeFileSize(document.sizeBytes, language),
  )
}
