import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { useWrite } from '@/data/write'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { defineTexts } from '@/ui/language'
import { FailureNotice, Notice } from '@/ui/notice'
import { Text } from '@/ui/text'

const useTexts = defineTexts({
  reset: ['Reset two-step verification', 'Réinitialiser la double authentification'],
  warning: [
    (email: string) =>
      `${email} will be signed out everywhere, and their password alone will sign them in. First make sure that they are the one asking, by calling a number that you already have.`,
    (email: string) =>
      `Le compte ${email} sera déconnecté partout, et son mot de passe suffira pour se connecter. Assurez-vous d’abord que la demande vient bien de cette personne, en l’appelant à un numéro que vous connaissez déjà.`,
  ],
  goAhead: ['Reset', 'Réinitialiser'],
  done: [
    'Done. They are signed out, and are told by e-mail.',
    'C’est fait. Cette personne est déconnectée, et prévenue par e-mail.',
  ],
  hadNone: [
    'This account has no two-step verification to reset.',
    'Ce compte n’a pas de double authentification à réinitialiser.',
  ],
})

/** For the operator, when someone has lost both their phone and their recovery codes. */
export function ResetFactorButton({ email, isOffered }: { email: string; isOffered: boolean }): ReactElement {
  const texts = useTexts()
  const [isOpen, setOpen] = useState(false)
  return (
    <>
      {isOffered && <Button look="quiet" label={texts.reset} onPress={() => setOpen(true)} />}
      {isOpen && <ResetDialog email={email} onClose={() => setOpen(false)} />}
    </>
  )
}

function ResetDialog({ email, onClose }: { email: string; onClose(): void }): ReactElement {
  const texts = useTexts()
  const write = useWrite()
  const [outcome, setOutcome] = useState<{ hadOne: boolean }>()
  const reset = () => write.run(() => client.secondFactor.reset({ email }), setOutcome)
  return (
    <Dialog
      title={texts.reset}
      onClose={onClose}
      action={
        !outcome && <Button look="danger" label={texts.goAhead} onPress={reset} isBusy={write.isBusy} />
      }
    >
      {outcome ? (
        <Notice
          tone={outcome.hadOne ? 'success' : 'info'}
          text={outcome.hadOne ? texts.done : texts.hadNone}
        />
      ) : (
        <Text>{texts.warning(email)}</Text>
      )}
      <FailureNotice {...write} />
    </Dialog>
  )
}
