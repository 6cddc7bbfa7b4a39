import { forEachRow, type RowVisitor } from '/engine/formats/csv/csvRows'
import { namedAxes, readShape } from '/engine/formats/csv/geometryColumns'
import { openTable, type Table } from '/engine/formats/csv/openTable'
import { TableProfile } from '/engine/formats/csv/TableProfile'
import { layerNameOf } from '/engine/formats/fileNames'
import { sourceCrsOf } from '/engine/formats/sourceCrs'
import { textChunks } from '/engine/formats/text/textChunks'
import type {
  FeatureSink,
  SourceCrs,
  VectorFormat
} from '/engine/formats/types'
import type { InputFile } from '/engine/host/types'
import { WGS84 } from '/geo/crs/wgs84'
import { boundingBox } from '/geo/geometry/positions'
import { WKT_START } from '/geo/geometry/wkt'

/** The share of the time that goes into learning the columns' types. */
const PROFILING = 0.35
const FAMILIES = { point: 'point', shape: undefined, none: 'none' } as const

const crsOf = async ({ header, rows, preview }: Table): Promise<SourceCrs> => {
  const { geometry } = preview.layout
  if (geometry.kind === 'none') return WGS84
  const srid =
    geometry.kind === 'shape' &&
    rows
      .map(cells => WKT_START.exec(cells[geometry.column] ?? '')?.[1])
      .find(Boolean)
  if (srid) return sourceCrsOf(srid)

  const unit =
    geometry.kind === 'point' &&
    namedAxes([header[geometry.x] ?? '', header[geometry.y] ?? ''])?.unit
  const isPastDegrees = rows.slice(0, 20).some(cells => {
    const shape = readShape(cells, geometry)
    return (
      shape && boundingBox(shape.geometry)?.some(edge => Math.abs(edge) > 360)
    )
  })
  if (unit === 'grid' || isPastDegrees) return { unknown: null }
  return unit === 'degrees' ? WGS84 : 'missing'
}

/** In two passes, since one `007` in the last row makes a whole column text. */
const readTable = (
  file: InputFile,
  { dialect, header, preview: { layout, encoding } }: Table,
  dayFirst: boolean | undefined,
  sink: FeatureSink
): void => {
  const pass = (visit: RowVisitor, from: number, share: number): void =>
    forEachRow(
      textChunks(file, encoding),
      dialect,
      layout.headerRow,
      visit,
      fraction => sink.progress(from + share * fraction)
    )

  const profile = new TableProfile(header, layout.decimalMark)
  pass(cells => profile.note(cells), 0, PROFILING)
  const columns = profile.settle(dayFirst)
  for (const { name, type } of columns) sink.addField(name, type)
  if (profile.ambiguousDate && dayFirst === undefined) {
    sink.warn({
      key: 'files.csv.datesKeptAsText',
      values: { date: profile.ambiguousDate }
    })
  }

  // The header shows whether a space after each separator is only the writer's habit.
  const isSpaced =
    header.length > 1 && header.slice(1).every(name => name.startsWith(' '))
  let unplaced = 0
  const addRow: RowVisitor = (cells, isEmptyText) => {
    const shape = readShape(cells, layout.geometry)
    if (!shape && layout.geometry.kind !== 'none') unplaced++
    const values = columns.map(({ type, read }, index) =>
      type === 'string' && isEmptyText(index)
        ? ''
        : read((isSpaced ? cells[index]?.trimStart() : cells[index]) ?? '')
    )
    sink.add(shape?.geometry ?? null, values, shape?.thirdIsM)
  }
  pass(addRow, PROFILING, 1 - PROFILING)
  if (unplaced > 0)
    sink.warn({ key: 'files.csv.unplaced', values: { count: unplaced } })
}

export const csv: VectorFormat = {
  name: 'CSV',
  extensions: ['csv', 'tsv', 'tab'],
  mimeTypes: ['text/csv', 'text/tab-separated-values'],
  // Spreadsheets also save tables as .txt, which a read-me must not be taken for.
  recognises: ({ text }) =>
    !/^[<{[]|\0/.test(text) &&
    text.split(/[\r\n]+/, 10).some(line => {
      const names = line.split(/[\t;|,]/)
      return names.every(name => name.length < 40) && namedAxes(names) !== null
    }),
  streams: true,
  open: async (file, { options }) => {
    const table = openTable(file, options)
    return {
      csv: table.preview,
      layers: [
        {
          name: layerNameOf(file.name),
          crs: await crsOf(table),
          geometryFamily: FAMILIES[table.preview.layout.geometry.kind],
          read: sink => readTable(file, table, options.csv?.dayFirst, sink)
        }
      ]
    }
  }
}
