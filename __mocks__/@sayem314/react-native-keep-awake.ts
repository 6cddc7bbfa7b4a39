import { device } from '/tests/device'

export const activateKeepAwake = () => {
  device.isAwake = true
}
export const deactivateKeepAwake = () => {
  device.isAwake = false
}
