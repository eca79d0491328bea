import type { Result } from '@telemed/client/result'
import type { ActView } from '@telemed/contract/acts'
import { client } from '@/data/client'
import type { Draft } from '@/data/drafts'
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

interface Creating extends Pick<Writing, 'failure' | 'isBusy'> {
  create(input: Parameters<typeof client.acts.create>[0]): Promise<void>
}

/** Makes the act that a draft stands for. The draft goes only once the server has the act. */
export function useCreateAct(
  draft: Pick<Draft<object>, 'discard'>,
  onCreated: (actId: string) => void,
): Creating {
  const { failure, isBusy, run } = useActStep()
  return {
    failure,
    isBusy,
    create: (input) =>
      run(
        () => client.acts.create(input),
        () => {
          draft.discard()
          onCreated(input.id)
        },
      ),
  }
}
