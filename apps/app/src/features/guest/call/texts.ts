import { de } from '@telemed/domain/french'
import { defineTexts } from '@/ui/language'

export const useGuestCallTexts = defineTexts({
  title: [(name: string) => `Call with ${name}`, (name: string) => `Appel avec ${name}`],
  alone: ['Nobody else is in the call just now.', 'Il n’y a personne d’autre dans l’appel pour l’instant.'],
  mute: ['Mute', 'Couper le micro'],
  unmute: ['Unmute', 'Rétablir le micro'],
  muted: ['Nobody can hear you.', 'Personne ne vous entend.'],
  cameraOff: ['Turn camera off', 'Couper la caméra'],
  cameraOn: ['Turn camera on', 'Allumer la caméra'],
  flip: ['Flip camera', 'Retourner la caméra'],
  messages: ['Messages', 'Messages'],
  share: ['Send a photo', 'Envoyer une photo'],
  hangUp: ['Hang up', 'Raccrocher'],
  backToCall: ['Back to the call', 'Revenir à l’appel'],
  whatToDo: [(trouble: string) => `${trouble}. What to do`, (trouble: string) => `${trouble}. Que faire`],

  unread: [
    (name: string) => `Read the message from ${name}`,
    (name: string) => `Lire le message ${de(name)}`,
  ],
  noMessages: ['No messages yet.', 'Pas encore de message.'],
  you: ['You', 'Vous'],
  yourMessage: ['Your message', 'Votre message'],
  send: ['Send', 'Envoyer'],
  notSent: [
    'Not sent. Check your connection, then press “Send” again.',
    'Non envoyé. Vérifiez votre connexion, puis appuyez de nouveau sur « Envoyer ».',
  ],
  unsent: [
    (message: string) => `This message was not sent:\n${message}`,
    (message: string) => `Ce message n’a pas été envoyé :\n${message}`,
  ],
  messageSent: ['Your message was sent.', 'Votre message a été envoyé.'],
  tooLate: [
    (what: string) => `This was not sent. If it matters, telephone the practice.\n${what}`,
    (what: string) => `Ceci n’a pas été envoyé. Si c’est important, téléphonez au cabinet.\n${what}`,
  ],
  open: [(name: string) => `Open ${name}`, (name: string) => `Ouvrir ${name}`],

  shareTitle: ['Send a photo or a PDF', 'Envoyer une photo ou un PDF'],
  shareWhere: ['It goes into your medical file.', 'L’envoi sera ajouté à votre dossier médical.'],
  camera: ['Take a photo', 'Prendre une photo'],
  gallery: ['Choose a photo', 'Choisir une photo'],
  files: ['Choose a file', 'Choisir un fichier'],
  sending: ['Sending…', 'Envoi en cours…'],
  uploadFailed: ['Your file was not sent', 'Votre fichier n’est pas parti'],
  sent: ['Sent.', 'Envoyé.'],
  notProvided: ['That did not work. Please try again.', 'Cela n’a pas fonctionné. Veuillez réessayer.'],
  cameraDenied: [
    'The camera is blocked. Choose a photo instead.',
    'La caméra est bloquée. Choisissez plutôt une photo.',
  ],

  larger: ['Larger', 'Agrandir'],
  smaller: ['Smaller', 'Réduire'],
  keep: ['Save a copy', 'Enregistrer une copie'],
  close: ['Close', 'Fermer'],
  opening: ['Opening…', 'Ouverture…'],
  page: [(page: number) => `Page ${page}`, (page: number) => `Page ${page}`],
  unreachable: [
    'It did not load. Check your connection.',
    'Le chargement a échoué. Vérifiez votre connexion.',
  ],
  locked: [
    'This PDF has a password. Save a copy to open it.',
    'Ce PDF a un mot de passe. Enregistrez une copie pour l’ouvrir.',
  ],
  damaged: [
    'This PDF cannot be shown. Ask for another copy.',
    'Ce PDF ne peut pas être affiché. Demandez-en une autre copie.',
  ],
})

export const useUploadRefusals = defineTexts({
  file_type: ['Only photos and PDFs can be sent.', 'Seuls les photos et les PDF peuvent être envoyés.'],
  file_too_large: [
    'It is too large: the limit is 20 MB.',
    'Le fichier est trop lourd : la limite est de 20 Mo.',
  ],
  too_many_pixels: [
    'This photo is too large. Take another.',
    'Cette photo est trop grande. Prenez-en une autre.',
  ],
  file_empty: ['It is empty. Choose another.', 'Le fichier est vide. Choisissez-en un autre.'],
  file_damaged: ['It cannot be read. Choose another.', 'Le fichier est illisible. Choisissez-en un autre.'],
  too_many_documents: [
    'This appointment already has 10 documents, the most that it can hold.',
    'Ce rendez-vous a déjà 10 documents, le maximum.',
  ],
  other: ['Not sent. Check your connection.', 'Non envoyé. Vérifiez votre connexion.'],
})
