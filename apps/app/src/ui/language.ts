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

export function chooseLanguage(language: Language): void {
  deviceShelf.set('language', language)
  declareLanguage(language)
  current.set(language)
}

/**
 * Declares texts as `[English, French]` and returns the hook that reads them. A text that varies is a
 * function. A missing translation is a type error.
 */
export function defineTexts<Texts>(
  pairs: { [Name in keyof Texts]: [Texts[Name], NoInfer<Texts[Name]>] },
): () => Texts {
  const column = (index: 0 | 1): Texts =>
    Object.fromEntries(Object.entries<unknown[]>(pairs).map(([name, pair]) => [name, pair[index]])) as Texts
  const texts: Record<Language, Texts> = { en: column(0), fr: column(1) }
  return () => texts[useLanguage()]
}
