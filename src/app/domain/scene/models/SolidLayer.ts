import type { Layer } from '/app/domain/layers/models/Layer'
import type { Source } from '/app/domain/sources/models/Source'
import { type Solid, type SolidLook, solidLookSchema } from '/geo/solids/Solid'

/** A point cloud, a 3D tile set or a model. */
export type SolidLayer = Layer & { source: Source & { solid: Solid } }

const PLAIN_LOOK = solidLookSchema.parse({})
const CLOSEST_ZOOM = 22

export const isSolidLayer = (layer: Layer): layer is SolidLayer =>
  layer.source.solid !== undefined

export const lookOf = ({ style }: Layer): SolidLook => style.solid ?? PLAIN_LOOK

/** A model may be a metre wide, so the map comes closer to these than to other layers. */
export const closeUpFor = (layers: Layer[]): { maxZoom?: number } =>
  layers.every(isSolidLayer) ? { maxZoom: CLOSEST_ZOOM } : {}
