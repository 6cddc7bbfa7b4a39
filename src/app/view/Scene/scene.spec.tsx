import type { Page } from '@playwright/test'
import { act, screen, waitFor } from '@testing-library/react-native'
import { PNG } from 'pngjs'

import { PATIENCE, press, renderApp, see, type } from '/tests/app'
import { device } from '/tests/device'
import { nativeMap } from '/tests/nativeMap'
import { requireOutsideJest } from '/tests/outsideJest'
import { phone } from '/tests/phone'
import {
  groundPoints,
  lasFile,
  squareModel,
  startSolidServer,
  writeFiles
} from '/tests/solids'
import { webViews } from '/tests/webViews'

const eventually = (check: () => unknown) => waitFor(check, PATIENCE)
const drawn = () =>
  (webViews.page as Page).evaluate('({ ...document.body.dataset })')

const pixelCount = async (color: number[]) => {
  const { data } = PNG.sync.read(await webViews.page!.screenshot())
  return data.filter(
    (_, at) =>
      at % 4 === 0 &&
      color.every((level, channel) => Math.abs(data[at + channel] - level) < 6)
  ).length
}

const addFiles = async (files: Record<string, Buffer>) => {
  device.filesToPick.push(writeFiles(files))
  await press('Add Data')
  await press('Choose files')
}

const addUrl = async (address: string) => {
  await press('Add Data')
  await press('URL', 'tab')
  await type('Address', address)
  await press('Add Layer')
}

it("draws footprints on the phone's map, and the solids and tiles in its WebView", async () => {
  const model = squareModel()
  const box = [0, 0, 0, 5, 0, 0, 0, 5, 0, 0, 0, 0.1]
  const root = {
    geometricError: 0,
    refine: 'ADD',
    boundingVolume: { box },
    content: { uri: 'square.gltf' }
  }
  const tileSet = { asset: { version: '1.1' }, geometricError: 100, root }
  const server = await startSolidServer({
    ...model,
    'tileset.json': Buffer.from(JSON.stringify(tileSet))
  })
  phone.onPowerOff(() => server.stop())
  await requireOutsideJest('./scripts/buildScenePage.mjs').buildScenePage({
    outDir: `${phone.folder('bundle')}/engine/scene`
  })
  webViews.beforeLoad = page =>
    page.setViewportSize({ width: 390, height: 844 })
  await renderApp()
  await press('New Project')
  await type('Project name', 'Survey')
  await press('Create')

  await addFiles({ 'ground.las': lasFile(groundPoints(), 25832) })
  await see('Added ground')
  await eventually(() =>
    expect(nativeMap.view().center[0]).toBeCloseTo(9.0007, 3)
  )
  const [outline] = nativeMap.features('footprint-')
  expect(outline.geometry.coordinates[0][3][1]).toBeCloseTo(50.012316, 6)

  await addFiles({ 'square.gltf': model['square.gltf'] })
  await see(/It needs the file square.bin/)
  device.filesToPick.push(writeFiles(model))
  await press('Choose files')
  await see('Added square')
  await addUrl(`${server.url}/tileset.json`)
  await see('Added tileset')
  await addUrl(`${server.url}/terrarium/{z}/{x}/{y}.png`)
  await see(/^Added 127/)

  await press('3D view')
  await eventually(async () =>
    expect(await drawn()).toEqual({ points: '10000', triangles: '4' })
  )
  expect(screen.queryByText('Starting the 3D view')).toBeNull()
  expect(await pixelCount([255, 0, 255])).toBeGreaterThan(5000)
  expect(await pixelCount([129, 44, 0])).toBeGreaterThan(5000)

  // Measuring needs the flat map, and gives the 3D view back afterwards.
  const ended = webViews.page!
  await press('More')
  await press(/^Measure/)
  await eventually(() => expect(ended.isClosed()).toBe(true))
  await press('Close')
  await eventually(() => expect(webViews.page).not.toBe(ended))
  await eventually(async () =>
    expect(await drawn()).toMatchObject({ triangles: '4' })
  )

  // As when the system ends the WebView's process.
  await act(() => webViews.page!.close())
  await see(/The 3D view stopped/)
  await screen.findByRole('button', { name: '3D view' }, PATIENCE)
  await eventually(() =>
    expect(nativeMap.features('footprint-')).not.toEqual([])
  )
  expect(nativeMap.view()).toMatchObject({
    pitch: 0,
    center: [expect.closeTo(9.0007, 3), expect.closeTo(50.0128, 3)]
  })
})
