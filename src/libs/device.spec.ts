import { readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import { waitFor } from '@testing-library/react-native'
import { strToU8, zipSync } from 'fflate'
import { Linking, PermissionsAndroid, Platform } from 'react-native'

import { device, resetDevice, sendFix } from '/tests/device'
import { phone } from '/tests/phone'

import { filePicker } from './filePicker'
import { files } from './files'
import { incomingFiles } from './incomingFiles'
import { location } from './location'
import { photos } from './photos'
import { share } from './share'
import { zip } from './zip'
import { checkEntries, MAX_ENTRIES } from './zip/checkEntries'

const outsideFile = (name: string): string => {
  const file = path.join(phone.folder('outside'), name)
  writeFileSync(file, name)
  return file
}
const textAt = async (file: string) =>
  Buffer.from(await files.read(file)).toString()

afterEach(() => {
  jest.restoreAllMocks()
  resetDevice()
})

describe('location', () => {
  const receivers = (count: number) =>
    waitFor(() => expect(device.receivers.size).toBe(count))

  it('keeps a fix’s own time, and gives null for what iOS lacks', async () => {
    const onFix = jest.fn()
    const stop = location.watch({ onFix, onFault: jest.fn() })
    await receivers(1)
    sendFix([10, 50], { timestamp: 1000 })
    sendFix([10, 50], { accuracy: -1 })
    sendFix([10, 50], { altitude: 0, heading: 0 })
    stop()
    await receivers(0)

    expect(onFix.mock.calls.flat()).toMatchObject([
      { timestamp: 1000, altitudeM: null, courseDeg: null },
      { altitudeM: 0, altitudeDatum: 'seaLevel', courseDeg: 0 }
    ])
  })

  it('runs Android’s service only while a watcher needs the background', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied')
    const onFix = jest.fn()
    const stopDot = location.watch({ onFix, onFault: jest.fn() })
    const stopTrack = location.watch({
      onFix: jest.fn(),
      onFault: jest.fn(),
      background: { title: 'Track', text: '' }
    })
    await waitFor(() => expect(device.isServiceRunning).toBe(true))
    stopTrack()
    await waitFor(() => expect(device.isServiceRunning).toBe(false))
    sendFix([10, 50], { altitude: 0, heading: 0 })
    stopDot()
    await receivers(0)

    expect(onFix.mock.calls.flat()).toMatchObject([
      { altitudeM: null, altitudeDatum: 'ellipsoid', courseDeg: null }
    ])
  })

  it('reports a refusal, and starts no receiver', async () => {
    device.permissions.location = 'blocked'
    const onFault = jest.fn()
    const stop = location.watch({ onFix: jest.fn(), onFault })
    await waitFor(() => expect(onFault).toHaveBeenCalledWith('denied'))

    expect(device.receivers.size).toBe(0)
    stop()
  })
})

describe('files from and to other apps', () => {
  it('stages picked files under their names, and none after a cancel', async () => {
    device.filesToPick.push([
      outsideFile('Forêt 100%.shp'),
      outsideFile('b.dbf')
    ])
    const picked = await filePicker.pick()

    expect(picked.map(file => file.name)).toEqual(['Forêt 100%.shp', 'b.dbf'])
    expect(await textAt(picked[0]!.path)).toBe('Forêt 100%.shp')
    expect(await filePicker.pick()).toEqual([])
  })

  it('takes the files of each launch once, whatever name the sender gives', async () => {
    const onFiles = jest.fn()
    for (const [index, name] of ['a.gpx', 'b.kml'].entries()) {
      const offered = [
        { uri: pathToFileURL(outsideFile(name)).href, name: `../../${name}` }
      ]
      jest
        .mocked(Linking.getInitialURL)
        .mockResolvedValue(
          `gismap-files:${encodeURIComponent(JSON.stringify(offered))}`
        )
      const onError = jest.fn()
      incomingFiles.listen({ onFiles, onError })
      incomingFiles.listen({ onFiles, onError })
      await waitFor(() => expect(onFiles).toHaveBeenCalledTimes(index + 1))
      expect(onError).not.toHaveBeenCalled()
    }

    expect(onFiles.mock.calls.map(([[file]]) => file.path)).toEqual([
      expect.stringMatching(/^staging\/[\w-]+\.gpx$/),
      expect.stringMatching(/^staging\/[\w-]+\.kml$/)
    ])
  })

  it('shares a copy under a name that is safe for a file', async () => {
    await files.write('staging/out', strToU8('rows'))
    await share.file({ name: '../Plots 1/2 #3.csv', path: 'staging/out' })
    await files.remove('staging/out')

    expect(path.basename(device.shared[0]!)).toBe('__Plots 1_2 _3.csv')
    expect(readFileSync(device.shared[0]!, 'utf8')).toBe('rows')
  })

  it('refuses the camera without permission, and still offers the gallery', async () => {
    device.permissions.camera = 'blocked'
    device.photosToPick.push(['a.jpg', 'b.jpg'].map(outsideFile))

    await expect(photos.take()).rejects.toThrow('device.cameraDenied')
    expect(
      await Promise.all((await photos.pick(1)).map(photo => textAt(photo.path)))
    ).toEqual(['a.jpg'])
  })
})

describe('zip', () => {
  it('unpacks what it packed', async () => {
    await files.write('in/photos/a.jpg', strToU8('photo'))
    await zip.pack('in', 'packed/a.zip')

    expect(await zip.unpack('packed/a.zip', 'out')).toEqual(['photos/a.jpg'])
    expect(await textAt('out/photos/a.jpg')).toBe('photo')
  })

  it.each(['../escaped', '/escaped', 'a\\..\\..\\escaped'])(
    'writes nothing from an archive that holds %s',
    async name => {
      await files.write(
        'bad.zip',
        zipSync({ good: strToU8('1'), [name]: strToU8('2') })
      )

      await expect(zip.unpack('bad.zip', 'refused')).rejects.toThrow(
        'device.zipUnsafe'
      )
      expect([
        await files.size('refused'),
        await files.size('escaped')
      ]).toEqual([null, null])
    }
  )

  it('refuses from its index an archive that is too large in any way', () => {
    const entry = (size: number) => ({
      path: 'a',
      size,
      isDirectory: false,
      isEncrypted: false
    })
    const room = { zipBytes: 1e6, freeBytes: 1e8 }

    expect(() => checkEntries([entry(1e9)], room)).toThrow('zipExpandsTooFar')
    expect(() => checkEntries([entry(2e8)], room)).toThrow('zipNoRoom')
    expect(() =>
      checkEntries(Array(MAX_ENTRIES + 1).fill(entry(1)), room)
    ).toThrow('zipTooManyFiles')
  })
})
