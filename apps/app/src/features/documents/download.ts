import { type Result, UNREACHABLE } from '@telemed/client/result'

/** The whole body of an answer. The link may break after its headers came. */
export async function download(call: Promise<Result<Response>>): Promise<Result<Uint8Array<ArrayBuffer>>> {
  const result = await call
  if (!result.ok) return result
  try {
    return { ok: true, value: new Uint8Array(await result.value.arrayBuffer()) }
  } catch {
    return UNREACHABLE
  }
}
