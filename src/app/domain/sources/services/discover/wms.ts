import type { Discover } from '/app/domain/sources/models/UrlSource'
import { withParameters } from '/app/domain/sources/services/address'
import { bodyOf } from '/app/domain/sources/services/serverFaults'
import type { WmsCapabilities, WmsLayer } from '/engine/jobs/types/offline'
import { UserError } from '/errors/UserError'
import { engine } from '/libs/engine'
import { files } from '/libs/files'
import { stagingPath } from '/libs/files/stagingPath'
import { http } from '/libs/http'

const TILE_PIXELS = 512
const MAX_ZOOM = 20
const WMS_PARAMETER =
  /^(service|request|version|layers|styles|format|transparent|[cs]rs|bbox|width|height)=/i

/** A server's capabilities often name an address that is unreachable. */
const requestAddress = (
  address: string,
  parameters: Record<string, string | number>
): string =>
  withParameters(address, { SERVICE: 'WMS', ...parameters }, WMS_PARAMETER)

/** Imagery is ten times smaller as JPEG, which cannot be transparent. */
const formatFor = (layer: WmsLayer, formats: string[]): string => {
  const wanted = [
    ...(layer.isOpaque ? ['image/jpeg'] : []),
    'image/vnd.jpeg-png',
    'image/png',
    'image/jpeg'
  ]
  return wanted.find(format => formats.includes(format)) ?? 'image/png'
}

const templateFor = (
  address: string,
  { version, formats }: WmsCapabilities,
  layer: WmsLayer,
  code: string
): string => {
  const format = formatFor(layer, formats)
  return `${requestAddress(address, {
    VERSION: version,
    REQUEST: 'GetMap',
    LAYERS: layer.name,
    STYLES: '',
    FORMAT: format,
    TRANSPARENT: format === 'image/jpeg' ? 'FALSE' : 'TRUE',
    [version.startsWith('1.3') ? 'CRS' : 'SRS']: code,
    WIDTH: TILE_PIXELS,
    HEIGHT: TILE_PIXELS
  })}&BBOX={bbox-epsg-3857}`
}

export const discoverWms: Discover = async ({ address, secret, signal }) => {
  const VERSION = /[?&]version=(1\.1\.\d)/i.exec(address)?.[1] ?? '1.3.0'
  const response = await http.get(
    requestAddress(address, { VERSION, REQUEST: 'GetCapabilities' }),
    { secret, signal, timeoutMs: 60_000 }
  )
  const file = {
    name: 'capabilities.xml',
    path: stagingPath('capabilities.xml')
  }
  await files.write(file.path, bodyOf(response))
  const capabilities = await engine
    .run('readWmsCapabilities', [file], null, { signal })
    .finally(() => files.remove(file.path))

  const offers = capabilities.layers.flatMap(layer =>
    layer.mercatorCode === null
      ? []
      : {
          name: layer.title,
          tiles: {
            content: 'raster' as const,
            template: templateFor(
              address,
              capabilities,
              layer,
              layer.mercatorCode
            ),
            tileSize: TILE_PIXELS,
            minZoom: 0,
            maxZoom: MAX_ZOOM,
            bounds: layer.bounds,
            attribution: layer.attribution,
            vectorLayers: []
          }
        }
  )
  if (offers.length === 0) throw new UserError('offline.reason.notMercator')
  return offers
}
