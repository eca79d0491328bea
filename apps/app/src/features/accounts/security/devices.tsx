import type { DeviceView } from '@telemed/contract/accounts'
import LogOut from 'lucide-react-native/icons/log-out'
import Monitor from 'lucide-react-native/icons/monitor'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Tablet from 'lucide-react-native/icons/tablet'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useNow } from '@/data/clock'
import { usePages } from '@/data/read'
import { useWrite } from '@/data/write'
import { Button, IconButton } from '@/ui/button'
import { confirm } from '@/ui/dialog'
import { useFormat } from '@/ui/format'
import { Icon } from '@/ui/icon'
import { FailureNotice } from '@/ui/notice'
import { Section } from '@/ui/section'
import { Inline, Stack } from '@/ui/stack'
import { PagedList } from '@/ui/states'
import { Text } from '@/ui/text'
import { useSecurityTexts } from './texts'

const ICONS = { computer: Monitor, phone: Smartphone, tablet: Tablet }

export function Devices(): ReactElement {
  const texts = useSecurityTexts()
  const pages = usePages(client.sessions.list, {})
  const write = useWrite()

  async function signOut(
    title: string,
    end: () => ReturnType<typeof client.sessions.endOthers>,
  ): Promise<void> {
    const question = { title, text: texts.signOutText, confirmLabel: texts.signOutNow, isDestructive: true }
    if (await confirm(question)) await write.run(end)
  }

  return (
    <Section title={texts.devices}>
      <PagedList pages={pages} empty={null}>
        {(device) => (
          <DeviceRow
            key={device.id}
            device={device}
            onSignOut={(title) => signOut(title, () => client.sessions.endOne({ sessionId: device.id }))}
          />
        )}
      </PagedList>
      <FailureNotice {...write} title={texts.notSignedOut} />
      {pages.value?.some(({ isCurrent }) => !isCurrent) && (
        <Inline>
          <Button
            label={texts.signOutOthers}
            isBusy={write.isBusy}
            onPress={() => signOut(texts.signOutOthers, () => client.sessions.endOthers())}
          />
        </Inline>
      )}
    </Section>
  )
}

function DeviceRow({
  device,
  onSignOut,
}: {
  device: DeviceView
  onSignOut(title: string): void
}): ReactElement {
  const texts = useSecurityTexts()
  const format = useFormat()
  const now = useNow()
  const { kind, program, system, isCurrent } = device
  const name =
    program && system ? texts.programOn(program, system) : (program ?? system ?? texts.unknownDevice)
  const label = texts.signOutOf(name)
  return (
    <Inline gap={12} style={{ paddingVertical: 12, paddingLeft: 16, paddingRight: 8 }}>
      <Icon glyph={ICONS[kind ?? 'computer']} />
      <Stack gap={0} fill>
        <Text strong>{name}</Text>
        <Text size="small" strong={isCurrent} color={isCurrent ? 'primary' : 'muted'}>
          {isCurrent ? texts.thisDevice : texts.lastActive(format.moment(device.lastActiveAt, now))}
        </Text>
        <Text size="small" color="muted">
          {texts.signedIn(format.moment(device.createdAt, now))}
        </Text>
      </Stack>
      {!isCurrent && <IconButton icon={LogOut} label={label} onPress={() => onSignOut(label)} />}
    </Inline>
  )
}
