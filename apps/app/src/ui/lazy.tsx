import { UNREACHABLE } from '@telemed/client/result'
import { type FunctionComponent, type ReactElement, useEffect, useState } from 'react'
import { Stack } from './stack'
import { type Loadable, Loaded } from './states'

export type Lazy<Props> = FunctionComponent<Props> & {
  /** Fetches the code ahead of need, so that it shows at once. */
  prefetch(): void
}

export interface WaitingProps {
  code: Loadable<never>
}

function WaitingPage({ code }: WaitingProps): ReactElement {
  return (
    <Stack padding={16}>
      <Loaded reading={code} />
    </Stack>
  )
}

/** A component whose code is fetched when it is first shown. A failed fetch can be retried, unlike with React's `lazy`. */
export function lazy<Props extends object>(
  load: () => Promise<FunctionComponent<Props>>,
  Waiting: FunctionComponent<NoInfer<Props> & WaitingProps> = WaitingPage,
): Lazy<Props> {
  let fetched: FunctionComponent<Props> | undefined
  const fetchCode = async (): Promise<FunctionComponent<Props>> => (fetched ??= await load())

  function Fetching(props: Props): ReactElement {
    const [Component, setComponent] = useState(() => fetched)
    const [hasFailed, setFailed] = useState(false)
    useEffect(() => {
      if (Component || hasFailed) return
      fetchCode().then(
        (code) => setComponent(() => code),
        () => setFailed(true),
      )
    }, [Component, hasFailed])

    if (Component) return <Component {...props} />
    const code = { value: undefined, failure: hasFailed ? UNREACHABLE : null, retry: () => setFailed(false) }
    return <Waiting {...props} code={code} />
  }
  // Showing it tries again, and tells of a failure.
  return Object.assign(Fetching, { prefetch: () => void fetchCode().catch(() => {}) })
}
