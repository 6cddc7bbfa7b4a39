import { device } from '/tests/device'

let lastId = 0

export default {
  setRNConfiguration: (config: {
    enableBackgroundLocationUpdates: boolean
  }) => {
    device.isBackgroundLocationOn = config.enableBackgroundLocationUpdates
  },
  watchPosition: (onFix: () => void, onError: () => void) => {
    device.receivers.set(++lastId, { onFix, onError })
    return lastId
  },
  clearWatch: (id: number) => device.receivers.delete(id)
}
