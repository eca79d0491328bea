import type { CarePlan, Communication, Consent, Encounter, ServiceRequest } from '@medplum/fhirtypes'
import { after, SECOND } from '@telemed/domain/time'
import type { Reader } from '../letters/reader'
import { callTimes, participantsOf, type SignedAct, signerOf } from '../signed-act'
import { coded, hl7, LOINC, partId, refer, referToPerson, uri } from './elements'

/** No published code system has these three conclusions. */
const CONCLUSION_SYSTEM = 'urn:uuid:6f0d7c0e-5b0a-4c58-9a53-0c7f1f6d2b41'

export function serviceRequest(act: SignedAct, { words }: Reader): ServiceRequest {
  return {
    resourceType: 'ServiceRequest',
    id: act.id,
    identifier: [uri(`urn:uuid:${act.id}`)],
    status: act.status === 'cancelled' ? 'revoked' : 'completed',
    intent: 'order',
    priority: act.urgency ?? undefined,
    code: { text: words.types[act.type] },
    subject: refer('Patient', act.signature.patient.id),
    occurrencePeriod: { start: act.createdAt, end: act.dueAt },
    authoredOn: act.createdAt,
    requester: referToPerson(act.requester),
    performer: [referToPerson(signerOf(act))],
    reasonCode: [{ text: act.question }],
    supportingInfo: act.documents.map(({ id }) => refer('DocumentReference', id)),
    note: act.closingReason ? [{ time: act.closedAt ?? undefined, text: act.closingReason }] : [],
  }
}

export function encounter(act: SignedAct, { words }: Reader): Encounter {
  const { start, end = act.signature.at } = callTimes(act)
  return {
    resourceType: 'Encounter',
    id: act.id,
    identifier: [uri(`urn:uuid:${act.id}`)],
    status: 'finished',
    class: { system: 'http://terminology.hl7.org/CodeSystem/v3-ActCode', code: 'VR', display: 'virtual' },
    type: [{ text: words.types[act.type] }],
    subject: refer('Patient', act.signature.patient.id),
    participant: participantsOf(act).map(({ role, person }) => ({
      type: [hl7('v3-ParticipationType', role === 'nurse' ? 'SPRF' : 'PPRF', words.roles[role])],
      individual: referToPerson(person),
    })),
    period: { start, end },
    reasonCode: act.question ? [{ text: act.question }] : [],
  }
}

/** A consent that was never recorded is not made up. */
export function consents(act: SignedAct): Consent[] {
  if (!act.consentAt) return []
  return [
    {
      resourceType: 'Consent',
      id: partId(act.id, 'consent'),
      status: 'active',
      scope: hl7('consentscope', 'treatment'),
      category: [coded(LOINC, '59284-0')],
      patient: refer('Patient', act.signature.patient.id),
      dateTime: act.consentAt,
      policyRule: hl7('v3-ActCode', 'OPTIN'),
      provision: {
        type: 'permit',
        data: [
          {
            meaning: 'related',
            reference: refer(act.type === 'expertise' ? 'ServiceRequest' : 'Encounter', act.id),
          },
        ],
      },
    },
  ]
}

export function inquiries(act: SignedAct): Communication[] {
  const [expert, requester] = [signerOf(act), act.requester]
  const about: Communication = {
    resourceType: 'Communication',
    status: 'completed',
    basedOn: [refer('ServiceRequest', act.id)],
    subject: refer('Patient', act.signature.patient.id),
  }
  return act.inquiries.flatMap(({ id, question, askedAt, reply, repliedAt }) => {
    const asked: Communication = {
      ...about,
      id,
      sent: askedAt,
      sender: referToPerson(expert),
      recipient: [referToPerson(requester)],
      payload: [{ contentString: question }],
    }
    if (!reply || !repliedAt) return [asked]
    const replied: Communication = {
      ...about,
      id: partId(id, 'reply'),
      inResponseTo: [refer('Communication', id)],
      sent: repliedAt,
      sender: referToPerson(requester),
      recipient: [referToPerson(expert)],
      payload: [{ contentString: reply }],
    }
    return [asked, replied]
  })
}

export function incidents(act: SignedAct, { words }: Reader): Communication[] {
  return act.incidents.map(({ id, reporter, startedAt, seconds, recovered }) => ({
    resourceType: 'Communication',
    id,
    status: 'completed',
    category: [hl7('communication-category', 'notification', words.incident)],
    subject: refer('Patient', act.signature.patient.id),
    encounter: refer('Encounter', act.id),
    sent: after(startedAt, seconds * SECOND),
    sender: referToPerson(reporter),
    payload: [{ contentString: words.interruption(seconds, recovered) }],
  }))
}

export function carePlans(act: SignedAct, { words }: Reader): CarePlan[] {
  const { conclusion, followUpOn } = act
  if (!conclusion && !followUpOn) return []
  return [
    {
      resourceType: 'CarePlan',
      id: partId(act.id, 'conclusion'),
      status: 'active',
      intent: 'proposal',
      category: conclusion ? [coded(CONCLUSION_SYSTEM, conclusion, words.conclusions[conclusion])] : [],
      subject: refer('Patient', act.signature.patient.id),
      created: act.signature.at,
      author: referToPerson(signerOf(act)),
      supportingInfo: [refer('ServiceRequest', act.id), refer('DocumentReference', partId(act.id, 'report'))],
      activity: followUpOn
        ? [
            {
              detail: {
                code: { text: words.followUp },
                status: 'unknown',
                scheduledTiming: { event: [followUpOn] },
              },
            },
          ]
        : [],
    },
  ]
}
