import { type ReactElement, useState } from 'react'
import { copyText } from '@/platform/files/pass-on'
import { Button, type ButtonProps } from '@/ui/button'
import { Text } from '@/ui/text'
import { useSecurityTexts } from './texts'

export function CopyButton({
  content,
  ...button
}: { content: string } & Omit<ButtonProps, 'onPress'>): ReactElement {
  const texts = useSecurityTexts()
  const [outcome, setOutcome] = useState<'copied' | 'notCopied'>()
  const copy = () =>
    copyText(content).then(
      () => setOutcome('copied'),
      () => setOutcome('notCopied'),
    )
  return (
    <>
      <Button {...button} onPress={copy} />
      <Text role="status" size="small" color={outcome === 'copied' ? 'success' : 'danger'}>
        {outcome && texts[outcome]}
      </Text>
    </>
  )
}
