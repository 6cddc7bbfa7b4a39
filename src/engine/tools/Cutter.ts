import Flatbush from 'flatbush'

import type { Geos, Shape } from '/engine/geos/Geos'
import { boxInArea, isSmallArea } from '/engine/sql/pointInArea'
import { kindOf, partsOfKind, repaired } from '/engine/tools/shapes'
import { boundingBox } from '/geo/geometry/positions'
import { encodeGeometry } from '/geo/gpkg/blob'
import { type Dimensions, FLAT } from '/geo/gpkg/wkbTypes'
import type { Geometry } from '/geo/types'

export interface Piece {
  /** Which of the polygons it lies in. */
  index: number
  parts: Geometry[]
}

/** Valid polygons, indexed so that other shapes are cut by them quickly. */
export class Cutter {
  private readonly boxes: Flatbush | null = null
  private readonly prepared = new Map<number, [Shape, prepared: number]>()
  private readonly blobs: (Uint8Array | undefined)[]

  constructor(
    private readonly geos: Geos,
    private readonly polygons: Geometry[]
  ) {
    this.blobs = Array.from({ length: polygons.length })
    if (polygons.length === 0) return
    this.boxes = new Flatbush(polygons.length)
    for (const polygon of polygons) this.boxes.add(...boundingBox(polygon)!)
    this.boxes.finish()
  }

  /** What each polygon holds of `geometry`. A shape that lies within one comes back as it is. */
  cut(geometry: Geometry, dimensions: Dimensions): Piece[] {
    const { geos } = this
    const { api } = geos
    const box = boundingBox(geometry)!
    const near = this.boxes?.search(...box).sort((a, b) => a - b) ?? []
    if (near.length === 0) return []
    if (geometry.type === 'Point') {
      return near
        .filter(index => this.holds(index, box[0], box[1]))
        .map(index => ({ index, parts: [geometry] }))
    }

    const kind = kindOf(geometry)
    return geos.scope(() => {
      const shape = repaired(geos, geos.fromGeometry(geometry, dimensions))
      return near.flatMap(index => {
        const [polygon, prepared] = this.prepare(index)
        if (!geos.isTrue(api.GEOSPreparedIntersects(prepared, shape))) return []
        const piece = geos.isTrue(api.GEOSPreparedCovers(prepared, shape))
          ? shape
          : geos.own(api.GEOSIntersection(shape, polygon))
        const parts = partsOfKind(geos.toGeometry(piece, dimensions), kind)
        return parts.length > 0 ? [{ index, parts }] : []
      })
    })
  }

  /** Workers are reused, and GEOS's memory is not collected. */
  release(): void {
    for (const [polygon, prepared] of this.prepared.values()) {
      this.geos.api.GEOSPreparedGeom_destroy(prepared)
      this.geos.api.GEOSGeom_destroy(polygon)
    }
  }

  /** Preparing a small polygon costs more than all its tests, so GEOS decides only near an edge. */
  private holds(index: number, x: number, y: number): boolean {
    const { geos } = this
    const blob = (this.blobs[index] ??= encodeGeometry(this.polygons[index]!, {
      ...FLAT,
      srsId: 0
    }))
    const isInside = isSmallArea(blob) ? boxInArea(blob, x, y, x, y) : null
    return (
      isInside ??
      geos.isTrue(
        geos.api.GEOSPreparedIntersectsXY(this.prepare(index)[1], x, y)
      )
    )
  }

  private prepare(index: number): [Shape, prepared: number] {
    const { geos } = this
    let ready = this.prepared.get(index)
    if (!ready) {
      const polygon = geos.scope(() =>
        geos.api.GEOSGeom_clone(geos.fromGeometry(this.polygons[index]!))
      )
      ready = [polygon, geos.api.GEOSPrepare(polygon)]
      this.prepared.set(index, ready)
    }
    return ready
  }
}
