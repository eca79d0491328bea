import { type ReactElement, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react'
import type { PictureProps, SoundProps } from './media-view'
import { takePlayer } from './video-players'

export function Picture({ stream, mirrored = false, party }: PictureProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => {
    const video = takePlayer(stream)
    Object.assign(video.style, { display: 'block', width: '100%', height: '100%', objectFit: 'contain' })
    if (mirrored) video.style.transform = 'scaleX(-1)'
    if (party) video.dataset.party = party
    frame.current?.append(video)
    // A browser may have held it back while it was outside the page.
    video.play().catch(() => {})
    return () => {
      video.remove()
      video.srcObject = null
    }
  }, [stream, mirrored, party])

  return <div ref={frame} style={{ position: 'absolute', inset: 0 }} />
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
