import { setStringAsync } from 'expo-clipboard'
import { printAsync } from 'expo-print'
import { Linking, Platform, Share } from 'react-native'

export const HAS_SHARE_SHEET: boolean = true

/** Each of these rejects when the device refuses. Closing a sheet unused is no refusal. */
export async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message })
}

export async function writeSms(phone: string, message: string): Promise<void> {
  await Linking.openURL(`sms:${phone}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(message)}`)
}

export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error
  })
}
