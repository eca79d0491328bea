import type { AndroidNativeProps, DateTimePickerEvent } from '@react-native-community/datetimepicker'
import { replaceNativeModule } from '../replace'

type Answer = { action: string } & Partial<DateTimePickerEvent['nativeEvent']>
type Options = Pick<AndroidNativeProps, 'timeZoneName'> & { value: number }

/** Android's dialog, while it is open. Set `value` to turn it. On iOS the picker is an element of the page. */
export let pickerDialog: (Options & { confirm(): void }) | null = null

for (const [name, action] of [
  ['RNCDatePicker', 'dateSetAction'],
  ['RNCTimePicker', 'timeSetAction'],
  ['RNCMaterialDatePicker', 'dateSetAction'],
  ['RNCMaterialTimePicker', 'timeSetAction'],
] as const) {
  replaceNativeModule(name, () => {
    pickerDialog = null
    return {
      open: (options: Options) =>
        new Promise<Answer>((resolve) => {
          // Opening it again turns the open dialog back to the given value, and never answers.
          if (pickerDialog) return void Object.assign(pickerDialog, options)
          pickerDialog = {
            ...options,
            confirm() {
              pickerDialog = null
              resolve({ action, timestamp: this.value, utcOffset: 0 })
            },
          }
        }),
      async dismiss(): Promise<boolean> {
        const wasOpen = pickerDialog !== null
        pickerDialog = null
        return wasOpen
      },
    }
  })
}
