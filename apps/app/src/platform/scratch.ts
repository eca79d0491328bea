import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

// Phones only. Pickers, the PDF view and the share sheet take nothing but plain files, so a patient's
// document is one for as long as it is in use, and no longer.
const SCRATCH = 'scratch'

// What a crash left behind, here and where Expo's pickers put their copies.
for (const name of [SCRATCH, 'ImagePicker', 'DocumentPicker']) discard(new Directory(Paths.cache, name))

/** A place for one file, in a folder of its own. Discard that folder when done. */
export function scratchFile(name: string): File {
  const folder = new Directory(Paths.cache, SCRATCH, randomUUID())
  folder.create({ intermediates: true })
  return new File(folder, name.replace(/[/\\]/g, '_'))
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}
