import { client } from '@/data/client'
import { usePages } from '@/data/read'
import { useRevocation } from '@/data/revocation'
import { useHome } from '@/features/acts/use-home'

/** Keeps each tab's list at hand for when the network goes, whether or not the tab was opened. */
export function OfflineStore(): null {
  useRevocation()
  useHome('todo')
  useHome('waiting')
  usePages(client.patients.search, { q: '', archived: false })
  usePages(client.chat.list, {})
  usePages(client.networks.list, {})
  return null
}
