import { type ReactElement, useMemo } from 'react'
import { View } from 'react-native'
import { Path, Rect, Svg } from 'react-native-svg'
import { encode } from 'uqr'

const MODULE_PX = 4

/** Black on white in either theme, since some readers take nothing else. */
export function QrCode({ content, label }: { content: string; label: string }): ReactElement {
  const { size, data } = useMemo(() => encode(content, { border: 4 }), [content])
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={size * MODULE_PX} height={size * MODULE_PX} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="#FFFFFF" />
        <Path d={squares.join('')} fill="#000000" />
      </Svg>
    </View>
  )
}
