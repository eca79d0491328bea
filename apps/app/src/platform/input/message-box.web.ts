import type { TextInput, TextInputKeyPressEvent } from 'react-native'

export const HAS_KEYBOARD: boolean = !matchMedia('(pointer: coarse)').matches
/** Safari ends a composition before the Enter that confirms it, which then only has this code to tell it by. */
const INPUT_METHOD_CODE = 229

export function fitToText(input: TextInput): void {
  const box = input as unknown as HTMLElement
  const frame = box.parentElement
  if (!frame?.offsetHeight) return
  // Were the frame to shrink while the text is measured, the messages above it would scroll.
  frame.style.height = `${frame.offsetHeight}px`
  box.style.height = '0'
  box.style.height = `${box.scrollHeight + box.offsetHeight - box.clientHeight}px`
  frame.style.height = ''
}

export function isSendKey(event: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent
  return HAS_KEYBOARD && key === 'Enter' && !shiftKey && !isComposing && keyCode !== INPUT_METHOD_CODE
}
