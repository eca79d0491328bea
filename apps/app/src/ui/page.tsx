import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { createContext, type ReactElement, type ReactNode, useContext } from 'react'
import { View } from 'react-native'
import { KeyboardRoom } from '@/platform/input/keyboard-room'
import { usePullToRefresh } from '@/platform/input/pull-to-refresh'
import { useArrival } from './arrival'
import { IconButton } from './button'
import { useIsInFront } from './in-front'
import { InView } from './in-view'
import { Scroller } from './scroller'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { useCommonTexts } from './texts'
import { useColors } from './tokens'
import { useWidth } from './width'

/** The way back from a page, where the shell has one to offer. */
export const BackContext = createContext<(() => void) | null>(null)

/** Reads again what is on screen, where the shell lets a page be pulled down for that. */
export const RefreshContext = createContext<(() => Promise<void>) | null>(null)

const READABLE_WIDTH = 760

interface PageProps {
  title: string
  subtitle?: string | undefined
  /** Buttons or a badge at the end of the header. */
  actions?: ReactNode
  /** Stays in view under the title, such as a search field. */
  pinned?: ReactNode
  /** A `list` is the first page of a tab. A `bare` page fills its pane and scrolls by itself. */
  kind?: 'list' | 'detail' | 'bare'
  children?: ReactNode
}

/**
 * The header never scrolls away, so the patient whom a page is about stays in view. With large text or in a low
 * window it leaves half of the room to the content, and scrolls by itself.
 */
export function Page({
  title,
  subtitle,
  actions,
  pinned,
  kind = 'detail',
  children,
}: PageProps): ReactElement {
  const common = useCommonTexts()
  const colors = useColors()
  const goBack = useContext(BackContext)
  const refreshControl = usePullToRefresh(useContext(RefreshContext), colors.primary)
  const isInFront = useIsInFront()
  const { heading, page } = useArrival(isInFront)
  const isList = kind === 'list'
  const isPhone = useWidth() === 'phone'
  const margin = isPhone || isList ? 16 : 32
  const column = {
    width: '100%',
    maxWidth: kind === 'bare' ? undefined : READABLE_WIDTH + 2 * margin,
    alignSelf: 'center',
    paddingHorizontal: margin,
  } as const

  return (
    <KeyboardRoom style={{ backgroundColor: isList ? colors.canvas : colors.surface }}>
      <InView value={isInFront}>
        <View ref={page} style={{ flex: 1 }}>
          <Scroller
            bounces={false}
            scrollsToTop={false}
            style={[
              { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
              !isList && { borderBottomWidth: 1, borderColor: colors.divider },
            ]}
          >
            <Stack gap={12} style={[column, { paddingTop: isList ? 16 : 12, paddingBottom: 12 }]}>
              <Inline gap={4} style={{ minHeight: 48 }}>
                {goBack && (
                  <View style={{ marginLeft: -12 }}>
                    <IconButton icon={ArrowLeft} label={common.back} onPress={goBack} />
                  </View>
                )}
                {/* Icons reach into the margin as Back does, which leaves a patient's birth date on one line. */}
                <Inline fill wrap gap={4} style={isPhone && !isList && !!actions && { marginRight: -12 }}>
                  <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: isList ? 'auto' : 200 }}>
                    <Text size={isList ? 'title' : 'heading'} level={1} {...heading}>
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text size="small" color="muted">
                        {subtitle}
                      </Text>
                    ) : null}
                  </Stack>
                  {actions ? (
                    <Inline wrap gap={4} style={{ flexShrink: 1 }}>
                      {actions}
                    </Inline>
                  ) : null}
                </Inline>
              </Inline>
              {pinned}
            </Stack>
          </Scroller>
          {kind === 'bare' ? (
            <View style={{ flex: 1 }}>{children}</View>
          ) : (
            <Scroller
              style={{ flex: 1 }}
              refreshControl={refreshControl}
              contentContainerStyle={[column, { gap: 24, paddingTop: isList ? 4 : 24, paddingBottom: 48 }]}
            >
              {children}
            </Scroller>
          )}
        </View>
      </InView>
    </KeyboardRoom>
  )
}
