import type { Receiver } from './drop'
import { localFile } from './picker.web'

export const CAN_DROP: boolean = matchMedia('(pointer: fine)').matches

let receivers: Receiver[] = []
/** Each element that a drag crosses is entered before the last one is left. */
let depth = 0

export function receiveFiles(receiver: Receiver): () => void {
  receivers.push(receiver)
  return () => {
    receiver.onHover(false)
    receivers = receivers.filter((other) => other !== receiver)
  }
}

/** Listens also while nobody receives: left to itself, a browser replaces the app with the dropped file. */
function onDrag(
  type: 'dragenter' | 'dragleave' | 'dragover' | 'drop',
  then: (data: DataTransfer) => void,
): void {
  window.addEventListener(type, (event) => {
    if (!event.dataTransfer?.types.includes('Files')) return
    event.preventDefault()
    then(event.dataTransfer)
  })
}

function setDepth(next: number): void {
  depth = Math.max(0, next)
  receivers.at(-1)?.onHover(depth > 0)
}

onDrag('dragenter', () => setDepth(depth + 1))
onDrag('dragleave', () => setDepth(depth - 1))
onDrag('dragover', (data) => {
  data.dropEffect = receivers.length > 0 ? 'copy' : 'none'
})
onDrag('drop', ({ files }) => {
  setDepth(0)
  receivers.at(-1)?.onFiles(Array.from(files, localFile))
})

window.addEventListener('paste', (event) => {
  const { clipboardData: data, target } = event
  const receiver = receivers.at(-1)
  if (!receiver || !data?.files.length) return
  // Word and Excel copy a picture of the selection along with its text. In a field, the text is meant.
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement
  if (isField && data.types.includes('text/plain')) return
  event.preventDefault()
  receiver.onFiles(Array.from(data.files, localFile))
})
