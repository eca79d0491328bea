import { isAbsentBetween } from '@telemed/domain/accounts/expert'
import { displayName } from '@telemed/domain/accounts/professional'
import type { Urgency } from '@telemed/domain/acts/act'
import { TIME_TO_ANSWER_MS } from '@telemed/domain/acts/request-expertise'
import { after } from '@telemed/domain/time'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { useAbsenceInWords, useExpertTexts } from '@/features/experts/texts'
import { localDate } from '@/ui/format'
import { Notice } from '@/ui/notice'
import type { Addressee } from './addressee-picker'

/** What to know of the addressee while writing to them. */
export function AddresseeNotes({ expert, network, urgency }: Addressee & { urgency: Urgency }): ReactElement {
  const texts = useExpertTexts()
  const inWords = useAbsenceInWords()
  const now = useNow()
  const guidance = (expert ?? network)?.requestGuidance
  const absence = expert?.absence
  const isAway =
    absence && isAbsentBetween(absence, localDate(now), localDate(after(now, TIME_TO_ANSWER_MS[urgency])))
  return (
    <>
      {isAway && <Notice tone="warning" title={inWords(absence)} text={texts.mayExpire} />}
      {guidance ? (
        <Notice
          tone="info"
          title={texts.needs(expert ? displayName(expert) : (network?.name ?? ''))}
          text={guidance}
        />
      ) : null}
    </>
  )
}
