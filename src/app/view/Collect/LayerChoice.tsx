import MapPinPlus from 'lucide-react-native/icons/map-pin-plus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useOpenProject } from '/app/view/Map/stage'
import { FAMILY_ICONS } from '/app/view/Observations/familyIcons'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { EmptyState } from '/ui/EmptyState'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { Sheet } from '/ui/Sheet'

interface LayerChoiceProps {
  title: string
  emptyTitle: string
  layers: FeatureLayer[]
  onChoose: (layer: FeatureLayer) => void
  onNewLayer: () => void
}

export const LayerChoice = ({
  title,
  emptyTitle,
  layers,
  onChoose,
  onNewLayer
}: LayerChoiceProps): ReactElement => {
  const locked = useOpenProject().layers.filter(
    ({ table, editable, source }) => table && !editable && !source.remote
  )

  return (
    <Sheet
      title={title}
      subtitle={layers.length > 0 ? t('collecting.collect.choose') : undefined}
      footer={
        <Button
          grow
          variant={layers.length > 0 ? 'secondary' : 'primary'}
          icon={Plus}
          label={t('collecting.newLayer.title')}
          onPress={onNewLayer}
        />
      }
    >
      {layers.length === 0 && locked.length > 0 && (
        <Notice
          message={t('collecting.collect.locked', {
            count: locked.length,
            name: locked[0]?.name
          })}
        />
      )}
      {layers.length === 0 ? (
        <EmptyState
          icon={MapPinPlus}
          title={emptyTitle}
          message={t('collecting.collect.emptyMessage')}
        />
      ) : (
        <List>
          {layers.map(layer => (
            <ListItem
              key={layer.id}
              icon={FAMILY_ICONS[layer.table.geometryFamily]}
              title={layer.name}
              subtitle={t('collecting.collect.features', {
                count: layer.table.featureCount
              })}
              onPress={() => onChoose(layer)}
            />
          ))}
        </List>
      )}
    </Sheet>
  )
}
