import { device } from '/tests/device'

export default {
  isRunning: () => device.isServiceRunning,
  start: async () => {
    device.isServiceRunning = true
  },
  stop: async () => {
    device.isServiceRunning = false
  }
}
