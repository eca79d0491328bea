import type { ImportView } from '@telemed/contract/patient-imports'
import { LIST_FIELDS, type ListField } from '@telemed/domain/patients/import/terms'
import { type ReactElement, useState } from 'react'
import { Choice } from '@/ui/choice'
import { Dialog } from '@/ui/dialog'
import { dotted } from '@/ui/format'
import { List, Row } from '@/ui/list'
import { Disclosure, Section } from '@/ui/section'
import { Text } from '@/ui/text'
import type { ChoicesProps } from './reading-choices'
import { useFieldTexts, useImportTexts } from './texts'

type Column = ImportView['columns'][number]

export function ColumnMapping({ view, choices, onChoose }: ChoicesProps): ReactElement | null {
  const texts = useImportTexts()
  const fields = useFieldTexts()
  const [edited, setEdited] = useState<Column | null>(null)
  if (view.columns.length === 0) return null

  const nameOf = ({ column, header }: Column): string => header || texts.column(column)
  function assign({ column, field: before }: Column, field: ListField | 'none'): void {
    setEdited(null)
    const columns = {
      ...choices.columns,
      ...(before && { [before]: '-' }),
      ...(field !== 'none' && { [field]: column }),
    }
    onChoose({ ...choices, columns })
  }
  const list = (columns: Column[]): ReactElement => (
    <List>
      {columns.map((column) => (
        <Row
          key={column.column}
          title={nameOf(column)}
          subtitle={column.sample}
          trailing={
            <Text size="small" strong color="primary">
              {column.field ? fields[column.field] : texts.notImported}
            </Text>
          }
          onPress={() => setEdited(column)}
        />
      ))}
    </List>
  )

  // When a column is missing, it is among those that were not read.
  const showsAll = view.problems.some(({ code }) => code === 'missing_column' || code === 'no_header')
  const unread = showsAll ? [] : view.columns.filter(({ field }) => !field)
  return (
    <Section title={texts.columns}>
      <Text size="small" color="muted">
        {texts.columnsHelp}
      </Text>
      {list(view.columns.filter((column) => !unread.includes(column)))}
      {unread.length > 0 && (
        <Disclosure title={texts.unreadColumns} summary={String(unread.length)}>
          {list(unread)}
        </Disclosure>
      )}
      {edited && (
        <Dialog title={dotted(nameOf(edited), edited.sample)} onClose={() => setEdited(null)}>
          <Choice<ListField | 'none'>
            isFinal
            label={texts.holds}
            options={[
              ...LIST_FIELDS.map((value) => ({ value, label: fields[value] })),
              { value: 'none', label: texts.notImported },
            ]}
            value={edited.field ?? 'none'}
            onChange={(field) => assign(edited, field)}
          />
        </Dialog>
      )}
    </Section>
  )
}
