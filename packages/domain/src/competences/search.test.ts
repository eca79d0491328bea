import { expect, test } from 'vitest'
import { COMPETENCES } from './list'
import { searchCompetences } from './search'

const ids = (...search) => searchCompetences(...search).map(({ id }) => id)

test('each of the 95 official specialty codes is in exactly one group', () => {
  const official = Array.from({ length: 95 }, (_, index) => `SM${String(index + 1).padStart(2, '0')}`)

  expect(COMPETENCES.flatMap(({ codes }) => codes).sort()).toEqual(official)
})

test('ids and names are unique, and each name finds its competence', () => {
  for (const field of ['id', 'en', 'fr'])
    expect(new Set(COMPETENCES.map((one) => one[field])).size).toBe(COMPETENCES.length)
  for (const competence of COMPETENCES) {
    for (const language of ['en', 'fr'])
      expect(ids(competence[language].toUpperCase(), language)).toContain(competence.id)
  }
})

test('"cardio" offers Cardiology first, until it has been added', () => {
  expect(ids('cardio', 'en')[0]).toBe('cardiology')
  expect(ids('cardio', 'en', ['cardiology'])).not.toContain('cardiology')
})

test('search ignores accents, and finds nothing for nothing', () => {
  expect(ids('echographie', 'fr')[0]).toBe('ultrasound')
  expect([ids('', 'en'), ids('%', 'en')]).toEqual([[], []])
})
