import type { Image, ImageProps, ImageSource } from 'expo-image'
import { createElement, type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { host } from '../host'
import { exchange } from '../network'
import { replacePackage } from '../replace'

/** Fetches and decodes its source. Its element has the property `isDrawn` once that worked. */
function NativeImage({ source, onLoad, onError, ...props }: ImageProps): ReactElement {
  const { uri = '', headers = {} } = source as ImageSource
  const [drawn, setDrawn] = useState<string | null>(null)

  const load = useEffectEvent((url: string) => {
    let isWanted = true
    const { answer, cancel } = exchange({ method: 'GET', url, headers: Object.entries(headers), body: null })
    const sharp: typeof import('sharp').default = host.require('sharp')
    answer
      .then(({ status, body }) =>
        status === 200 ? sharp(body).metadata() : Promise.reject(`Status ${status}`),
      )
      .then(
        ({ width, height }) => {
          if (!isWanted) return
          setDrawn(url)
          onLoad?.({ cacheType: 'none', source: { url, width, height, mediaType: null } })
        },
        (error) => isWanted && onError?.({ error: String(error) }),
      )
    return () => {
      isWanted = false
      cancel()
    }
  })
  useEffect(() => load(uri), [uri])
  return createElement('Image', { ...props, isDrawn: drawn === uri })
}

replacePackage<typeof import('expo-image')>('expo-image', () => ({
  Image: NativeImage as unknown as typeof Image,
}))
