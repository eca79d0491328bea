import type { AccessAction } from '@telemed/domain/records'
import { defineTexts } from '@/ui/language'

export const useExportTexts = defineTexts({
  section: ['Export this act', 'Exporter cet acte'],
  formats: [
    'PDF is a letter to print or file. FHIR is for other medical software.',
    'Le PDF est un courrier à imprimer ou à classer. Le format FHIR est destiné aux autres logiciels médicaux.',
  ],
  pdfTitle: ['Export this act as a PDF?', 'Exporter cet acte en PDF ?'],
  fhirTitle: ['Export this act and its documents as FHIR?', 'Exporter cet acte et ses documents en FHIR ?'],
  archiveTitle: ['Export the whole file?', 'Exporter le dossier complet ?'],
  leaves: [
    'The copy leaves Telemed and is no longer protected by it. The export is recorded in the audit trail.',
    'La copie quitte Telemed et n’en a plus la protection. L’export est inscrit au journal d’audit.',
  ],
  lostTitle: ['A document cannot be read', 'Un document est illisible'],
  lostText: [
    'You can export the rest, and the copy will say what is missing. Ask the operator to restore the document.',
    'Vous pouvez exporter le reste : la copie indiquera ce qui manque. Demandez à l’opérateur de restaurer le document.',
  ],
  exportWithout: ['Export the rest', 'Exporter le reste'],
  export: ['Export', 'Exporter'],
  exportFile: ['Export the file', 'Exporter le dossier'],
  archiveHolds: [
    'One ZIP with a summary, every act and every document.',
    'Un fichier ZIP avec une synthèse, tous les actes et tous les documents.',
  ],
  offline: ['Exporting needs a connection.', 'Il faut une connexion pour exporter.'],
  exporting: ['Preparing the export…', 'Préparation de l’export…'],
  notExported: ['Not exported', 'Non exporté'],
  cut: [
    'The transfer stopped before its end, so nothing was saved. If it happens again, a document may be damaged: tell the operator.',
    'Le transfert s’est interrompu : rien n’a été enregistré. Si cela se reproduit, un document est peut-être endommagé : prévenez l’opérateur.',
  ],
  refused: [
    'This device could not take the file. Check that it has free space.',
    'Cet appareil n’a pas pu recevoir le fichier. Vérifiez qu’il lui reste de l’espace.',
  ],
  accessLog: ['Who opened this file', 'Qui a consulté ce dossier'],
  nobody: ['Nobody has opened it yet.', 'Personne ne l’a encore consulté.'],
  member: ['A member of the network', 'Un membre du réseau'],
  deletedDocument: ['a deleted document', 'un document supprimé'],
  actOf: [
    (type: string, date: string) => `${type} of ${date}`,
    (type: string, date: string) => `${type} du ${date}`,
  ],
})

/** Each takes the name of the document, if there is one. */
export const useAccessTexts = defineTexts<Record<AccessAction, (document: string) => string>>({
  patient_viewed: [() => 'opened the file', () => 'a ouvert le dossier'],
  viewed: [() => 'opened an act', () => 'a ouvert un acte'],
  joined: [() => 'joined a call', () => 'a rejoint un appel'],
  document_viewed: [(name) => `opened ${name}`, (name) => `a ouvert ${name}`],
  document_shared: [
    (name) => `shared ${name} in a chat`,
    (name) => `a partagé ${name} dans une conversation`,
  ],
  document_exported: [(name) => `exported ${name}`, (name) => `a exporté ${name}`],
  pdf_exported: [() => 'exported an act as PDF', () => 'a exporté un acte en PDF'],
  fhir_exported: [() => 'exported an act as FHIR', () => 'a exporté un acte en FHIR'],
  file_exported: [() => 'exported the whole file', () => 'a exporté le dossier complet'],
})
