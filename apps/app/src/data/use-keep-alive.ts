import { MINUTE, msBetween, SECOND } from '@telemed/domain/time'
import { useEffect } from 'react'
import { onUserInput } from '@/platform/device'
import { client } from './client'
import { serverNow } from './clock'
import { amendSession, checkSession, useSignedIn } from './session'

/** Tells the server that someone is there, and notices the end of the session even when it cannot be reached. */
export function useKeepAlive(): void {
  const { ownDevice, expiresAt, professional } = useSignedIn().session
  // A suspended account has no socket on which to hear that it is reinstated.
  const isSuspended = professional?.status === 'suspended'

  useEffect(() => {
    if (ownDevice) return undefined
    let toldAt = '1970-01-01T00:00:00.000Z'
    return onUserInput(async () => {
      if (msBetween(toldAt, serverNow()) < MINUTE) return
      toldAt = serverNow()
      const result = await client.sessions.keepAlive()
      if (result.ok) amendSession(result.value)
    })
  }, [ownDevice])

  useEffect(() => {
    const timer = setInterval(() => (isSuspended || serverNow() >= expiresAt) && checkSession(), 5 * SECOND)
    return () => clearInterval(timer)
  }, [expiresAt, isSuspended])
}
