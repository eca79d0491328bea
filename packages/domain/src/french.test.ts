import { expect, test } from 'vitest'
import { de, unbreakable, withFirstOfMonth, à } from './french'
import { zonedMoment } from './time-zone'

test('punctuation and units stay with their word, and a link is left alone', () => {
  const text = 'Supprimer « ECG » ? Reste 2 h : 20 Mo ; 50 % de 3 suivis ! https://a.test/?b'
  expect(unbreakable(text).replaceAll('\u00a0', '~')).toBe(
    'Supprimer «~ECG~»~? Reste 2~h~: 20~Mo~; 50~% de 3 suivis~! https://a.test/?b',
  )
})

test('a preposition joins a title or a vowel', () => {
  expect(['Dr Roux', 'Éva Roux', 'Drouet Léa'].flatMap((name) => [de(name), à(name)])).toEqual([
    'du Dr Roux',
    'au Dr Roux',
    'd’Éva Roux',
    'à Éva Roux',
    'de Drouet Léa',
    'à Drouet Léa',
  ])
})

test('the first of each month is an ordinal, in French alone', () => {
  for (let month = 0; month < 12; month++) {
    const written = (day, locale) =>
      withFirstOfMonth(new Date(2027, month, day).toLocaleDateString(locale, { dateStyle: 'medium' }), locale)
    expect(
      [written(1, 'fr-FR'), written(21, 'fr-FR'), written(1, 'en-GB')].map((date) => date.split(' ')[0]),
    ).toEqual(['1er', '21', '1'])
  }
  expect(zonedMoment('2027-03-01T09:00:00Z', 'Europe/Paris', 'fr')).toMatch(/^lundi 1er mars 2027 à 10:00/)
})
