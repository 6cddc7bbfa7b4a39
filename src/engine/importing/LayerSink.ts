import type { ByteWriter } from '/engine/formats/ByteWriter'
import { MAX_FEATURE_MB, MAX_FEATURES } from '/engine/formats/limits'
import type {
  FeatureSink,
  SourceCrs,
  SourceLayer,
  SourceValue
} from '/engine/formats/types'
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
  private readonly batched = { geometries: 0, cells: 0 }
  private takesShapes = true
  private takesValues = true

  constructor(
    private readonly store: BatchStore,
    public crs: SourceCrs,
    private readonly onProgress: (fraction: number) => void
  ) {}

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
    const { geometries, cells, batched } = this
    if (this.takesShapes) {
      if (++this.featureCount > MAX_FEATURES) {
        throw new UserError('importing.tooManyFeatures', {
          limit: MAX_FEATURES
        })
      }
      geometries.end(this.featureCount)
      batched.geometries++
      if (this.wkb.length > BATCH_BYTES) this.flush('geometries')
      geometries.begin()
    }
    if (this.takesValues) {
      cells.writer.uint8(END_OF_ROW)
      batched.cells++
      if (cells.writer.length > BATCH_BYTES) this.flush('cells')
    }
  }

  /** Readers pass it around as a plain function. */
  readonly progress = (fraction: number): void => {
    const { takesShapes, takesValues } = this
    const share = takesShapes && takesValues ? 1 : 0.5
    this.onProgress((takesShapes ? 0 : 0.5) + share * Math.min(fraction, 1))
  }

  setCrs(crs: SourceCrs): void {
    this.crs = crs
  }

  warn(warning: Message): void {
    if (this.warnings.every(({ key }) => key !== warning.key)) {
      this.warnings.push(warning)
    }
  }

  /** Reads every shape, and the values too unless the layer gives those apart. */
  async readShapes(layer: SourceLayer): Promise<void> {
    this.takesValues = !layer.readValues
    this.geometries.begin()
    await layer.read(this)
    this.geometries.abandon()
    this.flush('geometries')
    if (this.geometries.hadArcs)
      this.warn({ key: 'importing.arcsStraightened' })
  }

  async readRest(layer: SourceLayer): Promise<void> {
    this.takesShapes = false
    this.takesValues = true
    await layer.readValues?.(this)
    this.flush('cells')
  }

  private flush(stream: 'geometries' | 'cells'): void {
    const { writer } = this[stream]
    const count = this.batched[stream]
    if (writer.length > BATCH_BYTES + (MAX_FEATURE_MB << 20)) {
      throw new UserError('importing.featureTooLarge', {
        limit: MAX_FEATURE_MB
      })
    }
    const bytes = writer.bytes.subarray(0, writer.length)
    if (count > 0) this.store.add(stream, { bytes, count })
    writer.length = this.batched[stream] = 0
  }
}
