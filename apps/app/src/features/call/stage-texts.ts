import { defineTexts } from '@/ui/language'

export const useStageTexts = defineTexts({
  you: ['You', 'Vous'],
  muted: ['Muted', 'Micro coupé'],
  cameraOff: ['Camera off', 'Caméra coupée'],
  videoPaused: ['Video paused to save the sound', 'Vidéo suspendue pour préserver le son'],
  ownVideoPaused: [
    'Your video is paused to save the sound',
    'Votre vidéo est suspendue pour préserver le son',
  ],
  connecting: ['Connecting…', 'Connexion…'],
  good: ['Good connection', 'Bonne connexion'],
  poor: ['Poor connection', 'Connexion faible'],
  lost: ['Connection lost', 'Connexion perdue'],
  reconnecting: ['Reconnecting…', 'Reconnexion…'],
  inProgress: ['Call in progress', 'Appel en cours'],
  enableSound: ['Tap to enable sound', 'Touchez pour activer le son'],
})
