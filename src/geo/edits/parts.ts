import { type Message, UserError } from '/errors/UserError'
import { type Part, partsOf, singleShape } from '/geo/geometry/paths'
import type { Geometry, Position } from '/geo/types'

/** A ring's closing position is not a vertex of its own: it follows index 0. */
export interface VertexRef {
  part: number
  path: number
  index: number
}

/** Why an operation is unavailable, or null when it can run. */
export type Refusal = Message['key'] | null

export const refuseIf = (refusal: Refusal): void => {
  if (refusal) throw new UserError(refusal)
}

/** A geometry of these parts. It stays multi-part if `like` was, and becomes so if it must. */
export const withParts = (like: Geometry, parts: Part[]): Geometry => {
  const { kind } = parts[0]!
  if (
    like.type === 'GeometryCollection' ||
    parts.some(part => part.kind !== kind)
  )
    return { type: 'GeometryCollection', geometries: parts.map(singleShape) }
  if (parts.length === 1 && !like.type.startsWith('Multi'))
    return singleShape(parts[0]!)

  const paths = parts.map(part => part.paths)
  if (kind === 'polygon') return { type: 'MultiPolygon', coordinates: paths }
  return kind === 'line'
    ? { type: 'MultiLineString', coordinates: paths.flat() }
    : { type: 'MultiPoint', coordinates: paths.flat(2) }
}

export const replaceAt = <Item>(
  items: Item[],
  index: number,
  item: Item
): Item[] => {
  const copy = items.slice()
  copy[index] = item
  return copy
}

export const closeRing = (vertices: Position[]): Position[] =>
  vertices.concat(vertices.slice(0, 1))

/** The vertices of one path, without a ring's closing position. */
export const verticesOf = ({ kind, paths }: Part, path: number): Position[] => {
  const positions = paths[path]!
  const [first, last] = [positions[0], positions.at(-1)]
  // An imported ring can be open, and then its last position is a vertex.
  const isClosed =
    kind === 'polygon' && first?.[0] === last?.[0] && first?.[1] === last?.[1]
  return isClosed ? positions.slice(0, -1) : positions
}

export const vertexAt = (geometry: Geometry, ref: VertexRef): Position =>
  partsOf(geometry)[ref.part]!.paths[ref.path]![ref.index]!

/** The vertices before and after one, which the end of a line lacks. */
export const adjacentVertices = (
  geometry: Geometry,
  ref: VertexRef
): Position[] => {
  const part = partsOf(geometry)[ref.part]!
  const vertices = verticesOf(part, ref.path)
  const wrap = (index: number): number =>
    part.kind === 'polygon'
      ? (index + vertices.length) % vertices.length
      : index
  return [ref.index - 1, ref.index + 1]
    .map(index => vertices[wrap(index)])
    .filter(vertex => vertex !== undefined)
}

/** Rewrites the vertices of one path and closes it again if it is a ring. All else is shared. */
export const changeVertices = (
  geometry: Geometry,
  ref: Pick<VertexRef, 'part' | 'path'>,
  change: (vertices: Position[]) => Position[]
): Geometry => {
  const parts = partsOf(geometry)
  const part = parts[ref.part]!
  const vertices = change(verticesOf(part, ref.path))
  const path = part.kind === 'polygon' ? closeRing(vertices) : vertices
  const paths = replaceAt(part.paths, ref.path, path)
  return withParts(geometry, replaceAt(parts, ref.part, { ...part, paths }))
}

export const isAllOfKind = (geometry: Geometry, kind: Part['kind']): boolean =>
  partsOf(geometry).every(part => part.kind === kind)
