import type { Result } from '@telemed/client/result'
import type { ActView } from '@telemed/contract/acts'
import { client } from '@/data/client'
import { remember } from '@/data/read'
import { useWrite, type Writing } from '@/data/write'

export interface ActStep extends Omit<Writing, 'run'> {
  run(step: () => Promise<Result<ActView | null>>, onDone?: (act: ActView | null) => void): Promise<void>
}

/** A write that answers with the act, which is shown at once. */
export function useActStep(): ActStep {
  const write = useWrite()
  return {
    ...write,
    run: (step, onDone) =>
      write.run(step, (act) => {
        if (act) remember(client.acts.get, { actId: act.id }, act)
        onDone?.(act)
      }),
  }
}
