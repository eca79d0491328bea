import type { Participant } from '@telemed/client/call/call-service'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { type ReactElement, useState } from 'react'
import { Sound } from '@/platform/call/media-view'
import { Button } from '@/ui/button'
import { LargeButton } from '@/ui/large/button'
import { useStageTexts } from './stage-texts'

/** Plays everyone's voice, and asks for a tap if the browser wants one first. */
export function Sounds({
  participants,
  isLarge,
}: {
  participants: Participant[]
  isLarge?: boolean
}): ReactElement {
  const Enable = isLarge ? LargeButton : Button
  const texts = useStageTexts()
  const [blocked, setBlocked] = useState<Record<string, (() => void) | null>>({})
  const waiting = Object.values(blocked).filter((unblock) => unblock !== null)
  return (
    <>
      {participants.map(
        ({ id, role, sound }) =>
          sound && (
            <Sound
              key={id}
              stream={sound}
              party={role}
              onBlocked={(unblock) => setBlocked((before) => ({ ...before, [id]: unblock }))}
            />
          ),
      )}
      {waiting.length > 0 && (
        <Enable
          look="filled"
          icon={Volume2}
          label={texts.enableSound}
          onPress={() => {
            for (const unblock of waiting) unblock()
          }}
        />
      )}
    </>
  )
}
