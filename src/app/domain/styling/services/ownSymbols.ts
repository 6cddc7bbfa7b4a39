import type { Style } from '/app/domain/styling/models/Style'
import { type FieldDefinition, isNumeric } from '/geo/fields'

/** The fields in which simplestyle GeoJSON and KML carry their colours, if there are any. */
export const ownColorFields = (
  fields: FieldDefinition[]
): Style['ownColors'] => {
  const named = (...names: string[]): string | null =>
    fields.find(({ name, type }) => type === 'string' && names.includes(name))
      ?.id ?? null
  const colors = {
    fill: named('fill'),
    stroke: named('stroke'),
    marker: named('marker-color', 'icon-color')
  }
  const numeric = (name: string): string | undefined =>
    fields.find(field => field.name === name && isNumeric(field))?.id
  const own = {
    ...colors,
    width: numeric('stroke-width'),
    fillOpacity: numeric('fill-opacity')
  }
  return Object.values(own).some(Boolean) ? own : null
}

/** A width or a fill opacity that the user sets replaces the file's. */
export const overridingOwn = (
  { ownColors }: Style,
  changes: Partial<Style>
): Partial<Style> => {
  const replaced = {
    ...(('lineWidth' in changes || 'outlineWidth' in changes) && {
      width: null
    }),
    ...('fillOpacity' in changes && { fillOpacity: null })
  }
  return ownColors && Object.keys(replaced).length > 0
    ? { ownColors: { ...ownColors, ...replaced }, ...changes }
    : changes
}
