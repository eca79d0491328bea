import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { type ReactElement, type ReactNode, useState } from 'react'
import { Icon } from './icon'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { RADIUS, TOUCH_TARGET, useColors } from './tokens'
import { Touchable } from './touchable'
import { useWidth } from './width'

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap={8}>
      <Text size="small" strong color="muted" level={2}>
        {title}
      </Text>
      {children}
    </Stack>
  )
}

/** A section that is closed until asked for. */
export function Disclosure({
  title,
  summary,
  children,
}: {
  title: string
  summary: string
  children: ReactNode
}): ReactElement {
  const [isOpen, setOpen] = useState(false)
  return (
    <Stack gap={8}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={{ borderRadius: RADIUS.control, marginHorizontal: -8, paddingHorizontal: 8 }}
      >
        <Inline style={{ minHeight: TOUCH_TARGET }}>
          <Text size="small" strong color="muted" style={{ flex: 1 }}>
            {title}
          </Text>
          <Text size="small">{summary}</Text>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} />
        </Inline>
      </Touchable>
      {isOpen && children}
    </Stack>
  )
}

/** A block set apart: `sunken` for what is expected next, `framed` for a thing such as a letter. */
export function Panel({
  look = 'framed',
  children,
}: {
  look?: 'sunken' | 'framed'
  children: ReactNode
}): ReactElement {
  const { sunken, surface, divider } = useColors()
  const style =
    look === 'sunken'
      ? { backgroundColor: sunken }
      : { backgroundColor: surface, borderColor: divider, borderWidth: 1 }
  return (
    <Stack padding={16} gap={12} style={[style, { borderRadius: RADIUS.card }]}>
      {children}
    </Stack>
  )
}

export function Divider(): ReactElement {
  return <Stack style={{ height: 1, backgroundColor: useColors().divider }} />
}

/** Labelled values. One without a value is left out. */
export function Facts({
  facts,
}: {
  facts: [label: string, value: string | null | undefined][]
}): ReactElement {
  const isPhone = useWidth() === 'phone'
  return (
    <Stack gap={isPhone ? 12 : 8}>
      {facts.map(
        ([label, value]) =>
          !!value && (
            <Inline key={label} wrap gap={0} align="baseline" style={{ columnGap: 16 }}>
              <Text size="small" color="muted" style={{ width: isPhone ? '100%' : 176 }}>
                {label}
              </Text>
              <Text selectable style={{ flexGrow: 1, flexBasis: 140 }}>
                {value}
              </Text>
            </Inline>
          ),
      )}
    </Stack>
  )
}
