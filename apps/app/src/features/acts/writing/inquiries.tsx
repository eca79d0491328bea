import type { ActView } from '@telemed/contract/acts'
import { draftKeys } from '@telemed/contract/drafts'
import { displayName } from '@telemed/domain/accounts/professional'
import { askBack, replyToInquiry } from '@telemed/domain/acts/inquiry'
import type { Instant } from '@telemed/domain/time'
import { type ReactElement, useEffect, useState } from 'react'
import { useNow } from '@/data/clock'
import { useDraft } from '@/data/drafts'
import { dotted, useFormat } from '@/ui/format'
import { defineTexts } from '@/ui/language'
import { Divider, Panel, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { useActor } from '../use-actor'
import { DiscardButton } from './discard-button'
import { blankNote, InquiryForm } from './inquiry-form'

const useTexts = defineTexts({
  title: ['More information', 'Précisions'],
  unsent: ['What you had written', 'Ce que vous aviez écrit'],
})

interface Inquiries {
  inquiries: ReactElement | null
  /** Null unless the reader may ask now. */
  startAsking: (() => void) | null
}

export function useInquiries(act: ActView): Inquiries {
  const texts = useTexts()
  const now = useNow()
  const actor = useActor(act)
  const reading = useDraft(draftKeys.inquiry(act.id), blankNote)
  const [isAsking, setAsking] = useState(false)
  const draft = reading.value
  const text = draft?.content.text.trim()
  const latest = act.inquiries.at(-1)

  // It was sent, and its answer lost on the way back.
  const isSent =
    !!text &&
    act.inquiries.some(
      ({ id, reply }) => id === draft?.content.id && (act.role === 'expert' || reply === text),
    )
  useEffect(() => void (isSent && draft?.discard()))

  const mayAsk = askBack(act, actor, act.inquiries.length, now).ok
  const repliesTo = replyToInquiry(act, actor, now).ok ? latest?.id : undefined
  const isWriting = !!repliesTo || (mayAsk && (isAsking || !!text))
  const startAsking = mayAsk && !isWriting ? () => setAsking(true) : null
  if (!latest && !isWriting && !text) return { inquiries: null, startAsking }

  const inquiries = (
    <Section title={texts.title}>
      {act.inquiries.map((inquiry) => (
        <Panel key={inquiry.id}>
          <Said by={act.expert} at={inquiry.askedAt} text={inquiry.question} />
          {inquiry.reply !== null && inquiry.repliedAt && (
            <>
              <Divider />
              <Said by={act.requester} at={inquiry.repliedAt} text={inquiry.reply} />
            </>
          )}
        </Panel>
      ))}
      {isWriting && (
        <Loaded reading={reading}>
          {(loaded) => (
            <InquiryForm
              actId={act.id}
              repliesTo={repliesTo}
              draft={loaded}
              autoFocus={isAsking}
              onOpenChange={setAsking}
            />
          )}
        </Loaded>
      )}
      {!isWriting && text && draft && (
        <Panel look="sunken">
          <Text strong>{texts.unsent}</Text>
          <Text selectable>{text}</Text>
          <Inline>
            <DiscardButton hasText onDiscard={draft.discard} />
          </Inline>
        </Panel>
      )}
    </Section>
  )
  return { inquiries, startAsking }
}

function Said({ by, at, text }: { by: ActView['expert']; at: Instant; text: string }): ReactElement {
  return (
    <Stack gap={4}>
      <Text size="small" color="muted">
        {dotted(by && displayName(by), useFormat().dateTime(at))}
      </Text>
      <Text selectable>{text}</Text>
    </Stack>
  )
}
