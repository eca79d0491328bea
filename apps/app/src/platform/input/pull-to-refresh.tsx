import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

/** The `refreshControl` of a scroll view, or none when there is nothing to refresh. */
export function usePullToRefresh(
  refresh: (() => Promise<void>) | null,
  color: string,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setRefreshing] = useState(false)
  if (!refresh) return undefined
  const onRefresh = (): void => {
    setRefreshing(true)
    void refresh().finally(() => setRefreshing(false))
  }
  return <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={color} colors={[color]} />
}
