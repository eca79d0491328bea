import { type ReactElement, useState } from 'react'
import { LargeButton } from '@/ui/large/button'
import { LargeNote, LargeText } from '@/ui/large/text'
import { UploadState } from './share-panel'
import { useGuestCallTexts } from './texts'
import type { Draft } from './use-draft'
import { isUnfinished, type Uploads } from './use-uploads'

/** What the guest is sending. It is held above the call's page, so that the end of the call loses none of it. */
export interface Outgoing {
  draft: Draft
  uploads: Uploads
}

/** Says what has not left once the call is over, and sends it while the appointment is still open. */
export function Unsent({ draft, uploads, isTooLate }: Outgoing & { isTooLate: boolean }): ReactElement {
  const texts = useGuestCallTexts()
  const body = draft.body.trim()
  const [wasUnsent] = useState(body !== '')
  const files = uploads.items.filter(isUnfinished)
  if (isTooLate) {
    const lost = [body, ...files.map(({ file }) => file.name || texts.uploadFailed)].filter(Boolean)
    return <>{lost.length > 0 && <LargeNote tone="warning" text={texts.tooLate(lost.join('\n'))} />}</>
  }
  return (
    <>
      {body !== '' && (
        <>
          <LargeNote tone="warning" text={texts.unsent(body)} />
          {draft.outcome === 'failed' && <LargeText role="alert">{texts.notSent}</LargeText>}
          <LargeButton look="filled" label={texts.send} isBusy={draft.isSending} onPress={draft.send} />
        </>
      )}
      {wasUnsent && draft.outcome === 'sent' && <LargeNote tone="success" text={texts.messageSent} />}
      {files.map((upload) => (
        <UploadState key={upload.id} upload={upload} onRetry={() => uploads.send(upload)} />
      ))}
    </>
  )
}
