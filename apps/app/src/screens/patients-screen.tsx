import FileUp from 'lucide-react-native/icons/file-up'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactElement, useState } from 'react'
import { PatientList } from '@/features/patients/patient-list'
import { usePatientTexts } from '@/features/patients/texts'
import { Button, IconButton } from '@/ui/button'
import { SearchField } from '@/ui/field'
import { Page } from '@/ui/page'
import { Inline, Stack } from '@/ui/stack'
import { useWidth } from '@/ui/width'
import { HeaderActions } from './header-actions'
import { go, useIsOpen } from './routes'

export function PatientsScreen(): ReactElement {
  const texts = usePatientTexts()
  const [q, setQ] = useState('')
  const [archived, setArchived] = useState(false)
  const add = (): void => go.to('NewPatient')
  const importList = (): void => go.to('ImportPatients')
  return (
    <Page
      kind="list"
      title={texts.patients}
      subtitle={archived ? texts.archivedFiles : undefined}
      actions={
        <>
          <HeaderActions />
          <IconButton
            filled={useWidth() === 'phone'}
            icon={UserPlus}
            label={texts.newPatient}
            onPress={add}
          />
        </>
      }
      pinned={
        <Inline gap={4}>
          <Stack fill>
            <SearchField label={texts.search} value={q} onChange={setQ} />
          </Stack>
          <IconButton icon={FileUp} label={texts.importShort} onPress={importList} />
        </Inline>
      }
    >
      <PatientList
        q={q}
        archived={archived}
        isSelected={useIsOpen()}
        onPick={(patientId) => go.to('Patient', { patientId })}
        onAdd={add}
        onImport={importList}
      />
      <Button
        look="quiet"
        label={archived ? texts.showActive : texts.showArchived}
        onPress={() => setArchived(!archived)}
      />
    </Page>
  )
}
