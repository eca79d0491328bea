import { useState } from 'react'

/** Whether `work` is under way, and the function that starts it. */
export function useBusy(work: () => Promise<unknown>): [isBusy: boolean, run: () => void] {
  const [isBusy, setBusy] = useState(false)
  function run(): void {
    if (isBusy) return
    setBusy(true)
    void work().finally(() => setBusy(false))
  }
  return [isBusy, run]
}
