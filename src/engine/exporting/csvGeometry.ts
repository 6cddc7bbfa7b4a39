import { cellText } from '/engine/exporting/cellText'
import type { Cell, LayerRows } from '/engine/exporting/LayerRows'
import { guessGeometry, readShape } from '/engine/formats/csv/geometryColumns'
import { writeWkt } from '/geo/geometry/wkt'
import { freeName } from '/geo/gpkg/freeName'
import { shapeDimensions } from '/geo/gpkg/heights'
import type { Geometry } from '/geo/types'

const SAMPLE_ROWS = 200

export interface GeometryColumn {
  name: string
  text: (geometry: Geometry) => string
}

const ordinate = (name: string, axis: number): GeometryColumn => ({
  name,
  text: geometry =>
    geometry.type === 'Point' ? String(geometry.coordinates[axis] ?? '') : ''
})

/**
 * The columns that go first in a CSV. A layer that came from one, and whose own columns still say
 * where each feature is, needs none.
 */
export const geometryColumns = (rows: LayerRows): GeometryColumn[] => {
  const { layer, columns } = rows
  if (layer.geometryFamily === 'none') return []
  const names = columns.map(({ name }) => name)
  const texts = (cells: Cell[]): string[] =>
    cells.map((cell, index) =>
      cell === null ? '' : cellText(cell, columns[index]!.type)
    )

  const sample: string[][] = []
  for (const { cells } of rows.features(layer))
    if (sample.push(texts(cells)) >= SAMPLE_ROWS) break
  const own = guessGeometry(names, sample)

  let isCarried = own.kind !== 'none'
  let arePoints = layer.geometryFamily === 'point'
  const wktOf = (geometry: Geometry | null | undefined): string =>
    geometry ? writeWkt(geometry, shapeDimensions(geometry, layer)) : ''
  for (const { geometry, cells } of rows.features(
    layer,
    isCarried ? columns : []
  )) {
    isCarried &&=
      wktOf(readShape(texts(cells), own)?.geometry) === wktOf(geometry)
    arePoints &&= !geometry || geometry.type === 'Point'
    if (!isCarried && !arePoints) break
  }
  if (isCarried) return []

  const taken = new Set(names.map(name => name.toLowerCase()))
  const ordinates = ['longitude', 'latitude'].map((name, axis) =>
    ordinate(name, axis)
  )
  const hasOrdinates =
    arePoints && ordinates.every(({ name }) => !taken.has(name))
  const needsWkt =
    !hasOrdinates || layer.hasZ || layer.hasM || own.kind === 'shape'
  return [
    ...(hasOrdinates ? ordinates : []),
    ...(needsWkt ? [{ name: freeName('WKT', taken), text: wktOf }] : [])
  ]
}
