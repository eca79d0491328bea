import { type Failure, isPassing } from '@telemed/client/result'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Button } from './button'
import { useFailureTexts } from './failure-texts'
import { type Glyph, Icon } from './icon'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { useCommonTexts } from './texts'
import { RADIUS, type Tone, useColors } from './tokens'

const GLYPHS: Partial<Record<Tone, Glyph>> = {
  danger: TriangleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
}

interface NoticeProps {
  tone: Tone
  title?: string
  text?: string
  /** Its buttons. */
  children?: ReactNode
}

export function Notice({ tone, title, text, children }: NoticeProps): ReactElement {
  const style = { backgroundColor: useColors()[`${tone}Soft`], borderRadius: RADIUS.control }
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      gap={12}
      padding={12}
      style={style}
    >
      <View style={{ paddingTop: title ? 2 : 0 }}>
        <Icon glyph={GLYPHS[tone] ?? Info} color={tone} />
      </View>
      <Stack gap={8} fill>
        <Stack gap={0}>
          {title ? (
            <Text strong color={tone}>
              {title}
            </Text>
          ) : null}
          {text ? <Text size="small">{text}</Text> : null}
        </Stack>
        {children ? <Inline wrap>{children}</Inline> : null}
      </Stack>
    </Inline>
  )
}

interface FailureNoticeProps {
  failure: Failure | null
  retry(): void
  /** "Not saved", unless the failure was not of a save. */
  title?: string
}

/** What went wrong, with a retry when one may help. Takes a `useWrite()` by spreading it. */
export function FailureNotice({ failure, retry, title }: FailureNoticeProps): ReactElement | null {
  const common = useCommonTexts()
  const failures = useFailureTexts()
  if (!failure) return null
  return (
    <Notice tone="danger" title={title ?? common.notSaved} text={failures[failure.code]}>
      {isPassing(failure) && <Button label={common.retry} onPress={retry} />}
    </Notice>
  )
}
