import type { TextInput, TextInputKeyPressEvent } from 'react-native'

/** Without one, focusing a text box covers half of the screen. */
export const HAS_KEYBOARD: boolean = false

/** Makes a text box as tall as its text. A phone's does so by itself. */
export function fitToText(_input: TextInput): void {}

/** Whether a key means "send". On a phone's keyboard, Return breaks the line. */
export function isSendKey(_event: TextInputKeyPressEvent): boolean {
  return false
}
