import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec'

/** The bottom layer, on which all others are stacked. */
export const BASE_LAYER_ID = 'base'

/** Never changes while a map lives. `assets` is the address of the bundled map folder. */
export const baseStyle = (assets: string): StyleSpecification => ({
  version: 8,
  glyphs: `${assets}/glyphs/{fontstack}/{range}.pbf`,
  sprite: `${assets}/sprite`,
  transition: { duration: 0, delay: 0 },
  sources: {},
  layers: [
    { id: BASE_LAYER_ID, type: 'background', layout: { visibility: 'none' } }
  ]
})
