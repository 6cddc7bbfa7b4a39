import {
  type FeatureLayer,
  isFeatureLayer,
  type Layer
} from '/app/domain/layers/models/Layer'
import { GEOMETRY, ROW_ID, type SqlTable } from '/engine/jobs/types/sql'
import { freeName } from '/geo/gpkg/freeName'
import { quoteName } from '/geo/gpkg/quoteName'

export type LayerTable = SqlTable & { layer: FeatureLayer }

/** Each layer that has features on the device. SQL ignores case in names, so repeats get a number. */
export const sqlTables = (layers: Layer[]): LayerTable[] => {
  const tableNames = new Set<string>()
  return layers.filter(isFeatureLayer).map(layer => {
    const { geometryFamily, crs, fields } = layer.table
    const columnNames = new Set([ROW_ID, GEOMETRY])
    return {
      layer,
      // SQLite keeps this prefix for itself.
      name: freeName(layer.name.replace(/^sqlite_/i, '_$&'), tableNames),
      crs: geometryFamily === 'none' ? null : crs,
      extent: layer.extent,
      fields: fields.map(({ id, name, type }) => ({
        id,
        type,
        name: freeName(name, columnNames)
      }))
    }
  })
}

/** With their types, in the order of `SELECT *`. */
export const sqlColumns = ({
  fields,
  crs
}: SqlTable): { name: string; type: string }[] => [
  { name: ROW_ID, type: 'integer' },
  ...fields,
  ...(crs ? [{ name: GEOMETRY, type: 'geometry' }] : [])
]

/** The words that SQLite never takes as a bare name. */
const RESERVED =
  /^(add|all|alter|and|as|autoincrement|between|case|cast|check|collate|commit|constraint|create|cross|current_(date|time|timestamp)|default|deferrable|delete|distinct|drop|else|escape|except|exists|foreign|from|full|group|having|in|index|inner|insert|intersect|into|is|isnull|join|left|limit|natural|not|nothing|notnull|null|on|or|order|outer|primary|raise|references|returning|right|select|set|table|then|to|transaction|union|unique|update|using|values|when|where)$/i

/** A name as it must be typed in a query. */
export const sqlName = (name: string): string =>
  /^[a-z_]\w*$/i.test(name) && !RESERVED.test(name) ? name : quoteName(name)

/** Whether a query may refer to this name, bare or in quotes of any kind. */
export const isNamedIn = (sql: string, name: string): boolean => {
  const pattern = name
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/["'`]/g, '$&$&?')
  return new RegExp(`(^|\\W)${pattern}($|\\W)`, 'i').test(sql)
}
