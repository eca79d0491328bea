import { createRequire } from 'node:module'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { chacha20poly1305 } from './native-chacha'

const besideAge = createRequire(createRequire(import.meta.url).resolve('age-encryption'))
const replaced = await import(besideAge.resolve('@noble/ciphers/chacha.js'))
const bytes = (minLength, maxLength = minLength) => fc.uint8Array({ minLength, maxLength, size: 'max' })

test('the native cipher writes what the one it replaces does, and refuses anything altered or cut', () => {
  fc.assert(
    fc.property(bytes(32), bytes(12), bytes(0, 200), fc.nat(), (key, nonce, plain, seed) => {
      const native = chacha20poly1305(key, nonce)
      const sealed = replaced.chacha20poly1305(key, nonce).encrypt(plain)
      const at = seed % sealed.length

      expect([...native.encrypt(plain)]).toEqual([...sealed])
      expect([...native.decrypt(sealed)]).toEqual([...plain])
      expect(() => native.decrypt(sealed.with(at, sealed[at] ^ 1))).toThrow()
      expect(() => native.decrypt(sealed.subarray(0, at))).toThrow()
    }),
    { seed: 1, examples: [[new Uint8Array(32), new Uint8Array(12), new Uint8Array(0), 4]] },
  )
})
