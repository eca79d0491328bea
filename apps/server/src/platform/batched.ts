interface Waiter<Item, Value> {
  item: Item
  resolve: (value: Value) => void
  reject: (error: unknown) => void
}

const MAX_BATCH = 500

/**
 * Lets concurrent calls share a round trip. One run is in flight in each lane, and the next takes whatever queued
 * meanwhile: no timer, and nothing cached. `run` gives one value an item, in order.
 */
export function batched<Item, Value>(
  run: (items: Item[]) => Promise<Value[]>,
  { most = MAX_BATCH, lanes = 1 } = {},
): (item: Item) => Promise<Value> {
  const queue: Waiter<Item, Value>[] = []
  let running = 0

  async function drain(): Promise<void> {
    running++
    while (queue.length > 0) {
      const batch = queue.splice(0, most)
      try {
        const values = await run(batch.map(({ item }) => item))
        for (const [index, { resolve }] of batch.entries()) resolve(values[index] as Value)
      } catch (error) {
        for (const { reject } of batch) reject(error)
      }
    }
    running--
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject })
      if (running < lanes) void drain()
    })
}
