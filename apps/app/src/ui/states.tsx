import type { Failure, FailureCode } from '@telemed/client/result'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import SearchX from 'lucide-react-native/icons/search-x'
import type { ReactElement, ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Button } from './button'
import { useFailureTexts } from './failure-texts'
import { type Glyph, Icon } from './icon'
import { List } from './list'
import { FailureNotice } from './notice'
import { Stack } from './stack'
import { Text } from './text'
import { useCommonTexts } from './texts'
import { useColors } from './tokens'

export function Spinner(): ReactElement {
  return (
    <Stack padding={24} align="center">
      <ActivityIndicator accessible aria-label={useCommonTexts().loading} color={useColors().primary} />
    </Stack>
  )
}

interface EmptyProps {
  icon: Glyph
  title?: string
  text?: string
  children?: ReactNode
}

export function Empty({ icon, title, text, children }: EmptyProps): ReactElement {
  return (
    <Stack align="center" gap={12} style={{ paddingVertical: 48, paddingHorizontal: 16 }}>
      <View style={{ padding: 16, borderRadius: 32, backgroundColor: useColors().sunken }}>
        <Icon glyph={icon} size={28} />
      </View>
      <Stack gap={4} style={{ maxWidth: '100%' }}>
        {title ? (
          <Text strong centered>
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text size="small" color="muted" centered>
            {text}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  )
}

export interface Loadable<Value> {
  value: Value | null | undefined
  failure: Failure | null
  retry(): void
  lostBecause?: FailureCode | undefined
  isOffline?: boolean
}

/** The loading, failed and missing states of a reading. What was read before stays up when a refresh fails. */
export function Loaded<Value>({
  reading,
  children,
}: {
  reading: Loadable<Value>
  children?(value: Value): ReactNode
}): ReactNode {
  const common = useCommonTexts()
  const failures = useFailureTexts()
  const { lostBecause = 'not_found' } = reading
  if (lostBecause !== 'not_found') return <Empty icon={Lock} title={failures[lostBecause]} />
  if (reading.value === null)
    return <Empty icon={SearchX} title={common.notFound} text={common.notFoundHelp} />
  if (reading.value !== undefined) return children?.(reading.value)
  if (reading.isOffline) return <Empty icon={CloudOff} title={common.notStored} text={common.notStoredHelp} />
  return reading.failure ? <FailureNotice {...reading} title={common.notLoaded} /> : <Spinner />
}

interface PagedListProps<Item> {
  pages: Loadable<Item[]> & { more: (() => void) | null; isLoadingMore: boolean }
  empty: ReactNode
  /** A `Row` with its key. */
  children(item: Item): ReactElement
}

export function PagedList<Item>({ pages, empty, children }: PagedListProps<Item>): ReactElement {
  const common = useCommonTexts()
  return (
    <Loaded reading={pages}>
      {(items) => (
        <Stack gap={8}>
          {items.length > 0 ? <List>{items.map(children)}</List> : empty}
          {pages.more && (
            <Button look="quiet" label={common.showMore} onPress={pages.more} isBusy={pages.isLoadingMore} />
          )}
        </Stack>
      )}
    </Loaded>
  )
}
