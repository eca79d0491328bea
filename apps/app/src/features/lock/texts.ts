import { defineTexts } from '@/ui/language'

export const useLockTexts = defineTexts({
  title: ['Telemed is locked', 'Telemed est verrouillé'],
  intro: [
    'It locks after five minutes away, to protect your patients.',
    'L’application se verrouille après cinq minutes d’absence, pour protéger vos patients.',
  ],
  unlock: ['Unlock', 'Déverrouiller'],
  prompt: ['Unlock Telemed', 'Déverrouiller Telemed'],
  inCall: [
    'Your call goes on, and the others can still see and hear you. Signing in again or signing out ends it.',
    'Votre appel continue : les autres vous voient et vous entendent toujours. Vous reconnecter ou vous déconnecter y met fin.',
  ],
  failed: [
    'The phone could not confirm that it is you. Try again, or use your Telemed password.',
    'Le téléphone n’a pas pu confirmer votre identité. Réessayez, ou utilisez votre mot de passe Telemed.',
  ],
  noPasscode: [
    'This phone has no passcode. Use your Telemed password, then set a passcode in the phone’s settings.',
    'Ce téléphone n’a pas de code. Utilisez votre mot de passe Telemed, puis définissez un code dans les réglages du téléphone.',
  ],
  usePassword: ['Sign in again with my password', 'Me reconnecter avec mon mot de passe'],
  unreachable: [
    'Signing in needs the server, which is out of reach. Try again once you are online.',
    'La connexion passe par le serveur, qui est injoignable. Réessayez une fois en ligne.',
  ],
  signOut: ['Sign out', 'Se déconnecter'],
  unsent: [
    'Some messages or drafts were not sent yet. Signing out deletes them.',
    'Des messages ou des brouillons n’ont pas encore été envoyés. La déconnexion les supprime.',
  ],
  signOutAnyway: ['Delete them and sign out', 'Les supprimer et me déconnecter'],
})
