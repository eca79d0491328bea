import type { Feature } from '#core/feature'
import { checkCache } from './check-cache'
import { getHome } from './get-home'
import { listNotifications } from './list-notifications'
import { countUnread, markRead } from './read-notifications'

export const homeFeature: Feature = {
  routes: [getHome, listNotifications, countUnread, markRead, checkCache],
}
