import { Readable } from 'node:stream'
import { setImmediate as yieldToOthers } from 'node:timers/promises'
import type { FastifyReply } from 'fastify'

const ITEMS_AT_ONCE = 1000

const isLong = (value: unknown): value is unknown[] => Array.isArray(value) && value.length > ITEMS_AT_ONCE

/** An answer with a long list, as an import's may be, is written in slices, so that other requests pass between them. */
export function inSlicesIfLong(reply: FastifyReply, answer: object): object {
  if (!Object.values(answer).some(isLong)) return answer
  return reply
    .type('application/json; charset=utf-8')
    .send(Readable.from(slices(answer), { objectMode: false }))
}

async function* slices(answer: object): AsyncGenerator<string> {
  const fields = Object.entries(answer).filter(([, value]) => value !== undefined)
  for (const [index, [name, value]] of fields.entries()) {
    yield `${index ? ',' : '{'}${JSON.stringify(name)}:${isLong(value) ? '' : JSON.stringify(value)}`
    if (!isLong(value)) continue
    for (let at = 0; at < value.length; at += ITEMS_AT_ONCE)
      yield await yieldToOthers(
        (at ? ',' : '[') + JSON.stringify(value.slice(at, at + ITEMS_AT_ONCE)).slice(1, -1),
      )
    yield ']'
  }
  yield '}'
}
