import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { lazy, type WaitingProps } from '@/ui/lazy'
import { FailureNotice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { Spinner } from '@/ui/states'
import { useCommonTexts } from '@/ui/texts'
import type { CallProps } from './call'
import { currentCall } from './current-call'
import { Frame } from './frame'

const useTexts = defineTexts({ cannotStart: ['Cannot start call', 'Impossible de démarrer l’appel'] })

const Call = lazy(async () => (await import('./call')).Call, Starting)

export function LazyCall(props: CallProps): ReactElement {
  return (
    <Frame isMinimised={props.isMinimised}>
      <Call {...props} />
    </Frame>
  )
}

function Starting({ code }: WaitingProps): ReactElement {
  const texts = useTexts()
  const common = useCommonTexts()
  return (
    <Stack fill justify="center" padding={24} style={{ width: '100%', maxWidth: 440, alignSelf: 'center' }}>
      {code.failure ? <FailureNotice {...code} title={texts.cannotStart} /> : <Spinner />}
      <Button label={common.cancel} onPress={() => currentCall.set(null)} />
    </Stack>
  )
}
