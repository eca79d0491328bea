import type { ActSummary } from '@telemed/contract/acts'
import { type ActStatus, statusAt } from '@telemed/domain/acts/act'
import { msBetween } from '@telemed/domain/time'
import Ban from 'lucide-react-native/icons/ban'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Clock from 'lucide-react-native/icons/clock'
import MailCheck from 'lucide-react-native/icons/mail-check'
import TimerOff from 'lucide-react-native/icons/timer-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { Badge, type BadgeProps } from '@/ui/badge'
import { dotted, useFormat } from '@/ui/format'
import { useActTexts, useStatusTexts } from '../texts'
import { ConsultationBadge } from './consultation-badge'

const OUTCOMES: Partial<Record<ActStatus, Omit<BadgeProps, 'label'>>> = {
  answered: { tone: 'success', icon: MailCheck },
  completed: { tone: 'muted', icon: CircleCheck },
  declined: { tone: 'warning', icon: CircleX },
  expired: { tone: 'warning', icon: TimerOff },
  cancelled: { tone: 'muted', icon: Ban },
}

/** How the act turned out or, while it waits for an answer, how long is left. */
export function ActBadge({ act, showsDeadline }: { act: ActSummary; showsDeadline?: boolean }): ReactElement {
  const texts = useActTexts()
  const statuses = useStatusTexts()
  const format = useFormat()
  const now = useNow()
  const status = statusAt(act, now)
  const outcome = OUTCOMES[status]
  if (outcome) return <Badge {...outcome} label={statuses[status]} />
  if (act.type !== 'expertise') return <ConsultationBadge act={act} />

  const left = format.duration(msBetween(now, act.dueAt))
  const deadline = texts.due(format.moment(act.dueAt, now))
  if (act.urgency === 'urgent')
    return (
      <Badge
        tone="danger"
        icon={TriangleAlert}
        label={dotted(texts.urgent, showsDeadline ? deadline : left)}
      />
    )
  return <Badge tone="muted" icon={Clock} label={showsDeadline ? dotted(texts.routine, deadline) : left} />
}
