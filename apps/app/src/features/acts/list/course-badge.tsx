import type { ActSummary } from '@telemed/contract/acts'
import { AWAITING_ANSWER, statusAt } from '@telemed/domain/acts/act'
import { isFollowUpDue } from '@telemed/domain/acts/follow-up'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark'
import MessageCircleReply from 'lucide-react-native/icons/message-circle-reply'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { Badge, type BadgeProps } from '@/ui/badge'
import { localDate } from '@/ui/format'
import { Inline } from '@/ui/stack'
import { useAdviceTexts, useConclusionTexts } from '../advice-texts'
import { ActBadge } from './act-badge'

/** Why an act is on someone's list, which its status does not always say. */
export function CourseBadge({ act }: { act: ActSummary }): ReactElement {
  const texts = useAdviceTexts()
  const conclusions = useConclusionTexts()
  const now = useNow()
  const status = statusAt(act, now)
  const isRequester = act.role === 'requester'

  if (isRequester && status === 'answered' && act.conclusion === 'urgent')
    return <Badge tone="danger" icon={TriangleAlert} label={conclusions.urgent} />
  if (isRequester && isFollowUpDue(act, localDate(now)))
    return <Badge tone="warning" icon={CalendarClock} label={texts.followUpDue} />

  const inquiries: Record<string, BadgeProps> = {
    'requester.asked': { tone: 'warning', icon: MessageCircleQuestion, label: texts.toReply },
    'expert.asked': { tone: 'muted', icon: MessageCircleQuestion, label: texts.asked },
    'expert.replied': { tone: 'info', icon: MessageCircleReply, label: texts.replied },
  }
  const inquiry = AWAITING_ANSWER.includes(status) && inquiries[`${act.role}.${act.inquiry}`]
  if (!inquiry) return <ActBadge act={act} />
  return (
    <Inline wrap gap={4} style={{ flexShrink: 1 }}>
      <Badge {...inquiry} />
      <ActBadge act={act} />
    </Inline>
  )
}
