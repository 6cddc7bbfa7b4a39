import { quoteName } from '/geo/gpkg/quoteName'

/**
 * The triggers of GeoPackage 1.2 that keep the R-tree right when another program edits the file.
 * They call functions that plain SQLite lacks, so add them after the last write to the table.
 */
export const rtreeTriggers = (
  tableName: string,
  geometryColumn: string,
  idColumn: string
): string[] => {
  const name = `rtree_${tableName}_${geometryColumn}`
  const [rtree, table, geom, id] = [
    name,
    tableName,
    geometryColumn,
    idColumn
  ].map(quoteName)
  const hasShape = `(NEW.${geom} NOTNULL AND NOT ST_IsEmpty(NEW.${geom}))`
  const hasNone = `(NEW.${geom} ISNULL OR ST_IsEmpty(NEW.${geom}))`
  const edges = ['MinX', 'MaxX', 'MinY', 'MaxY'].map(
    edge => `ST_${edge}(NEW.${geom})`
  )
  const index = `INSERT OR REPLACE INTO ${rtree} VALUES (NEW.${id}, ${edges.join(', ')});`
  const drop = `DELETE FROM ${rtree} WHERE id = OLD.${id};`
  const onShape = `UPDATE OF ${geom} ON ${table} WHEN OLD.${id} = NEW.${id}`
  const onId = `UPDATE ON ${table} WHEN OLD.${id} != NEW.${id}`

  return Object.entries({
    insert: `INSERT ON ${table} WHEN ${hasShape} BEGIN ${index}`,
    update1: `${onShape} AND ${hasShape} BEGIN ${index}`,
    update2: `${onShape} AND ${hasNone} BEGIN ${drop}`,
    update3: `${onId} AND ${hasShape} BEGIN ${drop} ${index}`,
    update4: `${onId} AND ${hasNone} BEGIN DELETE FROM ${rtree} WHERE id IN (OLD.${id}, NEW.${id});`,
    delete: `DELETE ON ${table} WHEN OLD.${geom} NOTNULL BEGIN ${drop}`
  }).map(
    ([suffix, body]) =>
      `CREATE TRIGGER ${quoteName(`${name}_${suffix}`)} AFTER ${body} END`
  )
}
