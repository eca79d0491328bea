import { randomUUID } from 'node:crypto'
import { DAY, SECOND } from '@telemed/domain/time'
import { batched } from '#platform/batched'
import type { Bus } from '#platform/database/database'
import type { Log } from '#platform/log'

/** Carries items to the other processes, in order, or says that some may have been lost. */
export interface Relay<Item> {
  send(item: Item): void
  /** Resolves when all that was sent has gone. */
  flush(): Promise<void>
  close(): Promise<void>
}

interface Receiver<Item> {
  onItem(item: Item): void
  onGap(): void
}

/** A NOTIFY carries under 8,000 bytes. */
const BYTES_A_PIECE = 7900
/** After news has left, the next waits this long for company, or each command would cost a NOTIFY of its own. */
const PAUSE_MS = 10
const BEAT_MS = 2 * SECOND
const SILENCE_LIMIT_MS = 10 * SECOND

interface Peer {
  /** The number of its last piece. */
  count: number
  heardAt: number
  unfinished: string
  /** Its count is kept, since it may still be serving, and come back having lost more. */
  isSilent?: true
}

/**
 * A batch is JSON in ASCII, cut into numbered pieces, which one transaction delivers together. A process can die
 * between a commit and its news, so each one beats, and one that goes silent without a goodbye counts as a gap.
 */
export async function openRelay<Item>(
  bus: Bus,
  log: Log,
  { onItem, onGap }: Receiver<Item>,
): Promise<Relay<Item>> {
  const self = randomUUID()
  const peers = new Map<string, Peer>()
  let count = 0
  let lastMark: 'end' | 'bye' = 'end'

  async function post(items: Item[]): Promise<void> {
    const text = JSON.stringify(items).replace(/[\u0080-\uffff]/g, escaped)
    const pieces: string[] = []
    for (let at = 0; at < text.length; at += BYTES_A_PIECE) {
      const mark = at + BYTES_A_PIECE < text.length ? 'more' : lastMark
      pieces.push(`${self} ${++count} ${mark}\n${text.slice(at, at + BYTES_A_PIECE)}`)
    }
    // The others tell what failed by the numbers that they miss.
    await bus.send(pieces).catch((err) => log.debug({ err }, 'Could not relay changes'))
  }
  const postTogether = batched<Item[], void>((batch) => post(batch.flat()).then(() => []))

  const held: Item[] = []
  let isPausing = false
  const flush = (): Promise<void> => postTogether(held.splice(0))
  function release(): void {
    isPausing = held.length > 0
    if (!isPausing) return
    void flush()
    setTimeout(release, PAUSE_MS).unref()
  }

  function receive(piece: string): void {
    const cut = piece.indexOf('\n')
    const [sender = '', number, mark] = piece.slice(0, cut).split(' ')
    if (sender === self) return

    const known = peers.get(sender)
    const follows = known?.count === Number(number) - 1
    const text = (follows ? known.unfinished : '') + piece.slice(cut + 1)
    if (mark === 'bye') peers.delete(sender)
    else
      peers.set(sender, {
        count: Number(number),
        heardAt: Date.now(),
        unfinished: mark === 'more' ? text : '',
      })
    if (known && !follows) onGap()
    if (mark !== 'more') for (const item of JSON.parse(text)) onItem(item)
  }

  await bus.listen((piece) => {
    try {
      receive(piece)
    } catch (err) {
      log.warn({ err }, "Could not read another server's news, so clients are told to catch up")
      onGap()
    }
  }, onGap)

  const beats = setInterval(() => {
    void flush()
    for (const [id, peer] of peers) {
      const silentMs = Date.now() - peer.heardAt
      if (silentMs > DAY) peers.delete(id)
      if (peer.isSilent || silentMs <= SILENCE_LIMIT_MS) continue
      peer.isSilent = true
      log.warn('Another server went silent, so clients are told to catch up')
      onGap()
    }
  }, BEAT_MS).unref()
  await flush()

  return {
    flush,
    send(item) {
      held.push(item)
      if (!isPausing) release()
    },
    async close() {
      // A goodbye says that all was told, so nothing may commit after it.
      await bus.stopWriting()
      clearInterval(beats)
      await flush()
      lastMark = 'bye'
      await flush()
    },
  }
}

function escaped(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
}
