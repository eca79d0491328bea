import type { ReactElement } from 'react'
import type { RemoteImageProps } from './remote-image'

export function RemoteImage({ request, label, fit, onLoad, onError }: RemoteImageProps): ReactElement {
  return (
    <img
      src={request.url}
      alt={label}
      loading={fit === 'cover' ? 'lazy' : 'eager'}
      draggable={false}
      onLoad={({ currentTarget: image }) =>
        onLoad?.({ width: image.naturalWidth, height: image.naturalHeight })
      }
      onError={onError}
      // Out of the pointer's reach, so that "Save image" is no way around the audited export.
      style={{ width: '100%', height: '100%', objectFit: fit, pointerEvents: 'none', userSelect: 'none' }}
    />
  )
}
