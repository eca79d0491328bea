import type { FieldProblem } from '@telemed/contract/validate'
import Check from 'lucide-react-native/icons/check'
import type { ReactElement, Ref } from 'react'
import { View } from 'react-native'
import { groupStop, moveByArrow } from '@/platform/input/focus'
import { Problem } from './field'
import { Icon } from './icon'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { RADIUS, TOUCH_TARGET, useColors } from './tokens'
import { Touchable } from './touchable'
import { useWidth } from './width'

interface ControlProps<Value> {
  label: string
  value: Value
  onChange(value: NonNullable<Value>): void
  hint?: string | undefined
  problem?: FieldProblem | undefined
  /** Lets a form bring the control into view when it is the first one wrong. */
  ref?: Ref<View>
}

const LINE = {
  minHeight: TOUCH_TARGET,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  borderRadius: RADIUS.control,
  marginHorizontal: -8,
  paddingHorizontal: 8,
  paddingVertical: 4,
} as const

function Wording({ label, hint }: { label: string; hint?: string | undefined }): ReactElement {
  return (
    <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, minWidth: 0 }}>
      <Text>{label}</Text>
      {hint ? (
        <Text size="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}

export function Checkbox({
  label,
  hint,
  value = false,
  onChange,
  problem,
  ref,
  fullLabel,
}: ControlProps<boolean | undefined> & {
  /** For screen readers, where a list repeats the same label. It starts with that label. */
  fullLabel?: string
}): ReactElement {
  const { primary, border, danger, surface } = useColors()
  const edge = problem ? danger : border
  const box = { backgroundColor: value ? primary : surface, borderColor: value ? primary : edge }
  return (
    <Stack gap={0}>
      <Touchable
        ref={ref}
        role="checkbox"
        aria-label={fullLabel}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={LINE}
      >
        <Stack
          align="center"
          justify="center"
          style={[box, { width: 24, height: 24, borderRadius: 6, borderWidth: 1.5 }]}
        >
          {value && <Icon glyph={Check} color="onPrimary" size={18} />}
        </Stack>
        <Wording label={label} hint={hint} />
      </Touchable>
      <Problem problem={problem} />
    </Stack>
  )
}

export function Toggle({ label, hint, value, onChange }: ControlProps<boolean>): ReactElement {
  const { primary, onPrimary, border, surface } = useColors()
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)} style={LINE}>
      <Wording label={label} hint={hint} />
      <Stack
        align={value ? 'flex-end' : 'flex-start'}
        style={{ width: 48, padding: 3, borderRadius: 14, backgroundColor: value ? primary : border }}
      >
        <View
          style={{ width: 22, height: 22, borderRadius: 11, backgroundColor: value ? onPrimary : surface }}
        />
      </Stack>
    </Touchable>
  )
}

export interface Option<Value> {
  value: Value
  label: string
  hint?: string
  /** Of the label, where it is not the page's own. */
  language?: string
}

interface ChoiceProps<Value> extends Omit<ControlProps<NoInfer<Value> | undefined>, 'onChange'> {
  onChange(value: NoInfer<Value>): void
  options: Option<Value>[]
  /** For a filter, whose options speak for themselves. */
  isLabelHidden?: boolean
  /** Choosing closes what it is in, so the arrow keys only move, and Space chooses. */
  isFinal?: boolean
}

/** One among a few, all in view. */
export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  problem,
  isLabelHidden,
  isFinal = false,
  ref,
}: ChoiceProps<Value>): ReactElement {
  const { primary, primarySoft, border, danger, surface } = useColors()
  const edge = problem ? danger : border
  const stop = options.find((option) => option.value === value) ?? options[0]
  const isPhone = useWidth() === 'phone'
  const webOnly = { onKeyDown: (event: unknown) => moveByArrow(event, !isFinal) }
  return (
    <Stack gap={4}>
      {!isLabelHidden && (
        <Text size="small" strong aria-hidden>
          {label}
        </Text>
      )}
      <Inline role="radiogroup" aria-label={label} wrap align="stretch" {...webOnly}>
        {options.map((option) => {
          const isChosen = option.value === value
          return (
            <Touchable
              key={option.value}
              ref={option === stop ? ref : undefined}
              {...groupStop(option === stop)}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              activeStyle={isChosen ? {} : undefined}
              style={[
                {
                  minHeight: TOUCH_TARGET,
                  flexGrow: 1,
                  // Options with a hint are wide, and stand in even columns where there is room.
                  flexBasis: option.hint && !isPhone ? 180 : 'auto',
                  maxWidth: '100%',
                  justifyContent: 'center',
                  borderRadius: RADIUS.control,
                },
                isChosen
                  ? {
                      borderWidth: 2,
                      paddingHorizontal: 11,
                      paddingVertical: 7,
                      borderColor: primary,
                      backgroundColor: primarySoft,
                    }
                  : {
                      borderWidth: 1,
                      paddingHorizontal: 12,
                      paddingVertical: 8,
                      borderColor: edge,
                      backgroundColor: surface,
                    },
              ]}
            >
              <Text centered strong color={isChosen ? 'primary' : 'text'} language={option.language}>
                {option.label}
              </Text>
              {option.hint ? (
                <Text centered size="small" color="muted">
                  {option.hint}
                </Text>
              ) : null}
            </Touchable>
          )
        })}
      </Inline>
      <Problem problem={problem} />
    </Stack>
  )
}
