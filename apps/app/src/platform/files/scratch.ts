import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'

// Phones only. Pickers, the PDF view and the share sheet take nothing but plain files, so a patient's
// document is one for as long as it is in use, and no longer.
const SCRATCH = 'scratch'
/** A name has room for 255 bytes, and a character takes up to four. */
const LONGEST_NAME = /^(.{50}).+(.{10})$/su

// What a crash left behind, here and where Expo's pickers put their copies.
for (const name of [SCRATCH, 'ImagePicker', 'DocumentPicker']) discard(new Directory(Paths.cache, name))
discardInbox()

/** A place for one file, in a folder of its own. Discard that folder when done. */
export function scratchFile(name: string): File {
  const folder = new Directory(Paths.cache, SCRATCH, randomUUID())
  folder.create({ intermediates: true })
  // Besides the separators, these are what Expo leaves unescaped and Android refuses in an address.
  return new File(folder, name.replace(/[/\\[\]^|]/g, '_').replace(LONGEST_NAME, '$1$2'))
}

/** What cannot be deleted now is tried again at the next start. */
export function discard(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete()
  } catch {}
}

/** iOS gives the document picker a copy in `tmp/…-Inbox`, which Expo copies once more and never deletes. */
export function discardInbox(): void {
  if (Platform.OS !== 'ios') return
  try {
    const temporary = new Directory(Paths.cache.parentDirectory.parentDirectory, 'tmp')
    for (const entry of temporary.list()) if (entry.name.endsWith('-Inbox')) discard(entry)
  } catch {}
}
