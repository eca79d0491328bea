import { type ConversationView, MESSAGES_A_PAGE, type MessageView } from '@telemed/contract/chat'
import { type Horizon, raise } from '@telemed/domain/chat/message'
import type { Client } from '../client'
import { type Failure, must, RequestFailed, type Result } from '../result'
import { createStore, type ReadonlyStore } from '../store'

/** Further behind than this, the latest page replaces what is held, and the rest is read by paging back. */
const MAX_CATCH_UP = 4 * MESSAGES_A_PAGE

export interface ThreadContent {
  /** Undefined until it is read, null once the reader is not, or no longer, a member. */
  conversation: ConversationView | null | undefined
  /** In order and without a gap. There are older ones if the first is not number 1. */
  messages: MessageView[]
}

export interface ThreadState extends ThreadContent {
  /** False while an old part is shown, as after a search: new messages then wait for `loadNewer`. */
  isAtLatest: boolean
  failure: Failure | null
}

/** Ends a read whose answer came after the thread was forgotten. */
class Forgotten extends Error {}

/** One conversation as this device knows it. */
export interface Thread extends ReadonlyStore<ThreadState> {
  /** Reads the members, and whatever was missed. */
  sync(): Promise<void>
  loadOlder(): Promise<void>
  loadNewer(): Promise<void>
  showAround(seq: number): Promise<void>
  showLatest(): Promise<void>
  receive(message: MessageView): void
  receiveHorizon(memberId: string, horizon: Horizon): void
  forget(): void
}

export function createThread(client: Client, conversationId: string, cached?: ThreadContent): Thread {
  const state = createStore<ThreadState>({
    conversation: undefined,
    messages: [],
    ...cached,
    isAtLatest: true,
    failure: null,
  })
  // Events may overtake the answer to a read, so what they said is kept apart and laid over it.
  const horizons = new Map<string, Horizon>()
  let [lastSeq, lastMessageAt] = [0, '']
  let turn = Promise.resolve()
  let waitingSync: Promise<void> | null = null
  let timesForgotten = 0

  const heldUpTo = (): number => state.get().messages.at(-1)?.seq ?? 0

  function noteMessage(seq: number, sentAt: string): void {
    if (seq >= lastSeq) [lastSeq, lastMessageAt] = [seq, sentAt]
  }

  function change(changes: Partial<ThreadState>): void {
    const next = { ...state.get(), ...changes }
    const { conversation } = next
    const last = next.messages.at(-1)
    if (conversation) noteMessage(conversation.lastSeq, conversation.lastMessageAt)
    if (last) noteMessage(last.seq, last.sentAt)
    const members = conversation?.members.map((member) => raise(member, horizons.get(member.id))) ?? []
    state.set({ ...next, conversation: conversation && { ...conversation, members, lastSeq, lastMessageAt } })
  }

  function forget(): void {
    timesForgotten++
    horizons.clear()
    change({ conversation: null, messages: [], isAtLatest: true, failure: null })
  }

  /** Reads take turns, so each starts from what the last one left. */
  function inTurn(read: () => Promise<void>): Promise<void> {
    async function take(): Promise<void> {
      try {
        // A failure may have left anything out, so only a whole reading clears it.
        if (state.get().failure && read !== refresh) await refresh()
        await read()
        if (state.get().failure) change({ failure: null })
      } catch (error) {
        if (error instanceof Forgotten) return
        if (!(error instanceof RequestFailed)) throw error
        if (error.failure.code === 'not_found') forget()
        else change({ failure: error.failure })
      }
    }
    turn = turn.then(take, take)
    return turn
  }

  async function answerTo<Value>(call: Promise<Result<Value>>): Promise<Value> {
    const before = timesForgotten
    const value = await must(call)
    if (timesForgotten > before) throw new Forgotten()
    return value
  }

  async function page(range: { after?: number; before?: number }): Promise<MessageView[]> {
    const { items } = await answerTo(
      client.chat.messages({
        conversationId,
        after: range.after?.toString(),
        before: range.before?.toString(),
      }),
    )
    return items
  }

  function append(messages: MessageView[]): void {
    const fresh = messages.filter(({ seq }) => seq > heldUpTo())
    if (fresh[0]?.seq === heldUpTo() + 1) change({ messages: [...state.get().messages, ...fresh] })
  }

  async function catchUp(): Promise<void> {
    while (state.get().isAtLatest && state.get().conversation && heldUpTo() < lastSeq) {
      const from = heldUpTo()
      if (from === 0 || lastSeq - from > MAX_CATCH_UP) change({ messages: await page({}) })
      else append(await page({ after: from }))
      if (heldUpTo() <= from) return
    }
  }

  async function refresh(): Promise<void> {
    waitingSync = null
    const conversation = await answerTo(client.chat.get({ conversationId }))
    // The first reading arrives whole, so that the screen knows at once where to open.
    const isFirst = heldUpTo() === 0 && conversation.lastSeq > 0
    change({ conversation, ...(isFirst && { messages: await page({}) }) })
    await catchUp()
  }

  /** One that has not begun will see all that a second would. */
  function sync(): Promise<void> {
    waitingSync ??= inTurn(refresh)
    return waitingSync
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    forget,
    sync,
    loadOlder: () =>
      inTurn(async () => {
        const before = state.get().messages[0]?.seq ?? 1
        const older = before > 1 ? await page({ before }) : []
        if (older.length > 0 && state.get().conversation)
          change({ messages: [...older, ...state.get().messages] })
      }),
    loadNewer: () =>
      inTurn(async () => {
        append(await page({ after: heldUpTo() }))
        if (heldUpTo() >= lastSeq) change({ isAtLatest: true })
      }),
    showAround: (seq) =>
      inTurn(async () => {
        if (state.get().messages.some((message) => message.seq === seq)) return
        // Only the conversation can say whether this page is its last.
        if (lastSeq < seq) await refresh()
        const messages = await page({ after: Math.max(0, seq - MESSAGES_A_PAGE / 2) })
        change({ messages, isAtLatest: (messages.at(-1)?.seq ?? 0) >= lastSeq })
      }),
    showLatest: () =>
      inTurn(async () => {
        if (!state.get().isAtLatest) change({ messages: await page({}), isAtLatest: true })
        await catchUp()
      }),
    receive(message) {
      noteMessage(message.seq, message.sentAt)
      const { conversation, isAtLatest } = state.get()
      if (conversation && isAtLatest) append([message])
      if (heldUpTo() < lastSeq) {
        change({})
        void (state.get().failure ? sync() : inTurn(catchUp))
      }
    },
    receiveHorizon(memberId, horizon) {
      horizons.set(memberId, raise(horizon, horizons.get(memberId)))
      change({})
    },
  }
}
