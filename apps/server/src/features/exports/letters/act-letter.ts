import { patientName } from '@telemed/domain/patients/naming'
import type { Block, Letter } from '../pdf/letter'
import { participantsOf, type SignedAct } from '../signed-act'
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
  signatureOf,
} from './parts'
import type { Reader } from './reader'

export function actLetter(act: SignedAct, reader: Reader): Letter {
  const { words } = reader
  const { patient, author, at } = act.signature
  const isExpertise = act.type === 'expertise'
  const title = words.titles[act.type]
  const conclusion = facts([
    [words.conclusion, act.conclusion && words.conclusions[act.conclusion]],
    [words.followUp, act.followUpOn && reader.date(act.followUpOn)],
  ])
  const documents = act.documents.map(
    (document): Block => ({
      kind: 'item',
      text: isolated(document.name),
      detail: documentLine(document, reader),
    }),
  )
  // Whoever reads only the first page learns that it is not the last word.
  const subtitle = dotted(
    reader.day(at),
    act.addenda.length > 0 && words.addendaFollow(act.addenda.length),
    act.status === 'cancelled' && words.statuses.cancelled,
  )

  const blocks: Block[] = [
    { kind: 'title', text: title, subtitle },
    {
      kind: 'people',
      people: participantsOf(act).map(({ role, person }) => ({
        role: words.roles[role],
        name: nameOf(person),
        detail: credentials(person, reader),
      })),
    },
    {
      kind: 'panel',
      facts: [
        [words.patient, `${isolated(patientName(patient))}\n${birthLine(patient, reader)}`],
        insuranceFact(patient, reader),
        ...conclusion,
      ],
    },
    ...section(
      isExpertise ? words.question : words.reason,
      act.question ? [{ kind: 'text', text: act.question }] : [],
    ),
    ...section(words.inquiries, inquiryBlocks(act, reader)),
    ...section(words.measurements, measurementBlocks(act, reader)),
    ...section(isExpertise ? words.opinion : words.report, [
      { kind: 'text', text: act.report, signature: signatureOf(author, at, reader) },
    ]),
    ...addendumBlocks(act, reader, 'heading'),
    ...section(words.course, [
      {
        kind: 'facts',
        facts: [
          ...courseFacts(act, reader),
          ...facts([[words.documents, documents.length > 0 ? null : words.none]]),
        ],
      },
    ]),
    ...section(words.documents, documents),
  ]
  return letterAbout(patient, { title, author, id: act.id }, blocks, reader)
}
