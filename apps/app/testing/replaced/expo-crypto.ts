import { createHash, randomFillSync, randomUUID } from 'node:crypto'
import { jest } from '@jest/globals'
import type * as Crypto from 'expo-crypto'
import { replacePackage } from '../replace'

replacePackage<typeof Crypto>('expo-crypto', () => ({
  randomUUID: () => randomUUID(),
  CryptoDigestAlgorithm: jest.requireActual<typeof Crypto>('expo-crypto/build/Crypto.types')
    .CryptoDigestAlgorithm,
  digestStringAsync: async (algorithm, data) => createHash(algorithm).update(data).digest('hex'),
  getRandomBytes(count) {
    if (!(count >= 0 && count <= 1024))
      throw new TypeError('expo-crypto: expected a valid number from range 0...1024')
    return randomFillSync(new Uint8Array(count))
  },
}))
