import { fileURLToPath } from 'node:url'

import { device } from '/tests/device'

export default {
  open: async ({ url }: { url: string }) => {
    device.shared.push(fileURLToPath(url))
    return { success: true }
  }
}
