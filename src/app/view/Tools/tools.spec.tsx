import { act, screen, waitFor } from '@testing-library/react-native'

import {
  fromApp,
  PATIENCE,
  press,
  renderApp,
  restartApp,
  see,
  type
} from '/tests/app'
import { openFromMenu, openSurvey, storedIn, survey } from '/tests/fieldwork'
import { LoopbackServer } from '/tests/loopbackServer'
import { phone } from '/tests/phone'

it('buffers a layer, and remembers its runs, also one that a crash ended', async () => {
  await renderApp()
  const trees = await survey().newSurvey()
  await survey().add(trees, { geometry: survey().point(10, 70), props: {} })
  await openSurvey()
  await openFromMenu('Tools')
  await press(/^Buffer/)
  await type('Distance (m)', '2000000')
  await press('Run')
  await see('At most 1000000')
  await type('Distance (m)', '12,5')
  await press('Run')
  await see('Added “Trees – Buffer”, with 1 feature')

  const [buffer] = await storedIn('Trees – Buffer')
  const { areaOf } = fromApp('/geo/measure/geodesic')
  expect(areaOf(buffer!.geometry) / (Math.PI * 12.5 ** 2)).toBeCloseTo(1, 2)

  const { toolRuns, recordStart } = fromApp(
    '/app/domain/tools/services/toolRuns'
  )
  const [run] = await toolRuns.list(trees.projectId)
  await recordStart(trees.projectId, {
    ...run,
    id: trees.id,
    status: 'running',
    outputLayerId: null
  })
  await restartApp()
  await openSurvey()
  await openFromMenu('Tools')
  await see('Done')
  await press(/Failed/)
  await see('The app closed before the run ended.')
})

it('stops a run by Cancel or by leaving, and adds no layer', async () => {
  const silent = await new LoopbackServer(() => undefined).start()
  phone.onPowerOff(() => silent.stop())
  await renderApp()
  const { add, newSurvey, point, SPECIES } = survey()
  const trees = await newSurvey()
  await add(trees, { geometry: point(10, 70), props: { [SPECIES]: 'Elm St' } })
  await act(async () =>
    fromApp('/app/view/data').updateSettings({ geocoderUrl: silent.url })
  )
  await openSurvey()
  await openFromMenu('Tools')
  await press(/^Batch Geocode/)
  await press(/^Address field/)
  await press(/species/i, 'radio')

  await press('Run')
  await press('Cancel')
  await see('The run was cancelled. No layer was added.')

  await press('Run')
  await see('Running')
  await press('Back')
  await press('Keep running')
  await press('Back')
  await press('Stop')
  await waitFor(
    () => expect(screen.getAllByText('Cancelled')).toHaveLength(2),
    PATIENCE
  )
  const { listLayers } = fromApp('/app/domain/layers/services')
  expect(await listLayers(trees.projectId)).toHaveLength(1)
})
