import { defineTexts } from '@/ui/language'

export const useCallTexts = defineTexts({
  leave: ['Leave', 'Quitter'],
  unsentTitle: ['Leave without sending your message?', 'Quitter sans envoyer votre message ?'],
  unsentText: [
    'What you wrote in the call’s chat has not been sent, and will be lost.',
    'Ce que vous avez écrit dans les messages de l’appel n’a pas été envoyé et sera perdu.',
  ],
  stay: ['Stay', 'Rester'],
  minimise: ['Minimise', 'Réduire'],
  expand: ['Open the call', 'Agrandir l’appel'],
  inCall: ['In call', 'Appel en cours'],
  ofPlanned: [
    (elapsed: string, minutes: number) => `${elapsed} of ${minutes} min`,
    (elapsed: string, minutes: number) => `${elapsed} sur ${minutes} min`,
  ],

  mute: ['Mute', 'Muet'],
  unmute: ['Unmute', 'Parler'],
  camera: ['Camera', 'Caméra'],
  flip: ['Flip', 'Inverser'],
  share: ['Share', 'Partager'],
  chat: ['Chat', 'Messages'],
  documents: ['Documents', 'Docs'],
  measurements: ['Vitals', 'Constantes'],
  report: ['Report', 'Compte rendu'],
  closePanel: ['Close the panel', 'Fermer le volet'],
  unseen: [(count: number) => `${count} new`, (count: number) => `${count} non lu${count > 1 ? 's' : ''}`],

  alone: ['Nobody else is here yet', 'Personne d’autre n’est encore là'],
  aloneAgain: ['Nobody else is in the call', 'Il n’y a plus personne dans l’appel'],
  aloneHelp: [
    'You will see here when the patient or a colleague arrives.',
    'L’arrivée du patient ou d’un collègue s’affichera ici.',
  ],
  notAdmitted: [
    'The patient cannot see or hear you until you admit them.',
    'Le patient ne vous voit et ne vous entend qu’après son admission.',
  ],
  patientWaiting: ['Patient is waiting', 'Le patient attend'],
  isWaiting: [(typed: string) => `“${typed}” is waiting`, (typed: string) => `« ${typed} » attend`],
  inFile: [(name: string) => `Patient’s file: ${name}`, (name: string) => `Dossier patient : ${name}`],
  bothNames: [
    (name: string, typed: string) => `${name} (“${typed}”)`,
    (name: string, typed: string) => `${name} (« ${typed} »)`,
  ],
  admit: ['Admit', 'Faire entrer'],
  admitFailed: ['Not admitted', 'Admission impossible'],

  tryAgain: ['Try again', 'Réessayer'],
  audioOnly: ['Continue audio-only', 'Continuer sans caméra'],
  withoutIt: ['Continue without', 'Continuer sans'],
  openSettings: ['Open settings', 'Ouvrir les réglages'],

  cannotStart: ['Cannot start call', 'Impossible de démarrer l’appel'],
  ended: ['The call has ended', 'L’appel est terminé'],
  rejoin: ['Rejoin', 'Reprendre l’appel'],
  writeReport: ['Write the report', 'Rédiger le compte rendu'],
  lost: [
    'The connection was lost and did not come back within 30 seconds.',
    'La connexion a été perdue et n’est pas revenue en 30 secondes.',
  ],
  replaced: [
    'You joined this call in another window.',
    'Vous avez rejoint cet appel dans une autre fenêtre.',
  ],
  left: ['You left the call.', 'Vous avez quitté l’appel.'],

  messages: ['Messages of the call', 'Messages de l’appel'],
  everyoneReads: [
    'Everyone in the call reads this, including the patient from the moment they are admitted.',
    'Tous les participants lisent ces messages, y compris le patient à partir de son admission.',
  ],
  sending: ['Sending…', 'Envoi…'],
  notSent: ['Not sent', 'Non envoyé'],
  patient: ['patient', 'patient'],

  noDocuments: ['This act has no documents yet.', 'Cet acte n’a pas encore de document.'],
  shareNew: ['Share with everyone in the call', 'Partager avec tous les participants'],
  shareOne: [
    (name: string) => `Share ${name} in the call`,
    (name: string) => `Partager ${name} dans l’appel`,
  ],
  shared: [
    (name: string) => `Shared in the call: ${name}`,
    (name: string) => `Partagé dans l’appel : ${name}`,
  ],
  notShared: ['Not shared', 'Non partagé'],
})
