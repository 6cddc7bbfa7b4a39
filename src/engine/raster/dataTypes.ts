import type { DataType } from '/geo/raster/Raster'

/** With the format of each in a TIFF: 1 is unsigned, 2 signed and 3 floating point. */
export const ARRAY_TYPES = {
  uint8: { Values: Uint8Array, tiffFormat: 1 },
  int8: { Values: Int8Array, tiffFormat: 2 },
  uint16: { Values: Uint16Array, tiffFormat: 1 },
  int16: { Values: Int16Array, tiffFormat: 2 },
  uint32: { Values: Uint32Array, tiffFormat: 1 },
  int32: { Values: Int32Array, tiffFormat: 2 },
  float32: { Values: Float32Array, tiffFormat: 3 },
  float64: { Values: Float64Array, tiffFormat: 3 }
} as const

/** As a pixel would hold it: the text of a float32's nodata has more digits than the type. */
export const storedNodata = (
  nodata: number | null,
  dataType: DataType
): number | null => {
  const stored = dataType === 'float32' && nodata ? Math.fround(nodata) : nodata
  return Number.isFinite(stored) ? stored : null
}
