import { SECOND } from '@telemed/domain/time'
import type { Mail } from '#platform/mailer'
import type { Services } from '../services'
import { DONE, eachAlone, type Outcome } from './handler'
import { outboxSweep } from './sweep'

/** The pace of every kind of job that ends in a mail. */
export const MAIL_PACE = { batch: 10, everyMs: 5 * SECOND, retryMs: 30 * SECOND }

export async function sendMail({ mailer }: Services, mail: Mail): Promise<Outcome> {
  await mailer(mail)
  return DONE
}

export const mailSweep = outboxSweep({
  kind: 'mail',
  ...MAIL_PACE,
  run: (services, jobs) => eachAlone(jobs, ({ job }) => sendMail(services, job.mail)),
})
