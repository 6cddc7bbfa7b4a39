import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword
} from 'react-native-keychain'

import type { SecretStore } from './types'

export const secrets: SecretStore = {
  read: async service => {
    const entry = await getGenericPassword({ service })
    return entry ? entry.password : null
  },
  write: async (service, secret) => {
    await setGenericPassword(service, secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    })
  },
  remove: async service => {
    await resetGenericPassword({ service })
  }
}
