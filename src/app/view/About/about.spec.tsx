import { fromApp, press, renderApp, see } from '/tests/app'
import { device } from '/tests/device'

it('shows the version, the credits and a library’s licence', async () => {
  await renderApp()
  await press('Settings')
  await press(/^About/)
  await see(`Version ${require('../../../../package.json').version}`)
  await see(/model-translated/)
  await press('Licences')
  await see('proj4')
})

it('speaks the first of the device’s languages that it knows, with its plurals and dates', async () => {
  require('intl-pluralrules')
  jest.doMock('/locales/fr/projects.json', () => ({
    emptyTitle: 'Aucun projet',
    layerCount_one: '{{count}} couche',
    layerCount_other: '{{count}} couches'
  }))
  device.languages = ['de', 'fr', 'en']
  await renderApp(/Aucun projet/)
  // What a translation lacks stays in English.
  await see('New Project')
  const { t } = fromApp('/locales/translate')
  expect(t('projects.layerCount', { count: 0 })).toBe('0 couche')
  expect(fromApp('date-fns').format(new Date(2026, 7, 1), 'MMMM')).toBe('août')
})
