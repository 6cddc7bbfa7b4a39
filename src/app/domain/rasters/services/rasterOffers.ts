import { v4 as uuid } from 'uuid'

import type { UrlRequest } from '/app/domain/sources/models/UrlSource'
import type { FindOffers, LayerOffer } from '/app/domain/sources/models/UrlType'
import { createUrlSource } from '/app/domain/sources/services/urlSource'
import { UserError } from '/errors/UserError'
import { percentDecoded } from '/geo/files/percentDecoded'
import { partName } from '/geo/raster/files'

import { addRasterLayer } from './addRasters'
import { runWithFiles } from './rasterFiles'

type RasterUrlType = 'cog' | 'zarr'

const FORMATS = { cog: 'GeoTIFF', zarr: 'Zarr' } as const

const offersAt = async (
  type: RasterUrlType,
  request: UrlRequest,
  parts?: string[]
): Promise<LayerOffer[]> => {
  const { address } = request
  const store = { id: uuid(), format: FORMATS[type], isRemote: true }
  const found = await runWithFiles('findRasters', { store, parts }, request, {
    signal: request.signal
  })
  return found.map(({ raster, extent }) => ({
    name: partName(raster.part, address.replace(/[?#].*/, '')),
    add: async ({ projectId, name }, { secret, signal }) => {
      const server = { address, secret }
      const source = await createUrlSource(
        type,
        type === 'cog' ? 'COG' : 'Zarr',
        server
      )
      const stats = await runWithFiles(
        'measureRaster',
        { store: { ...store, id: source.id }, raster },
        server,
        { signal }
      )
      const measured = { ...source, raster: { ...raster, stats } }
      return addRasterLayer(projectId, name, measured, extent)
    }
  }))
}

export const rasterOffers =
  (type: RasterUrlType): FindOffers =>
  request =>
    offersAt(type, request).catch((error: unknown) => {
      const isVariable =
        error instanceof UserError && error.key === 'rasters.error.zarrArray'
      const [, folder, name, query = ''] =
        /^([^?#]+\/\/[^?#]+)\/([^/?#]+)\/*([?#].*)?$/.exec(request.address) ??
        []
      if (!isVariable || !name) throw error
      // A variable's coordinates lie beside it.
      return offersAt(type, { ...request, address: `${folder}${query}` }, [
        `/${percentDecoded(name)}`
      ])
    })
