import { defineTexts } from '@/ui/language'

export const useServerTexts = defineTexts({
  title: ['Connect to your organisation', 'Connectez-vous à votre structure'],
  intro: [
    'Enter the address at which Telemed opens in a browser. Patients will find it in their invitation, and can paste its whole link.',
    'Saisissez l’adresse à laquelle Telemed s’ouvre dans un navigateur. Les patients la trouvent dans leur invitation, et peuvent en coller le lien entier.',
  ],
  address: ['Server address', 'Adresse du serveur'],
  example: ['For example telemed.example.org', 'Par exemple telemed.example.org'],
  proceed: ['Continue', 'Continuer'],
  server: [(host: string) => `Server: ${host}`, (host: string) => `Serveur : ${host}`],
  change: ['Change server', 'Changer de serveur'],
  wipes: [
    'Changing server signs you out, and deletes what Telemed holds on this phone, including unsent messages and drafts.',
    'Changer de serveur vous déconnecte et efface ce que Telemed conserve sur ce téléphone, y compris les messages non envoyés et les brouillons.',
  ],
  foreignTitle: ['This link is for another server', 'Ce lien concerne un autre serveur'],
  foreign: [
    (theirs: string, ours: string) => `It is for ${theirs}, and this app is connected to ${ours}.`,
    (theirs: string, ours: string) => `Il concerne ${theirs}, alors que l’application est reliée à ${ours}.`,
  ],
  beware: [
    'Only change to a server that you know: it will receive any password that you type.',
    'Ne choisissez qu’un serveur que vous connaissez : il recevra tout mot de passe que vous saisirez.',
  ],
  useBrowser: ['Open the link in a browser instead.', 'Ouvrez plutôt ce lien dans un navigateur.'],
  stay: ['Stay here', 'Rester ici'],
  empty: ['Enter the server’s address.', 'Saisissez l’adresse du serveur.'],
  malformed: [
    'This is not a web address. It looks like telemed.example.org, with no @ and no accents.',
    'Ce n’est pas une adresse web. Elle ressemble à telemed.example.org, sans @ ni accent.',
  ],
  insecure: [
    'This address is not encrypted. Use the one that starts with https://.',
    'Cette adresse n’est pas chiffrée. Utilisez celle qui commence par https://.',
  ],
  unreachable: [
    'No server with a valid certificate answers there. Check the address and your connection.',
    'Aucun serveur doté d’un certificat valide ne répond. Vérifiez l’adresse et votre connexion.',
  ],
  notTelemed: [
    'A site answers there, but it is not Telemed. Check the address.',
    'Un site répond à cette adresse, mais ce n’est pas Telemed. Vérifiez l’adresse.',
  ],
})
