import { defineTexts } from '@/ui/language'

export const useSecurityTexts = defineTexts({
  twoStep: ['Two-step verification', 'Double authentification'],
  off: [
    'Off. With it, someone who learns your password still cannot sign in without your phone.',
    'Désactivée. Avec elle, connaître votre mot de passe ne suffit plus : il faut aussi votre téléphone.',
  ],
  onSince: [(when: string) => `On since ${when}`, (when: string) => `Activée depuis le ${when}`],
  required: [
    'This service requires it, to protect patients’ data.',
    'Ce service l’exige, pour protéger les données des patients.',
  ],
  setUp: ['Set up two-step verification', 'Activer la double authentification'],
  setUpText: [
    'At each sign-in you will enter a code from an authenticator app on your phone, such as FreeOTP, Google Authenticator or Microsoft Authenticator. Your other devices will be signed out.',
    'À chaque connexion, vous saisirez un code fourni par une application d’authentification sur votre téléphone, comme FreeOTP, Google Authenticator ou Microsoft Authenticator. Vos autres appareils seront déconnectés.',
  ],
  replace: ['Change phone or app', 'Changer de téléphone ou d’application'],
  replaceText: [
    'Your present app and recovery codes work until the new app is set up. Your other devices will then be signed out.',
    'Votre application et vos codes de secours actuels restent valables jusqu’à la configuration de la nouvelle. Vos autres appareils seront alors déconnectés.',
  ],
  renew: ['Get new recovery codes', 'Renouveler les codes de secours'],
  renewText: [
    'Your present recovery codes will stop working.',
    'Vos codes de secours actuels cesseront de fonctionner.',
  ],
  turnOff: ['Turn off', 'Désactiver'],
  turnOffText: [
    'Without two-step verification, your password alone will sign you in.',
    'Sans double authentification, votre mot de passe suffira pour vous connecter.',
  ],

  keyTitle: ['Add Telemed to your app', 'Ajoutez Telemed à votre application'],
  scan: [
    'Scan this with your authenticator app, then enter the code that it shows.',
    'Scannez ce QR code avec votre application d’authentification, puis saisissez le code qu’elle affiche.',
  ],
  openOrScan: [
    'Open your authenticator app here, or scan this from another phone. Then enter the code that it shows.',
    'Ouvrez ici votre application d’authentification, ou scannez ce QR code avec un autre téléphone. Saisissez ensuite le code affiché.',
  ],
  qrCode: ['QR code of the key', 'QR code de la clé'],
  openApp: ['Open the authenticator app', 'Ouvrir l’application'],
  noApp: [
    'No authenticator app was found. Install one, or copy the key into yours.',
    'Aucune application d’authentification trouvée. Installez-en une, ou copiez la clé dans la vôtre.',
  ],
  orTypeKey: ['Or type this key into the app', 'Ou saisissez cette clé dans l’application'],
  copyKey: ['Copy the key', 'Copier la clé'],
  copied: ['Copied', 'Copié'],
  notCopied: ['Not copied. Select the text instead.', 'Copie impossible. Sélectionnez le texte.'],
  turnOn: ['Turn on', 'Activer'],
  startAgain: ['Start again', 'Recommencer'],

  codesTitle: ['Keep your recovery codes', 'Conservez vos codes de secours'],
  codesText: [
    'If you lose your phone, each of these signs you in once, with your password. Keep them somewhere safe: they will not be shown again.',
    'Si vous perdez votre téléphone, chacun permet une connexion, avec votre mot de passe. Gardez-les en lieu sûr : ils ne seront plus affichés.',
  ],
  sharedComputer: [
    'If others use this computer, write the codes down rather than leave them on it.',
    'Si cet ordinateur est partagé, notez les codes plutôt que de les y laisser.',
  ],
  codesOf: [
    (email: string) => `Telemed recovery codes for ${email}`,
    (email: string) => `Codes de secours Telemed de ${email}`,
  ],
  codesFile: ['telemed-recovery-codes.txt', 'telemed-codes-de-secours.txt'],
  saveFile: ['Save as a file', 'Enregistrer un fichier'],
  notExported: [
    'The file was not saved. Copy the codes instead.',
    'Le fichier n’a pas été enregistré. Copiez plutôt les codes.',
  ],
  copyCodes: ['Copy the codes', 'Copier les codes'],
  codesKept: ['I have kept these codes', 'J’ai conservé ces codes'],
  done: ['Done', 'Terminer'],
  codesLeft: [
    (count: number) => `${count} recovery ${count === 1 ? 'code' : 'codes'} left`,
    (count: number) => `${count} ${count > 1 ? 'codes de secours restants' : 'code de secours restant'}`,
  ],
  fewCodes: [
    'Get new ones, in case you lose your phone.',
    'Renouvelez-les, au cas où vous perdriez votre téléphone.',
  ],

  devices: ['Your devices', 'Vos appareils'],
  thisDevice: ['This device', 'Cet appareil'],
  unknownDevice: ['Unknown device', 'Appareil inconnu'],
  programOn: [
    (program: string, system: string) => `${program} on ${system}`,
    (program: string, system: string) => `${program} sur ${system}`,
  ],
  lastActive: [(when: string) => `Last active: ${when}`, (when: string) => `Dernière activité : ${when}`],
  signedIn: [(when: string) => `Signed in: ${when}`, (when: string) => `Connexion : ${when}`],
  signOutOf: [(name: string) => `Sign out ${name}`, (name: string) => `Déconnecter ${name}`],
  signOutOthers: ['Sign out all other devices', 'Déconnecter les autres appareils'],
  signOutText: [
    'Any call there ends at once. If you do not recognise a device, change your password too.',
    'Tout appel en cours y sera coupé. Si vous ne reconnaissez pas un appareil, changez aussi votre mot de passe.',
  ],
  signOutNow: ['Sign out now', 'Déconnecter'],
  notSignedOut: ['Not signed out', 'Déconnexion impossible'],
})
