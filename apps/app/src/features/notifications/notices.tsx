import { type ReactElement, useState } from 'react'
import { useIsOffline } from '@/data/offline'
import { useSignedIn } from '@/data/session'
import { openSettings, PERMISSION_PLACE } from '@/platform/call/permissions'
import { useStore } from '@/platform/store'
import { Button } from '@/ui/button'
import { Notice } from '@/ui/notice'
import { useCommonTexts } from '@/ui/texts'
import { type PushState, pushState, registerAgain, turnOn } from './registration'
import { useHowToAllow, useTexts } from './texts'

/** What stands between this device and its notifications, if anything that the person can change. */
export function PushNotice({
  state,
  onPutOff,
}: {
  state: PushState
  onPutOff?(): void
}): ReactElement | null {
  const texts = useTexts()
  const common = useCommonTexts()
  const howToAllow = useHowToAllow()[PERMISSION_PLACE]
  const notNow = onPutOff && <Button look="quiet" label={texts.notNow} onPress={onPutOff} />

  if (state === 'denied') {
    return (
      <Notice tone="warning" title={texts.denied} text={`${texts.deniedHelp} ${howToAllow}`}>
        {openSettings && <Button label={texts.openSettings} onPress={openSettings} />}
      </Notice>
    )
  }
  if (state === 'failed') {
    return (
      <Notice tone="warning" title={texts.failed} text={texts.deniedHelp}>
        <Button label={common.retry} onPress={registerAgain} />
        {notNow}
      </Notice>
    )
  }
  if (state !== 'unasked') return null
  return (
    <Notice tone="info" title={texts.offer} text={texts.offerHelp}>
      <Button label={texts.turnOn} onPress={turnOn} />
      {notNow}
    </Notice>
  )
}

const PUT_OFF = 'pushOfferPutOff'

/** The offer waits until Home has something to be notified of. "Not now" holds until the next sign-in. */
export function HomePushBanner({ hasWork }: { hasWork: boolean }): ReactElement | null {
  const { vault } = useSignedIn()
  const state = useStore(pushState)
  const isOffline = useIsOffline()
  const [isPutOff, setPutOff] = useState(() => !!vault.read('cache', PUT_OFF))

  function putOff(): void {
    vault.write('cache', PUT_OFF, true)
    setPutOff(true)
  }

  if (state !== 'denied' && (isPutOff || isOffline || !hasWork)) return null
  return <PushNotice state={state} onPutOff={putOff} />
}
