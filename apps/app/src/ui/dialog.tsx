import { type ReactElement, type ReactNode, useContext, useEffect, useId, useReducer, useState } from 'react'
import { KeyboardAvoidingView, Modal } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStore, useStore } from '@/platform/store'
import { Button } from './button'
import { Coverable, CoverContext } from './cover'
import { Notice } from './notice'
import { Scroller } from './scroller'
import { Inline, Stack } from './stack'
import { Text } from './text'
import { useCommonTexts } from './texts'
import { RADIUS, useColors } from './tokens'
import { CountTyped } from './typed'
import { useWidth } from './width'

interface DialogProps {
  title: string
  onClose(): void
  /** The wording of the button that closes it. */
  closeLabel?: string | undefined
  /** Escape and Back, which are easily pressed by mistake, then warn first. A changed field says so by itself. */
  hasUnsaved?: boolean
  /** The button that goes ahead. */
  action?: ReactNode
  children?: ReactNode
}

/** On phones alone, the latest last. iOS shows a second modal only if it is inside the first. */
const openDialogs = createStore<string[]>([])

/** A sheet on a phone, a dialog elsewhere. It holds the keyboard's focus, and Escape or Back closes it. */
export function Dialog(props: DialogProps): ReactElement {
  const id = useId()
  const isOnPhone = useContext(CoverContext) !== undefined
  useEffect(() => {
    if (!isOnPhone) return undefined
    openDialogs.set([...openDialogs.get(), id])
    return () => openDialogs.set(openDialogs.get().filter((other) => other !== id))
  }, [id, isOnPhone])
  return <Sheet {...props} above={useStore(openDialogs).at(-1) === id && <AskedQuestion />} />
}

/** For a dialog that no tap opened: whether the ones before it have been closed. */
export function useDialogTurn(): boolean {
  const [isTurn, setTurn] = useState(false)
  const hasDialog = useStore(openDialogs).length > 0
  const hasQuestion = useStore(asked) !== null
  if (!isTurn && !hasDialog && !hasQuestion) setTurn(true)
  return isTurn
}

function Sheet({
  title,
  onClose,
  closeLabel,
  hasUnsaved,
  action,
  above,
  children,
}: DialogProps & { above?: ReactNode }): ReactElement {
  const common = useCommonTexts()
  const { scrim, surface } = useColors()
  const [isWarning, setWarning] = useState(false)
  const [typedFields, countTyped] = useReducer((count: number, change: number) => count + change, 0)
  const wouldLose = hasUnsaved || typedFields > 0
  const insets = useSafeAreaInsets()
  const isCovered = !!useContext(CoverContext)
  const isSheet = useWidth() === 'phone'
  const shape = isSheet
    ? { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingBottom: insets.bottom }
    : { borderRadius: RADIUS.card, maxWidth: 520 }
  const askToClose = (): unknown => isCovered || (wouldLose && !isWarning ? setWarning(true) : onClose())
  return (
    <Modal
      transparent
      visible
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={askToClose}
      aria-label={isCovered ? undefined : title}
    >
      <Coverable>
        <KeyboardAvoidingView
          behavior="padding"
          style={{
            flex: 1,
            alignItems: 'center',
            justifyContent: isSheet ? 'flex-end' : 'center',
            backgroundColor: scrim,
            paddingTop: insets.top,
          }}
        >
          <Stack
            gap={0}
            onAccessibilityEscape={askToClose}
            style={[shape, { width: '100%', maxHeight: '90%', backgroundColor: surface }]}
          >
            <Scroller contentContainerStyle={{ padding: 24, paddingBottom: 8, gap: 16 }}>
              <Text size="subheading" level={2}>
                {title}
              </Text>
              <CountTyped value={countTyped}>{children}</CountTyped>
            </Scroller>
            {isWarning && wouldLose && (
              <Stack style={{ paddingHorizontal: 24, paddingTop: 8 }}>
                <Notice tone="warning" text={common.closingLoses} />
              </Stack>
            )}
            <Inline wrap justify="flex-end" padding={24} style={{ paddingTop: 16 }}>
              <Button label={closeLabel ?? (action ? common.cancel : common.close)} onPress={onClose} />
              {action}
            </Inline>
          </Stack>
        </KeyboardAvoidingView>
      </Coverable>
      {above}
    </Modal>
  )
}

export interface Question {
  title: string
  text: string
  /** Names what will happen, never "OK". */
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

const asked = createStore<(Question & { answer(confirmed: boolean): void }) | null>(null)

/** Asks before going on. React Native's own Alert does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  asked.get()?.answer(false)
  return new Promise((resolve) =>
    asked.set({
      ...question,
      answer(confirmed) {
        asked.set(null)
        resolve(confirmed)
      },
    }),
  )
}

/** Shows what `confirm` asks. A question may name a patient, so it goes when its host does. */
export function ConfirmHost(): ReactElement | null {
  useEffect(() => () => asked.get()?.answer(false), [])
  return useStore(openDialogs).length === 0 ? <AskedQuestion /> : null
}

function AskedQuestion(): ReactElement | null {
  const question = useStore(asked)
  if (!question) return null

  const { title, text, confirmLabel, cancelLabel, isDestructive, answer } = question
  return (
    <Sheet
      title={title}
      closeLabel={cancelLabel}
      onClose={() => answer(false)}
      action={
        <Button
          look={isDestructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
      }
    >
      <Text>{text}</Text>
    </Sheet>
  )
}
