import type { ActStatus } from '@telemed/domain/acts/act'
import type { ActAuditAction } from '@telemed/domain/audit'
import { defineTexts } from '@/ui/language'

export const useStatusTexts = defineTexts<Record<ActStatus, string>>({
  requested: ['Requested', 'Demandée'],
  accepted: ['Accepted', 'Acceptée'],
  declined: ['Declined', 'Refusée'],
  answered: ['Answered', 'Avis rendu'],
  scheduled: ['Scheduled', 'Planifiée'],
  in_progress: ['In progress', 'En cours'],
  completed: ['Completed', 'Terminée'],
  cancelled: ['Cancelled', 'Annulée'],
  expired: ['Expired', 'Expirée'],
})

export const useAuditTexts = defineTexts<Record<ActAuditAction, string>>({
  created: ['Created', 'Création'],
  viewed: ['Viewed', 'Consultation'],
  accepted: ['Accepted', 'Acceptation'],
  declined: ['Declined', 'Refus'],
  answered: ['Answered', 'Réponse'],
  report_signed: ['Report signed', 'Signature du compte rendu'],
  completed: ['Closed', 'Clôture'],
  cancelled: ['Cancelled', 'Annulation'],
  expired: ['Expired', 'Expiration'],
  rescheduled: ['Rescheduled', 'Report'],
  nurse_invited: ['Nurse invited', 'Invitation d’un(e) infirmier(ère)'],
  code_reissued: ['New code issued', 'Émission d’un nouveau code'],
  guest_arrived: ['Arrived and consented', 'Arrivée et consentement'],
  guest_admitted: ['Patient admitted', 'Admission du patient'],
  joined: ['Joined the call', 'Entrée dans l’appel'],
  left: ['Left', 'Départ'],
  measurements_added: ['Measurements recorded', 'Saisie de constantes'],
  incident: ['Technical incident', 'Incident technique'],
  addendum_added: ['Addendum added', 'Ajout d’un addendum'],
  document_added: ['Document added', 'Ajout d’un document'],
  document_viewed: ['Document viewed', 'Consultation d’un document'],
  document_exported: ['Document exported', 'Export d’un document'],
})

