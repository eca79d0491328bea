import { fold } from '../../fold'
import { type Cell, columnIndex, MAX_TITLE_ROWS, textOf } from './sheet'
import type { DateOrder, ListField } from './terms'

/** The column that each field is read from. */
export type Mapping = Partial<Record<ListField, number>>

const MAX_HEADER_LENGTH = 100

/** Folded, without fillers and spaces, the best first. A header matches whole: "Nom du médecin" is nobody's name. */
const HEADERS: Partial<Record<ListField, string>> = {
  lastName: 'nomusage nomusuel nomutilise nom noms nomfamille nommarital lastname surname familyname last',
  firstName:
    'prenomusuel prenomusage prenomutilise prenom prenoms premierprenom prenomnaissance prenomsnaissance 1erprenom firstname firstnames givenname givennames forename forenames first',
  fullName: 'nomcomplet identite fullname name patient',
  lastThenFirst: 'nomprenom nomprenoms lastnamefirstname lastfirst',
  firstThenLast: 'prenomnom firstnamelastname firstlastname firstlast',
  birthName: 'nomnaissance nomjeunefille nompatronymique maidenname birthname',
  birthDate:
    'datenaissance datenaiss datenais dtnaiss naissance ddn dn ne nee birthdate datebirth dob birthday born birth',
  sex: 'sexe sex genre gender sexeadministratif',
  title: 'civilite civ titre title salutation',
  healthInsuranceNumber:
    'nir securitesociale secu secusociale ss nss insee immatriculation matriculeins healthinsurance insurance socialsecurity ssn',
  insuranceKey: 'cle clef clenir cless clesecu',
  phone:
    'portable mobile telportable telephoneportable telmobile telephonemobile gsm mobilephone cellphone cell telephone tel phone telephone1 tel1 phone1 telephoneprincipal telfixe telephonefixe fixe teldomicile telephonedomicile homephone telephone2 tel2 phone2 telephonesecondaire secondaryphone',
  email: 'email mail courriel mel adresseemail adressemail adresseelectronique emailaddress',
}

const FILLERS = new Set(
  'de du d la le l et of the and patient patiente patients s n no num numero number nb'.split(' '),
)
const FRENCH = /\b(nom|prenom|naiss\w*|ddn|sexe|civilite|nee?)\b/
const DATE_PATTERN = /\b(jj|dd|mm) (mm|jj|dd) (a{2,4}|y{2,4})\b|\b(aaaa|yyyy) mm (jj|dd)\b/

const KNOWN = new Map(
  Object.entries(HEADERS).flatMap(([field, names]) =>
    names.split(' ').map((name, rank) => [name, { field: field as ListField, rank }] as const),
  ),
)

function recognise(cell: Cell): { field: ListField; rank: number } | undefined {
  const header = textOf(cell)
  if (header.length > MAX_HEADER_LENGTH) return undefined
  const spaced = header.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[°º]/g, ' ')
  const find = (text: string): ReturnType<typeof recognise> => {
    const words = fold(text).replace(DATE_PATTERN, '').split(' ')
    return KNOWN.get(words.filter((word) => !FILLERS.has(word)).join('') || words.join(''))
  }
  // "Sexe (M/F)" and "Né(e) le" lose their brackets, but "Téléphone (médecin)" is not the patient's.
  return (
    find(spaced) ?? find(spaced.replace(/\((e|s|.(\/.)+|facultatif|obligatoire|optional|required)\)/gi, ' '))
  )
}

/** The row near the top that names most fields, if one names at least two. */
export function findHeader(rows: Cell[][]): { index: number; fields: number } | null {
  let best = { index: -1, fields: 1 }
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROWS).entries()) {
    const fields = new Set(row.flatMap((cell) => recognise(cell)?.field ?? [])).size
    if (fields > best.fields) best = { index, fields }
  }
  return best.index < 0 ? null : best
}

