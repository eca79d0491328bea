import type { LocalFile } from './picker'

export interface Receiver {
  onFiles(files: LocalFile[]): void
  /** Whether files are being dragged over the window. */
  onHover(isHovering: boolean): void
}

export const CAN_DROP: boolean = false

/** Hands over what is dropped or pasted anywhere in the window, to the latest receiver alone. */
export function receiveFiles(_receiver: Receiver): () => void {
  return () => {}
}
