import type { Box, LonLat } from '/geo/types'

import type { MapData, MapLayer, MapSource } from './types'

/** A source as the map holds it. Tiles cannot change address, so new ones get a new mount. */
export interface Mount extends MapSource {
  mountId: string
  /** Shown until its replacement has loaded, so that the map never goes blank in between. */
  replacedBy?: string
}

/** At the default of 18, vertices would be drawn up to 2 cm from where they are. */
export const GEOJSON_MAX_ZOOM = 20

/** Clockwise from the top left, as both maps place an image. */
export const cornersOf = ([west, south, east, north]: Box): [
  LonLat,
  LonLat,
  LonLat,
  LonLat
] => [
  [west, north],
  [east, north],
  [east, south],
  [west, south]
]

let mountCount = 0

const canUpdate = (from: MapData, to: MapData): boolean =>
  from.type === 'geojson' || to.type === 'geojson'
    ? from.type === to.type
    : JSON.stringify(from) === JSON.stringify(to)

/** A source that moved in the draw order is mounted anew, as iOS cannot move a layer. */
export const nextMounts = (mounts: Mount[], sources: MapSource[]): Mount[] => {
  let highestKept = -1
  return sources.flatMap((source): Mount[] => {
    const own = mounts.filter(mount => mount.id === source.id)
    const shown = own[0]
    const latest = own[own.length - 1]
    const fresh = (): Mount => ({
      ...source,
      mountId: `${source.id}~${++mountCount}`
    })
    if (!shown || !latest) return [fresh()]

    const inOrder = mounts.indexOf(latest) > highestKept
    if (inOrder) highestKept = mounts.indexOf(latest)
    const next =
      inOrder && canUpdate(latest.data, source.data)
        ? { ...source, mountId: latest.mountId }
        : fresh()
    return inOrder && shown.mountId !== next.mountId
      ? [{ ...shown, replacedBy: next.mountId }, next]
      : [next]
  })
}

export const mountedLayerId = (mount: Mount, layer: MapLayer): string =>
  `${layer.id}@${mount.mountId}`

/** Labels lie over the shapes of every source, so that no higher layer cuts through them. */
export const isLabel = ({ metadata }: Pick<MapLayer, 'metadata'>): boolean =>
  (metadata as { isLabel?: boolean } | undefined)?.isLabel === true

export const mountedLayerIds = (
  mounts: Mount[],
  layerIds: string[]
): string[] =>
  mounts.flatMap(mount =>
    mount.layers
      .filter(layer => layerIds.includes(layer.id))
      .map(layer => mountedLayerId(mount, layer))
  )
