/** A browser has its own way to reload. */
export function usePullToRefresh(_refresh: (() => Promise<void>) | null, _color: string): undefined {
  return undefined
}
