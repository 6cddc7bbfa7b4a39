import { expect, test } from '@playwright/test'

import { Device } from '../support'
import { servePage } from '../support/servePage'

test("the browser's map adapter keeps its contract", async () => {
  const server = await servePage(
    'contracts/mapPage',
    test.info().outputPath('page')
  )
  const device = new Device(new URL(server.resolvedUrls!.local[0]).origin)
  try {
    const page = await device.start()
    const { observed, expected } = await page.evaluate<any>('check()')

    expect(observed).toEqual(expected)
    expect(device.faults).toEqual([])
  } finally {
    await device.dispose()
    await server.close()
  }
})
