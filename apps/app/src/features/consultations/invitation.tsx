import type { InvitationView } from '@telemed/contract/act-views'
import { type ActView, acts } from '@telemed/contract/acts'
import { displayName } from '@telemed/domain/accounts/professional'
import { codeWindow, spacedCode, whyCodeIsVoid } from '@telemed/domain/consultations/invitation'
import { zonedMoment } from '@telemed/domain/time-zone'
import Check from 'lucide-react-native/icons/check'
import Copy from 'lucide-react-native/icons/copy'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Printer from 'lucide-react-native/icons/printer'
import Share2 from 'lucide-react-native/icons/share-2'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { useActStep } from '@/features/acts/use-act-step'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { copyText, HAS_SHARE_SHEET, printPage, shareText, writeSms } from '@/platform/files/pass-on'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { useFormat } from '@/ui/format'
import { useLanguage } from '@/ui/language'
import { FailureNotice, Notice } from '@/ui/notice'
import { Disclosure, Panel, Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { ContactFields } from './contact-fields'
import { invitationSheet } from './invitation-sheet'
import { useInvitationTexts, usePatientWording } from './invitation-texts'

interface Issued {
  act: ActView
  code: string
  invitation: InvitationView
}

/** Shown while the code works. Once the call has started it makes room for the report. */
export function Invitation({ act }: { act: ActView }): ReactElement | null {
  const texts = useInvitationTexts()
  const now = useNow()
  const { inviteCode: code, invitation } = act
  if (!code || !invitation || whyCodeIsVoid(act, now)) return null
  const card = <Card act={act} code={code} invitation={invitation} />
  if (act.status === 'scheduled') return <Section title={texts.title}>{card}</Section>
  return (
    <Disclosure title={texts.title} summary={spacedCode(code)}>
      {card}
    </Disclosure>
  )
}

function Card(issued: Issued): ReactElement {
  const { act, code, invitation } = issued
  const { link, patientEmail, patientPhone, timeZone, isInUse } = invitation
  const texts = useInvitationTexts()
  const wording = usePatientWording()
  const language = useLanguage()
  const format = useFormat()
  const [copied, setCopied] = useState<string | null>(null)
  const [wasRefused, setRefused] = useState(false)
  const [isReissuing, setReissuing] = useState(false)

  const { opensAt, closesAt } = codeWindow(act)
  const who = displayName(act.requester)
  const when = zonedMoment(act.dueAt, timeZone, language)
  const message = wording.message(who, when, link)
  const attempt = (passOn: () => Promise<void>) => (): void => {
    setRefused(false)
    passOn().catch(() => setRefused(true))
  }

  return (
    <Panel>
      <Stack gap={4}>
        <Text size="title" selectable style={{ letterSpacing: 2 }}>
          {spacedCode(code)}
        </Text>
        <Text size="small" selectable>
          {link}
        </Text>
        <Text size="small" color="muted">
          {texts.window(format.time(opensAt), format.time(closesAt))}
        </Text>
        <Text size="small" color="muted">
          {patientEmail ? texts.mailed(patientEmail) : texts.notMailed}
        </Text>
      </Stack>
      {isInUse && <Notice tone="muted" text={texts.inUse} />}
      {wasRefused && <Notice tone="danger" text={texts.refused} />}
      <Inline wrap>
        <Button
          icon={copied === link ? Check : Copy}
          label={copied === link ? texts.copied : texts.copy}
          onPress={attempt(() => copyText(link).then(() => setCopied(link)))}
        />
        {patientPhone ? (
          <Button
            icon={MessageSquareText}
            label={texts.sms}
            onPress={attempt(() => writeSms(patientPhone.replace(/\(0\)|[^\d+]/g, ''), message))}
          />
        ) : null}
        {HAS_SHARE_SHEET && (
          <Button icon={Share2} label={texts.share} onPress={attempt(() => shareText(message))} />
        )}
        <Button
          icon={Printer}
          label={texts.print}
          onPress={attempt(async () =>
            printPage(invitationSheet({ who, when, link, code: spacedCode(code) }, wording, language)),
          )}
        />
        <Button look="quiet" label={texts.reissue} onPress={() => setReissuing(true)} />
      </Inline>
      {isReissuing && <ReissueDialog {...issued} onClose={() => setReissuing(false)} />}
    </Panel>
  )
}

function ReissueDialog({ act, code, invitation, onClose }: Issued & { onClose(): void }): ReactElement {
  const texts = useInvitationTexts()
  const step = useActStep()
  const form = useKeptForm(`reissue/${act.id}`, {
    schema: acts.reissueInvitation.input,
    initial: {
      actId: act.id,
      inviteCode: code,
      patientEmail: invitation.patientEmail ?? '',
      patientPhone: invitation.patientPhone ?? '',
    },
    failure: step.failure,
    onValid: (input) => step.run(() => client.acts.reissueInvitation(input), onClose),
  })
  return (
    <Dialog
      title={texts.reissueTitle}
      onClose={onClose}
      action={
        <Button look="filled" label={texts.reissueConfirm} onPress={form.submit} isBusy={step.isBusy} />
      }
    >
      <Text>{texts.reissueText}</Text>
      {form.isRestored && <RestoredNotice />}
      <ContactFields email={form.field('patientEmail')} phone={form.field('patientPhone')} />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Dialog>
  )
}
