import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { screenView } from '/geo/geometry/screenView'
import type { Geometry, LonLat } from '/geo/types'
import {
  fromApp,
  PATIENCE,
  press,
  renderApp,
  restartApp,
  see
} from '/tests/app'
import { device, sendFix } from '/tests/device'
import { nativeMap } from '/tests/nativeMap'
import { polygon, square } from '/tests/shapes'

import { LIFT } from './useHandleDrag'

const CAMERA = { lon: 10, lat: 50, zoom: 16, pitch: 0, bearing: 0 }
const view = screenView(CAMERA, 390, 844)
const survey = () => fromApp<typeof import('/tests/survey')>('/tests/survey')
const near = (lonLat: number[]) =>
  lonLat.map(degrees => expect.closeTo(degrees, 9))

const createLayer = async (values: object, ...shapes: Geometry[]) => {
  const layer = await survey().newSurvey(values)
  for (const geometry of shapes) await survey().add(layer, { geometry })
  await fromApp('/app/domain/projects/services').updateProject(
    layer.projectId,
    { camera: CAMERA }
  )
  return async () =>
    (await survey().allFeatures(layer)).map(({ geometry }) => geometry)
}

const openMap = async () => {
  await press(/^Survey/)
  const control = await screen.findByRole(
    'button',
    { name: 'Layers' },
    PATIENCE
  )
  fireEvent(control, 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } }
  })
  await waitFor(() => expect(nativeMap.isShown()).toBe(true), PATIENCE)
}

const tapMap = async (...places: LonLat[]) => {
  for (const place of places) await act(async () => nativeMap.tap(place))
}

const editShapeAt = async (place: LonLat) => {
  await waitFor(
    () => expect(nativeMap.features().length).toBeGreaterThan(0),
    PATIENCE
  )
  await tapMap(place)
  await press('Edit shape')
}

/** The responder events of a finger that takes a handle at one place and lets its vertex go at another. */
const dragHandle = async (
  name: string,
  from: LonLat,
  to: LonLat,
  whileHeld = async () => {}
) => {
  const handle = await screen.findByRole('button', { name }, PATIENCE)
  const touch = ([pageX, pageY]: number[]) => ({
    nativeEvent: { pageX, pageY, touches: [{}] }
  })
  const [x, y] = view.toScreen(to)
  await act(async () =>
    fireEvent(handle, 'responderGrant', touch(view.toScreen(from)))
  )
  await act(async () =>
    fireEvent(handle, 'responderMove', touch([x, y + LIFT]))
  )
  await whileHeld()
  await act(async () => fireEvent(handle, 'responderRelease'))
}

it('refuses a polygon that crosses itself, keeps it over a kill, and saves it closed', async () => {
  const [a, b, c, d] = square(9.999, 49.999, 0.002) as [
    LonLat,
    LonLat,
    LonLat,
    LonLat
  ]
  const stored = await createLayer({ geometryFamily: 'polygon' })
  await renderApp()
  await openMap()
  await press('Draw')
  await press(/^Trees/)
  await see('Tap the map, or aim the crosshair')

  await tapMap(a, b, d)
  await act(async () => nativeMap.pan({ center: c }))
  await press('Add vertex')
  await see(/4 vertices/)
  await press('Save')
  await see(/The polygon crosses itself/)
  expect(screen.getByLabelText('The problem is here')).toBeTruthy()

  await restartApp()
  await openMap()
  await press('Resume')
  await see(/4 vertices/)
  await press('Undo')
  await see(/ha · .* · 3 vertices/)
  await press('Save')
  await screen.findByLabelText('Species', {}, PATIENCE)
  await press('Save')

  await waitFor(
    async () => expect(await stored()).toEqual([polygon([a, b, d, a])]),
    PATIENCE
  )
  await screen.findByRole('button', { name: 'Draw' }, PATIENCE)
  expect(screen.queryByText(/unfinished shape/)).toBeNull()
}, 120_000)

it('drags a shared vertex onto a stored one, and keeps undo and redo over a restart', async () => {
  const [left, right, far] = [
    square(9.999, 50, 0.001),
    square(10, 50, 0.001),
    square(10.0003, 49.9985, 0.0005)
  ]
  const first = [polygon(left), polygon(right), polygon(far)]
  const stored = await createLayer({ geometryFamily: 'polygon' }, ...first)
  await renderApp()
  await openMap()
  await editShapeAt([9.9995, 50.0005])

  await dragHandle('Vertex 2', [10, 50], [10.00033, 49.99903], async () => {
    await screen.findByLabelText('Snapped to a vertex of Trees', {}, PATIENCE)
  })
  await dragHandle('Midpoint 4', [9.999, 50.0005], [9.9985, 50.0005])
  await see(/5 vertices/)
  await press('Save')
  await see('Saved')
  expect(nativeMap.view().center).toEqual([10, 50])
  expect(await stored()).toEqual([
    polygon([
      left[0]!,
      far[3]!,
      left[2]!,
      left[3]!,
      [expect.closeTo(9.9985, 7), expect.closeTo(50.0005, 7)],
      left[0]!
    ]),
    polygon([far[3]!, ...right.slice(1, 4), far[3]!]),
    polygon(far)
  ])

  const edited = await stored()

  await press('Undo')
  await see('Undone: Change a shape')
  await restartApp()
  expect(await stored()).toEqual(first)

  await openMap()
  await press('Layers')
  await press(/^Trees/)
  await press('History')
  await press('Redo')
  await see('Redone: Change a shape')
  expect(await stored()).toEqual(edited)
}, 120_000)

it('moves a point to the GPS position with its height, and draws another with a tap', async () => {
  const stored = await createLayer(
    { hasZ: true },
    { type: 'Point', coordinates: [10, 50, 100] }
  )
  await renderApp()
  await openMap()
  await editShapeAt([10, 50])
  await press('GPS')
  await waitFor(() => expect(device.receivers.size).toBe(1), PATIENCE)
  await act(async () => sendFix([10.0004, 50.0002], { altitude: 120 }))
  await see('50.000200, 10.000400')
  await press('Save')
  await see('Saved')
  expect(await stored()).toEqual([
    { type: 'Point', coordinates: near([10.0004, 50.0002, 120]) }
  ])

  await press('Close')
  await press('Draw')
  await press(/^Trees/)
  await see('Tap the map, or aim the crosshair')
  await tapMap([10.001, 50.001], [9.999, 50.001])
  await see('50.001000, 9.999000')
  await press('Save')
  await screen.findByLabelText('Species', {}, PATIENCE)
  await press('Save')
  await waitFor(
    async () =>
      expect((await stored())[1]).toEqual({
        type: 'Point',
        coordinates: [9.999, 50.001]
      }),
    PATIENCE
  )
}, 120_000)

it('reports a damaged draft and still opens the project', async () => {
  const layer = await survey().newSurvey()
  const db = await fromApp('/app/domain/layers/services').layerDatabase(layer)
  const { DRAFTS_TABLE } = fromApp('/geo/gpkg/logLayout')
  await db.batch([
    {
      sql: `INSERT INTO ${DRAFTS_TABLE} VALUES ('a', 'shape', '{"steps":[{"geom', '')`
    }
  ])
  await renderApp()
  await openMap()
  await see(/An unfinished shape in Trees is damaged/)
  await press('Discard')
  await waitFor(
    () => expect(screen.queryByText(/is damaged/)).toBeNull(),
    PATIENCE
  )
}, 120_000)
