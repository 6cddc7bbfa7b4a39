import { BufferAttribute, BufferGeometry, Points, Sphere, Vector3 } from 'three'

import { worldMetres } from '/geo/solids/ellipsoid'
import { POINT_BYTES, POINT_FLOATS } from '/geo/solids/pointRecords'
import type { PointCloud } from '/geo/solids/Solid'

import { readFile } from './app'
import type { Drawing, DrawingContext } from './Drawing'
import { pointMaterial } from './pointMaterial'
import type { SceneSolid } from './protocol'

/** For each square of the screen that a distant cloud covers. More would only hide each other. */
const POINTS_PER_SCREEN_POINT = 4
const FEWEST_DRAWN = 10_000

const sphereAround = (
  records: Float32Array,
  { heights: [low, high] }: PointCloud
): Sphere => {
  let reach = 0
  for (let at = 0; at < records.length; at += POINT_FLOATS)
    reach = Math.max(
      reach,
      (records[at] ?? 0) ** 2 + (records[at + 1] ?? 0) ** 2
    )
  return new Sphere(
    new Vector3(0, 0, (low + high) / 2),
    Math.hypot(Math.sqrt(reach), (high - low) / 2)
  )
}

export const drawPoints = (
  first: SceneSolid,
  cloud: PointCloud,
  { repaint, fail }: DrawingContext
): Drawing => {
  const geometry = new BufferGeometry()
  const object = new Points(geometry, pointMaterial(first))
  let dressedAs = first
  let isLoading = true
  object.visible = false

  const load = async (path: string): Promise<void> => {
    const bytes = await readFile(path, first.pointLimit * POINT_BYTES)
    if (!bytes) throw new Error(path)
    const records = new BufferAttribute(new Uint32Array(bytes), POINT_FLOATS)
    geometry.setAttribute('position', records)
    geometry.boundingSphere = sphereAround(new Float32Array(bytes), cloud)
    object.visible = true
  }
  void load('path' in first.location ? first.location.path : '')
    .catch(fail)
    .then(() => {
      isLoading = false
      repaint()
    })

  return {
    object,
    isLoading: () => isLoading,
    prepare: (shown, frame) => {
      if (shown !== dressedAs) {
        object.material.dispose()
        object.material = pointMaterial((dressedAs = shown))
      }
      const height = shown.look.lift - shown.datum
      const perMetre = 1 / worldMetres(cloud.origin[1])
      object.matrix.copy(frame.around(cloud.origin, height, [perMetre]))
      const width =
        (2 * (geometry.boundingSphere?.radius ?? 0)) / frame.metresPerPoint
      const wanted = Math.ceil(width ** 2 * POINTS_PER_SCREEN_POINT)
      geometry.setDrawRange(0, Math.max(FEWEST_DRAWN, wanted))
    },
    dispose: () => {
      geometry.dispose()
      object.material.dispose()
    }
  }
}
