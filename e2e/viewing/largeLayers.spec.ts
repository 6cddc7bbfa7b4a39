import type { Page } from '@playwright/test'
import { PNG } from 'pngjs'

import {
  button,
  createProject,
  expect,
  geojsonFile,
  mapDrawn,
  openLayer,
  openProject,
  pickFiles,
  review,
  tap,
  test
} from '../support'

const [LON, LAT] = [10, 50]
const CLEARING = 0.02

const building = (lon: number, lat: number, name: string) => ({
  properties: { name },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, -1]
      ].map(([x, y]) => [lon + x * 2e-4, lat + y * 1.3e-4])
    ]
  }
})

/** A town in the north-west, farms all over, and one house alone in a clearing in the middle. */
const region = () => {
  const spread = (index: number) => [
    (index * 0.754877666) % 1,
    (index * 0.569840291) % 1
  ]
  const farms = Array.from({ length: 3000 }, (_, index) => spread(index))
    .map(([x, y]) => [0.2 * (x - 0.5), 0.2 * (y - 0.5)])
    .filter(([x, y]) => Math.hypot(x, y) > CLEARING)
    .map(([x, y]) => building(LON + x, LAT + 0.64 * y, 'Farm'))
  const town = Array.from({ length: 9000 }, (_, index) => spread(index)).map(
    ([x, y]) =>
      building(LON - 0.08 + 0.04 * x, LAT + 0.026 + 0.026 * y, 'Town house')
  )
  return geojsonFile('buildings', [
    building(LON, LAT, 'Hermitage'),
    ...farms,
    ...town
  ])
}

/** The pixels that have the first layer's orange, at any strength. */
const inkOf = (picture: Buffer) => {
  const { data, width } = PNG.sync.read(picture)
  const found: number[][] = []
  for (let at = 0; at < data.length; at += 4) {
    const [red, green, blue] = data.subarray(at, at + 3)
    if (red - green > 30 && green - blue > 8)
      found.push([(at / 4) % width, Math.floor(at / 4 / width)])
  }
  return found
}

/** Places are given as shares of the box that the layer takes on the screen. */
const wholeLayer = async (page: Page) => {
  let ink: number[][] = []
  const edge = (axis: number, pick: (a: number, b: number) => number) =>
    ink.reduce((best, pixel) => pick(best, pixel[axis]), ink[0]?.[axis] ?? 0)
  const side = (axis: number) => edge(axis, Math.max) - edge(axis, Math.min)
  await expect
    .poll(async () => {
      ink = inkOf(await page.screenshot())
      return (
        side(0) > 200 &&
        Math.abs(side(1) / side(0) - 1) < 0.05 &&
        ink.length > 5000
      )
    })
    .toBe(true)

  const at = (...shares: number[]) =>
    shares.map((share, axis) => edge(axis, Math.min) + share * side(axis)) as [
      number,
      number
    ]
  const inkNear = (x: number, y: number) => {
    const place = at(x, y)
    return ink.filter(
      pixel => Math.hypot(pixel[0] - place[0], pixel[1] - place[1]) < 15
    ).length
  }
  return { at, inkNear }
}

const framesDuring = async (page: Page, work: () => Promise<void>) => {
  const frames: Buffer[] = []
  const session = await page.context().newCDPSession(page)
  session.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(Buffer.from(data, 'base64'))
    session
      .send('Page.screencastFrameAck', { sessionId })
      .catch(() => undefined)
  })
  await session.send('Page.startScreencast', { format: 'png' })
  await work()
  await session.detach()
  return frames
}

const framesAskedFor = (page: Page) =>
  page.evaluate(async () => {
    const ask = window.requestAnimationFrame
    let count = 0
    window.requestAnimationFrame = draw => (count++, ask(draw))
    await new Promise(resolve => setTimeout(resolve, 500))
    window.requestAnimationFrame = ask
    return count
  })

/** Keeps storage from opening any more files, so that no import can end, until `release` is called. */
const holdNewDatabases = (page: Page) =>
  page.evaluateHandle(() => {
    const post = Worker.prototype.postMessage
    const held: (() => void)[] = []
    Worker.prototype.postMessage = function (message, options: any) {
      const send = () => post.call(this, message, options)
      if (message.methodName === 'open') held.push(send)
      else send()
    }
    const release = () => {
      Worker.prototype.postMessage = post
      for (const send of held) send()
    }
    return { release }
  })

test('a large layer shows before its import ends, shows whole, answers taps, zooms with no gap, shows edits and reopens with no engine', async ({
  device
}) => {
  let { page } = device
  await createProject(page)
  const storage = await holdNewDatabases(page)
  const addDataSheet = page.getByRole('region', { name: 'Add Data' })
  await tap(page, 'Add Data')
  await pickFiles(page, 'Choose files', region())
  await expect
    .poll(async () => inkOf(await page.screenshot()).length)
    .toBeGreaterThan(5000)
  await expect(addDataSheet.getByRole('progressbar')).toBeVisible()
  await storage.evaluate(({ release }) => release())
  await expect(addDataSheet).toBeHidden()

  await tap(page, 'Layers')
  await expect(page.getByText(/features$/)).toBeVisible()
  await tap(page, 'Close')

  const whole = await wholeLayer(page)
  expect(whole.inkNear(0.2, 0.2)).toBeGreaterThan(2 * whole.inkNear(0.8, 0.8))
  expect(whole.inkNear(0.8, 0.8)).toBeGreaterThan(30)
  expect(whole.inkNear(0.5, 0.5)).toBeGreaterThan(0)
  expect(whole.inkNear(0.5, 0.5)).toBeLessThan(20)
  await expect.poll(() => framesAskedFor(page)).toBe(0)
  await review(page, 'large-layer')

  await page.touchscreen.tap(...whole.at(0.2, 0.2))
  await expect(page.getByText(/features here$/)).toBeVisible()
  await expect(button(page, /^Town house/).first()).toBeVisible()
  await tap(page, 'Close')

  const hermitage = whole.at(0.5, 0.5)
  await page.touchscreen.tap(...hermitage)
  await expect(page.getByText('Hermitage').first()).toBeVisible()
  await tap(page, 'Zoom')
  await tap(page, 'Close')
  // Close up it is one solid square.
  await expect
    .poll(async () => {
      const ink = inkOf(await page.screenshot())
      return ink.length / (ink.at(-1)![1] - ink[0][1]) ** 2
    })
    .toBeGreaterThan(0.9)
  await mapDrawn(page)

  const frames = await framesDuring(page, async () => {
    for (const key of '----====') {
      await page.locator('canvas').press(key)
      await mapDrawn(page)
    }
  })
  expect(frames.length).toBeGreaterThan(4)
  expect(frames.filter(frame => inkOf(frame).length === 0)).toHaveLength(0)

  await page.touchscreen.tap(
    ...(inkOf(await page.screenshot())[200] as [number, number])
  )
  await tap(page, 'Delete')
  await openLayer(page, 'buildings', 'Zoom To')
  await tap(page, 'Close')
  expect((await wholeLayer(page)).inkNear(0.5, 0.5)).toBe(0)

  await device.context.close()
  device.expectedErrors.push(/engine|Failed to load resource/i)
  page = await device.start()
  await device.context.route(/engine\.worker/, route => route.abort())
  await page.reload()
  await openProject(page)
  const reopened = await wholeLayer(page)
  expect(reopened.inkNear(0.5, 0.5)).toBe(0)
  expect(reopened.inkNear(0.2, 0.2)).toBeGreaterThan(
    2 * reopened.inkNear(0.8, 0.8)
  )
})
