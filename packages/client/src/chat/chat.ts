import { MESSAGES_A_PAGE, type MessageView } from '@telemed/contract/chat'
import type { DocumentSummary } from '@telemed/contract/documents'
import type { Hint, ServerFrame } from '@telemed/contract/socket'
import type { Instant } from '@telemed/domain/time'
import type { Client } from '../client'
import type { SocketCall } from '../socket'
import { createReceipts } from './receipts'
import { createSendQueue, type QueueStorage, type SendQueue } from './send-queue'
import { createThread, type Thread, type ThreadContent } from './thread'

/** The end of each conversation that was opened, for reading offline. */
export interface ThreadCache {
  read(conversationId: string): ThreadContent | undefined
  /** Undefined removes it. */
  write(conversationId: string, content: ThreadContent | undefined): void
}

export interface ChatOptions {
  me: string
  client: Client
  call: SocketCall
  queueStorage: QueueStorage
  threadCache: ThreadCache
  now(): Instant
  newId(): string
  /** The list of conversations or an unread count may have changed. */
  onListChange(): void
}

export interface Chat {
  queue: SendQueue
  /** Says whether the message is safely queued. */
  send(conversationId: string, body: string, document?: DocumentSummary): boolean
  thread(conversationId: string): Thread
  /** Keeps a thread up to date, across reconnections, until the returned function is called. */
  watch(conversationId: string): () => void
  markRead(conversationId: string, readSeq: number): void
  /** Drops all that is held of a conversation that the reader has lost. */
  forget(conversationId: string): void
  /** Give it every frame of the socket. */
  onFrame(frame: ServerFrame): void
  close(): void
}

export function createChat(options: ChatOptions): Chat {
  const { me, client, call, threadCache, onListChange } = options
  const threads = new Map<string, Thread>()
  const watched: string[] = []
  let closed = false
  const receipts = createReceipts(client, call)
  const queue = createSendQueue(options.queueStorage, call, receive)

  function thread(conversationId: string): Thread {
    const known = threads.get(conversationId)
    if (known) return known

    const made = createThread(client, conversationId, threadCache.read(conversationId))
    made.subscribe(() => {
      // A late answer must not refill a cache that signing out has wiped.
      if (closed) return
      const { conversation, messages, isAtLatest } = made.get()
      if (conversation === null) threadCache.write(conversationId, undefined)
      else if (conversation && isAtLatest)
        threadCache.write(conversationId, { conversation, messages: messages.slice(-MESSAGES_A_PAGE) })
    })
    threads.set(conversationId, made)
    return made
  }

  function receive(message: MessageView): void {
    threads.get(message.conversationId)?.receive(message)
    // Our own message may arrive before its acknowledgement, or without it, or from another tab.
    if (message.authorId === me) queue.remove(message.id)
    else receipts.note(message.conversationId, { deliveredSeq: message.seq })
    onListChange()
  }

  function onHint({ kind, id = '' }: Hint): void {
    if (kind === 'act') {
      // Who is in the conversation of an act follows from the act's state.
      for (const one of threads.values()) if (one.get().conversation?.actId === id) void one.sync()
    } else if (kind === 'conversation' || kind === 'messages') {
      void threads.get(id)?.sync()
      if (kind === 'messages') void receipts.noteWaiting()
    } else return
    onListChange()
  }

  function onFrame(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      queue.drain()
      void receipts.flush()
      void receipts.noteWaiting()
      for (const conversationId of watched) void thread(conversationId).sync()
    } else if (frame.type === 'pong') {
      // What failed while the socket stayed up has no reconnection to wait for.
      void receipts.flush()
      for (const one of watched.map(thread)) if (one.get().failure) void one.sync()
    } else if (frame.type === 'messageAdded') {
      receive(frame.message)
    } else if (frame.type === 'horizon') {
      threads.get(frame.conversationId)?.receiveHorizon(frame.memberId, frame.horizon)
      if (frame.memberId === me) onListChange()
    } else if (frame.type === 'hint') {
      onHint(frame)
    }
  }

  return {
    queue,
    thread,
    onFrame,
    close() {
      closed = true
      queue.close()
    },
    send: (conversationId, body, document) =>
      queue.add({
        id: options.newId(),
        conversationId,
        body,
        document: document ?? null,
        writtenAt: options.now(),
      }),
    watch(conversationId) {
      watched.push(conversationId)
      void thread(conversationId).sync()
      return () => void watched.splice(watched.indexOf(conversationId), 1)
    },
    markRead: (conversationId, readSeq) => receipts.note(conversationId, { readSeq }),
    forget(conversationId) {
      threads.get(conversationId)?.forget()
      threadCache.write(conversationId, undefined)
    },
  }
}
