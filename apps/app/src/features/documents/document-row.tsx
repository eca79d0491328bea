import type { DocumentSummary } from '@telemed/contract/documents'
import FileText from 'lucide-react-native/icons/file-text'
import Picture from 'lucide-react-native/icons/image'
import { type ReactElement, type ReactNode, useState } from 'react'
import { client } from '@/data/client'
import { RemoteImage } from '@/platform/files/remote-image'
import { dotted, useFormat } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { Row } from '@/ui/list'
import { Tile } from '@/ui/tile'
import { useSender } from './sender'

interface DocumentRowProps {
  document: DocumentSummary
  onPress?: (() => void) | undefined
  action?: ReactNode
}

export function DocumentRow({ document, onPress, action }: DocumentRowProps): ReactElement {
  return (
    <Row
      leading={<Thumbnail key={document.id} document={document} />}
      title={document.name}
      subtitle={dotted(useFormat().size(document.sizeBytes), useSender(document))}
      onPress={onPress}
      action={action}
    />
  )
}

function Thumbnail({ document }: { document: DocumentSummary }): ReactElement {
  const [hasFailed, setFailed] = useState(false)
  const isPdf = document.mimeType === 'application/pdf'
  return (
    <Tile>
      {isPdf || hasFailed ? (
        <Icon glyph={isPdf ? FileText : Picture} />
      ) : (
        <RemoteImage
          request={client.documents.thumbnail.request({ documentId: document.id })}
          label=""
          fit="cover"
          onError={() => setFailed(true)}
        />
      )}
    </Tile>
  )
}
