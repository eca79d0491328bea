import { type ReactElement, useEffect, useState } from 'react'
import { View } from 'react-native'
import { Path, Rect, Svg } from 'react-native-svg'
import type { QrCodeGenerateResult } from 'uqr'
import { Button } from './button'
import { Spinner } from './states'
import { useCommonTexts } from './texts'

const MODULE_PX = 4

/** Black on white in either theme, since some readers take nothing else. */
export function QrCode({ content, label }: { content: string; label: string }): ReactElement {
  const common = useCommonTexts()
  const [code, setCode] = useState<QrCodeGenerateResult>()
  const [hasFailed, setFailed] = useState(false)

  useEffect(() => {
    if (hasFailed) return
    // Imported at the top by two lazy chunks, it would load with the app.
    import('uqr').then(
      ({ encode }) => setCode(encode(content, { border: 4 })),
      () => setFailed(true),
    )
  }, [content, hasFailed])

  if (hasFailed) return <Button label={`${label}: ${common.retry}`} onPress={() => setFailed(false)} />
  if (!code) return <Spinner />

  const { size, data } = code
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
