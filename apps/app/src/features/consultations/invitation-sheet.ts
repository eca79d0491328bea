import { PRINT_STYLE } from '@telemed/contract/print-style'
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
  return `${steps}<figure>${renderSVG(link, { ecc: 'M', border: 4 })}${closing}<style>${PRINT_STYLE}</style></html>`
}
