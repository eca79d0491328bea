import { Children, type ReactElement, type ReactNode, useDeferredValue } from 'react'
import { View } from 'react-native'
import { type Glyph, Icon } from './icon'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { RADIUS, ROW_HEIGHT, useColors } from './tokens'
import { Touchable } from './touchable'

/** About a phone's height. A new list draws these first, and the others just after. */
const FIRST_ROWS = 8

/** Rows in one frame, parted by hairlines. */
export function List({ children }: { children: ReactNode }): ReactElement {
  const { surface, divider } = useColors()
  const shown = useDeferredValue(Number.POSITIVE_INFINITY, FIRST_ROWS)
  return (
    <View
      role="list"
      style={{
        backgroundColor: surface,
        borderColor: divider,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        overflow: 'hidden',
      }}
    >
      {(Children.toArray(children) as ReactElement[]).slice(0, shown).map((row, index) => (
        <View
          key={row.key}
          role="listitem"
          style={{ borderColor: divider, borderTopWidth: index > 0 ? 1 : 0 }}
        >
          {row}
        </View>
      ))}
    </View>
  )
}

export interface RowProps {
  title: string
  /** For a row that opens its whole title, and must be as high as its neighbour. */
  isTitleCut?: boolean
  subtitle?: string | undefined
  icon?: Glyph
  /** In place of an icon, such as a thumbnail. */
  leading?: ReactNode
  /** On the title's line, which leaves the whole width to the subtitle. */
  badge?: ReactNode
  /** A badge or a time. It drops below the title when there is no room. */
  trailing?: ReactNode
  /** A control of its own, outside what is pressed. */
  action?: ReactNode
  isSelected?: boolean
  onPress?: (() => void) | undefined
}

export function Row({
  title,
  isTitleCut,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  action,
  isSelected = false,
  onPress,
}: RowProps): ReactElement {
  const { primarySoft } = useColors()
  const content = (
    <Inline gap={12} style={{ minHeight: ROW_HEIGHT, paddingHorizontal: 16, paddingVertical: 8 }}>
      {leading ?? (icon && <Icon glyph={icon} />)}
      <Inline fill wrap gap={4} style={{ columnGap: 8 }}>
        <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 }}>
          {badge ? (
            <Inline wrap gap={0} justify="space-between" style={{ columnGap: 8, marginBottom: 2 }}>
              <Text strong>{title}</Text>
              {badge}
            </Inline>
          ) : (
            <Text strong numberOfLines={isTitleCut ? 1 : undefined}>
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text size="small" color="muted" numberOfLines={onPress && 2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Inline>
    </Inline>
  )
  return (
    <Inline
      gap={0}
      style={[isSelected && { backgroundColor: primarySoft }, action ? { paddingRight: 8 } : null]}
    >
      {onPress ? (
        <Touchable
          ringInside
          aria-current={isSelected}
          onPress={onPress}
          activeStyle={isSelected ? {} : undefined}
          style={{ flex: 1 }}
        >
          {content}
        </Touchable>
      ) : (
        <Stack fill>{content}</Stack>
      )}
      {action}
    </Inline>
  )
}
