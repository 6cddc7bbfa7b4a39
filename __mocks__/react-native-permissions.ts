import { device } from '/tests/device'

type Name = keyof typeof device.permissions

export const PERMISSIONS = {
  IOS: { LOCATION_WHEN_IN_USE: 'location', CAMERA: 'camera' },
  ANDROID: {
    ACCESS_FINE_LOCATION: 'location',
    ACCESS_COARSE_LOCATION: 'location',
    CAMERA: 'camera'
  }
}

export const check = async (name: Name) => device.permissions[name]
export const request = check
export const requestMultiple = async () => device.permissions
export const openSettings = jest.fn(async () => undefined)
