import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'
import type { PictureProps, SoundProps } from './media-view'

export function Picture({ stream, mirrored = false, party }: PictureProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null)
  useEffect(() => {
    const video = element.current
    if (!video) return undefined
    video.srcObject = stream
    return () => {
      video.srcObject = null
    }
  }, [stream])

  return (
    // Without sound of its own, it may always play.
    <video
      ref={element}
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      data-party={party}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  )
}

export function Sound({ stream, party, onBlocked }: SoundProps): ReactElement | null {
  const element = useRef<HTMLAudioElement>(null)
  const tell = useEffectEvent(onBlocked)
  useEffect(() => {
    const audio = element.current
    if (!audio) return undefined
    let isCurrent = true
    const play = (): void => {
      audio.play().then(
        () => isCurrent && tell(null),
        ({ name }: Error) => isCurrent && name === 'NotAllowedError' && tell(play),
      )
    }
    audio.srcObject = stream
    // A phone call, or a headset's button, pauses it.
    audio.onpause = play
    play()
    return () => {
      isCurrent = false
      audio.onpause = null
      audio.srcObject = null
      tell(null)
    }
  }, [stream])

  // biome-ignore lint/a11y/useMediaCaption: a live voice has no caption file; the call's chat is its written channel.
  return <audio ref={element} data-party={party} />
}
