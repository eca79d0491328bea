import { createCipheriv, createDecipheriv } from 'node:crypto'

const CIPHER = 'chacha20-poly1305'
const TAG_BYTES = 16

interface Cipher {
  encrypt(plain: Uint8Array): Uint8Array
  /** Throws unless the bytes are those that were encrypted. */
  decrypt(sealed: Uint8Array): Uint8Array
}

/**
 * The build gives this to age-encryption in place of `@noble/ciphers/chacha.js`, which does the same in
 * JavaScript, many times slower. The format, the keys and the nonces stay the library's.
 */
export function chacha20poly1305(key: Uint8Array, nonce: Uint8Array): Cipher {
  const options = { authTagLength: TAG_BYTES }
  return {
    encrypt(plain) {
      const cipher = createCipheriv(CIPHER, key, nonce, options)
      return Buffer.concat([cipher.update(plain), cipher.final(), cipher.getAuthTag()])
    },
    decrypt(sealed) {
      const decipher = createDecipheriv(CIPHER, key, nonce, options).setAuthTag(sealed.subarray(-TAG_BYTES))
      const plain = decipher.update(sealed.subarray(0, -TAG_BYTES))
      decipher.final()
      return plain
    },
  }
}
