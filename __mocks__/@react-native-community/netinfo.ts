import { device } from '/tests/device'

export default {
  configure: () => undefined,
  addEventListener: (listener: (state: { isConnected: boolean }) => void) => {
    device.networkListeners.add(listener)
    listener({ isConnected: device.isConnected })
    return () => device.networkListeners.delete(listener)
  }
}
