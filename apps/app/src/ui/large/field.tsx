import Check from 'lucide-react-native/icons/check'
import { type ReactElement, type Ref, useId } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { FONT_FAMILY } from '@/platform/device'
import { Icon } from '../icon'
import { Stack } from '../stack'
import { RADIUS, useColors } from '../tokens'
import { Touchable } from '../touchable'
import { LARGE, LARGE_TARGET, LargeNote, LargeText } from './text'

interface Control<Value> {
  label: string
  value: Value
  onChange(value: Value): void
  problem?: string | undefined
}

interface FieldProps extends Control<string>, Omit<TextInputProps, 'onChange' | 'value'> {
  hint?: string
  ref?: Ref<TextInput>
}

export function LargeField({ label, hint, problem, onChange, style, ...rest }: FieldProps): ReactElement {
  const { text, surface, border, danger } = useColors()
  const id = useId()
  const webOnly = { 'aria-invalid': Boolean(problem), 'aria-describedby': `${id}hint ${id}problem` }
  return (
    <Stack gap={4}>
      <LargeText strong aria-hidden>
        {label}
      </LargeText>
      {hint ? <LargeText id={`${id}hint`}>{hint}</LargeText> : null}
      <TextInput
        aria-label={label}
        accessibilityHint={problem ?? hint}
        onChangeText={onChange}
        {...webOnly}
        {...rest}
        style={[
          {
            fontSize: LARGE.fontSize,
            fontFamily: FONT_FAMILY,
            color: text,
            backgroundColor: surface,
            minHeight: LARGE_TARGET,
            paddingHorizontal: 16,
            borderWidth: 2,
            borderColor: problem ? danger : border,
            borderRadius: RADIUS.control,
          },
          style,
        ]}
      />
      {problem ? <LargeNote isPlain tone="danger" text={problem} id={`${id}problem`} /> : null}
    </Stack>
  )
}

export function LargeCheckbox({ label, value, onChange, problem }: Control<boolean>): ReactElement {
  const { primary, surface, border, danger } = useColors()
  const edge = problem ? danger : border
  return (
    <Stack gap={4}>
      <Touchable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={{
          minHeight: LARGE_TARGET,
          flexDirection: 'row',
          alignItems: 'center',
          gap: 16,
          marginHorizontal: -8,
          paddingHorizontal: 8,
          borderRadius: RADIUS.control,
        }}
      >
        <Stack
          align="center"
          justify="center"
          style={{
            width: 44,
            height: 44,
            borderRadius: RADIUS.control,
            borderWidth: 2,
            borderColor: value ? primary : edge,
            backgroundColor: value ? primary : surface,
          }}
        >
          {value && <Icon glyph={Check} color="onPrimary" size={34} />}
        </Stack>
        <LargeText>{label}</LargeText>
      </Touchable>
      {problem ? <LargeNote isPlain tone="danger" text={problem} /> : null}
    </Stack>
  )
}
