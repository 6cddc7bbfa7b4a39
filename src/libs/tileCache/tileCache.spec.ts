import {
  NetworkManager,
  OfflineManager,
  TransformRequestManager
} from '@maplibre/maplibre-react-native'
import { Platform } from 'react-native'

import { cachedTile } from './cachedTile'
import { tileCache as phoneCache } from './index.native'
import { tileStore } from './tileStore'
import type { RemoteTiles } from './types'

const remoteOf = (
  fetchTile: RemoteTiles['fetchTile'],
  values = {}
): RemoteTiles => ({
  id: 'source',
  template: 'https://tiles.example.org/base/{z}/{x}/{y}.png',
  isTms: false,
  secret: null,
  fetchTile,
  ...values
})

describe('the browser’s cache', () => {
  const serving = (fill: number, freshMs: number) =>
    jest.fn(async () => ({ bytes: new Uint8Array(10_000).fill(fill), freshMs }))
  const firstByte = async (
    fetchTile: RemoteTiles['fetchTile'],
    x: number,
    isOffline = false
  ) =>
    cachedTile(remoteOf(fetchTile), { z: 9, x, y: 0 }, { isOffline }).then(
      bytes => bytes?.[0],
      () => 'missing'
    )

  afterEach(async () => {
    await tileStore.usedBytes()
    await tileStore.clear()
  })

  it('asks once for a fresh tile, and again for a stale one', async () => {
    await firstByte(serving(1, 60_000), 0)
    await firstByte(serving(1, 0), 1)

    expect([
      await firstByte(serving(2, 0), 0),
      await firstByte(serving(2, 0), 1)
    ]).toEqual([1, 2])
  })

  it('shows a stale tile when its server stalls or fails, and offline asks for none', async () => {
    await firstByte(serving(1, 0), 0)
    const unasked = serving(2, 0)

    expect(await firstByte(() => new Promise(() => undefined), 0)).toBe(1)
    expect(await firstByte(() => Promise.reject(new Error('503')), 0)).toBe(1)
    expect([
      await firstByte(unasked, 0, true),
      await firstByte(unasked, 1, true)
    ]).toEqual([1, 'missing'])
    expect(unasked).not.toHaveBeenCalled()
  })

  it('evicts the tiles that were used longest ago', async () => {
    await tileStore.setLimit(35_000)
    for (const x of [0, 1, 2, 0, 3]) {
      await firstByte(serving(x, 60_000), x)
      expect(await tileStore.usedBytes()).toBeLessThanOrEqual(35_000)
    }
    const kept = []
    for (const x of [0, 1, 2, 3])
      kept.push(await firstByte(serving(9, 0), x, true))
    expect(kept).toEqual([0, 'missing', 2, 3])

    await tileStore.setLimit(15_000)
    expect([
      await firstByte(serving(9, 0), 2, true),
      await firstByte(serving(9, 0), 3, true)
    ]).toEqual(['missing', 3])
  })
})

describe('the phone’s cache', () => {
  it('limits a header to its own source’s addresses, for as long as it is drawn', async () => {
    const addHeader = jest
      .mocked(TransformRequestManager.addHeader)
      .mockReturnValue('rule')
    const secret = {
      origin: 'https://tiles.example.org',
      name: 'X-Key',
      value: 'sesame'
    }
    const served = await phoneCache.serve(remoteOf(jest.fn(), { secret }))
    await phoneCache.serve(
      remoteOf(jest.fn(), {
        secret,
        template: 'https://cdn.example.org/{z}/{x}/{y}.png'
      })
    )
    const rule = new RegExp(addHeader.mock.calls[0]![0].match!)

    expect(addHeader).toHaveBeenCalledTimes(1)
    expect(
      [
        'https://tiles.example.org/base/1/0/0.png',
        'https://tiles.example.org/other/1/0/0.png',
        'https://tiles.example.org.example.net/base/1/0/0.png',
        'https://tilesXexample.org/base/1/0/0.png',
        'https://example.net/?https://tiles.example.org/base/'
      ].map(url => rule.test(url))
    ).toEqual([true, false, false, false, false])
    served.release()
    expect(TransformRequestManager.removeHeader).toHaveBeenCalledWith('rule')
  })

  it('hands the limit and the offline switch to the map', async () => {
    await phoneCache.configure({ limitBytes: 5e6, isOffline: true })
    jest.replaceProperty(Platform, 'OS', 'android')
    await phoneCache.configure({ limitBytes: 5e6, isOffline: true })

    expect(OfflineManager.setMaximumAmbientCacheSize).toHaveBeenCalledWith(5e6)
    expect(TransformRequestManager.addUrlTransform).toHaveBeenCalledTimes(1)
    expect(NetworkManager.setConnected).toHaveBeenCalledWith(false)
  })
})
