import path from 'node:path'

import { expect, test } from '@playwright/test'
import { build, type InlineConfig, preview } from 'vite'

import { Device } from '../support'

test("the browser's map adapter keeps its contract", async () => {
  const config: InlineConfig = {
    configFile: path.resolve('vite.config.mjs'),
    root: path.resolve('src/tests/contracts/mapPage'),
    logLevel: 'error',
    build: { outDir: test.info().outputPath('page') },
    preview: { host: '127.0.0.1', port: 0 }
  }
  await build(config)
  const server = await preview(config)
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
