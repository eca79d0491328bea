import type * as KeepAwake from 'expo-keep-awake'
import { replacePackage } from '../replace'

const DEFAULT_TAG = 'ExpoKeepAwakeDefaultTag'

/** The screen stays on while this holds a tag. */
export const awakeFor = new Set<string>()

replacePackage<typeof KeepAwake>('expo-keep-awake', () => {
  awakeFor.clear()
  return {
    activateKeepAwakeAsync: async (tag = DEFAULT_TAG) => void awakeFor.add(tag),
    deactivateKeepAwake: async (tag = DEFAULT_TAG) => void awakeFor.delete(tag),
  }
})
