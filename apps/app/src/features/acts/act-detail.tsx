import type { ActView } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import type { PersonView } from '@telemed/contract/people'
import { displayName } from '@telemed/domain/accounts/professional'
import { addAddendum } from '@telemed/domain/acts/add-addendum'
import { answerExpertise } from '@telemed/domain/acts/answer-expertise'
import { isProgress } from '@telemed/domain/decision'
import PenLine from 'lucide-react-native/icons/pen-line'
import { type ReactElement, useEffect, useState } from 'react'
import { useNow } from '@/data/clock'
import { useDraft } from '@/data/drafts'
import { useMe } from '@/data/session'
import { usePatientTexts } from '@/features/patients/texts'
import { spacedInsuranceNumber } from '@/features/patients/typed-patient'
import { Button } from '@/ui/button'
import { dotted, useFormat } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { Facts, Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { ActDocuments } from './act-documents'
import { AuditTrail } from './audit-trail'
import { blankWriting, Composer } from './composer'
import { Declines } from './network-request'
import { NextStep } from './next-step'
import { Report } from './report'
import { useActTexts, useReportTexts } from './texts'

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
  const reportTexts = useReportTexts()
  const now = useNow()
  const actor = { id: useMe().id, role: act.role }
  const writing = useDraft(draftKeys.report(act.id), blankWriting)
  const [isAsked, setAsked] = useState(false)

  // The text was signed, and its answer lost on the way back.
  const draft = writing.value
  const isSigned =
    !!draft &&
    ((draft.content.isOpinion && draft.content.body.trim() === act.report) ||
      act.addenda.some(({ id }) => id === draft.content.id))
  useEffect(() => {
    if (!isSigned) return
    draft.discard()
    setAsked(false)
  })

  const isCandidate = act.role === 'candidate'
  const mayAnswer = isProgress(answerExpertise(act, actor, '', now))
  const mayAdd = addAddendum(act, actor, now).ok
  const isWriting = (mayAnswer || mayAdd) && !isSigned && (isAsked || !!draft?.content.body)

  return (
    <>
      <NextStep act={act} onAnswer={isWriting ? null : () => setAsked(true)} onLeft={onLeft} />
      {!act.patient && (
        <Notice tone="muted" text={isCandidate ? texts.identityOnAcceptance : texts.identityWithdrawn} />
      )}
      <Section title={texts.question}>
        <Text selectable>{act.question}</Text>
      </Section>
      <Report act={act} />
      {mayAdd && !isWriting && (
        <Inline>
          <Button icon={PenLine} label={reportTexts.addAddendum} onPress={() => setAsked(true)} />
        </Inline>
      )}
      {isWriting && (
        <Loaded reading={writing}>
          {(loaded) => (
            <Composer
              act={act}
              kind={mayAnswer ? 'answer' : 'addendum'}
              draft={{
                ...loaded,
                change: (changes) => {
                  setAsked(true)
                  loaded.change(changes)
                },
              }}
              autoFocus={isAsked}
              onClose={() => setAsked(false)}
            />
          )}
        </Loaded>
      )}
      <ActDocuments act={act} onOpen={onOpenDocument} />
      <Declines declines={act.declines} />
      <Participants act={act} />
      {!isCandidate && <AuditTrail act={act} />}
    </>
  )
}

function Participants({ act }: { act: ActView }): ReactElement {
  const texts = useActTexts()
  const patientTexts = usePatientTexts()
  const common = useCommonTexts()
  const format = useFormat()
  const me = useMe()
  const named = (person: PersonView | null): string | null =>
    person &&
    dotted(
      `${displayName(person)}${person.id === me.id ? ` (${common.you})` : ''}`,
      `RPPS ${person.professionalId}`,
    )
  return (
    <Section title={texts.participants}>
      <Facts
        facts={[
          [texts.requester, named(act.requester)],
          [texts.network, act.networkName],
          [texts.expert, named(act.expert)],
          [
            patientTexts.healthInsuranceNumber,
            spacedInsuranceNumber(act.patient?.healthInsuranceNumber ?? ''),
          ],
          [texts.consent, act.consentAt && texts.recorded(format.dateTime(act.consentAt))],
        ]}
      />
    </Section>
  )
}
