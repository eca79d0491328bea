import { CANCELLED_BY_PATIENT, NO_SHOW } from '../consultations/invitation'
import type { Language } from '../language'
import type { ActType } from './act'
import { EXPERT_UNAVAILABLE, NOBODY_LEFT } from './decline-expertise'

type Sentence = Record<Language, string>

const SENTENCES = new Map<string, Sentence>([
  [
    EXPERT_UNAVAILABLE,
    { en: 'the professional is no longer available', fr: 'le professionnel n’est plus disponible' },
  ],
  [
    NOBODY_LEFT,
    {
      en: 'nobody is left in the network to answer',
      fr: 'il ne reste personne dans le réseau pour répondre',
    },
  ],
  [CANCELLED_BY_PATIENT, { en: 'the patient cancelled', fr: 'le patient a annulé' }],
  [NO_SHOW, { en: 'the patient did not come', fr: 'le patient ne s’est pas présenté' }],
])
const NO_EXPERT: Sentence = { en: 'the expert is no longer available', fr: 'l’expert n’est plus disponible' }

/** A reason is what someone typed, or one of the few codes that stand for a sentence. */
export function reasonInWords(reason: string, type: ActType, language: Language): string {
  const sentence = type === 'expertise' && reason === EXPERT_UNAVAILABLE ? NO_EXPERT : SENTENCES.get(reason)
  return sentence?.[language] ?? reason
}
