import { samplePlaces } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import {
  readDistribution,
  readValueCounts
} from '/app/domain/styling/services/fieldValues'
import { fitStyle } from '/app/domain/styling/services/fitStyle'

/** Fits a style to a stored layer. */
export const fitToData = (
  layer: FeatureLayer,
  style: Style,
  signal?: AbortSignal
): Promise<Style> =>
  fitStyle(
    { ...layer, style },
    {
      commonValues: async field =>
        (await readValueCounts(layer, field, signal)).values.map(
          ({ value }) => value
        ),
      distribution: field => readDistribution(layer, field, signal),
      places: () => samplePlaces(layer)
    }
  )

/**
 * Another layer's look on this one. Fields are matched by name; categories and breaks carry over.
 * A renderer that this layer has no shapes or field for becomes Single.
 */
export const adoptStyle = (from: FeatureLayer, to: FeatureLayer): Style => {
  const counterpart = (id: string | null): string | null => {
    const name = from.table.fields
      .find(field => field.id === id)
      ?.name.toLowerCase()
    return (
      to.table.fields.find(field => field.name.toLowerCase() === name)?.id ??
      null
    )
  }
  const { style } = from
  return activeStyle({
    ...to,
    style: {
      ...style,
      field: counterpart(style.field),
      labelField: counterpart(style.labelField),
      ownColors: style.ownColors && to.style.ownColors
    }
  })
}
