import FolderOpen from 'lucide-react-native/icons/folder-open'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { Row } from '@/ui/list'
import { Empty, PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { patientName, usePatientLine } from './naming'
import { usePatientTexts } from './texts'
import { usePatientSearch } from './use-patient-search'

interface PatientListProps {
  q: string
  archived?: boolean
  isSelected?(patientId: string): boolean
  onPick(patientId: string): void
  onAdd(): void
  /** Offered while there are no patients at all. */
  onImport?(): void
}

export function PatientList({
  q,
  archived = false,
  isSelected,
  onPick,
  onAdd,
  onImport,
}: PatientListProps): ReactElement {
  const texts = usePatientTexts()
  const patientLine = usePatientLine()
  const pages = usePatientSearch(q.trim(), archived)

  const add = !archived && !pages.isLocal && <Button label={texts.addPatient} onPress={onAdd} />
  const empty = q.trim() ? (
    <Empty icon={SearchX} title={texts.noMatch}>
      {add}
    </Empty>
  ) : (
    <Empty
      icon={FolderOpen}
      {...(archived ? { title: texts.noArchived } : { title: texts.noPatients, text: texts.noPatientsHelp })}
    >
      {add}
      {add && onImport && <Button look="quiet" label={texts.importPatients} onPress={onImport} />}
    </Empty>
  )
  return (
    <>
      {pages.isLocal && (
        <Text size="small" color="muted">
          {texts.searchedOffline}
        </Text>
      )}
      <PagedList pages={pages} empty={empty}>
        {(patient) => (
          <Row
            key={patient.id}
            title={patientName(patient)}
            subtitle={patientLine(patient)}
            isSelected={isSelected?.(patient.id)}
            onPress={() => onPick(patient.id)}
          />
        )}
      </PagedList>
    </>
  )
}
