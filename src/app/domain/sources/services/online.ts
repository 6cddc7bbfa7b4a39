import { readSettings } from '/app/domain/settings/services/settings'
import { UserError } from '/errors/UserError'
import { network } from '/libs/network'

import { isLoopback } from './address'

export const isOffline = (): boolean =>
  readSettings().forceOffline || !network.isConnected()

/** Keeps the promise of Work offline. A server on this device needs no signal. */
export const isOutOfReach = (address: string): boolean =>
  isOffline() && !isLoopback(address)

export const checkOnline = (address: string): void => {
  if (isOutOfReach(address)) throw new UserError('services.offline')
}
