import { type Failure, isPassing } from '@telemed/client/result'
import { SECOND } from '@telemed/domain/time'
import { useCallback, useEffect, useRef, useState } from 'react'
import { createStore, useStore } from '@/platform/store'
import { client } from './client'
import type { Reading } from './read'
import { useSignedIn } from './session'
import type { Vault } from './vault'

const PREFIX = 'draft/'
const SAVE_AFTER_MS = SECOND
const RETRY_AFTER_MS = 10 * SECOND

/** What the server does not have yet. Null content is a discard that it has not heard of. */
interface Unsaved {
  content: string | null
}

export type DraftStatus = 'saved' | 'saving' | 'onDeviceOnly'

const status = createStore<DraftStatus>('saved')
let saving = Promise.resolve(true)
let timer: ReturnType<typeof setTimeout> | undefined

/** Sends every draft that the server lacks, one run at a time. Says whether none is left. */
export function saveDrafts(vault: Vault): Promise<boolean> {
  clearTimeout(timer)
  timer = undefined
  saving = saving.then(async () => {
    let failure: Failure | null = null
    for (const name of vault.names('kept').filter((one) => one.startsWith(PREFIX))) {
      const key = name.slice(PREFIX.length)
      const unsaved = vault.read<Unsaved>('kept', name)
      // Writing it back fails once the session has ended, when it must not go out under someone else's.
      if (!unsaved || !vault.write('kept', name, unsaved)) continue
      const { content } = unsaved
      const result = await (content === null
        ? client.drafts.discard({ key })
        : client.drafts.save({ key, content }))
      if (!result.ok) failure = result
      else if (vault.read<Unsaved>('kept', name)?.content === content) vault.write('kept', name, undefined)
    }
    if (failure || !timer) status.set(failure ? 'onDeviceOnly' : 'saved')
    if (failure && isPassing(failure)) timer ??= setTimeout(() => saveDrafts(vault), RETRY_AFTER_MS)
    return !failure
  })
  return saving
}

export interface Draft<Value> {
  content: Value
  status: DraftStatus
  change(changes: Partial<Value> | ((current: Value) => Partial<Value>)): void
  discard(): void
}

/**
 * Something being written. Each change is put on the device at once and on the server a moment later,
 * so it survives a reload, a time-out and a change of device. Give the component `key={key}`.
 */
export function useDraft<Value extends object>(key: string, blank: () => Value): Reading<Draft<Value>> {
  const { vault } = useSignedIn()
  const [content, setContent] = useState<Value>()
  const [failure, setFailure] = useState<Failure | null>(null)
  const latest = useRef({ blank, content })
  const name = PREFIX + key

  const show = useCallback((stored: string | null): void => {
    latest.current.content = { ...latest.current.blank(), ...JSON.parse(stored ?? '{}') }
    setContent(latest.current.content)
  }, [])

  const load = useCallback(async (): Promise<void> => {
    setFailure(null)
    const unsaved = vault.read<Unsaved>('kept', name)
    if (unsaved) return show(unsaved.content)
    const result = await client.drafts.get({ key })
    // Starting blank would overwrite a draft that could not be read.
    if (result.ok) show(result.value.content)
    else setFailure(result)
  }, [vault, key, name, show])
  useEffect(() => void load(), [load])

  function keep(stored: string | null): void {
    show(stored)
    vault.write('kept', name, { content: stored } satisfies Unsaved)
    if (status.get() === 'saved') status.set('saving')
    timer ??= setTimeout(() => saveDrafts(vault), stored === null ? 0 : SAVE_AFTER_MS)
  }

  const draft: Omit<Draft<Value>, 'content'> = {
    status: useStore(status),
    change(changes) {
      const current = latest.current.content ?? blank()
      keep(JSON.stringify({ ...current, ...(typeof changes === 'function' ? changes(current) : changes) }))
    },
    discard: () => keep(null),
  }
  return { value: content && { ...draft, content }, failure, retry: load }
}
