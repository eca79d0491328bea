import type { ConversationKind } from '@telemed/domain/chat/message'
import type { Instant } from '@telemed/domain/time'
import type { Generated } from 'kysely'

export interface ChatTables {
  networks: {
    id: string
    ownerId: string
    name: string
    description: string
    requestGuidance: Generated<string>
    isAdviceLine: Generated<boolean>
    sortKey: string
    createdAt: Instant
  }
  formerNetworkNames: { networkId: string; seq: Generated<number>; name: string; renamedAt: Instant }
  networkMembers: { networkId: string; professionalId: string; sinceSeq: number; seq: Generated<number> }
  conversations: {
    id: string
    kind: ConversationKind
    networkId: string | null
    actId: string | null
    /** The pair of a direct conversation, the lower id first. */
    firstId: string | null
    secondId: string | null
    lastSeq: Generated<number>
    lastMessageAt: Instant
  }
  messages: {
    conversationId: string
    seq: number
    id: string
    authorId: string
    body: string
    documentId: string | null
    searchKey: string
    writtenAt: Instant
    sentAt: Instant
  }
  horizons: { conversationId: string; memberId: string; deliveredSeq: number; readSeq: number }
}
