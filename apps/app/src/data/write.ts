import { type Failure, isPassing, type Result } from '@telemed/client/result'
import { useRef, useState } from 'react'
import { refresh } from './query-client'

export interface Writing {
  isBusy: boolean
  failure: Failure | null
  /** Repeats the last write. Every write of the API can be repeated safely. */
  retry(): void
  /** Sends one write at a time, then reads again what is on screen. */
  run<Value>(write: () => Promise<Result<Value>>, onDone?: (value: Value) => void): Promise<void>
}

export function useWrite(): Writing {
  const [state, setState] = useState<Pick<Writing, 'isBusy' | 'failure'>>({ isBusy: false, failure: null })
  const isBusy = useRef(false)
  const again = useRef(() => {})

  const run: Writing['run'] = async (write, onDone) => {
    if (isBusy.current) return
    isBusy.current = true
    again.current = () => void run(write, onDone)
    setState({ isBusy: true, failure: null })

    const result = await write()
    isBusy.current = false
    setState({ isBusy: false, failure: result.ok ? null : result })
    if (result.ok) onDone?.(result.value)
    // A refusal often means that the screen was out of date.
    if (result.ok || !isPassing(result)) void refresh()
  }
  return { ...state, run, retry: () => again.current() }
}
