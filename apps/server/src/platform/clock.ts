import { type Instant, toInstant } from '@telemed/domain/time'

export interface Clock {
  now(): Instant
}

/** For the demo and for tests. `telemed serve` has no way to reach one. */
export interface MovableClock extends Clock {
  advance(ms: number): void
}

export const systemClock: Clock = { now: () => toInstant(Date.now()) }

export function movableClock(): MovableClock {
  let offset = 0
  return {
    now: () => toInstant(Date.now() + offset),
    advance(ms) {
      offset += ms
    },
  }
}
