import type { Conclusion } from '@telemed/domain/acts/act'
import type { Advice } from '@telemed/domain/acts/answer-expertise'
import { useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'

export const useConclusionTexts = defineTexts<Record<Conclusion, string>>({
  manage: ['Manage as advised', 'Prise en charge selon l’avis'],
  see_in_clinic: ['See in clinic', 'À voir en consultation'],
  urgent: ['Urgent care needed', 'Prise en charge urgente'],
})

export const useAdviceTexts = defineTexts({
  conclusion: ['Conclusion', 'Conclusion'],
  noConclusion: ['None', 'Aucune'],
  conclusionIs: [(words: string) => `Conclusion: ${words}`, (words: string) => `Conclusion : ${words}`],
  followUp: ['Follow-up', 'Suivi'],
  askFollowUp: ['Ask for a follow-up', 'Demander un suivi'],
  askFollowUpHint: [
    'The act comes back on the requester’s Home that day.',
    'L’acte reviendra ce jour-là sur l’accueil du requérant.',
  ],
  followUpDate: ['Follow-up date', 'Date du suivi'],
  followUpOn: [(date: string) => `Follow-up on ${date}`, (date: string) => `Suivi le ${date}`],
  followUpDue: ['Follow-up due', 'Suivi à faire'],
  comesBack: [
    'This act comes back on your Home that day.',
    'Cet acte reviendra ce jour-là sur votre accueil.',
  ],
  finishFollowUp: ['Mark follow-up done', 'Marquer le suivi comme fait'],
  done: ['done', 'fait'],
  toReply: ['Information needed', 'Précision demandée'],
  asked: ['Asked back', 'Précision attendue'],
  replied: ['Reply received', 'Précision reçue'],
})

/** One sentence for each part of the advice that is there. */
export function useAdviceInWords(): (advice: Advice) => string[] {
  const texts = useAdviceTexts()
  const conclusions = useConclusionTexts()
  const format = useFormat()
  return ({ conclusion, followUpOn }) => [
    ...(conclusion ? [texts.conclusionIs(conclusions[conclusion])] : []),
    ...(followUpOn ? [texts.followUpOn(format.date(followUpOn))] : []),
  ]
}
