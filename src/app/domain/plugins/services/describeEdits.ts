import { summarizeProps } from '/app/domain/collecting/services/summarizeProps'
import { displayGeometry } from '/app/domain/editing/services/displayShape'
import type { FeatureEdit } from '/app/domain/features/models/Feature'
import { readFeatures } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import type { Geometry } from '/geo/types'

/** `before` is undefined for a new feature. */
export interface Difference<Value> {
  before: Value | undefined
  after: Value
}

export interface DescribedEdit {
  action: FeatureEdit['action']
  id: number | null
  /** Tells the feature from others. */
  summary: string
  values: (Difference<FieldValue> & { field: FieldDefinition })[]
  /** WGS 84. */
  shape: Difference<Geometry | null> | null
}

/** Sets edits beside what they would replace. */
export const describeEdits = async (
  layer: FeatureLayer,
  edits: FeatureEdit[]
): Promise<DescribedEdit[]> => {
  const { table } = layer
  const features = await readFeatures(
    layer,
    edits.flatMap(edit => ('id' in edit ? edit.id : []))
  )

  return edits.map(edit => {
    const id = 'id' in edit ? edit.id : null
    const feature = features.find(other => other.id === id)
    const { props = {}, geometry } = 'values' in edit ? edit.values : {}
    return {
      action: edit.action,
      id,
      summary: feature ? summarizeProps(table, feature.props) : '',
      values: table.fields
        .filter(field => field.id in props)
        .map(field => ({
          field,
          before: feature?.props[field.id],
          after: props[field.id] ?? null
        })),
      shape: geometry
        ? {
            before:
              feature?.geometry && displayGeometry(feature.geometry, table.crs),
            after: displayGeometry(geometry, table.crs)
          }
        : null
    }
  })
}
