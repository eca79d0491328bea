import { useIsFetching } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import { queryClient } from '@/data/query-client'

/** Starts `work` once the readings of the siblings before it have come, so that it takes no bandwidth from them. */
export function WhenIdle({ work }: { work(): void }): null {
  const [isDone, setDone] = useState(false)
  const reading = useIsFetching()
  useEffect(() => {
    // The count of the first render is from before the siblings' effects.
    if (isDone || reading > 0 || queryClient.isFetching() > 0) return
    setDone(true)
    setTimeout(work)
  }, [isDone, reading, work])
  return null
}
