import type { HttpRequest } from '@telemed/client/request'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'

export interface RemoteImageProps {
  request: HttpRequest
  /** Empty for an image that only decorates. */
  label: string
  fit: 'cover' | 'contain'
  onLoad?(size: { width: number; height: number }): void
  onError(): void
}

/** Fills its parent with an image from our server, which is never written to disk. */
export function RemoteImage({ request, label, fit, onLoad, onError }: RemoteImageProps): ReactElement {
  return (
    <Image
      source={{ uri: request.url, headers: request.headers }}
      cachePolicy="none"
      allowDownscaling={fit === 'cover'}
      contentFit={fit}
      accessible={label !== ''}
      accessibilityLabel={label}
      onLoad={({ source }) => onLoad?.(source)}
      onError={onError}
      style={{ width: '100%', height: '100%' }}
    />
  )
}
