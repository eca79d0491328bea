import type { Thread } from '@telemed/client/chat/thread'
import type { MessageView } from '@telemed/contract/chat'
import { useEffect, useRef, useState } from 'react'
import { useChat } from '@/data/chat'
import { onFrame } from '@/data/live'
import { useMe } from '@/data/session'
import { useStore } from '@/platform/store'
import type { Sight, Target } from '@/platform/timeline/timeline-sight'
import { isAppVisible } from '@/platform/visibility'
import { useIsInFront } from '@/ui/in-front'

export interface Reading {
  target: Target
  /** Where the marker is. It stays there while the messages under it are read. */
  firstUnreadSeq: number | null
  /** What lies below the view, if anything. */
  below: 'new' | 'old' | null
  onSight(sight: Sight): void
  toLatest(): void
}

/** Brings the first unread message into what the thread holds, or else the latest. */
async function findFirstUnread(
  thread: Thread,
  me: string,
  seenSeq: number,
): Promise<MessageView | undefined> {
  await thread.showLatest()
  const member = thread.get().conversation?.members.find(({ id }) => id === me)
  if (!member) return undefined
  const readSeq = Math.max(member.readSeq, member.sinceSeq, seenSeq)
  if (readSeq + 1 < (thread.get().messages[0]?.seq ?? 0)) await thread.showAround(readSeq + 1)

  const first = thread.get().messages.find(({ seq, authorId }) => seq > readSeq && authorId !== me)
  if (!first) await thread.showLatest()
  return first
}

async function findMessage(thread: Thread, wantedSeq: number): Promise<MessageView | undefined> {
  await thread.showAround(wantedSeq)
  const found = thread.get().messages.find(({ seq }) => seq === wantedSeq)
  if (!found) await thread.showLatest()
  return found
}

/** Where a conversation opens, which pages it needs, and how far it has really been seen. */
export function useReading(conversationId: string, foundSeq: number | null): Reading {
  const chat = useChat()
  const thread = chat.thread(conversationId)
  const { id: me } = useMe()
  const isInFront = useIsInFront()
  const isInView = useStore(isAppVisible) && isInFront
  const [target, setTarget] = useState<Target>({ key: null })
  const [firstUnreadSeq, setFirstUnreadSeq] = useState<number | null>(null)
  // Until the view is where reading resumes, what it happens to show does not count as read.
  const [arrival, setArrival] = useState(1)
  const [placedArrival, setPlacedArrival] = useState(0)
  const isPlaced = placedArrival === arrival
  const [below, setBelow] = useState<Reading['below']>(null)
  const held = useRef({ seenSeq: 0, isPaging: false, wantedSeq: foundSeq }).current

  useEffect(() => chat.watch(conversationId), [chat, conversationId])

  // Whoever leaves it at the end comes back to the first message that they missed.
  if (isPlaced && !isInView && below === null) setArrival(arrival + 1)
  // So does a connection that returns: following the end would skip what came meanwhile, and call it read.
  useEffect(
    () => onFrame(({ type }) => type === 'ready' && below === null && setArrival((count) => count + 1)),
    [below],
  )

  useEffect(() => {
    if (!isInView || isPlaced) return undefined
    let isWanted = true
    const { wantedSeq, seenSeq } = held
    // Another screen on the same conversation may have turned to an older part.
    const wasMoved = !thread.get().isAtLatest
    const finding = wantedSeq ? findMessage(thread, wantedSeq) : findFirstUnread(thread, me, seenSeq)
    void finding.then((message) => {
      if (!isWanted) return
      held.wantedSeq = null
      if (message && !wantedSeq) setFirstUnreadSeq(message.seq)
      if (message || wasMoved) setTarget({ key: message?.id ?? null })
      setPlacedArrival(arrival)
    })
    return () => {
      isWanted = false
    }
  }, [isInView, isPlaced, arrival, thread, me, held])

  async function page(load: () => Promise<void>): Promise<void> {
    if (held.isPaging) return
    held.isPaging = true
    await load()
    held.isPaging = false
  }

  function onSight({ lastKey, isNearStart, isNearEnd, isAtEnd }: Sight): void {
    if (!isPlaced || !isInView) return
    const { conversation, messages, isAtLatest, failure } = thread.get()
    const member = conversation?.members.find(({ id }) => id === me)
    const readSeq = Math.max(held.seenSeq, member?.readSeq ?? 0)
    const lowest = messages.findLast(({ id }) => id === lastKey) ?? (isAtEnd ? messages.at(-1) : undefined)
    if (lowest && lowest.seq > readSeq) {
      held.seenSeq = lowest.seq
      chat.markRead(conversationId, lowest.seq)
    }

    const unseenFrom = Math.max(readSeq, held.seenSeq, member?.sinceSeq ?? 0)
    setBelow(isAtEnd && isAtLatest ? null : (conversation?.lastSeq ?? 0) > unseenFrom ? 'new' : 'old')
    if (failure) return
    if (isNearStart && (messages[0]?.seq ?? 1) > 1) void page(thread.loadOlder)
    else if (isNearEnd && !isAtLatest) void page(thread.loadNewer)
  }

  function toLatest(): void {
    const toEnd = (): void => setTarget({ key: null })
    if (thread.get().isAtLatest) toEnd()
    else void thread.showLatest().then(toEnd)
  }

  return { target, firstUnreadSeq, below, onSight, toLatest }
}
