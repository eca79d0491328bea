import DateTimePicker from '@react-native-community/datetimepicker'
import { type ReactElement, type Ref, useCallback, useRef, useState } from 'react'
import { Platform, Pressable, Text, View } from 'react-native'

export interface MomentInputProps {
  kind: 'date' | 'time'
  label: string
  /** `YYYY-MM-DD` or `HH:mm` as on the wall, or empty. */
  value: string
  onChange(value: string): void
  isWrong: boolean
  ink: { color: string; fontSize: number; fontFamily: string | undefined }
  box: { backgroundColor: string; borderColor: string; borderRadius: number; minHeight: number }
  ref?: Ref<{ focus(): void }> | undefined
}

/** The picker works in UTC, which has no clock change, so it hands back exactly the figures that were chosen. */
export function MomentInput({ kind, label, value, onChange, ink, box }: MomentInputProps): ReactElement {
  const [isOpen, setOpen] = useState(false)
  const isDate = kind === 'date'
  const figures = value || (isDate ? new Date().toISOString().slice(0, 10) : '09:00')
  const date = new Date(isDate ? `${figures}T12:00:00Z` : `2001-01-01T${figures}:00Z`)
  const shown = isDate
    ? date.toLocaleDateString(undefined, { dateStyle: 'medium', timeZone: 'UTC' })
    : figures
  const isIos = Platform.OS === 'ios'

  // Given a new handler, Android's open dialog turns back to `value`, as it would at each tick of the clock.
  const latestOnChange = useRef(onChange)
  latestOnChange.current = onChange
  const close = useCallback(() => setOpen(false), [])
  const choose = useCallback(
    (_event: unknown, chosen: Date) => {
      setOpen(false)
      latestOnChange.current(isDate ? chosen.toISOString().slice(0, 10) : chosen.toISOString().slice(11, 16))
    },
    [isDate],
  )

  const picker = (
    <DateTimePicker
      mode={kind}
      value={date}
      timeZoneName="UTC"
      accessibilityLabel={label}
      onDismiss={close}
      onValueChange={choose}
    />
  )
  // On iOS the picker is a control of its own, which cannot be empty. On Android it is a dialog.
  if (isIos && value)
    return (
      <View style={{ minHeight: box.minHeight, justifyContent: 'center', alignItems: 'flex-start' }}>
        {picker}
      </View>
    )
  return (
    <>
      <Pressable
        role="button"
        aria-label={value ? `${label}, ${shown}` : label}
        onPress={() => (isIos ? onChange(figures) : setOpen(true))}
        style={({ pressed }) => [
          box,
          { borderWidth: 1, paddingHorizontal: 12, justifyContent: 'center', opacity: pressed ? 0.85 : 1 },
        ]}
      >
        <Text style={ink}>{value ? shown : '–'}</Text>
      </Pressable>
      {isOpen && picker}
    </>
  )
}
