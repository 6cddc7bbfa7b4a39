import { readFileSync } from 'node:fs'

import { act, screen } from '@testing-library/react-native'

import {
  fromApp,
  PATIENCE,
  press,
  renderApp,
  restartApp,
  see,
  type
} from '/tests/app'
import { device, setConnected } from '/tests/device'
import {
  draftHolds,
  layerNamed,
  openFromMenu,
  openSurvey,
  photoFile,
  reportFix,
  saveForm,
  storedIn,
  survey
} from '/tests/fieldwork'
import { nativeMap } from '/tests/nativeMap'

// Nothing here may need the engine.
jest.mock('/tests/nodeEnginePlatform', () => ({
  nodeEnginePlatform: {
    wake: async () => undefined,
    startWorker: () => Promise.reject(new Error('The engine is dead'))
  }
}))

const LARGE_PHOTO_BYTES = 2_500_000

const photoContents = async (
  layerName: string,
  names: string[]
): Promise<string[]> => {
  const { projectId } = await layerNamed(layerName)
  const { photoPath } = fromApp('/app/domain/photos/services')
  const { nativePath } = fromApp('/libs/files/nativePath')
  return names.map(name =>
    readFileSync(nativePath(photoPath(projectId, name)), 'utf8')
  )
}

it('keeps a point with two photos, offline and over a kill behind the camera', async () => {
  setConnected(false)
  await renderApp()
  await press('New Project')
  await type('Project name', 'Survey')
  await press('Create')
  await press('Collect')
  await press('New Layer')
  await press('Trees', 'radio')
  await press('Create')

  const timestamp = Date.now()
  await see('Waiting for GPS')
  await reportFix([10, 50], { timestamp })
  await see('GPS ±4 m')
  await type('Species', 'Oak')
  for (const text of ['1', '1,', '1,5']) await type('Height (m)', text)
  await reportFix([10, 50.0009], { accuracy: 2 })
  await see(/100 m away/)
  device.photosToTake.push(photoFile('trunk'))
  await press('Take photo')
  await see('Photos: 1 of 5')
  jest
    .spyOn(fromApp('/libs/photos').photos, 'take')
    .mockReturnValue(new Promise(() => undefined))
  await press('Take photo')
  await draftHolds('Trees', '.jpg')

  await restartApp()
  await openSurvey()
  await press('Continue')
  await screen.findByDisplayValue('1,5', {}, PATIENCE)
  await reportFix([10, 50.0009])

  // A photo that cannot be written is reported, and leaves the form as it was.
  jest
    .spyOn(fromApp('/libs/files').files, 'write')
    .mockRejectedValueOnce(new Error('ENOSPC: no space left on device'))
  device.photosToPick.push([photoFile('lost')], [photoFile('crown')])
  await press('From gallery')
  await see('The photo was not added')
  await see('Photos: 1 of 5')
  await press('From gallery')
  await press('Photo 2 of 2')
  await press('Save to gallery')
  await see('Saved to the gallery')
  expect(readFileSync(device.gallery[0]!, 'utf8')).toBe('crown')
  await press('Close')
  await saveForm()

  await restartApp()
  const [tree, ...others] = await storedIn('Trees')
  expect(others).toEqual([])
  expect(tree).toMatchObject({
    geometry: { coordinates: [10, 50] },
    observation: {
      method: 'gps',
      accuracyM: 4,
      capturedAt: new Date(timestamp).toISOString()
    },
    named: {
      Number: 1,
      Species: 'Oak',
      'Height (m)': 1.5,
      'Diameter (cm)': null
    }
  })
  expect(await photoContents('Trees', tree!.photos)).toEqual(['trunk', 'crown'])

  await openSurvey()
  await openFromMenu('Observations')
  await see('Not exported')
  await press(/^1 · Oak/)
  await press('Add to Inspections')
  await see('Trees · 1 · Oak')
  await press('Poor', 'radio')
  await saveForm()
  await see('Inspections (1)')
  expect(await storedIn('Inspections')).toMatchObject([
    { parentKey: tree!.key, named: { Condition: 'Poor' } }
  ])
})

