import type { ReactElement } from 'react'
import { useLoading } from '@/features/documents/use-loading'
import { Button } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { FailureNotice } from '@/ui/notice'
import { Stack } from '@/ui/stack'
import { Spinner } from '@/ui/states'
import { useCommonTexts } from '@/ui/texts'
import type { CallProps } from './call'
import { currentCall } from './current-call'
import { Frame } from './frame'

const useTexts = defineTexts({ cannotStart: ['Cannot start call', 'Impossible de démarrer l’appel'] })

const loadCall = async () => ({ ok: true, value: await import('./call') }) as const

/** The call's code is fetched when the first call is joined. */
export function LazyCall(props: CallProps): ReactElement {
  const texts = useTexts()
  const common = useCommonTexts()
  const code = useLoading(loadCall)
  return (
    <Frame isMinimised={props.isMinimised}>
      {code.value ? (
        <code.value.Call {...props} />
      ) : (
        <Stack
          fill
          justify="center"
          padding={24}
          style={{ width: '100%', maxWidth: 440, alignSelf: 'center' }}
        >
          {code.failure ? <FailureNotice {...code} title={texts.cannotStart} /> : <Spinner />}
          <Button label={common.cancel} onPress={() => currentCall.set(null)} />
        </Stack>
      )}
    </Frame>
  )
}
