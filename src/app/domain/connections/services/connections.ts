import { fromByteArray } from 'base64-js'
import { strToU8 } from 'fflate'

import type {
  Connection,
  ConnectionKind
} from '/app/domain/connections/models/Connection'
import {
  readSettings,
  updateSettings
} from '/app/domain/settings/services/settings'
import type { SecretHeader } from '/libs/http/types'
import { secrets } from '/libs/secrets'

const keyOf = (id: string): string => `connection.${id}`

export const listConnections = (kind: ConnectionKind): Connection[] =>
  readSettings().connections.filter(connection => connection.kind === kind)

export const readPassword = async ({ id }: Connection): Promise<string> =>
  (await secrets.read(keyOf(id))) ?? ''

export const saveConnection = async (
  connection: Connection,
  password: string
): Promise<void> => {
  const key = keyOf(connection.id)
  // The keychain stores no empty text.
  await (password ? secrets.write(key, password) : secrets.remove(key))
  const { connections } = readSettings()
  updateSettings({
    connections: connections.some(({ id }) => id === connection.id)
      ? connections.map(old => (old.id === connection.id ? connection : old))
      : [...connections, connection]
  })
}

export const removeConnection = async ({ id }: Connection): Promise<void> => {
  await secrets.remove(keyOf(id))
  updateSettings({
    connections: readSettings().connections.filter(other => other.id !== id)
  })
}

/** Basic credentials, bound to the connection's origin. */
export const basicCredentials = (
  { url, user }: Connection,
  password: string
): SecretHeader | null =>
  user || password
    ? {
        origin: new URL(url).origin,
        name: 'Authorization',
        value: `Basic ${fromByteArray(strToU8(`${user}:${password}`))}`
      }
    : null
