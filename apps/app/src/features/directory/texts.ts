import { defineTexts } from '@/ui/language'

export const useDirectoryTexts = defineTexts({
  search: ['Search by competence or name', 'Compétence ou nom'],
  searchAnyone: [
    'Type a name or a competence to find any verified colleague.',
    'Saisissez un nom ou une compétence pour trouver un professionnel vérifié.',
  ],
  noExpert: [
    'No available expert matches. Try another word.',
    'Aucun expert disponible ne correspond. Essayez un autre mot.',
  ],
  nobody: ['No colleague matches. Try another word.', 'Aucun collègue ne correspond. Essayez un autre mot.'],
})