/** `twice` are the columns passed over for an earlier one under the same heading, which says something else. */
export function recogniseColumns(
  header: Cell[],
  rows: Cell[][],
): { mapping: Mapping; twice: { field: ListField; column: number }[] } {
  const candidates = header
    .flatMap((cell, column) => {
      const known = recognise(cell)
      return known ? [{ ...known, column, isEmpty: !rows.some((row) => textOf(row[column])) }] : []
    })
    .sort((a, b) => Number(a.isEmpty) - Number(b.isEmpty) || a.rank - b.rank)

  const mapping: Mapping = {}
  const twice = []
  for (const { field, rank, column, isEmpty } of candidates) {
    const taken = mapping[field]
    if (taken === undefined) mapping[field] = column
    else if (isEmpty) continue
    else if (field === 'phone') mapping.otherPhone ??= column
    // Beside "Nom d'usage", which is often empty, a plain "Nom" is the birth name.
    else if (field === 'lastName' && recognise(header[taken])?.rank !== rank) mapping.birthName ??= column
    else if (rows.some((row) => textOf(row[column]) !== textOf(row[taken]))) twice.push({ field, column })
  }
  return { mapping: settleNames(mapping, rows), twice }
}

/** "Nom du patient" holds both names when it shows them and no column holds the first, and "Name" the last when one does. */
function settleNames(mapping: Mapping, rows: Cell[][]): Mapping {
  const { lastName, fullName, lastThenFirst, firstThenLast, ...rest } = mapping
  if (mapping.firstName !== undefined) {
    const last = lastName ?? (mapping.birthName === undefined ? fullName : undefined)
    return last === undefined ? rest : { ...rest, lastName: last }
  }
  if (lastThenFirst !== undefined) return { ...rest, lastThenFirst }
  if (firstThenLast !== undefined) return { ...rest, firstThenLast }
  const both = fullName ?? lastName
  if (both === undefined) return rest
  const single = rows.filter((row) => !/[ ,]/.test(textOf(row[both]))).length
  return { ...rest, [single > rows.length / 2 ? 'lastName' : 'fullName']: both }
}

export function correctMapping(mapping: Mapping, corrections: string): Mapping {
  let entries: [string, number][] = Object.entries(mapping)
  for (const correction of corrections.split(',').filter(Boolean)) {
    const [field = '', letters = '-'] = correction.split(':')
    const column = letters === '-' ? -1 : columnIndex(letters)
    entries = entries.filter((entry) => entry[0] !== field && entry[1] !== column)
    if (column >= 0) entries.push([field, column])
  }
  // A column taken for both names holds the last one alone, once the first is found elsewhere.
  const corrected: Mapping = Object.fromEntries(entries)
  const { fullName, ...rest } = corrected
  const isLastName = fullName !== undefined && 'firstName' in rest && !corrections.includes('fullName')
  return isLastName ? { lastName: fullName, ...rest } : corrected
}

export function missingFields(mapping: Mapping): ListField[] {
  const has = (...fields: ListField[]): boolean => fields.some((field) => mapping[field] !== undefined)
  const hasBoth = has('fullName', 'lastThenFirst', 'firstThenLast')
  return [
    ...(hasBoth || has('lastName', 'birthName') ? [] : ['lastName' as const]),
    ...(hasBoth || has('firstName') ? [] : ['firstName' as const]),
    ...(has('birthDate') ? [] : ['birthDate' as const]),
  ]
}

export interface Presumption {
  order: DateOrder
  basis: 'header' | 'french'
}

/** What the headings say of day and month: a pattern such as "(MM/DD/YYYY)", or that they are French. */
export function presumedOrder(header: Cell[], mapping: Mapping): Presumption | null {
  const heading = (column = -1): string => fold(textOf(header[column]))
  const first = heading(mapping.birthDate).match(DATE_PATTERN)?.[1]
  if (first) return { order: first === 'mm' ? 'mdy' : 'dmy', basis: 'header' }
  return Object.values(mapping).some((column) => FRENCH.test(heading(column)))
    ? { order: 'dmy', basis: 'french' }
    : null
}
