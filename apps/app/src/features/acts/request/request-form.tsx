import { expertiseInput, QUESTION_LENGTH } from '@telemed/contract/acts'
import type { DocumentSummary } from '@telemed/contract/documents'
import { draftKeys } from '@telemed/contract/drafts'
import { id as anId, optional } from '@telemed/contract/fields'
import type { Urgency } from '@telemed/domain/acts/act'
import { type ReactElement, useState } from 'react'
import type { Draft } from '@/data/drafts'
import { useIsOffline } from '@/data/offline'
import { newId } from '@/platform/device'
import { Button } from '@/ui/button'
import { Checkbox, Choice } from '@/ui/choice'
import { Problem, TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { useLanguage } from '@/ui/language'
import { Notice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { NewActDraft } from '../new-act-draft'
import { NoActOffline } from '../offline-notice'
import { useActTexts } from '../texts'
import { useCreateAct } from '../use-act-step'
import { DiscardButton } from '../writing/discard-button'
import { DraftStatus } from '../writing/draft-status'
import { SendRow } from '../writing/send-row'
import { AddresseeNotes } from './addressee-notes'
import { type Addressee, AddresseePicker } from './addressee-picker'
import { RequestDocuments } from './request-documents'

const schema = expertiseInput.shape({
  expertId: optional(anId).when('networkId', ([networkId], field) => (networkId ? field : anId)),
})

export interface Request extends Addressee {
  /** Made with the draft, so that sending it again after a reload cannot make a second act. */
  id: string
  question: string
  urgency: Urgency
  documents: DocumentSummary[]
  consent: boolean
}

export const blankRequest = (): Request => ({
  id: newId(),
  expert: null,
  network: null,
  question: '',
  urgency: 'routine',
  documents: [],
  consent: false,
})

export interface RequestFormProps {
  patientId: string
  /** The expert whom an earlier request went to in vain, and who is not suggested. */
  askedBefore?: string | null
  /** What was asked and replied in that request. */
  exchanges?: string
  onSent(actId: string): void
  onOpenDocument(documentId: string): void
}

/** Each patient has a draft of their own, so a question can never be sent about the wrong one. */
export function RequestForm(props: RequestFormProps): ReactElement {
  return <DraftedRequest {...props} draftKey={draftKeys.request(props.patientId)} blank={blankRequest} />
}

export function DraftedRequest({
  draftKey,
  blank,
  ...props
}: RequestFormProps & { draftKey: string; blank(): Request }): ReactElement {
  return (
    <NewActDraft draftKey={draftKey} blank={blank}>
      {(draft) => <Fields draft={draft} {...props} />}
    </NewActDraft>
  )
}

function Fields({
  draft,
  patientId,
  askedBefore,
  exchanges,
  onSent,
  onOpenDocument,
}: RequestFormProps & { draft: Draft<Request> }): ReactElement {
  const texts = useActTexts()
  const isOffline = useIsOffline()
  const language = useLanguage()
  const { create, failure, isBusy } = useCreateAct(draft, onSent)
  const [unsettled, setUnsettled] = useState(0)
  const { id, expert, network, question, urgency, documents, consent } = draft.content

  const form = useForm({
    schema,
    initial: { expertId: expert?.id, networkId: network?.id, question, urgency, consent },
    prepare: (typed) => ({
      ...typed,
      id,
      type: 'expertise',
      patientId,
      documentIds: documents.map((document) => document.id),
    }),
    onChange: draft.change,
    failure,
    onValid: create,
  })
  const expertField = form.field('expertId')

  function choose(addressee: Addressee): void {
    form.field('networkId').onChange(addressee.network?.id)
    expertField.onChange(addressee.expert?.id)
    draft.change(addressee)
    if ((addressee.expert || addressee.network) && !question) form.focus('question')
  }

  return (
    <Stack gap={24}>
      <Section title={texts.expertOrNetwork}>
        <AddresseePicker
          ref={expertField.ref}
          value={{ expert, network }}
          onChange={choose}
          askedBefore={askedBefore}
        />
        <Problem problem={expertField.problem} />
        <AddresseeNotes expert={expert} network={network} urgency={urgency} />
      </Section>
      <TextField
        {...form.field('question')}
        label={texts.question}
        multiline
        hint={texts.questionHint([...question].length, QUESTION_LENGTH.max.toLocaleString(language))}
      />
      {network && (
        <Text size="small" color="muted">
          {texts.membersRead}
        </Text>
      )}
      {!!exchanges && !question.includes(exchanges) && (
        <Inline>
          <Button
            label={texts.addReplies}
            onPress={() => form.field('question').onChange(`${question.trimEnd()}\n\n${exchanges}`)}
          />
        </Inline>
      )}
      <Stack gap={8}>
        <Choice
          {...form.field('urgency')}
          label={texts.urgency}
          options={[
            { value: 'routine', label: texts.routine, hint: texts.routineHint },
            { value: 'urgent', label: texts.urgent, hint: texts.urgentHint },
          ]}
        />
        <Text size="small" color="muted">
          {texts.notForEmergencies}
        </Text>
      </Stack>
      <RequestDocuments
        patientId={patientId}
        documents={documents}
        onAdd={(document) => draft.change((current) => ({ documents: [...current.documents, document] }))}
        onRemove={(documentId) =>
          draft.change({ documents: documents.filter((document) => document.id !== documentId) })
        }
        onOpen={onOpenDocument}
        onUnsettledChange={setUnsettled}
      />
      <Checkbox {...form.field('consent')} label={texts.consentLabel} />
      {unsettled > 0 && <Notice tone="info" text={texts.uploadsUnsettled} />}
      <NoActOffline />
      <SendRow form={form} label={texts.send} isBusy={isBusy} disabled={unsettled > 0 || isOffline}>
        {question !== '' && <DiscardButton hasText onDiscard={draft.discard} />}
        {question !== '' && <DraftStatus status={draft.status} />}
      </SendRow>
    </Stack>
  )
}
