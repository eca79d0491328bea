import { type Failure, isPassing } from '@telemed/client/result'
import { SECOND } from '@telemed/domain/time'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { createStore, type Store, useStore } from '@/platform/store'
import { client } from './client'
import { isOffline } from './offline'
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
    for (const name of vault.names('kept', PREFIX)) {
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

/** One text for all who show a draft, such as an act's page and the call above it. Undefined until it is read. */
interface OpenDraft {
  stored: Store<string | null | undefined>
  readers: number
}

const openDrafts = new WeakMap<Vault, Map<string, OpenDraft>>()

function openDraft(vault: Vault, key: string): OpenDraft {
  const drafts = openDrafts.get(vault) ?? new Map<string, OpenDraft>()
  const draft = drafts.get(key) ?? { stored: createStore<string | null | undefined>(undefined), readers: 0 }
  openDrafts.set(vault, drafts.set(key, draft))
  return draft
}

/**
 * Something being written. Each change is put on the device at once and on the server a moment later,
 * so it survives a reload, a time-out and a change of device. Give the component `key={key}`.
 */
export function useDraft<Value extends object>(key: string, blank: () => Value): Reading<Draft<Value>> {
  const { vault } = useSignedIn()
  const open = openDraft(vault, key)
  const stored = useStore(open.stored)
  const [failure, setFailure] = useState<Failure | null>(null)
  const name = PREFIX + key

  const load = useCallback(async (): Promise<void> => {
    setFailure(null)
    if (open.stored.get() !== undefined) return
    const unsaved = vault.read<Unsaved>('kept', name)
    if (unsaved) return open.stored.set(unsaved.content)
    const result = await client.drafts.get({ key })
    if (open.readers === 0 || open.stored.get() !== undefined) return
    // Starting blank would overwrite a draft that could not be read.
    if (result.ok) open.stored.set(result.value.content)
    else setFailure(result)
  }, [vault, key, name, open])

  useEffect(() => {
    open.readers++
    void load()
    return () => {
      // The next opening asks the server again, since the draft may go on from another device.
      if (--open.readers === 0) open.stored.set(undefined)
    }
  }, [open, load])
  useEffect(() => isOffline.subscribe(() => isOffline.get() || load()), [load])

  // A blank holds a new id, so is made only when the text changes.
  const content = useMemo<Value | undefined>(
    () => (stored === undefined ? undefined : { ...blank(), ...JSON.parse(stored ?? '{}') }),
    [stored],
  )
  // What finishes after its page has closed, such as an upload, still adds to the last text.
  const last = useRef(content)
  last.current = content ?? last.current

  function keep(text: string | null): void {
    last.current = { ...blank(), ...JSON.parse(text ?? '{}') }
    if (open.readers > 0) open.stored.set(text)
    vault.write('kept', name, { content: text } satisfies Unsaved)
    if (status.get() === 'saved') status.set('saving')
    timer ??= setTimeout(() => saveDrafts(vault), text === null ? 0 : SAVE_AFTER_MS)
  }

  const draft: Omit<Draft<Value>, 'content'> = {
    status: useStore(status),
    change(changes) {
      const current: Value = { ...(last.current ?? blank()), ...JSON.parse(open.stored.get() ?? '{}') }
      keep(JSON.stringify({ ...current, ...(typeof changes === 'function' ? changes(current) : changes) }))
    },
    discard: () => keep(null),
  }
  return { value: content && { ...draft, content }, failure: content ? null : failure, retry: load }
}
