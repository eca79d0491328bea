import { experts } from '@telemed/contract/experts'
import type { Absence } from '@telemed/domain/accounts/expert'
import { after, DAY } from '@telemed/domain/time'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { serverNow } from '@/data/clock'
import { useWrite } from '@/data/write'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { Problem } from '@/ui/field'
import { localDate } from '@/ui/format'
import { MomentField } from '@/ui/moment-field'
import { FailureNotice } from '@/ui/notice'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { useExpertTexts } from './texts'

export function AbsenceDialog({
  absence,
  onClose,
}: {
  absence: Absence | null
  onClose(): void
}): ReactElement {
  const texts = useExpertTexts()
  const common = useCommonTexts()
  const write = useWrite()
  const form = useKeptForm('absence', {
    schema: experts.setAbsence.input,
    initial: absence ?? { from: localDate(serverNow()), until: localDate(after(serverNow(), 7 * DAY)) },
    failure: write.failure,
    onValid: (input) => write.run(() => client.experts.setAbsence(input), onClose),
  })
  const { problem: fromProblem, ...from } = form.field('from')
  const { problem: untilProblem, ...until } = form.field('until')
  return (
    <Dialog
      title={texts.absence}
      onClose={onClose}
      action={<Button look="filled" label={common.save} onPress={form.submit} isBusy={write.isBusy} />}
    >
      <Text>{texts.absenceHelp}</Text>
      {form.isRestored && <RestoredNotice />}
      <Inline wrap gap={12}>
        <MomentField {...from} kind="date" label={texts.firstDay} isWrong={!!fromProblem} />
        <MomentField {...until} kind="date" label={texts.lastDay} isWrong={!!untilProblem} />
      </Inline>
      <Problem problem={fromProblem ?? untilProblem} />
      <FailureNotice failure={form.failure} retry={write.retry} />
      {absence && (
        <Inline>
          <Button
            look="quiet"
            label={texts.withdrawAbsence}
            onPress={() => write.run(() => client.experts.clearAbsence(), onClose)}
          />
        </Inline>
      )}
    </Dialog>
  )
}
