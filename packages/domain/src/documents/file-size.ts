import { type Language, LOCALES } from '../language'

const UNITS: Record<Language, { kB: string; MB: string }> = {
  en: { kB: 'KB', MB: 'MB' },
  fr: { kB: 'Ko', MB: 'Mo' },
}

export function writeFileSize(bytes: number, language: Language): string {
  const kB = bytes / 1024
  return kB < 1024
    ? `${Math.ceil(kB)} ${UNITS[language].kB}`
    : `${(kB / 1024).toLocaleString(LOCALES[language], { maximumFractionDigits: 1 })} ${UNITS[language].MB}`
}
