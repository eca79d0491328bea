import { type Effect, notify } from '../decision'
import { DAY, HOUR } from '../time'
import type { Act, Urgency } from './act'

/** How long before its deadline both sides hear that a request is still unanswered. */
export const REMINDER_LEAD_MS: Record<Urgency, number> = { urgent: 6 * HOUR, routine: 2 * DAY }

/** `candidateIds` are the members of the network who may still accept. */
export function deadlineReminders(act: Act, candidateIds: string[]): Effect[] {
  return [
    ...(act.expertId ? [act.expertId] : candidateIds).map((id) => notify(id, 'answer_due_soon')),
    notify(act.requesterId, act.inquiry === 'asked' ? 'reply_due_soon' : 'still_unanswered'),
  ]
}
