import { chat } from '@telemed/contract/chat'
import { query } from '#core/route'
import { presentConversation } from './present'

export const getConversation = query(chat.get, (ctx, { conversationId }) =>
  presentConversation(ctx, conversationId),
)
