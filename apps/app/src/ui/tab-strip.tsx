import type { ReactElement } from 'react'
import { groupStop, moveByArrow } from '@/platform/input/focus'
import { Count } from './badge'
import { Inline } from './stack'
import { Text } from './text'
import { TOUCH_TARGET, useColors } from './tokens'
import { Touchable } from './touchable'

interface TabStripProps<Name> {
  tabs: { name: Name; label: string; count: number }[]
  chosen: Name | null
  onChoose(name: Name): void
}

export function TabStrip<Name extends string>({ tabs, chosen, onChoose }: TabStripProps<Name>): ReactElement {
  const { primary } = useColors()
  return (
    <Inline fill wrap gap={0} role="tablist" {...{ onKeyDown: (event: unknown) => moveByArrow(event, true) }}>
      {tabs.map(({ name, label, count }) => (
        <Touchable
          key={name}
          ringInside
          role="tab"
          {...groupStop(name === (chosen ?? tabs[0]?.name))}
          aria-selected={name === chosen}
          onPress={() => onChoose(name)}
          style={{
            flexGrow: 1,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: 4,
            minHeight: TOUCH_TARGET,
            paddingHorizontal: 4,
            borderBottomWidth: 2,
            borderColor: name === chosen ? primary : 'transparent',
          }}
        >
          <Text size="small" strong color={name === chosen ? 'primary' : 'muted'}>
            {label}
          </Text>
          <Count value={count} />
        </Touchable>
      ))}
    </Inline>
  )
}
