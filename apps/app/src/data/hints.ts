import { api } from '@telemed/contract/api'
import type { Hint } from '@telemed/contract/socket'
import { keyOf, refresh } from './query-client'
import { checkSession } from './session'

const { acts, calls, documents, home, networks, notifications, operator, patients } = api

/** What each kind of change may have touched. A key without an input stands for every reading of that endpoint. */
const AFFECTED: Record<Hint['kind'], (id: string | undefined) => unknown[][]> = {
  act: (actId) => [
    keyOf(acts.get, { actId }),
    keyOf(calls.messages, { actId }),
    keyOf(acts.overlaps),
    ...[home.get, acts.list, acts.search, documents.get, documents.list, notifications.list].map((one) =>
      keyOf(one),
    ),
  ],
  patient: (patientId) => [
    keyOf(patients.get, { patientId }),
    ...[patients.search, home.get, acts.list, acts.search, acts.get].map((one) => keyOf(one)),
  ],
  document: (documentId) => [keyOf(documents.get, { documentId }), keyOf(documents.list)],
  notifications: () => [keyOf(notifications.list), keyOf(notifications.unread)],
  network: (networkId) => [
    keyOf(networks.get, { networkId }),
    ...[networks.list, home.get, acts.get, documents.get].map((one) => keyOf(one)),
  ],
  // The chat follows these two itself.
  conversation: () => [],
  messages: () => [],
  registrants: () => [keyOf(operator.search), keyOf(operator.overview)],
  account: () => [keyOf(api.secondFactor.get), keyOf(api.sessions.list)],
  clock: () => [[]],
}

export function followHint({ kind, id }: Hint): void {
  if (kind === 'account' || kind === 'clock') void checkSession()
  for (const queryKey of AFFECTED[kind](id)) void refresh({ queryKey })
}
