import { MINUTE, SECOND } from '@telemed/domain/time'
import { type HttpRequest, toResult } from './request'
import { type Result, UNREACHABLE } from './result'

/** An upload may take as long as the link needs, provided that it moves. */
const STALL_MS = 30 * SECOND
/** The last bytes may still sit in a buffer, and the server draws a photo's previews before it answers. */
const ANSWER_MS = 2 * MINUTE

/** What this module needs of an XMLHttpRequest, since `fetch` reports no upload progress. */
export interface Transport<Body> {
  readonly status: number
  readonly responseText: string
  readonly upload: {
    addEventListener(type: 'progress', listener: (event: { loaded: number; total: number }) => void): void
  }
  addEventListener(type: 'loadend', listener: () => void): void
  open(method: string, url: string): void
  setRequestHeader(name: string, value: string): void
  send(body: Body): void
  abort(): void
}

export interface UploadOptions {
  /** Hears the share of the file that has left, from 0 to 1. */
  onProgress(sent: number): void
  signal: AbortSignal
}

/** Sends a file. It never throws: an upload that stalls or is aborted answers `unreachable`. */
export function sendFile<Value, Body>(
  transport: Transport<Body>,
  { method, url, headers }: HttpRequest,
  body: Body,
  { onProgress, signal }: UploadOptions,
): Promise<Result<Value>> {
  if (signal.aborted) return Promise.resolve(UNREACHABLE)

  return new Promise((resolve) => {
    const abort = (): void => transport.abort()
    let timer = setTimeout(abort, STALL_MS)
    signal.addEventListener('abort', abort)

    transport.upload.addEventListener('progress', ({ loaded, total }) => {
      const sent = total > 0 ? loaded / total : 0
      clearTimeout(timer)
      timer = setTimeout(abort, sent < 1 ? STALL_MS : ANSWER_MS)
      onProgress(sent)
    })
    transport.addEventListener('loadend', () => {
      clearTimeout(timer)
      signal.removeEventListener('abort', abort)
      resolve(toResult(transport.status, transport.responseText))
    })
    transport.open(method, url)
    for (const [name, value] of Object.entries(headers)) transport.setRequestHeader(name, value)
    transport.send(body)
  })
}
