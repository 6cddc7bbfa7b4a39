import type { Layer } from '/app/domain/layers/models/Layer'
import { t } from '/locales/translate'

export const lockLabel = ({ remote }: Layer['source']): string =>
  t(remote ? 'services.remote.readOnly' : 'layers.locked')

/** What a layer holds and the state that it is in, on one line. */
export const layerSummary = (
  { table, source, editable }: Layer,
  layers: Layer[]
): string => {
  if (!table)
    return source.type === 'file' && source.error ? source.error : source.format
  const parent = layers.find(({ id }) => id === table.parentLayerId)
  return [
    parent && t('collecting.visits.of', { name: parent.name }),
    t(
      table.geometryFamily === 'none'
        ? 'layers.rowCount'
        : 'layers.featureCount',
      { count: table.featureCount }
    ),
    table.filter && t('layers.filtered'),
    source.remote?.shortfall && t('services.remote.incomplete'),
    !editable && lockLabel(source)
  ]
    .filter(Boolean)
    .join(' · ')
}

/** Why a layer that is switched on is not on the map. */
export const zoomStatus = (
  { visible, style }: Layer,
  zoom: number | undefined
): string | null => {
  if (!visible || zoom === undefined) return null
  if (zoom < style.zoomRange[0]) return t('layers.zoomInToSee')
  return zoom >= style.zoomRange[1] ? t('layers.zoomOutToSee') : null
}
