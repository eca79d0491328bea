import type { PatientView } from '@telemed/contract/patients'
import { whyNotDelete } from '@telemed/domain/patients/patient'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { useFailureTexts } from '@/ui/failure-texts'
import { FailureNotice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { patientName } from './naming'
import { usePatientTexts } from './texts'

export function FileActions({
  patient,
  onDeleted,
}: {
  patient: PatientView
  onDeleted(): void
}): ReactElement {
  const texts = usePatientTexts()
  const failures = useFailureTexts()
  const write = useWrite()
  const { id: patientId, archived } = patient
  const refusal = whyNotDelete(patient)

  async function remove(): Promise<void> {
    const question = {
      title: texts.deleteTitle(patientName(patient)),
      text: texts.deleteText,
      confirmLabel: texts.deleteFile,
      isDestructive: true,
    }
    if (await confirm(question)) await write.run(() => client.patients.remove({ patientId }), onDeleted)
  }

  return (
    <Stack gap={8}>
      <FailureNotice {...write} />
      <Inline wrap>
        <Button
          icon={archived ? ArchiveRestore : Archive}
          label={archived ? texts.restore : texts.archive}
          onPress={() => write.run(() => client.patients.setArchived({ patientId, archived: !archived }))}
        />
        <Button icon={Trash} label={texts.delete} onPress={remove} disabled={refusal !== null} />
      </Inline>
      {refusal && (
        <Text size="small" color="muted">
          {failures[refusal]}
        </Text>
      )}
    </Stack>
  )
}
