import { readFeature } from '/app/domain/features/services'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { readSettings } from '/app/domain/settings/services/settings'
import { formatLength } from '/geo/measure/format'
import { deviceLocale } from '/locales/translate'

/** The numbers of an output that is one feature, by field name. NaN for one that was deleted since. */
export const readFigures = async (
  layer: FeatureLayer
): Promise<(name: string) => number> => {
  const feature = await readFeature(layer, 1)
  return name => {
    const field = layer.table.fields.find(each => each.name === name)
    return Number((field && feature?.props[field.id]) ?? NaN)
  }
}

export const lengthText = (metres: number): string | null =>
  Number.isNaN(metres)
    ? null
    : formatLength(metres, readSettings().units, deviceLocale)

export const figureText = (figure: number): string | null =>
  Number.isNaN(figure)
    ? null
    : figure.toLocaleString(deviceLocale, { maximumFractionDigits: 3 })