export const useActTexts = defineTexts({
  act: ['Act', 'Acte'],
  newAct: ['New act', 'Nouvel acte'],
  askOpinion: ['Ask for an opinion', 'Demander un avis'],
  patientFile: ['Patient file', 'Dossier du patient'],
  allActs: ['All acts', 'Tous les actes'],
  noActs: ['No acts yet', 'Aucun acte pour l’instant'],
  type: ['Type', 'Type'],
  expertise: ['Tele-expertise', 'Téléexpertise'],
  teleconsultation: ['Teleconsultation', 'Téléconsultation'],
  assisted: ['Assisted teleconsultation', 'Téléconsultation assistée'],
  expertiseHint: ['Ask a colleague’s opinion', 'Demander l’avis d’un confrère'],
  identityWithdrawn: [
    'The patient’s identity and documents are no longer shared with you.',
    'L’identité du patient et ses documents ne sont plus partagés avec vous.',
  ],
  identityOnAcceptance: [
    'The patient’s identity and documents come with acceptance. The first member to accept takes the request.',
    'L’identité du patient et ses documents s’affichent après acceptation. Le premier membre qui accepte prend la demande en charge.',
  ],
  notOffline: ['An act cannot be created without a connection.', 'Il faut une connexion pour créer un acte.'],
  expertOrNetwork: ['Expert or network', 'Expert ou réseau'],
  network: ['Network', 'Réseau'],
  opinionFor: [(name: string) => `Opinion for ${name}`, (name: string) => `Avis pour ${name}`],
  askedOf: [(name: string) => `Asked of ${name}`, (name: string) => `Demandé à ${name}`],
  urgency: ['Urgency', 'Degré d’urgence'],
  routine: ['Routine', 'Standard'],
  routineHint: ['within 7 days', 'sous 7 jours'],
  urgent: ['Urgent', 'Urgent'],
  urgentHint: ['within 24 hours', 'sous 24 heures'],

  due: [(moment: string) => `due ${moment}`, (moment: string) => `échéance ${moment}`],
  expert: ['Expert', 'Expert'],
  requester: ['Requester', 'Requérant'],
  question: ['Question', 'Question'],
  questionHint: [
    (count: number, max: string) => `${count} of ${max} characters, 20 at least`,
    (count: number, max: string) => `${count} caractères sur ${max}, 20 au moins`,
  ],
  documents: [
    (count: number, max: number) => `Documents · ${count} of ${max}`,
    (count: number, max: number) => `Documents · ${count} sur ${max}`,
  ],
  fromFile: ['From the patient’s file', 'Depuis le dossier du patient'],
  nothingInFile: [
    'The file holds no other document of yours.',
    'Le dossier ne contient aucun autre document de votre part.',
  ],
  uploadsUnsettled: [
    'Wait for the uploads, or retry or remove those that failed.',
    'Attendez la fin des envois, ou relancez ou retirez ceux qui ont échoué.',
  ],
  consentLabel: ['The patient consents to this request', 'Le patient consent à cette demande'],
  notForEmergencies: [
    'Not for emergencies: if life is at risk, call 15 or 112.',
    'Ne convient pas aux urgences vitales : appelez le 15 ou le 112.',
  ],
  send: ['Send request', 'Envoyer la demande'],
  discardDraft: ['Discard draft', 'Supprimer le brouillon'],
  discardTitle: ['Discard this draft?', 'Supprimer ce brouillon ?'],
  discardText: ['What you wrote cannot be brought back.', 'Votre texte ne pourra pas être récupéré.'],
  participants: ['Participants', 'Participants'],
  consent: ['Patient’s consent', 'Consentement du patient'],

  recorded: [(moment: string) => `Recorded ${moment}`, (moment: string) => `Recueilli le ${moment}`],
  auditTrail: ['Audit trail', 'Journal d’audit'],
  events: [
    (count: number) => `${count} event${count > 1 ? 's' : ''}`,
    (count: number) => `${count} événement${count > 1 ? 's' : ''}`,
  ],
  automatic: ['Automatic', 'Automatique'],
})

export const useReportTexts = defineTexts({
  opinion: ['Opinion', 'Avis'],
  yourOpinion: ['Your opinion', 'Votre avis'],
  about: [(patient: string) => `About ${patient}`, (patient: string) => `Concernant ${patient}`],
  signed: [(moment: string) => `Signed ${moment}`, (moment: string) => `Signé le ${moment}`],
  addendum: ['Addendum', 'Addendum'],
  addAddendum: ['Add an addendum', 'Ajouter un addendum'],
  cutShort: [
    'The act closed before you sent this. You can still send it as an addendum.',
    'L’acte a été clos avant l’envoi de ce texte. Vous pouvez encore l’envoyer en addendum.',
  ],
  sendAnswer: ['Sign and send', 'Signer et envoyer'],
  sendAddendum: ['Sign addendum', 'Signer l’addendum'],
  signTitle: [
    (patient: string) => `Sign this text about ${patient}?`,
    (patient: string) => `Signer ce texte concernant ${patient} ?`,
  ],
  thePatient: ['the patient', 'le patient'],
  signText: [
    'Once signed it cannot be changed. Later additions go in as addenda.',
    'Une fois signé, il ne peut plus être modifié. Les ajouts ultérieurs se font par addendum.',
  ],
  sign: ['Sign', 'Signer'],
  saved: ['Draft saved', 'Brouillon enregistré'],
  saving: ['Saving draft…', 'Enregistrement du brouillon…'],
  onDeviceOnly: ['Draft kept on this device only', 'Brouillon conservé sur cet appareil seulement'],
})
