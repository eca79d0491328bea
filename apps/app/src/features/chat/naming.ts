import type { ConversationNaming } from '@telemed/contract/chat'
import { displayName } from '@telemed/domain/accounts/professional'
import type { ConversationKind } from '@telemed/domain/chat/message'
import Network from 'lucide-react-native/icons/network'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import User from 'lucide-react-native/icons/user'
import type { Glyph } from '@/ui/icon'
import { patientName } from '../patients/naming'

export const KIND_GLYPHS: Record<ConversationKind, Glyph> = {
  direct: User,
  network: Network,
  act: Stethoscope,
}

/** The network, the act's patient, or the colleague. */
export function conversationName({ networkName, patient, other }: ConversationNaming): string {
  return networkName ?? (patient ? patientName(patient) : other ? displayName(other) : '')
}

/** Two acts may be about one patient, so a list also names the colleague. */
export function fullConversationName(conversation: ConversationNaming): string {
  const { patient, other } = conversation
  return patient && other ? `${patientName(patient)} · ${displayName(other)}` : conversationName(conversation)
}
