import { after, HOUR } from '@telemed/domain/time'
import type { Mail } from '#platform/mailer'
import type { Clinic } from '../clinic'

/** Leaves a mail in the outbox as a mail server that is down would. */
export function holdUpMail({ db, clock }: Clinic, mail: Mail) {
  const now = clock.now()
  return db
    .insertInto('outbox')
    .values({
      job: { kind: 'mail', mail },
      attempts: 8,
      failure: 'ESOCKET',
      runAt: after(now, HOUR),
      createdAt: now,
    })
    .execute()
}
