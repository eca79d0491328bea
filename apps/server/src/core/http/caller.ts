import { HEADERS } from '@telemed/contract/endpoint'
import { OWN_DEVICE_SESSION_MS } from '@telemed/domain/accounts/session'
import type { FastifyReply, FastifyRequest } from 'fastify'
import { type Config, isLoopback } from '#platform/config'
import { Refused } from '../refusal'
import type { Exchange } from '../route'
import type { Services } from '../services'
import { findSession, type Session } from '../sessions'
import { isHttps } from './headers'

/** Version 0.1.0 used this one under HTTPS too. */
const PLAIN_COOKIE = { name: 'telemed_session', path: '/api' }

function cookieOf(config: Config): { name: string; path: string } {
  // Cookies ignore ports, so a demo and a real instance on one machine need different names.
  if (config.demo) return { name: 'telemed_demo', path: '/api' }
  // The prefix keeps another host of the hospital's domain from planting a session of its own.
  return isHttps(config) ? { name: '__Host-telemed_session', path: '/' } : PLAIN_COOKIE
}

/**
 * Without a public URL only requests addressed to loopback are answered, which stops DNS rebinding and a
 * proxy put in front of an unconfigured server. A page of another origin is never answered, on a socket either:
 * it cannot send a bearer token, since no preflight is granted.
 */
export function checkOrigin({ publicUrl, demo }: Config, request: FastifyRequest): void {
  const { host = '', origin, forwarded, 'x-forwarded-for': forwardedFor } = request.headers
  if (!publicUrl && (!isLoopback(host.replace(/:\d+$/, '')) || forwarded || forwardedFor)) {
    throw new Refused(
      'wrong_origin',
      'This server has no TELEMED_PUBLIC_URL, so it answers on localhost only.',
    )
  }
  // The phone app reaches a demo on a local network without TLS.
  if (demo && publicUrl && origin === publicUrl.replace('https:', 'http:')) return
  if (origin && !isSameOrigin(origin, publicUrl ?? `http://${host}`) && !bearerToken(request))
    throw new Refused('wrong_origin')
}

/**
 * React Native's sockets, the room's too, give the server's own address as their origin. Android spells it as
 * the app was told it, capitals and `:443` included.
 */
function isSameOrigin(origin: string, own: string): boolean {
  return origin === own || (URL.canParse(origin) && new URL(origin).origin === own)
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
}

export async function sessionOf(
  services: Services,
  request: FastifyRequest,
  expectedAccount: unknown = request.headers[HEADERS.account],
): Promise<Session | null> {
  const token = bearerToken(request)
  const session = await (token ? findSession(services, token) : sessionOfCookie(services, request))
  return !expectedAccount || session?.accountId === expectedAccount ? session : null
}

async function sessionOfCookie(
  services: Services,
  { headers, server }: FastifyRequest,
): Promise<Session | null> {
  // A link or an image sends no Origin, and SameSite lets it through from another host of the same domain.
  if (headers['sec-fetch-site']?.endsWith('-site')) return null

  const cookies = server.parseCookie(headers.cookie ?? '')
  const token = cookies[cookieOf(services.config).name]
  if (token) return findSession(services, token)

  const earlier = isHttps(services.config) && cookies[PLAIN_COOKIE.name]
  const session = earlier ? await findSession(services, earlier) : null
  return session?.isFromFirstRelease ? session : null
}

export function exchangeOf(config: Config, request: FastifyRequest, reply: FastifyReply): Exchange {
  const setCookie = (value: string, maxAge: number | undefined): void => {
    const secure = isHttps(config)
    const write = ({ name, path }: typeof PLAIN_COOKIE, value: string, maxAge: number | undefined): void => {
      const options = { path, httpOnly: true, sameSite: 'strict', secure, maxAge } as const
      reply.header('set-cookie', request.server.serializeCookie(name, value, options))
    }
    write(cookieOf(config), value, maxAge)
    // Left in place, the earlier cookie would come back into force at the next sign-out.
    if (secure) write(PLAIN_COOKIE, '', 0)
  }
  return {
    ip: request.ip,
    userAgent: request.headers['user-agent'],
    file: Buffer.isBuffer(request.body) ? (request.body as Exchange['file']) : Buffer.alloc(0),
    setSessionCookie: (token, { ownDevice }) =>
      setCookie(token, ownDevice ? OWN_DEVICE_SESSION_MS / 1000 : undefined),
    clearSessionCookie: () => setCookie('', 0),
  }
}
