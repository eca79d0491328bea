import { type Client, createClient } from '@telemed/client/client'
import type { Credentials } from '@telemed/client/request'
import type { FailureCode } from '@telemed/client/result'
import { leaveCrumb } from '@/platform/monitor/monitor-trail'
import { serverAddress } from '@/platform/server-address'
import { readToken } from '@/platform/storage'
import { createStore, type Store } from '@/platform/store'
import { learnServerTime } from './clock'
import { probeServer } from './offline'

export const credentials: Store<Credentials> = createStore<Credentials>({ token: readToken() })

const STANDING_CODES: FailureCode[] = ['signed_out', 'suspended', 'not_verified', 'second_factor_required']

/** Rises whenever an answer suggests that the session is not what the app believes. */
export const sessionDoubts: Store<number> = createStore(0)

export function doubtSession(): void {
  sessionDoubts.set(sessionDoubts.get() + 1)
}

export const client: Client = createClient({
  get baseUrl() {
    return serverAddress.get()
  },
  credentials: credentials.get,
  onTime: learnServerTime,
  onFailure({ code }, { method, path }) {
    leaveCrumb(`request ${method} ${path} ${code}`)
    if (STANDING_CODES.includes(code)) doubtSession()
    if (code === 'unreachable') void probeServer()
  },
})
