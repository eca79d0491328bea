import { type FunctionComponent, type ReactElement, useEffect } from 'react'
import { useIsOffline } from '@/data/offline'
import { createStore, useStore } from '@/platform/store'

type Parts = typeof import('./parts')

const parts = createStore<Parts | null>(null)

/** No page waits for these. Each shows once their one chunk has come, which is asked for again after a time offline. */
function lazyPart<Props extends object>(
  pick: (loaded: Parts) => FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function LazyPart(props: Props): ReactElement | null {
    const loaded = useStore(parts)
    const isOffline = useIsOffline()
    useEffect(() => void import('./parts').then(parts.set, () => {}), [isOffline])
    const Part = loaded && pick(loaded)
    return Part && <Part {...props} />
  }
}

export const PushKeeper = lazyPart((loaded) => loaded.PushKeeper)
export const HomePushBanner = lazyPart((loaded) => loaded.HomePushBanner)
export const PushSettings = lazyPart((loaded) => loaded.PushSettings)
