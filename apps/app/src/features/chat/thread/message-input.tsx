import { MAX_MESSAGE_LENGTH } from '@telemed/domain/chat/message'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { type ReactElement, useLayoutEffect, useRef } from 'react'
import type { TextInput } from 'react-native'
import { fitToText, isSendKey } from '@/platform/input/message-box'
import { IconButton } from '@/ui/button'
import { Input } from '@/ui/field'
import { Stack } from '@/ui/stack'
import { TOUCH_TARGET } from '@/ui/tokens'
import { useThreadTexts } from './texts'

/** Why this text cannot be sent, if it is too long. */
export function useTooLong(body: string): string | null {
  const texts = useThreadTexts()
  const { length } = body.trim()
  return length > MAX_MESSAGE_LENGTH ? texts.tooLong(length, MAX_MESSAGE_LENGTH) : null
}

interface MessageInputProps {
  value: string
  onChange(typed: string): void
  onSend(): void
  maxHeight: number
  autoFocus?: boolean
  /** There is nothing to send, and the button says so. */
  isEmpty?: boolean
}

/** The box of a chat and its Send button, for the caller's row. The box grows with its text, and keeps the focus. */
export function MessageInput(props: MessageInputProps): ReactElement {
  const { value, onChange, onSend, maxHeight, autoFocus = false, isEmpty = false } = props
  const texts = useThreadTexts()
  const isTooLong = useTooLong(value) !== null
  const input = useRef<TextInput>(null)
  useLayoutEffect(() => void (input.current && fitToText(input.current)))

  function send(): void {
    input.current?.focus()
    if (!isEmpty && !isTooLong) onSend()
  }

  return (
    <>
      <Stack fill>
        <Input
          ref={input}
          multiline
          autoFocus={autoFocus}
          autoComplete="off"
          label={texts.message}
          placeholder={texts.message}
          value={value}
          isWrong={isTooLong}
          onChange={onChange}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return
            event.preventDefault()
            send()
          }}
          style={{ minHeight: TOUCH_TARGET, maxHeight }}
        />
      </Stack>
      <IconButton filled icon={SendHorizontal} label={texts.send} onPress={send} disabled={isEmpty} />
    </>
  )
}
