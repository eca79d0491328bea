import type { ImportView } from '@telemed/contract/patient-imports'
import { DATE_ORDERS } from '@telemed/domain/patients/import/terms'
import type { ReactElement } from 'react'
import { Checkbox, Choice } from '@/ui/choice'
import { useFormat } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Text } from '@/ui/text'
import { useProblemSentence } from './problem-texts'
import { useDateBasisTexts, useImportTexts } from './texts'
import type { Choices } from './use-import'

export interface ChoicesProps {
  view: ImportView
  choices: Choices
  onChoose(choices: Choices): void
}

/** What concerns the whole file: its sheet, its dates, and a sex that is not given. */
export function ReadingChoices({ view, choices, onChoose }: ChoicesProps): ReactElement {
  const texts = useImportTexts()
  const bases = useDateBasisTexts()
  const sentence = useProblemSentence()
  const format = useFormat()
  const { sheets, problems, dates } = view
  const isDateOpen = problems.some(({ code }) => code === 'date_order')
  const general = problems.filter(({ row, code }) => row === null && code !== 'date_order').map(sentence)

  return (
    <>
      {general.length > 0 && <Notice tone="warning" text={general.join('\n')} />}
      {sheets.length > 1 && (
        <Choice
          label={texts.sheet}
          options={sheets.map((label, index) => ({ value: index + 1, label }))}
          value={choices.sheet ?? view.sheet}
          onChange={(sheet) => onChoose({ sheet })}
        />
      )}
      {(dates.example || isDateOpen) && (
        <Section title={texts.birthDates}>
          {isDateOpen ? (
            <Notice tone="warning" text={bases[dates.basis]} />
          ) : (
            dates.example && (
              <Text>
                {`${texts.readAs(dates.example.written, format.date(dates.example.read))} ${bases[dates.basis]}`.trim()}
              </Text>
            )
          )}
          {dates.basis !== 'plain' && (
            <Choice
              label={texts.dateOrder}
              isLabelHidden
              options={DATE_ORDERS.map((value) => ({
                value,
                label: texts[value],
                hint: texts[`${value}Hint`],
              }))}
              value={choices.dateOrder ?? dates.order ?? undefined}
              onChange={(dateOrder) => onChoose({ ...choices, dateOrder })}
            />
          )}
        </Section>
      )}
      {(choices.unknownSex || problems.some(({ code }) => code === 'unknown_sex')) && (
        <Checkbox
          label={texts.sexAsOther}
          hint={texts.sexAsOtherHint}
          value={choices.unknownSex === 'other'}
          onChange={(isTicked) => onChoose({ ...choices, unknownSex: isTicked ? 'other' : undefined })}
        />
      )}
    </>
  )
}
