import { randomUUID } from 'node:crypto'
import type { Original } from '../originals'
import type { ContentOf } from './bundle'

/** A bundle's JSON with each file in its attachment. Ten files of 20 MB pass through a chunk at a time. */
export async function* withFilesInside(
  bundle: (contentOf: ContentOf) => string,
  read: (original: Original) => AsyncIterable<Uint8Array>,
): AsyncGenerator<string> {
  const gap = randomUUID()
  const originals: Original[] = []
  const around = bundle((original) => {
    originals.push(original)
    return { data: gap }
  }).split(gap)

  for (const [index, json] of around.entries()) {
    yield json
    if (originals[index]) yield* base64(read(originals[index]))
  }
}

async function* base64(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<string> {
  let rest = Buffer.alloc(0)
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([rest, chunk])
    // Only groups of three bytes encode without padding.
    const whole = bytes.length - (bytes.length % 3)
    yield bytes.toString('base64', 0, whole)
    rest = bytes.subarray(whole)
  }
  yield rest.toString('base64')
}
