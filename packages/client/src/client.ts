import { api, type EndpointGroups } from '@telemed/contract/api'
import { demo } from '@telemed/contract/demo'
import { type ClientOptions, createGroupClient, type GroupClient } from './group-client'

export type { Call, ClientOptions } from './group-client'

const GROUPS = { ...api, demo }
export type Client = { [Group in keyof typeof GROUPS]: GroupClient<(typeof GROUPS)[Group]> }

/** One function an endpoint, such as `client.acts.accept({ actId })`. A call never throws. */
export function createClient(options: ClientOptions): Client {
  const groups = Object.entries(GROUPS as EndpointGroups)
  return Object.fromEntries(
    groups.map(([name, group]) => [name, createGroupClient(options, group)]),
  ) as unknown as Client
}
