import type { SecondFactorAction } from '@telemed/domain/audit'
import type { Language } from '@telemed/domain/language'
import type { MailTemplate } from '#platform/mailer'

const IF_NOT_YOU: Record<Language, string> = {
  en: 'If you did not expect this, change your password and tell the operator of this service at once:',
  fr: 'Si vous n’en êtes pas à l’origine, changez votre mot de passe et prévenez sans attendre l’opérateur de ce service\u00a0:',
}

type Wording = [subject: string, text: string]

function notice(en: Wording, fr: Wording): Record<Language, MailTemplate> {
  return { en: (link) => [...en, IF_NOT_YOU.en, link], fr: (link) => [...fr, IF_NOT_YOU.fr, link] }
}

export const SECOND_FACTOR_MAILS = {
  second_factor_enabled: notice(
    [
      'Two-step verification is on',
      'Signing in to Telemed now takes a code from your authenticator app. Your other devices were signed out.',
    ],
    [
      'La double authentification est activée',
      'La connexion à Telemed demande désormais un code de votre application d’authentification. Vos autres appareils ont été déconnectés.',
    ],
  ),
  second_factor_replaced: notice(
    [
      'Your authenticator app was changed',
      'Your earlier app and recovery codes no longer sign you in to Telemed. Your other devices were signed out.',
    ],
    [
      'Votre application d’authentification a été changée',
      'Votre ancienne application et vos anciens codes de secours ne donnent plus accès à Telemed. Vos autres appareils ont été déconnectés.',
    ],
  ),
  second_factor_disabled: notice(
    ['Two-step verification is off', 'Your password alone now signs you in to Telemed.'],
    [
      'La double authentification est désactivée',
      'Votre mot de passe suffit désormais pour vous connecter à Telemed.',
    ],
  ),
  second_factor_reset: notice(
    [
      'Your two-step verification was reset',
      'The operator reset it, and all your devices were signed out. Sign in to Telemed with your password, then set it up again.',
    ],
    [
      'Votre double authentification a été réinitialisée',
      'L’opérateur l’a réinitialisée, et tous vos appareils ont été déconnectés. Connectez-vous à Telemed avec votre mot de passe, puis configurez-la de nouveau.',
    ],
  ),
  recovery_codes_renewed: notice(
    ['You have new recovery codes', 'Your earlier recovery codes for Telemed no longer work.'],
    ['Vous avez de nouveaux codes de secours', 'Vos anciens codes de secours Telemed ne fonctionnent plus.'],
  ),
  recovery_code_used: notice(
    [
      'A recovery code was used',
      'One of your recovery codes was used to sign in to Telemed. Your profile shows how many are left.',
    ],
    [
      'Un code de secours a été utilisé',
      'Un de vos codes de secours a servi à une connexion à Telemed. Votre profil indique combien il en reste.',
    ],
  ),
} satisfies Record<SecondFactorAction, unknown>
