import proj4 from 'proj4'
import { Box3 } from 'three/src/math/Box3.js'
import { Matrix4 } from 'three/src/math/Matrix4.js'
import { Vector3 } from 'three/src/math/Vector3.js'
import { z } from 'zod'

import type { ReadMeshes } from '/engine/jobs/types/scene'
import { UserError } from '/errors/UserError'
import { WGS84 } from '/geo/crs/wgs84'
import { longitudeNear } from '/geo/geometry/longitude'
import { isOnEarth } from '/geo/solids/ellipsoid'
import { boxAround } from '/geo/solids/footprint'
import type { TileSet3d } from '/geo/solids/Solid'
import { WHOLE_WORLD } from '/geo/tiles/grid'
import type { Box } from '/geo/types'

const numbers = z.array(z.number())
/** `url` is what versions before 1.0 wrote. */
const contentSchema = z.object({
  uri: z.string().optional(),
  url: z.string().optional()
})
const tileSchema = z.object({
  content: contentSchema.optional(),
  contents: z.array(contentSchema).default([]),
  children: z.array(z.unknown()).default([]),
  implicitTiling: z
    .object({ subtrees: z.object({ uri: z.string() }) })
    .optional()
})
const rootSchema = z.object({
  asset: z.object({ version: z.string() }),
  root: z.looseObject({
    transform: numbers.length(16).optional(),
    boundingVolume: z.object({
      region: numbers.length(6).optional(),
      box: numbers.length(12).optional(),
      sphere: numbers.length(4).optional()
    })
  })
})

type Root = z.infer<typeof rootSchema>['root']
type Place = Pick<TileSet3d, 'localBox' | 'heights'> & { extent: Box | null }

const GEOCENTRIC = '+proj=geocent +datum=WGS84'
const SIDES = [-1, 0, 1]
/** A volume this wide around the Earth's centre holds the globe. */
const GLOBE_METRES = 1e7

const notTileSet = (): UserError => new UserError('scene.reason.notTileSet')

/** The corners of a box or of a sphere's cube, and the middles of its edges and faces. */
const outlineOf = ({ boundingVolume, transform }: Root): Vector3[] => {
  const { box, sphere } = boundingVolume
  const r = sphere?.[3] ?? 0
  const volume =
    box ?? (sphere && [...sphere.slice(0, 3), r, 0, 0, 0, r, 0, 0, 0, r])
  if (!volume) throw notTileSet()
  const vector = (at: number): Vector3 => new Vector3().fromArray(volume, at)
  const matrix = transform ? new Matrix4().fromArray(transform) : new Matrix4()
  const fromCube = new Matrix4()
    .makeBasis(vector(3), vector(6), vector(9))
    .setPosition(vector(0))
    .premultiply(matrix)
  return SIDES.flatMap(x =>
    SIDES.flatMap(y =>
      SIDES.map(z => new Vector3(x, y, z).applyMatrix4(fromCube))
    )
  )
}

const placeOf = (root: Root): Place => {
  const { region } = root.boundingVolume
  if (region) {
    const extent = region.slice(0, 4).map(edge => (edge * 180) / Math.PI) as Box
    return { extent, heights: [region[4]!, region[5]!], localBox: null }
  }

  const outline = outlineOf(root)
  const box = new Box3().setFromPoints(outline)
  if (box.min.distanceTo(box.max) > GLOBE_METRES)
    return { extent: WHOLE_WORLD, heights: [0, 0], localBox: null }
  if (!isOnEarth(box.getCenter(new Vector3()).toArray())) {
    return {
      extent: null,
      heights: [box.min.z, box.max.z],
      localBox: [box.min.toArray(), box.max.toArray()]
    }
  }

  const { forward } = proj4(GEOCENTRIC, WGS84.proj)
  const places = outline.map(point => forward(point.toArray() as number[]))
  const heights = places.map(place => place[2]!)
  return {
    extent: boxAround(
      places.map(([lon, lat]) => [longitudeNear(lon!, places[0]![0]!), lat!])
    ),
    heights: [Math.min(...heights), Math.max(...heights)],
    localBox: null
  }
}

const listContents = (
  root: unknown
): { references: string[]; isWhole: boolean } => {
  const references: string[] = []
  const waiting = [root]
  let isWhole = true
  for (const json of waiting) {
    const tile = tileSchema.safeParse(json).data
    if (!tile) throw notTileSet()
    for (const child of tile.children) waiting.push(child)
    if (tile.implicitTiling) {
      isWhole = false
      references.push(tile.implicitTiling.subtrees.uri.replace(/{\w+}/g, '0'))
      continue
    }
    for (const content of [tile.content, ...tile.contents]) {
      const uri = content?.uri ?? content?.url
      if (uri) references.push(uri)
      if (/\.json(\?|$)/i.test(uri ?? '')) isWhole = false
    }
  }
  return { references, isWhole }
}

export const describeTileSet = (
  json: unknown,
  mainFile: string
): ReadMeshes => {
  const tileSet = rootSchema.safeParse(json).data
  if (!tileSet) throw notTileSet()
  const { version } = tileSet.asset
  const { extent, ...place } = placeOf(tileSet.root)
  const { references, isWhole } = listContents(tileSet.root)
  return {
    solid: {
      kind: 'tiles3d',
      mainFile,
      version,
      ...place,
      tileCount: isWhole ? references.length : null
    },
    format: `3D Tiles ${version}`,
    extent,
    references: references.filter(uri => !uri.startsWith('data:'))
  }
}
