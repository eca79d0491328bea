import type { ReactElement } from 'react'
import { FONT_FAMILY } from '@/platform/device'
import { MomentInput, type MomentInputProps } from '@/platform/input/moment-input'
import { Stack } from './stack'
import { Text } from './text'
import { RADIUS, TOUCH_TARGET, TYPE, useColors } from './tokens'
import { useNoteTyped } from './typed'

/** A date or a time of day, in the device's own picker. */
export function MomentField(input: Omit<MomentInputProps, 'ink' | 'box'>): ReactElement {
  const { text, surface, border, danger } = useColors()
  useNoteTyped(input.value)
  return (
    <Stack gap={4} style={{ flexGrow: 1, flexBasis: input.kind === 'date' ? 168 : 120 }}>
      <Text size="small" strong aria-hidden>
        {input.label}
      </Text>
      <MomentInput
        {...input}
        ink={{ color: text, fontSize: TYPE.body.fontSize, fontFamily: FONT_FAMILY }}
        box={{
          backgroundColor: surface,
          borderColor: input.isWrong ? danger : border,
          borderRadius: RADIUS.control,
          minHeight: TOUCH_TARGET,
        }}
      />
    </Stack>
  )
}
