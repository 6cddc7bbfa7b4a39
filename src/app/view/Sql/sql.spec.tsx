import { screen, waitFor } from '@testing-library/react-native'

import { PATIENCE, press, renderApp, see, type } from '/tests/app'
import { openFromMenu, openSurvey, storedIn } from '/tests/fieldwork'
import { nativeMap } from '/tests/nativeMap'
import { HEIGHT, newSurvey, point, save, SPECIES, TAG } from '/tests/survey'

const cell = (name: string): Promise<unknown> =>
  screen.findAllByRole('button', { name }, PATIENCE)

it('runs, saves and adds a query as a layer on the phone', async () => {
  await save(
    await newSurvey(),
    ...[10, 60, 70].map(height => ({
      action: 'create' as const,
      values: {
        geometry: point(height, 50),
        props: { [SPECIES]: 'oak', [HEIGHT]: height, [TAG]: '9007199254740993' }
      }
    }))
  )
  await renderApp()
  await openSurvey()
  await openFromMenu('SQL')

  await type('Query', 'DELETE FROM Trees')
  await press('Run')
  await see(/cannot change the project/)

  await type('Query', 'SELECT Tag, geom FROM trees WHERE Height > 50')
  await press('Run')
  await see('2 rows')
  await cell('Tag: 9007199254740993')
  await cell('geom: POINT (60 50)')

  await press('Save query')
  await type('Name', 'Tall')
  await press('Save')
  await press('Saved', 'tab')
  await see(/^On-device · 2 rows on/)

  await press('Result', 'tab')
  await press('Add as layer')
  await type('Name', 'Tall trees')
  await press('Add')
  await see('Attribute Table')
  expect(await storedIn('Tall trees')).toHaveLength(2)
  await waitFor(
    () => expect(nativeMap.view().center[0]).toBeCloseTo(65, 0),
    PATIENCE
  )
})
