import { readCode } from '@telemed/domain/consultations/invitation'
import { type ReactElement, useEffect, useState } from 'react'
import { useDeviceInCall } from '@/features/call/use-device-in-call'
import { CallPage } from '@/features/guest/call/call-page'
import type { Outgoing } from '@/features/guest/call/unsent'
import { useDraft } from '@/features/guest/call/use-draft'
import { useUploads } from '@/features/guest/call/use-uploads'
import { CheckPage, PermissionPage } from '@/features/guest/check-page'
import { CodePage } from '@/features/guest/code-page'
import { CrashPage } from '@/features/guest/crash-page'
import { CancelPage, EarlyPage } from '@/features/guest/early-page'
import { EndingPage } from '@/features/guest/ending-page'
import { HelpPage } from '@/features/guest/help-page'
import { createJourney, type StepProps } from '@/features/guest/journey'
import { LeavePage, WaitingPage } from '@/features/guest/waiting-page'
import { leaveCrumb } from '@/platform/monitor/monitor-trail'
import { closeGuestPage } from '@/platform/navigation/guest-door'
import { openedLink } from '@/platform/navigation/links'
import { useBack } from '@/platform/navigation/use-back'
import { useStore } from '@/platform/store'
import { Boundary } from '@/ui/boundary'
import { ForcedTheme } from '@/ui/tokens'

/** Everything that a patient sees, on the web and in the phone app. */
export default function GuestScreen(): ReactElement {
  // A messaging app may encode a space, or take in the full stop that follows the link.
  const link = readCode(useStore(openedLink).split('#')[1]?.replaceAll('%20', '') ?? '')
  return (
    <ForcedTheme value="light">
      <Boundary key={link} fallback={(retry) => <CrashPage retry={retry} />}>
        <Pages link={link} />
      </Boundary>
    </ForcedTheme>
  )
}

function Pages({ link }: { link: string }): ReactElement {
  const [journey] = useState(() => createJourney(link))
  useEffect(() => journey.start(), [journey])
  // The journey holds the seat in the room, and so outlives a page that crashes.
  return (
    <Boundary fallback={(retry) => <CrashPage journey={journey} retry={retry} />}>
      <CurrentPage journey={journey} />
    </Boundary>
  )
}

function CurrentPage({ journey }: Pick<StepProps, 'journey'>): ReactElement {
  const { visit, ending } = useStore(journey)
  const step = visit?.step ?? 'code'
  useEffect(() => leaveCrumb(`screen guest.${step}`), [step])
  const code = visit?.code ?? ''
  const held = { journey, draft: useDraft(journey, code), uploads: useUploads(journey, code) }

  if (ending) return <EndingPage {...held} ending={ending} />
  if (visit?.step === 'goodbye') return <EndingPage {...held} ending="goodbye" />
  if (visit?.step === 'room') return <Room {...held} visit={visit} />
  return <Step key={step} journey={journey} visit={visit} />
}

/** Admission replaces whichever page is open, so that the call starts by itself. */
function Room({ journey, visit, ...outgoing }: StepProps & Outgoing): ReactElement {
  useDeviceInCall(journey.stay.media, true)
  return visit.wasAdmitted ? (
    <CallPage journey={journey} visit={visit} {...outgoing} />
  ) : (
    <Step journey={journey} visit={visit} />
  )
}

/** A step's page, or one of the pages that open from it and lead back to it. */
function Step({
  journey,
  visit,
}: Pick<StepProps, 'journey'> & { visit: StepProps['visit'] | null }): ReactElement {
  const [aside, setAside] = useState<'help' | 'cancel' | 'leave' | null>(null)
  const onBack = (): void => setAside(null)
  const onHelp = (): void => setAside('help')
  const onCancel = (): void => setAside('cancel')
  useBack(aside ? onBack : visit ? null : closeGuestPage)

  if (aside === 'help') {
    const topic = visit?.step === 'room' ? 'waiting' : 'before'
    return (
      <HelpPage
        topic={topic}
        onBack={onBack}
        onCancel={visit?.appointment.mayCancel ? onCancel : undefined}
      />
    )
  }
  if (!visit) return <CodePage journey={journey} onHelp={onHelp} />

  const props = { journey, visit }
  if (aside === 'cancel') return <CancelPage {...props} onBack={onBack} />
  if (aside === 'leave') return <LeavePage {...props} onBack={onBack} />
  if (visit.step === 'early') return <EarlyPage {...props} onCancel={onCancel} />
  if (visit.step === 'permission') return <PermissionPage {...props} onHelp={onHelp} />
  if (visit.step === 'check') return <CheckPage {...props} onHelp={onHelp} />
  if (visit.step === 'room')
    return <WaitingPage {...props} onHelp={onHelp} onLeave={() => setAside('leave')} />
  return <CodePage journey={journey} onHelp={onHelp} />
}
