import { HEADERS } from '@telemed/contract/endpoint'
import { OWN_DEVICE_SESSION_MS } from '@telemed/domain/accounts/session'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { type Config, isLoopback } from '#platform/config'
import { Refused } from '../refusal'
import type { Exchange } from '../route'
import type { Services } from '../services'
import { findSession, type Session } from '../sessions'

/** Cookies ignore ports, so a demo and a real instance on one machine need different names. */
function cookieName({ demo }: Config): string {
  return demo ? 'telemed_demo' : 'telemed_session'
}

/**
 * Without a public URL only requests addressed to loopback are answered, which stops DNS rebinding and a
 * proxy put in front of an unconfigured server. A page of another origin is never answered.
 */
export function checkOrigin({ publicUrl }: Config, request: FastifyRequest): void {
  const { host = '', origin, forwarded, 'x-forwarded-for': forwardedFor } = request.headers
  if (!publicUrl && (!isLoopback(host.replace(/:\d+$/, '')) || forwarded || forwardedFor)) {
    throw new Refused(
      'wrong_origin',
      'This server has no TELEMED_PUBLIC_URL, so it answers on localhost only.',
    )
  }
  if (origin && origin !== (publicUrl ?? `http://${host}`) && !bearerToken(request))
    throw new Refused('wrong_origin')
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
}

export async function sessionOf(
  services: Services,
  request: FastifyRequest,
  expectedAccount: unknown = request.headers[HEADERS.account],
): Promise<Session | null> {
  const token =
    bearerToken(request) ??
    request.server.parseCookie(request.headers.cookie ?? '')[cookieName(services.config)]
  const session = token ? await findSession(services, token) : null
  return !expectedAccount || session?.accountId === expectedAccount ? session : null
}

export function exchangeOf(config: Config, request: FastifyRequest, reply: FastifyReply): Exchange {
  const setCookie = (value: string, maxAge: number | undefined): void => {
    const secure = config.publicUrl?.startsWith('https:') ?? false
    const options = { path: '/api', httpOnly: true, sameSite: 'strict', secure, maxAge } as const
    reply.header('set-cookie', request.server.serializeCookie(cookieName(config), value, options))
  }
  return {
    ip: request.ip,
    file: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
    setSessionCookie: (token, { ownDevice }) =>
      setCookie(token, ownDevice ? OWN_DEVICE_SESSION_MS / 1000 : undefined),
    clearSessionCookie: () => setCookie('', 0),
  }
}
