import type { ReactElement } from 'react'

import { FeatureFormPanel } from '/app/view/FeatureForm'
import { usePanels } from '/app/view/Map/stage'
import type { CollectingPanels } from '/app/view/routes/collecting'
import { t } from '/locales/translate'

import { LayerChoice } from './LayerChoice'
import { ShapeChoice } from './ShapeChoice'
import { useCollect } from './useCollect'

export const CollectPanel = ({
  layerId
}: CollectingPanels['collect']): ReactElement | null => {
  const panels = usePanels()
  const { isLoading, layers, layer, choose } = useCollect(layerId)
  if (isLoading) return null

  if (!layer) {
    return (
      <LayerChoice
        title={t('collecting.collect.title')}
        emptyTitle={t('collecting.collect.emptyTitle')}
        layers={layers}
        onChoose={choose}
        onNewLayer={() => panels.replace('newLayer', { next: 'collect' })}
      />
    )
  }

  const { geometryFamily } = layer.table
  const changeLayer = (): void => choose(null)
  return geometryFamily === 'line' || geometryFamily === 'polygon' ? (
    <ShapeChoice layer={layer} onChangeLayer={changeLayer} />
  ) : (
    <FeatureFormPanel
      key={layer.id}
      layerId={layer.id}
      onChangeLayer={changeLayer}
    />
  )
}
