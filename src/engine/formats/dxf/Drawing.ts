import { arrowheadOf } from '/engine/formats/dxf/arrowhead'
import { radians } from '/engine/formats/dxf/curves'
import type { Entity } from '/engine/formats/dxf/Entity'
import { type Definitions, nameIn } from '/engine/formats/dxf/readEntities'
import { fromOwnPlane, type Move, shapeOf } from '/engine/formats/dxf/shapes'
import { textOf } from '/engine/formats/dxf/text'
import { UserError } from '/errors/UserError'
import { combineGeometries } from '/geo/geometry/combine'
import { partsOf } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'

const MAX_BLOCK_DEPTH = 32
/** Of shapes, and of copies that turn out empty, in one entity of the model space. */
const MAX_EXPANSION = 200_000
/** These hold no drawing, so nothing is lost with them. */
const SILENT = ['ATTDEF', 'VIEWPORT']

export interface Piece {
  geometry: Geometry
  text?: string
}

/** Where each copy goes: an INSERT may repeat its block in rows and columns. */
function* placements(insert: Entity, block: Entity): Generator<Move> {
  const [origin, base] = [insert.point(), block.point()]
  const scale = [41, 42, 43].map(code => insert.number(code, 1))
  const angle = radians(insert.number(50))
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)]
  const toWorld = fromOwnPlane(insert)
  const columns = Math.max(1, insert.number(70))
  for (let copy = 0; copy < columns * Math.max(1, insert.number(71)); copy++) {
    const shift = [
      (copy % columns) * insert.number(44),
      Math.floor(copy / columns) * insert.number(45),
      0
    ]
    yield position => {
      const [x, y, z] = position.map(
        (value, axis) => (value - base[axis]!) * scale[axis]! + shift[axis]!
      ) as [number, number, number]
      return toWorld([
        origin[0]! + x * cos - y * sin,
        origin[1]! + x * sin + y * cos,
        origin[2]! + z
      ])
    }
  }
}

/** Turns entities into shapes, with blocks drawn where they are inserted. */
export class Drawing implements Definitions {
  readonly blocks = new Map<string, Entity>()
  readonly blockNames = new Map<string, string>()
  readonly dimensionStyles = new Map<string, Entity>()
  /** The types of entity that were left out. */
  readonly skipped = new Set<string>()
  private expansion = 0

  /** As in GDAL, an inserted block's lines become one piece, and so do its fills and its points. All else stays apart. */
  piecesOf(entity: Entity): Piece[] {
    this.expansion = 0
    const pieces = this.expand(entity, position => position, 0)
    if (pieces.length < 2 || entity.type !== 'INSERT') return pieces
    const drawn = pieces
      .filter(({ text }) => text === undefined)
      .map(({ geometry }) => geometry)
    const merged = ['line', 'polygon', 'point'].flatMap(
      kind =>
        combineGeometries(
          drawn.filter(shape => partsOf(shape)[0]?.kind === kind)
        ) ?? []
    )
    return [
      ...merged.map(geometry => ({ geometry })),
      ...pieces.filter(({ text }) => text !== undefined)
    ]
  }

  private expand(entity: Entity, move: Move, depth: number): Piece[] {
    this.count(depth)
    if (entity.type === 'INSERT' || entity.type === 'DIMENSION')
      return this.expandBlock(entity, move, depth)
    const shape = shapeOf(entity)
    if (!shape && !SILENT.includes(entity.type)) this.skipped.add(entity.type)
    if (!shape) return []
    const arrowhead = entity.type === 'LEADER' && arrowheadOf(entity, this)
    return [
      { geometry: mapPositions(shape, move), text: textOf(entity) },
      ...(arrowhead ? this.expandBlock(arrowhead, move, depth) : [])
    ]
  }

  private expandBlock(entity: Entity, move: Move, depth: number): Piece[] {
    const block = this.blocks.get(nameIn(entity))
    // Attributes, and the block that draws a dimension, are in place already.
    const inPlace = [
      ...entity.members,
      ...(entity.type === 'DIMENSION' ? (block?.members ?? []) : [])
    ]
    const pieces = [
      inPlace.flatMap(member => this.expand(member, move, depth + 1))
    ]
    if (!block) this.skipped.add(entity.type)
    else if (entity.type === 'INSERT') {
      for (const place of placements(entity, block)) {
        this.count(depth)
        pieces.push(
          block.members.flatMap(member =>
            this.expand(member, position => move(place(position)), depth + 1)
          )
        )
      }
    }
    return pieces.flat()
  }

  private count(depth: number): void {
    if (depth > MAX_BLOCK_DEPTH || ++this.expansion > MAX_EXPANSION) {
      throw new UserError('files.dxf.blocksTooLarge', {
        depth: MAX_BLOCK_DEPTH,
        limit: MAX_EXPANSION
      })
    }
  }
}
