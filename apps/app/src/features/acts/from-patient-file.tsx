import type { DocumentSummary } from '@telemed/contract/documents'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useMe } from '@/data/session'
import { DocumentRow } from '@/features/documents/document-row'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { Inline } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useActTexts } from './texts'

interface FromPatientFileProps {
  patientId: string
  except: DocumentSummary[]
  onPick(document: DocumentSummary): void
}

/** Offers the documents that are already in the file, when there are any. */
export function FromPatientFile({ patientId, except, onPick }: FromPatientFileProps): ReactElement | null {
  const texts = useActTexts()
  const me = useMe()
  const [isOpen, setOpen] = useState(false)
  const pages = usePages(client.documents.list, { patientId })
  const offered = pages.value?.filter(
    ({ id, ownerId }) => ownerId === me.id && !except.some((other) => other.id === id),
  )
  if (!offered?.length && !pages.more) return null

  function pick(document: DocumentSummary): void {
    setOpen(false)
    onPick(document)
  }
  return (
    <Inline>
      <Button look="quiet" icon={FolderOpen} label={texts.fromFile} onPress={() => setOpen(true)} />
      {isOpen && (
        <Dialog title={texts.fromFile} onClose={() => setOpen(false)}>
          <PagedList
            pages={{ ...pages, value: offered }}
            empty={<Text color="muted">{texts.nothingInFile}</Text>}
          >
            {(document) => (
              <DocumentRow key={document.id} document={document} onPress={() => pick(document)} />
            )}
          </PagedList>
        </Dialog>
      )}
    </Inline>
  )
}
