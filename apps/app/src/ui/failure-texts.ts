import type { FailureCode } from '@telemed/client/result'
import type { FieldProblem } from '@telemed/contract/validate'
import { defineTexts } from './language'

export const useFailureTexts = defineTexts<Record<FailureCode, string>>({
  unreachable: [
    'The server cannot be reached. Check your connection.',
    'Le serveur est injoignable. Vérifiez votre connexion.',
  ],
  server_error: ['The server had a problem.', 'Le serveur a rencontré un problème.'],
  database_unavailable: [
    'The service is unavailable for the moment.',
    'Le service est momentanément indisponible.',
  ],
  store_unavailable: [
    'Documents are unavailable for the moment.',
    'Les documents sont momentanément indisponibles.',
  ],
  storage_full: [
    'The server has no room left. Tell its operator.',
    'Le serveur n’a plus d’espace libre. Prévenez l’opérateur.',
  ],
  invalid: ['Some of the information is not valid.', 'Certaines informations ne sont pas valides.'],
  file_empty: ['The file is empty.', 'Le fichier est vide.'],
  file_damaged: ['The file is damaged or incomplete.', 'Le fichier est endommagé ou incomplet.'],
  file_too_large: ['The file is larger than 20 MB.', 'Le fichier dépasse 20 Mo.'],
  file_type: [
    'Only JPEG, PNG, HEIC and PDF files are accepted.',
    'Seuls les fichiers JPEG, PNG, HEIC et PDF sont acceptés.',
  ],
  list_too_long: [
    'The list is too large: 100,000 rows and 256 columns at most. Split it.',
    'La liste est trop grande : 100 000 lignes et 256 colonnes au plus. Scindez-la.',
  ],
  list_type: ['This is neither a CSV nor an .xlsx file.', 'Ce fichier n’est ni un CSV ni un .xlsx.'],
  list_is_xls: [
    'This is an old format, such as .xls. Save it as .xlsx or CSV.',
    'Ce format est ancien (.xls). Enregistrez le fichier en .xlsx ou en CSV.',
  ],
  list_is_ods: [
    'This is an .ods file. Save it as .xlsx or CSV.',
    'Ce fichier est un .ods. Enregistrez-le en .xlsx ou en CSV.',
  ],
  list_is_pdf: [
    'This is a PDF. Export the list as .xlsx or CSV.',
    'Ce fichier est un PDF. Exportez la liste en .xlsx ou en CSV.',
  ],
  list_locked: [
    'The file has a password. Save a copy without one.',
    'Le fichier est protégé par un mot de passe. Enregistrez-en une copie qui ne l’est pas.',
  ],
  too_many_pixels: [
    'The image has too many pixels. Save a smaller copy.',
    'L’image compte trop de pixels. Enregistrez une copie plus petite.',
  ],
  link_expired: ['This link has expired or was already used.', 'Ce lien a expiré ou a déjà été utilisé.'],
  signed_out: ['You are signed out.', 'Votre session est terminée.'],
  wrong_credentials: ['Wrong e-mail address or password.', 'Adresse e-mail ou mot de passe incorrect.'],
  code_required: ['Enter your code.', 'Saisissez votre code.'],
  wrong_code: ['This code is wrong or was already used.', 'Ce code est incorrect ou a déjà servi.'],
  second_factor_required: [
    'Set up two-step verification first.',
    'Activez d’abord la double authentification.',
  ],
  no_second_factor: ['Two-step verification is off.', 'La double authentification est désactivée.'],
  setup_expired: ['This took too long. Start again.', 'Le délai est dépassé. Recommencez.'],
  not_allowed: ['Your account may not do this.', 'Votre compte ne permet pas cette action.'],
  not_verified: ['Your account has not been verified yet.', 'Votre compte n’a pas encore été vérifié.'],
  suspended: ['Your account is suspended.', 'Votre compte est suspendu.'],
  not_your_role: ['Your role does not allow this.', 'Votre rôle ne permet pas cette action.'],
  wrong_origin: [
    'This is not the address of the Telemed server.',
    'Cette adresse n’est pas celle du serveur Telemed.',
  ],
  not_found: [
    'It no longer exists, or you no longer have access to it.',
    'Cet élément n’existe plus, ou vous n’y avez plus accès.',
  ],
  already_replied: ['This question already has a reply.', 'Cette question a déjà reçu une réponse.'],
  awaiting_reply: [
    'Your last question has no reply yet.',
    'Votre dernière question est encore sans réponse.',
  ],
  follow_up_date: [
    'Choose a follow-up date from today to ten years ahead.',
    'Choisissez une date de suivi entre aujourd’hui et dans dix ans.',
  ],
  no_follow_up: ['The answer asks for no follow-up.', 'L’avis ne prévoit pas de suivi.'],
  too_many_inquiries: [
    'You have asked 20 times already. Write a message instead.',
    'Vous avez déjà posé 20 questions. Écrivez plutôt un message.',
  ],
  too_many_templates: [
    'You have 100 templates. Delete one first.',
    'Vous avez 100 modèles. Supprimez-en un d’abord.',
  ],
  act_closed: ['The act is closed.', 'L’acte est clôturé.'],
  act_expired: ['The act has expired.', 'L’acte a expiré.'],
  act_open: ['The act is still open.', 'L’acte est encore en cours.'],
  already_answered: ['The request already has an answer.', 'La demande a déjà reçu une réponse.'],
  already_taken: ['Already taken', 'Déjà prise en charge'],
  document_shared: [
    'A document that was shared cannot be deleted.',
    'Un document partagé ne peut pas être supprimé.',
  ],
  edit_conflict: [
    'This was changed elsewhere in the meantime.',
    'Ces informations ont été modifiées ailleurs entre-temps.',
  ],
  email_taken: [
    'An account already uses this e-mail address.',
    'Un compte utilise déjà cette adresse e-mail.',
  ],
  expert_unavailable: [
    'This expert no longer accepts requests. Choose another.',
    'Cet expert n’accepte plus de demandes. Choisissez-en un autre.',
  ],
  id_conflict: [
    'An earlier version was already saved, so these changes were not.',
    'Une version précédente a déjà été enregistrée : ces modifications ne l’ont pas été.',
  ],
  hand_over_first: [
    'Hand the network to a member before you leave.',
    'Confiez le réseau à un membre avant de le quitter.',
  ],
  network_empty: ['Nobody else is in this network.', 'Ce réseau ne compte aucun autre membre.'],
  network_full: ['A network has at most 500 members.', 'Un réseau compte au plus 500 membres.'],
  nobody_to_write_to: ['No colleague takes part in this act.', 'Aucun collègue ne participe à cet acte.'],
  not_a_member: ['This person is not a member of the network.', 'Cette personne n’est pas membre du réseau.'],
  not_a_network: [
    'Nobody can be added to this conversation.',
    'Personne ne peut être ajouté à cette conversation.',
  ],
  act_cancelled: ['The appointment was cancelled.', 'Le rendez-vous a été annulé.'],
  already_started: ['The consultation has started.', 'La consultation a commencé.'],
  code_expired: ['This code has expired.', 'Ce code a expiré.'],
  code_in_use: ['This code is in use on another device.', 'Ce code est utilisé sur un autre appareil.'],
  code_replaced: ['This code was replaced by a new one.', 'Ce code a été remplacé par un nouveau.'],
  guest_gone: ['The patient is no longer waiting.', 'Le patient n’attend plus.'],
  in_the_past: ['That time has passed.', 'Cet horaire est passé.'],
  not_admitted: ['You have not been let in yet.', 'On ne vous a pas encore fait entrer.'],
  not_started: ['The consultation has not started.', 'La consultation n’a pas commencé.'],
  nurse_unconfirmed: ['Waiting for nurse confirmation', 'En attente de la confirmation de l’IDE'],
  report_required: ['Write the report to close the act.', 'Rédigez le compte rendu pour clôturer l’acte.'],
  room_full: ['The call is full.', 'L’appel est complet.'],
  too_early: ['It is too early to join.', 'Il est trop tôt pour rejoindre l’appel.'],
  too_far_ahead: ['Choose a date within a year.', 'Choisissez une date dans les douze prochains mois.'],
  not_answered: ['The request has no answer yet.', 'La demande n’a pas encore de réponse.'],
  no_report: ['The act has no signed report.', 'L’acte n’a pas de compte rendu signé.'],
  document_unreadable: [
    'A document cannot be read. Ask the operator to restore it.',
    'Un document est illisible. Demandez à l’opérateur de le restaurer.',
  ],
  other_patient: ['The document belongs to another patient.', 'Ce document appartient à un autre patient.'],
  patient_archived: [
    'The file is archived. Restore it to start an act.',
    'Le dossier est archivé. Restaurez-le pour démarrer un acte.',
  ],
  patient_has_acts: [
    'A file with acts can only be archived.',
    'Un dossier qui contient des actes peut seulement être archivé.',
  ],
  shared_device: [
    'A shared computer gets no notifications.',
    'Un ordinateur partagé ne reçoit pas de notifications.',
  ],
  unknown_push_service: [
    'This browser’s notification service is not supported.',
    'Le service de notification de ce navigateur n’est pas pris en charge.',
  ],
  professional_id_taken: [
    'Another verified account has this professional ID.',
    'Un autre compte vérifié porte ce numéro RPPS.',
  ],
  request_to_self: [
    'You cannot send a request to yourself.',
    'Vous ne pouvez pas vous adresser une demande.',
  ],
  too_many_documents: ['An act holds at most 10 documents.', 'Un acte contient au plus 10 documents.'],
  directory_smaller: ['The new directory is too small.', 'Le nouvel annuaire est trop petit.'],
  parts_missing: ['The import is incomplete.', 'L’import est incomplet.'],
  wrong_account_status: [
    'The status of the account does not allow this.',
    'Le statut du compte ne permet pas cette action.',
  ],
  too_large: ['The text is too long.', 'Le texte est trop long.'],
  not_json: ['The request could not be read.', 'La requête est illisible.'],
  locked: [
    'Too many failed attempts. Try again in 15 minutes or reset your password.',
    'Trop de tentatives infructueuses. Réessayez dans 15 minutes ou réinitialisez votre mot de passe.',
  ],
  too_fast: ['Too many requests. Try again later.', 'Trop de requêtes. Réessayez plus tard.'],
})

