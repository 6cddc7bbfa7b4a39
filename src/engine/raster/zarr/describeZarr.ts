import { storedNodata } from '/engine/raster/dataTypes'
import type { Description } from '/engine/raster/types'
import { UserError } from '/errors/UserError'
import { type CrsSource, resolveCrs } from '/geo/crs/resolve'
import { WGS84 } from '/geo/crs/wgs84'
import { DATA_TYPES, type DataType } from '/geo/raster/Raster'
import type { Crs } from '/geo/types'

import { type Axes, openSibling, readBandNames, readSpacing } from './axes'
import { attrsOf, type ZarrArray, type ZarrStore } from './store'

/** As GDAL, the CF conventions and GeoZarr each state it. */
const crsOf = async (
  store: ZarrStore,
  array: ZarrArray,
  xName: string
): Promise<Crs> => {
  const attrs = attrsOf(array)
  const mapping = await openSibling(
    store,
    array,
    typeof attrs.grid_mapping === 'string' ? attrs.grid_mapping : 'spatial_ref'
  )
  const group = await store.open(array.path.replace(/[^/]*$/, ''))
  const byGdal = attrs._CRS as Record<string, unknown> | undefined
  const stated = [
    byGdal?.url,
    byGdal?.wkt,
    attrsOf(mapping).crs_wkt,
    attrsOf(mapping).spatial_ref,
    ...[attrs, attrsOf(group)].flatMap(on => [
      on['proj:code'],
      on['proj:wkt2'],
      on.crs
    ])
  ].find(Boolean)
  if (stated) return resolveCrs(stated as CrsSource)
  const axis = await openSibling(store, array, xName)
  if (/^lon/i.test(xName) || /^degree/.test(String(attrsOf(axis).units)))
    return WGS84
  throw new UserError('rasters.error.noCrs')
}

/** Version 2 has no place for nodata but its fill value. In version 3 that is 0 unless said. */
const nodataOf = (array: ZarrArray, dataType: DataType): number | null => {
  const attrs = attrsOf(array)
  const { fillValue } = array
  const { _FillValue: fill } = attrs
  // xarray writes a float as the Base64 of its double.
  const decoded =
    typeof fill === 'string' && /^[\w+/]{11}=$/.test(fill)
      ? new Float64Array(
          Uint8Array.from(atob(fill), char => char.charCodeAt(0)).buffer
        )[0]
      : fill
  const isVersion2 = '_ARRAY_DIMENSIONS' in attrs
  const stated =
    decoded ??
    attrs.missing_value ??
    (isVersion2 || Number(fillValue) !== 0 ? fillValue : null)
  return storedNodata(stated === null ? null : Number(stated), dataType)
}

export const describeZarr = async (
  store: ZarrStore,
  array: ZarrArray,
  axes: Axes
): Promise<Description> => {
  const attrs = attrsOf(array)
  const { shape, dtype } = array
  const [left, across] = await readSpacing(store, array, axes.names[axes.x]!)
  const [top, down] = await readSpacing(store, array, axes.names[axes.y]!)
  const dataType = DATA_TYPES.find(type => type === dtype) ?? 'float64'

  return {
    width: shape[axes.x]!,
    height: shape[axes.y]!,
    crs: await crsOf(store, array, axes.names[axes.x]!),
    transform: [left, across, 0, top, 0, down],
    bandCount: axes.others.reduce((count, axis) => count * shape[axis]!, 1),
    bandNames: await readBandNames(store, array, axes),
    dataType,
    nodata: nodataOf(array, dataType),
    scaling: [
      {
        scale: Number(attrs.scale_factor) || 1,
        offset: Number(attrs.add_offset) || 0,
        unit: typeof attrs.units === 'string' ? attrs.units.slice(0, 80) : ''
      }
    ],
    colorBands: null,
    alphaBand: null,
    palette: null
  }
}
