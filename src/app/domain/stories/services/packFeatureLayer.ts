import { formFields, labelOf } from '/app/domain/collecting/services/layerForm'
import { recipeOf } from '/app/domain/drawing/services/recipes'
import {
  allOf,
  shownClassesSql
} from '/app/domain/drawing/services/shownClasses'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { layerJobFile } from '/app/domain/layers/services'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import { readLeftovers } from '/app/domain/styling/services/leftovers'
import {
  ownColorFieldIds,
  readOwnColors
} from '/app/domain/styling/services/ownColors'
import { neededFields } from '/geo/drawing/drawnValues'
import { isSmallLayer } from '/geo/drawing/limits'
import type { FieldDefinition } from '/geo/fields'
import { partOf, type WorkOptions } from '/libs/async/work'
import { engine } from '/libs/engine'
import type { FeatureData, PageLayer } from '/viewer/standalone/document'

import { type LegendFacts, pageFeatureLayer } from './pageLayers'
import type { PageParts } from './PageParts'

/** The page has its features in memory, and an overview's last zooms would be most of the file. */
const EXACT_CAPACITY = 6

/** As the form orders and labels them. */
const shownFields = ({ table }: FeatureLayer): FieldDefinition[] =>
  formFields(table)
    .filter(({ field }) => field.type !== 'binary')
    .map(formField => ({
      id: formField.field.id,
      name: labelOf(formField),
      type: formField.field.type
    }))

const readLegendFacts = async (
  layer: FeatureLayer,
  signal?: AbortSignal
): Promise<LegendFacts> => {
  const { renderer, field, categories } = activeStyle(layer)
  if (ownColorFieldIds(layer).length > 0)
    return { ownColors: await readOwnColors(layer) }
  if (!field || (renderer !== 'categorized' && renderer !== 'graduated'))
    return {}
  const values =
    renderer === 'categorized' ? categories.map(({ value }) => value) : null
  return { leftovers: await readLeftovers(layer, field, values, signal) }
}

/** Takes only what the map shows: filtered features and hidden classes stay on the device. */
export const packFeatureLayer = async (
  layer: FeatureLayer,
  parts: PageParts,
  options: WorkOptions
): Promise<PageLayer> => {
  const { revision, ...file } = await layerJobFile(layer)
  const { geometryFamily, crs, featureCount } = layer.table
  const { needs, filterSql: ownFilter } = recipeOf(layer)
  const filterSql = allOf(ownFilter, shownClassesSql(layer))
  const fields = shownFields(layer)
  const isSmall = isSmallLayer(layer.table)

  // The overview first: the features take longer, and need not be packed if no room is left.
  let overview: FeatureData['overview']
  if (!isSmall && parts.fits) {
    const { complete } = await engine.run(
      'cutOverview',
      [file],
      {
        crs,
        featureCount,
        needs,
        filterSql,
        fields: neededFields(needs, layer.table.fields),
        firstZoom: null,
        spareFields: [],
        exactCapacity: EXACT_CAPACITY
      },
      partOf(options, 0, 0.3)
    )
    overview = { part: `${layer.id}-overview`, exactZoom: complete.exactZoom }
    await parts.addFile(
      overview.part,
      parts.own(complete.file.path),
      partOf(options, 0.3, 0.5)
    )
  }

  const exported = {
    name: layer.name,
    geometryFamily,
    crs,
    hasZ: false,
    hasM: false,
    fields,
    whereSql: filterSql ?? undefined
  }
  await parts.add(layer.id, request =>
    engine.run(
      'packFeatures',
      [file],
      { ...request, layer: exported },
      partOf(options, isSmall ? 0 : 0.5, 1)
    )
  )

  return pageFeatureLayer(
    layer,
    { part: layer.id, fields, overview },
    await readLegendFacts(layer, options.signal)
  )
}
