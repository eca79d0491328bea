import type { ImportProblem } from '@telemed/contract/patient-imports'
import type { ProblemCode } from '@telemed/domain/patients/import/terms'
import { defineTexts } from '@/ui/language'
import { useFieldTexts, useImportTexts } from './texts'

type Sentence = (about: { value: string; field: string; where: string }) => string

const useSentences = defineTexts<Record<ProblemCode | 'dropped', Sentence>>({
  no_header: [
    () => 'No row of headings was recognised. Say below what each column holds.',
    () => 'Aucune ligne d’en-têtes n’a été reconnue. Indiquez ci-dessous le contenu de chaque colonne.',
  ],
  no_rows: [() => 'This list has nobody in it.', () => 'Cette liste ne contient personne.'],
  no_such_sheet: [() => 'The file has no such sheet.', () => 'Cette feuille n’existe pas dans le fichier.'],
  broken_quotes: [
    ({ value }) => `A quotation mark in row ${value} is misplaced or never closed. Remove it from the file.`,
    ({ value }) =>
      `Un guillemet de la ligne ${value} est mal placé ou jamais refermé. Retirez-le du fichier.`,
  ],
  missing_column: [
    ({ field }) => `No column was recognised as “${field}”. Choose it below.`,
    ({ field }) => `Aucune colonne « ${field} » n’a été reconnue. Choisissez-la ci-dessous.`,
  ],
  date_order: [() => 'Does the day or the month come first?', () => 'Le jour précède-t-il le mois ?'],
  other_sheet: [
    ({ value }) => `The sheet “${value}” lists patients too. Import it separately.`,
    ({ value }) => `La feuille « ${value} » contient aussi des patients. Importez-la séparément.`,
  ],
  column_twice: [
    ({ field, value }) => `Column ${value} could also be “${field}”, and is not imported.`,
    ({ field, value }) => `La colonne ${value} pourrait aussi être « ${field} » et n’est pas importée.`,
  ],
  date_serials: [
    () => 'Some birth dates are plain numbers, read as a spreadsheet counts days. Check one.',
    () => 'Certaines dates sont de simples nombres, lus comme un tableur compte les jours. Vérifiez-en une.',
  ],
  missing: [({ field }) => `${field}: empty.`, ({ field }) => `${field} : vide.`],
  invalid: [
    ({ field, value }) => `${field}: “${value}” is not valid.`,
    ({ field, value }) => `${field} : « ${value} » n’est pas valide.`,
  ],
  dropped: [() => 'The file is created without it.', () => 'Le dossier est créé sans cette information.'],
  garbled: [
    ({ value }) => `The accents of “${value}” are garbled. Save the list as CSV UTF-8 or .xlsx.`,
    ({ value }) => `Les accents de « ${value} » sont abîmés. Enregistrez la liste en CSV UTF-8 ou en .xlsx.`,
  ],
  name_order: [
    ({ value }) =>
      `“${value}” does not show which part is the last name. Give the column an order, or write “LAST, First”.`,
    ({ value }) =>
      `Dans « ${value} », le nom ne se distingue pas du prénom. Précisez l’ordre de la colonne, ou écrivez « NOM, Prénom ».`,
  ],
  not_a_date: [
    ({ value }) => `“${value}” is not a real date.`,
    ({ value }) => `« ${value} » n’est pas une date valide.`,
  ],
  in_the_future: [
    ({ value }) => `The birth date ${value} is in the future.`,
    ({ value }) => `La date de naissance ${value} est dans le futur.`,
  ],
  day_or_month: [
    ({ value }) => `${value}: day or month first?`,
    ({ value }) => `${value} : jour ou mois d’abord ?`,
  ],
  other_order: [
    ({ value }) => `${value} has its day and month in the other order.`,
    ({ value }) => `${value} donne le jour et le mois dans l’autre ordre.`,
  ],
  century: [
    ({ value }) => `${value} could be in either century.`,
    ({ value }) => `${value} ne permet pas de connaître le siècle.`,
  ],
  maybe_swapped: [
    ({ value }) =>
      `The spreadsheet may have swapped day and month in ${value}. Import the original export instead.`,
    ({ value }) =>
      `Le tableur a pu inverser le jour et le mois de ${value}. Importez plutôt l’export d’origine.`,
  ],
  time_zone: [
    ({ value }) => `${value} is an evening in UTC, and may mean the next day.`,
    ({ value }) => `${value} est un soir en UTC et peut désigner le lendemain.`,
  ],
  unknown_sex: [
    ({ value }) => (value ? `The sex “${value}” is not recognised.` : 'The sex is not given.'),
    ({ value }) => (value ? `Le sexe « ${value} » n’est pas reconnu.` : 'Le sexe n’est pas indiqué.'),
  ],
  sex_as_other: [
    () => 'The sex is unknown, and recorded as “Other”.',
    () => 'Le sexe est inconnu et enregistré comme « Autre ».',
  ],
  rounded: [
    ({ field, value }) =>
      `${field}: a spreadsheet rounded it to ${value}. Its figures cannot be recovered, so it is not stored.`,
    ({ field, value }) =>
      `${field} : un tableur l’a arrondi à ${value}. Ses chiffres sont perdus, il n’est donc pas enregistré.`,
  ],
  wrong_key: [
    ({ value }) => `The key of ${value} does not match. Check it against the card.`,
    ({ value }) => `La clé de ${value} ne correspond pas. Vérifiez-la sur la carte.`,
  ],
  exists: [
    ({ value }) => `You already have a file for ${value}.`,
    ({ value }) => `Vous avez déjà un dossier pour ${value}.`,
  ],
  archived: [
    ({ value }) => `You have an archived file for ${value}.`,
    ({ value }) => `Vous avez un dossier archivé pour ${value}.`,
  ],
  repeated: [
    ({ value, where }) => `The same person as ${value} (${where}).`,
    ({ value, where }) => `Même personne que ${value} (${where}).`,
  ],
  namesake: [
    ({ value, where }) =>
      `Same names and birth date as ${value} (${where}), but another sex or insurance number.`,
    ({ value, where }) =>
      `Mêmes noms et date de naissance que ${value} (${where}), mais un autre sexe ou numéro de sécurité sociale.`,
  ],
  similar: [
    ({ value, where }) => `May be the same person as ${value} (${where}).`,
    ({ value, where }) => `Peut-être la même personne que ${value} (${where}).`,
  ],
})

const useTexts = defineTexts({ hasFile: ['who has a file', 'qui a déjà un dossier'] })

export function useProblemSentence(): (problem: ImportProblem) => string {
  const sentences = useSentences()
  const fields = useFieldTexts()
  const { row } = useImportTexts()
  const { hasFile } = useTexts()
  return ({ code, outcome, value, field, otherRow }) => {
    const about = {
      value,
      field: field ? fields[field] : '',
      where: otherRow ? row(otherRow).toLowerCase() : hasFile,
    }
    const said = sentences[code](about)
    return code === 'invalid' && outcome === 'imported' ? `${said} ${sentences.dropped(about)}` : said
  }
}
