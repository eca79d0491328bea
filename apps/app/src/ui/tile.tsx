import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { RADIUS, type Tone, useColors } from './tokens'

/** The small square that leads a row, for a thumbnail or an icon. */
export function Tile({ tone = 'muted', children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <View
      style={{
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADIUS.control,
        backgroundColor: useColors()[`${tone}Soft`],
      }}
    >
      {children}
    </View>
  )
}
