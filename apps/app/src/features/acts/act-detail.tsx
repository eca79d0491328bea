import type { ActView } from '@telemed/contract/acts'
import type { ReactElement } from 'react'
import { Notice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Text } from '@/ui/text'
import { ActDocuments } from './act-documents'
import { AuditTrail } from './audit-trail'
import { Declines } from './network-request'
import { NextStep } from './next-step'
import { Participants } from './participants'
import { useActTexts } from './texts'
import { useWritings } from './use-writings'

export function ActDetail({
  act,
  onOpenDocument,
  onLeft,
}: {
  act: ActView
  onOpenDocument(documentId: string): void
  onLeft(): void
}): ReactElement {
  const texts = useActTexts()
  const { writings, startWriting } = useWritings(act)
  const isCandidate = act.role === 'candidate'

  return (
    <>
      <NextStep act={act} onAnswer={startWriting} onLeft={onLeft} />
      <Declines act={act} />
      {!act.patient && (
        <Notice tone="muted" text={isCandidate ? texts.identityOnAcceptance : texts.identityWithdrawn} />
      )}
      <Section title={texts.question}>
        <Text selectable>{act.question}</Text>
      </Section>
      {writings}
      <ActDocuments act={act} onOpen={onOpenDocument} />
      <Participants act={act} />
      {!isCandidate && <AuditTrail act={act} />}
    </>
  )
}