const useProblemTexts = defineTexts<Record<FieldProblem['code'], string>>({
  required: ['This is required.', 'Ce champ est obligatoire.'],
  wrong_type: ['This is not valid.', 'Cette valeur n’est pas valide.'],
  too_short: ['Enter at least # characters.', 'Saisissez au moins # caractères.'],
  too_long: ['Enter at most # characters.', 'Saisissez au plus # caractères.'],
  too_many: ['Choose at most #.', 'Choisissez-en au plus #.'],
  out_of_range: ['This is outside the possible range.', 'Cette valeur est hors des limites possibles.'],
  bad_character: [
    'This holds an invisible character. Type it again.',
    'Ce texte contient un caractère invisible. Saisissez-le à nouveau.',
  ],
  not_a_choice: ['Choose one.', 'Faites un choix.'],
  not_an_id: ['Choose one.', 'Faites un choix.'],
  not_an_email: ['Enter an address such as name@example.org.', 'Saisissez une adresse comme nom@exemple.fr.'],
  not_a_date: [
    'Enter day, month and a four-digit year, such as 24/03/1952.',
    'Saisissez le jour, le mois et l’année sur quatre chiffres, par exemple 24/03/1952.',
  ],
  not_an_instant: ['Enter a date and a time.', 'Saisissez une date et une heure.'],
  one_only: ['Choose only one.', 'N’en choisissez qu’un.'],
  not_a_code: ['The code has 8 letters and numbers.', 'Le code compte 8 lettres et chiffres.'],
  not_a_phone: [
    'Enter a phone number, such as 06 39 98 12 34.',
    'Saisissez un numéro de téléphone, par exemple 06 39 98 12 34.',
  ],
  not_a_professional_id: ['The ID has 11 digits.', 'Le numéro RPPS compte 11 chiffres.'],
  not_an_insurance_number: [
    'The number has 15 characters, its key included.',
    'Le numéro compte 15 caractères, clé comprise.',
  ],
  in_the_future: ['This date is in the future.', 'Cette date est dans le futur.'],
  has_passed: ['This date has passed.', 'Cette date est passée.'],
  before_start: ['The last day is before the first.', 'Le dernier jour précède le premier.'],
  must_be_ticked: ['Tick this to go on.', 'Cochez cette case pour continuer.'],
  common_password: [
    'This password is too common. Try a few unrelated words.',
    'Ce mot de passe est trop courant. Essayez plusieurs mots sans rapport.',
  ],
  wrong_code: [
    'This code is wrong. Check that your phone’s clock is right.',
    'Ce code est incorrect. Vérifiez que votre téléphone est à l’heure.',
  ],
  not_a_factor_code: [
    'A code has 6 digits, and a recovery code 16 characters.',
    'Un code compte 6 chiffres, et un code de secours 16 caractères.',
  ],
  wrong_password: ['This is not your current password.', 'Ce n’est pas votre mot de passe actuel.'],
})

export function useProblemText(problem: FieldProblem | undefined): string | undefined {
  const texts = useProblemTexts()
  return problem && texts[problem.code].replace('#', String(problem.limit))
}
