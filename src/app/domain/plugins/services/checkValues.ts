import type { FormField } from '/app/domain/collecting/models/Answer'
import { checkEntry } from '/app/domain/collecting/services/checkEntry'
import { formFields } from '/app/domain/collecting/services/layerForm'
import type { FeatureTable } from '/app/domain/layers/models/Layer'
import { UserError } from '/errors/UserError'
import { transformFor } from '/geo/crs/transform'
import type { FieldValue } from '/geo/fields'
import { partsOf } from '/geo/geometry/paths'
import { mapPositions } from '/geo/geometry/positions'
import { assertValid } from '/geo/geometry/validateGeometry'
import type { Geometry } from '/geo/types'
import { messageText } from '/locales/translate'

export const fieldFinder = (
  table: FeatureTable
): ((name: string) => FormField) => {
  const byName = new Map(
    formFields(table).map(one => [one.field.name.toLowerCase(), one])
  )
  return name => {
    const found = byName.get(name.toLowerCase())
    if (!found) throw new UserError('plugins.edits.unknownField', { name })
    return found
  }
}

/** A plugin's value meets the same rules as one typed into the form. */
export const checkedValue = (
  formField: FormField,
  proposed: FieldValue
): FieldValue => {
  const { value, error } = checkEntry(formField, proposed)
  if (!error) return value
  throw new UserError('plugins.edits.badValue', {
    name: formField.field.name,
    value: String(proposed).slice(0, 40),
    reason: messageText(error)
  })
}

/** From WGS 84 to the layer's CRS. A shape that replaces another must not drop its heights or measures. */
export const checkedShape = (
  { crs, geometryFamily, hasZ, hasM }: FeatureTable,
  geometry: Geometry,
  isReplacing: boolean
): Geometry => {
  if (
    geometryFamily !== 'mixed' &&
    partsOf(geometry).some(({ kind }) => kind !== geometryFamily)
  )
    throw new UserError('storage.wrongGeometry')
  assertValid(geometry)

  const { fromWgs84 } = transformFor(crs)
  return mapPositions(geometry, position => {
    const [lon = 0, lat = 0, height] = position
    if (Math.abs(lon) > 360 || Math.abs(lat) > 90)
      throw new UserError('plugins.edits.notDegrees')
    if (isReplacing && (hasM || (hasZ && height === undefined)))
      throw new UserError('plugins.edits.losesOrdinates')
    return fromWgs84(position.slice(0, hasZ ? 3 : 2))
  })
}
