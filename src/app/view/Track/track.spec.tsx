import { act, waitFor } from '@testing-library/react-native'

import {
  fromApp,
  PATIENCE,
  press,
  renderApp,
  restartApp,
  see,
  type
} from '/tests/app'
import { device, sendFix } from '/tests/device'
import {
  draftHolds,
  layerNamed,
  openFromMenu,
  openSurvey,
  reportFix,
  saveForm,
  storedIn,
  survey
} from '/tests/fieldwork'

const realNow = Date.now
let aheadMs = 0

beforeEach(() =>
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + aheadMs)
)
afterEach(() => jest.restoreAllMocks())

const walk = async (places: [number, number][]): Promise<void> => {
  await waitFor(
    () => expect(device.isBackgroundLocationOn).toBe(true),
    PATIENCE
  )
  for (const place of places) {
    aheadMs += 2000
    await act(async () => sendFix(place))
  }
}

const northFrom = (lat: number, count: number): [number, number][] =>
  Array.from({ length: count }, (_, step) => [10, lat + step * 0.0001])

const startRecording = async (): Promise<void> => {
  await renderApp()
  await openSurvey()
  await openFromMenu('Record Track')
  await press(/^Trees/)
  await press('Start recording')
}

it('records in the background, breaks at a gap and a pause, and survives a kill', async () => {
  await survey().newSurvey({ geometryFamily: 'line' })
  await startRecording()
  await walk(northFrom(50, 5))
  await press('Hide and keep recording')
  aheadMs += 600_000
  await walk(northFrom(50.009, 60))
  await draftHolds('Trees', `${northFrom(50.009, 60).at(-1)}`)

  await restartApp()
  device.receivers.clear()
  device.isBackgroundLocationOn = false
  await openSurvey()
  await press('Continue')
  await see('Paused · 701 m')
  await press('Resume')
  await walk(northFrom(50.015, 2))
  await press('Finish')
  await type('Species', 'Avenue')
  await saveForm()

  expect(await storedIn('Trees')).toMatchObject([
    {
      geometry: {
        type: 'MultiLineString',
        coordinates: [{ length: 5 }, { length: 60 }, { length: 2 }]
      },
      observation: { method: 'track', fixCount: 67, accuracyM: 4 }
    }
  ])
  expect(device.receivers.size).toBe(0)

  await openFromMenu('Observations')
  expect(
    await fromApp('/app/domain/drafts/services').listDrafts(
      await layerNamed('Trees')
    )
  ).toEqual([])
  await press(/^Avenue/)
  await press('Go To')
  await see('Looking for satellites…')
  await reportFix([10, 49])
  await see(/^11\d(\.\d)? km · 0° N/)
})

it('closes a walked outline that passes its own start', async () => {
  await survey().newSurvey({ geometryFamily: 'polygon' })
  await startRecording()
  await walk([
    [9.9999, 50],
    [10.001, 50]
  ])
  await press('Finish')
  await see(/Too little was recorded/)
  await press('Resume')
  await walk([
    [10.001, 50.001],
    [10, 50.001],
    [10, 49.9999]
  ])
  await press('Finish')
  await see(/has a gap.*crosses itself.*99%/s)
  await press('Close outline')
  await see('From gallery')
  await saveForm()

  const [plot] = await storedIn('Trees')
  const [ring] = (plot!.geometry as any).coordinates
  expect(ring.slice(1).sort()).toEqual([
    [10, 50],
    [10, 50.001],
    [10.001, 50],
    [10.001, 50.001]
  ])
})

it('stops the receiver when the project of a recording is deleted', async () => {
  const { projectId } = await survey().newSurvey({ geometryFamily: 'line' })
  await startRecording()
  await walk(northFrom(50, 2))
  await press('Projects')
  await fromApp('/app/domain/projects/services').deleteProject(projectId)
  await waitFor(() => expect(device.receivers.size).toBe(0), PATIENCE)
})
