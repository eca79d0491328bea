import { defineTexts } from '@/ui/language'

export const useInvitationTexts = defineTexts({
  title: ['Patient’s invitation', 'Invitation du patient'],
  window: [
    (from: string, to: string) => `Valid from ${from} to ${to}, on one device`,
    (from: string, to: string) => `Valable de ${from} à ${to}, sur un seul appareil`,
  ],
  mailed: [(address: string) => `Mailed to ${address}`, (address: string) => `Envoyée à ${address}`],
  notMailed: [
    'Not mailed: give the patient the link or the printed sheet.',
    'Non envoyée par e-mail : transmettez le lien ou la fiche imprimée au patient.',
  ],
  inUse: [
    'In use on a device. To join from another, the patient needs a new code.',
    'Utilisé sur un appareil. Pour en changer, le patient a besoin d’un nouveau code.',
  ],
  copy: ['Copy link', 'Copier le lien'],
  copied: ['Link copied', 'Lien copié'],
  share: ['Share', 'Partager'],
  sms: ['Text message', 'SMS'],
  print: ['Print', 'Imprimer'],
  refused: [
    'This device refused. Select the link above and copy it.',
    'Impossible sur cet appareil. Sélectionnez le lien ci-dessus et copiez-le.',
  ],
  reissue: ['New code…', 'Nouveau code…'],
  reissueTitle: ['Issue a new code?', 'Émettre un nouveau code ?'],
  reissueText: [
    'The present code and link stop working, also for a patient who has already entered with them.',
    'Le code et le lien actuels ne fonctionneront plus, même pour un patient déjà connecté.',
  ],
  reissueConfirm: ['Issue new code', 'Émettre le code'],
})

/** What the patient reads: the professional, the time and the way in, and nothing about their health. */
export const usePatientWording = defineTexts({
  message: [
    (who: string, when: string, link: string) =>
      `Your video appointment with ${who} is on ${when}. A few minutes before, open this link: ${link}`,
    (who: string, when: string, link: string) =>
      `Votre rendez-vous vidéo avec ${who} a lieu le ${when}. Quelques minutes avant, ouvrez le lien ${link}`,
  ],
  title: ['Your video appointment', 'Votre rendez-vous vidéo'],
  withWhom: [(who: string) => `with ${who}`, (who: string) => `avec ${who}`],
  open: [
    'A few minutes before, open this address on a phone, tablet or computer:',
    'Quelques minutes avant, ouvrez cette adresse sur un téléphone, une tablette ou un ordinateur :',
  ],
  type: ['Type this code, then your first name:', 'Saisissez ce code, puis votre prénom :'],
  allow: ['Allow the camera and the microphone.', 'Autorisez la caméra et le micro.'],
  scan: [
    'Or point your phone’s camera at this square. The code is then filled in for you.',
    'Ou visez ce carré avec l’appareil photo de votre téléphone. Le code sera déjà rempli.',
  ],
  emergency: ['In an emergency, call 15 or 112.', 'En cas d’urgence, appelez le 15 ou le 112.'],
})
