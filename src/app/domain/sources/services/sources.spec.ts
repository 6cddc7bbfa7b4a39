import { existsSync, readFileSync, truncateSync } from 'node:fs'
import path from 'node:path'

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec'

import { listLayers, removeLayer } from '/app/domain/layers/services'
import {
  createProject,
  duplicateProject,
  projectFolder
} from '/app/domain/projects/services'
import { files } from '/libs/files'
import { nativePath } from '/libs/files/nativePath'
import { errorText } from '/locales/translate'
import { device } from '/tests/device'
import { LoopbackServer } from '/tests/loopbackServer'
import { SAMPLES } from '/tests/samples'
import { addTrees } from '/tests/survey'
import { TileServer } from '/tests/tileServer'

import { checkAddress } from './address'
import { addUrlLayer, discoverLayers } from './addUrlLayer'
import { discoverWms } from './discover/wms'
import { importTileArchive, isTileArchive } from './importTileArchive'
import { forgetUnusedSecrets, secretFor } from './secretHeaders'
import { tileMapLayers } from './tileStyle'
import { guessUrlType } from './urlTypes'

const near = { lon: 10, lat: 50, zoom: 8 }
const server = new TileServer()
let projectId: string

beforeAll(() => server.start())
afterAll(() => server.stop())
beforeEach(async () => {
  server.fault = () => undefined
  projectId = (await createProject('Survey')).id
})

const add = async (
  link: string,
  secret: ReturnType<typeof secretFor> | null = null
) => {
  const request = { address: checkAddress(server.url + link), secret, near }
  const type = guessUrlType(request.address)!
  const [offer] = await discoverLayers(type, request)
  return addUrlLayer(projectId, request, offer!)
}

it('puts tiles above other tiles and beneath the features that they would hide', async () => {
  const first = await add('/xyz/{z}/{x}/{y}.png')
  const trees = await addTrees(projectId)
  const plots = await addTrees(projectId, { name: 'Plots' })
  const second = await add('/xyz/{z}/{x}/{y}.png')

  expect((await listLayers(projectId)).map(({ id }) => id)).toEqual(
    [first, second, trees, plots].map(({ id }) => id)
  )
})

describe('addresses', () => {
  it.each([
    [
      'https://{s}.t.example.org/{z}/{x}/{y}{r}.png',
      'xyz',
      'https://a.t.example.org/{z}/{x}/{y}.png'
    ],
    [
      'https://t{1-4}.example.org/%7BZ%7D/%7BX%7D/%7B-Y%7D',
      'xyz',
      'https://t1.example.org/{z}/{x}/{-y}'
    ],
    [
      'https://{switch:b,c}.example.org/{z}/{x}/{y}.mvt?key=1',
      'vectortile',
      'https://b.example.org/{z}/{x}/{y}.mvt?key=1'
    ],
    [
      ' pmtiles://https://example.org/a.pmtiles ',
      'pmtiles',
      'https://example.org/a.pmtiles'
    ],
    [
      'https://example.org/geoserver/ows?service=WMS',
      'wms',
      'https://example.org/geoserver/ows?service=WMS'
    ]
  ])('reads %s', (text, type, address) => {
    expect([guessUrlType(text), checkAddress(text)]).toEqual([type, address])
  })

  it.each([
    '',
    'tiles',
    'file:///a/{z}/{x}/{y}.png',
    'https://me:secret@example.org/wms'
  ])('refuses "%s"', text => {
    expect(() => checkAddress(text)).toThrow('offline.url.')
  })
})

