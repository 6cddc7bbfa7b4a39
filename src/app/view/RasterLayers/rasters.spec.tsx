import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import { act, waitFor } from '@testing-library/react-native'
import { PNG } from 'pngjs'

import {
  fromApp,
  PATIENCE,
  press,
  renderApp,
  restartApp,
  see,
  type
} from '/tests/app'
import { device, setConnected } from '/tests/device'
import { FileServer } from '/tests/fileServer'
import { nativeMap } from '/tests/nativeMap'
import { SAMPLES } from '/tests/samples'

const itWithSamples = fs.existsSync(SAMPLES) ? it : it.skip

/** The colour in the middle of the topmost image that the native map holds. */
const middleColor = (): number[] => {
  const { url } = nativeMap
    .sources()
    .findLast(source => source.type === 'image')!
  const { data, width, height } = PNG.sync.read(
    fs.readFileSync(fileURLToPath(url))
  )
  const at = 4 * ((height >> 1) * width + (width >> 1))
  return [...data.subarray(at, at + 4)]
}

const seeColor = (isWanted: (color: number[]) => boolean): Promise<void> =>
  waitFor(() => expect(isWanted(middleColor())).toBe(true), PATIENCE)

const isOpaque = ([, , , alpha]: number[]): boolean => alpha === 255
const isGrey = ([red, green, blue]: number[]): boolean =>
  red === green && green === blue && red! > 0

itWithSamples(
  'opens a Zarr folder and a remote COG on a phone, and draws the COG with no signal',
  async () => {
    const server = await new FileServer(SAMPLES).start()
    await renderApp()
    await press('New Project')
    await type('Project name', 'Survey')
    await press('Create')

    await press('Add Data')
    device.filesToPick.push([
      path.join(SAMPLES, 'zarr/sea-surface-temperature/analysed_sst.zarr')
    ])
    await press('Choose a folder')
    await see('Added 4 layers')
    await seeColor(isOpaque)
    await act(async () => nativeMap.tap([-27.8, 40.2]))
    await see('290.312 kelvin')
    await press('Close')

    await press('Add Data')
    await press('URL', 'tab')
    await type('Address', `${server.url}/geotiff/dem-swiss-float/dem.tif`)
    await press('Add Layer')
    await see('Added dem')
    await press('Layers')
    await press(/^dem/)
    await press('Style')
    await press(/^Colou?r ramp/)
    await press(/^Greys/, 'radio')
    await seeColor(isGrey)
    const { coordinates } = nativeMap
      .sources()
      .findLast(source => source.type === 'image')!
    expect(coordinates.flat().map(Math.fround)).toEqual(coordinates.flat())
    expect(server.served.every(({ range }) => range)).toBe(true)

    await fromApp('/libs/tileCache').tileCache.usedBytes()
    await server.stop()
    await act(async () => setConnected(false))
    await restartApp()
    await press(/^Survey/)
    await see('Offline')
    await seeColor(isGrey)
  }
)
