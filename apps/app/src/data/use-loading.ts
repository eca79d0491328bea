import { type Result, UNREACHABLE } from '@telemed/client/result'
import { useEffect, useState } from 'react'
import type { Reading } from './read'

/** Loads something that must stay out of the query cache, and lets it go with the component. */
export function useLoading<Value>(load: () => Promise<Result<Value>>): Reading<Value> {
  const [result, setResult] = useState<Result<Value> | null>(null)
  const isLoading = result === null

  useEffect(() => {
    if (isLoading) load().then(setResult, () => setResult(UNREACHABLE))
  }, [isLoading, load])

  return {
    value: result?.ok ? result.value : undefined,
    failure: result?.ok === false ? result : null,
    retry: () => setResult(null),
  }
}
