import { EXISTS_SLOT, GEOMETRY_SLOT } from '/app/domain/changes/models/slots'
import { formatValue } from '/app/domain/collecting/services/formatValue'
import { formDifferences } from '/app/domain/collecting/services/formDifferences'
import { summarizeProps } from '/app/domain/collecting/services/summarizeProps'
import { describeShape } from '/app/domain/editing/services/readout'
import type { Conflict, Side } from '/app/domain/exchange/models/Merge'
import type { Feature } from '/app/domain/features/models/Feature'
import type { FeatureTable } from '/app/domain/layers/models/Layer'
import type { Style } from '/app/domain/styling/models/Style'
import { transformFor } from '/geo/crs/transform'
import { distanceAndBearing, formatLength, type UnitSystem } from '/geo/measure'
import type { LonLat } from '/geo/types'
import { t } from '/locales/translate'

type FeatureConflict = Extract<Conflict, { kind: 'feature' }>

export interface TextContext {
  table: FeatureTable | null
  units: UnitSystem
}

const summaryOf = (feature: Feature, { table }: TextContext): string =>
  (table && summarizeProps(table, feature.props)) ||
  t('editing.history.feature', { id: feature.id })

const slotName = ({ slot, fields }: FeatureConflict): string => {
  if (slot === EXISTS_SLOT) return t('exchange.conflicts.deletion')
  if (slot === GEOMETRY_SLOT) return t('editing.history.shape')
  if (slot === 'photos') return t('editing.history.photos')
  return (
    fields.find(({ id }) => id === slot)?.name ??
    t(`exchange.conflicts.${slot === 'parent' ? 'parent' : 'observation'}`)
  )
}

/** Digits do not show which of two shapes is right, so this says how far apart, or where to look. */
const shapeHint = (
  { slot, mine, theirs }: FeatureConflict,
  { table, units }: TextContext
): string | null => {
  if (slot !== GEOMETRY_SLOT || !table) return null
  const [from, to] = [mine.value?.geometry, theirs.value?.geometry]
  if (from?.type !== 'Point' || to?.type !== 'Point')
    return t('exchange.conflicts.tapToSee')
  const { toWgs84 } = transformFor(table.crs)
  const { distanceM } = distanceAndBearing(
    toWgs84(from.coordinates) as LonLat,
    toWgs84(to.coordinates) as LonLat
  )
  return t('exchange.conflicts.apart', {
    distance: formatLength(distanceM, units)
  })
}

/** What is in dispute, and for a feature, which one. */
export const conflictHeading = (
  conflict: Conflict,
  context: TextContext
): { title: string; subtitle?: string } => {
  if (conflict.kind === 'field')
    return {
      title: t('exchange.conflicts.field', { name: conflict.mine.value.name })
    }
  if (conflict.kind !== 'feature')
    return { title: t(`exchange.conflicts.${conflict.kind}`) }

  const feature = conflict.mine.value ?? conflict.theirs.value
  return {
    title: slotName(conflict),
    subtitle: [
      feature && summaryOf(feature, context),
      shapeHint(conflict, context)
    ]
      .filter(Boolean)
      .join('\n')
  }
}

const featureText = (
  { slot, fields }: FeatureConflict,
  feature: Feature,
  context: TextContext
): string => {
  const { geometry, observation, photos, parentKey, props } = feature
  const accuracy = observation?.accuracyM
    ? `± ${formatLength(observation.accuracyM, context.units)}`
    : ''
  const field = fields.find(({ id }) => id === slot)

  if (field) return formatValue(field.type, props[slot] ?? null)
  if (slot === EXISTS_SLOT) return t('exchange.conflicts.edited')
  if (slot === 'photos')
    return t('exchange.open.photos', { count: photos.length })
  if (slot === 'parent') return parentKey ?? ''
  const shape =
    geometry && context.table
      ? describeShape(geometry, context.table.crs, context.units)
      : ''
  return [shape, accuracy].filter(Boolean).join('\n')
}

const styleText = (
  { renderer, field, labelField }: Style,
  { table }: TextContext
): string => {
  const nameOf = (id: string | null): string | undefined =>
    table?.fields.find(candidate => candidate.id === id)?.name
  const [by, labels] = [nameOf(field), nameOf(labelField)]
  const isClassified = renderer === 'categorized' || renderer === 'graduated'
  return [
    t(`styling.renderers.${renderer}`),
    isClassified && by && t('exchange.conflicts.styledBy', { name: by }),
    labels && t('exchange.conflicts.labels', { name: labels })
  ]
    .filter(Boolean)
    .join('\n')
}

/** One side of a conflict, in words. */
export const versionText = (
  conflict: Conflict,
  side: Side,
  context: TextContext
): string => {
  switch (conflict.kind) {
    case 'feature': {
      const feature = conflict[side].value
      if (!feature) return t('exchange.conflicts.deleted')
      return (
        featureText(conflict, feature, context) || t('exchange.conflicts.blank')
      )
    }
    case 'field':
      return conflict[side].value.isDeleted
        ? t('exchange.conflicts.deleted')
        : conflict[side].value.name
    case 'form': {
      const form = conflict[side].value
      const other = conflict[side === 'mine' ? 'theirs' : 'mine'].value
      return form
        ? formDifferences(form, other, context.table?.fields ?? []).join('\n')
        : t('exchange.conflicts.plainForm')
    }
    case 'name':
      return conflict[side].value
    case 'style':
      return styleText(conflict[side].value, context)
    case 'layer':
      return t(
        conflict[side].value
          ? 'exchange.conflicts.layerKept'
          : 'exchange.conflicts.layerRemoved'
      )
  }
}
