import { MIN_PASSWORD_LENGTH } from '@telemed/contract/accounts'
import { defineTexts } from '@/ui/language'

export const useAccountTexts = defineTexts({
  email: ['E-mail', 'E-mail'],
  password: ['Password', 'Mot de passe'],
  newPassword: ['New password', 'Nouveau mot de passe'],
  currentPassword: ['Current password', 'Mot de passe actuel'],
  passwordHint: [
    `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
    `Au moins ${MIN_PASSWORD_LENGTH} caractères. Quelques mots sans rapport font l’affaire.`,
  ],
  signIn: ['Sign in', 'Se connecter'],
  signInIntro: [
    'Secure tele-expertise for health professionals.',
    'La téléexpertise sécurisée des professionnels de santé.',
  ],
  ownDevice: ['This is my own device', 'Cet appareil est le mien'],
  ownDeviceHint: [
    'Stay signed in for 30 days. Otherwise you are signed out after 30 idle minutes.',
    'La session dure 30 jours. Sinon, elle se ferme après 30 minutes d’inactivité.',
  ],
  appCode: ['6-digit code', 'Code à 6 chiffres'],
  appCodeHint: ['From your authenticator app.', 'Il s’affiche dans votre application d’authentification.'],
  recoveryCode: ['Recovery code', 'Code de secours'],
  recoveryCodeHint: [
    'If you have lost these too, ask the operator for a reset.',
    'Si vous les avez aussi perdus, demandez une réinitialisation à l’opérateur.',
  ],
  useRecoveryCode: ['Use a recovery code', 'Utiliser un code de secours'],
  useAppCode: ['Use the app’s code', 'Utiliser le code de l’application'],
  signInUnavailable: ['Sign-in unavailable, retry', 'Connexion indisponible, réessayez'],
  sessionEnded: [
    'You were signed out. Your drafts and unsent messages are kept for your next sign-in.',
    'Votre session a pris fin. Vos brouillons et messages non envoyés vous attendent à votre prochaine connexion.',
  ],
  forgotPassword: ['Forgot password', 'Mot de passe oublié'],
  forgotIntro: [
    'We will send you a link to choose a new one.',
    'Nous vous enverrons un lien pour en choisir un nouveau.',
  ],
  sendLink: ['Send the link', 'Envoyer le lien'],
  notSent: ['Not sent', 'Non envoyé'],
  linkSent: ['Check your mail', 'Consultez votre messagerie'],
  linkSentHelp: [
    (email: string) => `If ${email} has an account, a link is on its way. It works for 30 minutes.`,
    (email: string) =>
      `Si un compte existe pour ${email}, un lien vient de partir. Il est valable 30 minutes.`,
  ],
  patientWithCode: ['I am a patient with a code', 'Je suis patient et j’ai un code'],
  backToSignIn: ['Back to sign in', 'Retour à la connexion'],
  register: ['Create an account', 'Créer un compte'],
  registerIntro: [
    'The operator checks your professional ID before you can ask or answer.',
    'L’opérateur vérifie votre numéro RPPS avant que vous puissiez demander ou rendre un avis.',
  ],
  resetTitle: ['Choose a new password', 'Choisissez un nouveau mot de passe'],
  setPassword: ['Set password', 'Définir le mot de passe'],
  resetDone: [
    'Your password is changed, and every device is signed out.',
    'Votre mot de passe est modifié, et tous vos appareils sont déconnectés.',
  ],
  confirmTitle: ['Confirm your e-mail address', 'Confirmez votre adresse e-mail'],
  confirmEmail: ['Confirm', 'Confirmer'],
  confirmDone: ['Your address is confirmed.', 'Votre adresse est confirmée.'],
  setupTitle: ['Create the operator', 'Créer le compte opérateur'],
  setupIntro: [
    'The operator verifies professionals, and can read no clinical content.',
    'L’opérateur vérifie les professionnels, et n’a accès à aucun contenu clinique.',
  ],
  proceed: ['Continue', 'Continuer'],
  changePassword: ['Change password', 'Changer de mot de passe'],
  passwordChanged: [
    'Password changed. Your other devices are signed out.',
    'Mot de passe modifié. Vos autres appareils sont déconnectés.',
  ],
  signOut: ['Sign out', 'Se déconnecter'],
  unsentTitle: ['Sign out and lose unsent work?', 'Se déconnecter et perdre ce qui n’est pas envoyé ?'],
  unsentText: [
    'Some of what you wrote has not reached the server. Signing out removes it from this device.',
    'Une partie de ce que vous avez écrit n’a pas atteint le serveur. La déconnexion l’efface de cet appareil.',
  ],
  language: ['Language', 'Langue'],
  account: ['Account', 'Compte'],
})
