import { fileURLToPath } from 'node:url'

import { device } from '/tests/device'

export const CameraRoll = {
  saveAsset: async (uri: string) => device.gallery.push(fileURLToPath(uri))
}
