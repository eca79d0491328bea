import { useEffect, useEffectEvent, useState } from 'react'
import { receiveFiles } from '@/platform/files/drop'
import type { LocalFile } from '@/platform/files/picker'
import { useIsInFront } from './in-front'

/** Takes the files that are dropped or pasted on the page, and says whether some are being dragged over it. */
export function useDroppedFiles(onFiles: (files: LocalFile[]) => void): boolean {
  const [isHovering, setHovering] = useState(false)
  // Screens behind the one in front stay mounted, and may be about another patient.
  const isInFront = useIsInFront()
  const onDropped = useEffectEvent(onFiles)
  useEffect(
    () =>
      isInFront ? receiveFiles({ onFiles: (files) => onDropped(files), onHover: setHovering }) : undefined,
    [isInFront],
  )
  return isHovering
}
