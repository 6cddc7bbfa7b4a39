import { existsSync } from 'node:fs'

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { PATIENCE, press, renderApp, restartApp, see, type } from '/tests/app'
import { setConnected } from '/tests/device'
import { nativeMap } from '/tests/nativeMap'
import { TileServer } from '/tests/tileServer'

const addressesOnMap = (): string[] =>
  nativeMap.sources().flatMap(source => source.tiles ?? [])

it('saves an area through the phone’s screens, and mounts it under its layer with no signal', async () => {
  const server = await new TileServer().start()
  await renderApp()
  await press('New Project')
  await type('Project name', 'Survey')
  await press('Create')
  await press('Add Data')
  await press('URL', 'tab')
  await type('Address', `${server.url}/tms/{z}/{x}/{-y}.png`)
  await press('Header and more options')
  await type('Highest zoom', '1')
  await press('Add Layer')
  await waitFor(
    () =>
      expect(nativeMap.sources().at(-1)).toMatchObject({
        scheme: 'tms',
        maxzoom: 1
      }),
    PATIENCE
  )

  fireEvent(screen.getByRole('button', { name: 'Find' }), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } }
  })
  await press('More')
  await press('Offline Maps')
  await see('Not saved here')
  await press('Save This Area')
  await press('Download')
  await see('Saved for this area')

  await server.stop()
  await act(async () => setConnected(false))
  await restartApp()
  await press(/^Survey/)
  await see('Offline')
  await waitFor(() => expect(addressesOnMap()).toHaveLength(2), PATIENCE)

  const [below, above] = nativeMap
    .layers()
    .filter(layer => layer.type === 'raster')
    .map(
      layer =>
        nativeMap.sources().find(source => source.id === layer.source)!.tiles[0]
    )
  expect(existsSync(decodeURI(/^mbtiles:\/\/(.*)\?/.exec(below)![1]!))).toBe(
    true
  )
  expect(above).toBe(`${server.url}/tms/{z}/{x}/{y}.png`)

  await press('Add Data')
  await press('URL', 'tab')
  expect(screen.getByRole('button', { name: 'Add Layer' })).toBeDisabled()
})
