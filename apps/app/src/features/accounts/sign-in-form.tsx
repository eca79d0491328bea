import { isPassing } from '@telemed/client/result'
import { sessions } from '@telemed/contract/accounts'
import { LOCKOUT_MS } from '@telemed/domain/accounts/lockout'
import { after, type Instant } from '@telemed/domain/time'
import { type ReactElement, useState } from 'react'
import { serverNow, useNow } from '@/data/clock'
import { checkSession, sessionState, signIn } from '@/data/session'
import { useWrite } from '@/data/write'
import { IS_PERSONAL_DEVICE } from '@/platform/device'
import { useStore } from '@/platform/store'
import { Button } from '@/ui/button'
import { Checkbox } from '@/ui/choice'
import { useFailureTexts } from '@/ui/failure-texts'
import { TextField } from '@/ui/field'
import { useForm } from '@/ui/form'
import { Notice } from '@/ui/notice'
import { Inline, Stack } from '@/ui/stack'
import { useCommonTexts } from '@/ui/texts'
import { CodeField, EmailField } from './fields'
import { useAccountTexts } from './texts'

export function SignInForm(): ReactElement {
  const texts = useAccountTexts()
  const common = useCommonTexts()
  const failures = useFailureTexts()
  const state = useStore(sessionState)
  const now = useNow()
  const write = useWrite()
  const [lock, setLock] = useState<{ email: string; until: Instant }>()
  /** The address whose password was right, and which also needs a code. */
  const [asked, setAsked] = useState<string>()
  const [isRecovery, setRecovery] = useState(false)
  const isAsked = (email: string): boolean => email.trim().toLowerCase() === asked

  const form = useForm({
    schema: sessions.create.input,
    initial: { email: '', password: '', code: '', ownDevice: IS_PERSONAL_DEVICE },
    prepare: (typed) => (isAsked(typed.email) ? typed : { ...typed, code: '' }),
    failure: write.failure,
    onValid: (input) =>
      write.run(async () => {
        const result = await signIn(input)
        if (!result.ok && result.code === 'locked')
          setLock({ email: input.email, until: after(serverNow(), LOCKOUT_MS) })
        if (result.ok || result.code !== 'code_required') return result
        if (isAsked(input.email)) return { ...result, fields: { code: { code: 'required' } } }
        // Not a failure, but the next step.
        setAsked(input.email)
        return { ok: true, value: null }
      }),
  })

  // A colleague may sign in on the same computer, so the form is blocked for the locked address alone.
  const isLocked = lock?.email === form.values.email.trim().toLowerCase() && now < lock.until
  const because = state.phase === 'signedOut' ? state.because : null
  const { failure } = form
  const isUnavailable = failure
    ? isPassing(failure) && failure.code !== 'too_fast'
    : because === 'unreachable'

  return (
    <Stack>
      {because === 'ended' && !failure && <Notice tone="info" text={texts.sessionEnded} />}
      <EmailField {...form.field('email')} />
      <TextField
        {...form.field('password')}
        label={texts.password}
        isSecret
        autoComplete="current-password"
        editable={!isLocked}
        onSubmitEditing={() => isLocked || form.submit()}
      />
      {isAsked(form.values.email) && (
        <Stack gap={4}>
          <CodeField
            {...form.field('code')}
            // A new field takes the focus, and brings up its own keypad.
            key={String(isRecovery)}
            autoFocus
            isRecovery={isRecovery}
            hint={isRecovery ? texts.recoveryCodeHint : texts.appCodeHint}
            selectTextOnFocus
            editable={!isLocked}
            onSubmitEditing={() => isLocked || form.submit()}
          />
          <Inline style={{ marginLeft: -12 }}>
            <Button
              look="quiet"
              label={isRecovery ? texts.useAppCode : texts.useRecoveryCode}
              onPress={() => {
                form.reset({ ...form.values, code: '' })
                setRecovery(!isRecovery)
              }}
            />
          </Inline>
        </Stack>
      )}
      {!IS_PERSONAL_DEVICE && (
        <Checkbox {...form.field('ownDevice')} label={texts.ownDevice} hint={texts.ownDeviceHint} />
      )}
      {isLocked && <Notice tone="danger" text={failures.locked} />}
      {isUnavailable && (
        <Notice tone="danger" text={texts.signInUnavailable}>
          <Button label={common.retry} onPress={failure ? form.submit : checkSession} />
        </Notice>
      )}
      {failure && !isUnavailable && failure.code !== 'locked' && (
        <Notice tone="danger" text={failures[failure.code]} />
      )}
      <Button
        look="filled"
        label={texts.signIn}
        onPress={form.submit}
        isBusy={write.isBusy}
        disabled={isLocked}
      />
    </Stack>
  )
}
