import { cellText } from '/engine/exporting/cellText'
import type { Cell, LayerRows } from '/engine/exporting/LayerRows'
import type { FieldType } from '/geo/fields'
import { GEOJSON_ID_FIELD } from '/geo/geoJsonId'
import { boundingBox } from '/geo/geometry/positions'

const isJson = (text: string): boolean => {
  try {
    JSON.parse(text)
    return true
  } catch {
    return false
  }
}

/** Numbers and nested values are written from their text, which keeps every digit. */
const jsonOf = (cell: Cell, type: FieldType): string => {
  if (cell === null || cell === Infinity || cell === -Infinity) return 'null'
  const text = cellText(cell, type)
  const isLiteral =
    typeof cell === 'number' ||
    typeof cell === 'bigint' ||
    (type === 'json' && isJson(text))
  return isLiteral ? text : JSON.stringify(text)
}

/** RFC 7946, one feature a line. Rings keep their direction, and an empty geometry is null. */
export const writeGeoJson = (
  rows: LayerRows,
  write: (text: string) => void
): void => {
  const { columns, layer, count } = rows
  const keys = columns.map(({ name }) => `${JSON.stringify(name)}:`)
  const idColumn = columns.findIndex(({ name }) => name === GEOJSON_ID_FIELD)

  write(
    `{"type":"FeatureCollection","name":${JSON.stringify(layer.name)},"features":[`
  )
  let written = 0
  for (const { geometry, cells } of rows.features({
    hasZ: layer.hasZ,
    hasM: false
  })) {
    const values = cells.map((cell, index) =>
      jsonOf(cell, columns[index]!.type)
    )
    const id =
      (values[idColumn] ?? 'null') === 'null' ? '' : `"id":${values[idColumn]},`
    const properties = values.flatMap((value, index) =>
      index === idColumn ? [] : keys[index] + value
    )
    write(
      `${written > 0 ? ',' : ''}\n{"type":"Feature",${id}"properties":{${properties.join()}},"geometry":${JSON.stringify(geometry && boundingBox(geometry) && geometry)}}`
    )
    if (++written % 1024 === 0) rows.progress(written / count)
  }
  write('\n]}\n')
}
