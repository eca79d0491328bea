import { type ReactElement, useState } from 'react'
import { skipToContent } from '@/platform/input/focus'
import { defineTexts } from './language'
import { Text } from './text'
import { RADIUS, TOUCH_TARGET, useColors } from './tokens'
import { Touchable } from './touchable'

const useTexts = defineTexts({ skip: ['Skip to content', 'Aller au contenu'] })

/** The navigation's first keyboard stop. It shows only while it has the focus. */
export function SkipLink(): ReactElement | null {
  const { skip } = useTexts()
  const { primarySoft } = useColors()
  const [isFocused, setFocused] = useState(false)
  if (!skipToContent) return null
  return (
    <Touchable
      onPress={skipToContent}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.control },
        isFocused
          ? { backgroundColor: primarySoft, maxWidth: 199 }
          : { position: 'absolute', right: '100%', opacity: 0 },
      ]}
    >
      <Text size="small" strong centered color="primary">
        {skip}
      </Text>
    </Touchable>
  )
}
