import { EXTENSIONS, MIME_TYPES } from '@telemed/domain/documents/file-rules'
import type { LocalFile, Source } from './picker'

/** With a mouse, all three would open the same dialog. */
export const SOURCES: Source[] = matchMedia('(pointer: coarse)').matches
  ? ['camera', 'gallery', 'files']
  : ['files']

const DOCUMENT_TYPES = MIME_TYPES.flatMap((type) => [type, ...EXTENSIONS[type].map((end) => `.${end}`)])

export function pickFiles(source: Source): Promise<LocalFile[] | 'denied'> {
  return ask(source === 'files' ? DOCUMENT_TYPES.join() : 'image/*', source !== 'camera', source === 'camera')
}

/** An .xls or .ods can be chosen too, so that the person is told how to save it. */
export async function pickList(): Promise<LocalFile | null> {
  return (await ask('.csv,.tsv,.txt,.xlsx,.xlsm,.xls,.ods,text/csv', false, false))[0] ?? null
}

function ask(accept: string, multiple: boolean, usesCamera: boolean): Promise<LocalFile[]> {
  const input = document.createElement('input')
  input.type = 'file'
  input.hidden = true
  input.multiple = multiple
  input.accept = accept
  if (usesCamera) input.setAttribute('capture', 'environment')
  // Safari forgets an input that is not in the page.
  document.body.append(input)

  return new Promise((resolve) => {
    for (const event of ['change', 'cancel']) {
      input.addEventListener(event, () => {
        input.remove()
        resolve(Array.from(input.files ?? [], localFile))
      })
    }
    input.click()
  })
}

export function localFile(file: File): LocalFile {
  return {
    name: file.name,
    inspect: async (headBytes) => ({
      head: new Uint8Array(await file.slice(0, headBytes).arrayBuffer()),
      sizeBytes: file.size,
    }),
    body: file,
    release() {},
  }
}
