import { move, transferableSymbol, valueSymbol } from 'piscina'
import { collectGarbage } from '../memory'
import { sha256 } from '../secrets'
import type { Inspection, InspectionTask } from './inspector'
import { draw } from './renditions'

export default async function run(task: InspectionTask): Promise<unknown> {
  const inspection = await inspect(task).catch((): Inspection => ({ ok: false, code: 'file_damaged' }))
  if (task.mimeType !== 'application/pdf') setImmediate(collectGarbage)
  const buffers = inspection.ok ? [task.bytes.buffer] : []
  return move({ [transferableSymbol]: buffers, [valueSymbol]: inspection } as never)
}

async function inspect({ bytes, mimeType }: InspectionTask): Promise<Inspection> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  if (mimeType === 'application/pdf') {
    checkPdfIsWhole(file)
    return { ok: true, bytes, sha256: sha256(file), renditions: null }
  }
  const renditions = await draw(file, mimeType)
  return renditions
    ? { ok: true, bytes, sha256: sha256(file), renditions }
    : { ok: false, code: 'too_many_pixels' }
}

/** Padding or a little junk may follow the last marker, but not further objects. */
function checkPdfIsWhole(file: Buffer): void {
  const end = file.lastIndexOf('%%EOF')
  if (end < 0 || /\d+\s+\d+\s+obj/.test(file.toString('latin1', end, end + 4096)))
    throw new Error('Truncated PDF')
}
