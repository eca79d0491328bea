import { à } from '@telemed/domain/french'
import { defineTexts } from '@/ui/language'

export const useNetworkTexts = defineTexts({
  networks: ['Networks', 'Réseaux'],
  network: ['Network', 'Réseau'],
  newNetwork: ['New network', 'Nouveau réseau'],
  empty: ['No networks yet', 'Aucun réseau pour l’instant'],
  emptyHelp: [
    'A network is a group of colleagues with a shared channel. You can ask all of them for an opinion at once.',
    'Un réseau réunit des collègues autour d’un canal commun. Vous pouvez leur demander un avis à tous en une fois.',
  ],
  start: ['Create a network', 'Créer un réseau'],
  create: ['Create network', 'Créer le réseau'],
  name: ['Name', 'Nom'],
  description: ['Description', 'Description'],
  members: ['Members', 'Membres'],
  membersHelp: [
    'They join at once, are notified, and can read everything in the channel.',
    'Ils rejoignent aussitôt le réseau, en sont prévenus et peuvent lire tout le canal.',
  ],
  openChannel: ['Open channel', 'Ouvrir le canal'],
  notOpened: ['Could not open the conversation', 'Impossible d’ouvrir la conversation'],
  writeTo: [(name: string) => `Write to ${name}`, (name: string) => `Écrire ${à(name)}`],
  manage: [(name: string) => `Manage ${name}`, (name: string) => `Gérer ${name}`],
  owner: ['Owner', 'Responsable'],
  suspended: ['Suspended', 'Suspendu'],
  rename: ['Rename', 'Renommer'],
  renameTitle: ['Rename the network', 'Renommer le réseau'],

  invite: ['Invite', 'Inviter'],
  inviteTitle: ['Invite a colleague', 'Inviter un collègue'],
  addTitle: [(name: string) => `Add ${name}?`, (name: string) => `Ajouter ${name} ?`],
  addText: [
    'They join at once, and will read the whole history of the channel, with its documents.',
    'Cette personne rejoint aussitôt le réseau et pourra lire tout l’historique du canal, documents compris.',
  ],
  add: ['Add to network', 'Ajouter au réseau'],

  remove: ['Remove from network', 'Retirer du réseau'],
  removeTitle: [(name: string) => `Remove ${name}?`, (name: string) => `Retirer ${name} ?`],
  removeText: [
    'They lose the channel, its documents and pending requests at once. Acts that they accepted stay theirs.',
    'Cette personne perd aussitôt le canal, ses documents et les demandes en attente. Elle garde les actes qu’elle a acceptés.',
  ],

  handOver: ['Make owner', 'Confier le réseau'],
  handOverTitle: [
    (name: string) => `Make ${name} the owner?`,
    (name: string) => `Confier le réseau ${à(name)} ?`,
  ],
  handOverText: [
    'Only they will be able to invite, remove and rename. You stay a member.',
    'Cette personne sera la seule à pouvoir inviter, retirer et renommer. Vous restez membre.',
  ],

  leave: ['Leave network', 'Quitter le réseau'],
  leaveTitle: ['Leave this network?', 'Quitter ce réseau ?'],
  leaveText: [
    'You lose the channel, its documents and pending requests. Acts that you accepted stay yours.',
    'Vous perdrez le canal, ses documents et les demandes en attente. Vous gardez les actes que vous avez acceptés.',
  ],
  leaveAloneText: [
    'You are its last member. Nobody will be able to open its channel again.',
    'Vous en êtes le dernier membre. Plus personne ne pourra ouvrir son canal.',
  ],
  heirTitle: ['Choose the next owner', 'Choisissez le prochain responsable'],
  heirText: [
    'Hand the network to a member before you leave.',
    'Confiez le réseau à un membre avant de le quitter.',
  ],
  noHeirText: [
    'The other members are suspended. Remove them, or invite someone to hand the network to.',
    'Les autres membres sont suspendus. Retirez-les, ou invitez une personne à qui confier le réseau.',
  ],
  handOverAndLeave: ['Hand over and leave', 'Confier et quitter'],
})
