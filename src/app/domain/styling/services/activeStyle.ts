import type { FeatureLayer, Field } from '/app/domain/layers/models/Layer'
import {
  type Renderer,
  RENDERERS,
  type Style
} from '/app/domain/styling/models/Style'
import { isNumeric } from '/geo/fields'
import type { GeometryFamily } from '/geo/types'

/** All that drawing needs to know of a layer, so that one still being imported can be drawn too. */
export interface StyledLayer extends Pick<
  FeatureLayer,
  'style' | 'opacity' | 'extent'
> {
  table: Pick<FeatureLayer['table'], 'geometryFamily' | 'featureCount'> & {
    fields: Pick<Field, 'id' | 'name' | 'type'>[]
  }
}

export type StyleField = StyledLayer['table']['fields'][number]

export const renderersFor = (family: GeometryFamily): Renderer[] =>
  RENDERERS.filter(
    renderer =>
      family === 'point' || (renderer !== 'heatmap' && renderer !== 'cluster')
  )

export const fieldsFor = (
  renderer: Renderer,
  fields: StyleField[]
): StyleField[] =>
  fields.filter(
    renderer === 'categorized'
      ? ({ type }) => type !== 'binary' && type !== 'json'
      : isNumeric
  )

/** The style as it can be drawn now. The stored one is kept, for when a deleted field is restored. */
export const activeStyle = ({ style, table }: StyledLayer): Style => {
  const existing = (
    id: string | null | undefined,
    among = table.fields
  ): string | null => among.find(field => field.id === id)?.id ?? null
  const field = existing(style.field, fieldsFor(style.renderer, table.fields))
  const unclassified =
    (style.renderer === 'categorized' && !field) ||
    (style.renderer === 'graduated' && (!field || style.breaks.length < 2))
  const applies = renderersFor(table.geometryFamily).includes(style.renderer)
  const { ownColors } = style

  return {
    ...style,
    renderer: applies && !unclassified ? style.renderer : 'single',
    field,
    labelField: existing(style.labelField),
    varies: table.geometryFamily === 'polygon' ? 'color' : style.varies,
    ownColors: ownColors && {
      fill: existing(ownColors.fill),
      stroke: existing(ownColors.stroke),
      marker: existing(ownColors.marker),
      width: existing(ownColors.width),
      fillOpacity: existing(ownColors.fillOpacity)
    }
  }
}
