import type { DateBasis, ListField } from '@telemed/domain/patients/import/terms'
import { defineTexts } from '@/ui/language'

type Counted = (count: number) => string

/** `#` stands for the number. French takes the singular for none. */
function counted(one: string, many: string, un: string, plusieurs: string): [Counted, Counted] {
  return [
    (count) => (count === 1 ? one : many).replace('#', count.toLocaleString('en')),
    (count) => (count < 2 ? un : plusieurs).replace('#', count.toLocaleString('fr')),
  ]
}

export const useImportTexts = defineTexts({
  intro: [
    'Bring in the list that your practice software, Doctolib or a spreadsheet exports. You see a preview first, and nobody is added twice.',
    'Reprenez la liste exportée par votre logiciel, par Doctolib ou par un tableur. Un aperçu s’affiche d’abord, et personne n’est ajouté deux fois.',
  ],
  needs: [
    'CSV or .xlsx, up to 20 MB and 100,000 rows. Each row needs a last name, a first name, a birth date and a sex. An insurance number, a phone and an e-mail address are read too.',
    'CSV ou .xlsx, jusqu’à 20 Mo et 100 000 lignes. Chaque ligne doit donner le nom, le prénom, la date de naissance et le sexe. Le numéro de sécurité sociale, le téléphone et l’e-mail sont repris aussi.',
  ],
  chooseFile: ['Choose a file', 'Choisir un fichier'],
  drop: ['or drop it here', 'ou déposez-le ici'],
  oneFile: ['Import one file at a time.', 'Importez un fichier à la fois.'],
  notProvided: [
    'The device could not provide the file. Try again.',
    'L’appareil n’a pas pu fournir le fichier. Réessayez.',
  ],
  sending: ['Sending the file…', 'Envoi du fichier…'],
  reading: ['Reading the list…', 'Lecture de la liste…'],
  saving: [
    (done: number, total: number) => `Saved ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`,
    (done: number, total: number) =>
      `${done.toLocaleString('fr')} enregistrés sur ${total.toLocaleString('fr')}`,
  ],
  notRead: ['Could not read this file', 'Lecture du fichier impossible'],
  interrupted: [
    'The import did not finish. Trying again adds nobody twice.',
    'L’import n’a pas abouti. Le relancer n’ajoutera personne deux fois.',
  ],

  answerFirst: ['Something below must be settled first', 'Un point ci-dessous est à régler d’abord'],
  toAdd: counted('# patient to add', '# patients to add', '# patient à ajouter', '# patients à ajouter'),
  added: counted('# patient added', '# patients added', '# patient ajouté', '# patients ajoutés'),
  rows: counted('# row', '# rows', '# ligne', '# lignes'),
  duplicates: counted('# duplicate', '# duplicates', '# doublon', '# doublons'),
  leftOut: counted('# left out', '# left out', '# écartée', '# écartées'),
  warned: counted('# to check', '# to check', '# à vérifier', '# à vérifier'),
  ignored: counted(
    '# total or footer ignored',
    '# totals or footers ignored',
    '# total ou pied de page ignoré',
    '# totaux ou pieds de page ignorés',
  ),
  import: ['Import', 'Importer'],
  done: ['Done', 'Terminer'],
  another: ['Import another file', 'Importer un autre fichier'],

  sheet: ['Sheet', 'Feuille'],
  birthDates: ['Birth dates', 'Dates de naissance'],
  readAs: [
    (written: string, read: string) => `${written} is read as ${read}.`,
    (written: string, read: string) => `${written} se lit ${read}.`,
  ],
  dateOrder: ['Order of day and month', 'Ordre du jour et du mois'],
  dmy: ['Day first', 'Jour d’abord'],
  dmyHint: ['04/05 is 4 May', '04/05 : le 4 mai'],
  mdy: ['Month first', 'Mois d’abord'],
  mdyHint: ['04/05 is 5 April', '04/05 : le 5 avril'],
  sexAsOther: ['Record an unknown sex as “Other”', 'Enregistrer « Autre » quand le sexe est inconnu'],
  sexAsOtherHint: ['Otherwise those rows are left out.', 'Sinon, ces lignes sont écartées.'],

  columns: ['Columns', 'Colonnes'],
  columnsHelp: [
    'Choose a column to change how it is read.',
    'Choisissez une colonne pour en changer la lecture.',
  ],
  column: [(letter: string) => `Column ${letter}`, (letter: string) => `Colonne ${letter}`],
  unreadColumns: ['Columns not imported', 'Colonnes non importées'],
  notImported: ['Not imported', 'Non importée'],
  holds: ['This column holds', 'Cette colonne contient'],

  rowsOfFile: ['Rows', 'Lignes'],
  row: [(row: number) => `Row ${row}`, (row: number) => `Ligne ${row}`],
  left_out: counted('Left out (#)', 'Left out (#)', 'Écartée (#)', 'Écartées (#)'),
  imported: counted('To check (#)', 'To check (#)', 'À vérifier (#)', 'À vérifier (#)'),
  duplicate: counted('Duplicate (#)', 'Duplicates (#)', 'Doublon (#)', 'Doublons (#)'),
  new: counted('New (#)', 'New (#)', 'Nouveau (#)', 'Nouveaux (#)'),
  leftOutBefore: [
    'You can import the others now, and finish these on the next page.',
    'Vous pouvez importer les autres dès maintenant, puis compléter celles-ci à la page suivante.',
  ],
  leftOutAfter: [
    'Finish them here, or correct your file and import it again: nobody is added twice.',
    'Complétez-les ici, ou corrigez votre fichier et réimportez-le : personne n’est ajouté deux fois.',
  ],
  finish: ['Finish', 'Compléter'],
  finished: ['Added', 'Ajouté'],
  openFile: ['Open file', 'Ouvrir le dossier'],
  notListed: counted(
    '# more is not listed.',
    '# more are not listed.',
    '# autre n’est pas affichée.',
    '# autres ne sont pas affichées.',
  ),
})

