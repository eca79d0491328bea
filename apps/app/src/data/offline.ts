import { SECOND } from '@telemed/domain/time'
import { onWake } from '@/platform/device'
import { onNetworkChange } from '@/platform/network'
import { serverAddress } from '@/platform/server-address'
import { createStore, type Store, useStore } from '@/platform/store'

const PROBE_WAIT_MS = 8 * SECOND
const PROBE_AGAIN_MS = 3 * SECOND

export const isOffline: Store<boolean> = createStore(false)

/** Whether the server is out of reach, for lack of a network or for any other cause. */
export function useIsOffline(): boolean {
  return useStore(isOffline)
}

let probing: AbortController | null = null
let nextProbe: ReturnType<typeof setTimeout> | undefined

/** Asks the server whether it is there, and again until it is. One lost request does not make the app offline. */
export async function probeServer(): Promise<void> {
  if (probing) return
  clearTimeout(nextProbe)
  const probe = new AbortController()
  probing = probe
  const timer = setTimeout(() => probe.abort(), PROBE_WAIT_MS)
  const isThere = await fetch(`${serverAddress.get()}/healthz`, { signal: probe.signal }).then(
    ({ ok }) => ok,
    () => false,
  )
  clearTimeout(timer)
  if (probing !== probe) return

  probing = null
  if (isThere === isOffline.get()) isOffline.set(!isThere)
  if (!isThere) nextProbe = setTimeout(probeServer, PROBE_AGAIN_MS)
}

export function watchConnection(): void {
  onNetworkChange((hasNetwork) => {
    if (!hasNetwork) isOffline.set(true)
    // What was asked over the earlier network says nothing now. Even with none, the server may be on this machine.
    probing = null
    if (isOffline.get()) void probeServer()
  })
  onWake(() => isOffline.get() && probeServer())
}
