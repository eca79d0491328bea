import type { Language } from '@telemed/domain/language'
import { htmlEscape } from 'escape-goat'
import { renderSVG } from 'uqr'
import type { usePatientWording } from './invitation-texts'

export interface Appointment {
  who: string
  when: string
  code: string
  link: string
}

const STYLE = `
  @page { margin: 16mm }
  body { margin: 0; font: 20pt/1.3 system-ui, sans-serif; color: #000; background: #fff }
  h1 { margin: 0; font-size: 30pt }
  p, li { margin: 0 0 16pt }
  strong { display: block; font-size: 24pt; overflow-wrap: anywhere }
  ol { padding: 16pt 0 0 28pt; border-top: 1pt solid }
  .code { font: bold 48pt/1.2 ui-monospace, monospace }
  figure { display: flex; gap: 16pt; align-items: center; margin: 0 0 16pt; break-inside: avoid }
  svg { flex: none; width: 48mm; height: 48mm }`

/** One page in large type, for a patient who has no e-mail. */
export function invitationSheet(
  { who, when, code, link }: Appointment,
  wording: ReturnType<typeof usePatientWording>,
  language: Language,
): string {
  const address = link.replace(/^https:\/\/|#.*$/g, '')
  const steps = htmlEscape`<!doctype html><html lang="${language}"><meta charset="utf-8"><title>${wording.title}</title>
    <h1>${wording.title}</h1>
    <p>${wording.withWhom(who)}</p>
    <p><strong>${when}</strong></p>
    <ol>
      <li>${wording.open}<strong>${address}</strong></li>
      <li>${wording.type}<strong class="code">${code}</strong></li>
      <li>${wording.allow}</li>
    </ol>`
  const closing = htmlEscape`<figcaption>${wording.scan}</figcaption></figure><p>${wording.emergency}</p>`
  return `${steps}<figure>${renderSVG(link, { ecc: 'M', border: 4 })}${closing}<style>${STYLE}</style></html>`
}
