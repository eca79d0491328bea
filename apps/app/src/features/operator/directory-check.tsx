import type { DirectoryCheck } from '@telemed/contract/operator-views'
import type { DirectoryVerdict } from '@telemed/domain/accounts/national-directory'
import BookCheck from 'lucide-react-native/icons/book-check'
import BookDashed from 'lucide-react-native/icons/book-dashed'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useRead } from '@/data/read'
import { Badge, type BadgeProps } from '@/ui/badge'
import { dotted, localDate, useFormat } from '@/ui/format'
import { defineTexts, useLanguage } from '@/ui/language'
import { Section } from '@/ui/section'
import { Stack } from '@/ui/stack'
import { Text } from '@/ui/text'

export const useDirectoryCheckTexts = defineTexts({
  match: ['Matches the directory', 'Conforme à l’annuaire'],
  name_differs: ['Name differs from the directory', 'Nom différent dans l’annuaire'],
  profession_differs: ['Profession differs from the directory', 'Profession différente dans l’annuaire'],
  not_listed: ['Not listed in the directory', 'Absent de l’annuaire'],
  no_directory: ['No directory imported', 'Aucun annuaire importé'],
  listedOn: [(date: string) => `Directory imported on ${date}`, (date) => `Annuaire importé le ${date}`],
  noProof: [
    'IDs are public, so a match does not prove who registered.',
    'Les numéros RPPS sont publics : une concordance ne prouve pas qui s’est inscrit.',
  ],
  title: ['National directory', 'Annuaire santé'],
  inForce: [
    (entries: string, date: string) =>
      `Imported on ${date}. Entries: ${entries}. To replace it, run this on the server:`,
    (entries, date) => `Importé le ${date}. Fiches : ${entries}. Pour le remplacer, lancez sur le serveur :`,
  ],
  missing: [
    'To check each ID against the national directory, download its extract and run this on the server:',
    'Pour contrôler chaque numéro dans l’annuaire santé, téléchargez son extraction et lancez sur le serveur :',
  ],
})

const LOOKS: Record<DirectoryVerdict, Omit<BadgeProps, 'label'>> = {
  match: { tone: 'success', icon: BookCheck },
  name_differs: { tone: 'warning', icon: TriangleAlert },
  profession_differs: { tone: 'warning', icon: TriangleAlert },
  not_listed: { tone: 'warning', icon: TriangleAlert },
  no_directory: { tone: 'muted', icon: BookDashed },
}

/** What the national directory says of an identity. `isDeciding` while it waits for the operator. */
export function DirectoryFinding({
  check,
  isDeciding,
}: {
  check: DirectoryCheck
  isDeciding: boolean
}): ReactElement {
  const texts = useDirectoryCheckTexts()
  const format = useFormat()
  const { verdict, entries, importedAt } = check
  return (
    <Stack gap={4} align="flex-start">
      <Badge {...LOOKS[verdict]} label={texts[verdict]} />
      {entries.map(({ lastName, firstName, professionCode, professionLabel }) => (
        <Text key={`${professionCode} ${lastName} ${firstName}`} selectable>
          {dotted(`${lastName} ${firstName}`, professionLabel || professionCode)}
        </Text>
      ))}
      {importedAt && (isDeciding || verdict !== 'match') ? (
        <Text size="small" color="muted">
          {`${texts.listedOn(format.date(localDate(importedAt)))}.`}
          {isDeciding && entries.length > 0 ? ` ${texts.noProof}` : ''}
        </Text>
      ) : null}
    </Stack>
  )
}

export function DirectoryStatus(): ReactElement | null {
  const texts = useDirectoryCheckTexts()
  const format = useFormat()
  const language = useLanguage()
  const directory = useRead(client.operator.overview, {}).value?.directory
  if (directory === undefined) return null
  return (
    <Section title={texts.title}>
      <Text size="small">
        {directory
          ? texts.inForce(
              directory.entries.toLocaleString(language),
              format.date(localDate(directory.importedAt)),
            )
          : texts.missing}
      </Text>
      <Text size="small" strong selectable>
        telemed import-directory FILE
      </Text>
    </Section>
  )
}
