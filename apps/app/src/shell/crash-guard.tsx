import type { ReactElement, ReactNode } from 'react'
import { isOffline } from '@/data/offline'
import { queryClient, refresh } from '@/data/query-client'
import { Boundary, useCrashTexts } from '@/ui/boundary'
import { Button } from '@/ui/button'
import { Page } from '@/ui/page'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'

/** Puts a way to go on in place of a part of the app that crashed. */
export function CrashGuard({ onHome, children }: { onHome(): void; children: ReactNode }): ReactElement {
  return <Boundary fallback={(retry) => <CrashPage retry={retry} onHome={onHome} />}>{children}</Boundary>
}

function CrashPage({ retry, onHome }: { retry(): void; onHome(): void }): ReactElement {
  const texts = useCrashTexts()
  function again(): void {
    // The answer that broke the page is still cached, and would break it again. Offline it could not be replaced.
    if (!isOffline.get()) {
      queryClient.removeQueries({ type: 'inactive' })
      void refresh()
    }
    retry()
  }
  function leave(): void {
    onHome()
    again()
  }
  return (
    <Page title={texts.title}>
      <Text role="alert">{texts.kept}</Text>
      <Inline wrap>
        <Button look="filled" label={texts.tryAgain} onPress={again} />
        <Button label={texts.home} onPress={leave} />
      </Inline>
    </Page>
  )
}
