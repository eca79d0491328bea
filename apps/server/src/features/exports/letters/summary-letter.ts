import type { ActView } from '@telemed/contract/acts'
import type { AccessView } from '@telemed/contract/exports'
import { reasonInWords } from '@telemed/domain/acts/closing-reason'
import { patientName } from '@telemed/domain/patients/naming'
import { actPath, documentPath, type PatientFile } from '../patient-file'
import type { Block, Fact, Letter } from '../pdf/letter'
import { isSigned, participantsOf } from '../signed-act'
import {
  addendumBlocks,
  birthLine,
  courseFacts,
  credentials,
  documentLine,
  dotted,
  facts,
  inquiryBlocks,
  insuranceFact,
  isolated,
  letterAbout,
  measurementBlocks,
  nameOf,
  section,
} from './parts'
import type { Reader } from './reader'

export function summaryLetter({ patient, acts, originals, accesses }: PatientFile, reader: Reader): Letter {
  const { words } = reader
  const none: Block[] = [{ kind: 'text', text: words.none }]
  const paths = new Map(originals.map((original, index) => [original.id, documentPath(original, index)]))
  const documents = originals.map(
    (original): Block => ({
      kind: 'item',
      text: isolated(original.name),
      detail: `${documentLine(original, reader)}\n${paths.get(original.id)}`,
    }),
  )
  const lost = documents.filter((_, index) => originals[index]?.isLost)

  const blocks: Block[] = [
    {
      kind: 'title',
      text: words.file,
      subtitle: dotted(reader.day(reader.now), patient.archived && words.archived),
    },
    {
      kind: 'panel',
      facts: facts([
        [words.patient, `${isolated(patientName(patient))}\n${birthLine(patient, reader)}`],
        insuranceFact(patient, reader),
        [words.phone, patient.phone],
        [words.email, patient.email],
      ]),
    },
    ...section(
      words.incomplete,
      lost.length > 0 ? [{ kind: 'text', text: words.lostDocuments }, ...lost] : [],
    ),
    { kind: 'text', text: words.contents },
    ...(acts.length > 0
      ? acts.flatMap((act, index) => actBlocks(act, index, paths, reader))
      : section(words.acts, none)),
    ...section(words.documents, documents.length > 0 ? documents : none),
    ...section(words.accessLog, [
      { kind: 'log', facts: accesses.map((access) => accessFact(access, reader)) },
    ]),
  ]
  return letterAbout(patient, { title: words.file, author: reader.person, id: patient.id }, blocks, reader)
}

/** An act without a report has no letter of its own, so all that was written in it is here. */
function actBlocks(act: ActView, index: number, paths: Map<string, string>, reader: Reader): Block[] {
  const { words } = reader
  const rows = facts([
    ...participantsOf(act).map(
      ({ role, person }): Fact => [words.roles[role], dotted(nameOf(person), credentials(person, reader))],
    ),
    ...courseFacts(act, reader),
    ...act.declines.map(
      ({ member, reason }): Fact => [
        words.declinedBy,
        `${nameOf(member)}\n${reasonInWords(reason, act.type, reader.language)}`,
      ],
    ),
    [words.report, isSigned(act) ? actPath(act, index, 'pdf') : words.noReport],
    [words.documents, act.documents.map(({ id }) => paths.get(id)).join('\n')],
  ])
  const question: Block[] = [
    { kind: 'caption', text: act.type === 'expertise' ? words.question : words.reason },
    { kind: 'text', text: act.question },
  ]
  return section(`${index + 1}. ${actName({ ...act, at: act.scheduledAt ?? act.createdAt }, reader)}`, [
    { kind: 'facts', facts: rows },
    ...(act.question ? question : []),
    ...(isSigned(act)
      ? []
      : [
          ...inquiryBlocks(act, reader),
          ...measurementBlocks(act, reader),
          ...addendumBlocks(act, reader, 'caption'),
        ]),
  ])
}

function actName({ type, at }: NonNullable<AccessView['act']>, { words, day }: Reader): string {
  return words.actOf(words.types[type], day(at))
}

function accessFact({ at, action, actor, byPatient, act, documentName }: AccessView, reader: Reader): Fact {
  const { words } = reader
  const who = actor ? nameOf(actor) : words[byPatient ? 'patient' : 'member']
  return [
    reader.moment(at),
    dotted(who, words.accesses[action], documentName && isolated(documentName), act && actName(act, reader)),
  ]
}
