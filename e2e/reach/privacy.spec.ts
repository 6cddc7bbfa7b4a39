import { OFF_THE_GRID, startGps } from '../collecting/support'
import { hasSamples } from '../offline/support'
import { createProject, expect, tap, test } from '../support'
import { startHost } from './host'
import { WITH_PERMISSIONS, WITHOUT_PERMISSIONS } from './localFeatures'
import { WITH_SAMPLES } from './sampleFeatures'

const NOTE_ASKING = `window.asked = []
for (const name of ['watchPosition', 'getCurrentPosition']) {
  const original = Geolocation.prototype[name]
  Geolocation.prototype[name] = function (...args) {
    asked.push(name)
    return original.apply(this, args)
  }
}`

// The device fails a test on any request beyond the app's origin, and on any console error, which a
// missing file or a breach of the policy is. The browser stays online, so the app holds nothing back.
test('after one visit every local feature works with the host gone, and asks nothing of any other @long', async ({
  newDevice
}) => {
  test.slow()
  const host = await startHost()
  const device = await newDevice({ ...OFF_THE_GRID, url: host.url })
  await device.page
    .waitForFunction(() => navigator.serviceWorker.controller)
    .finally(host.stop)
  const page = await device.restart()
  await page.evaluate(NOTE_ASKING)

  await createProject(page, 'Samples')
  for (const [name, step] of Object.entries(WITH_SAMPLES))
    await test.step(name, info => {
      info.skip(!hasSamples, 'The sample files are not beside the project')
      return step(page)
    })
  await tap(page, 'Projects')

  await createProject(page)
  for (const [name, step] of Object.entries(WITHOUT_PERMISSIONS))
    await test.step(name, () => step(page))
  expect(await page.evaluate('asked')).toEqual([])

  await startGps(device, [10.5, 1.5])
  for (const [name, step] of Object.entries(WITH_PERMISSIONS))
    await test.step(name, () => step(page))
  expect(await page.evaluate('asked')).toContain('watchPosition')
  expect(device.faults).toEqual([])

  device.expectedErrors.push(/Content Security Policy/)
  await page.evaluate(() => {
    const script = document.createElement('script')
    script.text = 'window.hasRun = true'
    document.body.append(script)
  })
  expect(await page.evaluate('window.hasRun')).toBeUndefined()
})
