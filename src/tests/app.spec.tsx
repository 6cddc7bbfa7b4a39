import { press, renderApp, restartApp, see, type } from './app'

it('keeps a project over a restart, without what Hermes lacks', async () => {
  expect([typeof TextDecoder, typeof WebAssembly]).toEqual([
    'undefined',
    'undefined'
  ])
  await renderApp()
  await press('New Project')
  await type('Project name', 'Hedges')
  await press('Create')
  await press('Layers')

  await restartApp()

  await see('Hedges')
})

it('starts each test on a fresh install', async () => {
  await renderApp()

  await see('No projects yet')
})
