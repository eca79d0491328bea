import { Fragment, type ReactElement } from 'react'
import { type Draft, useDraft } from '@/data/drafts'
import { useIsOffline } from '@/data/offline'
import { Loaded } from '@/ui/states'
import { NoActOffline } from './offline-notice'

interface NewActDraftProps<Content> {
  draftKey: string
  blank(): Content
  children(draft: Draft<Content>): ReactElement
}

/** The form of a new act, once its draft is read. A discarded draft gets a new id, and so a new form. */
export function NewActDraft<Content extends { id: string }>({
  draftKey,
  blank,
  children,
}: NewActDraftProps<Content>): ReactElement {
  const reading = useDraft(draftKey, blank)
  if (useIsOffline() && !reading.value) return <NoActOffline />
  return (
    <Loaded reading={reading}>
      {(draft) => <Fragment key={draft.content.id}>{children(draft)}</Fragment>}
    </Loaded>
  )
}
