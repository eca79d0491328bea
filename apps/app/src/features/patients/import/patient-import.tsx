import type { ImportView } from '@telemed/contract/patient-imports'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { type ReactElement, useState } from 'react'
import type { LocalFile } from '@/platform/files/picker'
import { Button } from '@/ui/button'
import { dotted } from '@/ui/format'
import { List, Row } from '@/ui/list'
import { FailureNotice, Notice } from '@/ui/notice'
import { Progress } from '@/ui/progress'
import { Panel } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { ColumnMapping } from './column-mapping'
import { ListChooser } from './list-chooser'
import { ReadingChoices } from './reading-choices'
import { Rows } from './rows'
import { useImportTexts } from './texts'
import { useImport, type Work } from './use-import'

interface PatientImportProps {
  onOpen(patientId: string): void
  onDone(): void
}

export function PatientImport(props: PatientImportProps): ReactElement {
  const [file, setFile] = useState<LocalFile | null>(null)
  return file ? (
    <ChosenList {...props} file={file} onAnother={() => setFile(null)} />
  ) : (
    <ListChooser onFile={setFile} />
  )
}

function ChosenList({
  file,
  onAnother,
  onOpen,
  onDone,
}: PatientImportProps & { file: LocalFile; onAnother(): void }): ReactElement {
  const texts = useImportTexts()
  const common = useCommonTexts()
  const { view, work, failure, choices, choose, start, retry } = useImport(file)
  const [isStarted, setStarted] = useState(false)
  const isSaving = isStarted && work !== null

  const summary = ({ counts }: ImportView): string =>
    dotted(
      texts.rows(counts.rows),
      counts.duplicates > 0 && texts.duplicates(counts.duplicates),
      counts.leftOut > 0 && texts.leftOut(counts.leftOut),
      counts.warned > 0 && texts.warned(counts.warned),
      counts.ignored > 0 && texts.ignored(counts.ignored),
    )

  if (view && !view.dryRun) {
    return (
      <Stack gap={24}>
        <Notice tone="success" title={texts.added(view.counts.added)} text={summary(view)} />
        <Inline wrap>
          <Button look={view.counts.leftOut > 0 ? 'outline' : 'filled'} label={texts.done} onPress={onDone} />
          <Button look="quiet" label={texts.another} onPress={onAnother} />
        </Inline>
        <Rows view={view} onOpen={onOpen} />
      </Stack>
    )
  }

  const hasQuestion = view?.problems.some(({ outcome }) => outcome === 'question')
  const change = (next: typeof choices): void => {
    setStarted(false)
    choose(next)
  }
  return (
    <Stack gap={24}>
      <List>
        <Row
          icon={FileSpreadsheet}
          title={file.name}
          action={!isSaving && <Button look="quiet" label={common.change} onPress={onAnother} />}
        />
      </List>
      <FailureNotice
        failure={failure}
        retry={retry}
        title={failure?.wasSaving ? texts.interrupted : texts.notRead}
      />
      {!view && work && <Working work={work} />}
      {view && (
        <Panel look="sunken">
          <Stack gap={0} role="status">
            <Text strong>{hasQuestion ? texts.answerFirst : texts.toAdd(view.counts.added)}</Text>
            <Text size="small">{hasQuestion ? texts.rows(view.counts.rows) : summary(view)}</Text>
          </Stack>
          <Inline wrap gap={12}>
            <Button
              look="filled"
              label={texts.import}
              isBusy={isSaving}
              // After a failed preview, what is shown is not what the choices would give.
              disabled={
                !isSaving &&
                (hasQuestion ||
                  work !== null ||
                  failure?.wasSaving === false ||
                  view.counts.added + view.counts.leftOut === 0)
              }
              onPress={() => {
                setStarted(true)
                start()
              }}
            />
            {work && (
              <Stack style={{ flexGrow: 1, flexBasis: 160 }}>
                <Working work={work} />
              </Stack>
            )}
          </Inline>
        </Panel>
      )}
      {view && !isSaving && (
        <>
          <ReadingChoices view={view} choices={choices} onChoose={change} />
          <ColumnMapping view={view} choices={choices} onChoose={change} />
          <Rows view={view} onOpen={onOpen} />
        </>
      )}
    </Stack>
  )
}

function Working({ work }: { work: Work }): ReactElement {
  const texts = useImportTexts()
  const isSaving = work.step === 'saving'
  const label = isSaving ? texts.saving(work.done, work.total) : texts[work.step]
  return (
    <Stack gap={4}>
      <Text size="small">{label}</Text>
      {work.step !== 'reading' && (
        <Progress label={label} value={isSaving ? work.done / work.total : work.share} />
      )}
    </Stack>
  )
}
