import type { ReactElement } from 'react'

import { formatValue } from '/app/domain/collecting/services/formatValue'
import { summarizeProps } from '/app/domain/collecting/services/summarizeProps'
import type { Feature } from '/app/domain/features/models/Feature'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { usePanels } from '/app/view/Map/stage'
import { Photo } from '/app/view/PhotoStrip/Photo'
import { t } from '/locales/translate'
import { Badge } from '/ui/Badge'
import { ListItem } from '/ui/List'

import { FAMILY_ICONS } from './familyIcons'

interface RecordRowProps {
  layer: FeatureLayer
  feature: Feature
  /** In a list across layers: names the layer, and marks what has not left the device. */
  detailed?: boolean
}

export const RecordRow = ({
  layer,
  feature,
  detailed
}: RecordRowProps): ReactElement => {
  const panels = usePanels()
  const [photo] = feature.photos
  const time = formatValue('datetime', feature.createdAt)

  return (
    <ListItem
      title={
        summarizeProps(layer.table, feature.props) ||
        t('collecting.observations.unnamed', { id: feature.id })
      }
      subtitle={detailed ? `${layer.name} · ${time}` : time}
      icon={photo ? undefined : FAMILY_ICONS[layer.table.geometryFamily]}
      leading={
        photo && <Photo projectId={layer.projectId} name={photo} size={32} />
      }
      badge={
        detailed &&
        feature.dirty && (
          <Badge tone="warning" label={t('collecting.observations.unsent')} />
        )
      }
      onPress={() =>
        panels.open('feature', {
          layerId: layer.id,
          featureId: feature.id,
          zoom: detailed
        })
      }
    />
  )
}
