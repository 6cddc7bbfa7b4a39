import Geolocation from '@react-native-community/geolocation'
import { AppState, Platform } from 'react-native'

import { createQueue } from '/libs/async/queue'
import { permissions } from '/libs/permissions'

import { setForegroundService } from './foregroundService'
import { androidFix, iosFix } from './phoneFix'
import type { LocationFault, LocationSource, LocationWatcher } from './types'

const watchers = new Set<LocationWatcher>()
let watchId: number | null = null
const inTurn = createQueue()

const reportFault = (fault: LocationFault): void =>
  watchers.forEach(watcher => watcher.onFault(fault))

const startReceiver = (inBackground: boolean): number => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: inBackground
  })
  return Geolocation.watchPosition(
    position => {
      const fix = (Platform.OS === 'ios' ? iosFix : androidFix)(position)
      if (fix) watchers.forEach(watcher => watcher.onFix(fix))
    },
    error =>
      reportFault(
        error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'
      ),
    { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 }
  )
}

/** All watchers share one watch: the library keeps the first one's options, and reuses ids. */
const restartReceiver = async (mayPrompt: boolean): Promise<void> => {
  const state = await (mayPrompt ? permissions.request : permissions.check)(
    'location'
  )
  if (watchId !== null) Geolocation.clearWatch(watchId)
  watchId = null

  if (watchers.size === 0 || state !== 'granted') {
    reportFault(state === 'unavailable' ? 'unavailable' : 'denied')
    return setForegroundService(undefined)
  }
  const notice = [...watchers].find(watcher => watcher.background)?.background
  watchId = startReceiver(notice !== undefined)
  await setForegroundService(notice)
}

const queueRestart = (mayPrompt: boolean): void => {
  inTurn(() => restartReceiver(mayPrompt)).catch(() =>
    reportFault('unavailable')
  )
}

// The user may come back from switching location on, which a running watch does not notice.
AppState.addEventListener('change', state => {
  if (state === 'active' && watchers.size > 0) queueRestart(false)
})

export const location: LocationSource = {
  worksInBackground: true,
  watch: watcher => {
    watchers.add(watcher)
    queueRestart(true)
    return () => {
      if (watchers.delete(watcher)) queueRestart(false)
    }
  }
}
