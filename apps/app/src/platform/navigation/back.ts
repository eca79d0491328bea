import { BackHandler } from 'react-native'

/** Hears Android's Back in place of the navigator. A browser's Back cannot be held, so there it also goes on. */
export function onBack(listener: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener()
    return true
  })
  return () => subscription.remove()
}
