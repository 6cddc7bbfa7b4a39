import { rgb } from 'd3-color'

import { type Style, styleSchema } from '/app/domain/styling/models/Style'
import { ownColorFields } from '/app/domain/styling/services/ownSymbols'
import { LAYER_COLORS } from '/app/domain/styling/services/ramps'
import type { FieldDefinition } from '/geo/fields'
import type { GeometryFamily } from '/geo/types'

/** A plain polygon lets the ground show through. */
export const PLAIN_FILL_OPACITY = 0.6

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
