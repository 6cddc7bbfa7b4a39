import type { ByteWriter } from '/engine/formats/ByteWriter'
import { MAX_FEATURE_MB, MAX_FEATURES } from '/engine/formats/limits'
import type { FeatureSink, SourceCrs, SourceValue } from '/engine/formats/types'
import { END_OF_ROW, JSON_TEXT, TEXT } from '/engine/importing/batch'
import type { BatchStore } from '/engine/importing/BatchStore'
import { CellStream } from '/engine/importing/CellStream'
import { GeometryStream } from '/engine/importing/GeometryStream'
import { type Message, UserError } from '/errors/UserError'
import type { FieldType } from '/geo/fields'
import { forEachPosition } from '/geo/geometry/positions'
import type { Geometry } from '/geo/types'

const BATCH_BYTES = 1 << 20

/** Gathers what a reader gives into batches. */
export class LayerSink implements FeatureSink {
  readonly cells = new CellStream()
  readonly geometries = new GeometryStream()
  readonly wkb: ByteWriter = this.geometries.writer
  readonly warnings: Message[] = []
  featureCount = 0

  constructor(
    private readonly store: BatchStore,
    public crs: SourceCrs,
    readonly progress: (fraction: number) => void
  ) {
    this.geometries.begin()
  }

  addField(name: string, type?: FieldType): number {
    return this.cells.addField(name, type)
  }

  orderFields(fields: number[]): void {
    this.cells.order = fields
  }

  add(
    geometry: Geometry | null,
    values: readonly SourceValue[],
    thirdIsM = false
  ): void {
    if (geometry) {
      let ordinates = 2
      forEachPosition(geometry, ({ length }) => {
        if (length > ordinates) ordinates = length
      })
      this.geometries.put(geometry, {
        hasZ: ordinates > (thirdIsM ? 3 : 2),
        hasM: ordinates > (thirdIsM ? 2 : 3)
      })
    }
    for (let field = 0; field < values.length; field++) {
      this.cells.setValue(field, values[field])
    }
    this.endFeature()
  }

  setValue(field: number, value: SourceValue): void {
    this.cells.setValue(field, value)
  }

  setFloat(field: number, value: number): void {
    this.cells.setFloat(field, value)
  }

  setJson(field: number, text: string): void {
    this.cells.setText(field, JSON_TEXT, text)
  }

  setUtf8(field: number, bytes: Uint8Array, start: number, end: number): void {
    this.cells.setBytes(field, TEXT, bytes, start, end)
  }

  endFeature(): void {
    if (++this.featureCount > MAX_FEATURES) {
      throw new UserError('importing.tooManyFeatures', { limit: MAX_FEATURES })
    }
    this.geometries.end(this.featureCount)
    this.cells.writer.uint8(END_OF_ROW)
    if (this.wkb.length + this.cells.writer.length > BATCH_BYTES) this.flush()
    this.geometries.begin()
  }

  setCrs(crs: SourceCrs): void {
    this.crs = crs
  }

  warn(warning: Message): void {
    if (this.warnings.every(({ key }) => key !== warning.key)) {
      this.warnings.push(warning)
    }
  }

  finish(): void {
    this.geometries.abandon()
    if (this.geometries.hadArcs)
      this.warn({ key: 'importing.arcsStraightened' })
    if (this.wkb.length > 0) this.flush()
  }

  private flush(): void {
    const { wkb } = this
    const cells = this.cells.writer
    if (wkb.length + cells.length > BATCH_BYTES + (MAX_FEATURE_MB << 20)) {
      throw new UserError('importing.featureTooLarge', {
        limit: MAX_FEATURE_MB
      })
    }
    this.store.add({
      geometries: wkb.bytes.subarray(0, wkb.length),
      cells: cells.bytes.subarray(0, cells.length)
    })
    wkb.length = cells.length = 0
  }
}
