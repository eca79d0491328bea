import type { Absence } from '@telemed/domain/accounts/expert'
import { useNow } from '@/data/clock'
import { localDate, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'

export const useExpertTexts = defineTexts({
  answersIn: [
    (time: string) => `Usually answers in ${time}`,
    (time: string) => `Répond en général sous ${time}`,
  ],
  awayUntil: [(last: string) => `Away until ${last}`, (last: string) => `Absence jusqu’au ${last}`],
  awayFrom: [
    (first: string, last: string) => `Away from ${first} to ${last}`,
    (first: string, last: string) => `Absence du ${first} au ${last}`,
  ],
  mayExpire: [
    'Your request may expire before they can answer. You can choose someone else.',
    'Votre demande risque d’expirer avant sa réponse. Vous pouvez choisir quelqu’un d’autre.',
  ],
  needs: [(name: string) => `What ${name} needs`, (name: string) => `Ce dont ${name} a besoin`],

  asExpert: ['As an expert', 'En tant qu’expert'],
  timeToAnswer: ['Time to answer', 'Délai de réponse'],
  notMeasured: [
    (count: number) => `Shown to requesters after ${count} answers`,
    (count: number) => `Affiché aux requérants après ${count} avis`,
  ],
  absence: ['Absence', 'Absence'],
  noAbsence: ['None announced', 'Aucune absence annoncée'],
  absenceHelp: [
    'Requesters see it when they choose you. To stop new requests, turn your availability off.',
    'Les requérants la voient en vous choisissant. Pour ne plus recevoir de demandes, désactivez votre disponibilité.',
  ],
  firstDay: ['First day', 'Premier jour'],
  lastDay: ['Last day', 'Dernier jour'],
  withdrawAbsence: ['Withdraw absence', 'Retirer l’absence'],
  guidance: ['What a request should hold', 'Ce qu’une demande doit contenir'],
  noGuidance: ['Nothing written yet', 'Rien n’est encore indiqué'],
  guidanceHint: [
    'Requesters read it while writing. For example: a close-up and a wide photo.',
    'Les requérants le lisent en rédigeant. Par exemple : un gros plan et une vue d’ensemble.',
  ],

  templates: ['Answer templates', 'Modèles de réponse'],
  noTemplates: ['You have no template yet.', 'Vous n’avez pas encore de modèle.'],
  insertTemplate: ['Insert a template', 'Insérer un modèle'],
  saveAsTemplate: ['Save as a template', 'Enregistrer comme modèle'],
  newTemplate: ['New template', 'Nouveau modèle'],
  template: ['Template', 'Modèle'],
  templateTitle: ['Title', 'Titre'],
  templateBody: ['Text', 'Texte'],
  templateHint: [
    'Only you see it. Take out whatever belongs to one patient.',
    'Visible de vous uniquement. Retirez tout ce qui concerne un patient en particulier.',
  ],
  deleteTemplate: ['Delete template', 'Supprimer le modèle'],
  deleteTitle: [(title: string) => `Delete “${title}”?`, (title: string) => `Supprimer « ${title} » ?`],
  deleteText: [
    'Answers that you wrote with it do not change.',
    'Les avis déjà rédigés avec lui ne changent pas.',
  ],
})

export function useAbsenceInWords(): (absence: Absence) => string {
  const texts = useExpertTexts()
  const { date } = useFormat()
  const today = localDate(useNow())
  return ({ from, until }) =>
    from <= today ? texts.awayUntil(date(until)) : texts.awayFrom(date(from), date(until))
}
