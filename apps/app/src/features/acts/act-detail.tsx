import type { ActView } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { ActExports } from '@/features/exports/records'
import { Notice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Text } from '@/ui/text'
import { ActDocuments } from './act-documents'
import { AuditTrail } from './audit-trail'
import { FollowUp } from './follow-up'
import { Declines } from './network-request'
import { NextStep } from './next-step'
import { Participants } from './participants'
import { useActTexts } from './texts'
import { useInquiries } from './writing/inquiries'
import { useWritings } from './writing/use-writings'

export function ActDetail({
  act,
  onOpenDocument,
  onCompare,
  onSendAgain,
  onLeft,
}: {
  act: ActView
  onOpenDocument(documentId: string): void
  onCompare(): void
  onSendAgain(): void
  onLeft(): void
}): ReactElement {
  const texts = useActTexts()
  const { writings, startWriting } = useWritings(act)
  const { inquiries, startAsking } = useInquiries(act)
  const isToReply = act.role === 'requester' && act.inquiry === 'asked' && act.report === null
  const isCandidate = act.role === 'candidate'

  return (
    <>
      <NextStep
        act={act}
        onAnswer={startWriting}
        onAskBack={startAsking}
        onSendAgain={onSendAgain}
        onLeft={onLeft}
      />
      <FollowUp act={act} />
      {isToReply && inquiries}
      <Declines act={act} />
      {!act.patient && (
        <Notice tone="muted" text={isCandidate ? texts.identityOnAcceptance : texts.identityWithdrawn} />
      )}
      <Section title={texts.question}>
        <Text selectable>{act.question}</Text>
      </Section>
      {!isToReply && inquiries}
      {writings}
      <ActExports act={act} />
      <ActDocuments act={act} onOpen={onOpenDocument} onCompare={onCompare} />
      <Participants act={act} />
      {!isCandidate && <AuditTrail act={act} />}
    </>
  )
}
