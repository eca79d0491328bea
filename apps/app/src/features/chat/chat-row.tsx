import type { ReactElement, ReactNode } from 'react'
import { useNow } from '@/data/clock'
import { useFormat } from '@/ui/format'
import { type Glyph, Icon } from '@/ui/icon'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { ROW_HEIGHT, useColors } from '@/ui/tokens'
import { Touchable } from '@/ui/touchable'

interface ChatRowProps {
  icon: Glyph
  title: string
  at?: string | undefined
  preview: string
  previewLines?: number
  isUnread?: boolean
  mark?: ReactNode
  isSelected?: boolean
  onPress(): void
}

/** A row of a `List`, of a steady height, so that the list does not shift as messages come. */
export function ChatRow(props: ChatRowProps): ReactElement {
  const { icon, title, at, preview, previewLines = 1, isUnread, mark, isSelected = false, onPress } = props
  const { primarySoft } = useColors()
  const format = useFormat()
  const now = useNow()
  return (
    <Touchable
      ringInside
      aria-current={isSelected}
      onPress={onPress}
      activeStyle={isSelected ? {} : undefined}
      style={isSelected && { backgroundColor: primarySoft }}
    >
      <Inline gap={12} style={{ minHeight: ROW_HEIGHT, paddingHorizontal: 16, paddingVertical: 10 }}>
        <Icon glyph={icon} />
        <Stack fill gap={0}>
          <Inline align="baseline">
            <Text strong numberOfLines={2} style={{ flex: 1 }}>
              {title}
            </Text>
            {at ? (
              <Text size="caption" color="muted" style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}>
                {format.briefMoment(at, now)}
              </Text>
            ) : null}
          </Inline>
          <Inline>
            <Text
              size="small"
              color={isUnread ? 'text' : 'muted'}
              numberOfLines={previewLines}
              style={{ flex: 1 }}
            >
              {preview.slice(0, 200).replace(/\s+/g, ' ')}
            </Text>
            {mark}
          </Inline>
        </Stack>
      </Inline>
    </Touchable>
  )
}
