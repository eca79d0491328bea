import type { ActView } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { Loaded } from '@/ui/states'
import { blankRequest, DraftedRequest, type Request, type RequestFormProps } from './request-form'

/** The consent is asked again, since it was given for someone else. Only its owner shares a document onward. */
function carriedOver({ question, urgency, documents, requesterId }: ActView): Request {
  return {
    ...blankRequest(),
    question,
    urgency: urgency ?? 'routine',
    documents: documents.filter(({ ownerId }) => ownerId === requesterId),
  }
}

/** Offered rather than added: they were written for one expert, and a whole network may read the new question. */
function exchangesOf({ inquiries }: ActView): string {
  return inquiries.flatMap(({ question, reply }) => (reply ? [`${question}\n${reply}`] : [])).join('\n\n')
}

/** A new request that starts from one that came to nothing, and takes its place on Home. */
export function SendAgainForm({
  actId,
  onSent,
  ...props
}: RequestFormProps & { actId: string }): ReactElement {
  const reading = useRead(client.acts.get, { actId })
  const act = reading.value
  // An address that names another patient's act must not bring its question here.
  const value = act && (act.patientId === props.patientId && act.role === 'requester' ? act : null)
  return (
    <Loaded reading={{ ...reading, value }}>
      {(earlier) => (
        <DraftedRequest
          {...props}
          draftKey={draftKeys.again(actId)}
          askedBefore={earlier.expertId}
          exchanges={exchangesOf(earlier)}
          blank={() => carriedOver(earlier)}
          onSent={(sentId) => {
            void client.acts.dismiss({ actId })
            onSent(sentId)
          }}
        />
      )}
    </Loaded>
  )
}
