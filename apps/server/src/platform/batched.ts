interface Waiter<Item, Value> {
  item: Item
  resolve: (value: Value) => void
  reject: (error: unknown) => void
}

const MAX_BATCH = 500

/**
 * Lets concurrent calls share a round trip. One run is in flight, and the next takes whatever queued
 * meanwhile: no timer, and nothing cached. `run` gives one value an item, in order.
 */
export function batched<Item, Value>(
  run: (items: Item[]) => Promise<Value[]>,
): (item: Item) => Promise<Value> {
  const queue: Waiter<Item, Value>[] = []
  let running = false

  async function drain(): Promise<void> {
    running = true
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH)
      try {
        const values = await run(batch.map(({ item }) => item))
        for (const [index, { resolve }] of batch.entries()) resolve(values[index] as Value)
      } catch (error) {
        for (const { reject } of batch) reject(error)
      }
    }
    running = false
  }

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject })
      if (!running) void drain()
    })
}
