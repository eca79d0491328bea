import { beforeEach } from '@jest/globals'

const atFirst = () => ({ camera: true, microphone: true })

/** What the person answers when the system asks. */
export const allowed = atFirst()
beforeEach(() => void Object.assign(allowed, atFirst()))
