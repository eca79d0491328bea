import type { LinkingOptions } from '@react-navigation/native'
import Folder from 'lucide-react-native/icons/folder'
import House from 'lucide-react-native/icons/house'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Network from 'lucide-react-native/icons/network'
import type { ComponentType } from 'react'
import { HomeScreen } from '@/screens/home-screen'
import type { Routes, ScreenProps } from '@/screens/routes'
import type { Glyph } from '@/ui/icon'
import { defineTexts } from '@/ui/language'
import { lazy } from '@/ui/lazy'

/** Only Home comes with the app. */
const LATER = {
  Act: lazy(async () => (await import('@/screens/act-screen')).ActScreen),
  Activity: lazy(async () => (await import('@/screens/activity-screen')).ActivityScreen),
  Acts: lazy(async () => (await import('@/screens/acts-screen')).ActsScreen),
  Compare: lazy(async () => (await import('@/screens/compare-screen')).CompareScreen),
  Conversation: lazy(async () => (await import('@/screens/conversation-screen')).ConversationScreen),
  Document: lazy(async () => (await import('@/screens/document-screen')).DocumentScreen),
  EditPatient: lazy(async () => (await import('@/screens/patient-form-screens')).EditPatientScreen),
  ImportPatients: lazy(async () => (await import('@/screens/import-patients-screen')).ImportPatientsScreen),
  Inbox: lazy(async () => (await import('@/screens/inbox-screen')).InboxScreen),
  Messages: lazy(async () => (await import('@/screens/messages-screen')).MessagesScreen),
  Network: lazy(async () => (await import('@/screens/network-screens')).NetworkScreen),
  Networks: lazy(async () => (await import('@/screens/network-screens')).NetworksScreen),
  NewAct: lazy(async () => (await import('@/screens/new-act-screens')).NewActScreen),
  NewAssisted: lazy(async () => (await import('@/screens/new-act-screens')).NewAssistedScreen),
  NewExpertise: lazy(async () => (await import('@/screens/new-act-screens')).NewExpertiseScreen),
  NewNetwork: lazy(async () => (await import('@/screens/network-screens')).NewNetworkScreen),
  NewPatient: lazy(async () => (await import('@/screens/patient-form-screens')).NewPatientScreen),
  NewTeleconsultation: lazy(
    async () => (await import('@/screens/new-act-screens')).NewTeleconsultationScreen,
  ),
  Patient: lazy(async () => (await import('@/screens/patient-screen')).PatientScreen),
  Patients: lazy(async () => (await import('@/screens/patients-screen')).PatientsScreen),
  Profile: lazy(async () => (await import('@/screens/profile-screen')).ProfileScreen),
}

export function prefetchPages(): void {
  for (const page of Object.values(LATER)) page.prefetch()
}

export type TabName = 'home' | 'patients' | 'messages' | 'networks'

interface Tab {
  icon: Glyph
  path: string
  list: ComponentType
  /** The page that its list opens, which needs no Back button while the list is beside it. */
  opens: keyof Routes
}

export const TABS: Record<TabName, Tab> = {
  home: { icon: House, path: '', list: HomeScreen, opens: 'Act' },
  patients: { icon: Folder, path: 'patients', list: LATER.Patients, opens: 'Patient' },
  messages: { icon: MessageSquare, path: 'messages', list: LATER.Messages, opens: 'Conversation' },
  networks: { icon: Network, path: 'networks', list: LATER.Networks, opens: 'Network' },
}

export const useTabTexts = defineTexts<Record<TabName, { label: string; invitation: string }>>({
  home: [
    { label: 'Home', invitation: 'Choose an act to open it here.' },
    { label: 'Accueil', invitation: 'Choisissez un acte pour l’ouvrir ici.' },
  ],
  patients: [
    { label: 'Patients', invitation: 'Choose a patient to open their file here.' },
    { label: 'Patients', invitation: 'Choisissez un patient pour ouvrir son dossier ici.' },
  ],
  messages: [
    { label: 'Messages', invitation: 'Choose a conversation to open it here.' },
    { label: 'Messages', invitation: 'Choisissez une conversation pour l’ouvrir ici.' },
  ],
  networks: [
    { label: 'Networks', invitation: 'Choose a network to open it here.' },
    { label: 'Réseaux', invitation: 'Choisissez un réseau pour l’ouvrir ici.' },
  ],
})

/** Any page can open on any tab. On its own tab it has this address, and on another the tab's name comes first. */
export const PAGES: {
  [Name in keyof Routes]: { tab: TabName; path: string; screen: ComponentType<ScreenProps<Name>> }
} = {
  Act: { tab: 'home', path: 'acts/:actId', screen: LATER.Act },
  Compare: { tab: 'home', path: 'acts/:actId/compare', screen: LATER.Compare },
  Activity: { tab: 'home', path: 'activity', screen: LATER.Activity },
  Acts: { tab: 'home', path: 'acts', screen: LATER.Acts },
  NewAct: { tab: 'home', path: 'new-act', screen: LATER.NewAct },
  NewExpertise: { tab: 'home', path: 'new-act/expertise/:patientId', screen: LATER.NewExpertise },
  NewTeleconsultation: {
    tab: 'home',
    path: 'new-act/teleconsultation/:patientId',
    screen: LATER.NewTeleconsultation,
  },
  NewAssisted: { tab: 'home', path: 'new-act/assisted/:patientId', screen: LATER.NewAssisted },
  Document: { tab: 'home', path: 'documents/:documentId', screen: LATER.Document },
  Inbox: { tab: 'home', path: 'notifications', screen: LATER.Inbox },
  Profile: { tab: 'home', path: 'profile', screen: LATER.Profile },
  Patient: { tab: 'patients', path: 'patients/:patientId', screen: LATER.Patient },
  NewPatient: { tab: 'patients', path: 'patients/new', screen: LATER.NewPatient },
  ImportPatients: { tab: 'patients', path: 'patients/import', screen: LATER.ImportPatients },
  EditPatient: { tab: 'patients', path: 'patients/:patientId/edit', screen: LATER.EditPatient },
  Conversation: { tab: 'messages', path: 'conversations/:conversationId', screen: LATER.Conversation },
  Network: { tab: 'networks', path: 'networks/:networkId', screen: LATER.Network },
  NewNetwork: { tab: 'networks', path: 'networks/new', screen: LATER.NewNetwork },
}

export const LIST_ROUTE = 'List'

function addressesOn(tab: string): Record<string, string> {
  const pages = Object.entries(PAGES).map(([name, page]) => [
    name,
    page.tab === tab ? page.path : `${tab}/${page.path}`,
  ])
  return { [LIST_ROUTE]: TABS[tab as TabName].path, ...Object.fromEntries(pages) }
}

export const ADDRESSES = {
  screens: Object.fromEntries(
    Object.keys(TABS).map((tab) => [tab, { initialRouteName: LIST_ROUTE, screens: addressesOn(tab) }]),
  ),
} as NonNullable<LinkingOptions<object>['config']>
