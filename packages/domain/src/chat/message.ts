import { type Instant, MINUTE, msBetween } from '../time'

export const CONVERSATION_KINDS = ['direct', 'network', 'act'] as const
export type ConversationKind = (typeof CONVERSATION_KINDS)[number]

export const MAX_MESSAGE_LENGTH = 4000

export type MessageState = 'queued' | 'sent' | 'delivered' | 'read' | 'failed'

/** How far a member has received and read. Neither ever falls. */
export interface Horizon {
  deliveredSeq: number
  readSeq: number
}

export interface ChatMember extends Horizon {
  id: string
  /** The last message before they joined. They may read earlier ones, but nobody waits for them to. */
  sinceSeq: number
}

export function raise<Held extends Horizon>(
  held: Held,
  { deliveredSeq, readSeq }: Partial<Horizon> = {},
): Held {
  const read = Math.max(held.readSeq, readSeq ?? 0)
  return { ...held, readSeq: read, deliveredSeq: Math.max(held.deliveredSeq, deliveredSeq ?? 0, read) }
}

/** In a group, "delivered" and "read" mean by everyone. */
export function stateOfSent(message: { seq: number; authorId: string }, members: ChatMember[]): MessageState {
  const others = members.filter(({ id, sinceSeq }) => id !== message.authorId && sinceSeq < message.seq)
  if (others.length === 0) return 'sent'
  if (others.every(({ readSeq }) => readSeq >= message.seq)) return 'read'
  return others.every(({ deliveredSeq }) => deliveredSeq >= message.seq) ? 'delivered' : 'sent'
}

/** "BP 180/110 now" misleads if it arrives hours later without its own time. */
export function wasSentLate({ writtenAt, sentAt }: { writtenAt: Instant; sentAt: Instant }): boolean {
  return msBetween(writtenAt, sentAt) >= 2 * MINUTE
}
