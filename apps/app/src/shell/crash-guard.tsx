import type { ReactElement, ReactNode } from 'react'
import { isOffline } from '@/data/offline'
import { queryClient, refresh } from '@/data/query-client'
import { Boundary, useCrashTexts } from '@/ui/boundary'
import { Button } from '@/ui/button'
import { defineTexts } from '@/ui/language'
import { Page } from '@/ui/page'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'

const useTexts = defineTexts({
  kept: [
    'Your drafts and unsent messages are kept.',
    'Vos brouillons et vos messages en attente sont conservés.',
  ],
  home: ['Go to Home', 'Aller à l’accueil'],
})

/** The answer that broke the page is still cached, and would break it again. Offline it could not be replaced. */
async function readAfresh(): Promise<void> {
  if (isOffline.get()) return
  queryClient.removeQueries({ type: 'inactive' })
  await refresh()
}

/** Puts a way to go on in place of a part of the app that crashed. */
export function CrashGuard({ onHome, children }: { onHome(): void; children: ReactNode }): ReactElement {
  return <Boundary fallback={(retry) => <CrashPage retry={retry} onHome={onHome} />}>{children}</Boundary>
}

function CrashPage({ retry, onHome }: { retry(): void; onHome(): void }): ReactElement {
  const { title, tryAgain } = useCrashTexts()
  const { kept, home } = useTexts()
  const again = (): Promise<void> => readAfresh().then(retry)
  return (
    <Page title={title}>
      <Text role="alert">{kept}</Text>
      <Inline wrap>
        <Button look="filled" label={tryAgain} onPress={again} />
        <Button
          label={home}
          onPress={() => {
            onHome()
            void again()
          }}
        />
      </Inline>
    </Page>
  )
}
