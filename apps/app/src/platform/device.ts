import { randomUUID } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import { AppState } from 'react-native'

/** A phone is its owner's. A browser counts as shared unless the person says otherwise. */
export const IS_PERSONAL_DEVICE: boolean = true

/** The system's own typeface, so that text never waits for a font. */
export const FONT_FAMILY: string | undefined = undefined

export function newId(): string {
  return randomUUID()
}

/** Language tags, the preferred one first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map(({ languageTag }) => languageTag)
}

/** Screen readers on phones follow the system's language. */
export function declareLanguage(_language: string): void {}

/** Calls back when the app comes to the front, or the network returns. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener())
  return () => subscription.remove()
}

/** A phone's session has no idle time-out, so its input is not watched. */
export function onUserInput(_listener: () => void): () => void {
  return () => {}
}
