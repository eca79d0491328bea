import { defineTexts } from '@/ui/language'

/** The words from the code to the waiting room. */
export const useGuestTexts = defineTexts({
  step: [(step: number) => `Step ${step} of 3`, (step: number) => `Étape ${step} sur 3`],
  back: ['Go back', 'Revenir'],
  help: ['I need help', 'J’ai besoin d’aide'],
  tryAgain: ['Try again', 'Réessayer'],
  anotherCode: ['Enter another code', 'Saisir un autre code'],
  notAPatient: ['I am a health professional', 'Je suis professionnel de santé'],
  noAnswer: [
    'We cannot connect. Check that your Wi-Fi or mobile data is on, then try again.',
    'La connexion est impossible. Vérifiez votre Wi-Fi ou vos données mobiles, puis réessayez.',
  ],
  tooManyTries: [
    'Too many codes were tried. Wait 15 minutes, or telephone the practice.',
    'Trop de codes ont été essayés. Attendez 15 minutes, ou téléphonez au cabinet.',
  ],

  join: ['Join your video appointment', 'Rejoignez votre rendez-vous vidéo'],
  with: [(name: string) => `With ${name}`, (name: string) => `Avec ${name}`],
  code: ['Your code', 'Votre code'],
  codeHint: ['8 letters and numbers', '8 lettres et chiffres'],
  codeMissing: [
    'Type the 8 letters and numbers from your invitation.',
    'Tapez les 8 lettres et chiffres de votre invitation.',
  ],
  codeUnknown: [
    'We do not know this code. Compare it with your latest invitation, or telephone the practice.',
    'Nous ne connaissons pas ce code. Comparez-le à votre dernière invitation, ou téléphonez au cabinet.',
  ],
  firstName: ['Your first name', 'Votre prénom'],
  firstNameMissing: ['Type your first name.', 'Tapez votre prénom.'],
  consent: ['I agree to have this appointment by video', 'J’accepte ce rendez-vous par vidéo'],
  consentMissing: [
    'Tick the box to go on. If you would rather not, telephone the practice.',
    'Cochez la case pour continuer. Sinon, téléphonez au cabinet.',
  ],
  continue: ['Continue', 'Continuer'],

  early: ['Your appointment is booked', 'Votre rendez-vous est prévu'],
  localTime: [(time: string) => `Where you are: ${time}.`, (time: string) => `Chez vous : ${time}.`],
  opensBefore: [
    (minutes: number) =>
      `The waiting room opens ${minutes} minutes before. Open your link again then, or keep this page open: it moves on by itself.`,
    (minutes: number) =>
      `La salle d’attente ouvre ${minutes} minutes avant. Rouvrez alors votre lien, ou gardez cette page ouverte : elle avancera toute seule.`,
  ],
  testNow: ['Test my camera and sound', 'Tester l’image et le son'],
  cancel: ['Cancel my appointment', 'Annuler mon rendez-vous'],
  cancelQuestion: ['Cancel your appointment?', 'Annuler votre rendez-vous ?'],
  cancelWarning: [
    (name: string) => `${name} will be told, and your code will stop working.`,
    (name: string) => `Nous préviendrons ${name}, et votre code ne fonctionnera plus.`,
  ],
  cancelYes: ['Yes, cancel it', 'Oui, l’annuler'],
  cancelNo: ['No, keep it', 'Non, le garder'],
  alreadyStarted: [
    'It has already started, so it cannot be cancelled here. Go back and join it, or telephone the practice.',
    'Il a déjà commencé et ne peut plus être annulé ici. Revenez le rejoindre, ou téléphonez au cabinet.',
  ],

  permission: ['Allow the camera and microphone', 'Autorisez la caméra et le micro'],
  permissionWhy: [
    (name: string) => `${name} needs to see and hear you. The call is not recorded.`,
    (name: string) => `${name} a besoin de vous voir et de vous entendre. L’appel n’est pas enregistré.`,
  ],
  permissionHow: [
    'Press the button below. When your device asks, choose “Allow”.',
    'Appuyez sur le bouton ci-dessous. Quand votre appareil le demande, choisissez « Autoriser ».',
  ],
  turnOn: ['Turn on camera and microphone', 'Allumer la caméra et le micro'],
  soundOnly: ['Continue with sound only', 'Continuer avec le son seul'],
  chooseAllow: [
    'If your device asks, choose “Allow”.',
    'Si votre appareil le demande, choisissez « Autoriser ».',
  ],

  thenTryAgain: ['Come back here and press “Try again”.', 'Revenez ici et appuyez sur « Réessayer ».'],
  openSettings: ['Open the settings', 'Ouvrir les réglages'],
  stillNot: [
    'It still does not work. You can go on without it.',
    'Cela ne fonctionne toujours pas. Vous pouvez continuer sans.',
  ],
  stillNotReload: [
    'It still does not work. Reload the page: you will come back here. Or go on without it.',
    'Cela ne fonctionne toujours pas. Rechargez la page : vous reviendrez ici. Ou continuez sans.',
  ],

  check: ['Check your picture and sound', 'Vérifiez l’image et le son'],
  yourPicture: ['Your picture', 'Votre image'],
  noPicture: [
    'Sound only: you will see and hear, but nobody will see you.',
    'Son seul : vous verrez et entendrez, mais personne ne vous verra.',
  ],
  useCamera: ['Turn on my camera', 'Allumer ma caméra'],
  useMicrophone: ['Turn on my microphone', 'Allumer mon micro'],
  microphoneOff: ['Your microphone is off.', 'Votre micro est coupé.'],
  speak: ['Say a few words. The bar should move.', 'Dites quelques mots. La barre doit bouger.'],
  heard: ['Your microphone works', 'Votre micro fonctionne'],
  loudness: ['Microphone level', 'Niveau du micro'],
  playSound: ['Play a test sound', 'Tester le son'],
  soundHelp: [
    'Heard nothing? Turn the volume up, switch off silent mode, and play it again.',
    'Rien entendu ? Montez le volume, quittez le mode silencieux, et réécoutez.',
  ],
  enter: ['Go to the waiting room', 'Aller en salle d’attente'],
  withoutMicrophone: ['Continue without a microphone', 'Continuer sans micro'],
  testDone: ['Finish the test', 'Terminer le test'],

  waiting: [
    (name: string) => `You are in the right place, ${name}`,
    (name: string) => `Vous êtes au bon endroit, ${name}`,
  ],
  waitingRoom: ['Waiting room', 'Salle d’attente'],
  arriving: ['Opening the waiting room…', 'Ouverture de la salle d’attente…'],
  returning: ['Going back into the call…', 'Retour dans l’appel…'],
  willJoin: [
    (name: string, time: string) => `${name} will join at ${time}.`,
    (name: string, time: string) => `${name} vous rejoindra à ${time}.`,
  ],
  isHere: [
    (name: string) => `${name} is here, and will let you in shortly.`,
    (name: string) => `${name} est là, et va vous faire entrer.`,
  ],
  keepOpen: [
    'Keep this page open. The call starts by itself. Until then, nobody can see or hear you.',
    'Gardez cette page ouverte. L’appel commencera tout seul. D’ici là, personne ne vous voit ni ne vous entend.',
  ],
  leave: ['Leave the waiting room', 'Quitter la salle d’attente'],
  leaveQuestion: ['Leave the waiting room?', 'Quitter la salle d’attente ?'],
  leaveWarning: [
    'Your appointment stays booked. You can come back with the same code, here or on another device.',
    'Votre rendez-vous est maintenu. Vous pourrez revenir avec le même code, ici ou sur un autre appareil.',
  ],
  leaveYes: ['Yes, leave', 'Oui, quitter'],
  leaveNo: ['No, stay', 'Non, rester'],
})
