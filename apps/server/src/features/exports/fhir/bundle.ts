import type { Attachment, Bundle, DocumentReference, Resource } from '@medplum/fhirtypes'
import type { Reader } from '../letters/reader'
import type { Original } from '../originals'
import { type SignedAct, signerOf } from '../signed-act'
import { carePlans, consents, encounter, incidents, inquiries, serviceRequest } from './course'
import { coded, LOINC, partId, refer, referToPerson, uri } from './elements'
import { observations } from './observations'
import { patientResource, practitioners } from './people'

/** How an attachment gives its file: inside it, or by where it lies. */
export type ContentOf = (original: Original) => Pick<Attachment, 'data' | 'url'>

const TELEHEALTH_NOTE = '85208-7'
const ABSENT_BY_ERROR = {
  url: 'http://hl7.org/fhir/StructureDefinition/data-absent-reason',
  valueCode: 'error',
}

export function actBundle(
  act: SignedAct,
  originals: Original[],
  reader: Reader,
  contentOf: ContentOf,
): string {
  const resources: Resource[] = [
    patientResource(act),
    ...practitioners(act, originals, reader),
    act.type === 'expertise' ? serviceRequest(act, reader) : encounter(act, reader),
    ...consents(act),
    ...inquiries(act),
    ...observations(act, reader),
    ...signedTexts(act, reader),
    ...carePlans(act, reader),
    ...incidents(act, reader),
    ...originals.map((original) => file(act, original, contentOf, reader)),
  ]
  const bundle: Bundle = {
    resourceType: 'Bundle',
    id: partId(act.id, 'bundle'),
    type: 'collection',
    timestamp: reader.now,
    entry: resources.map((resource) => ({
      fullUrl: `${reader.origin}/fhir/${resource.resourceType}/${resource.id}`,
      resource,
    })),
  }
  return JSON.stringify(bundle, asFhirJson)
}

/** FHIR has no empty lists, and no control characters but tabs and line ends: the others become their symbols. */
function asFhirJson(_key: string, value: unknown): unknown {
  if (Array.isArray(value) && value.length === 0) return undefined
  if (typeof value !== 'string') return value
  return value.replace(/[^\t\n\r -\u{10ffff}]/gu, (control) =>
    String.fromCharCode(0x2400 + control.charCodeAt(0)),
  )
}

function documentOf(act: SignedAct, id: string): Omit<DocumentReference, 'content'> {
  return {
    resourceType: 'DocumentReference',
    id,
    masterIdentifier: uri(`urn:uuid:${id}`),
    status: 'current',
    subject: refer('Patient', act.signature.patient.id),
    context:
      act.type === 'expertise'
        ? { related: [refer('ServiceRequest', act.id)] }
        : { encounter: [refer('Encounter', act.id)] },
  }
}

function signedTexts(act: SignedAct, { words }: Reader): DocumentReference[] {
  const reportId = partId(act.id, 'report')
  const texts = [
    {
      id: reportId,
      title: words.titles[act.type],
      body: act.report,
      by: signerOf(act),
      at: act.signature.at,
    },
    ...act.addenda.map(({ id, body, authorId, author, signedAt }, index) => ({
      id,
      title: words.addendum(index + 1),
      body,
      by: { id: authorId, ...author },
      at: signedAt,
    })),
  ]
  return texts.map(({ id, title, body, by, at }) => {
    const bytes = Buffer.from(body)
    const text = {
      contentType: 'text/plain; charset=utf-8',
      data: bytes.toString('base64'),
      size: bytes.length,
    }
    return {
      ...documentOf(act, id),
      docStatus: 'final',
      type: coded(LOINC, TELEHEALTH_NOTE),
      date: at,
      author: [referToPerson(by)],
      authenticator: referToPerson(by),
      relatesTo: id === reportId ? [] : [{ code: 'appends', target: refer('DocumentReference', reportId) }],
      description: title,
      content: [{ attachment: { ...text, title, creation: at } }],
    }
  })
}

function file(
  act: SignedAct,
  original: Original,
  contentOf: ContentOf,
  { words }: Reader,
): DocumentReference {
  const { id, name, mimeType, sizeBytes, sha256, uploadedAt, owner, fromPatient, isLost } = original
  const content = isLost ? { extension: [ABSENT_BY_ERROR] } : contentOf(original)
  return {
    ...documentOf(act, id),
    // An attachment's own hash is SHA-1 in R4, so the SHA-256 goes here, as RFC 6920 writes it.
    identifier: [uri(`ni:///sha-256;${Buffer.from(sha256, 'hex').toString('base64url')}`)],
    date: uploadedAt,
    author: [fromPatient ? refer('Patient', act.signature.patient.id) : referToPerson(owner)],
    description: isLost ? `${name} – ${words.lost}` : name,
    content: [{ attachment: { contentType: mimeType, title: name, size: sizeBytes, ...content } }],
  }
}
