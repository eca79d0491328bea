import type { ActView } from '@telemed/contract/acts'
import { whyClosed } from '@telemed/domain/acts/act'
import type { ReactElement } from 'react'
import { useNow } from '@/data/clock'
import { ActDocuments } from '@/features/acts/act-documents'
import { AuditTrail } from '@/features/acts/audit-trail'
import { Declines } from '@/features/acts/network-request'
import { Participants } from '@/features/acts/participants'
import { useActTexts } from '@/features/acts/texts'
import { useWritings } from '@/features/acts/writing/use-writings'
import { ActExports } from '@/features/exports/records'
import { Notice } from '@/ui/notice'
import { Incidents, WrittenInCall } from './call-record'
import { Closing } from './closing'
import { Consent } from './consent'
import { Invitation } from './invitation'
import { Measurements } from './measurements'
import { NextStep } from './next-step'
import { Reason } from './reason'

export interface ConsultationDetailProps {
  act: ActView
  onOpenDocument(documentId: string): void
  onCompare(): void
}

export function ConsultationDetail({
  act,
  onOpenDocument,
  onCompare,
}: ConsultationDetailProps): ReactElement {
  const actTexts = useActTexts()
  const { writings } = useWritings(act)
  const isOpen = !whyClosed(act, useNow())
  const wasJoined = act.audit.some(({ action }) => action === 'joined')
  const written = wasJoined && act.patient && <WrittenInCall actId={act.id} isFolded={!isOpen} />
  return (
    <>
      <NextStep act={act} />
      {!act.patient && <Notice tone="muted" text={actTexts.identityWithdrawn} />}
      <Reason act={act} />
      <Declines act={act} />
      <Consent act={act} />
      <Invitation act={act} />
      {isOpen && written}
      {isOpen && act.role === 'requester' && <Closing act={act} />}
      {writings}
      <ActExports act={act} />
      <Measurements act={act} />
      <ActDocuments act={act} onOpen={onOpenDocument} onCompare={onCompare} />
      <Incidents incidents={act.incidents} />
      <Participants act={act} />
      {!isOpen && written}
      <AuditTrail act={act} />
    </>
  )
}
