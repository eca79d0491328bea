import type { Routes } from '@/screens/routes'
import { defineTexts } from '@/ui/language'

/** What a browser's tab and history say. They name the kind of page, and never whom it is about. */
export const usePageTitles = defineTexts<Record<keyof Routes, string>>({
  Act: ['Act', 'Acte'],
  Acts: ['All acts', 'Tous les actes'],
  Activity: ['Activity and billing', 'Activité et facturation'],
  NewAct: ['New act', 'Nouvel acte'],
  Compare: ['Compare images', 'Comparer des images'],
  NewExpertise: ['New tele-expertise', 'Nouvelle téléexpertise'],
  NewTeleconsultation: ['New teleconsultation', 'Nouvelle téléconsultation'],
  NewAssisted: ['New assisted teleconsultation', 'Nouvelle téléconsultation assistée'],
  Patient: ['Patient file', 'Dossier du patient'],
  NewPatient: ['New patient', 'Nouveau patient'],
  ImportPatients: ['Import patients', 'Importer des patients'],
  EditPatient: ['Edit patient', 'Modifier le patient'],
  Document: ['Document', 'Document'],
  Conversation: ['Conversation', 'Conversation'],
  Network: ['Network', 'Réseau'],
  NewNetwork: ['New network', 'Nouveau réseau'],
  Inbox: ['Notifications', 'Notifications'],
  Profile: ['Profile', 'Profil'],
})
