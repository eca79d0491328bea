import type { RegistrantView } from '@telemed/contract/operator'
import { displayName } from '@telemed/domain/accounts/professional'
import { type ReactElement, useCallback } from 'react'
import { client } from '@/data/client'
import { useLoading } from '@/data/use-loading'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { defineTexts } from '@/ui/language'
import { FailureNotice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { Loaded } from '@/ui/states'
import { Text } from '@/ui/text'
import { useOperatorTexts } from './texts'

const counted = (one: string, many: string) => (n: number) => `${n} ${n === 1 ? one : many}`

const useTexts = defineTexts({
  access: [
    'They lose access at once, on every device.',
    'Cette personne perd aussitôt son accès, sur tous ses appareils.',
  ],
  nothingWaits: [
    'No request, consultation or network depends on them.',
    'Aucune demande, aucune consultation ni aucun réseau ne dépend d’elle.',
  ],
  forGood: ['Reinstating them does not undo any of this.', 'Rétablir le compte n’annulera rien de cela.'],
  requestsDeclined: [
    counted(
      'open request is declined, and its requester is told.',
      'open requests are declined, and their requesters are told.',
    ),
    counted(
      'demande en cours est refusée, et le requérant en est informé.',
      'demandes en cours sont refusées, et les requérants en sont informés.',
    ),
  ],
  consultationsCancelled: [
    counted(
      'scheduled consultation is cancelled. A patient who was invited by e-mail is told.',
      'scheduled consultations are cancelled. Patients who were invited by e-mail are told.',
    ),
    counted(
      'consultation planifiée est annulée. Un patient invité par e-mail en est informé.',
      'consultations planifiées sont annulées. Les patients invités par e-mail en sont informés.',
    ),
  ],
  assistsWithdrawn: [
    counted(
      'consultation loses its nurse, and its organiser is told.',
      'consultations lose their nurse, and their organisers are told.',
    ),
    counted(
      'consultation perd son IDE, et le requérant en est informé.',
      'consultations perdent leur IDE, et les requérants en sont informés.',
    ),
  ],
  networksPassedOn: [
    counted(
      'network passes to its longest-standing member.',
      'networks each pass to their longest-standing member.',
    ),
    counted(
      'réseau est confié à son plus ancien membre.',
      'réseaux sont confiés chacun à leur plus ancien membre.',
    ),
  ],
})

const EFFECTS = [
  'requestsDeclined',
  'consultationsCancelled',
  'assistsWithdrawn',
  'networksPassedOn',
] as const

export function SuspendDialog({
  registrant,
  onClose,
}: {
  registrant: RegistrantView
  onClose(): void
}): ReactElement {
  const texts = useTexts()
  const { suspend } = useOperatorTexts()
  const write = useWrite()
  const { id: accountId } = registrant
  // Never from the cache: the figures are those of this moment.
  const preview = useLoading(useCallback(() => client.operator.previewSuspension({ accountId }), [accountId]))
  // Without a revision, since a suspension must not fail because its subject keeps editing their name.
  const go = () => write.run(() => client.operator.suspend({ accountId }), onClose)

  return (
    <Dialog
      title={`${suspend} ${displayName(registrant)}`}
      onClose={onClose}
      action={<Button look="danger" label={suspend} isBusy={write.isBusy} onPress={go} />}
    >
      <Text>{texts.access}</Text>
      <Loaded reading={preview}>
        {(counts) => {
          const effects = EFFECTS.filter((effect) => counts[effect] > 0)
          if (effects.length === 0) return <Text>{texts.nothingWaits}</Text>
          return (
            <>
              <Stack role="list" gap={8}>
                {effects.map((effect) => (
                  <Stack key={effect} role="listitem">
                    <Text strong>{texts[effect](counts[effect])}</Text>
                  </Stack>
                ))}
              </Stack>
              <Text>{texts.forGood}</Text>
            </>
          )
        }}
      </Loaded>
      <FailureNotice {...write} />
    </Dialog>
  )
}
