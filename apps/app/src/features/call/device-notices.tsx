import type { LocalMedia } from '@telemed/client/call/local-media'
import type { ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { openSettings } from '@/platform/call/permissions'
import { useStore } from '@/platform/store'
import { Button } from '@/ui/button'
import { Notice } from '@/ui/notice'
import { type DeviceTrouble, useDeviceTroubles } from './device-texts'
import { useCallTexts } from './texts'

/** A device that fails never keeps anyone out of the call: this says what to do, beside the others' pictures. */
export function DeviceNotices({ media }: { media: LocalMedia }): ReactElement | null {
  const texts = useCallTexts()
  const state = useStore(media)
  const troubles = useDeviceTroubles(state)
  if (troubles.length === 0) return null

  function goWithout({ subject }: DeviceTrouble): void {
    for (const device of subject === 'both' ? (['microphone', 'camera'] as const) : [subject])
      void media.setOn(device, false)
  }
  return (
    <ScrollView style={{ flexGrow: 0, maxHeight: '60%' }} contentContainerStyle={{ gap: 8 }}>
      {troubles.map((trouble) => (
        <Notice key={trouble.subject} tone="warning" title={trouble.title} text={trouble.steps.join(' ')}>
          {openSettings && trouble.problem === 'denied' && (
            <Button label={texts.openSettings} onPress={openSettings} />
          )}
          <Button label={texts.tryAgain} isBusy={state.isOpening} onPress={media.open} />
          <Button
            look="quiet"
            label={trouble.subject === 'camera' ? texts.audioOnly : texts.withoutIt}
            onPress={() => goWithout(trouble)}
          />
        </Notice>
      ))}
    </ScrollView>
  )
}
