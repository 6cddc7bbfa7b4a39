import { PermissionsAndroid, Platform } from 'react-native'
import BackgroundService from 'react-native-background-actions'

import type { LocationWatcher } from './types'

const untilStopped = (): Promise<void> => new Promise(() => undefined)

/** Android gives fixes to a hidden app only while it runs a service with a notification. */
export const setForegroundService = async (
  notice: LocationWatcher['background']
): Promise<void> => {
  if (Platform.OS !== 'android') return
  if (Boolean(notice) === BackgroundService.isRunning()) return
  if (!notice) return BackgroundService.stop()

  // A refusal only hides the notification: the service still runs.
  if (Platform.Version >= 33) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS')
  }
  await BackgroundService.start(untilStopped, {
    taskName: 'track',
    taskTitle: notice.title,
    taskDesc: notice.text,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    foregroundServiceType: ['location']
  })
}
