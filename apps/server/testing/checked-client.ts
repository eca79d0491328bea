import { type Client, createClient } from '@telemed/client/client'

/** The real client, which here also holds every answer to the contract and takes a 500 for a failed test. */
export function checkedClient(baseUrl: () => string, token?: string): Client {
  const client = createClient({
    get baseUrl() {
      return baseUrl()
    },
    credentials: () => ({ token }),
  })
  for (const calls of Object.values(client)) {
    for (const [name, call] of Object.entries(calls)) {
      const checked = async (...args) => {
        const result = await call(...args)
        if (result.code === 'server_error') throw new Error(`${call.endpoint.path} answered 500`)
        if (result.ok && call.endpoint.output !== 'file')
          call.endpoint.output.validateSync(result.value, { strict: true })
        return result
      }
      calls[name] = Object.assign(checked, call)
    }
  }
  return client
}
