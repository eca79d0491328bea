import type { Language } from '@telemed/domain/language'
import { sql } from 'kysely'
import { DONE, eachAlone, type Handler } from '#core/outbox/handler'
import { MAIL_PACE, sendMail } from '#core/outbox/mail'
import { isAmong } from '#platform/database/sql'
import { fillMail, type MailTemplate } from '#platform/mailer'
import { awaitsRecipient } from './news'
import { mutedTopicsOf } from './topics'

const TEXTS: Record<Language, MailTemplate> = {
  en: (link) => [
    'An urgent request is waiting for you',
    'A colleague has asked for your opinion on Telemed, and marked the request as urgent. You have not opened it yet:',
    link,
    'It expires 24 hours after it was sent. If you cannot answer, please decline it, so that your colleague can ask someone else.',
    'You can turn these mails off in your profile, under Notifications.',
  ],
  fr: (link) => [
    'Une demande urgente vous attend',
    'Votre avis est demandé en urgence sur Telemed, et vous n’avez pas encore ouvert la demande\u00a0:',
    link,
    'Elle expire 24 heures après son envoi. Si vous ne pouvez pas y répondre, merci de la refuser\u00a0: elle pourra ainsi être adressée à quelqu’un d’autre.',
    'Vous pouvez désactiver ces e-mails dans votre profil, rubrique Notifications.',
  ],
}

/** Clearing the inbox is not seeing the request. */
const hasOpened = sql<boolean>`exists (select from audit_events e
  where e.act_id = acts.id and e.actor_id = notifications.recipient_id and e.action = 'viewed')`

/** Each person who was asked has a job, which comes due if they have had time to see the request. */
export const urgentMails: Handler<'urgentMail'> = {
  kind: 'urgentMail',
  ...MAIL_PACE,
  async run(services, jobs) {
    const { db, clock } = services
    const ids = jobs.map(({ job }) => job.notificationId)
    const unseen = await db
      .selectFrom('notifications')
      .innerJoin('acts', 'acts.id', 'notifications.actId')
      .innerJoin('accounts', 'accounts.id', 'notifications.recipientId')
      .innerJoin('professionals', 'professionals.id', 'notifications.recipientId')
      .select(['notifications.id', 'actId', 'email', 'language', mutedTopicsOf('accounts.id').as('muted')])
      .where(isAmong('notifications.id', ids))
      .where('professionals.status', '=', 'verified')
      .where(awaitsRecipient({ db, now: clock.now() }))
      .where((eb) => eb.not(hasOpened))
      .execute()

    return eachAlone(jobs, async ({ job }) => {
      const row = unseen.find(({ id }) => id === job.notificationId)
      if (!row || row.muted.includes('urgent_mail')) return DONE
      const link = `${services.origin()}/acts/${row.actId}`
      return sendMail(services, fillMail(row.email, TEXTS[row.language], link))
    })
  },
}
