import { defineTexts } from './language'

/** Words that any screen may need. */
export const useCommonTexts = defineTexts({
  back: ['Back', 'Retour'],
  cancel: ['Cancel', 'Annuler'],
  close: ['Close', 'Fermer'],
  save: ['Save', 'Enregistrer'],
  retry: ['Retry', 'Réessayer'],
  clear: ['Clear', 'Effacer'],
  change: ['Change', 'Modifier'],
  loading: ['Loading', 'Chargement'],
  showMore: ['Show more', 'Afficher plus'],
  optional: ['optional', 'facultatif'],
  notSaved: ['Not saved', 'Non enregistré'],
  closingLoses: [
    'If you close this, what you typed is lost.',
    'Si vous fermez cette fenêtre, votre saisie sera perdue.',
  ],
  notLoaded: ['Could not load this', 'Chargement impossible'],
  notStored: ['Not available offline', 'Indisponible hors ligne'],
  notStoredHelp: [
    'This device holds no copy of it. It loads when the connection returns.',
    'Cet appareil n’en a pas de copie. Le chargement reprendra avec la connexion.',
  ],
  notFound: ['Nothing here', 'Introuvable'],
  notFoundHelp: [
    'It does not exist, or you no longer have access to it.',
    'Cet élément n’existe pas, ou vous n’y avez plus accès.',
  ],
  showPassword: ['Show password', 'Afficher le mot de passe'],
  hidePassword: ['Hide password', 'Masquer le mot de passe'],
  remove: [(name: string) => `Remove ${name}`, (name: string) => `Retirer ${name}`],
  you: ['you', 'vous'],
})
