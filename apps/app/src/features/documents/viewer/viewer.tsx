import type { DocumentSummary } from '@telemed/contract/documents'
import type { ReactElement } from 'react'
import { ImageViewer } from './image-viewer'
import { PdfViewer } from './pdf-viewer'

export function Viewer({ document }: { document: DocumentSummary }): ReactElement {
  return document.mimeType === 'application/pdf' ? (
    <PdfViewer document={document} />
  ) : (
    <ImageViewer document={document} />
  )
}
