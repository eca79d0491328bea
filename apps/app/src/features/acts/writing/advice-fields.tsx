import { CONCLUSIONS, type Conclusion } from '@telemed/domain/acts/act'
import { isCalendarDate } from '@telemed/domain/calendar-date'
import { after, DAY } from '@telemed/domain/time'
import type { ReactElement } from 'react'
import { serverNow } from '@/data/clock'
import { Checkbox, Choice } from '@/ui/choice'
import { Problem } from '@/ui/field'
import type { FieldBinding } from '@/ui/form'
import { localDate, useFormat } from '@/ui/format'
import { MomentField } from '@/ui/moment-field'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useAdviceTexts, useConclusionTexts } from '../advice-texts'

const USUAL_FOLLOW_UP_MS = 30 * DAY

interface AdviceFieldsProps {
  conclusion: FieldBinding<Conclusion | null>
  /** Null when none is asked for, and empty while it is being typed. */
  followUpOn: FieldBinding<string | null>
}

export function AdviceFields({ conclusion, followUpOn }: AdviceFieldsProps): ReactElement {
  const texts = useAdviceTexts()
  const format = useFormat()
  const conclusions = useConclusionTexts()
  return (
    <>
      <Choice<Conclusion | 'none'>
        label={texts.conclusion}
        value={conclusion.value ?? 'none'}
        onChange={(chosen) => conclusion.onChange(chosen === 'none' ? null : chosen)}
        options={[
          { value: 'none', label: texts.noConclusion },
          ...CONCLUSIONS.map((value) => ({ value, label: conclusions[value] })),
        ]}
      />
      <Checkbox
        label={texts.askFollowUp}
        hint={texts.askFollowUpHint}
        value={followUpOn.value !== null}
        onChange={(isAsked) =>
          followUpOn.onChange(isAsked ? localDate(after(serverNow(), USUAL_FOLLOW_UP_MS)) : null)
        }
      />
      {followUpOn.value !== null && (
        <Stack gap={4}>
          <Inline style={{ maxWidth: 240 }}>
            <MomentField
              kind="date"
              label={texts.followUpDate}
              ref={followUpOn.ref}
              value={followUpOn.value}
              onChange={followUpOn.onChange}
              isWrong={followUpOn.problem !== undefined}
            />
          </Inline>
          {/* The browser writes the field in its own order, which may put the month first. */}
          {isCalendarDate(followUpOn.value) && !followUpOn.problem && (
            <Text size="small" color="muted">
              {format.date(followUpOn.value)}
            </Text>
          )}
          <Problem problem={followUpOn.problem} />
        </Stack>
      )}
    </>
  )
}
