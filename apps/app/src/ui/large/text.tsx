import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '../icon'
import { Inline, Stack } from '../stack'
import { Text, type TextProps } from '../text'
import { RADIUS, useColors } from '../tokens'

/** This folder holds the parts of the patients' pages, sized for poor sight and unsteady hands. */
export const LARGE = { fontSize: 22, lineHeight: 30 }
export const LARGE_TARGET = 64

export function LargeText({ style, ...rest }: TextProps): ReactElement {
  return <Text {...rest} style={[LARGE, style]} />
}

const GLYPHS = { danger: CircleAlert, warning: CircleAlert, success: CircleCheck, info: Info }

interface NoteProps {
  tone: keyof typeof GLYPHS
  text: string
  /** Without its tinted box. */
  isPlain?: boolean
  id?: string
}

export function LargeNote({ tone, text, isPlain, id }: NoteProps): ReactElement {
  const colors = useColors()
  const box = { padding: 12, borderRadius: RADIUS.control, backgroundColor: colors[`${tone}Soft`] }
  return (
    <Inline role={tone === 'danger' ? 'alert' : 'status'} id={id} align="flex-start" style={!isPlain && box}>
      <Icon glyph={GLYPHS[tone]} color={tone} size={LARGE.lineHeight} />
      <LargeText color={isPlain && tone === 'danger' ? tone : 'text'}>{text}</LargeText>
    </Inline>
  )
}

export function NumberedSteps({ steps }: { steps: string[] }): ReactElement {
  return (
    <Stack role="list" gap={12}>
      {steps.map((step, index) => (
        <Inline key={step} role="listitem" align="flex-start">
          <View style={{ minWidth: 24 }}>
            <LargeText strong color="primary">{`${index + 1}.`}</LargeText>
          </View>
          <LargeText>{step}</LargeText>
        </Inline>
      ))}
    </Stack>
  )
}

/** `value` runs from 0 to 1. */
export function LargeBar(props: {
  role: 'meter' | 'progressbar'
  label: string
  value: number
}): ReactElement {
  const { primary, sunken, border } = useColors()
  const percent = Math.round(props.value * 100)
  return (
    <View
      accessible
      role={props.role}
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height: 24,
        borderRadius: 12,
        borderWidth: 1,
        borderColor: border,
        overflow: 'hidden',
        backgroundColor: sunken,
      }}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: primary }} />
    </View>
  )
}
