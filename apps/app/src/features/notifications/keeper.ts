import { PUSH_TOPICS } from '@telemed/domain/notifications'
import { useEffect } from 'react'
import { useIsOffline } from '@/data/offline'
import { useSignedIn } from '@/data/session'
import { onWake } from '@/platform/device'
import { dismissDelivered, nameChannels, onAddressChange } from '@/platform/push/push'
import { useStore } from '@/platform/store'
import { isAbout, type PageInFront } from './page-in-front'
import { pushState, registerAgain, registerDevice } from './registration'
import { useTopicTexts } from './texts'

/** Keeps this device registered while someone is signed in, and clears the pushes of the page that they open. */
export function PushKeeper({ page }: { page: PageInFront }): null {
  const { vault } = useSignedIn()
  const topics = useTopicTexts()
  const isOffline = useIsOffline()
  const isOn = useStore(pushState) === 'on'
  const params = useStore(page)

  useEffect(() => void nameChannels(PUSH_TOPICS.map((topic) => [topic, topics[topic].label])), [topics])
  useEffect(() => onAddressChange(registerAgain), [])
  // Someone who comes back may have been to the system's settings.
  useEffect(() => onWake(registerDevice), [])
  useEffect(() => void registerDevice(), [vault, isOffline])
  useEffect(() => void (isOn && params && dismissDelivered((path) => isAbout(params, path))), [isOn, params])
  return null
}
