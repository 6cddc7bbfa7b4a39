import type initGeos from 'geos-wasm'

import { decodeUtf8 } from '/engine/formats/codePages'
import { UserError } from '/errors/UserError'
import { readWkb } from '/geo/gpkg/readWkb'
import { type Dimensions, FLAT } from '/geo/gpkg/wkbTypes'
import { writeWkb } from '/geo/gpkg/writeWkb'
import type { Geometry } from '/geo/types'

export type GeosApi = Awaited<ReturnType<typeof initGeos>>
/** The address of a geometry in GEOS's memory. */
export type Shape = number

const LITTLE_ENDIAN = 1
const ISO_FLAVOR = 2
const FAILED = 2

/** GEOS's C interface, with errors thrown and memory freed. Shapes are made inside a `scope`. */
export class Geos {
  private readonly reader: number
  private readonly writer: number
  /** Where GEOS puts a result that it gives by reference. */
  private readonly out: number
  private readonly owned: Shape[] = []

  constructor(
    readonly api: GeosApi,
    private readonly lastError: () => string
  ) {
    this.reader = api.GEOSWKBReader_create()
    this.writer = api.GEOSWKBWriter_create()
    this.out = api.Module._malloc(8)
    api.GEOSWKBWriter_setByteOrder(this.writer, LITTLE_ENDIAN)
    api.GEOSWKBWriter_setFlavor(this.writer, ISO_FLAVOR)
  }

  /** Frees every shape that `work` makes. Scopes nest. */
  scope<Result>(work: () => Result): Result {
    const { owned } = this
    const mark = owned.length
    try {
      return work()
    } finally {
      while (owned.length > mark) this.api.GEOSGeom_destroy(owned.pop()!)
    }
  }

  /** Takes what a call of `api` made, for the scope to free. */
  own(shape: Shape): Shape {
    this.owned.push(this.checked(shape))
    return shape
  }

  /** Takes the answer of a predicate. */
  isTrue(answer: number): boolean {
    if (answer === FAILED) throw this.failure()
    return answer === 1
  }

  /** Calls a function that gives a double by reference. */
  number(call: (out: number) => number): number {
    this.checked(call(this.out))
    return this.api.Module.getValue(this.out, 'double')
  }

  /** Takes a string that GEOS made. */
  text(pointer: number): string {
    const heap = this.api.Module.HEAPU8
    const text = decodeUtf8(
      heap.subarray(this.checked(pointer), heap.indexOf(0, pointer))
    )
    this.api.GEOSFree(pointer)
    return text
  }

  /** A shape that outlives the scope. End it with `api.GEOSGeom_destroy`. */
  readUnowned(wkb: Uint8Array): Shape {
    const { api } = this
    const pointer = api.Module._malloc(wkb.length)
    api.Module.HEAPU8.set(wkb, pointer)
    const shape = api.GEOSWKBReader_read(this.reader, pointer, wkb.length)
    api.Module._free(pointer)
    return this.checked(shape)
  }

  read(wkb: Uint8Array): Shape {
    return this.own(this.readUnowned(wkb))
  }

  /** As little-endian ISO WKB. */
  write(shape: Shape): Uint8Array {
    const { api, out } = this
    const start = this.checked(api.GEOSWKBWriter_write(this.writer, shape, out))
    const size = api.Module.getValue(out, 'i32')
    const wkb = api.Module.HEAPU8.slice(start, start + size)
    api.GEOSFree(start)
    return wkb
  }

  fromGeometry(geometry: Geometry, dimensions: Dimensions = FLAT): Shape {
    return this.read(writeWkb(geometry, dimensions))
  }

  toGeometry(shape: Shape, wanted?: Dimensions): Geometry {
    return readWkb(this.write(shape), wanted)
  }

  /** Runs one constructive call on flat geometries: `geos.apply(geos.api.GEOSIntersection, a, b)`. */
  apply(
    operation: (...shapes: Shape[]) => Shape,
    ...geometries: Geometry[]
  ): Geometry {
    return this.scope(() => {
      const shapes = geometries.map(geometry => this.fromGeometry(geometry))
      return this.toGeometry(this.own(operation(...shapes)))
    })
  }

  unionAll(geometries: Geometry[]): Geometry {
    return this.apply(this.api.GEOSUnaryUnion, {
      type: 'GeometryCollection',
      geometries
    })
  }

  private checked(result: number): number {
    if (!result) throw this.failure()
    return result
  }

  private failure(): UserError {
    return new UserError('sql.geometryFailed', { reason: this.lastError() })
  }
}
