import type { ActSummary } from '@telemed/contract/acts'
import { api } from '@telemed/contract/api'
import type { ConversationNaming } from '@telemed/contract/chat'
import type { NotificationView } from '@telemed/contract/notifications'

const { acts, chat, directory, documents, home, networks, notifications, patients } = api

/** The ids of what the reader must still see in order to keep a view, or one row of a list. */
type Grounds = (row: never) => (string | false | null)[]

const itself = ({ id }: { id: string }): string[] => [id]
const nothing = (): string[] => []
const act = ({ id, patient, role }: ActSummary): string[] => (patient || role === 'candidate' ? [id] : [])
const conversation: Grounds = ({ id, patient, actId }: ConversationNaming) => [id, patient && actId]
const notification: Grounds = ({ patient, actId }: NotificationView) => [patient && actId]

/** Only these readings are stored on the device, so nothing is stored that could not be taken back. */
const GROUNDS: Record<string, Grounds> = {
  [home.get.path]: act,
  [acts.list.path]: act,
  [acts.get.path]: act,
  [patients.search.path]: itself,
  [patients.get.path]: itself,
  [documents.list.path]: itself,
  [documents.get.path]: itself,
  [networks.list.path]: itself,
  [networks.get.path]: itself,
  [chat.list.path]: conversation,
  [chat.unread.path]: conversation,
  [chat.get.path]: conversation,
  [notifications.list.path]: notification,
  [notifications.unread.path]: nothing,
  [directory.search.path]: nothing,
}

/** What was typed into a search is never stored. */
export function mayBeStored([path, input]: readonly unknown[]): boolean {
  return String(path) in GROUNDS && !(input as { q?: string }).q
}

export function groundsOf([path]: readonly unknown[], row: unknown): string[] {
  return (GROUNDS[String(path)]?.(row as never) ?? []).filter((id): id is string => !!id)
}
