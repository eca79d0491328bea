import type { ActView } from '@telemed/contract/acts'
import { codeWindow, invitationLink } from '@telemed/domain/consultations/invitation'
import { MEASURES } from '@telemed/domain/consultations/measurements'
import { jsonArrayFrom } from 'kysely/helpers/postgres'
import type { ViewerContext } from '#core/access/viewer'
import { person } from '#core/people'
import { instant } from '#platform/database/sql'

type Details = Pick<
  ActView,
  'roomName' | 'inviteCode' | 'inviteExpiresAt' | 'invitation' | 'measurements' | 'incidents'
>

export const NO_DETAILS: Details = {
  roomName: null,
  inviteCode: null,
  inviteExpiresAt: null,
  invitation: null,
  measurements: [],
  incidents: [],
}

/** What only a consultation has, for a reader who sees its case. The invitation is the requester's to pass on. */
export async function presentDetails(
  ctx: ViewerContext & { origin: string },
  act: Pick<ActView, 'id' | 'role' | 'dueAt'>,
): Promise<Details> {
  const { code, deviceHash, measurements, incidents, ...contact } = await ctx.db
    .selectFrom('invitations')
    .select(['code', 'deviceHash', 'patientEmail', 'patientPhone', 'timeZone'])
    .select((eb) => [
      jsonArrayFrom(
        eb
          .selectFrom('measurements')
          .select([
            'id',
            ...MEASURES,
            instant('takenAt').as('takenAt'),
            person('measurements.authorId').as('author'),
          ])
          .where('actId', '=', act.id)
          .orderBy('seq'),
      ).as('measurements'),
      jsonArrayFrom(
        eb
          .selectFrom('incidents')
          .select([
            'id',
            'seconds',
            'recovered',
            instant('startedAt').as('startedAt'),
            person('incidents.reporterId').as('reporter'),
          ])
          .where('actId', '=', act.id)
          .orderBy('incidents.startedAt'),
      ).as('incidents'),
    ])
    .where('actId', '=', act.id)
    .executeTakeFirstOrThrow()

  const details = { ...NO_DETAILS, roomName: act.id, measurements, incidents }
  if (act.role !== 'requester') return details
  const invitation = { ...contact, link: invitationLink(ctx.origin, code), isInUse: deviceHash !== null }
  return { ...details, inviteCode: code, inviteExpiresAt: codeWindow(act).closesAt, invitation }
}
