import { readSettings } from '/app/domain/settings/services/settings'
import { UserError } from '/errors/UserError'
import { network } from '/libs/network'

import { isLoopback } from './address'

/** Keeps the promise of Work offline. A server on this device needs no signal. */
export const checkOnline = (address: string): void => {
  const isOffline = readSettings().forceOffline || !network.isConnected()
  if (isOffline && !isLoopback(address)) throw new UserError('services.offline')
}
