export type AddressProblem = 'empty' | 'malformed' | 'insecure'

export interface Address {
  /** Null when none was typed. */
  scheme: 'http' | 'https' | null
  /** In lower case, with its port unless that is the scheme's own. */
  host: string
}

/** A name or an IPv4 address, in ASCII, where no letter can pass for another. A user name has no place in it. */
const ADDRESS = /^(?:(https?)(?::\/*|\/\/))?([a-z\d-]+(?:\.[a-z\d-]+)*)\.?(?::(\d{1,5}))?(?:[/?#]|$)/
const PRIVATE = /^(localhost|((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)(:\d+)?$/

/** Whether a host is this machine, or one that only its own network can reach. */
export function isPrivateHost(host: string): boolean {
  return PRIVATE.test(host)
}

/** Takes what people type or paste: capitals, the spaces that a keyboard adds, or a whole link. */
export function readAddress(typed: string): Address | null {
  const [, scheme, name, port] = ADDRESS.exec(typed.replace(/[\s\p{Cf}]/gu, '').toLowerCase()) ?? []
  if (!name || /^https?$/.test(name) || Number(port) > 65_535) return null
  const hasPort = port && Number(port) !== (scheme === 'http' ? 80 : 443)
  return { scheme: (scheme as Address['scheme']) ?? null, host: hasPort ? `${name}:${Number(port)}` : name }
}

/** The origins at which to look for a server, in order. `mayBePlain` lets a private host do without TLS. */
export function originsToTry(typed: string, mayBePlain: boolean): string[] | AddressProblem {
  if (typed.trim() === '') return 'empty'
  const address = readAddress(typed)
  if (!address) return 'malformed'
  const plain =
    mayBePlain && address.scheme !== 'https' && isPrivateHost(address.host) ? [`http://${address.host}`] : []
  if (address.scheme === 'http') return plain.length > 0 ? plain : 'insecure'
  return [`https://${address.host}`, ...plain]
}
