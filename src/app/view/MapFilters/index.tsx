import Funnel from 'lucide-react-native/icons/funnel'
import { type ReactElement, useEffect } from 'react'

import { useOpenProject, useViewport } from '/app/view/Map/stage'
import { openScreen } from '/app/view/navigation'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { Row } from '/ui/Stack'

import { mapBounds } from './mapBounds'

/** A badge for each layer that hides features behind a filter. It leads to that filter. */
export const MapFilters = (): ReactElement | null => {
  const { layers } = useOpenProject()
  const bounds = useViewport()?.bounds ?? null
  useEffect(() => {
    mapBounds.set(bounds)
    return () => mapBounds.set(null)
  }, [bounds])

  const filtered = layers.filter(layer => layer.visible && layer.table?.filter)
  if (filtered.length === 0) return null

  return (
    <Row wrap pointerEvents="box-none">
      {filtered.map(({ id, projectId, name }) => (
        <Chip
          key={id}
          icon={Funnel}
          label={t('table.mapBadge', { name })}
          onPress={() => openScreen('tableFilter', { projectId, layerId: id })}
        />
      ))}
    </Row>
  )
}
