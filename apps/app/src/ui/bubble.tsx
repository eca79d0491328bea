import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Inline } from './stack'
import { Text } from './text'
import { RADIUS, useColors } from './tokens'
import { useWidth } from './width'

/** The width that a conversation keeps to, in line with its page's header where the pane is narrow. */
export function ChatColumn({ children }: { children: ReactNode }): ReactElement {
  const paddingHorizontal = useWidth() === 'phone' ? 12 : 32
  return (
    <View style={{ width: '100%', maxWidth: 960, alignSelf: 'center', paddingHorizontal }}>{children}</View>
  )
}

interface BubbleProps {
  isOwn: boolean
  /** Follows one by the same author, and sits closer to it. */
  continues: boolean
  look?: 'failed' | 'found' | undefined
  children: ReactNode
}

export function Bubble({ isOwn, continues, look, children }: BubbleProps): ReactElement {
  const colors = useColors()
  const fill = look === 'failed' ? colors.dangerSoft : isOwn ? colors.primarySoft : colors.sunken
  return (
    <View
      aria-current={look === 'found' || undefined}
      style={{
        alignSelf: isOwn ? 'flex-end' : 'flex-start',
        maxWidth: useWidth() === 'phone' ? '88%' : '76%',
        marginTop: continues ? 2 : 12,
        paddingHorizontal: 10,
        paddingVertical: 6,
        gap: 2,
        backgroundColor: fill,
        borderWidth: 2,
        borderColor: look === 'found' ? colors.primary : fill,
        borderRadius: RADIUS.card,
        [isOwn ? 'borderTopRightRadius' : 'borderTopLeftRadius']: continues ? RADIUS.card : 4,
      }}
    >
      {children}
    </View>
  )
}

/** A hairline with a word in it, such as a day. */
export function Rule({ label, isStrong = false }: { label: string; isStrong?: boolean }): ReactElement {
  const { primary, divider } = useColors()
  const line = <View style={{ flex: 1, height: 1, backgroundColor: isStrong ? primary : divider }} />
  return (
    <Inline gap={12} style={{ marginTop: 16 }}>
      {line}
      <Text size="caption" strong level={2} color={isStrong ? 'primary' : 'muted'}>
        {label}
      </Text>
      {line}
    </Inline>
  )
}
