import { randomUUID } from 'node:crypto'
import type { Client } from '@telemed/client/client'
import { must } from '@telemed/client/result'

const named = (count: number, from: number) => Array.from({ length: count }, (_, n) => `Colonne ${from + n}`)

/** The published file's 52 columns. Those that the import does not read have no real names here. */
export const EXTRACT_HEADER = `${[
  "Type d'identifiant PP",
  'Identifiant PP',
  ...named(5, 3),
  "Nom d'exercice",
  "Prénom d'exercice",
  'Code profession',
  'Libellé profession',
  ...named(6, 12),
  'Code mode exercice',
  ...named(34, 19),
].join('|')}|`

export function extractRow(
  id: string,
  lastName: string,
  firstName: string,
  profession = '10|Médecin',
  site = '',
) {
  return `8|${id}|8${id}|||||${lastName}|${firstName}|${profession}|C|Civil|||||L|Libéral||||||${site}${'|'.repeat(28)}`
}

/** Puts a directory in force through the API. A line is `ID|profession code|its label|last name|first name`. */
export async function importEntries({ operator }: Client, ...lines: string[]) {
  const importId = randomUUID()
  await must(operator.addDirectoryPart({ importId, part: 0, lines: lines.join('\n') }))
  return must(operator.finishDirectoryImport({ importId, parts: 1, allowSmaller: true }))
}
