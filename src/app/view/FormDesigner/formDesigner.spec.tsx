import { fireEvent, screen } from '@testing-library/react-native'

import { fromApp, press, renderApp, see, type } from '/tests/app'
import {
  openFromMenu,
  openSurvey,
  reportFix,
  saveForm,
  storedIn,
  survey
} from '/tests/fieldwork'

const SOILS = Array.from({ length: 30 }, (_, index) => `Soil ${index}`)

const addField = async (
  name: string,
  widget: string,
  choices?: string[]
): Promise<void> => {
  await press('Add field')
  await type('Field name', name)
  await press(widget, 'radio')
  if (choices) await type('Choices', choices.join('\n'))
  await press('Add')
  await see(name)
  await see(widget)
}

it('collects and edits through a form that was designed on the phone', async () => {
  const layer = await survey().newSurvey()
  await renderApp()
  await openSurvey()
  await press('Layers')
  await press(/^Trees/)
  await press('Form')

  await addField('Soil', 'Single choice', SOILS)
  await press('Add section')
  await type('Section title', 'Follow-up')
  await press('Add')
  await addField('Due', 'Day')
  await press(/^Follow-up/)
  await press(/^Show only if/)
  await press('Height', 'radio')
  await press('is above', 'radio')
  await type('Value', '20')
  await press('Done')
  await see('Section · Conditional')

  await press(/^Species/)
  await type('Label', 'Species code')
  await type('Pattern', '[A-Z{4}')
  await press('Done')
  await see(/^This is not a valid regular expression/)
  await type('Pattern', '[A-Z]{4}')
  await press('A value', 'radio')
  await type('Default value', 'QURO')
  await press('Done')
  await press('Move Species code down')
  await press('Back')
  await press('Close')

  await press('Collect')
  await see('Waiting for GPS')
  await reportFix([10, 50])
  expect(screen.queryByText('Follow-up')).toBeNull()
  await type('Height', '21')
  await press('Due')
  fireEvent(
    screen.getByTestId('system-date-picker'),
    'valueChange',
    {},
    new Date(2026, 2, 1, 23, 30)
  )
  await press(/^Soil:/)
  await type('Search', '27')
  await press('Soil 27', 'radio')
  await saveForm()
  expect(await storedIn('Trees')).toMatchObject([
    { named: { Species: 'QURO', Soil: 'Soil 27', Due: '2026-03-01' } }
  ])

  await openFromMenu('Observations')
  await press(/^21 · QURO/)
  await press('Edit')
  await press('Clear Soil')
  await type('Species code', 'oak')
  await press('Save')
  await see('This does not match: [A-Z]{4}')
  await type('Species code', 'FREX')
  await saveForm()

  const soil = (await survey().fresh(layer)).table.fields.find(
    ({ name }) => name === 'Soil'
  )!
  const db = await fromApp('/app/domain/layers/services').layerDatabase(layer)
  expect(
    await db.query(`SELECT f1 FROM features WHERE ${soil.id} IS NULL`)
  ).toEqual([{ f1: 'FREX' }])
})
