import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

/** Keeps the screen on, and returns the way to let go. */
export async function holdScreenOn(tag: string): Promise<() => Promise<void>> {
  await activateKeepAwakeAsync(tag)
  return () => deactivateKeepAwake(tag)
}
