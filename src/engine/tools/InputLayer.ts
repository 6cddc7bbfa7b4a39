import type { LayerRows } from '/engine/exporting/LayerRows'
import type { FeatureSink, SourceValue } from '/engine/formats/types'
import type { ToolLayer } from '/engine/jobs/types/tools'
import { UserError } from '/errors/UserError'
import type { FieldDefinition } from '/geo/fields'
import { pathsOf } from '/geo/geometry/paths'
import { decodeGeometry } from '/geo/gpkg/blob'
import { GEOMETRY_COLUMN } from '/geo/gpkg/layout'
import type { Dimensions } from '/geo/gpkg/wkbTypes'
import type { Geometry } from '/geo/types'

const ROWS_A_REPORT = 64

export interface Row<Shape = Geometry> {
  /** In the layer's CRS. */
  geometry: Shape
  values: SourceValue[]
}

interface Reading {
  /** All of them when left out. */
  fields?: FieldDefinition[]
  /** The part of the tool's progress that this pass fills. */
  progress?: [start: number, end: number]
}

export const addFields = (
  sink: FeatureSink,
  fields: Pick<FieldDefinition, 'name' | 'type'>[]
): void => {
  for (const { name, type } of fields) sink.addField(name, type)
}

export const isEmpty = (geometry: Geometry): boolean =>
  geometry.type === 'Point'
    ? geometry.coordinates.length === 0
    : pathsOf(geometry).every(path => path.length === 0)

/** A layer as a tool reads it: with heights, and without measures. */
export class InputLayer {
  readonly dimensions: Dimensions

  constructor(
    readonly about: ToolLayer,
    private readonly source: LayerRows
  ) {
    this.dimensions = { hasZ: about.hasZ, hasM: false }
  }

  get count(): number {
    return this.source.count
  }

  field(fieldId: string): FieldDefinition {
    const field = this.about.fields.find(({ id }) => id === fieldId)
    if (!field) throw new UserError('tools.errors.fieldGone')
    return field
  }

  *rows({ fields = this.about.fields, progress }: Reading = {}): Generator<
    Row<Geometry | null>
  > {
    const { source } = this
    const columns = [GEOMETRY_COLUMN, ...fields.map(({ id }) => id)]
    let done = 0
    for (const statement of source.statements(columns)) {
      if (progress && done++ % ROWS_A_REPORT === 0) {
        const [start, end] = progress
        source.progress(start + ((end - start) * done) / source.count)
      }
      const blob = source.cell(statement, 0)
      yield {
        geometry:
          blob instanceof Uint8Array
            ? decodeGeometry(blob, this.dimensions)
            : null,
        values: fields.map(({ type }, index) => {
          const cell = source.cell(statement, index + 1)
          if (cell instanceof Uint8Array) return cell.slice()
          return type === 'boolean' && cell !== null ? cell !== 0 : cell
        })
      }
    }
  }

  /** The rows that have a shape. */
  *shapes(reading?: Reading): Generator<Row> {
    for (const row of this.rows(reading)) {
      if (row.geometry && !isEmpty(row.geometry)) yield row as Row
    }
  }
}
