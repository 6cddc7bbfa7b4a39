import type { GeolocationResponse } from '@react-native-community/geolocation'

type Answer = 'granted' | 'denied' | 'blocked' | 'unavailable'
type Receiver = {
  onFix: (fix: GeolocationResponse) => void
  onError: (error: object) => void
}

const freshState = () => ({
  /** What the user answers when asked. */
  permissions: { location: 'granted' as Answer, camera: 'granted' as Answer },
  /** Queues of paths on this machine: each use of a picker takes one entry, or is cancelled. */
  filesToPick: [] as string[][],
  photosToTake: [] as string[],
  photosToPick: [] as string[][],
  /** Paths on this machine of what was shared or saved to the gallery. */
  shared: [] as string[],
  gallery: [] as string[],
  clipboard: '',
  /** The user's languages, the preferred one first. */
  languages: ['en'],
  keychain: new Map<string, string>(),
  isConnected: true,
  isAwake: false,
  isServiceRunning: false,
  isBackgroundLocationOn: false,
  receivers: new Map<number, Receiver>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  onHeading: null as ((reading: { heading: number }) => void) | null
})

// On the global object, so that it outlives a restart of the app's modules, as a phone does.
const holder = globalThis as { fakeDevice?: ReturnType<typeof freshState> }

/** The phone that the fakes in `__mocks__` stand for. Tests set and read its fields. */
export const device = (holder.fakeDevice ??= freshState())

export const resetDevice = (): void => {
  const { networkListeners, ...rest } = freshState()
  Object.assign(device, rest)
  setConnected(true)
}

/** Reaches only running watches: first wait for `device.receivers.size` to be 1. */
export const sendFix = (
  [longitude, latitude]: [number, number],
  {
    timestamp = Date.now(),
    ...coords
  }: Partial<GeolocationResponse['coords']> & { timestamp?: number } = {}
): void =>
  device.receivers.forEach(({ onFix }) =>
    onFix({
      timestamp,
      coords: {
        longitude,
        latitude,
        accuracy: 4,
        altitude: 0,
        altitudeAccuracy: coords.altitude === undefined ? -1 : 6,
        heading: -1,
        speed: -1,
        ...coords
      }
    })
  )

export const sendHeading = (heading: number): void =>
  device.onHeading?.({ heading })

export const setConnected = (isConnected: boolean): void => {
  device.isConnected = isConnected
  device.networkListeners.forEach(listener => listener({ isConnected }))
}
