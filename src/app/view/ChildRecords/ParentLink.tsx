import type { ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { usePanels } from '/app/view/Map/stage'
import { FAMILY_ICONS } from '/app/view/Observations/familyIcons'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'

import { useParent } from './useParent'

interface ParentLinkProps {
  layer: FeatureLayer
  parentKey: string | null
}

/** Leads from a visit to its feature, or says why there is none. */
export const ParentLink = ({
  layer,
  parentKey
}: ParentLinkProps): ReactElement | null => {
  const { open } = usePanels()
  const parent = useParent(layer, parentKey)
  if (!parent) return null

  const { id: layerId, name, table } = parent.layer
  const { feature, title } = parent
  if (!feature || !title) {
    return (
      <Notice
        tone="warning"
        message={t('collecting.visits.parentDeleted', { name })}
      >
        <Button
          variant="text"
          label={t('layers.history')}
          onPress={() => open('history', { layerId })}
        />
      </Notice>
    )
  }
  return (
    <List>
      <ListItem
        icon={FAMILY_ICONS[table.geometryFamily]}
        title={title}
        subtitle={t('collecting.visits.parent')}
        onPress={() =>
          open('feature', { layerId, featureId: feature.id, zoom: true })
        }
      />
    </List>
  )
}
