import { defineTexts } from '@/ui/language'

export const useOperatorTexts = defineTexts({
  professionals: ['Professionals', 'Professionnels'],
  search: ['Search by name, ID or e-mail', 'Rechercher par nom, RPPS ou e-mail'],
  group: ['Status', 'Statut'],
  waiting: ['To review', 'À examiner'],
  pending: ['Pending', 'En attente'],
  verified: ['Verified', 'Vérifié'],
  suspended: ['Suspended', 'Suspendu'],
  reinstated: ['Reinstated', 'Rétabli'],
  identity_approved: ['Change approved', 'Modification acceptée'],
  identity_rejected: ['Change rejected', 'Modification refusée'],
  registered: ['Registered', 'Inscription'],
  nobody: ['Nobody here', 'Personne dans cette liste'],
  emailConfirmed: ['E-mail confirmed', 'E-mail confirmé'],
  emailUnconfirmed: ['E-mail not confirmed', 'E-mail non confirmé'],
  idFailsCheck: ['ID fails its check digit', 'Clé du RPPS incorrecte'],
  asksToBecome: ['Asks to change to', 'Demande à devenir'],
  verify: ['Verify', 'Vérifier'],
  suspend: ['Suspend', 'Suspendre'],
  reinstate: ['Reinstate', 'Rétablir'],
  approveIdentity: ['Approve change', 'Accepter la modification'],
  rejectIdentity: ['Reject change', 'Refuser la modification'],
  verifyText: [
    'Check this ID in the national directory first. Once verified, they can ask and answer colleagues.',
    'Contrôlez d’abord ce numéro dans l’annuaire santé. Une fois vérifiée, cette personne pourra solliciter ses confrères et leur répondre.',
  ],
  suspendText: [
    'They lose access at once. The requests that wait for them are declined, and their scheduled consultations cancelled.',
    'Cette personne perd aussitôt son accès. Les demandes qui l’attendent sont refusées, et ses consultations planifiées annulées.',
  ],
})
