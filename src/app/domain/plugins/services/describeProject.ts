import type { Layer } from '/app/domain/layers/models/Layer'
import {
  type LayerTable,
  sqlColumns,
  sqlName,
  sqlTables
} from '/app/domain/sql/services/sqlTables'
import { INDEX_FUNCTION, SQL_FUNCTIONS } from '/engine/jobs/types/sqlFunctions'

const describeLayer = (table: LayerTable): object => {
  const { id, name, editable, table: stored } = table.layer
  return {
    id,
    name,
    editable,
    geometryType: stored.geometryFamily,
    crs: stored.crs.code,
    featureCount: stored.featureCount,
    fields: stored.fields.map(({ name, type }) => ({ name, type })),
    sql: {
      table: sqlName(table.name),
      columns: sqlColumns(table).map(({ name, type }) => ({
        name: sqlName(name),
        type
      }))
    }
  }
}

/** What `gismap.layers` and `gismap.sqlFunctions` hold: no value, place or address. */
export const describeProject = (layers: Layer[]): object => ({
  layers: sqlTables(layers).map(describeLayer),
  sqlFunctions: Object.entries({
    ...SQL_FUNCTIONS,
    [INDEX_FUNCTION]: 'table, geom, [metres]'
  }).map(([name, args]) => `${name}(${args})`)
})
