import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { defineTexts } from '@/ui/language'
import { ForcedTheme, useColors } from '@/ui/tokens'

const useTexts = defineTexts({ call: ['Call', 'Appel'] })

interface FrameProps {
  isMinimised: boolean
  children: ReactNode
}

/** The call's dark ground: over the whole app, or a strip above it. */
export function Frame(props: FrameProps): ReactElement {
  return (
    <ForcedTheme value="dark">
      <Ground {...props} />
    </ForcedTheme>
  )
}

function Ground({ isMinimised, children }: FrameProps): ReactElement {
  const { canvas, primarySoft } = useColors()
  return (
    <View
      role="region"
      aria-label={useTexts().call}
      {...{ dataSet: { theme: 'dark' } }}
      style={
        isMinimised
          ? { backgroundColor: primarySoft }
          : { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: canvas }
      }
    >
      {children}
    </View>
  )
}
