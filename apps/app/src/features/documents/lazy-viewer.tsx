import type { DocumentSummary } from '@telemed/contract/documents'
import type { ReactElement } from 'react'
import { Stage } from '@/ui/stage'
import { Loaded } from '@/ui/states'
import { useLoading } from './use-loading'

const loadViewer = async () => ({ ok: true, value: await import('./viewer/viewer') }) as const

/** The viewer's code is fetched when the first document is opened. */
export function LazyViewer({ document }: { document: DocumentSummary }): ReactElement {
  const code = useLoading(loadViewer)
  if (code.value) return <code.value.Viewer key={document.id} document={document} />
  return <Stage message={<Loaded reading={code} />} />
}
