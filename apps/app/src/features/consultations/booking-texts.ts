import { defineTexts } from '@/ui/language'

export const useBookingTexts = defineTexts({
  date: ['Date', 'Date'],
  time: ['Time', 'Heure'],
  now: ['Now', 'Maintenant'],
  inMinutes: [(count: number) => `In ${count} min`, (count: number) => `Dans ${count} min`],
  duration: ['Duration', 'Durée'],
  skipped: [
    'This time does not exist: the clocks go forward that night. Choose another.',
    'Cette heure n’existe pas : les horloges avancent cette nuit-là. Choisissez-en une autre.',
  ],
  repeated: [
    'The clocks go back, so this time comes twice',
    'Les horloges reculent : cette heure passe deux fois',
  ],
  beforeChange: ['Before the change', 'Avant le changement'],
  afterChange: ['After the change', 'Après le changement'],
  overlap: ['This overlaps another consultation', 'Ce créneau chevauche une autre consultation'],
  nurse: ['Nurse', 'Infirmier ou infirmière'],
  reason: ['Reason', 'Motif'],
  reasonHint: ['Not sent to the patient.', 'Non transmis au patient.'],
  email: ['Patient’s e-mail', 'E-mail du patient'],
  emailHint: ['The invitation is mailed here.', 'L’invitation sera envoyée à cette adresse.'],
  phone: ['Patient’s phone', 'Téléphone du patient'],
  phoneHint: [
    'To text the link from your own phone.',
    'Pour envoyer le lien par SMS depuis votre téléphone.',
  ],
  schedule: ['Schedule', 'Planifier'],
  reschedule: ['Reschedule', 'Reporter'],
  rescheduleTitle: ['Reschedule this consultation', 'Reporter cette consultation'],
  newCodeMailed: [
    'The patient is mailed a new code, and the old one stops working.',
    'Le patient reçoit un nouveau code par e-mail, et l’ancien ne fonctionne plus.',
  ],
  newCodeToGive: [
    'The old code stops working. You will have to give the patient the new one.',
    'L’ancien code ne fonctionnera plus. Vous devrez transmettre le nouveau au patient.',
  ],
  nurseAgain: ['The nurse is asked to confirm again.', 'L’IDE devra confirmer à nouveau.'],
  chooseNurse: ['Choose another nurse', 'Changer d’IDE'],
})
