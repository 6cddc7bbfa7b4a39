import { createStore, del, get, set } from 'idb-keyval'

import type { SecretStore } from './types'

interface Sealed {
  cipherKey: CryptoKey
  iv: Uint8Array<ArrayBuffer>
  bytes: ArrayBuffer
}

const name = 'AES-GCM'
const store = createStore('secrets', 'sealed')

/** A browser has no keychain. The nearest thing is a key that scripts can use but not export. */
export const secrets: SecretStore = {
  read: async key => {
    const sealed = await get<Sealed>(key, store)
    if (!sealed) return null
    const { cipherKey, iv, bytes } = sealed
    return new TextDecoder().decode(
      await crypto.subtle.decrypt({ name, iv }, cipherKey, bytes)
    )
  },
  write: async (key, secret) => {
    const cipherKey = await crypto.subtle.generateKey(
      { name, length: 256 },
      false,
      ['encrypt', 'decrypt']
    )
    const iv = crypto.getRandomValues(new Uint8Array(12))
    const bytes = await crypto.subtle.encrypt(
      { name, iv },
      cipherKey,
      new TextEncoder().encode(secret)
    )
    await set(key, { cipherKey, iv, bytes } satisfies Sealed, store)
  },
  remove: key => del(key, store)
}
