import type { LinkingOptions } from '@react-navigation/native'
import Folder from 'lucide-react-native/icons/folder'
import House from 'lucide-react-native/icons/house'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Network from 'lucide-react-native/icons/network'
import type { ComponentType } from 'react'
import { ActScreen } from '@/screens/act-screen'
import { ActsScreen } from '@/screens/acts-screen'
import { ConversationScreen } from '@/screens/conversation-screen'
import { DocumentScreen } from '@/screens/document-screen'
import { HomeScreen } from '@/screens/home-screen'
import { InboxScreen } from '@/screens/inbox-screen'
import { MessagesScreen } from '@/screens/messages-screen'
import {
  NewActScreen,
  NewAssistedScreen,
  NewExpertiseScreen,
  NewTeleconsultationScreen,
} from '@/screens/new-act-screens'
import { EditPatientScreen, NewPatientScreen } from '@/screens/patient-form-screens'
import { PatientScreen } from '@/screens/patient-screen'
import { PatientsScreen } from '@/screens/patients-screen'
import { ProfileScreen } from '@/screens/profile-screen'
import type { Routes, ScreenProps } from '@/screens/routes'
import type { Glyph } from '@/ui/icon'
import { defineTexts } from '@/ui/language'
import { lazyScreen } from './lazy-screen'

const networkScreens = () => import('@/screens/network-screens')
const NetworksScreen = lazyScreen(async () => (await networkScreens()).NetworksScreen)
const NetworkScreen = lazyScreen(async () => (await networkScreens()).NetworkScreen)
const NewNetworkScreen = lazyScreen(async () => (await networkScreens()).NewNetworkScreen)

const ActivityScreen = lazyScreen(async () => (await import('@/screens/activity-screen')).ActivityScreen)
const CompareScreen = lazyScreen(async () => (await import('@/screens/compare-screen')).CompareScreen)
const ImportPatientsScreen = lazyScreen(
  async () => (await import('@/screens/import-patients-screen')).ImportPatientsScreen,
)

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
  patients: { icon: Folder, path: 'patients', list: PatientsScreen, opens: 'Patient' },
  messages: { icon: MessageSquare, path: 'messages', list: MessagesScreen, opens: 'Conversation' },
  networks: { icon: Network, path: 'networks', list: NetworksScreen, opens: 'Network' },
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
  Act: { tab: 'home', path: 'acts/:actId', screen: ActScreen },
  Compare: { tab: 'home', path: 'acts/:actId/compare', screen: CompareScreen },
  Activity: { tab: 'home', path: 'activity', screen: ActivityScreen },
  Acts: { tab: 'home', path: 'acts', screen: ActsScreen },
  NewAct: { tab: 'home', path: 'new-act', screen: NewActScreen },
  NewExpertise: { tab: 'home', path: 'new-act/expertise/:patientId', screen: NewExpertiseScreen },
  NewTeleconsultation: {
    tab: 'home',
    path: 'new-act/teleconsultation/:patientId',
    screen: NewTeleconsultationScreen,
  },
  NewAssisted: { tab: 'home', path: 'new-act/assisted/:patientId', screen: NewAssistedScreen },
  Document: { tab: 'home', path: 'documents/:documentId', screen: DocumentScreen },
  Inbox: { tab: 'home', path: 'notifications', screen: InboxScreen },
  Profile: { tab: 'home', path: 'profile', screen: ProfileScreen },
  Patient: { tab: 'patients', path: 'patients/:patientId', screen: PatientScreen },
  NewPatient: { tab: 'patients', path: 'patients/new', screen: NewPatientScreen },
  ImportPatients: { tab: 'patients', path: 'patients/import', screen: ImportPatientsScreen },
  EditPatient: { tab: 'patients', path: 'patients/:patientId/edit', screen: EditPatientScreen },
  Conversation: { tab: 'messages', path: 'conversations/:conversationId', screen: ConversationScreen },
  Network: { tab: 'networks', path: 'networks/:networkId', screen: NetworkScreen },
  NewNetwork: { tab: 'networks', path: 'networks/new', screen: NewNetworkScreen },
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
