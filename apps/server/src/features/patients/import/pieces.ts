import { setImmediate as yieldToOthers } from 'node:timers/promises'

/** A piece of patients is a transaction, during which the embedded database serves nobody else. */
const PIECE_ROWS = 250

/** A long list crosses between threads as pieces of JSON, which the main thread reads one at a time. */
export type Pieces = Uint8Array<ArrayBuffer>[]

export function toPieces<Item>(items: Item[], present: (item: Item) => object): Pieces {
  return Array.from({ length: Math.ceil(items.length / PIECE_ROWS) }, (_, index) => {
    const piece = items.slice(index * PIECE_ROWS, (index + 1) * PIECE_ROWS)
    return new TextEncoder().encode(JSON.stringify(piece.map(present)))
  })
}

export const jsonOf = (piece: Uint8Array): string => new TextDecoder().decode(piece)

export async function fromPieces<Item>(pieces: Pieces): Promise<Item[]> {
  const items: Item[] = []
  for (const piece of pieces) items.push(...JSON.parse(jsonOf(await yieldToOthers(piece))))
  return items
}
