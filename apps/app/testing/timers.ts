type Callback = (...args: unknown[]) => void

const { setTimeout: once, setInterval: often, clearTimeout: clear } = globalThis
const running = new Map<number, NodeJS.Timeout | number>()
let lastId = 0

function cancel(id: number): void {
  clear(running.get(id))
  running.delete(id)
}

/** A phone's timers are numbers, and end with the app. */
export function installTimers(): void {
  Object.assign(globalThis, {
    setTimeout(callback: Callback, ms?: number, ...args: unknown[]): number {
      const id = ++lastId
      const fire = (): void => {
        running.delete(id)
        callback(...args)
      }
      running.set(id, once(fire, ms))
      return id
    },
    setInterval(callback: Callback, ms?: number, ...args: unknown[]): number {
      running.set(++lastId, often(callback, ms, ...args))
      return lastId
    },
    clearTimeout: cancel,
    clearInterval: cancel,
  })
}

export function stopTimers(): void {
  for (const id of [...running.keys()]) cancel(id)
}
