import type { ImportProblem, ImportView } from '@telemed/contract/patient-imports'
import { type ReactElement, useState } from 'react'
import { Button } from '@/ui/button'
import { Choice } from '@/ui/choice'
import { dotted } from '@/ui/format'
import { List } from '@/ui/list'
import { Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { patientName, usePatientLine } from '../naming'
import { PatientForm } from '../patient-form'
import { useProblemSentence } from './problem-texts'
import { useImportTexts } from './texts'

const PAGE = 20
const KINDS = ['left_out', 'imported', 'duplicate', 'new'] as const
type Kind = (typeof KINDS)[number]

interface Line {
  row: number
  name: string
  sentences: string[]
  patientId?: string | null | undefined
  typed?: ImportProblem['typed']
}

/** A line for each row of one kind, with all that is said of it. Of new patients, only the first `limit`. */
function useLines(view: ImportView): (kind: Kind, limit: number) => Line[] {
  const sentence = useProblemSentence()
  const patientLine = usePatientLine()
  return (kind, limit) => {
    const lines = new Map<number, Line>()
    for (const patient of kind === 'new' ? view.patients.slice(0, limit) : []) {
      const { row, id: patientId } = patient
      const contact = dotted(patient.healthInsuranceNumber, patient.phone, patient.email)
      lines.set(row, {
        row,
        patientId,
        name: patientName(patient),
        sentences: [patientLine(patient), contact],
      })
    }
    for (const problem of view.problems.filter(({ outcome }) => outcome === kind)) {
      const { name, patientId, typed } = problem
      const row = problem.row ?? 0
      const earlier = lines.get(row) ?? { row, name, patientId, typed, sentences: [] }
      lines.set(row, { ...earlier, sentences: [...earlier.sentences, sentence(problem)] })
    }
    return [...lines.values()]
  }
}

/** The rows of the file, by what becomes of them. After the import, one that was left out can be finished here. */
export function Rows({
  view,
  onOpen,
}: {
  view: ImportView
  onOpen(patientId: string): void
}): ReactElement | null {
  const texts = useImportTexts()
  const common = useCommonTexts()
  const linesOf = useLines(view)
  const [chosen, setChosen] = useState<Kind | null>(null)
  const [shown, setShown] = useState(PAGE)
  const [editedRow, setEditedRow] = useState<number | null>(null)
  const [finished, setFinished] = useState<Record<number, string>>({})

  const { counts, dryRun } = view
  const totals = {
    left_out: counts.leftOut,
    imported: counts.warned,
    duplicate: counts.duplicates,
    new: counts.added,
  }
  const kinds = KINDS.filter((one) =>
    one === 'new' ? totals.new > 0 : view.problems.some(({ outcome }) => outcome === one),
  )
  const kind = kinds.find((one) => one === chosen) ?? kinds[0]
  if (!kind) return null

  // One more than is shown, to tell whether there are more.
  const lines = linesOf(kind, shown + 1)

  function action({ row, patientId }: Line): ReactElement | null {
    const fileId = finished[row] ?? (kind === 'left_out' ? null : patientId)
    if (fileId) return <Button look="quiet" label={texts.openFile} onPress={() => onOpen(fileId)} />
    if (dryRun || kind !== 'left_out') return null
    // One form at a time, so that nothing typed is lost.
    if (editedRow !== null) return null
    return <Button look="quiet" label={texts.finish} onPress={() => setEditedRow(row)} />
  }

  return (
    <Section title={texts.rowsOfFile}>
      {editedRow === null && (
        <Choice
          label={texts.rowsOfFile}
          isLabelHidden
          options={kinds.map((value) => ({ value, label: texts[value](totals[value]) }))}
          value={kind}
          onChange={(next) => {
            setChosen(next)
            setShown(PAGE)
          }}
        />
      )}
      {kind === 'left_out' && (
        <Text size="small" color="muted">
          {dryRun ? texts.leftOutBefore : texts.leftOutAfter}
        </Text>
      )}
      <List>
        {lines.slice(0, shown).map((line) => (
          <Stack key={line.row} padding={16}>
            <Inline wrap gap={4}>
              <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 }}>
                <Text strong>{dotted(texts.row(line.row), line.name)}</Text>
                <Text size="small" color={finished[line.row] ? 'success' : 'muted'}>
                  {finished[line.row] ? texts.finished : line.sentences.filter(Boolean).join('\n')}
                </Text>
              </Stack>
              {action(line)}
            </Inline>
            {line.row === editedRow && (
              <PatientForm
                start={line.typed}
                onCancel={() => setEditedRow(null)}
                onSaved={({ id }) => {
                  setFinished({ ...finished, [line.row]: id })
                  setEditedRow(null)
                }}
              />
            )}
          </Stack>
        ))}
      </List>
      {lines.length > shown ? (
        <Button look="quiet" label={common.showMore} onPress={() => setShown(shown + 5 * PAGE)} />
      ) : (
        totals[kind] > lines.length && (
          <Text size="small" color="muted">
            {texts.notListed(totals[kind] - lines.length)}
          </Text>
        )
      )}
    </Section>
  )
}
