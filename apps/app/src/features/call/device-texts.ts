import type { Device, DeviceProblem, LocalMediaState } from '@telemed/client/call/local-media'
import { PERMISSION_PLACE, type PermissionPlace } from '@/platform/call/permissions'
import { defineTexts } from '@/ui/language'

type Subject = Device | 'both'

const useCauses = defineTexts<Record<DeviceProblem, Record<Subject, string>>>({
  denied: [
    {
      camera: 'The camera is blocked',
      microphone: 'The microphone is blocked',
      both: 'The camera and the microphone are blocked',
    },
    {
      camera: 'La caméra est bloquée',
      microphone: 'Le micro est bloqué',
      both: 'La caméra et le micro sont bloqués',
    },
  ],
  busy: [
    {
      camera: 'The camera is in use by another program',
      microphone: 'The microphone is in use by another program',
      both: 'The camera and the microphone are in use by another program',
    },
    {
      camera: 'La caméra est utilisée par un autre programme',
      microphone: 'Le micro est utilisé par un autre programme',
      both: 'La caméra et le micro sont utilisés par un autre programme',
    },
  ],
  absent: [
    {
      camera: 'No camera was found',
      microphone: 'No microphone was found',
      both: 'No camera or microphone was found',
    },
    {
      camera: 'Aucune caméra n’a été trouvée',
      microphone: 'Aucun micro n’a été trouvé',
      both: 'Aucune caméra ni aucun micro n’a été trouvé',
    },
  ],
})

const useNames = defineTexts<Record<Subject, string>>({
  camera: ['the camera', 'la caméra'],
  microphone: ['the microphone', 'le micro'],
  both: ['the camera and the microphone', 'la caméra et le micro'],
})

/** `#` stands for the device. */
const useSteps = defineTexts<Record<PermissionPlace | 'busy' | 'absent', string[]>>({
  browser: [
    ['Click the icon at the left of the address, at the top of the window.', 'Allow #.'],
    ['Cliquez sur l’icône à gauche de l’adresse, en haut de la fenêtre.', 'Autorisez #.'],
  ],
  safari: [
    ['Open the Safari menu, then the settings for this website.', 'Allow #.'],
    ['Ouvrez le menu Safari, puis les réglages de ce site web.', 'Autorisez #.'],
  ],
  androidBrowser: [
    ['Tap the icon at the left of the address, then “Permissions”.', 'Allow #.'],
    ['Touchez l’icône à gauche de l’adresse, puis « Autorisations ».', 'Autorisez #.'],
  ],
  iosBrowser: [
    ['Tap the icon at the left of the address, then “Website Settings”.', 'Allow #.'],
    ['Touchez l’icône à gauche de l’adresse, puis « Réglages du site web ».', 'Autorisez #.'],
  ],
  iosApp: [
    ['Open the Settings app, then Telemed.', 'Allow #.'],
    ['Ouvrez l’app Réglages, puis Telemed.', 'Autorisez #.'],
  ],
  androidApp: [
    ['Open Settings, then Apps, Telemed and Permissions.', 'Allow #.'],
    ['Ouvrez Paramètres, puis Applications, Telemed et Autorisations.', 'Autorisez #.'],
  ],
  busy: [
    ['Close the other programs and tabs that use #, such as another call.'],
    ['Fermez les autres programmes et onglets qui utilisent #, par exemple un autre appel.'],
  ],
  absent: [['Plug in or switch on #.'], ['Branchez ou allumez #.']],
})

export interface DeviceTrouble {
  subject: Subject
  problem: DeviceProblem
  /** Names the device and the cause. */
  title: string
  /** What to do on this kind of device, before trying again with `media.open()`. */
  steps: string[]
}

/** What is wrong with the devices that the person wants on. One cause for both is told once. */
export function useDeviceTroubles(media: LocalMediaState): DeviceTrouble[] {
  const causes = useCauses()
  const names = useNames()
  const steps = useSteps()
  const [microphone, camera] = [media.microphone, media.camera].map(({ isOn, problem }) => isOn && problem)
  const found: [Subject, DeviceProblem | false | null | undefined][] =
    microphone === camera
      ? [['both', camera]]
      : [
          ['microphone', microphone],
          ['camera', camera],
        ]
  return found.flatMap(([subject, problem]) => {
    if (!problem) return []
    const todo = steps[problem === 'denied' ? PERMISSION_PLACE : problem]
    const title = causes[problem][subject]
    return [{ subject, problem, title, steps: todo.map((step) => step.replace('#', names[subject])) }]
  })
}
