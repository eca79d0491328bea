import { TOPICS } from '@telemed/domain/notifications'
import { object } from 'yup'
import { endpoint } from './endpoint'
import { choice, flag, line, matching } from './fields'
import * as view from './view'

/** All that a push holds. The text is fixed, and the path has ids alone. */
export interface PushContent {
  title: string
  /** The page that a tap opens. */
  path: string
}

const base64url = (length: number) => matching(line(length + 2, length), /^[\w-]+=*$/, 'bad_character')

const choicesView = view.shape({ muted: view.listOf(view.oneOf(TOPICS)) })

export const pushes = {
  webKey: endpoint({
    method: 'GET',
    path: '/api/pushes/web-key',
    summary: 'The public key with which a browser subscribes to Web Push',
    callers: 'verified',
    input: object({}),
    output: view.shape({ publicKey: view.text }),
  }),
  registerPhone: endpoint({
    method: 'PUT',
    path: '/api/pushes/phone',
    summary: 'Send pushes to this Expo token, for as long as this session lasts',
    callers: 'verified',
    input: object({ token: matching(line(200), /^Expo(nent)?PushToken\[[!-~]+\]$/, 'bad_character') }),
    output: view.done,
  }),
  registerBrowser: endpoint({
    method: 'PUT',
    path: '/api/pushes/browser',
    summary: 'Send pushes to this Web Push subscription, for as long as this session lasts',
    callers: 'verified',
    input: object({
      endpoint: matching(line(2000), /^[!-~]+$/, 'bad_character'),
      p256dh: base64url(87),
      auth: base64url(22),
    }),
    output: view.done,
  }),
  topics: endpoint({
    method: 'GET',
    path: '/api/pushes/topics',
    summary: 'The topics that you have turned off',
    callers: 'verified',
    input: object({}),
    output: choicesView,
  }),
  chooseTopic: endpoint({
    method: 'PUT',
    path: '/api/pushes/topics/:topic',
    summary: 'Turn a topic on or off, on all your devices',
    callers: 'verified',
    input: object({ topic: choice(TOPICS), wanted: flag }),
    output: choicesView,
  }),
}
