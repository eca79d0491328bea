import { ticked } from '@telemed/contract/fields'
import { type ReactElement, useState } from 'react'
import { object } from 'yup'
import { useSignedIn } from '@/data/session'
import { exportFile } from '@/platform/files/export-file'
import { Button } from '@/ui/button'
import { Checkbox } from '@/ui/choice'
import { useForm } from '@/ui/form'
import { Notice } from '@/ui/notice'
import { Panel } from '@/ui/section'
import { Inline } from '@/ui/stack'
import { Text } from '@/ui/text'
import { CopyButton } from './copy-button'
import type { StepFrame } from './password-step'
import { useSecurityTexts } from './texts'

/** The codes are shown once, and a second tap meant for the step before would otherwise close them. */
const ACKNOWLEDGEMENT = object({ areKept: ticked })

interface CodesStepProps {
  Frame: StepFrame
  codes: string[]
  onDone(): void
}

export function CodesStep({ Frame, codes, onDone }: CodesStepProps): ReactElement {
  const texts = useSecurityTexts()
  const { email, ownDevice } = useSignedIn().session
  const [hasFailed, setFailed] = useState(false)
  const form = useForm({
    schema: ACKNOWLEDGEMENT,
    initial: { areKept: false },
    failure: null,
    onValid: onDone,
  })
  const content = [texts.codesOf(email), '', ...codes, ''].join('\n')
  const save = () =>
    exportFile({
      name: texts.codesFile,
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(content),
    }).then(
      () => setFailed(false),
      () => setFailed(true),
    )

  return (
    <Frame title={texts.codesTitle} closeLabel={texts.done} onClose={form.submit}>
      <Text>{texts.codesText}</Text>
      <Panel look="sunken">
        <Inline role="list" wrap style={{ columnGap: 16 }}>
          {codes.map((code) => (
            <Text
              key={code}
              role="listitem"
              size="small"
              strong
              selectable
              style={{ flexBasis: 180, flexGrow: 1 }}
            >
              {code}
            </Text>
          ))}
        </Inline>
      </Panel>
      {!ownDevice && <Notice tone="warning" text={texts.sharedComputer} />}
      <Inline wrap>
        <Button label={texts.saveFile} onPress={save} />
        <CopyButton label={texts.copyCodes} content={content} />
      </Inline>
      {hasFailed && <Notice tone="danger" text={texts.notExported} />}
      <Checkbox {...form.field('areKept')} label={texts.codesKept} />
    </Frame>
  )
}
