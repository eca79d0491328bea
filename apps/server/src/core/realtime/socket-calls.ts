import { SOCKET_CALLS } from '@telemed/contract/api'
import type { CallFrame, ServerFrame } from '@telemed/contract/socket'

import { refusalOf } from '../failures'
import { Refused, valid } from '../refusal'
import type { Exchange, Route } from '../route'
import type { Services } from '../services'
import { admit, type Session } from '../sessions'

export type SocketRoutes = Map<string, Route>

const NO_EXCHANGE: Exchange = {
  ip: '',
  file: Buffer.alloc(0),
  setSessionCookie() {},
  clearSessionCookie() {},
}

/** The endpoints that the contract also offers on the socket, by name. They run the same handlers as over HTTP. */
export function socketRoutes(routes: Route[]): SocketRoutes {
  return new Map(
    routes.flatMap((route) => {
      const name = SOCKET_CALLS.get(route.endpoint)
      return name ? [[name, route]] : []
    }),
  )
}

export async function answerCall(
  services: Services,
  routes: SocketRoutes,
  session: Session,
  frame: CallFrame,
): Promise<ServerFrame> {
  const route = routes.get(frame.call)
  const call = route ? frame.call : 'unknown'
  try {
    if (!route) throw new Refused('invalid', 'There is no such call.')
    const { callers, input: schema } = route.endpoint
    if (callers !== 'anyone' && callers !== 'guest') admit(session, callers)
    if (typeof frame.input !== 'object' || frame.input === null)
      throw new Refused('invalid', 'The input must be an object.')
    const input = valid(schema, frame.input)

    const value = await route.handle(services, { session, guest: null }, input, NO_EXCHANGE)
    services.metrics.socketCalls.inc({ call, outcome: 'ok' })
    return { type: 'result', id: frame.id, value }
  } catch (err) {
    const { body } = refusalOf(services, err, { route: call })
    services.metrics.socketCalls.inc({ call, outcome: body.code })
    return { type: 'error', id: frame.id, error: body }
  }
}
