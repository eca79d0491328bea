export const LANGUAGES = ['en', 'fr'] as const
export type Language = (typeof LANGUAGES)[number]

/** How each language writes dates and numbers. Plain `en` would put the month first. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' }
