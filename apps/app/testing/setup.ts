import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { format } from 'node:util'
import { afterEach, beforeEach, jest } from '@jest/globals'
import { resembleHermes } from './hermes'
import { closeApp } from './phone'

// Every launch loads the app and React Native afresh. The tests and the app must still share one renderer.
for (const name of ['react', 'react-test-renderer', '@testing-library/react-native']) {
  const loaded = jest.requireActual(name)
  jest.doMock(name, () => loaded)
}

for (const file of readdirSync(join(__dirname, 'replaced')))
  jest.requireActual(join(__dirname, 'replaced', file))

resembleHermes()

// React records a stack for each element, and Jest would have it hold 100 frames.
Error.stackTraceLimit = 10

const complaints = new Set<string>()
console.error = (...parts) => {
  // The app answers to a real server and real timers, which no `act` could enclose.
  if (!String(parts[0]).includes('act(...)')) complaints.add(format(...parts))
}

beforeEach(() => {
  complaints.clear()
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
})

afterEach(async () => {
  await closeApp()
  if (complaints.size > 0) throw new Error(`The app logged errors:\n${[...complaints].join('\n')}`)
})
