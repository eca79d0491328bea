import { readAppLink } from '@telemed/domain/phones/app-link'
import { readAddress } from '@telemed/domain/phones/server-address'
import { type ReactElement, useState } from 'react'
import { foreignLink, openedLink } from '@/platform/navigation/links'
import { IS_SERVER_FIXED, serverAddress } from '@/platform/server-address'
import { useStore } from '@/platform/store'
import { Button } from '@/ui/button'
import { Dialog, useDialogTurn } from '@/ui/dialog'
import { Entrance } from '@/ui/entrance'
import { TextField } from '@/ui/field'
import { Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { Text } from '@/ui/text'
import { chooseServer, type ServerProblem } from './choose-server'
import { useServerTexts } from './texts'

interface Choice {
  typed: string
  setTyped(typed: string): void
  problem: ServerProblem | null
  isBusy: boolean
  submit(): void
}

const useHost = (): string => readAddress(useStore(serverAddress))?.host ?? ''

/** A link that led here, or that was pasted, opens once its own server is chosen. */
function useChoice(onDone?: () => void): Choice {
  const link = useStore(foreignLink)
  const [edited, setTyped] = useState<string | null>(null)
  const [problem, setProblem] = useState<ServerProblem | null>(null)
  const [isBusy, setBusy] = useState(false)
  const typed = edited ?? link?.host ?? ''

  async function submit(): Promise<void> {
    if (isBusy) return
    setBusy(true)
    const found = await chooseServer(typed)
    setBusy(false)
    setProblem(found)
    if (found) return
    const host = readAddress(typed)?.host
    const pasted = readAppLink(typed.trim().replace(/^(https?:\/\/)?/i, 'https://'))
    const path = [link, pasted].find((one) => one && one.host === host && one.path !== '/')?.path
    foreignLink.set(null)
    if (path) openedLink.set(path)
    onDone?.()
  }
  return { typed, setTyped, problem, isBusy, submit }
}

function AddressField({ typed, setTyped, problem, submit }: Choice): ReactElement {
  const texts = useServerTexts()
  return (
    <Stack gap={8}>
      <TextField
        label={texts.address}
        hint={texts.example}
        value={typed}
        onChange={setTyped}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={500}
        onSubmitEditing={submit}
      />
      {problem && <Notice tone="danger" text={texts[problem]} />}
    </Stack>
  )
}

/** The first page of an app that was built without an address. */
export function FirstServerPage(): ReactElement {
  const texts = useServerTexts()
  const choice = useChoice()
  const isFromLink = useStore(foreignLink) !== null
  return (
    <Entrance title={texts.title} text={texts.intro}>
      <Stack>
        {isFromLink && <Notice tone="warning" text={texts.beware} />}
        <AddressField {...choice} />
        <Button look="filled" label={texts.proceed} onPress={choice.submit} isBusy={choice.isBusy} />
      </Stack>
    </Entrance>
  )
}

/** Under the sign-in, says where the password will go. */
export function ServerBar(): ReactElement {
  const texts = useServerTexts()
  const [isChanging, setChanging] = useState(false)
  return (
    <Inline wrap gap={4} justify="space-between" style={{ paddingLeft: 16 }}>
      <Text size="small" color="muted">
        {texts.server(useHost())}
      </Text>
      <Button look="quiet" label={texts.change} onPress={() => setChanging(true)} />
      {isChanging && <ChangeDialog onClose={() => setChanging(false)} />}
    </Inline>
  )
}

function ChangeDialog({ onClose }: { onClose(): void }): ReactElement {
  const texts = useServerTexts()
  const choice = useChoice(onClose)
  const action = <Button look="filled" label={texts.proceed} onPress={choice.submit} isBusy={choice.isBusy} />
  return (
    <Dialog title={texts.change} onClose={onClose} action={action}>
      <Text>{texts.wipes}</Text>
      <AddressField {...choice} />
    </Dialog>
  )
}

export function ForeignLinkDialog({ host }: { host: string }): ReactElement | null {
  const texts = useServerTexts()
  const { problem, isBusy, submit } = useChoice()
  const ours = useHost()
  if (!useDialogTurn() || host === ours) return null
  return (
    <Dialog
      title={texts.foreignTitle}
      onClose={() => foreignLink.set(null)}
      closeLabel={texts.stay}
      action={
        !IS_SERVER_FIXED && <Button look="danger" label={texts.change} onPress={submit} isBusy={isBusy} />
      }
    >
      <Text>{texts.foreign(host, ours)}</Text>
      <Text>{IS_SERVER_FIXED ? texts.useBrowser : texts.wipes}</Text>
      {!IS_SERVER_FIXED && <Notice tone="warning" text={texts.beware} />}
      {problem && <Notice tone="danger" text={texts[problem]} />}
    </Dialog>
  )
}
