import type { CalendarDate } from '../calendar-date'
import { allow, audit, type Decision, notify, refuse } from '../decision'
import { after, DAY, HOUR, type Instant } from '../time'
import type { Act, Participant } from './act'

const MAX_DAYS_AHEAD = 10 * 366

/** The date that it still is somewhere. At its start, nearly everyone is on that date, in daylight. */
export function earliestToday(now: Instant): CalendarDate {
  return after(now, -12 * HOUR).slice(0, 10)
}

export function isFollowUpDate(date: CalendarDate, now: Instant): boolean {
  return date >= earliestToday(now) && date <= after(now, MAX_DAYS_AHEAD * DAY).slice(0, 10)
}

type FollowUp = Pick<Act, 'followUp' | 'followUpOn'>

export function isFollowUpPending({ followUp }: FollowUp): boolean {
  return followUp === 'planned' || followUp === 'due'
}

/** By the viewer's own date, whether or not the notification has gone. */
export function isFollowUpDue(act: FollowUp, today: CalendarDate): boolean {
  return isFollowUpPending(act) && act.followUpOn !== null && act.followUpOn <= today
}

export function announceFollowUp(act: Act, now: Instant): Decision<Act> {
  if (act.followUp !== 'planned' || !isFollowUpDue(act, earliestToday(now))) return allow(act, [])
  return allow({ ...act, followUp: 'due' }, [notify(act.requesterId, 'follow_up_due')])
}

/** Allowed before the date too: the patient may have been seen sooner. */
export function finishFollowUp(act: Act, actor: Participant): Decision<Act> {
  if (actor.role !== 'requester') return refuse('not_your_role')
  if (act.followUp === null) return refuse('no_follow_up')
  return act.followUp === 'done'
    ? allow(act, [])
    : allow({ ...act, followUp: 'done' }, [audit('followed_up')])
}
