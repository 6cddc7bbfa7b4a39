import {
  CoordinateTape,
  type TapedGeometry
} from '/engine/formats/geojson/CoordinateTape'
import { FieldOrder } from '/engine/formats/geojson/FieldOrder'
import {
  CLOSE_ARRAY,
  CLOSE_OBJECT,
  END,
  type JsonCursor,
  OPEN_ARRAY,
  OPEN_OBJECT
} from '/engine/formats/geojson/JsonCursor'
import { readValue } from '/engine/formats/geojson/readValue'
import { Vocabulary } from '/engine/formats/geojson/Vocabulary'
import type { FeatureSink } from '/engine/formats/types'
import { UserError } from '/errors/UserError'
import { GEOJSON_ID_FIELD } from '/geo/geoJsonId'
import { WKB_CODES } from '/geo/gpkg/wkbTypes'

const CODES = new Map<string, number>(Object.entries(WKB_CODES))
for (const [type, code] of [...CODES]) CODES.set(type.toLowerCase(), code)

/**
 * Streams a collection, a feature, a bare geometry, or an array or sequence of those.
 * Members may come in any order.
 */
export class GeoJsonReader {
  /** The text of the first `crs` member, wherever it was. */
  crsText: string | null = null
  private readonly keys = new Vocabulary()
  private readonly types = new Vocabulary()
  private readonly names = new Vocabulary()
  private readonly order = new FieldOrder()
  private readonly tape: CoordinateTape
  private idField = -1

  constructor(
    private readonly cursor: JsonCursor,
    private readonly sink: FeatureSink,
    private readonly isCollection: boolean
  ) {
    this.tape = new CoordinateTape(cursor, sink.wkb)
  }

  readAll(): void {
    const { cursor } = this
    do {
      if (cursor.peek() === OPEN_ARRAY) this.readFeatures(0)
      else this.readFeature(0)
    } while (cursor.peek() !== END)
    this.sink.orderFields(this.order.sorted())
  }

  private readFeatures(depth: number): void {
    const { cursor } = this
    cursor.checkDepth(depth)
    for (let on = cursor.open(OPEN_ARRAY); on; on = cursor.next(CLOSE_ARRAY)) {
      if (!this.skipsNull()) this.readFeature(depth + 1)
    }
  }

  private readFeature(depth: number): void {
    this.tape.clear()
    const geometry = this.readObject(depth, true)
    if (geometry === undefined) return
    if (geometry) this.tape.write(geometry)
    this.sink.endFeature()
  }

  /** Gives the object's geometry, or undefined for a collection, whose features are then read. */
  private readObject(
    depth: number,
    mayBeFeature: boolean
  ): TapedGeometry | null | undefined {
    const { cursor, tape } = this
    let type = ''
    let start = -1
    let members: TapedGeometry[] | null = null
    let geometry: TapedGeometry | null | undefined
    let isCollection = false
    // A collection's own `id` and `properties` are not those of its first feature.
    const takesValues = mayBeFeature && !(depth === 0 && this.isCollection)

    cursor.checkDepth(depth)
    for (
      let on = cursor.open(OPEN_OBJECT);
      on;
      on = cursor.next(CLOSE_OBJECT)
    ) {
      const key = this.keys.key(cursor).text
      if (this.skipsNull()) {
        if (key === 'geometry') geometry = null
      } else if (key === 'type') {
        type = this.types.read(cursor).text
      } else if (key === 'coordinates') {
        start = tape.length
        tape.record()
      } else if (key === 'geometry' && mayBeFeature) {
        geometry = this.readObject(depth + 1, false) ?? null
      } else if (key === 'properties' && takesValues) this.readProperties()
      else if (key === 'id' && takesValues) this.readId()
      else if (key === 'geometries') members = this.readMembers(depth)
      else if (key === 'features' && mayBeFeature && type !== 'Feature') {
        isCollection = true
        this.readFeatures(depth + 1)
      } else if (key === 'crs' && this.crsText === null) {
        this.crsText = cursor.valueText()
      } else if (key === 'attributes' && type === '' && mayBeFeature) {
        throw new UserError('importing.esriJson')
      } else cursor.skipValue()
    }

    if (isCollection || type === 'FeatureCollection') return undefined
    if (mayBeFeature && (type === 'Feature' || geometry !== undefined)) {
      return geometry ?? null
    }
    return this.describe(type, start, members, mayBeFeature)
  }

  private describe(
    type: string,
    start: number,
    members: TapedGeometry[] | null,
    isOutermost: boolean
  ): TapedGeometry | null {
    const code = CODES.get(type)
    if (code === WKB_CODES.GeometryCollection) {
      return { code, start, members: members ?? [] }
    }
    if (code) return start < 0 ? null : { code, start, members: null }
    if (type === '' && start < 0 && !members && !isOutermost) return null
    throw new UserError(
      type === '' ? 'importing.geoJsonNoType' : 'importing.geoJsonType',
      { type, line: this.cursor.line }
    )
  }

  private readMembers(depth: number): TapedGeometry[] {
    const { cursor } = this
    const members: TapedGeometry[] = []
    for (let on = cursor.open(OPEN_ARRAY); on; on = cursor.next(CLOSE_ARRAY)) {
      const member = !this.skipsNull() && this.readObject(depth + 1, false)
      if (member) members.push(member)
    }
    return members
  }

  private readProperties(): void {
    const { cursor, sink, names, order } = this
    let previous = -1
    // PHP writes an empty object as an empty array.
    if (cursor.peek() === OPEN_ARRAY && !cursor.open(OPEN_ARRAY)) return
    for (
      let on = cursor.open(OPEN_OBJECT);
      on;
      on = cursor.next(CLOSE_OBJECT)
    ) {
      const name = names.key(cursor)
      if (name.field < 0) {
        name.field = sink.addField(name.text)
        order.add(name.field, name.text)
      }
      if (previous >= 0) order.note(previous, name.field)
      previous = name.field
      readValue(cursor, sink, name.field)
    }
  }

  private readId(): void {
    if (this.idField < 0) this.idField = this.sink.addField(GEOJSON_ID_FIELD)
    readValue(this.cursor, this.sink, this.idField)
  }

  private skipsNull(): boolean {
    return this.cursor.peek() === 0x6e && this.cursor.word() === null
  }
}
