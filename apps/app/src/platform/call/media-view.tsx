import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { type MediaStream as NativeStream, RTCView } from 'react-native-webrtc'

export interface PictureProps {
  stream: MediaStream
  /** For one's own front camera, which people expect to act as a mirror. It is also drawn above the others. */
  mirrored?: boolean
  /** Whose it is: a role, or `self`. */
  party?: string
}

/** Fills its parent with a camera's whole picture. Nothing is cropped, since the edge may be what matters. */
export function Picture({ stream, mirrored = false, party }: PictureProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeStream).toURL()}
      mirror={mirrored}
      objectFit="contain"
      zOrder={party === 'self' ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  )
}

export interface SoundProps {
  stream: MediaStream
  party?: string
  /** Called with what a tap must run when the browser refuses to play, and with null once it plays. */
  onBlocked(unblock: (() => void) | null): void
}

/** A phone plays what it receives by itself, where `useCallSound` sends it. */
export function Sound(_props: SoundProps): ReactElement | null {
  return null
}
