import type { Language } from '@telemed/domain/language'
import { enqueue } from '#core/outbox/queue'
import type { Tx } from '#core/transaction'
import { fillMail, type MailTemplate } from '#platform/mailer'
import { SECOND_FACTOR_MAILS } from './second-factor/mails'

/** No mail quotes what a stranger typed into a form, so none can carry a stranger's message. */
const MAILS = {
  confirm: {
    en: (link) => [
      'Confirm your e-mail address',
      'Welcome to Telemed. Please confirm that this address is yours:',
      link,
      'The link works for 7 days. If you did not register, ignore this message.',
    ],
    fr: (link) => [
      'Confirmez votre adresse e-mail',
      'Bienvenue sur Telemed. Merci de confirmer que cette adresse est bien la vôtre\u00a0:',
      link,
      'Le lien est valable 7 jours. Si vous n’avez pas créé de compte, ignorez ce message.',
    ],
  },
  reset: {
    en: (link) => [
      'Reset your Telemed password',
      'Choose a new password here:',
      link,
      'The link works once, for 30 minutes. If you did not ask for it, ignore this message: your password stays as it is.',
    ],
    fr: (link) => [
      'Réinitialisez votre mot de passe Telemed',
      'Choisissez un nouveau mot de passe ici\u00a0:',
      link,
      'Le lien est valable une fois, pendant 30 minutes. Si vous n’avez rien demandé, ignorez ce message\u00a0: votre mot de passe reste inchangé.',
    ],
  },
  verified: {
    en: (link) => ['Your Telemed account is verified', 'You can now ask and answer colleagues:', link],
    fr: (link) => [
      'Votre compte Telemed est vérifié',
      'Vous pouvez maintenant solliciter vos collègues et leur répondre\u00a0:',
      link,
    ],
  },
  ...SECOND_FACTOR_MAILS,
} satisfies Record<string, Record<Language, MailTemplate>>

export async function mailAccount(
  tx: Tx,
  accountId: string,
  kind: keyof typeof MAILS,
  link: string,
): Promise<void> {
  const { email, language } = await tx.db
    .selectFrom('accounts')
    .select(['email', 'language'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow()
  await enqueue(tx, { kind: 'mail', accountId, mail: fillMail(email, MAILS[kind][language], link) })
}
