import { resolve } from 'node:path'

import { screen } from '@testing-library/react-native'

import { press, renderApp, restartApp, see, type } from '/tests/app'
import { device } from '/tests/device'
import { openFromMenu, openSurvey, storedIn, survey } from '/tests/fieldwork'

it('keeps an installed plugin over a restart, and applies its edits once they are approved', async () => {
  await renderApp()
  const { newSurvey, add, point } = survey()
  await add(await newSurvey(), { geometry: point(10, 50) })
  await press('Settings')
  await press(/^Plugins/)
  device.filesToPick.push([resolve('examples/survey-helpers.plugin.js')])
  await press('Install from file')
  await see('Edit features and add layers, when you approve')
  await press('Install')
  await see('Open a project to run it')

  await restartApp()
  await openSurvey()
  await openFromMenu('Plugins')
  await press('Number from north to south')
  expect(screen.queryByText('Describe an edit')).toBeNull()
  await see('Trees')
  await type('Field', 'Tag')
  await type('First number', '7')
  await press('Run')
  await see(/Tag: .* → 7/)
  expect(await storedIn('Trees')).toMatchObject([{ named: { Tag: null } }])

  await press('Apply')
  await see('Edited 1 feature')
  expect(await storedIn('Trees')).toMatchObject([{ named: { Tag: 7 } }])
})
