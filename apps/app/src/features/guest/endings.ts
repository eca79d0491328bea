import type { CallEnding } from '@telemed/client/call/call-service'
import type { FailureCode } from '@telemed/client/result'
import type { Visit } from './memory'

/** After these the code opens nothing, so the device forgets it. */
const FINAL = ['finished', 'cancelled', 'cancelledByYou', 'expired', 'nobodyCame', 'newCode'] as const

export type Ending =
  | (typeof FINAL)[number]
  | 'inUse'
  | 'otherWindow'
  | 'nobodyThere'
  | 'lost'
  | 'unreachable'
  | 'tooManyTries'
  | 'left'
  | 'notFreed'

export function isFinal(ending: Ending): boolean {
  return (FINAL as readonly Ending[]).includes(ending)
}

/** What a refusal, or the end of a call, means for someone who had come this far. */
export function endingOf(cause: FailureCode | CallEnding, visit: Visit | null): Ending {
  switch (cause) {
    case 'act_closed':
      return 'finished'
    case 'act_cancelled':
      return 'cancelled'
    case 'act_expired':
    case 'code_expired':
      // Late in a call, a guest is let back in only while a professional is there.
      if (visit?.wasAdmitted) return 'nobodyThere'
      return visit?.step === 'room' ? 'nobodyCame' : 'expired'
    // The code was known, and it or the device's secret no longer is.
    case 'code_replaced':
    case 'not_found':
    case 'signed_out':
      return 'newCode'
    case 'code_in_use':
      return 'inUse'
    case 'replaced':
      return 'otherWindow'
    // `left` gets here only when the browser put the page aside, and then brought it back.
    case 'left':
    case 'lost':
      return 'lost'
    case 'too_fast':
      return 'tooManyTries'
    default:
      return 'unreachable'
  }
}
