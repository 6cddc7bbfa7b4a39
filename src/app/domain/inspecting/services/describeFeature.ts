import { formatValue } from '/app/domain/collecting/services/formatValue'
import { formFields, labelOf } from '/app/domain/collecting/services/layerForm'
import type { Feature } from '/app/domain/features/models/Feature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import type { Settings } from '/app/domain/settings/models/Settings'
import { type CoordinateFormat, formatCoordinates } from '/geo/coordinates'
import { formatArea, formatLength } from '/geo/measure'
import type { Measures } from '/geo/measure/runningMeasures'
import type { Geometry, LonLat } from '/geo/types'
import { t } from '/locales/translate'

interface Fact {
  label: string
  value: string | null
}

const NAMING_FIELD = /^(name|title|label|nom|nombre|naam|nome)$/i

/**
 * What people would call a feature: its label, its name, its first text, or else its id.
 * A running number comes first, since a survey has many an "Oak".
 */
export const featureTitle = (
  { table, style }: FeatureLayer,
  { id, props }: Feature
): string => {
  const fields = formFields(table).map(({ field }) => field)
  const candidates = [
    ...fields.filter(field => field.id === style.labelField),
    ...fields.filter(({ name }) => NAMING_FIELD.test(name)),
    ...fields.filter(({ type }) => type === 'string')
  ]
  const counted = formFields(table)
    .filter(({ question }) => question.defaultKind === 'next')
    .map(({ field }) => field)
  const firstText = (among: typeof fields): string | undefined =>
    among
      .map(field => formatValue(field.type, props[field.id] ?? null).trim())
      .find(Boolean)
  const parts = new Set([firstText(counted), firstText(candidates)])
  return (
    [...parts].filter(Boolean).join(' · ').slice(0, 120) ||
    t('layers.featureNumber', { id })
  )
}

export const attributeFacts = (
  { table }: FeatureLayer,
  { props }: Feature
): Fact[] =>
  formFields(table).map(formField => {
    const value = props[formField.field.id] ?? null
    return {
      label: labelOf(formField),
      value: value === null ? null : formatValue(formField.field.type, value)
    }
  })

/** False for the 0 that stands in for no altitude beside an M, or in a point stored by an earlier version. */
export const hasKnownHeight = ({ geometry, observation }: Feature): boolean =>
  geometry?.type === 'Point' &&
  (geometry.coordinates[2] !== 0 ||
    !observation ||
    typeof observation.altitudeM === 'number')

/** Takes a WGS 84 shape, its measures and middle, and how to show them. */
export const shapeFacts = (
  shape: Geometry,
  { area, length }: Measures,
  hasZ: boolean,
  middle: LonLat,
  units: Settings['units'],
  format: CoordinateFormat
): Fact[] => {
  const isPoint = shape.type === 'Point'
  const height = isPoint && hasZ ? shape.coordinates[2] : undefined

  return [
    area > 0 && { label: t('layers.area'), value: formatArea(area, units) },
    length > 0 && {
      label: t(area > 0 ? 'layers.perimeter' : 'layers.length'),
      value: formatLength(length, units)
    },
    {
      label: t(isPoint ? 'layers.coordinates' : 'layers.middle'),
      value: formatCoordinates(middle, format)
    },
    height !== undefined && {
      label: t('layers.height'),
      value: formatValue('number', Number(height.toFixed(3)))
    }
  ].filter(fact => fact !== false)
}