export const useDateBasisTexts = defineTexts<Record<DateBasis, string>>({
  plain: ['No date can be read in two ways.', 'Aucune date ne peut se lire de deux façons.'],
  chosen: ['', ''],
  dates: ['The dates in the file show this order.', 'Les dates du fichier établissent cet ordre.'],
  header: ['The column’s heading gives this order.', 'L’en-tête de la colonne donne cet ordre.'],
  french: [
    'No date settles the order, so the day comes first because the headings are French.',
    'Aucune date ne tranche : le jour est lu en premier, car les en-têtes sont en français.',
  ],
  unknown: [
    'Nothing in this file shows whether the day or the month comes first. Which is it?',
    'Rien dans ce fichier n’indique si le jour précède le mois. Quel est le bon ordre ?',
  ],
  mixed: [
    'This file points both to day first and to month first. Choose one: dates that do not fit it are left out.',
    'Ce fichier se contredit sur l’ordre du jour et du mois. Choisissez-en un : les dates incompatibles seront écartées.',
  ],
})

export const useFieldTexts = defineTexts<Record<ListField, string>>({
  lastName: ['Last name', 'Nom'],
  firstName: ['First name', 'Prénom'],
  fullName: ['Both names, any order', 'Nom complet, ordre variable'],
  lastThenFirst: ['Last then first name', 'Nom puis prénom'],
  firstThenLast: ['First then last name', 'Prénom puis nom'],
  birthName: ['Birth name', 'Nom de naissance'],
  birthDate: ['Birth date', 'Date de naissance'],
  sex: ['Sex', 'Sexe'],
  title: ['Title (Mr, Mrs)', 'Civilité'],
  healthInsuranceNumber: ['Insurance number', 'N° de sécurité sociale'],
  insuranceKey: ['Insurance number’s key', 'Clé du n° de sécurité sociale'],
  phone: ['Phone', 'Téléphone'],
  otherPhone: ['Second phone', 'Second téléphone'],
  email: ['E-mail', 'E-mail'],
})
