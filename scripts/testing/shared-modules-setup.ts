import { readFileSync } from 'node:fs'
import { expect, vi } from 'vitest'

// The files of one worker share the server's modules. A mock would not reach those that are already loaded.
const file = expect.getState().testPath
if (file && readFileSync(file, 'utf8').includes('vi.mock(')) vi.resetModules()
