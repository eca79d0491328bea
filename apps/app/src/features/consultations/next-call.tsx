import type { ActSummary } from '@telemed/contract/acts'
import { whyNotJoin } from '@telemed/domain/consultations/join'
import { after, type Instant, MINUTE } from '@telemed/domain/time'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { ActBadge } from '@/features/acts/list/act-badge'
import { useActTexts } from '@/features/acts/texts'
import { JoinButton } from '@/features/call/join-button'
import { patientName } from '@/features/patients/naming'
import { dotted, useFormat } from '@/ui/format'
import { Panel } from '@/ui/section'
import { Text } from '@/ui/text'
import { RADIUS, useColors } from '@/ui/tokens'
import { Touchable } from '@/ui/touchable'
import { useWidth } from '@/ui/width'
import { endOfDay } from '../../ui/wall-time'

/** Of acts in due order: where a patient waits, or else what can start now, what is under way, or what comes later today. */
export function nextCall(acts: ActSummary[], now: Instant): ActSummary | undefined {
  const open = acts.filter((act) => !whyNotJoin(act, now))
  return (
    open.find((act) => act.guestWaiting) ??
    open.find((act) => act.status === 'scheduled') ??
    open.find((act) => now < after(act.dueAt, (act.durationMin ?? 0) * MINUTE)) ??
    acts.find((act) => whyNotJoin(act, now) === 'too_early' && act.dueAt < endOfDay(now))
  )
}

interface NextCallProps {
  act: ActSummary
  isSelected: boolean
  onPress(): void
}

export function NextCall({ act, isSelected, onPress }: NextCallProps): ReactElement {
  const texts = useActTexts()
  const format = useFormat()
  const now = useNow()
  const { primarySoft } = useColors()
  return (
    <Panel>
      <Touchable
        aria-current={isSelected}
        onPress={onPress}
        activeStyle={isSelected ? {} : undefined}
        style={[
          {
            margin: -8,
            marginBottom: -4,
            padding: 8,
            gap: 4,
            alignItems: 'flex-start',
            borderRadius: RADIUS.control,
          },
          isSelected && { backgroundColor: primarySoft },
        ]}
      >
        <Text strong style={{ fontVariant: ['tabular-nums'] }}>
          {dotted(format.moment(act.dueAt, now), act.patient && patientName(act.patient))}
        </Text>
        <Text size="small" color="muted">
          {dotted(texts[act.type], `${act.durationMin} min`)}
        </Text>
        {(act.guestWaiting || act.status === 'in_progress') && <ActBadge act={act} />}
      </Touchable>
      <JoinButton act={act} look={useWidth() === 'phone' ? 'filled' : 'outline'} />
    </Panel>
  )
}
