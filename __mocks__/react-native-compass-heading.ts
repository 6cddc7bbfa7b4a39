import { device } from '/tests/device'

export default {
  start: async (_step: number, onHeading: () => void) => {
    device.onHeading = onHeading
  },
  stop: async () => {
    device.onHeading = null
  }
}
