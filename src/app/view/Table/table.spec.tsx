import { screen } from '@testing-library/react-native'

import { PATIENCE, press, renderApp, restartApp, see, type } from '/tests/app'
import { HEIGHT, newSurvey, point, save, SPECIES, TAG } from '/tests/survey'

const cell = (name: string): Promise<unknown> =>
  screen.findAllByRole('button', { name }, PATIENCE)

const openTable = async (): Promise<void> => {
  await press(/^Survey/)
  await press('Layers')
  await press(/^Trees/)
  await press('Attribute Table')
}

it('pages, edits, filters, calculates and undoes on the phone, and keeps it over a restart', async () => {
  await save(
    await newSurvey(),
    ...Array.from({ length: 60 }, (_, index) => ({
      action: 'create' as const,
      values: {
        geometry: point(10 + index, 50),
        props: {
          [SPECIES]: index % 3 ? 'oak' : 'ash',
          [HEIGHT]: index,
          [TAG]: index === 59 ? '9007199254740993' : null
        }
      }
    }))
  )
  await renderApp()
  await openTable()
  await see('60 rows')

  await press('Last page')
  await cell('Tag: 9007199254740993')
  await press('Height: 59')
  await type('Height', '59,5')
  await press('Save')
  await cell('Height: 59.5')

  await press('Filter')
  await type('Filter expression', 'Height > 50 AND Specie')
  await press('Apply')
  await see(/^At character 17: no field is named Specie/)
  await type('Filter expression', "Height > 55 AND Species = 'oak'")
  await press('Apply')
  await see('3 of 60 rows')

  await press('Table menu')
  await press('Calculate Field')
  await press(/^Field to set/)
  await press(/^Tag/, 'radio')
  await press('Expression', 'radio')
  await type('Expression', '$lon * 2')
  await press('Apply')
  await cell('Tag: 138')

  await restartApp()
  await openTable()
  await press('Last page')
  await cell('Tag: 138')
  await press('Undo')
  await cell('Tag: 9007199254740993')
  await cell('Height: 59.5')
}, 180_000)
