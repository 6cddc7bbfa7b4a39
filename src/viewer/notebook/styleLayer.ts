import type { FeatureCollection } from 'geojson'

import { pageFeatureLayer } from '/app/domain/stories/services/pageLayers'
import type { Category, Style } from '/app/domain/styling/models/Style'
import { recolor, withRenderer } from '/app/domain/styling/services/classify'
import { fitStyle, type LayerData } from '/app/domain/styling/services/fitStyle'
import {
  outlineFor,
  styleForNewLayer
} from '/app/domain/styling/services/styleForNewLayer'
import { distributionOf } from '/geo/classify/distribution'
import type { FieldValue } from '/geo/fields'
import { combineExtents, middleOf, wgs84Extent } from '/geo/geometry/extent'
import type { Box, Geometry } from '/geo/types'
import type { PageLayer } from '/viewer/standalone/document'

import type { NotebookLayer } from './document'

export type Features = FeatureCollection<
  Geometry | null,
  Record<string, FieldValue>
>

export interface StyledFeatures {
  style: Style
  extent: Box | null
  pageLayer: PageLayer
}

const commonestFirst = (values: FieldValue[]): Category['value'][] => {
  const counts = new Map<Category['value'], number>()
  for (const value of values)
    if (value !== null) counts.set(value, (counts.get(value) ?? 0) + 1)
  return [...counts].sort((a, b) => b[1] - a[1]).map(([value]) => value)
}

/** The app's choices for a new layer with that renderer, under what the notebook asks for. */
const startingStyle = (
  { geometryFamily, style: asked }: NotebookLayer,
  others: StyledFeatures[]
): Style => {
  const plain = styleForNewLayer(geometryFamily, others)
  const colored =
    asked.color && geometryFamily !== 'point'
      ? { ...plain, color: asked.color, outlineColor: outlineFor(asked.color) }
      : plain
  return { ...withRenderer(colored, asked.renderer ?? 'single'), ...asked }
}

/** Classifies and draws with the app's own code, so a notebook's map is the app's. */
export const styleLayer = async (
  layer: NotebookLayer,
  { features }: Features,
  others: StyledFeatures[]
): Promise<StyledFeatures> => {
  const { id, name, geometryFamily, fields, style: asked } = layer
  const boxes = features.flatMap(({ geometry }) => {
    const box = geometry && wgs84Extent(geometry)
    return box ? [box] : []
  })
  const extent = combineExtents(boxes)
  const values = features.map(
    ({ properties }) => properties[asked.field ?? ''] ?? null
  )
  const data: LayerData = {
    commonValues: async () => commonestFirst(values),
    distribution: async () =>
      distributionOf(
        Float64Array.from(
          values.filter(value => value !== null),
          Number
        )
      ),
    places: async () => boxes.map(middleOf)
  }

  const styled = {
    style: startingStyle(layer, others),
    opacity: asked.opacity ?? 1,
    extent,
    table: { geometryFamily, fields, featureCount: features.length }
  }
  const style = asked.breaks
    ? recolor({ ...styled.style, method: 'manual' })
    : await fitStyle(styled, data)
  const named = new Set<FieldValue>(style.categories.map(({ value }) => value))
  const leftovers = {
    missing: values.includes(null),
    other:
      style.renderer === 'categorized' &&
      values.some(value => value !== null && !named.has(value))
  }
  const pageLayer = pageFeatureLayer(
    { ...styled, style, id, name, visible: true },
    { part: id },
    { leftovers }
  )
  return { style, extent, pageLayer }
}
