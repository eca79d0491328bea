import { defineTexts } from '@/ui/language'

export const useProfessionTexts = defineTexts({
  physician: ['Physician', 'Médecin'],
  nurse: ['Nurse', 'Infirmier ou infirmière'],
  other: ['Other', 'Autre'],
})

export const useProfileTexts = defineTexts({
  profile: ['Profile', 'Profil'],
  setupTitle: ['Profile setup', 'Configuration du profil'],
  setupIntro: [
    'Tell colleagues what they can ask you about. You can change this later.',
    'Indiquez à vos collègues sur quoi vous solliciter. Vous pourrez le modifier plus tard.',
  ],
  finishSetup: ['Continue', 'Continuer'],
  firstName: ['First name', 'Prénom'],
  lastName: ['Last name', 'Nom'],
  profession: ['Profession', 'Profession'],
  professionalId: ['Professional ID (RPPS)', 'Numéro RPPS'],
  idHint: ['11 digits.', '11 chiffres.'],
  idFailsCheck: [
    'This number fails its check digit. Look at it again: if it is right, the operator will check it by hand.',
    'La clé de contrôle de ce numéro est incorrecte. Relisez-le : s’il est exact, l’opérateur le vérifiera manuellement.',
  ],
  identity: ['Identity', 'Identité'],
  editIdentity: ['Edit identity', 'Modifier l’identité'],
  needsApproval: [
    'A change waits for the operator’s approval. Your verified details stay in force meanwhile.',
    'Toute modification attend l’accord de l’opérateur. D’ici là, votre identité vérifiée reste en vigueur.',
  ],
  changeRequested: ['Waiting for the operator’s approval', 'En attente de l’accord de l’opérateur'],
  withdraw: ['Withdraw', 'Retirer la demande'],
  competences: ['Competences', 'Compétences'],
  searchCompetences: ['Search specialties and skills', 'Spécialité ou compétence'],
  noCompetences: [
    'Colleagues find you by your competences.',
    'Vos collègues vous trouvent grâce à vos compétences.',
  ],
  noMatch: ['No specialty or skill matches.', 'Aucune spécialité ou compétence ne correspond.'],
  specialty: ['Specialty', 'Spécialité'],
  skill: ['Skill', 'Compétence'],
  availability: ['Availability', 'Disponibilité'],
  acceptsExpertise: ['Accept tele-expertise requests', 'Accepter les demandes de téléexpertise'],
  acceptsHint: [
    'Turning this off blocks new requests only.',
    'Désactiver bloque seulement les nouvelles demandes.',
  ],
  accepting: ['Accepting requests', 'Accepte les demandes'],
  notAccepting: ['Not accepting requests', 'N’accepte pas de demandes'],
  pending: ['Waiting for verification', 'En attente de vérification'],
  pendingHelp: [
    'The operator is checking your professional ID. We will write to you when your account is ready.',
    'L’opérateur vérifie votre numéro RPPS. Nous vous écrirons dès que votre compte sera prêt.',
  ],
  suspended: ['Your account is suspended', 'Votre compte est suspendu'],
  suspendedHelp: ['Contact the operator of this service.', 'Contactez l’opérateur de ce service.'],
  unconfirmed: [
    (email: string) => `Confirm your address with the link that we sent to ${email}.`,
    (email: string) => `Confirmez votre adresse avec le lien envoyé à ${email}.`,
  ],
  resend: ['Send it again', 'Renvoyer le lien'],
  resent: ['A new link is on its way.', 'Un nouveau lien vient de partir.'],
})
