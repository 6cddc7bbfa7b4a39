import { Platform } from 'react-native'
import {
  check,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestMultiple
} from 'react-native-permissions'

import type { PermissionName, Permissions, PermissionState } from './types'

const { ANDROID, IOS } = PERMISSIONS

const STATES: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undecided',
  blocked: 'denied',
  unavailable: 'unavailable'
}

const systemNames = Platform.select({
  ios: { location: IOS.LOCATION_WHEN_IN_USE, camera: IOS.CAMERA },
  default: { location: ANDROID.ACCESS_FINE_LOCATION, camera: ANDROID.CAMERA }
})

const ask = async (name: PermissionName): Promise<PermissionStatus> => {
  if (Platform.OS !== 'android' || name !== 'location') {
    return request(systemNames[name])
  }
  // Android 12 ignores a request for the precise location that comes without the approximate one.
  const answers = await requestMultiple([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION
  ])
  return answers[ANDROID.ACCESS_FINE_LOCATION]
}

export const permissions: Permissions = {
  check: async name => STATES[await check(systemNames[name])],
  request: async name => STATES[await ask(name)],
  openSettings: () => openSettings('application')
}
