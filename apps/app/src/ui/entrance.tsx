import Activity from 'lucide-react-native/icons/activity'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { KeyboardRoom } from '@/platform/input/keyboard-room'
import { useArrival } from './arrival'
import { Button } from './button'
import { Icon } from './icon'
import { useIsInFront } from './in-front'
import { useLanguageSwitch } from './language'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { RADIUS, useColors } from './tokens'
import { useWidth } from './width'
import { useWindowName } from './window-name'

export function Logo(): ReactElement {
  return (
    <Inline>
      <View style={{ padding: 6, borderRadius: RADIUS.control, backgroundColor: useColors().primary }}>
        <Icon glyph={Activity} color="onPrimary" />
      </View>
      <Text size="subheading">Telemed</Text>
    </Inline>
  )
}

/** The frame of the pages that come before the app: one narrow column, with the language switch. */
export function Entrance({
  title,
  text,
  children,
}: {
  title: string
  text?: string
  children: ReactNode
}): ReactElement {
  const { canvas, surface, divider } = useColors()
  const isPhone = useWidth() === 'phone'
  const languageSwitch = useLanguageSwitch()
  const { heading, page } = useArrival(useIsInFront())
  useWindowName(title)
  const card = {
    padding: 32,
    borderWidth: 1,
    borderColor: divider,
    borderRadius: RADIUS.card,
    backgroundColor: surface,
  }
  return (
    <KeyboardRoom style={{ backgroundColor: isPhone ? surface : canvas }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          padding: 16,
          justifyContent: isPhone ? 'flex-start' : 'center',
        }}
      >
        <Stack
          ref={page}
          role="main"
          gap={24}
          style={[{ width: '100%', maxWidth: 480, alignSelf: 'center' }, !isPhone && card]}
        >
          <Inline wrap justify="space-between">
            <Logo />
            <Button look="quiet" {...languageSwitch} />
          </Inline>
          <Stack gap={8}>
            <Text size="title" level={1} {...heading}>
              {title}
            </Text>
            {text ? <Text color="muted">{text}</Text> : null}
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardRoom>
  )
}
