import type { FunctionComponent, ReactElement } from 'react'
import { useLoading } from '@/features/documents/use-loading'
import { Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'

/** A screen whose code is fetched when it is first shown. A failed fetch can be retried, which `lazy` cannot. */
export function lazyScreen<Props extends object>(
  load: () => Promise<FunctionComponent<Props>>,
): FunctionComponent<Props> {
  let Screen: FunctionComponent<Props> | undefined
  async function fetchCode(): Promise<{ ok: true; value: true }> {
    Screen = await load()
    return { ok: true, value: true }
  }

  function Fetching(props: Props): ReactElement {
    const code = useLoading(fetchCode)
    if (Screen) return <Screen {...props} />
    return (
      <Stack padding={16}>
        <Loaded reading={code} />
      </Stack>
    )
  }
  return Fetching
}