it('saves in two taps in the CRS of the layer, never with a replayed fix, and goes on to the next', async () => {
  const crs = await fromApp('/geo/crs/resolve').resolveCrs('EPSG:27700')
  const form = {
    items: [{ fieldId: 'f3', widget: 'integer', defaultKind: 'next' }]
  } as any
  const layer = await survey().newSurvey({ crs, hasZ: true })
  await fromApp('/app/domain/layers/services').updateLayer(layer, { form })
  await renderApp()
  fromApp('/app/view/data').updateSettings({ antennaHeightM: 2 })
  await openSurvey()

  await press('Collect')
  await see('Waiting for GPS')
  await reportFix([-1.6, 53], { timestamp: Date.now() - 120_000 })
  await see(/The last fix is 2 minutes old/)
  await press('Save')
  await see(/This needs a position/)
  await reportFix([-1.5, 53], { altitude: 122, accuracy: 3 })
  await see('120 m above sea level')
  await press('Save and next')

  await screen.findByDisplayValue('2', {}, PATIENCE)
  await reportFix([-1.5, 53.001])
  await press(/following you/)
  await press('Average')
  for (const [step, lat] of [53.00101, 53.005, 53.00102].entries())
    await reportFix([-1.5, lat], { timestamp: Date.now() + step + 1 })
  await press('Stop averaging')
  await see('Average of 3 fixes ±4 m')
  await press('Offset')
  await type('Distance', '20')
  await type('Bearing', '90')
  await press('Apply')
  await saveForm()

  const [first, second] = await storedIn('Trees')
  const [east, north, height] = (first!.geometry as any).coordinates
  expect(Math.hypot(east - 433653, north - 344859)).toBeLessThan(5)
  expect(height).toBe(120)
  expect(first).toMatchObject({
    named: { Tag: 1 },
    observation: { accuracyM: 3, altitudeDatum: 'seaLevel' }
  })
  expect(second).toMatchObject({
    named: { Tag: 2 },
    observation: { method: 'offset', fixCount: 3 }
  })
  const [nextEast, nextNorth] = (second!.geometry as any).coordinates
  expect(
    Math.hypot(nextEast - east - 19.2, nextNorth - north - 112.5)
  ).toBeLessThan(1)
})

it('asks for the point by hand with location denied, unless the layer needs none', async () => {
  device.permissions = { location: 'blocked', camera: 'blocked' }
  const layer = await survey().newSurvey()
  await renderApp()
  await openSurvey()

  await press('Collect')
  await see('Location is turned off for this app.')
  await see('The camera is not available')
  expect(screen.queryByLabelText('Take photo')).toBeNull()
  await press('Save')
  await see('Use this point')
  await act(async () => nativeMap.pan({ center: [7, 46], zoom: 16 }))
  await press('Use this point')
  await saveForm()

  await press('Layers')
  await press(/^Trees/)
  await press('Form')
  await press('Allow saving without a position', 'switch')
  await screen.findByRole('switch', { checked: true, name: /^Allow/ }, PATIENCE)
  await press('Back')
  await press('Close')
  await press('Collect')
  await see('No position')
  await saveForm()

  expect(await survey().allFeatures(layer)).toMatchObject([
    {
      geometry: { coordinates: [7, 46] },
      observation: { method: 'manual', accuracyM: null }
    },
    { geometry: null, observation: { method: 'none' } }
  ])
})

it('keeps the answers when a save fails, asks before leaving, and reports a damaged draft', async () => {
  const layer = await survey().newSurvey()
  await renderApp()
  await openSurvey()
  await press('Collect')
  await see('Waiting for GPS')
  await reportFix([10, 50])
  await type('Height', '1.2.3')
  await press('Save')
  await see('Enter a number, such as 12.5')
  await type('Height', '-0.5')

  const db = await fromApp('/app/domain/layers/services').layerDatabase(layer)
  await db.query(
    "CREATE TRIGGER fault BEFORE INSERT ON features BEGIN SELECT raise(ABORT, 'disk I/O error'); END"
  )
  await press('Save')
  await see('Not saved. Your answers are still here.')
  await db.query('DROP TRIGGER fault')
  await press('Close')
  await press('Keep as a draft')
  await press('Continue')
  await saveForm()
  expect(await storedIn('Trees')).toMatchObject([{ named: { Height: -0.5 } }])

  await press('Collect')
  await type('Species', 'Ash')
  await press('Close')
  await press('Discard')
  const drafts = fromApp('/app/domain/drafts/services')
  expect(await drafts.listDrafts(layer)).toEqual([])

  await drafts.saveDraft(layer, {
    id: 'torn',
    kind: 'form',
    content: { entries: 7 }
  })
  await see(/It is damaged and cannot be read/)
  expect(screen.queryByText('Continue')).toBeNull()
})

it('takes five photos and no more, and keeps the seventh of seven large ones over a kill', async () => {
  const names = ['a', 'b', 'c', 'd', 'e', 'f', 'g']
  const large = names.map(name => photoFile(name, LARGE_PHOTO_BYTES))
  await survey().newSurvey()
  await renderApp()
  await openSurvey()
  await press('Collect')
  await see('Waiting for GPS')
  await reportFix([10, 50])

  device.photosToPick.push(large, large.slice(5))
  await press('From gallery')
  await see('Photos: 5 of 5')
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled()
  await press('Photo 1 of 5')
  await press('Remove photo')
  device.photosToTake.push(large[0]!)
  await press('Take photo')
  await see('Photos: 5 of 5')
  await press('Save and next')
  await see('Photos: 0 of 5')
  await reportFix([10, 50.001])
  await press('From gallery')
  await see('Photos: 2 of 5')
  await saveForm()

  await restartApp()
  const stored = await photoContents(
    'Trees',
    (await storedIn('Trees')).flatMap(tree => tree.photos)
  )
  expect(stored.map(content => content.trim()).join('')).toBe('bcdeafg')
  expect(stored.map(content => content.length)).toEqual(
    names.map(() => LARGE_PHOTO_BYTES)
  )
})
