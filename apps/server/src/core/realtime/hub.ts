import { CLOSE_CODES, type ServerFrame } from '@telemed/contract/socket'
import type { Bus } from '#platform/database/database'
import type { Log } from '#platform/log'
import type { Session } from '../sessions'
import { openRelay } from './relay'

export type Publication =
  /** Other servers are sent ids alone, so a frame with content names the hint that stands for it. */
  | { to: string[] | 'operators' | 'everyone'; frame: ServerFrame; relayAs?: ServerFrame }
  /** Closes the sockets of an account, or of some of its sessions. */
  | { revoke: string; sessionIds?: string[] }

/** What servers say to each other, and to no socket. */
interface Word {
  topic: string
  content: unknown
}

export interface Connection {
  session: Session
  send(text: string): void
  close(code: number): void
}

/** The open sockets of this process, and the way to the other processes. */
export interface Hub {
  /** Returns the function that takes the connection out again. */
  add(connection: Connection): () => void
  connections(): Connection[]
  publish(publication: Publication): void
  /** At most once: what matters must also follow from the database. */
  tellOthers(topic: string, content: unknown): void
  /** A topic has one listener. */
  subscribe<Content>(topic: string, listener: (content: Content) => void): void
  /** Resolves when the other processes have been told all that was published. */
  flush(): Promise<void>
  close(): Promise<void>
}

export async function createHub(bus: Bus | null, log: Log): Promise<Hub> {
  const byAccount = new Map<string, Set<Connection>>()
  const listeners = new Map<string, (content: never) => void>()
  const connections = (): Connection[] => [...byAccount.values()].flatMap((own) => [...own])

  function audience(to: string[] | 'operators' | 'everyone'): Connection[] {
    if (Array.isArray(to)) return [...new Set(to)].flatMap((id) => [...(byAccount.get(id) ?? [])])
    return connections().filter(({ session }) => to === 'everyone' || session.standing === 'operator')
  }

  function deliver(publication: Publication): void {
    if ('revoke' in publication) {
      for (const { session, close } of audience([publication.revoke])) {
        if (publication.sessionIds?.includes(session.id) ?? true) close(CLOSE_CODES.revoked)
      }
    } else {
      const text = JSON.stringify(publication.frame)
      for (const connection of audience(publication.to)) connection.send(text)
    }
  }

  const relay =
    bus &&
    (await openRelay<Publication | Word>(bus, log, {
      onItem: (item) =>
        'topic' in item ? listeners.get(item.topic)?.(item.content as never) : deliver(item),
      onGap() {
        for (const { close } of connections()) close(CLOSE_CODES.resync)
      },
    }))

  return {
    connections,
    add(connection) {
      const { accountId } = connection.session
      byAccount.set(accountId, (byAccount.get(accountId) ?? new Set()).add(connection))
      return () => {
        const own = byAccount.get(accountId)
        if (own?.delete(connection) && own.size === 0) byAccount.delete(accountId)
      }
    },
    publish(publication) {
      deliver(publication)
      relay?.send(
        'revoke' in publication
          ? publication
          : { to: publication.to, frame: publication.relayAs ?? publication.frame },
      )
    },
    tellOthers: (topic, content) => relay?.send({ topic, content }),
    subscribe: (topic, listener) => void listeners.set(topic, listener),
    flush: async () => relay?.flush(),
    close: async () => relay?.close(),
  }
}
