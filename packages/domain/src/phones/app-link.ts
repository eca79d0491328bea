import { readAddress } from './server-address'

export interface AppLink {
  /** The server that it belongs to, or null when it names none. */
  host: string | null
  /** With its fragment, such as `/reset#token=…`. */
  path: string
}

const LINK = /^(?:telemed:\/\/|(https?:\/\/[^/?#]*))\/*([^?#]*)(?:\?([^#]*))?(#.*)?$/i

/** Reads `https://host/acts/ID`, or `telemed://acts/ID` with an optional `?server=host`. Null for any other. */
export function readAppLink(url: string): AppLink | null {
  const [whole, origin, page, query = '', fragment = ''] = LINK.exec(url) ?? []
  if (!whole) return null
  const path = `/${page}${fragment}`
  const named = /(?:^|&)server=([^&]*)/.exec(query)?.[1]?.replace(/%3a/gi, ':').replace(/%2f/gi, '/')
  const server = origin ?? named
  if (server === undefined) return { host: null, path }
  const address = readAddress(server)
  return address && { host: address.host, path }
}
