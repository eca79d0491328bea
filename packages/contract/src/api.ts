import { object } from 'yup'
import { accounts, sessions } from './accounts'
import { acts, home } from './acts'
import { billing } from './billing'
import { cache } from './cache'
import { calls } from './calls'
import { chat } from './chat'
import { directory } from './directory'
import { documents } from './documents'
import { drafts } from './drafts'
import { type Endpoint, endpoint } from './endpoint'
import { experts } from './experts'
import { records } from './exports'
import { guest } from './guest'
import { networks } from './networks'
import { notifications } from './notifications'
import { operator } from './operator'
import { patientImports } from './patient-imports'
import { patients } from './patients'
import { profile } from './profile'
import { pushes } from './pushes'
import { secondFactor } from './second-factor'
import * as view from './view'

export const instance = {
  get: endpoint({
    method: 'GET',
    path: '/api/instance',
    summary: 'What kind of server this is',
    callers: 'anyone',
    input: object({}),
    output: view.shape({
      demo: view.flag,
      /** Its password is random, and its controls need a sign-in. */ demoOnNetwork: view.flag,
      version: view.text,
      /** Without a relay, calls only work inside one network. */ hasRelay: view.flag,
      /** Where the apps report their crashes, if anywhere. */
      monitoring: view.shape({ apiKey: view.text, notifyUrl: view.text, releaseStage: view.text }).nullable(),
    }),
  }),
}

/** Every endpoint of a server. The typed client, OpenAPI and the access test are all built from this. */
export const api = {
  instance,
  sessions,
  accounts,
  secondFactor,
  profile,
  operator,
  directory,
  experts,
  patients,
  patientImports,
  documents,
  acts,
  records,
  drafts,
  networks,
  chat,
  calls,
  guest,
  billing,
  cache,
  home,
  notifications,
  pushes,
}

export type EndpointGroups = Record<string, Record<string, Endpoint>>

/** Endpoints by their full name, such as `acts.accept`. */
export function namedEndpoints(groups: EndpointGroups): [string, Endpoint][] {
  return Object.entries(groups).flatMap(([group, endpoints]) =>
    Object.entries(endpoints).map(([name, endpoint]): [string, Endpoint] => [`${group}.${name}`, endpoint]),
  )
}

/** The endpoints that can also be called on the socket, with the names that they go by there. */
export const SOCKET_CALLS: Map<Endpoint, string> = new Map(
  namedEndpoints(api).flatMap(([name, endpoint]) => (endpoint.socket ? [[endpoint, name]] : [])),
)
