import { zipSync } from 'fflate'
import { Platform } from 'react-native'

import { files } from '/libs/files'
import { bytesOf, textOf } from '/tests/contracts/contract'

import { zip } from './index.native'

afterEach(() => jest.restoreAllMocks())

it.each(['android', 'ios'] as const)(
  'finds the files of a zip made with backslashes on %s',
  async system => {
    jest.replaceProperty(Platform, 'OS', system)
    await files.write('a.zip', zipSync({ 'roads\\roads.shp': bytesOf('shp') }))

    const [path] = await zip.unpack('a.zip', system)

    expect(textOf(await files.read(`${system}/${path}`))).toBe('shp')
  }
)
