import type { ActView } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { Section } from '@/ui/section'
import { Text } from '@/ui/text'
import { useBookingTexts } from './booking-texts'

export function Reason({ act }: { act: ActView }): ReactElement | null {
  const { reason } = useBookingTexts()
  if (!act.question) return null
  return (
    <Section title={reason}>
      <Text selectable>{act.question}</Text>
    </Section>
  )
}
