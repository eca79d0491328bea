import { unbreakable } from '@telemed/domain/french'
import { LANGUAGES, type Language } from '@telemed/domain/language'
import { declareLanguage, deviceLanguages } from '@/platform/device'
import { deviceShelf } from '@/platform/storage'
import { createStore, useStore } from '@/platform/store'

function initialLanguage(): Language {
  const wanted = [deviceShelf.get('language'), ...deviceLanguages()].map((tag) => tag?.slice(0, 2))
  return wanted.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en'
}

const current = createStore(initialLanguage())
declareLanguage(current.get())

export function useLanguage(): Language {
  return useStore(current)
}

/** Each in its own words, since whoever looks for one may not read the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' }

/** The props of the button that offers the other language. */
export function useLanguageSwitch(): { label: string; language: Language; onPress(): void } {
  const language = useLanguage() === 'en' ? 'fr' : 'en'
  return { label: LANGUAGE_NAMES[language], language, onPress: () => chooseLanguage(language) }
}

export function chooseLanguage(language: Language): void {
  deviceShelf.set('language', language)
  declareLanguage(language)
  current.set(language)
}

/** A text, or a list, record or function of texts, with the no-break spaces of French. */
function typeset(text: unknown): unknown {
  if (typeof text === 'string') return unbreakable(text)
  if (typeof text === 'function') return (...values: unknown[]) => typeset(text(...values))
  if (Array.isArray(text)) return text.map(typeset)
  if (!text || typeof text !== 'object') return text
  return Object.fromEntries(Object.entries(text).map(([name, part]) => [name, typeset(part)]))
}

/**
 * Declares texts as `[English, French]` and returns the hook that reads them. A text that varies is a
 * function. A missing translation is a type error. French is typed with plain spaces.
 */
export function defineTexts<Texts>(
  pairs: { [Name in keyof Texts]: [Texts[Name], NoInfer<Texts[Name]>] },
): () => Texts {
  const column = (index: 0 | 1): Texts =>
    Object.fromEntries(Object.entries<unknown[]>(pairs).map(([name, pair]) => [name, pair[index]])) as Texts
  const english = column(0)
  let french: Texts | undefined
  return () => {
    if (useLanguage() === 'en') return english
    french ??= typeset(column(1)) as Texts
    return french
  }
}
