import type { Readable } from 'node:stream'
import type { Endpoint, Input, Output } from '@telemed/contract/endpoint'
import { GUEST_ID, type Guest } from './access/guests'
import type { Services } from './services'
import type { Session } from './sessions'
import { type Reader, type Tx, transact } from './transaction'

export interface Download {
  content: Readable
  mimeType: string
  name: string
  sizeBytes?: number
}

/** What a handler may know of, and do to, its HTTP exchange. */
export interface Exchange {
  ip: string
  userAgent?: string | undefined
  /** The body of an upload. */
  file: Buffer<ArrayBuffer>
  setSessionCookie(token: string, session: { ownDevice: boolean }): void
  clearSessionCookie(): void
}

export interface SignedIn {
  me: string
  session: Session
}

export interface AsGuest {
  me: string
  guest: Guest
}

/** Who was admitted to the endpoint: at most one of the two. */
export interface Admitted {
  session: Session | null
  guest: Guest | null
}

type Who<E extends Endpoint> = E['callers'] extends 'anyone'
  ? { me: null }
  : E['callers'] extends 'guest'
    ? AsGuest
    : SignedIn
type Answer<E extends Endpoint> = Promise<E['output'] extends 'file' ? Download : Output<E>>

export type QueryContext<Caller = SignedIn> = Reader & Caller & { origin: string; services: Services }
export type CommandContext<Caller = SignedIn> = Tx & Caller
export type StagedContext<Caller = SignedIn> = QueryContext<Caller> & {
  exchange: Exchange
  transaction<Value>(work: (tx: CommandContext<Caller>) => Promise<Value>): Promise<Value>
}

export interface Route {
  endpoint: Endpoint
  /** The caller has been admitted and the input validated. */
  handle(services: Services, admitted: Admitted, input: object, exchange: Exchange): Promise<unknown>
}

/** For slow work that must stay outside a transaction, such as hashing a password or writing a file. */
export function staged<E extends Endpoint>(
  endpoint: E,
  handler: (ctx: StagedContext<Who<E>>, input: Input<E>) => Answer<E>,
): Route {
  return {
    endpoint,
    handle(services, { session, guest }, input, exchange) {
      const who = { me: session?.accountId ?? (guest && GUEST_ID), session, guest } as Who<E>
      const transaction = <Value>(work: (tx: CommandContext<Who<E>>) => Promise<Value>) =>
        transact(services, who, work)
      const ctx = {
        db: services.db,
        now: services.clock.now(),
        origin: services.origin(),
        services,
        exchange,
        transaction,
        // Node 20 takes 25 times longer over an object that starts with a spread and then gains keys.
        ...who,
      }
      return handler(ctx as StagedContext<Who<E>>, input)
    },
  }
}

/** Reads, outside any transaction. */
export function query<E extends Endpoint>(
  endpoint: E,
  handler: (ctx: QueryContext<Who<E>>, input: Input<E>) => Answer<E>,
): Route {
  return staged(endpoint, handler)
}

/** One transaction: lock, check access, decide, save with its audit rows. Hints go out after the commit. */
export function command<E extends Endpoint>(
  endpoint: E,
  handler: (tx: CommandContext<Who<E>>, input: Input<E>) => Answer<E>,
): Route {
  return staged(endpoint, (ctx, input) => ctx.transaction((tx) => handler(tx, input)))
}
