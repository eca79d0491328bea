import type { ActSummary } from '@telemed/contract/acts'
import { AWAITING_ANSWER, statusAt } from '@telemed/domain/acts/act'
import { isFollowUpDue } from '@telemed/domain/acts/follow-up'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark'
import MessageCircleReply from 'lucide-react-native/icons/message-circle-reply'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { Badge } from '@/ui/badge'
import { localDate } from '@/ui/format'
import { useAdviceTexts, useConclusionTexts } from './advice-texts'

/** Why an act is on someone's list, when its status does not say. */
export function CourseBadge({ act }: { act: ActSummary }): ReactElement | null {
  const texts = useAdviceTexts()
  const conclusions = useConclusionTexts()
  const now = useNow()
  const status = statusAt(act, now)
  const isRequester = act.role === 'requester'

  if (isRequester && status === 'answered' && act.conclusion === 'urgent')
    return <Badge tone="danger" icon={TriangleAlert} label={conclusions.urgent} />
  if (isRequester && isFollowUpDue(act, localDate(now)))
    return <Badge tone="warning" icon={CalendarClock} label={texts.followUpDue} />
  if (!AWAITING_ANSWER.includes(status) || !act.inquiry) return null
  if (act.inquiry === 'asked')
    return (
      <Badge
        tone={isRequester ? 'warning' : 'muted'}
        icon={MessageCircleQuestion}
        label={isRequester ? texts.toReply : texts.asked}
      />
    )
  return isRequester ? null : <Badge tone="info" icon={MessageCircleReply} label={texts.replied} />
}
