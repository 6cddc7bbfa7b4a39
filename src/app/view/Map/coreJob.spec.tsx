import { mkdtempSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { PATIENCE, press, renderApp, restartApp, see, type } from '/tests/app'
import { device, sendFix, sendHeading } from '/tests/device'
import { nativeMap } from '/tests/nativeMap'

const pointsFile = () => {
  const features = Array.from({ length: 100 }, (_, index) => ({
    type: 'Feature',
    properties: { value: (index * 100) / 99 },
    geometry: {
      type: 'Point',
      coordinates: [10 + (index % 10) / 100, 50 + Math.floor(index / 10) / 100]
    }
  }))
  const file = path.join(
    mkdtempSync(path.join(os.tmpdir(), 'gismap-')),
    'pts.geojson'
  )
  writeFileSync(file, JSON.stringify({ type: 'FeatureCollection', features }))
  return file
}

const newProject = async () => {
  await press('New Project')
  await type('Project name', 'Survey')
  await press('Create')
}

const eventually = (check: () => void) => waitFor(check, PATIENCE)
const circles = () =>
  nativeMap.layers().find(({ id }) => id.includes('-circle'))!

it('opens 100 points on a fresh install, classifies them, and has it all after a restart', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch')
  await renderApp()
  await see('No projects yet')
  expect(fetchSpy).not.toHaveBeenCalled()

  await newProject()
  device.filesToPick.push([pointsFile()])
  await press('Add Data')
  await press('Choose files')
  await eventually(() =>
    expect(nativeMap.features('-circle')).toHaveLength(100)
  )
  await eventually(() =>
    expect(nativeMap.view().center[0]).toBeCloseTo(10.045, 2)
  )

  await press('Layers')
  await press(/^pts/)
  await press('Attribute Table')
  await see('100 rows')
  await press('Back')
  await press('Style')
  await press('Graduated', 'radio')
  await press('Equal interval', 'radio')
  await press('Decrease Classes')
  await see('75 – 100')
  await press('Close')

  await eventually(() =>
    expect(circles().paint['circle-color'].filter(Array.isArray)).toHaveLength(
      4
    )
  )
  const layers = nativeMap
    .layers()
    .filter(({ id }) => /-(circle|dot)/.test(id))
    .map(({ id, type, filter, paint, layout }) => ({
      id,
      type,
      filter,
      paint,
      layout: layout ?? {},
      source: 's'
    }))
  expect(
    validateStyleMin({
      version: 8,
      sources: { s: { type: 'geojson', data: 'a' } },
      layers
    } as any)
  ).toEqual([])

  await press('Projects')
  await see(/^1 layer/)
  await restartApp()
  await press(/^Survey/)
  const legend = await screen.findAllByRole('checkbox', {}, PATIENCE)
  expect(legend.map(row => row.props.accessibilityLabel)).toEqual([
    '0 – 25',
    '25 – 50',
    '50 – 75',
    '75 – 100'
  ])
  await eventually(() =>
    expect(nativeMap.features('-circle')).toHaveLength(100)
  )

  fireEvent.press(legend[0])
  await eventually(() => expect(nativeMap.features('-circle')).toHaveLength(75))
  await act(async () => nativeMap.tap([10.09, 50.09]))
  await see('Feature 100')
})

it('explains a denied location, and follows the position once it is allowed', async () => {
  device.permissions.location = 'blocked'
  await renderApp()
  await newProject()
  await press('Locate')
  await see('Location is not allowed')
  await press('Cancel')

  device.permissions.location = 'granted'
  await press('Locate')
  await eventually(() => expect(device.receivers.size).toBe(1))
  await act(async () => {
    sendFix([10, 50])
    sendHeading(90)
  })
  await eventually(() =>
    expect(nativeMap.features('position-heading')).toHaveLength(1)
  )
  expect(nativeMap.view().zoom).toBe(16)
  expect(nativeMap.view().center[0]).toBeCloseTo(10, 4)
})
