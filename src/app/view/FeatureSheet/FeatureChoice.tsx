import type { ReactElement } from 'react'

import { summarizeProps } from '/app/domain/collecting/services/summarizeProps'
import { readFeatures } from '/app/domain/features/services'
import { featureTitle } from '/app/domain/inspecting/services/describeFeature'
import {
  type FeatureLayer,
  isFeatureLayer
} from '/app/domain/layers/models/Layer'
import { useLayerQuery } from '/app/view/data'
import { LayerSwatch } from '/app/view/Legend/LayerSwatch'
import { useOpenProject, usePanels } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { t } from '/locales/translate'
import { List, ListItem } from '/ui/List'
import { Section } from '/ui/Section'
import { Sheet } from '/ui/Sheet'

const LayerHits = ({
  layer,
  ids
}: {
  layer: FeatureLayer
  ids: number[]
}): ReactElement => {
  const { open } = usePanels()
  const { data: features = [] } = useLayerQuery(layer, ['features', ids], () =>
    readFeatures(layer, ids)
  )

  return (
    <Section title={layer.name}>
      <List>
        {features.map(feature => (
          <ListItem
            key={feature.id}
            title={featureTitle(layer, feature)}
            subtitle={summarizeProps(layer.table, feature.props).slice(0, 120)}
            leading={<LayerSwatch layer={layer} />}
            onPress={() =>
              open('feature', { layerId: layer.id, featureId: feature.id })
            }
          />
        ))}
      </List>
    </Section>
  )
}

export const FeatureChoicePanel = ({
  hits
}: PanelProps['featureChoice']): ReactElement => (
  <Sheet title={t('layers.featuresHere', { count: hits.length })}>
    {useOpenProject()
      .layers.filter(isFeatureLayer)
      .reverse()
      .map(layer => {
        const ids = hits
          .filter(({ layerId }) => layerId === layer.id)
          .map(({ featureId }) => featureId)
        return (
          ids.length > 0 && <LayerHits key={layer.id} layer={layer} ids={ids} />
        )
      })}
  </Sheet>
)
