import type { FieldProblem } from '@telemed/contract/validate'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useId,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'
import { FONT_FAMILY } from '@/platform/device'
import { fitToText } from '@/platform/input/message-box'
import { IconButton } from './button'
import { useProblemText } from './failure-texts'
import { Icon } from './icon'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { useCommonTexts } from './texts'
import { RADIUS, TOUCH_TARGET, TYPE, useColors } from './tokens'
import { useNoteTyped } from './typed'

export function Problem({
  problem,
  id,
}: {
  problem: FieldProblem | undefined
  id?: string
}): ReactElement | null {
  const text = useProblemText(problem)
  if (!text) return null
  return (
    <Inline role="alert" gap={4} id={id}>
      <Icon glyph={CircleAlert} color="danger" size={16} />
      <Text size="small" color="danger">
        {text}
      </Text>
    </Inline>
  )
}

export interface InputProps extends Omit<TextInputProps, 'onChange' | 'value'> {
  label: string
  value: string
  onChange(value: string): void
  ref?: Ref<TextInput>
}

/** A bare text box. `label` names it for screen readers. */
export function Input({
  label,
  onChange,
  leading,
  trailing,
  isWrong,
  style,
  ...rest
}: InputProps & { leading?: ReactNode; trailing?: ReactNode; isWrong?: boolean }): ReactElement {
  const colors = useColors()
  return (
    <View style={{ justifyContent: 'center' }}>
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={colors.muted}
        {...{ 'aria-invalid': isWrong }}
        {...rest}
        style={[
          {
            fontSize: TYPE.body.fontSize,
            fontFamily: FONT_FAMILY,
            color: colors.text,
            backgroundColor: colors.surface,
            minHeight: TOUCH_TARGET,
            paddingVertical: 11,
            paddingLeft: leading ? 40 : 12,
            paddingRight: trailing ? TOUCH_TARGET : 12,
            borderWidth: 1,
            borderColor: isWrong ? colors.danger : colors.border,
            borderRadius: RADIUS.control,
          },
          rest.multiline && { minHeight: 144, lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
          style,
        ]}
      />
      {leading ? (
        <View style={{ position: 'absolute', left: 12, pointerEvents: 'none' }}>{leading}</View>
      ) : null}
      {trailing ? <View style={{ position: 'absolute', right: 0 }}>{trailing}</View> : null}
    </View>
  )
}

export interface TextFieldProps extends InputProps {
  hint?: string | undefined
  problem?: FieldProblem | undefined
  isOptional?: boolean
  isSecret?: boolean
}

export function TextField({
  hint,
  problem,
  isOptional,
  isSecret = false,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const common = useCommonTexts()
  const noteId = useId()
  const optionalId = useId()
  const note = useProblemText(problem) || hint
  const describedBy = [isOptional && optionalId, note && noteId].filter(Boolean).join(' ')
  useNoteTyped(input.value)
  const box = useRef<TextInput>(null)
  useImperativeHandle(ref, () => box.current as TextInput)
  const fit = (): void => void (input.multiline && box.current && fitToText(box.current))
  useLayoutEffect(fit)
  const [isShown, setShown] = useState(false)
  const reveal = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      label={isShown ? common.hidePassword : common.showPassword}
      onPress={() => setShown(!isShown)}
    />
  )
  return (
    <Stack gap={4}>
      <Text size="small" strong aria-hidden>
        {input.label}
        {isOptional && <Text size="small" color="muted" id={optionalId}>{` (${common.optional})`}</Text>}
      </Text>
      <Input
        {...(isSecret && {
          secureTextEntry: !isShown,
          autoCapitalize: 'none',
          autoCorrect: false,
          trailing: reveal,
        })}
        {...{ 'aria-describedby': describedBy || undefined }}
        // Phones know no `aria-describedby`.
        accessibilityHint={[isOptional && common.optional, note].filter(Boolean).join('. ') || undefined}
        isWrong={problem !== undefined}
        {...input}
        ref={box}
        onLayout={input.multiline ? fit : undefined}
      />
      <Problem problem={problem} id={noteId} />
      {hint && !problem ? (
        <Text size="small" color="muted" id={noteId}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}

export function SearchField(input: InputProps): ReactElement {
  const common = useCommonTexts()
  return (
    <Input
      role="searchbox"
      placeholder={input.label}
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      maxLength={100}
      enterKeyHint="search"
      leading={<Icon glyph={Search} />}
      trailing={
        input.value !== '' && <IconButton icon={X} label={common.clear} onPress={() => input.onChange('')} />
      }
      {...input}
    />
  )
}
