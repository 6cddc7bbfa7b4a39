import { labelFormatter } from '/geo/drawing/labelText'
import type { FieldDefinition, FieldValue } from '/geo/fields'
import type { MapPress } from '/libs/map/types'

import type { PageLayer } from './document'
import { element } from './dom'
import type { PageFeature } from './PageFeatures'
import type { PageMap } from './PageMap'
import type { pageTexts } from './pageTexts'

/** In screen points. */
const FINGER = 12
const ZOOM_STEP = 2

export interface Hit {
  layer: PageLayer
  feature: PageFeature
}

/** The marker or line near a tap, or else the area under it. On a cluster or a merged dot, the map zooms in. */
export const findHit = async (
  map: PageMap,
  { point, lonLat: [lon, lat] }: MapPress
): Promise<Hit | null> => {
  const layers = map.shownLayers
    .filter(({ id }) => map.features.has(id))
    .reverse()
  for (const [radius, takesAreas] of [
    [1, false],
    [FINGER, false],
    [1, true]
  ] as const) {
    for (const layer of layers) {
      const drawn = (
        await map.controller.featuresAt(
          point,
          radius,
          layer.mapLayers.map(({ id }) => id)
        )
      ).find(({ geometry }) => geometry.type.endsWith('Polygon') === takesAreas)
      if (!drawn) continue
      const feature =
        drawn.id === undefined
          ? undefined
          : await map.features.get(layer.id)?.find(Number(drawn.id))
      if (feature) return { layer, feature }
      map.controller.moveTo({ lon, lat, zoom: map.camera.zoom + ZOOM_STEP })
      return null
    }
  }
  return null
}

export const attributeList = (
  { layer: { data }, feature }: Hit,
  texts: typeof pageTexts
): HTMLElement => {
  const textOf = ({ type }: FieldDefinition, value: FieldValue): string => {
    if (value === null) return '—'
    if (typeof value === 'boolean') return value ? texts.yes : texts.no
    const format = { fieldId: '', decimals: null, locale: navigator.language }
    return labelFormatter(type, format)(value)
  }
  const fields = data.type === 'features' ? data.fields : []
  return element(
    'dl',
    {},
    ...fields.map(field =>
      element(
        'div',
        {},
        element('dt', {}, field.name),
        element('dd', {}, textOf(field, feature.properties?.[field.id] ?? null))
      )
    )
  )
}
