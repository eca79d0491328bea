import type { ActSummary } from '@telemed/contract/acts'
import { displayName } from '@telemed/domain/accounts/professional'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Users from 'lucide-react-native/icons/users'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { patientName } from '@/features/patients/naming'
import { dotted, useFormat } from '@/ui/format'
import { Row, type RowProps } from '@/ui/list'
import { useOutline } from '../network-request'
import { useActTexts } from '../texts'
import { CourseBadge } from './course-badge'

export const ACT_ICONS = { expertise: Stethoscope, teleconsultation: Video, assisted: Users }

interface ActRowProps extends Pick<RowProps, 'isSelected' | 'onPress'> {
  act: ActSummary
  /** A worklist needs no dates. A patient's file needs no name. */
  context: 'worklist' | 'history' | 'file'
}

export function ActRow({ act, context, ...row }: ActRowProps): ReactElement {
  const texts = useActTexts()
  const format = useFormat()
  const now = useNow()
  const describe = useOutline()
  const outline = act.outline && describe(act.outline)
  const asked = act.expert ? displayName(act.expert) : act.networkName
  const other =
    act.role === 'requester' ? asked && texts.askedOf(asked) : texts.opinionFor(displayName(act.requester))
  const name = act.patient && context !== 'file' ? patientName(act.patient) : null
  const request = dotted(
    other,
    outline?.documents,
    context !== 'worklist' && format.briefMoment(act.createdAt, now),
  )
  const consultation = dotted(
    format.moment(act.dueAt, now),
    name && texts[act.type === 'assisted' ? 'assistedInShort' : 'teleconsultationInShort'],
    act.role === 'nurse' && displayName(act.requester),
  )
  return (
    <Row
      {...row}
      icon={ACT_ICONS[act.type]}
      title={name ?? outline?.patient ?? texts[act.type]}
      subtitle={act.type === 'expertise' ? request : consultation}
      badge={<CourseBadge act={act} />}
    />
  )
}
