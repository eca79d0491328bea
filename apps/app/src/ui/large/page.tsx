import { type ReactElement, type ReactNode, useEffect, useRef } from 'react'
import { type Text as NativeText, ScrollView } from 'react-native'
import { announce, nameWindow } from '@/platform/announce'
import { useLanguageSwitch } from '../language'
import { Inline, Stack } from '../stack'
import { LargeButton } from './button'
import { LargeText } from './text'

interface LargePageProps {
  /** Such as "Step 1 of 3". */
  position?: string | undefined
  title: string
  /** The window's title, where `title` names the patient. */
  place?: string
  children?: ReactNode
}

/** One column, with the language switch. A new title is a new page: it starts at the top, and is read out. */
export function LargePage({ position, title, place = title, children }: LargePageProps): ReactElement {
  const scroller = useRef<ScrollView>(null)
  const heading = useRef<NativeText>(null)
  const languageSwitch = useLanguageSwitch()

  useEffect(() => {
    heading.current?.focus()
    announce(title, false)
    scroller.current?.scrollTo({ y: 0, animated: false })
  }, [title])
  useEffect(() => nameWindow(place), [place])

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 20, paddingTop: 4, paddingBottom: 32 }}
    >
      <Stack role="main" gap={4} style={{ width: '100%', maxWidth: 560, alignSelf: 'center' }}>
        <Inline wrap justify="space-between">
          <LargeText color="muted">{position ?? 'Telemed'}</LargeText>
          <LargeButton look="link" {...languageSwitch} />
        </Inline>
        <Stack>
          <LargeText
            strong
            level={1}
            {...{ ref: heading, tabIndex: -1 }}
            style={{ fontSize: 30, lineHeight: 38 }}
          >
            {title}
          </LargeText>
          {children}
        </Stack>
      </Stack>
    </ScrollView>
  )
}
