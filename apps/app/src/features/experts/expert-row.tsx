import type { ColleagueView } from '@telemed/contract/directory'
import { MINUTE } from '@telemed/domain/time'
import CalendarOff from 'lucide-react-native/icons/calendar-off'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { ColleagueRow } from '@/features/directory/colleague-row'
import { Badge } from '@/ui/badge'
import { localDate, useFormat } from '@/ui/format'
import type { RowProps } from '@/ui/list'
import { useAbsenceInWords, useExpertTexts } from './texts'

export function ExpertRow({ expert, ...row }: { expert: ColleagueView } & Partial<RowProps>): ReactElement {
  const texts = useExpertTexts()
  const inWords = useAbsenceInWords()
  const format = useFormat()
  const today = localDate(useNow())
  const { absence, medianAnswerMinutes: minutes } = expert
  return (
    <ColleagueRow
      {...row}
      colleague={expert}
      trailing={
        <>
          {typeof minutes === 'number' && (
            <Badge tone="muted" icon={Timer} label={texts.answersIn(format.duration(minutes * MINUTE))} />
          )}
          {absence && absence.until >= today && (
            <Badge
              tone={absence.from <= today ? 'warning' : 'muted'}
              icon={CalendarOff}
              label={inWords(absence)}
            />
          )}
        </>
      }
    />
  )
}
