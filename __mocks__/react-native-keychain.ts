import { device } from '/tests/device'

type Options = { service: string }

export const ACCESSIBLE = {}

export const getGenericPassword = async ({ service }: Options) =>
  device.keychain.has(service) && { password: device.keychain.get(service) }
export const setGenericPassword = async (
  _user: string,
  password: string,
  { service }: Options
) => device.keychain.set(service, password)
export const resetGenericPassword = async ({ service }: Options) =>
  device.keychain.delete(service)
