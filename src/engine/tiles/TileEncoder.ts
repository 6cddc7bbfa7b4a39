import { PbfWriter } from 'pbf'

import { DRAWN_SOURCE_LAYER } from '/geo/drawing/drawnFeature'
import type { FlatPath } from '/geo/drawing/flatPaths'
import type { FieldValue } from '/geo/fields'

import { POINT, POLYGON, type ShapeKind } from './Shapes'

/** A sixteenth of a screen point, which is as fine as the maps draw. */
const TILE_EXTENT = 8192

// Field numbers and commands of the Mapbox Vector Tile specification, version 2.
const TILE = { layer: 3 }
const LAYER = { name: 1, feature: 2, key: 3, value: 4, extent: 5, version: 15 }
const FEATURE = { id: 1, tags: 2, type: 3, geometry: 4 }
const VALUE = { text: 1, double: 3, unsigned: 5, boolean: 7 }
const MOVE_TO = 1
const LINE_TO = 2
const CLOSE_PATH = (1 << 3) | 7

type Value = NonNullable<FieldValue>

export interface TileFeature {
  id: number | null
  kind: ShapeKind
  /** In world units. All the points of a point feature are in one path. */
  paths: FlatPath[]
  /** From `tag`. */
  tags: number[]
}

const writeValue = (value: Value, pbf: PbfWriter): void => {
  if (typeof value === 'string') pbf.writeStringField(VALUE.text, value)
  else if (typeof value === 'boolean')
    pbf.writeBooleanField(VALUE.boolean, value)
  else if (value >>> 0 === value) pbf.writeVarintField(VALUE.unsigned, value)
  else pbf.writeDoubleField(VALUE.double, value)
}

const indexIn = <Key>(dictionary: Map<Key, number>, key: Key): number => {
  const known = dictionary.get(key)
  if (known !== undefined) return known
  dictionary.set(key, dictionary.size)
  return dictionary.size - 1
}

/** Writes vector tiles of one layer, one after another, through one buffer. */
export class TileEncoder {
  private readonly pbf = new PbfWriter(new Uint8Array(1 << 16))
  private keys = new Map<string, number>()
  private values = new Map<Value, number>()
  private left = 0
  private top = 0
  private scale = 1

  /** `fill` adds the features. The bytes are good until the next tile. */
  encode(
    place: { left: number; top: number; size: number },
    fill: () => void
  ): Uint8Array {
    const { pbf } = this
    this.left = place.left
    this.top = place.top
    this.scale = TILE_EXTENT / place.size
    this.keys = new Map()
    this.values = new Map()
    pbf.pos = 0
    pbf.writeMessage(
      TILE.layer,
      () => {
        pbf.writeVarintField(LAYER.version, 2)
        pbf.writeStringField(LAYER.name, DRAWN_SOURCE_LAYER)
        pbf.writeVarintField(LAYER.extent, TILE_EXTENT)
        fill()
        for (const key of this.keys.keys()) pbf.writeStringField(LAYER.key, key)
        for (const value of this.values.keys())
          pbf.writeMessage(LAYER.value, writeValue, value)
      },
      null
    )
    return pbf.buf.subarray(0, pbf.pos)
  }

  tag(tags: number[], key: string, value: FieldValue): void {
    if (value !== null)
      tags.push(indexIn(this.keys, key), indexIn(this.values, value))
  }

  add(feature: TileFeature): void {
    this.pbf.writeMessage(LAYER.feature, this.writeFeature, feature)
  }

  private readonly writeFeature = (
    feature: TileFeature,
    pbf: PbfWriter
  ): void => {
    if (feature.id !== null) pbf.writeVarintField(FEATURE.id, feature.id)
    pbf.writePackedVarint(FEATURE.tags, feature.tags)
    pbf.writeVarintField(FEATURE.type, feature.kind)
    pbf.writeMessage(FEATURE.geometry, this.writeGeometry, feature)
  }

  private readonly writeGeometry = (
    { kind, paths }: TileFeature,
    pbf: PbfWriter
  ): void => {
    const { left, top, scale } = this
    let penX = 0
    let penY = 0
    for (const path of paths) {
      const count = path.length / 2
      pbf.writeVarint(((kind === POINT ? count : 1) << 3) | MOVE_TO)
      for (let at = 0; at < path.length; at += 2) {
        if (at === 2 && kind !== POINT)
          pbf.writeVarint(((count - 1) << 3) | LINE_TO)
        // Rounded down, since the maps drop a point that is on a tile's far edge.
        const x = Math.floor((path[at]! - left) * scale)
        const y = Math.floor((path[at + 1]! - top) * scale)
        pbf.writeSVarint(x - penX)
        pbf.writeSVarint(y - penY)
        penX = x
        penY = y
      }
      if (kind === POLYGON) pbf.writeVarint(CLOSE_PATH)
    }
  }
}
