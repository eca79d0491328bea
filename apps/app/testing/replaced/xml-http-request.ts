import { Buffer } from 'node:buffer'
import { exchange } from '../network'
import { emit, PLATFORM, replaceNativeModule } from '../replace'
import { readFile } from './expo-file-system'

interface Body {
  string?: string
  base64?: string
  uri?: string
}

type Headers = [string, string][]

/** Undefined for a file that is not there. */
function bytesOf({ string, base64, uri }: Body): Uint8Array | null | undefined {
  if (uri !== undefined) return readFile(uri)
  if (base64 !== undefined) return Buffer.from(base64, 'base64')
  return string === undefined ? null : Buffer.from(string)
}

// React Native's own XMLHttpRequest runs on this. It answers in text only.
replaceNativeModule('Networking', () => {
  const cancels = new Map<number, () => void>()
  let lastId = 0

  function send(method: string, url: string, id: number, headers: Headers, data: Body): void {
    const fail = (why: string): void => emit('didCompleteNetworkResponse', [id, why, false])
    const body = bytesOf(data)
    if (body === undefined) return void setTimeout(fail, 0, `Could not retrieve file for uri ${data.uri}`)
    if (body && PLATFORM === 'android' && !headers.some(([name]) => name === 'content-type'))
      return void setTimeout(fail, 0, 'Payload is set but no content-type header specified')

    const { answer, cancel } = exchange({ method, url, headers, body })
    cancels.set(id, cancel)
    answer.then(
      (incoming) => {
        if (body) emit('didSendNetworkData', [id, body.length, body.length])
        emit('didReceiveNetworkResponse', [id, incoming.status, Object.fromEntries(incoming.headers), url])
        emit('didReceiveNetworkData', [id, incoming.body.toString()])
        emit('didCompleteNetworkResponse', [id, null, false])
      },
      ({ message }: Error) => fail(message),
    )
  }

  function sendOnIos(
    request: { method: string; url: string; headers: Record<string, string>; data: Body },
    onId: (id: number) => void,
  ): void {
    onId(++lastId)
    send(request.method, request.url, lastId, Object.entries(request.headers), request.data)
  }

  return {
    sendRequest: PLATFORM === 'ios' ? sendOnIos : send,
    abortRequest: (id: number) => cancels.get(id)?.(),
  }
})
