import { rgb } from 'd3-color'

import { type Style, styleSchema } from '/app/domain/styling/models/Style'
import { LAYER_COLORS } from '/app/domain/styling/services/ramps'
import { type FieldDefinition, isNumeric } from '/geo/fields'
import type { GeometryFamily } from '/geo/types'

/** A plain polygon lets the ground show through. */
export const PLAIN_FILL_OPACITY = 0.6

/** The fields in which simplestyle GeoJSON and KML carry their colours, if there are any. */
export const ownColorFields = (
  fields: FieldDefinition[]
): Style['ownColors'] => {
  const named = (...names: string[]): string | null =>
    fields.find(({ name, type }) => type === 'string' && names.includes(name))
      ?.id ?? null
  const colors = {
    fill: named('fill'),
    stroke: named('stroke'),
    marker: named('marker-color', 'icon-color')
  }
  const numeric = (name: string): string | undefined =>
    fields.find(field => field.name === name && isNumeric(field))?.id
  const own = {
    ...colors,
    width: numeric('stroke-width'),
    fillOpacity: numeric('fill-opacity')
  }
  return Object.values(own).some(Boolean) ? own : null
}

/** A width or a fill opacity that the user sets replaces the file's. */
export const overridingOwn = (
  { ownColors }: Style,
  changes: Partial<Style>
): Partial<Style> => {
  const replaced = {
    ...(('lineWidth' in changes || 'outlineWidth' in changes) && {
      width: null
    }),
    ...('fillOpacity' in changes && { fillOpacity: null })
  }
  return ownColors && Object.keys(replaced).length > 0
    ? { ownColors: { ...ownColors, ...replaced }, ...changes }
    : changes
}

export const outlineFor = (color: string): string =>
  rgb(color).darker(0.9).formatHex()

export const styleForNewLayer = (
  family: GeometryFamily,
  otherLayers: { style: Style }[],
  fields: FieldDefinition[] = []
): Style => {
  const uses = (color: string): number =>
    otherLayers.filter(({ style }) => style.color === color).length
  const color = LAYER_COLORS.reduce((rarest, candidate) =>
    uses(candidate) < uses(rarest) ? candidate : rarest
  )

  return styleSchema.parse({
    color,
    ownColors: ownColorFields(fields),
    ...(family === 'point'
      ? { outlineWidth: 1.5, size: 11 }
      : { outlineColor: outlineFor(color) }),
    ...((family === 'polygon' || family === 'mixed') && {
      fillOpacity: PLAIN_FILL_OPACITY
    })
  })
}
