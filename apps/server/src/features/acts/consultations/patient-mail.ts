import { displayName } from '@telemed/domain/accounts/professional'
import { invitationLink, spacedCode } from '@telemed/domain/consultations/invitation'
import type { Language } from '@telemed/domain/language'
import { after, MINUTE } from '@telemed/domain/time'
import { zonedMoment } from '@telemed/domain/time-zone'
import type { Selectable } from 'kysely'
import type { ActRow } from '#core/access/acts'
import { enqueue } from '#core/outbox/queue'
import { loadIdentity } from '#core/people'
import type { Tx } from '#core/transaction'
import type { Tables } from '#platform/database/tables'

export type Occasion = 'invited' | 'changed' | 'reminder' | 'cancelled'

interface Wording {
  subjects: Record<Occasion, string>
  openings: Record<Occasion, (who: string, when: string) => string>
  how(link: string, code: string): string
}

/** The professional's name, the time and the link: nothing about the patient or the reason. */
const WORDING: Record<Language, Wording> = {
  en: {
    subjects: {
      invited: 'Your video appointment',
      changed: 'New link for your video appointment',
      reminder: 'Your video appointment starts soon',
      cancelled: 'Your video appointment is cancelled',
    },
    openings: {
      invited: (who, when) => `You have a video appointment with ${who} on ${when}.`,
      changed: (who, when) =>
        `Your video appointment with ${who} is on ${when}. Any earlier link no longer works.`,
      reminder: (who, when) => `Your video appointment with ${who} is on ${when}.`,
      cancelled: (who, when) => `Your video appointment with ${who} on ${when} is cancelled.`,
    },
    how: (link, code) =>
      `A few minutes before, open this link on your phone, tablet or computer:\n\n${link}\n\nIf you are asked for a code, it is ${code}. The same link lets you test your camera, or cancel.`,
  },
  fr: {
    subjects: {
      invited: 'Votre rendez-vous vidéo',
      changed: 'Nouveau lien pour votre rendez-vous vidéo',
      reminder: 'Votre rendez-vous vidéo commence bientôt',
      cancelled: 'Votre rendez-vous vidéo est annulé',
    },
    openings: {
      invited: (who, when) => `Vous avez un rendez-vous vidéo avec ${who} le ${when}.`,
      changed: (who, when) =>
        `Votre rendez-vous vidéo avec ${who} a lieu le ${when}. Les liens précédents ne fonctionnent plus.`,
      reminder: (who, when) => `Votre rendez-vous vidéo avec ${who} a lieu le ${when}.`,
      cancelled: (who, when) => `Votre rendez-vous vidéo avec ${who} du ${when} est annulé.`,
    },
    how: (link, code) =>
      `Quelques minutes avant, ouvrez ce lien sur votre téléphone, tablette ou ordinateur\u00a0:\n\n${link}\n\nSi un code vous est demandé, c’est ${code}. Le même lien permet de tester votre caméra, ou d’annuler.`,
  },
}

/** What tells a mail that 0.1.0 queued for a patient from one to an account. */
export const PATIENT_SUBJECTS: string[] = Object.values(WORDING).flatMap(({ subjects }) =>
  Object.values(subjects),
)

export async function mailPatient(
  tx: Tx,
  act: ActRow,
  invitation: Selectable<Tables['invitations']>,
  occasion: Occasion,
): Promise<void> {
  const { patientEmail, code, timeZone, language, issue } = invitation
  if (!patientEmail) return
  const requester = await loadIdentity(tx.db, act.requesterId)
  const { subjects, openings, how } = WORDING[language]
  const isCancelled = occasion === 'cancelled'
  const opening = openings[occasion](displayName(requester), zonedMoment(act.dueAt, timeZone, language))
  const text = isCancelled
    ? opening
    : `${opening}\n\n${how(invitationLink(tx.origin, code), spacedCode(code))}`

  // Loaded on first use, to keep it out of the server's start.
  const { default: ical, ICalCalendarMethod, ICalEventStatus } = await import('ical-generator')
  const calendar = ical({ method: ICalCalendarMethod.PUBLISH, prodId: '//Telemed//Invitation//EN' })
  calendar.createEvent({
    // The same id with a higher sequence makes a calendar move the event, and not add another.
    id: act.id,
    sequence: issue + (isCancelled ? 1 : 0),
    stamp: new Date(tx.now),
    start: new Date(act.dueAt),
    end: new Date(after(act.dueAt, (act.durationMin ?? 0) * MINUTE)),
    summary: `${subjects.invited} · ${displayName(requester)}`,
    description: text,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  })
  const mail = { to: patientEmail, subject: subjects[occasion], text }
  await enqueue(tx, {
    kind: 'mail',
    isForPatient: true,
    mail: occasion === 'reminder' ? mail : { ...mail, calendar: calendar.toString() },
  })
}
