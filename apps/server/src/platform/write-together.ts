import type { Writable } from 'node:stream'

/** What is written during this turn shares one system call, which costs more than making the bytes. */
export function writeTogether(wire: Writable): void {
  if (wire.writableCorked) return
  wire.cork()
  process.nextTick(() => wire.uncork())
}
