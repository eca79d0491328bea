import { foldedWords } from '../fold'
import type { Identity, Profession } from './professional'

/** What the national directory says of one ID. Someone with two professions has two entries. */
export interface DirectoryEntry {
  lastName: string
  firstName: string
  professionCode: string
  professionLabel: string
}

export const DIRECTORY_VERDICTS = [
  'match',
  'name_differs',
  'profession_differs',
  'not_listed',
  'no_directory',
] as const
export type DirectoryVerdict = (typeof DIRECTORY_VERDICTS)[number]

/** 69 is a psychiatric nurse. Every other code, a midwife's included, is `other`. */
const PROFESSION_OF_CODE: Record<string, Profession> = { 10: 'physician', 60: 'nurse', 69: 'nurse' }

/** Particles, and the words that join a birth name to a married one. Sharing these is no likeness. */
const JOINING_WORDS = new Set(
  'd l de du des la le les di da dos van von der den el al ben saint st ep epouse nee dit dite'.split(' '),
)

/**
 * The directory holds the name under which someone practises. They may register with a part of it, or add a
 * married name or a second first name, so one name may hold the other. Two that merely overlap do not agree.
 */
function agree(typed: string, listed: string): boolean {
  const words = [foldedWords(typed), foldedWords(listed)]
  const [one = '', other] = words.map((name) => name.join(''))
  if (one === other) return one !== ''

  const [fewer = [], more = []] = words
    .map((name) => name.filter((word) => word.length > 1 && !JOINING_WORDS.has(word)))
    .sort((a, b) => new Set(a).size - new Set(b).size)
  return fewer.length > 0 && fewer.every((word) => more.includes(word))
}

/** `entries` are those of the identity's ID, or null when no directory was imported. */
export function checkAgainstDirectory(
  identity: Identity,
  entries: DirectoryEntry[] | null,
): DirectoryVerdict {
  if (!entries) return 'no_directory'
  if (entries.length === 0) return 'not_listed'

  const namesakes = entries.filter(
    (entry) => agree(identity.lastName, entry.lastName) && agree(identity.firstName, entry.firstName),
  )
  if (namesakes.length === 0) return 'name_differs'
  return namesakes.some(
    (entry) => (PROFESSION_OF_CODE[entry.professionCode] ?? 'other') === identity.profession,
  )
    ? 'match'
    : 'profession_differs'
}
