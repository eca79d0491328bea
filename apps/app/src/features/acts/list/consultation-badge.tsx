import type { ActSummary } from '@telemed/contract/acts'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CircleX from 'lucide-react-native/icons/circle-x'
import Clock from 'lucide-react-native/icons/clock'
import PenLine from 'lucide-react-native/icons/pen-line'
import UserCheck from 'lucide-react-native/icons/user-check'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { Badge } from '@/ui/badge'
import { defineTexts } from '@/ui/language'
import { useStatusTexts } from '../texts'

const useTexts = defineTexts({
  waiting: ['Patient is waiting', 'Le patient attend'],
  nurseJoined: ['Nurse has joined', 'Démarrée par l’IDE'],
  reportDue: ['Report due', 'Compte rendu à faire'],
  nursePending: ['Nurse pending', 'IDE à confirmer'],
  nurseDeclined: ['Nurse declined', 'IDE à remplacer'],
  toConfirm: ['To confirm', 'À confirmer'],
})

/** What matters most about an open consultation, to this reader. */
export function ConsultationBadge({ act }: { act: ActSummary }): ReactElement {
  const texts = useTexts()
  const statuses = useStatusTexts()
  const isNurse = act.role === 'nurse'
  if (act.guestWaiting) return <Badge tone="success" icon={UserCheck} label={texts.waiting} />
  if (act.requesterAwaited && !isNurse)
    return <Badge tone="success" icon={UserCheck} label={texts.nurseJoined} />
  if (act.status === 'in_progress')
    return isNurse ? (
      <Badge tone="info" icon={Video} label={statuses.in_progress} />
    ) : (
      <Badge tone="warning" icon={PenLine} label={texts.reportDue} />
    )
  if (act.nurseStatus === 'invited')
    return <Badge tone="warning" icon={Clock} label={isNurse ? texts.toConfirm : texts.nursePending} />
  if (act.nurseStatus === 'declined')
    return <Badge tone="warning" icon={CircleX} label={isNurse ? statuses.declined : texts.nurseDeclined} />
  return <Badge tone="muted" icon={CalendarClock} label={statuses.scheduled} />
}
