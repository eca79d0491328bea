import type { Feature } from '#core/feature'
import { shareAllowances } from './allowance'
import { createConversation } from './create-conversation'
import { getConversation } from './get-conversation'
import { listConversations, listUnread } from './list-conversations'
import { listMessages } from './list-messages'
import { raiseHorizon } from './raise-horizon'
import { searchMessages } from './search-messages'
import { sendMessage } from './send-message'

export const chatFeature: Feature = {
  start: shareAllowances,
  routes: [
    createConversation,
    listConversations,
    listUnread,
    getConversation,
    listMessages,
    searchMessages,
    sendMessage,
    raiseHorizon,
  ],
}