describe('adding from an address', () => {
  it('takes the name, extent, zooms and credit from TileJSON', async () => {
    expect(await add('/tiles.json')).toMatchObject({
      name: 'Plots',
      extent: [9, 49, 11, 51],
      source: {
        tiles: {
          content: 'vector',
          maxZoom: 12,
          attribution: '© Plot makers',
          vectorLayers: ['plots']
        }
      }
    })
  })

  it('finds the layers of a bare vector template in its tiles', async () => {
    expect(
      (await add('/vector/{z}/{x}/{y}.pbf')).source.tiles!.vectorLayers
    ).toEqual(['plots'])
  })

  it('reads a hosted vector-tile server, and keeps its token', async () => {
    const { extent, source } = await add('/VectorTileServer?token=abc')

    expect(extent!.map(Math.round)).toEqual([9, 49, 11, 51])
    expect(source.tiles).toMatchObject({
      template: `${server.url}/VectorTileServer/tile/{z}/{y}/{x}.pbf?token=abc`,
      maxZoom: 15,
      vectorLayers: ['plots']
    })
  })

  it.each([
    ['/nothing/{z}/{x}/{y}.png', 'No tile was found'],
    ['/portal/{z}/{x}/{y}.png', 'something that is not a tile'],
    ['/vector/{z}/{x}/{y}.png', 'These are vector tiles'],
    ['/xyz/{z}/{x}/{y}.png?key={key}', 'Replace {key}'],
    ['/missing.pmtiles', 'status 404']
  ])('names the source and the reason for %s', async (link, reason) => {
    const text = await add(link).catch(errorText)

    expect(text).toContain(`${new URL(server.url).host}: `)
    expect(text).toContain(reason)
    expect(await listLayers(projectId)).toEqual([])
  })

  it('keeps a header in the secure store alone, until no copy of the layer needs it', async () => {
    server.fault = ({ headers }) =>
      headers['x-key'] === 'sesame' ? undefined : 403
    expect(await add('/xyz/{z}/{x}/{y}.png').catch(errorText)).toContain(
      '(403)'
    )
    const layer = await add(
      '/xyz/{z}/{x}/{y}.png',
      secretFor(server.url, 'X-Key', 'sesame')
    )
    const copy = await duplicateProject(projectId)

    expect(
      readFileSync(
        nativePath(`${projectFolder(copy.id)}/project.sqlite`)
      ).includes('sesame')
    ).toBe(false)
    expect(JSON.stringify(layer)).not.toContain('sesame')
    await removeLayer(layer)
    await forgetUnusedSecrets()
    expect([...device.keychain.values()]).toEqual([
      expect.stringContaining('sesame')
    ])
    await removeLayer({ ...layer, projectId: copy.id })
    await forgetUnusedSecrets()
    expect(device.keychain.size).toBe(0)
  })

  it('offers a WMS’s named layers with what they inherit, and reports its exceptions', async () => {
    const capabilities = `<?xml version="1.0" encoding="ISO-8859-1"?><WMT_MS_Capabilities version="1.1.1"><Capability>
      <Request><GetMap><Format>image/png</Format><Format>image/jpeg</Format></GetMap></Request>
      <Layer><Title>All</Title><SRS>EPSG:4326 EPSG:900913</SRS><LatLonBoundingBox minx="9" miny="49" maxx="11" maxy="51"/>
        <Layer opaque="1"><Name>a b</Name><Title>Höhe</Title></Layer></Layer>
      <Layer><Name>polar</Name><SRS>EPSG:3031</SRS></Layer></Capability></WMT_MS_Capabilities>`
    const exception =
      '<ServiceExceptionReport><ServiceException code="x">No such style</ServiceException></ServiceExceptionReport>'
    const wms = await new LoopbackServer((request, response) => {
      response.writeHead(200, { 'content-type': 'text/xml' })
      response.end(
        request.url!.includes('GetMap') ? exception : capabilities,
        'latin1'
      )
    }).start()
    const request = {
      address: `${wms.url}/wms?map=x&request=GetCapabilities`,
      secret: null,
      near
    }

    const offers = await discoverLayers('wms', request)
    const described = await discoverWms(request)
    const failure = await addUrlLayer(projectId, request, offers[0]!).catch(
      errorText
    )
    await wms.stop()

    expect(described).toMatchObject([
      { name: 'Höhe', tiles: { bounds: [9, 49, 11, 51] } }
    ])
    expect(described[0]!.tiles.template).toMatch(
      /\?map=x&SERVICE=WMS&VERSION=1.1.1&REQUEST=GetMap&LAYERS=a%20b&.*jpeg.*&SRS=EPSG%3A900913/
    )
    expect(failure).toBe('Höhe: The server reports “No such style”')
  })
})

const hasSamples = existsSync(SAMPLES)
const cases: any[] = hasSamples
  ? JSON.parse(readFileSync(`${SAMPLES}/expected.json`, 'utf8')).filter(
      (sample: any) => /^(mb|pm)tiles/.test(sample.id)
    )
  : [{ id: 'the samples, which are absent' }]

;(hasSamples ? describe : describe.skip).each(cases)(
  'the archive $id',
  sample => {
    const pick = async (length = Infinity) => {
      const file = {
        name: path.basename(sample.files[0]),
        path: 'staging/picked'
      }
      await files.write(
        file.path,
        readFileSync(`${SAMPLES}/${sample.files[0]}`).subarray(0, length)
      )
      return file
    }

    it('is described as independent readers do, and gets a valid style', async () => {
      const file = await pick()
      expect(await isTileArchive(file)).toBe(true)
      const { source, extent } = await importTileArchive(projectId, file)
      const tiles = source.tiles!
      const layers = tileMapLayers(tiles, {
        idPrefix: 'a',
        opacity: 1,
        scheme: 'dark'
      }).map(layer => ({ ...layer, source: 's' }))

      expect(tiles).toMatchObject({
        content: sample.tileType,
        minZoom: sample.minZoom,
        maxZoom: sample.maxZoom,
        vectorLayers: sample.vectorLayers ?? []
      })
      extent!.forEach((edge, index) =>
        expect(edge).toBeCloseTo(sample.bboxWgs84[index], 4)
      )
      expect(
        validateStyleMin({
          version: 8,
          glyphs: '{fontstack}/{range}',
          sources: { s: { type: tiles.content, tiles: ['x'] } },
          layers
        } as any)
      ).toEqual([])
    })

    it('opens at 5 GB, which nothing could read whole', async () => {
      const file = await pick()
      truncateSync(nativePath(file.path), 5e9)
      const layer = await importTileArchive(projectId, file)

      expect(
        await files.size(
          `${projectFolder(projectId)}/${layer.source.cachedPath}`
        )
      ).toBe(5e9)
      await removeLayer(layer)
      expect(await files.list(`${projectFolder(projectId)}/files`)).toEqual([])
    })

    it('is refused by name when it is cut off', async () => {
      const file = await pick(3000)

      expect(await importTileArchive(projectId, file).catch(errorText)).toMatch(
        /tiles: The file is (cut off|damaged)/
      )
      expect(await listLayers(projectId)).toEqual([])
    })
  }
)
