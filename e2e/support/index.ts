import { expect, test as base } from '@playwright/test'

import { Device, type DeviceOptions } from './Device'

export * from './actions'
export * from './Device'
export * from './pictures'
export { expect }

export const test = base.extend<{
  /** Starts one more device, with a profile of its own. */
  newDevice: (options?: DeviceOptions & { url?: string }) => Promise<Device>
  device: Device
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies.
  newDevice: async ({}, provide, testInfo) => {
    const devices: Device[] = []
    await provide(async ({ url = process.env.APP_URL!, ...options } = {}) => {
      const device = new Device(url, options)
      devices.push(device)
      await device.start()
      return device
    })
    for (const [index, device] of devices.entries()) {
      if (testInfo.status !== 'passed') {
        await device.page
          .screenshot({
            path: testInfo.outputPath(`device-${index}.png`),
            timeout: 5000
          })
          .catch(() => undefined)
      }
      await device.dispose()
    }
    expect(devices.flatMap(device => device.faults)).toEqual([])
  },
  device: async ({ newDevice }, provide) => provide(await newDevice())
})
