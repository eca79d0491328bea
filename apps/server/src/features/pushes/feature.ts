import type { Feature } from '#core/feature'
import { outboxSweep } from '#core/outbox/sweep'
import { registerBrowser, registerPhone } from './devices'
import { expoPushes, expoReceipts } from './expo-push'
import { chooseTopic, listTopics } from './topics'
import { urgentMails } from './urgent-mail'
import { getWebKey, webPushes } from './web-push'

export const pushesFeature: Feature = {
  routes: [getWebKey, registerPhone, registerBrowser, listTopics, chooseTopic],
  sweeps: [
    outboxSweep(expoReceipts),
    outboxSweep(expoPushes),
    outboxSweep(webPushes),
    outboxSweep(urgentMails),
  ],
}
