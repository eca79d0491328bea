import { networks } from '@telemed/contract/networks'
import { displayName } from '@telemed/domain/accounts/professional'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { remember } from '@/data/read'
import { useWrite } from '@/data/write'
import { ColleaguePicker } from '@/features/directory/colleague-picker'
import { RestoredNotice } from '@/features/unsaved/restored-notice'
import { useKeptForm } from '@/features/unsaved/use-kept-form'
import { newId } from '@/platform/device'
import { Button, IconButton } from '@/ui/button'
import { useLeaveGuard } from '@/ui/leave-guard'
import { List } from '@/ui/list'
import { FailureNotice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'
import { useCommonTexts } from '@/ui/texts'
import { IdentifiedRow, type Member } from './member-row'
import { NamingFields } from './naming-fields'
import { useNetworkTexts } from './texts'

const idsOf = (members: Member[]): string[] => members.map(({ id }) => id)

export function NetworkForm({ onCreated }: { onCreated(networkId: string): void }): ReactElement {
  const texts = useNetworkTexts()
  const common = useCommonTexts()
  const write = useWrite()
  const [id] = useState(newId)

  const form = useKeptForm('newNetwork', {
    schema: networks.create.input,
    initial: { name: '', description: '', members: [] as Member[] },
    prepare: ({ members, ...typed }) => ({ ...typed, id, memberIds: idsOf(members) }),
    failure: write.failure,
    onValid: (input) =>
      write.run(
        () => client.networks.create(input),
        (network) => {
          remember(client.networks.get, { networkId: id }, network)
          guard.release()
          onCreated(id)
        },
      ),
  })
  const guard = useLeaveGuard(form.hasUnsaved)
  const { value: members, onChange: setMembers } = form.field('members')

  return (
    <>
      {form.isRestored && <RestoredNotice />}
      <NamingFields form={form} />
      <Section title={texts.members}>
        <Text size="small" color="muted">
          {texts.membersHelp}
        </Text>
        {members.length > 0 && (
          <List>
            {members.map((member) => (
              <IdentifiedRow
                key={member.id}
                member={member}
                action={
                  <IconButton
                    icon={X}
                    label={common.remove(displayName(member))}
                    onPress={() => setMembers(members.filter((other) => other.id !== member.id))}
                  />
                }
              />
            ))}
          </List>
        )}
        <ColleaguePicker
          isBrief
          exceptIds={idsOf(members)}
          onPick={(colleague) => setMembers([...members, colleague])}
        />
      </Section>
      <FailureNotice failure={form.failure} retry={form.submit} />
      <Inline>
        <Button look="filled" label={texts.create} onPress={form.submit} isBusy={write.isBusy} />
      </Inline>
    </>
  )
}
