import { beforeEach } from '@jest/globals'
import type * as Localization from 'expo-localization'
import { replacePackage } from '../replace'

export const locale = { languageTag: 'en-GB' }
beforeEach(() => void Object.assign(locale, { languageTag: 'en-GB' }))

function describe(languageTag: string): Localization.Locale {
  const [languageCode = null, regionCode = null] = languageTag.split('-')
  return {
    languageTag,
    languageCode,
    regionCode,
    languageRegionCode: regionCode,
    textDirection: 'ltr',
    languageScriptCode: null,
    currencyCode: null,
    currencySymbol: null,
    languageCurrencyCode: null,
    languageCurrencySymbol: null,
    decimalSeparator: null,
    digitGroupingSeparator: null,
    measurementSystem: null,
    temperatureUnit: null,
  }
}

replacePackage<typeof Localization>('expo-localization', () => ({
  getLocales: () => [describe(locale.languageTag)],
}))
