import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import type { RemoteImageProps } from './remote-image'
import { RemoteImage } from './remote-image.web'

/** An `img` sends no bearer token, so the bytes are fetched first. */
export function GuardedImage(props: RemoteImageProps): ReactElement {
  const { request, onError } = props
  const [url, setUrl] = useState('')

  const load = useEffectEvent(async (address: string, signal: AbortSignal) => {
    try {
      const response = await fetch(address, { headers: request.headers, signal })
      if (!response.ok) return onError()
      const made = URL.createObjectURL(await response.blob())
      signal.addEventListener('abort', () => URL.revokeObjectURL(made))
      setUrl(made)
    } catch {
      if (!signal.aborted) onError()
    }
  })
  useEffect(() => {
    const loading = new AbortController()
    void load(request.url, loading.signal)
    return () => loading.abort()
  }, [request.url])

  return url ? <RemoteImage {...props} request={{ ...request, url }} /> : <div />
}
