import type { ComponentType, ReactElement } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useLayer, useLayers } from '/app/view/data'
import { goBack } from '/app/view/navigation'
import { t } from '/locales/translate'
import { EmptyState } from '/ui/EmptyState'
import { Progress } from '/ui/Progress'
import { Screen } from '/ui/Screen'

type LayerRoute<Props> = Omit<Props, 'layer'> & {
  projectId: string
  layerId: string
}

/** Makes a screen of a view that needs its layer. */
export const withLayer = <Props extends { layer: FeatureLayer }>(
  View: ComponentType<Props>
): ComponentType<LayerRoute<Props>> => {
  const LayerScreen = (props: LayerRoute<Props>): ReactElement => {
    const { isPending } = useLayers(props.projectId)
    const layer = useLayer(props.projectId, props.layerId)
    if (layer) return <View {...(props as unknown as Props)} layer={layer} />

    return (
      <Screen title={t('table.title')} onBack={goBack}>
        {isPending ? (
          <Progress />
        ) : (
          <EmptyState title={t('table.gone')} message={t('table.goneHint')} />
        )}
      </Screen>
    )
  }
  return LayerScreen
}
