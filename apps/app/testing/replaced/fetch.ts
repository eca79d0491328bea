import { Buffer } from 'node:buffer'
import type * as Native from 'expo/build/winter/fetch/NativeRequest'
import { exchange, type Incoming } from '../network'
import { replaceFile } from '../replace'

// Expo puts its own `fetch` in place of React Native's. It runs here, on these two native classes.
replaceFile('expo', 'src/winter/fetch/ExpoFetchModule', () => {
  const answers = new WeakMap<object, Incoming & { url: string }>()
  const bytesOf = (response: object) => new Uint8Array(answers.get(response)?.body ?? [])

  class NativeResponse extends globalThis.expo.SharedObject<Native.NativeResponseEvents> {
    get bodyUsed(): boolean {
      return false
    }
    get _rawHeaders(): Native.NativeHeadersType {
      return answers.get(this)?.headers ?? []
    }
    get status(): number {
      return answers.get(this)?.status ?? -1
    }
    get statusText(): string {
      return answers.get(this)?.statusText ?? ''
    }
    get url(): string {
      return answers.get(this)?.url ?? ''
    }
    get redirected(): boolean {
      return false
    }
    async startStreaming(): Promise<Uint8Array<ArrayBuffer>> {
      return bytesOf(this)
    }
    cancelStreaming(): void {}
    async arrayBuffer(): Promise<ArrayBuffer> {
      return bytesOf(this).buffer
    }
    async text(): Promise<string> {
      return Buffer.from(bytesOf(this)).toString()
    }
  }

  class NativeRequest implements Pick<Native.NativeRequest, 'start' | 'cancel'> {
    cancel = (): void => {}
    constructor(private readonly response: NativeResponse) {}

    async start(
      url: string,
      init: Native.NativeRequestInit,
      body: Uint8Array | null,
    ): Promise<NativeResponse> {
      const { answer, cancel } = exchange({
        url,
        method: init.method ?? 'GET',
        headers: init.headers ?? [],
        body,
      })
      this.cancel = cancel
      answers.set(this.response, { ...(await answer), url })
      return this.response
    }
  }

  return { ExpoFetchModule: { NativeRequest, NativeResponse } }
})
