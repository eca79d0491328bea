import { CODE_LENGTH, readCode, spacedCode } from '@telemed/domain/consultations/invitation'
import { type ReactElement, useRef, useState } from 'react'
import type { TextInput } from 'react-native'
import { closeGuestPage } from '@/platform/navigation/guest-door'
import { useStore } from '@/platform/store'
import { LargeButton } from '@/ui/large/button'
import { LargeCheckbox, LargeField } from '@/ui/large/field'
import { LargePage } from '@/ui/large/page'
import { LargeNote } from '@/ui/large/text'
import type { FormProblems, Journey } from './journey'
import { type Form, rememberForm } from './memory'
import { useGuestTexts } from './texts'
import { useBusy } from './use-busy'

export function CodePage({ journey, onHelp }: { journey: Journey; onHelp(): void }): ReactElement {
  const texts = useGuestTexts()
  const { form } = useStore(journey)
  const [problems, setProblems] = useState<FormProblems>({ fields: {} })
  const codeField = useRef<TextInput>(null)
  const nameField = useRef<TextInput>(null)
  const { fields, refusal } = problems

  const [isBusy, submit] = useBusy(async () => {
    const found = (await journey.submit()) ?? { fields: {} }
    setProblems(found)
    if (found.fields.code || found.refusal === 'not_found') codeField.current?.focus()
    else if (found.fields.firstName) nameField.current?.focus()
  })

  function type<Name extends keyof Form>(name: Name, value: Form[Name]): void {
    const { [name]: _mended, ...others } = fields
    setProblems({ fields: others })
    journey.type({ [name]: value })
  }

  function tidyCode(): void {
    const code = readCode(form.code)
    if (code.length === CODE_LENGTH) journey.type({ code: spacedCode(code) })
  }

  return (
    <LargePage position={texts.step(1)} title={texts.join}>
      <LargeField
        ref={codeField}
        label={texts.code}
        hint={texts.codeHint}
        value={form.code}
        // People paste the whole link.
        onChange={(typed) => type('code', typed.replace(/^.*#/, ''))}
        onBlur={tidyCode}
        problem={refusal === 'not_found' ? texts.codeUnknown : fields.code && texts.codeMissing}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="next"
        onSubmitEditing={() => nameField.current?.focus()}
        style={{ fontSize: 30, fontWeight: '600', letterSpacing: 3 }}
      />
      <LargeField
        ref={nameField}
        label={texts.firstName}
        value={form.firstName}
        onChange={(typed) => type('firstName', typed)}
        problem={fields.firstName && texts.firstNameMissing}
        maxLength={60}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => form.consent && submit()}
      />
      <LargeCheckbox
        label={texts.consent}
        value={form.consent}
        onChange={(ticked) => type('consent', ticked)}
        problem={fields.consent && texts.consentMissing}
      />
      {refusal && refusal !== 'not_found' && (
        <LargeNote tone="danger" text={refusal === 'too_fast' ? texts.tooManyTries : texts.noAnswer} />
      )}
      <LargeButton look="filled" label={texts.continue} isBusy={isBusy} onPress={submit} />
      <LargeButton look="link" label={texts.help} onPress={onHelp} />
      {closeGuestPage && (
        <LargeButton
          look="link"
          label={texts.notAPatient}
          onPress={() => {
            rememberForm(null)
            closeGuestPage?.()
          }}
        />
      )}
    </LargePage>
  )
}
