import type { DocumentView } from '@telemed/contract/documents'
import type { ReactElement } from 'react'
import { Dialog } from '@/ui/dialog'
import { useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Facts } from '@/ui/section'
import { patientName } from '../patients/naming'
import { useSender } from './sender'

const useTexts = defineTexts({
  patient: ['Patient', 'Patient'],
  type: ['Type', 'Type'],
  size: ['Size', 'Taille'],
  owner: ['Added by', 'Ajouté par'],
  date: ['Added on', 'Ajouté le'],
  sharing: ['Sharing', 'Partage'],
  private: ['Not shared', 'Non partagé'],
  inActs: [
    (count: number) => (count > 0 ? `In ${count} of your acts` : 'Shared'),
    (count: number) => (count > 0 ? `Dans ${count} de vos actes` : 'Partagé'),
  ],
})

export function DetailsDialog({
  document,
  onClose,
}: {
  document: DocumentView
  onClose(): void
}): ReactElement {
  const texts = useTexts()
  const format = useFormat()
  return (
    <Dialog title={document.name} onClose={onClose}>
      <Facts
        facts={[
          [texts.patient, document.patient && patientName(document.patient)],
          [texts.type, document.mimeType.split('/')[1]?.toUpperCase()],
          [texts.size, format.size(document.sizeBytes)],
          [texts.owner, useSender(document)],
          [texts.date, format.dateTime(document.uploadedAt)],
          [texts.sharing, document.shared ? texts.inActs(document.actIds.length) : texts.private],
        ]}
      />
    </Dialog>
  )
}
