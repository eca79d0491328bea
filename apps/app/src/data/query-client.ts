import { QueryClient, type QueryFilters } from '@tanstack/react-query'
import { isPassing, RequestFailed } from '@telemed/client/result'
import type { Endpoint } from '@telemed/contract/endpoint'
import { HOUR } from '@telemed/domain/time'

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The browser's idea of being online says nothing about our server, which may be on this machine.
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && error instanceof RequestFailed && isPassing(error.failure),
      // Hints and reconnections say when to read again.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      gcTime: 24 * HOUR,
    },
  },
})

export function keyOf({ path }: Endpoint, input: object = {}): [string, object] {
  return [path, input]
}

let pause: Promise<void> | null = null

/** For a moment in which the device has something more urgent to draw. */
export function holdRefreshes(ms: number): void {
  pause ??= new Promise((resolve) => setTimeout(resolve, ms)).then(() => {
    pause = null
  })
}

/** Reads again what is on screen. A read already on its way may predate the change, so it is cancelled first. */
export async function refresh(filters: QueryFilters = {}): Promise<void> {
  if (pause) await pause
  await queryClient.cancelQueries(filters)
  await queryClient.invalidateQueries(filters)
}
