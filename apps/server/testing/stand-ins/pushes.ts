import { must } from '@telemed/client/result'
import type { Member } from '../clinic'
import { expoPushStandIn } from './expo-push'
import { webPushStandIn } from './web-push'

/** Both push services. Every clinic has them, so that no test can reach a real one. */
export function pushStandIns() {
  const expo = expoPushStandIn()
  const web = webPushStandIn()
  return {
    expo,
    web,
    transport: (url: string, init: RequestInit) =>
      (url.startsWith('https://exp.host/') ? expo : web).fetch(url, init),

    /** Registers a phone for this member's session. `texts` is what it has been sent so far. */
    async phoneOf(member: Pick<Member, 'pushes'>, token = expo.newToken()) {
      await must(member.pushes.registerPhone({ token }))
      return { token, texts: () => expo.sentTo(token).map(({ body }) => body) }
    },

    async browserOf(member: Pick<Member, 'pushes'>) {
      const subscription = web.subscribe((await must(member.pushes.webKey({}))).publicKey)
      await must(member.pushes.registerBrowser(subscription))
      const texts = () => web.sentTo(subscription.endpoint).map(({ text }) => JSON.parse(text).title)
      return { ...subscription, texts }
    },

    close: () => Promise.all([expo.close(), web.close()]),
  }
}
