import { Linking } from 'react-native'

/** Hands an `otpauth:` address to an authenticator app. A phone rejects if it has none; a browser cannot tell. */
export async function openAuthenticator(uri: string): Promise<void> {
  await Linking.openURL(uri)
}
