import { randomUUID } from 'node:crypto'
import { CLOSE_CODES, type ServerFrame } from '@telemed/contract/socket'
import { batched } from '#platform/batched'
import type { Bus } from '#platform/database/database'
import type { Log } from '#platform/log'
import type { Session } from '../sessions'

export type Publication =
  /** Other servers are sent ids alone, so a frame with content names the hint that stands for it. */
  | { to: string[] | 'operators' | 'everyone'; frame: ServerFrame; relayAs?: ServerFrame }
  /** Closes the sockets of an account, or of some of its sessions. */
  | { revoke: string; sessionIds?: string[] }

export interface Connection {
  session: Session
  send(text: string): void
  close(code: number): void
}

/** The open sockets of this process, and the way to those of the others. */
export interface Hub {
  /** Returns the function that takes the connection out again. */
  add(connection: Connection): () => void
  connections(): Connection[]
  publish(publication: Publication): void
  /** Resolves when the other processes have been told all that was published. */
  flush(): Promise<void>
}

/** A NOTIFY carries under 8,000 bytes. Ids and kinds are ASCII, so a character is a byte. */
const BYTES_A_MESSAGE = 7900
const IDS_A_MESSAGE = 150

export async function createHub(bus: Bus | null, log: Log): Promise<Hub> {
  const self = randomUUID()
  const byAccount = new Map<string, Set<Connection>>()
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

  const relay = batched<Publication[], void>(async (batch) => {
    const messages = pack(self, batch.flat())
    if (messages.length > 0)
      await bus?.send(messages).catch((err) => log.warn({ err }, 'Could not relay changes'))
    return []
  })

  await bus?.listen(
    (message) => {
      const [sender, ...lines] = message.split('\n')
      if (sender !== self) for (const line of lines) deliver(JSON.parse(line))
    },
    () => {
      for (const { close } of connections()) close(CLOSE_CODES.resync)
    },
  )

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
      if (bus) void relay(inSmallParts(publication))
    },
    flush: () => relay([]),
  }
}

/** A message is its sender, then one publication a line. */
function pack(sender: string, publications: Publication[]): string[] {
  const messages: string[] = []
  for (const publication of publications) {
    const line = `\n${JSON.stringify(publication)}`
    const last = messages.at(-1)
    if (last && last.length + line.length <= BYTES_A_MESSAGE) messages[messages.length - 1] += line
    else messages.push(sender + line)
  }
  return messages
}

function inSmallParts(publication: Publication): Publication[] {
  const slices = (ids: string[]): string[][] =>
    Array.from({ length: Math.ceil(ids.length / IDS_A_MESSAGE) }, (_, part) =>
      ids.slice(part * IDS_A_MESSAGE, (part + 1) * IDS_A_MESSAGE),
    )
  if ('revoke' in publication) {
    const { sessionIds } = publication
    return sessionIds ? slices(sessionIds).map((ids) => ({ ...publication, sessionIds: ids })) : [publication]
  }
  const { to, frame, relayAs = frame } = publication
  return (Array.isArray(to) ? slices(to) : [to]).map((part) => ({ to: part, frame: relayAs }))
}
