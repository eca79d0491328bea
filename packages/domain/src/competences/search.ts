import { foldedWords, matchesKey, searchKey } from '../fold'
import type { Language } from '../language'
import { COMPETENCES, type Competence } from './list'

const BY_ID = new Map(COMPETENCES.map((competence) => [competence.id, competence]))

export function isCompetence(id: string): boolean {
  return BY_ID.has(id)
}

export function competenceLabel(id: string, language: Language): string {
  return BY_ID.get(id)?.[language] ?? id
}

/**
 * Finds competences by their name in either language, an everyday word or an official code.
 * Names that start with what was typed come first, and specialties before skills.
 */
export function searchCompetences(typed: string, language: Language, except: string[] = []): Competence[] {
  const words = foldedWords(typed)
  if (words.length === 0) return []

  const rank = (competence: Competence): number => {
    const name = searchKey(competence[language])
    if (name.startsWith(` ${words[0]}`)) return 0
    return matchesKey(name, words) ? 1 : 2
  }
  return COMPETENCES.filter(({ id }) => !except.includes(id))
    .filter(({ en, fr, also, codes }) => matchesKey(searchKey(en, fr, ...also, ...codes), words))
    .sort((a, b) => rank(a) - rank(b))
}
