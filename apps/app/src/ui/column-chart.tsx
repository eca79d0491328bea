import type { ReactElement } from 'react'
import { View, type ViewStyle } from 'react-native'
import { type Glyph, Icon } from './icon'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { type Colors, TYPE, useColors } from './tokens'
import { useWidth } from './width'

interface Series {
  name: string
  /** One for each label. Null where there is nothing to measure. */
  values: (number | null)[]
  color: keyof Colors
  /** A pale inside, so that neighbours differ by more than their hue. */
  fill?: keyof Colors
  /** For a series whose colour is a status. */
  icon?: Glyph
}

export interface Chart {
  labels: string[]
  series: Series[]
  /** What a screen reader says in its place. Offer the figures as a `Table` too. */
  description: string
  format(value: number): string
  /** Otherwise the series are stacked, and the legend gives their totals. */
  isSideBySide?: boolean
}

const HEIGHT = 160
const sum = (values: (number | null | undefined)[]): number =>
  values.reduce<number>((total, value) => total + (value ?? 0), 0)

/** Up to five whole, round steps, from the first that reaches `most` down to 0. */
function scaleFor(most: number): number[] {
  const power = 10 ** Math.floor(Math.log10(Math.max(1, most / 4)))
  const step = power * ([1, 2, 5].find((times) => times * power * 4 >= most) ?? 10)
  const steps = Math.max(1, Math.ceil(most / step))
  return Array.from({ length: steps + 1 }, (_, index) => (steps - index) * step)
}

export function ColumnChart({ labels, series, description, format, isSideBySide }: Chart): ReactElement {
  const colors = useColors()
  const labelEvery = useWidth() === 'phone' ? 3 : 2
  const columns = labels.map((_, at) => series.map(({ values }) => values[at] ?? 0))
  const scale = scaleFor(Math.max(...(isSideBySide ? columns.flat() : columns.map(sum))))
  const top = scale[0] as number
  const paint = ({ color, fill = color }: Series): ViewStyle => ({
    borderRadius: 2,
    borderWidth: 1.5,
    borderColor: colors[color],
    backgroundColor: colors[fill],
  })

  return (
    <Stack gap={12}>
      <Inline role="img" accessible aria-label={description} align="flex-start">
        <View
          style={{
            height: HEIGHT + TYPE.caption.lineHeight,
            justifyContent: 'space-between',
            alignItems: 'flex-end',
          }}
        >
          {scale.map((value) => (
            <Text key={value} size="caption" color="muted" maxFontSizeMultiplier={1.3}>
              {format(value)}
            </Text>
          ))}
        </View>
        <Stack fill gap={4} style={{ paddingTop: TYPE.caption.lineHeight / 2 }}>
          <View style={{ height: HEIGHT, justifyContent: 'space-between' }}>
            {scale.map((value) => (
              <View
                key={value}
                style={{ height: 1, backgroundColor: value ? colors.divider : colors.border }}
              />
            ))}
            <Inline gap={0} align="flex-end" style={{ position: 'absolute', left: 0, right: 0, bottom: 1 }}>
              {labels.map((label, at) => (
                <View key={label} style={{ flex: 1, alignItems: 'center' }}>
                  <View
                    style={[
                      { width: '70%', gap: 1 },
                      isSideBySide
                        ? { flexDirection: 'row', alignItems: 'flex-end' }
                        : { flexDirection: 'column-reverse' },
                    ]}
                  >
                    {series.map((one) => {
                      const value = one.values[at] ?? 0
                      const bar = value > 0 && [
                        paint(one),
                        { height: Math.max(3, (value / top) * HEIGHT - 1) },
                      ]
                      return (
                        (isSideBySide || bar) && (
                          <View key={one.name} style={[bar, isSideBySide && { flex: 1 }]} />
                        )
                      )
                    })}
                  </View>
                </View>
              ))}
            </Inline>
          </View>
          <Inline gap={0} align="flex-start">
            {labels
              .filter((_, at) => at % labelEvery === 0)
              .map((label) => (
                <Text
                  key={label}
                  size="caption"
                  color="muted"
                  maxFontSizeMultiplier={1.3}
                  style={{ flex: 1, paddingLeft: 4, borderLeftWidth: 1, borderColor: colors.border }}
                >
                  {label}
                </Text>
              ))}
          </Inline>
        </Stack>
      </Inline>
      <Inline wrap gap={4} style={{ columnGap: 24 }}>
        {series.map((one) => (
          <Inline key={one.name} gap={4} style={{ maxWidth: '100%' }}>
            <View style={[paint(one), { width: 12, height: 12, marginRight: 2 }]} />
            {one.icon && <Icon glyph={one.icon} color={one.color} size={16} />}
            <Text size="small">{one.name}</Text>
            {!isSideBySide && (
              <Text size="small" strong>
                {format(sum(one.values))}
              </Text>
            )}
          </Inline>
        ))}
      </Inline>
    </Stack>
  )
}
