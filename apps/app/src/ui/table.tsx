import type { ReactElement } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Text } from './text'
import { useColors } from './tokens'

interface TableProps {
  label: string
  head: string[]
  /** Each starts with its heading, which no other row has. */
  rows: string[][]
}

/** Figures under headings. It scrolls sideways where it does not fit. */
export function Table({ label, head, rows }: TableProps): ReactElement {
  const { divider } = useColors()
  const { fontScale } = useWindowDimensions()
  // As wide as the longest word of its heading, so that none is broken.
  const widths = head.map(
    (name) => fontScale * (16 + 8 * Math.max(8, ...name.split(' ').map(({ length }) => length))),
  )
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="group"
      aria-label={label}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View role="table" aria-label={label} style={{ flexGrow: 1 }}>
        {[head, ...rows].map((cells, line) => (
          <View
            key={cells[0]}
            role="row"
            style={{
              flexDirection: 'row',
              alignItems: 'flex-end',
              borderColor: divider,
              borderTopWidth: line > 0 ? 1 : 0,
            }}
          >
            {head.map((name, column) => (
              <View
                key={name}
                role={line === 0 ? 'columnheader' : column === 0 ? 'rowheader' : 'cell'}
                style={{ width: widths[column], flexGrow: 1, paddingVertical: 8 }}
              >
                <Text
                  size="small"
                  strong={line === 0}
                  color={line === 0 ? 'muted' : 'text'}
                  style={{ textAlign: column === 0 ? 'left' : 'right', fontVariant: ['tabular-nums'] }}
                >
                  {cells[column]}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  )
}
