import type { ProfessionalView } from '@telemed/contract/people'
import { profile } from '@telemed/contract/profile'
import { displayName, type Identity } from '@telemed/domain/accounts/professional'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { amendSession, useMe } from '@/data/session'
import { useWrite } from '@/data/write'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { Button } from '@/ui/button'
import { Dialog } from '@/ui/dialog'
import { dotted } from '@/ui/format'
import { FailureNotice, Notice } from '@/ui/notice'
import { Facts, Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { IdentityFields, type TypedIdentity } from './identity-fields'
import { useProfessionTexts, useProfileTexts } from './texts'

const show = (professional: ProfessionalView): void => amendSession({ professional })

/** "Dr Ana Costa · Physician · 99900000029" */
export function useIdentityLine(): (identity: Identity) => string {
  const professions = useProfessionTexts()
  return (identity) =>
    dotted(displayName(identity), professions[identity.profession], identity.professionalId)
}

export function IdentitySection(): ReactElement {
  const texts = useProfileTexts()
  const professions = useProfessionTexts()
  const identityLine = useIdentityLine()
  const me = useMe()
  const write = useWrite()
  const [isEditing, setEditing] = useState(false)
  return (
    <Section title={texts.identity}>
      <Facts
        facts={[
          [texts.firstName, me.firstName],
          [texts.lastName, me.lastName],
          [texts.profession, professions[me.profession]],
          [texts.professionalId, me.professionalId],
        ]}
      />
      {me.requestedIdentity && (
        <Notice tone="info" title={texts.changeRequested} text={identityLine(me.requestedIdentity)}>
          <Button
            label={texts.withdraw}
            onPress={() => write.run(() => client.profile.changeIdentity(me), show)}
          />
        </Notice>
      )}
      <FailureNotice {...write} />
      <Inline>
        <Button label={texts.editIdentity} onPress={() => setEditing(true)} />
      </Inline>
      {isEditing && <IdentityDialog onClose={() => setEditing(false)} />}
    </Section>
  )
}

function IdentityDialog({ onClose }: { onClose(): void }): ReactElement {
  const texts = useProfileTexts()
  const common = useCommonTexts()
  const me = useMe()
  const write = useWrite()
  const form = useKeptForm('identity', {
    schema: profile.changeIdentity.input,
    initial: (me.requestedIdentity ?? me) as TypedIdentity,
    failure: write.failure,
    onValid: (input) =>
      write.run(
        () => client.profile.changeIdentity(input),
        (professional) => {
          show(professional)
          onClose()
        },
      ),
  })
  return (
    <Dialog
      title={texts.editIdentity}
      hasUnsaved={form.hasUnsaved}
      onClose={onClose}
      action={<Button look="filled" label={common.save} onPress={form.submit} isBusy={write.isBusy} />}
    >
      {me.status === 'verified' && (
        <Text size="small" color="muted">
          {texts.needsApproval}
        </Text>
      )}
      {form.isRestored && <RestoredNotice />}
      <IdentityFields form={form} />
      <FailureNotice failure={form.failure} retry={form.submit} />
    </Dialog>
  )
}
